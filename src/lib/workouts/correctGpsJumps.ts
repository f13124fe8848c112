import type {SpeedLimits} from './speedLimits';

/** Position noise that a step may add without counting as a jump. */
const STEP_TOLERANCE_M = 6;
/** A step above the ordinary speed is a jump if it exceeds the local median by this factor. */
const JUMP_SPEED_FACTOR = 2;
const NEIGHBOR_STEP_COUNT = 7;
/** Fixes between two jumps this close in time are an excursion, and are discarded. */
const MAXIMUM_EXCURSION_S = 30;

export interface CorrectedTrack {
  /** Distance from the first fix, for every input fix. */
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

/**
 * Replaces each implausibly fast step with the distance that the surrounding
 * speed would cover, or with none where the surrounding speed is implausible
 * too, as in a vehicle. Steps inside a pause add no distance.
 */
export function correctGpsJumps(
  rawDistancesM: Float64Array,
  movingTimesS: Float64Array,
  {ordinaryMps, maximumMps}: SpeedLimits,
): CorrectedTrack {
  const distancesM = new Float64Array(rawDistancesM.length);
  const outlierFlags = new Uint8Array(rawDistancesM.length);
  let previousJumpIndex = 0;
  for (let index = 1; index < distancesM.length; index++) {
    const durationS = movingTimesS[index] - movingTimesS[index - 1];
    let stepM =
      durationS > 0 ? rawDistancesM[index] - rawDistancesM[index - 1] : 0;
    if (stepM > ordinaryMps * durationS + STEP_TOLERANCE_M) {
      const localMps = getLocalMedianSpeedMps(
        rawDistancesM,
        movingTimesS,
        index,
      );
      const isLocalSpeedPlausible = localMps <= maximumMps;
      const limitMps = Math.min(maximumMps, JUMP_SPEED_FACTOR * localMps);
      if (
        !isLocalSpeedPlausible ||
        stepM > limitMps * durationS + STEP_TOLERANCE_M
      ) {
        stepM = isLocalSpeedPlausible ? localMps * durationS : 0;
        if (
          movingTimesS[index - 1] - movingTimesS[previousJumpIndex] <=
          MAXIMUM_EXCURSION_S
        ) {
          outlierFlags.fill(1, previousJumpIndex, index);
        }
        previousJumpIndex = index;
      }
    }
    distancesM[index] = distancesM[index - 1] + stepM;
  }
  return {distancesM, outlierFlags};
}
