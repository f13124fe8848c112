import type {Baseline, BaselineComparison} from '../../models/baseline';
import {
  MAX_SCORE,
  SCORE_MIDPOINT,
  SCORE_POINTS_PER_DEVIATION,
} from './constants';

export interface DeviationFloor {
  meanRatio: number;
  absolute: number;
}

export function getSum(values: ArrayLike<number>): number {
  let sum = 0;
  for (let index = 0, count = values.length; index < count; index++) {
    sum += values[index];
  }
  return sum;
}

export function getMean(values: ArrayLike<number>): number {
  return values.length === 0 ? 0 : getSum(values) / values.length;
}

export function getSquaredDeviationSum(
  values: ArrayLike<number>,
  mean: number,
): number {
  let sum = 0;
  for (let index = 0, count = values.length; index < count; index++) {
    const deviation = values[index] - mean;
    sum += deviation * deviation;
  }
  return sum;
}

export type Moments = Pick<
  Baseline,
  'mean' | 'squaredDeviationSum' | 'sampleCount'
>;

/** The sample standard deviation, raised to `floor`. */
export function getStandardDeviation(
  {mean, squaredDeviationSum, sampleCount}: Moments,
  floor: DeviationFloor,
): number {
  const variance =
    sampleCount > 1 ? Math.max(0, squaredDeviationSum) / (sampleCount - 1) : 0;
  return Math.max(Math.sqrt(variance), floor.meanRatio * mean, floor.absolute);
}

export function createBaseline(
  values: ArrayLike<number>,
  minSampleCount: number,
  floor: DeviationFloor,
): Baseline {
  // One pass. Summing offsets from the first value avoids cancellation.
  const sampleCount = values.length;
  const origin = sampleCount > 0 ? values[0] : 0;
  let offsetSum = 0;
  let squaredOffsetSum = 0;
  for (let index = 1; index < sampleCount; index++) {
    const offset = values[index] - origin;
    offsetSum += offset;
    squaredOffsetSum += offset * offset;
  }
  const meanOffset = sampleCount > 0 ? offsetSum / sampleCount : 0;
  const mean = origin + meanOffset;
  const squaredDeviationSum = squaredOffsetSum - offsetSum * meanOffset;
  return {
    mean,
    standardDeviation: getStandardDeviation(
      {mean, squaredDeviationSum, sampleCount},
      floor,
    ),
    squaredDeviationSum,
    sampleCount,
    status: sampleCount >= minSampleCount ? 'ready' : 'learning',
  };
}

/** The comparison had the day's value been `newValue`; the day is one of its baseline's samples. */
export function replaceComparedValue(
  {value, baseline}: BaselineComparison,
  newValue: number,
  floor: DeviationFloor,
): BaselineComparison {
  const {sampleCount} = baseline;
  const mean = baseline.mean + (newValue - value) / sampleCount;
  const squaredDeviationSum =
    baseline.squaredDeviationSum +
    (newValue - value) * (newValue - mean + value - baseline.mean);
  const standardDeviation = getStandardDeviation(
    {mean, squaredDeviationSum, sampleCount},
    floor,
  );
  return {
    value: newValue,
    baseline: {...baseline, mean, squaredDeviationSum, standardDeviation},
  };
}

export function getZScore({value, baseline}: BaselineComparison): number {
  return (value - baseline.mean) / baseline.standardDeviation;
}

/** The user's usual range: one standard deviation on each side of the mean. */
export function getBaselineRange({mean, standardDeviation}: Baseline): {
  min: number;
  max: number;
} {
  return {
    min: Math.max(0, mean - standardDeviation),
    max: mean + standardDeviation,
  };
}

/** Rounds `value` and limits it to 0–100. */
export function clampScore(value: number): number {
  return Math.round(Math.min(MAX_SCORE, Math.max(0, value)));
}

export function convertZToScore(zScore: number): number {
  return clampScore(SCORE_MIDPOINT + SCORE_POINTS_PER_DEVIATION * zScore);
}

/** `sortedValues` is ascending and not empty. */
export function getSortedMedian(sortedValues: ArrayLike<number>): number {
  const lastIndex = sortedValues.length - 1;
  return (
    (sortedValues[Math.floor(lastIndex / 2)] +
      sortedValues[Math.ceil(lastIndex / 2)]) /
    2
  );
}

/** `values` is not empty. */
export function getMedian(values: ArrayLike<number>): number {
  return getSortedMedian(new Float64Array(values).sort());
}
