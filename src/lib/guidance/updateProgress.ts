import minBy from 'lodash/minBy';
import {wrapAngleDeg} from '../../../common/geometry/bearing';
import type {Position} from '../../../common/schemas/position';
import type {GuidancePath} from './guidancePath';
import type {Progress} from './guidanceState';
import {
  findFirstProjection,
  projectOntoRange,
  type Projection,
} from './projectPosition';

/** The search window extends this far on both sides of the current progress. */
const WINDOW_MARGIN_M = 50;
const MAX_WINDOW_AHEAD_M = 400;
/** The path between two points can be this many times longer than the user's way between them. */
const MAX_DETOUR_RATIO = 2;

// A projection's cost is its deviation plus these penalties, all in metres.
const COST_PER_METER_ALONG = 0.2;
const OPPOSITE_COURSE_COST_M = 20;

const MAX_ALIGNED_ANGLE_DEG = 110;
/** A jump along the path needs the user to follow the new part for this share of the jump, up to the maximum. */
const SHORTCUT_CONFIRMATION_RATIO = 0.25;
const MAX_SHORTCUT_CONFIRMATION_M = 80;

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

function getCourseErrorDeg(
  {bearingDeg}: Projection,
  courseDeg: number | null,
): number {
  return courseDeg === null
    ? 0
    : Math.abs(wrapAngleDeg(bearingDeg - courseDeg));
}

function createMatchedUpdate(
  {distanceAlongM}: Projection,
  shortcutDistanceM = 0,
): ProgressUpdate {
  return {
    progress: {distanceAlongM, unmatchedDistanceM: 0, shortcutDistanceM},
    isMatched: true,
    targetDistanceAlongM: distanceAlongM,
  };
}

/**
 * Matches a position to the path near the current progress, so that a crossing or the opposite leg
 * of an out-and-back does not capture it. Another part takes over only once the user follows it.
 */
export function updateProgress(
  path: GuidancePath,
  progress: Progress,
  {position, courseDeg, stepM, radiusM}: Observation,
): ProgressUpdate {
  const getJumpM = (projection: Projection): number =>
    Math.abs(projection.distanceAlongM - progress.distanceAlongM);
  const isAligned = (projection: Projection): boolean =>
    getCourseErrorDeg(projection, courseDeg) <= MAX_ALIGNED_ANGLE_DEG;
  const getCostM = (projection: Projection): number =>
    projection.deviationM +
    COST_PER_METER_ALONG * getJumpM(projection) +
    (OPPOSITE_COURSE_COST_M * getCourseErrorDeg(projection, courseDeg)) / 180;

  const unmatchedDistanceM = progress.unmatchedDistanceM + stepM;
  const reachM = WINDOW_MARGIN_M + MAX_DETOUR_RATIO * unmatchedDistanceM;
  const startM = progress.distanceAlongM - WINDOW_MARGIN_M;
  const projections = projectOntoRange(
    path,
    position,
    startM,
    progress.distanceAlongM + Math.min(reachM, MAX_WINDOW_AHEAD_M),
  );
  const match = minBy(
    projections.filter(projection => projection.deviationM <= radiusM),
    getCostM,
  );
  if (match && isAligned(match)) {
    return createMatchedUpdate(match);
  }

  const shortcut = findFirstProjection(
    path,
    position,
    {startM, radiusM},
    isAligned,
  );
  const shortcutDistanceM = shortcut ? progress.shortcutDistanceM + stepM : 0;
  if (shortcut) {
    const isReachable = !match && getJumpM(shortcut) <= reachM;
    const confirmationM = Math.min(
      MAX_SHORTCUT_CONFIRMATION_M,
      SHORTCUT_CONFIRMATION_RATIO * getJumpM(shortcut),
    );
    if (isReachable || shortcutDistanceM > confirmationM) {
      return createMatchedUpdate(shortcut);
    }
  }
  if (match) {
    return createMatchedUpdate(match, shortcutDistanceM);
  }
  return {
    progress: {
      distanceAlongM: progress.distanceAlongM,
      unmatchedDistanceM,
      shortcutDistanceM,
    },
    isMatched: false,
    targetDistanceAlongM: minBy(
      projections,
      projection => projection.deviationM,
    )!.distanceAlongM,
  };
}
