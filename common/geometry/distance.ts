import type {Position} from '../schemas/position';

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
/** Along a meridian. */
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Great-circle distance by the haversine formula. */
export function getDistanceM(from: Position, to: Position): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latSine * latSine +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      lonSine *
      lonSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Element `i` is the distance along `positions` from the first position to position `i`. */
export function getCumulativeDistancesM(
  positions: readonly Position[],
): Float64Array {
  const distancesM = new Float64Array(positions.length);
  for (let index = 1; index < positions.length; index++) {
    distancesM[index] =
      distancesM[index - 1] +
      getDistanceM(positions[index - 1], positions[index]);
  }
  return distancesM;
}

export function getPathLengthM(positions: readonly Position[]): number {
  return getCumulativeDistancesM(positions)[positions.length - 1] ?? 0;
}
