import {getBearingDeg} from '../../../common/geometry/bearing';
import {getDistanceM} from '../../../common/geometry/distance';
import {getPositionAtDistance} from '../../../common/geometry/positionAtDistance';
import type {Position} from '../../../common/schemas/position';
import type {GuidancePath} from './guidancePath';

/** The straight line from the user to a point of the path. */
export interface ReturnLeg {
  target: Position;
  distanceM: number;
  bearingDeg: number;
}

export function getReturnLeg(
  path: GuidancePath,
  position: Position,
  targetDistanceAlongM: number,
): ReturnLeg {
  const target = getPositionAtDistance(
    path.positions,
    path.distancesM,
    targetDistanceAlongM,
  );
  return {
    target,
    distanceM: getDistanceM(position, target),
    bearingDeg: getBearingDeg(position, target),
  };
}
