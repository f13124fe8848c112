import {getPositionAtDistance} from '../../../common/geometry/positionAtDistance';
import type {Position} from '../../../common/schemas/position';
import type {Maneuver} from '../../../common/schemas/routing';
import {getFollowingManeuver, getNextManeuverIndex} from './announceManeuver';
import {getReturnLeg, type ReturnLeg} from './getReturnLeg';
import type {GuidancePath} from './guidancePath';
import type {GuidanceState, GuidanceStatus} from './guidanceState';
import {getMovingSpeedMps} from './updateMotion';

export interface GuidanceContext {
  path: GuidancePath;
  /** The length that the route shows everywhere else. */
  routeDistanceM: number;
  /** The user's usual speed for the sport; null while it is learning. */
  baselineSpeedMps: number | null;
}

/** Everything that a guidance screen shows, on the phone or on the watch. */
export interface GuidanceDisplay {
  status: GuidanceStatus;
  position: Position | null;
  courseDeg: number | null;
  /** `maneuver` is null when the finish comes next. */
  next: {
    maneuver: Maneuver | null;
    followingManeuver: Maneuver | null;
    position: Position;
    distanceM: number;
  };
  /** The way to the route while approaching it or off it. */
  returnLeg: ReturnLeg | null;
  completedRatio: number;
  remainingDistanceM: number;
  remainingDurationS: number | null;
}

export function getGuidanceDisplay(
  {path, routeDistanceM, baselineSpeedMps}: GuidanceContext,
  state: GuidanceState,
  position: Position | null,
): GuidanceDisplay {
  const {status, motion} = state;
  const distanceAlongM =
    status === 'arrived' ? path.lengthM : state.progress.distanceAlongM;
  const maneuverIndex = getNextManeuverIndex(path, distanceAlongM);
  const maneuver: Maneuver | null = path.maneuvers[maneuverIndex] ?? null;
  const nextDistanceAlongM = maneuver?.distanceFromStartM ?? path.lengthM;
  const completedRatio = path.lengthM > 0 ? distanceAlongM / path.lengthM : 0;
  const remainingDistanceM = routeDistanceM * (1 - completedRatio);
  const speedMps = baselineSpeedMps ?? getMovingSpeedMps(motion);

  return {
    status,
    position,
    courseDeg: motion?.courseDeg ?? null,
    next: {
      maneuver,
      followingManeuver: getFollowingManeuver(path, maneuverIndex),
      position: getPositionAtDistance(
        path.positions,
        path.distancesM,
        nextDistanceAlongM,
      ),
      distanceM: Math.max(0, nextDistanceAlongM - distanceAlongM),
    },
    returnLeg:
      position && (status === 'approaching' || status === 'offRoute')
        ? getReturnLeg(path, position, state.targetDistanceAlongM)
        : null,
    completedRatio,
    remainingDistanceM,
    remainingDurationS: speedMps && remainingDistanceM / speedMps,
  };
}
