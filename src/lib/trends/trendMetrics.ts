import type {Baseline} from '../../models/baseline';
import type {DailyMetrics} from '../../models/dailyMetrics';
import type {MetricKey} from '../../models/metricKey';
import {MIN_BASELINE_WORKOUT_COUNT} from '../scoring/constants';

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

export interface TrendMetric {
  getValue(day: DailyMetrics): number | null;
  /** The baseline that scoring used. Without this function, one is computed from the preceding values. */
  getStoredBaseline?(day: DailyMetrics): Baseline | undefined;
  /** Overrides `MIN_BASELINE_DAY_COUNT` for a computed baseline. */
  minSampleCount?: number;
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
  recovery: {getValue: day => day.recovery, isScore: true},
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
  stress: {getValue: day => day.stress, isScore: true},
  rollingEffort: defineComparedMetric('rollingEffort'),
};
