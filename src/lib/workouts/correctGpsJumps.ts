import {getDistanceM} from '../../../common/geometry/distance';
import type {Position} from '../../../common/schemas/position';
import type {SpeedLimits} from './speedLimits';

/** Position noise that a step may add without counting as a jump. */
const STEP_TOLERANCE_M = 6;
/** A step above the ordinary speed is a jump if it exceeds the local median by this factor. */
const JUMP_SPEED_FACTOR = 2;
const NEIGHBOR_STEP_COUNT = 7;
/** Fixes between two jumps this close in time are an excursion, and are discarded. */
const MAX_EXCURSION_S = 30;
/** A receiver's first fixes can be far off; a jump within this many discards those before it. */
const COLD_START_FIX_COUNT = 5;

export interface CorrectedTrack {
  /** Distance from the first fix; it does not decrease between fixes that are not outliers. */
  distancesM: Float64Array;
  /** 1 for a fix whose position is wrong. */
  outlierFlags: Uint8Array;
}

function getLocalMedianSpeedMps(
  rawDistancesM: Float64Array,
  movingTimesS: Float64Array,
  stepIndex: number,
): number {
  const speedsMps: number[] = [];
  const lastIndex = Math.min(
    rawDistancesM.length - 1,
    stepIndex + NEIGHBOR_STEP_COUNT,
  );
  for (
    let index = Math.max(1, stepIndex - NEIGHBOR_STEP_COUNT);
    index <= lastIndex;
    index++
  ) {
    const durationS = movingTimesS[index] - movingTimesS[index - 1];
    if (durationS > 0) {
      speedsMps.push(
        (rawDistancesM[index] - rawDistancesM[index - 1]) / durationS,
      );
    }
  }
  return speedsMps.sort((a, b) => a - b)[(speedsMps.length - 1) >> 1];
}

/** Null for a plausible step; otherwise the distance that the surrounding speed would cover in its time. */
function estimateJumpDistanceM(
  rawDistancesM: Float64Array,
  movingTimesS: Float64Array,
  index: number,
  maximumMps: number,
): number | null {
  const durationS = movingTimesS[index] - movingTimesS[index - 1];
  const localMps = getLocalMedianSpeedMps(rawDistancesM, movingTimesS, index);
  if (localMps > maximumMps) {
    // The user is in a vehicle.
    return 0;
  }
  const limitM =
    Math.min(maximumMps, JUMP_SPEED_FACTOR * localMps) * durationS +
    STEP_TOLERANCE_M;
  return rawDistancesM[index] - rawDistancesM[index - 1] > limitM
    ? localMps * durationS
    : null;
}

/** Replaces the distance of each implausibly fast step with an estimate. Steps inside a pause add no distance. */
export function correctGpsJumps(
  positions: readonly Position[],
  rawDistancesM: Float64Array,
  movingTimesS: Float64Array,
  {ordinaryMps, maximumMps}: SpeedLimits,
): CorrectedTrack {
  const distancesM = new Float64Array(rawDistancesM.length);
  const outlierFlags = new Uint8Array(rawDistancesM.length);
  let previousJumpIndex: number | null = null;
  // The last fix before the current series of jumps.
  let anchorIndex = 0;
  for (let index = 1; index < distancesM.length; index++) {
    const durationS = movingTimesS[index] - movingTimesS[index - 1];
    const stepM =
      durationS > 0 ? rawDistancesM[index] - rawDistancesM[index - 1] : 0;
    const estimatedM =
      stepM > ordinaryMps * durationS + STEP_TOLERANCE_M
        ? estimateJumpDistanceM(rawDistancesM, movingTimesS, index, maximumMps)
        : null;
    distancesM[index] = distancesM[index - 1] + (estimatedM ?? stepM);
    if (estimatedM === null) {
      continue;
    }
    if (
      previousJumpIndex !== null &&
      movingTimesS[index - 1] - movingTimesS[previousJumpIndex] <=
        MAX_EXCURSION_S
    ) {
      outlierFlags.fill(1, previousJumpIndex, index);
      distancesM[index] = Math.min(
        distancesM[index],
        distancesM[anchorIndex] +
          getDistanceM(positions[anchorIndex], positions[index]),
      );
    } else {
      anchorIndex = index - 1;
      if (index <= COLD_START_FIX_COUNT) {
        outlierFlags.fill(1, 0, index);
      }
    }
    previousJumpIndex = index;
  }
  return {distancesM, outlierFlags};
}
