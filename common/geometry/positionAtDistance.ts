import sortedLastIndex from 'lodash/sortedLastIndex';
import type {Position} from '../schemas/position';
import {wrapAngleDeg} from './bearing';

/**
 * The position `distanceM` along the line, clamped to its ends.
 * `cumulativeDistancesM` is the result of `getCumulativeDistancesM(positions)`.
 */
export function getPositionAtDistance(
  positions: readonly Position[],
  cumulativeDistancesM: ArrayLike<number>,
  distanceM: number,
): Position {
  const nextIndex = sortedLastIndex(cumulativeDistancesM, distanceM);
  if (nextIndex === 0 || nextIndex === positions.length) {
    const {lat, lon} = positions[Math.max(0, nextIndex - 1)];
    return {lat, lon};
  }
  const from = positions[nextIndex - 1];
  const to = positions[nextIndex];
  const fromDistanceM = cumulativeDistancesM[nextIndex - 1];
  const fraction =
    (distanceM - fromDistanceM) /
    (cumulativeDistancesM[nextIndex] - fromDistanceM);
  return {
    lat: from.lat + fraction * (to.lat - from.lat),
    lon: wrapAngleDeg(from.lon + fraction * wrapAngleDeg(to.lon - from.lon)),
  };
}
