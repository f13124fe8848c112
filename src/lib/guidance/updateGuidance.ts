import {getDistanceM} from '../../../common/geometry/distance';
import type {LocationFix} from '../../services/location';
import {SECOND_MS} from '../time/durations';
import {getDueAnnouncement} from './announceManeuver';
import {getReturnLeg} from './getReturnLeg';
import {getClusterEndM, type GuidancePath} from './guidancePath';
import {
  ARRIVAL_DISTANCE_M,
  BACK_ON_ROUTE_DISTANCE_M,
  createProgress,
  MAX_FIX_ACCURACY_M,
  OFF_ROUTE_DISTANCE_M,
  OFF_ROUTE_DURATION_S,
  type GuidanceAlert,
  type GuidanceState,
} from './guidanceState';
import {findFirstProjection} from './projectPosition';
import {updateMotion} from './updateMotion';
import {updateProgress} from './updateProgress';

/** A user who walks to the start of a loop along its last stretch has not nearly finished it. */
const MAX_CLOSED_PATH_JOIN_RATIO = 0.75;

export interface GuidanceUpdate {
  state: GuidanceState;
  alerts: GuidanceAlert[];
}

function approachRoute(
  path: GuidancePath,
  state: GuidanceState,
  fix: LocationFix,
): GuidanceUpdate {
  const joinLimitM =
    path.lengthM * (path.isClosed ? MAX_CLOSED_PATH_JOIN_RATIO : 1) -
    getArrivalDistanceM(path);
  const projection = findFirstProjection(
    path,
    fix,
    {startM: 0, radiusM: OFF_ROUTE_DISTANCE_M},
    ({distanceAlongM}) => distanceAlongM < joinLimitM,
  );
  if (!projection) {
    return {state, alerts: []};
  }
  return {
    state: {
      ...state,
      status: 'onRoute',
      progress: createProgress(projection.distanceAlongM),
    },
    alerts: [{type: 'routeReached'}],
  };
}

function followRoute(
  path: GuidancePath,
  state: GuidanceState,
  fix: LocationFix,
  stepM: number,
): GuidanceUpdate {
  const isOffRoute = state.status === 'offRoute';
  const {progress, isMatched, targetDistanceAlongM} = updateProgress(
    path,
    state.progress,
    {
      position: fix,
      courseDeg: state.motion?.courseDeg ?? null,
      stepM,
      radiusM: isOffRoute ? BACK_ON_ROUTE_DISTANCE_M : OFF_ROUTE_DISTANCE_M,
    },
  );
  // The minimum restarts the count when the phone's clock is set back.
  const deviationStartMs = isMatched
    ? null
    : Math.min(state.deviationStartMs ?? Infinity, fix.timeMs);
  const nextState = {
    ...state,
    progress,
    targetDistanceAlongM,
    deviationStartMs,
  };

  if (isOffRoute && isMatched) {
    return {
      state: {...nextState, status: 'onRoute', lastAnnouncement: null},
      alerts: [{type: 'backOnRoute'}],
    };
  }
  if (
    !isOffRoute &&
    deviationStartMs !== null &&
    fix.timeMs - deviationStartMs >= OFF_ROUTE_DURATION_S * SECOND_MS
  ) {
    return {
      state: {...nextState, status: 'offRoute'},
      alerts: [
        {type: 'offRoute', ...getReturnLeg(path, fix, targetDistanceAlongM)},
      ],
    };
  }
  return {state: nextState, alerts: []};
}

function getArrivalDistanceM(path: GuidancePath): number {
  return Math.min(ARRIVAL_DISTANCE_M, path.lengthM / 4);
}

function hasArrived(
  path: GuidancePath,
  distanceAlongM: number,
  fix: LocationFix,
): boolean {
  const arrivalDistanceM = getArrivalDistanceM(path);
  if (path.lengthM - distanceAlongM <= arrivalDistanceM) {
    return true;
  }
  // A recording often ends with a cluster of near-stationary points.
  return (
    distanceAlongM > path.lengthM / 2 &&
    getDistanceM(fix, path.positions[path.positions.length - 1]) <=
      arrivalDistanceM &&
    getClusterEndM(path, distanceAlongM) === path.lengthM
  );
}

/** The guidance state machine: the state after `fix`, and the alerts that it raises. */
export function updateGuidance(
  path: GuidancePath,
  previousState: GuidanceState,
  fix: LocationFix,
): GuidanceUpdate {
  if (
    previousState.status === 'arrived' ||
    fix.accuracyM > MAX_FIX_ACCURACY_M
  ) {
    return {state: previousState, alerts: []};
  }
  const {motion, stepM} = updateMotion(previousState.motion, fix);
  const {state, alerts} =
    previousState.status === 'approaching'
      ? approachRoute(path, {...previousState, motion}, fix)
      : followRoute(path, {...previousState, motion}, fix, stepM);

  if (state.status !== 'onRoute' || state.deviationStartMs !== null) {
    return {state, alerts};
  }
  if (hasArrived(path, state.progress.distanceAlongM, fix)) {
    return {
      state: {...state, status: 'arrived'},
      alerts: [...alerts, {type: 'arrived'}],
    };
  }
  const due = getDueAnnouncement(path, state);
  return due
    ? {
        state: {...state, lastAnnouncement: due.announcement},
        alerts: [...alerts, due.alert],
      }
    : {state, alerts};
}
