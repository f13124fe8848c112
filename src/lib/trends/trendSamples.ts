import type {DailyMetrics} from '../../models/dailyMetrics';
import type {LocalDate} from '../../models/localDate';
import {createBaseline, getBaselineRange} from '../scoring/baseline';
import {
  BASELINE_WINDOW_DAY_COUNT,
  MAX_SCORE,
  MIN_BASELINE_DAY_COUNT,
} from '../scoring/constants';
import {toDayIndex} from '../time/localDate';
import type {ValueRange} from './baselinePosition';
import type {TrendMetric} from './trendMetrics';

/** One display unit, so that a constant series still has a visible band. */
export const DISPLAY_DEVIATION_FLOOR = {meanRatio: 0, absolute: 1};

export interface TrendSample {
  date: LocalDate;
  dayIndex: number;
  value: number;
  /** Null while the baseline is learning. */
  baselineRange: ValueRange | null;
}

function getSampleRange(
  day: DailyMetrics,
  metric: TrendMetric,
  windowValues: readonly number[],
): ValueRange | null {
  const baseline =
    metric.getStoredBaseline?.(day) ??
    createBaseline(
      windowValues,
      metric.minSampleCount ?? MIN_BASELINE_DAY_COUNT,
      DISPLAY_DEVIATION_FLOOR,
    );
  if (baseline.status === 'learning') {
    return null;
  }
  const {min, max} = getBaselineRange(baseline);
  return {min, max: metric.isScore ? Math.min(max, MAX_SCORE) : max};
}

/** Adds a sample for each of `days` that has a value. `days` are oldest first, and later than `samples`. */
export function appendTrendSamples(
  samples: TrendSample[],
  days: readonly DailyMetrics[],
  metric: TrendMetric,
): void {
  const windowValues = samples
    .slice(-BASELINE_WINDOW_DAY_COUNT)
    .map(sample => sample.value);
  for (const day of days) {
    const value = metric.getValue(day);
    if (value === null) {
      continue;
    }
    const dayIndex = toDayIndex(day.date);
    while (
      windowValues.length > 0 &&
      samples[samples.length - windowValues.length].dayIndex <=
        dayIndex - BASELINE_WINDOW_DAY_COUNT
    ) {
      windowValues.shift();
    }
    windowValues.push(value);
    samples.push({
      date: day.date,
      dayIndex,
      value,
      baselineRange:
        metric.fixedRange ?? getSampleRange(day, metric, windowValues),
    });
  }
}
