import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BaselineBar} from '../../../components/charts/BaselineBar';
import {MetricLink} from '../../../components/MetricLink';
import {QuantityText} from '../../../components/MetricValue';
import {ProgressBar} from '../../../components/ProgressBar';
import {Text} from '../../../components/Text';
import {formatMinutes} from '../../../lib/format/quantity';
import {getBaselineRange} from '../../../lib/scoring/baseline';
import {getBaselinePosition} from '../../../lib/trends/baselinePosition';
import type {BaselineComparison} from '../../../models/baseline';
import type {SleepStage} from '../../../models/night';
import {SLEEP_STAGE_COLORS} from '../../../themes/dataColors';

interface StageRowProps {
  stage: SleepStage;
  comparison: BaselineComparison;
  /** The stage's share of the night, 0 to 1. */
  nightRatio: number;
}

/** A stage's minutes against its baseline or, while that is learning, as a share of the night. */
export function StageRow({
  stage,
  comparison,
  nightRatio,
}: StageRowProps): ReactElement {
  const {t} = useTranslation('body');
  const {value, baseline} = comparison;
  const isReady = baseline.status === 'ready';
  const color = SLEEP_STAGE_COLORS[stage];
  return (
    <MetricLink
      metricKey="sleepStages"
      hitSlop={0}
      className="min-h-11 flex-row flex-wrap items-center gap-x-2 py-0.5">
      <View className="w-[7rem] flex-row items-center gap-2">
        <View
          className="h-2.5 w-2.5 rounded-full"
          style={{backgroundColor: color}}
        />
        <View className="flex-1">
          <Text variant="label">{t(`sleep.stages.${stage}`)}</Text>
          <Text variant="micro" tone="muted">
            {isReady
              ? t(
                  `sleep.stagePositions.${getBaselinePosition(value, getBaselineRange(baseline))}`,
                )
              : t('sleep.stageShare', {percent: Math.round(100 * nightRatio)})}
          </Text>
        </View>
      </View>
      <View className="min-w-[8rem] flex-1 flex-row items-center gap-1">
        <View className="flex-1">
          {isReady ? (
            <BaselineBar comparison={comparison} color={color} />
          ) : (
            <ProgressBar
              ratio={nightRatio}
              colors={[color, color]}
              accessibilityLabel={t(`sleep.stages.${stage}`)}
            />
          )}
        </View>
        <View className="min-w-[4.75rem] items-end">
          <QuantityText variant="label" quantity={formatMinutes(value)} />
        </View>
      </View>
    </MetricLink>
  );
}
