import type {Position} from '../schemas/position';
import type {Path} from '../schemas/routing';
import {getCumulativeDistancesM} from './distance';
import {decodePolyline} from './polyline';

function interpolateElevationM(
  profileM: readonly number[],
  fraction: number,
): number {
  const index = fraction * (profileM.length - 1);
  const lowerM = profileM[Math.floor(index)];
  return lowerM + (profileM[Math.ceil(index)] - lowerM) * (index % 1);
}

/** The path's positions, each with its elevation from the profile. */
export function decodePathPoints({
  polyline,
  elevationProfileM,
}: Pick<Path, 'polyline' | 'elevationProfileM'>): (Position & {
  elevationM: number | null;
})[] {
  const positions = decodePolyline(polyline);
  const distancesM = getCumulativeDistancesM(positions);
  const lengthM = distancesM[positions.length - 1];
  return positions.map((position, index) => ({
    ...position,
    elevationM:
      elevationProfileM &&
      interpolateElevationM(
        elevationProfileM,
        lengthM > 0 ? distancesM[index] / lengthM : 0,
      ),
  }));
}
