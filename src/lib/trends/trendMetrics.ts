import type {Baseline} from '../../models/baseline';
import type {DailyMetrics} from '../../models/dailyMetrics';
import type {MetricKey} from '../../models/metricKey';
import {
  MIN_BASELINE_WORKOUT_COUNT,
  MIN_EASY_RECOVERY,
  MIN_HARD_RECOVERY,
  SCORE_MIDPOINT,
  SCORE_POINTS_PER_DEVIATION,
} from '../scoring/constants';
import type {ValueRange} from './baselinePosition';

export const STRESS_BASELINE_RANGE = {
  min: SCORE_MIDPOINT - SCORE_POINTS_PER_DEVIATION,
  max: SCORE_MIDPOINT + SCORE_POINTS_PER_DEVIATION,
};

export const TREND_METRIC_KEYS = [
  'recovery',
  'sleepScore',
  'strain',
  'hrv',
  'restingHeartRate',
  'sleepDuration',
  'stress',
  'rollingEffort',
] as const satisfies readonly MetricKey[];
export type TrendMetricKey = (typeof TREND_METRIC_KEYS)[number];

export function isTrendMetricKey(
  metricKey: MetricKey | undefined,
): metricKey is TrendMetricKey {
  return TREND_METRIC_KEYS.some(trendKey => trendKey === metricKey);
}

export interface TrendMetric {
  getValue(day: DailyMetrics): number | null;
  /** The baseline that scoring used. Without this function, one is computed from the preceding values. */
  getStoredBaseline?(day: DailyMetrics): Baseline | undefined;
  /** Overrides `MIN_BASELINE_DAY_COUNT` for a computed baseline. */
  minSampleCount?: number;
  /** For a score that is already relative to the baseline. */
  fixedRange?: ValueRange;
  isScore?: boolean;
}

function defineComparedMetric(
  field: 'hrv' | 'restingHeartRate' | 'rollingEffort',
): TrendMetric {
  return {
    getValue: day => day[field]?.value ?? null,
    getStoredBaseline: day => day[field]?.baseline,
  };
}

export const TREND_METRICS: Record<TrendMetricKey, TrendMetric> = {
  recovery: {
    getValue: day => day.recovery,
    fixedRange: {min: MIN_EASY_RECOVERY, max: MIN_HARD_RECOVERY - 1},
  },
  sleepScore: {getValue: day => day.sleepScore, isScore: true},
  // Strain is defined against training days, so a rest day's 0 is not a sample.
  strain: {
    getValue: day => day.strain || null,
    minSampleCount: MIN_BASELINE_WORKOUT_COUNT,
    isScore: true,
  },
  hrv: defineComparedMetric('hrv'),
  restingHeartRate: defineComparedMetric('restingHeartRate'),
  sleepDuration: {getValue: day => day.night?.asleepMin ?? null},
  stress: {getValue: day => day.stress, fixedRange: STRESS_BASELINE_RANGE},
  rollingEffort: defineComparedMetric('rollingEffort'),
};
