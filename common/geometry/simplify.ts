import simplify from 'simplify-js';
import type {Position} from '../schemas/position';
import {wrapAngleDeg} from './bearing';
import {METERS_PER_DEGREE, RADIANS_PER_DEGREE} from './distance';

/** Returns the subset of `positions` that keeps the line's shape to about `toleranceM`. */
export function simplifyPositions<T extends Position>(
  positions: readonly T[],
  toleranceM: number,
): T[] {
  if (positions.length === 0) {
    return [];
  }
  const origin = positions[0];
  const lonScale =
    METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const points = positions.map(position => ({
    x: wrapAngleDeg(position.lon - origin.lon) * lonScale,
    y: position.lat * METERS_PER_DEGREE,
    position,
  }));
  // simplify-js returns the input objects, although its types erase their extra fields.
  const keptPoints = simplify(points, toleranceM) as typeof points;
  return keptPoints.map(point => point.position);
}
