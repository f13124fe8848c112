import minBy from 'lodash/minBy';
import {wrapAngleDeg} from '../../../common/geometry/bearing';
import type {Position} from '../../../common/schemas/position';
import {getClusterEndM, type GuidancePath} from './guidancePath';
import {createProgress, type Progress} from './guidanceState';
import {
  findFirstProjection,
  projectOntoRange,
  type Projection,
} from './projectPosition';

/** The search window extends at least this far on both sides of the current progress. */
const WINDOW_MARGIN_M = 50;
const MAX_WINDOW_AHEAD_M = 400;
/** The path between two points can be this many times longer than the user's way between them. */
const MAX_DETOUR_RATIO = 2;

// A projection's cost is its deviation plus these penalties, all in metres.
const COST_PER_METER_ALONG = 0.2;
const OPPOSITE_COURSE_COST_M = 20;

const MAX_ALIGNED_ANGLE_DEG = 110;
const MIN_OPPOSITE_ANGLE_DEG = 150;
/** After moving backwards this far, the user has turned around. */
const REVERSAL_DISTANCE_M = 40;
/** The user must follow a part of the path that is out of reach for this distance before progress jumps to it. */
const SHORTCUT_CONFIRMATION_M = 80;
/** One fix counts for at most this much of it, so that a GPS jump or an outage confirms nothing. */
const MAX_SHORTCUT_STEP_M = 25;

export interface Observation {
  position: Position;
  courseDeg: number | null;
  stepM: number;
  /** The largest deviation that counts as a match. */
  radiusM: number;
}

export interface ProgressUpdate {
  progress: Progress;
  isMatched: boolean;
  /** The match, or without one the nearest point of the search window. */
  targetDistanceAlongM: number;
}

function createMatchedUpdate(progress: Progress): ProgressUpdate {
  return {
    progress,
    isMatched: true,
    targetDistanceAlongM: progress.distanceAlongM,
  };
}

function getCourseErrorDeg(
  {bearingDeg}: Projection,
  courseDeg: number | null,
): number {
  return courseDeg === null
    ? 0
    : Math.abs(wrapAngleDeg(bearingDeg - courseDeg));
}

function findCheapestMatch(
  projections: Projection[],
  progress: Progress,
  {courseDeg, radiusM}: Observation,
): Projection | undefined {
  return minBy(
    projections.filter(projection => projection.deviationM <= radiusM),
    projection =>
      projection.deviationM +
      COST_PER_METER_ALONG *
        Math.abs(projection.distanceAlongM - progress.distanceAlongM) +
      (OPPOSITE_COURSE_COST_M * getCourseErrorDeg(projection, courseDeg)) / 180,
  );
}

/** Searches the whole path, first from `startM` onward, for a part that runs in the user's direction and that `isAccepted`. */
function findAlignedMatch(
  path: GuidancePath,
  startM: number,
  {position, courseDeg, radiusM}: Observation,
  isAccepted: (projection: Projection) => boolean = () => true,
): Projection | null {
  return findFirstProjection(
    path,
    position,
    {startM, radiusM},
    projection =>
      getCourseErrorDeg(projection, courseDeg) <= MAX_ALIGNED_ANGLE_DEG &&
      isAccepted(projection),
  );
}

/** Moves to `match`, unless the user has turned around and another leg retraces this one. */
function advanceProgress(
  path: GuidancePath,
  {furthestDistanceAlongM}: Progress,
  match: Projection,
  observation: Observation,
): Progress {
  const hasReversed =
    furthestDistanceAlongM - match.distanceAlongM > REVERSAL_DISTANCE_M &&
    getCourseErrorDeg(match, observation.courseDeg) > MAX_ALIGNED_ANGLE_DEG;
  const isOppositeLeg = (projection: Projection): boolean =>
    Math.abs(projection.distanceAlongM - match.distanceAlongM) >
      WINDOW_MARGIN_M &&
    getCourseErrorDeg(projection, match.bearingDeg) >= MIN_OPPOSITE_ANGLE_DEG;
  const oppositeLeg = hasReversed
    ? findAlignedMatch(path, furthestDistanceAlongM, observation, isOppositeLeg)
    : null;
  return oppositeLeg
    ? createProgress(oppositeLeg.distanceAlongM)
    : createProgress(
        match.distanceAlongM,
        Math.max(furthestDistanceAlongM, match.distanceAlongM),
      );
}

/**
 * Matches a position to the path near the current progress, so that a crossing or the opposite leg
 * of an out-and-back does not capture it. Another part takes over only once the user follows it.
 */
export function updateProgress(
  path: GuidancePath,
  progress: Progress,
  observation: Observation,
): ProgressUpdate {
  const {position, stepM} = observation;
  const unmatchedDistanceM = progress.unmatchedDistanceM + stepM;
  const reachM = WINDOW_MARGIN_M + MAX_DETOUR_RATIO * unmatchedDistanceM;
  const startM = progress.distanceAlongM - WINDOW_MARGIN_M;
  const endM = progress.distanceAlongM + Math.min(reachM, MAX_WINDOW_AHEAD_M);

  const projections = projectOntoRange(path, position, startM, endM);
  const match =
    findCheapestMatch(projections, progress, observation) ??
    findCheapestMatch(
      projectOntoRange(
        path,
        position,
        endM,
        getClusterEndM(path, progress.distanceAlongM),
      ),
      progress,
      observation,
    );
  if (match) {
    return createMatchedUpdate(
      advanceProgress(path, progress, match, observation),
    );
  }

  const rejoin = findAlignedMatch(
    path,
    startM,
    observation,
    ({distanceAlongM}) =>
      Math.abs(distanceAlongM - progress.distanceAlongM) <= reachM,
  );
  if (rejoin) {
    return createMatchedUpdate(createProgress(rejoin.distanceAlongM));
  }

  const shortcut = findAlignedMatch(path, startM, observation);
  const followedM = Math.min(stepM, MAX_SHORTCUT_STEP_M);
  const shortcutDistanceM = Math.max(
    0,
    progress.shortcutDistanceM + (shortcut ? followedM : -followedM),
  );
  if (shortcut && shortcutDistanceM > SHORTCUT_CONFIRMATION_M) {
    return createMatchedUpdate(createProgress(shortcut.distanceAlongM));
  }
  return {
    progress: {...progress, unmatchedDistanceM, shortcutDistanceM},
    isMatched: false,
    targetDistanceAlongM: minBy(
      projections,
      projection => projection.deviationM,
    )!.distanceAlongM,
  };
}
