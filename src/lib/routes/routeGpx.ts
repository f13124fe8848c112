import {getCumulativeDistancesM} from '../../../common/geometry/distance';
import {decodePolyline} from '../../../common/geometry/polyline';
import type {Route} from '../../models/route';
import type {GpxOutputTrack} from '../gpx/writeGpx';

const MAX_FILE_STEM_LENGTH = 50;
/** Everything but letters and digits, which covers path separators and reserved characters. */
const FILE_NAME_SEPARATORS = /[^\p{L}\p{M}\p{N}]+/u;

function interpolateElevationM(
  profileM: readonly number[],
  fraction: number,
): number {
  const index = fraction * (profileM.length - 1);
  const lowerM = profileM[Math.floor(index)];
  return lowerM + (profileM[Math.ceil(index)] - lowerM) * (index % 1);
}

export function createGpxTrack({
  name,
  polyline,
  elevationProfileM,
}: Route): GpxOutputTrack {
  const positions = decodePolyline(polyline);
  const distancesM = getCumulativeDistancesM(positions);
  const lengthM = distancesM[positions.length - 1];
  return {
    name,
    points: positions.map((position, index) => ({
      ...position,
      elevationM:
        elevationProfileM &&
        interpolateElevationM(elevationProfileM, distancesM[index] / lengthM),
    })),
  };
}

export function getGpxFileName(routeName: string): string {
  const words = routeName
    .slice(0, MAX_FILE_STEM_LENGTH)
    .split(FILE_NAME_SEPARATORS)
    .filter(Boolean);
  return `${words.join('-') || 'route'}.gpx`;
}
