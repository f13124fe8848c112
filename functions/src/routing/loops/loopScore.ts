import {LOOP_DISTANCE_TOLERANCE} from '../../../../common/schemas/routing';

/** Each limit is a little inside the one that the benchmark checks, since the search samples more coarsely. */
const EXACT_DISTANCE_TOLERANCE = 0.028;
const MAX_DISTANCE_ERROR_RATIO = LOOP_DISTANCE_TOLERANCE - 0.001;
const MAX_CIRCUIT_REPEATED_RATIO = 0.098;
const MAX_CIRCUIT_OVERLAP_RATIO = 0.14;

/** Shorter spurs come from the way that junctions are mapped. */
const MAX_IGNORED_SPUR_M = 15;

/** Added to the cost of each metre that overlaps, or repeats, another part of the loop. */
export const OVERLAP_WEIGHT = 3;
export const REPEAT_WEIGHT = 2;
const DISTANCE_ERROR_WEIGHT = 5;
const ROUNDNESS_WEIGHT = 0.9;

/** These steps exceed the usual range of the other terms, so that they rank first. */
const INEXACT_DISTANCE_STEP = 2;
const SPUR_STEP = 2.5;
const NON_CIRCUIT_STEP = 4;
const OUT_OF_TOLERANCE_STEP = 15;
const OUT_OF_TOLERANCE_WEIGHT = 30;

export interface LoopMeasures {
  distanceM: number;
  /** Relative to the target, never negative. */
  distanceErrorRatio: number;
  cost: number;
  /** Absolute area enclosed by the loop's nodes. */
  areaM2: number;
  repeatedM: number;
  spurM: number;
  overlapM: number;
}

export function isWithinTolerance({distanceErrorRatio}: LoopMeasures): boolean {
  return distanceErrorRatio <= MAX_DISTANCE_ERROR_RATIO;
}

export function isCircuit({
  distanceM,
  repeatedM,
  overlapM,
}: LoopMeasures): boolean {
  return (
    repeatedM <= MAX_CIRCUIT_REPEATED_RATIO * distanceM &&
    overlapM <= MAX_CIRCUIT_OVERLAP_RATIO * distanceM
  );
}

function hasSpur({spurM}: LoopMeasures): boolean {
  return spurM > MAX_IGNORED_SPUR_M;
}

export function isCleanCircuit(measures: LoopMeasures): boolean {
  return isCircuit(measures) && !hasSpur(measures);
}

export function isExactCircuit(measures: LoopMeasures): boolean {
  return (
    isCircuit(measures) &&
    measures.distanceErrorRatio <= EXACT_DISTANCE_TOLERANCE
  );
}

export function getDistancePenalty(errorRatio: number): number {
  const excessRatio = errorRatio - MAX_DISTANCE_ERROR_RATIO;
  return (
    DISTANCE_ERROR_WEIGHT * errorRatio +
    (errorRatio > EXACT_DISTANCE_TOLERANCE ? INEXACT_DISTANCE_STEP : 0) +
    (excessRatio > 0
      ? OUT_OF_TOLERANCE_STEP + OUT_OF_TOLERANCE_WEIGHT * excessRatio
      : 0)
  );
}

/** The terms of the score that are known without the loop's geometry. Lower is better. */
export function estimateScore(
  cost: number,
  distanceM: number,
  distanceErrorRatio: number,
  areaM2: number,
): number {
  // 1 for a circle and 0 for an out-and-back.
  const roundness = Math.sqrt(4 * Math.PI * areaM2) / distanceM;
  return (
    cost / distanceM +
    ROUNDNESS_WEIGHT * (1 - roundness) +
    getDistancePenalty(distanceErrorRatio)
  );
}

export function getScore(measures: LoopMeasures): number {
  const {cost, distanceM, distanceErrorRatio, areaM2, repeatedM, overlapM} =
    measures;
  const penalizedCost =
    cost + OVERLAP_WEIGHT * overlapM + REPEAT_WEIGHT * repeatedM;
  return (
    estimateScore(penalizedCost, distanceM, distanceErrorRatio, areaM2) +
    (isCircuit(measures) ? 0 : NON_CIRCUIT_STEP) +
    (hasSpur(measures) ? SPUR_STEP : 0)
  );
}
