import Flame from 'lucide-react-native/icons/flame';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {RingProgress} from '../../../components/Ring';
import {formatMinutes, toText} from '../../../lib/format/quantity';
import {
  MIN_BASELINE_DAY_COUNT,
  MIN_BASELINE_WORKOUT_COUNT,
} from '../../../lib/scoring/constants';
import {getRecoveryLevel, getStrainLevel} from '../../../lib/today/scoreLevels';
import type {DailyMetrics} from '../../../models/dailyMetrics';
import {DATA_GRADIENTS, getRecoveryGradient} from '../../../themes/dataColors';
import {ScoreRing} from './ScoreRing';

function getLearningProgress(
  filledCount: number,
  totalCount: number,
): RingProgress | null {
  return filledCount < totalCount ? {filledCount, totalCount} : null;
}

export function RingsCard({metrics}: {metrics: DailyMetrics}): ReactElement {
  const {t} = useTranslation('today');
  const {recovery, recoveryStatus, night, strain} = metrics;
  const missingRecoveryCaption = t(
    recoveryStatus === 'learning' ? 'rings.learning' : 'rings.noData',
  );
  return (
    <View className="flex-row rounded-card bg-card px-2 pb-2.5 pt-4">
      <ScoreRing
        metricKey="recovery"
        icon={HeartPulse}
        score={recovery}
        colors={
          recovery === null
            ? DATA_GRADIENTS.recovery
            : getRecoveryGradient(recovery)
        }
        learningProgress={
          recoveryStatus === 'learning'
            ? getLearningProgress(
                metrics.recoveryNightCount,
                MIN_BASELINE_DAY_COUNT,
              )
            : null
        }
        caption={
          recovery === null
            ? missingRecoveryCaption
            : t(`rings.recoveryLevels.${getRecoveryLevel(recovery)}`)
        }
      />
      <ScoreRing
        metricKey="sleepScore"
        icon={Moon}
        score={metrics.sleepScore}
        colors={DATA_GRADIENTS.sleep}
        learningProgress={getLearningProgress(
          metrics.sleepNightCount,
          MIN_BASELINE_DAY_COUNT,
        )}
        caption={
          night ? toText(formatMinutes(night.asleepMin)) : t('rings.noData')
        }
      />
      <ScoreRing
        metricKey="strain"
        icon={Flame}
        score={strain}
        colors={DATA_GRADIENTS.strain}
        learningProgress={getLearningProgress(
          metrics.strainWorkoutCount,
          MIN_BASELINE_WORKOUT_COUNT,
        )}
        caption={
          strain === null
            ? t('rings.workoutProgress', {
                workoutCount: metrics.strainWorkoutCount,
                totalCount: MIN_BASELINE_WORKOUT_COUNT,
              })
            : t(`rings.strainLevels.${getStrainLevel(strain)}`)
        }
      />
    </View>
  );
}
