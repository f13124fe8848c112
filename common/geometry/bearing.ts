import type {Maneuver} from '../schemas/routing';
import type {Position} from '../schemas/position';
import {RADIANS_PER_DEGREE} from './distance';

/** Wraps `angleDeg` into [-180, 180). */
export function wrapAngleDeg(angleDeg: number): number {
  return ((((angleDeg + 180) % 360) + 360) % 360) - 180;
}

/** Bearing clockwise from north in [0, 360), in a local plane; for distances up to a few kilometres. */
export function getBearingDeg(from: Position, to: Position): number {
  const eastDeg =
    wrapAngleDeg(to.lon - from.lon) * Math.cos(from.lat * RADIANS_PER_DEGREE);
  return (
    (Math.atan2(eastDeg, to.lat - from.lat) / RADIANS_PER_DEGREE + 360) % 360
  );
}

/** Classifies a change of bearing; a positive `turnAngleDeg` turns right. */
export function getManeuverType(turnAngleDeg: number): Maneuver['type'] {
  const magnitudeDeg = Math.abs(turnAngleDeg);
  const isRight = turnAngleDeg > 0;
  if (magnitudeDeg < 20) {
    return 'straight';
  }
  if (magnitudeDeg < 50) {
    return isRight ? 'slightRight' : 'slightLeft';
  }
  if (magnitudeDeg < 125) {
    return isRight ? 'right' : 'left';
  }
  if (magnitudeDeg < 165) {
    return isRight ? 'sharpRight' : 'sharpLeft';
  }
  return 'uTurn';
}
