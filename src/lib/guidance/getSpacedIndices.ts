import {getDistanceM} from '../../../common/geometry/distance';
import type {Position} from '../../../common/schemas/position';

/**
 * Indices of the vertices that lie at least `minSpacingM` from the previous kept vertex, plus the last.
 * This collapses the jitter that a recording contains wherever its author stood still.
 */
export function getSpacedIndices(
  positions: readonly Position[],
  minSpacingM: number,
): number[] {
  const lastIndex = positions.length - 1;
  const indices = [0];
  let keptPosition = positions[0];
  for (let index = 1; index < lastIndex; index++) {
    if (getDistanceM(keptPosition, positions[index]) >= minSpacingM) {
      keptPosition = positions[index];
      indices.push(index);
    }
  }
  indices.push(lastIndex);
  return indices;
}
