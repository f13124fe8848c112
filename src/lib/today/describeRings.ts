import type {TFunction} from 'i18next';
import type {DailyMetrics} from '../../models/dailyMetrics';
import {
  DATA_GRADIENTS,
  getRecoveryGradient,
  type GradientColors,
} from '../../themes/dataColors';
import {formatMinutes, toText} from '../format/quantity';
import {
  MIN_BASELINE_DAY_COUNT,
  MIN_BASELINE_WORKOUT_COUNT,
} from '../scoring/constants';
import {getRecoveryLevel, getStrainLevel} from './scoreLevels';

export const RING_METRIC_KEYS = ['recovery', 'sleepScore', 'strain'] as const;

export interface RingDescription {
  metricKey: (typeof RING_METRIC_KEYS)[number];
  score: number | null;
  /** Shown instead of an empty ring while the baseline is learning. */
  learningProgress: {filledCount: number; totalCount: number} | null;
  colors: GradientColors;
  caption: string;
}

function getLearningProgress(
  filledCount: number,
  totalCount: number,
): RingDescription['learningProgress'] {
  return filledCount < totalCount ? {filledCount, totalCount} : null;
}

/** The three rings, as Today, the widgets and the watch show them. */
export function describeRings(
  t: TFunction<'today'>,
  metrics: DailyMetrics,
): RingDescription[] {
  const {recovery, night, strain, strainWorkoutCount} = metrics;
  const isRecoveryLearning = metrics.recoveryStatus === 'learning';
  const missingRecoveryCaption = t(
    isRecoveryLearning ? 'rings.learning' : 'rings.noData',
  );
  return [
    {
      metricKey: 'recovery',
      score: recovery,
      learningProgress: isRecoveryLearning
        ? getLearningProgress(
            metrics.recoveryNightCount,
            MIN_BASELINE_DAY_COUNT,
          )
        : null,
      colors:
        recovery === null
          ? DATA_GRADIENTS.recovery
          : getRecoveryGradient(recovery),
      caption:
        recovery === null
          ? missingRecoveryCaption
          : t(`rings.recoveryLevels.${getRecoveryLevel(recovery)}`),
    },
    {
      metricKey: 'sleepScore',
      score: metrics.sleepScore,
      learningProgress: getLearningProgress(
        metrics.sleepNightCount,
        MIN_BASELINE_DAY_COUNT,
      ),
      colors: DATA_GRADIENTS.sleep,
      caption: night
        ? toText(formatMinutes(night.asleepMin))
        : t('rings.noData'),
    },
    {
      metricKey: 'strain',
      score: strain,
      learningProgress: getLearningProgress(
        strainWorkoutCount,
        MIN_BASELINE_WORKOUT_COUNT,
      ),
      colors: DATA_GRADIENTS.strain,
      caption:
        strain === null
          ? t('rings.workoutProgress', {
              workoutCount: strainWorkoutCount,
              totalCount: MIN_BASELINE_WORKOUT_COUNT,
            })
          : t(`rings.strainLevels.${getStrainLevel(strain)}`),
    },
  ];
}
