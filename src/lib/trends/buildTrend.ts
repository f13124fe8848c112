import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import meanBy from 'lodash/meanBy';
import minBy from 'lodash/minBy';
import type {DateRange} from '../../models/localDate';
import {BASELINE_WINDOW_DAY_COUNT} from '../scoring/constants';
import {addDays, fromDayIndex, toDayIndex} from '../time/localDate';
import {
  getBaselinePosition,
  type BaselinePosition,
  type ValueRange,
} from './baselinePosition';
import type {TrendMetricKey} from './trendMetrics';
import type {TrendSample} from './trendSamples';

export const TREND_PERIODS = ['week', 'month', 'year', 'all'] as const;
export type TrendPeriod = (typeof TREND_PERIODS)[number];
export const PERIOD_DAY_COUNTS = {week: 7, month: 30, year: 365};

export const MAX_BUCKET_COUNT = 62;

export interface TrendBucket extends DateRange {
  /** The mean of the bucket's days; null when none has a value. */
  value: number | null;
  baselineRange: ValueRange | null;
}

export interface Trend {
  metricKey: TrendMetricKey;
  /** Oldest first, covering the whole range. */
  buckets: TrendBucket[];
  bucketDayCount: number;
  mean: number;
  lowest: TrendSample;
  highest: TrendSample;
  latest: TrendSample;
  /** Days with a ready baseline, by their position against it. */
  positionCounts: Record<BaselinePosition, number>;
}

/** The dates to load for a trend of `range`: its first day needs a whole baseline window. */
export function getTrendInputRange({startDate, endDate}: DateRange): DateRange {
  return {
    startDate: addDays(startDate, 1 - BASELINE_WINDOW_DAY_COUNT),
    endDate,
  };
}

/** One day, or whole weeks so that each weekday has the same weight. */
function getBucketDayCount(dayCount: number): number {
  return dayCount <= MAX_BUCKET_COUNT
    ? 1
    : 7 * Math.ceil(dayCount / 7 / MAX_BUCKET_COUNT);
}

function averageSamples(
  samples: readonly TrendSample[],
): Pick<TrendBucket, 'value' | 'baselineRange'> {
  const ranges = samples
    .map(sample => sample.baselineRange)
    .filter(range => range !== null);
  return {
    value: samples.length > 0 ? meanBy(samples, sample => sample.value) : null,
    baselineRange:
      ranges.length > 0
        ? {
            min: meanBy(ranges, range => range.min),
            max: meanBy(ranges, range => range.max),
          }
        : null,
  };
}

function countPositions(
  samples: readonly TrendSample[],
): Trend['positionCounts'] {
  const counts = {below: 0, within: 0, above: 0};
  for (const {value, baselineRange} of samples) {
    if (baselineRange) {
      counts[getBaselinePosition(value, baselineRange)]++;
    }
  }
  return counts;
}

/** `allSamples` are oldest first. Null when none is in `range`. */
export function buildTrend(
  allSamples: readonly TrendSample[],
  metricKey: TrendMetricKey,
  range: DateRange,
): Trend | null {
  const startIndex = toDayIndex(range.startDate);
  const endIndex = toDayIndex(range.endDate);
  const samples = allSamples.filter(
    ({dayIndex}) => dayIndex >= startIndex && dayIndex <= endIndex,
  );
  const lowest = minBy(samples, sample => sample.value);
  const highest = maxBy(samples, sample => sample.value);
  if (!lowest || !highest) {
    return null;
  }

  // Buckets are counted back from the end, so that only the oldest can be partial.
  const dayCount = endIndex - startIndex + 1;
  const bucketDayCount = getBucketDayCount(dayCount);
  const samplesByOffset = groupBy(samples, ({dayIndex}) =>
    Math.floor((endIndex - dayIndex) / bucketDayCount),
  );
  const buckets = Array.from(
    {length: Math.ceil(dayCount / bucketDayCount)},
    (_, offset) => {
      const lastIndex = endIndex - offset * bucketDayCount;
      return {
        startDate: fromDayIndex(
          Math.max(startIndex, lastIndex - bucketDayCount + 1),
        ),
        endDate: fromDayIndex(lastIndex),
        ...averageSamples(samplesByOffset[offset] ?? []),
      };
    },
  ).reverse();

  return {
    metricKey,
    buckets,
    bucketDayCount,
    mean: meanBy(samples, sample => sample.value),
    lowest,
    highest,
    latest: samples[samples.length - 1],
    positionCounts: countPositions(samples),
  };
}
