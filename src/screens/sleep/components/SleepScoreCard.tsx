import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, CardHeader} from '../../../components/Card';
import {MetricLink} from '../../../components/MetricLink';
import {MetricValue} from '../../../components/MetricValue';
import {ProgressBar} from '../../../components/ProgressBar';
import {Text} from '../../../components/Text';
import {formatInteger} from '../../../lib/format/quantity';
import {MAX_SCORE} from '../../../lib/scoring/constants';
import type {DailyMetrics} from '../../../models/dailyMetrics';
import type {MetricKey} from '../../../models/metricKey';
import {DATA_GRADIENTS} from '../../../themes/dataColors';

interface FactorRowProps {
  metricKey: MetricKey;
  label: string;
  detail: string;
  factor: number;
}

function FactorRow({
  metricKey,
  label,
  detail,
  factor,
}: FactorRowProps): ReactElement {
  return (
    <MetricLink metricKey={metricKey} hitSlop={6} className="gap-1.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="label">{label}</Text>
        <Text variant="caption" tone="muted" className="shrink">
          {detail}
        </Text>
      </View>
      <ProgressBar
        ratio={factor}
        colors={DATA_GRADIENTS.sleep}
        accessibilityLabel={label}
      />
    </MetricLink>
  );
}

/** The score and its three factors; nothing for a day without a score. */
export function SleepScoreCard({
  day: {night, sleepNeed, sleepScore, sleepScoreFactors: factors},
}: {
  day: DailyMetrics;
}): ReactElement | null {
  const {t} = useTranslation('body');
  if (!night || !sleepNeed || !factors) {
    return null;
  }
  const timingShift = factors.timing > 0 ? 'some' : 'far';
  return (
    <Card>
      <CardHeader
        title={t('trends.metrics.sleepScore')}
        trailing={
          <MetricValue
            metricKey="sleepScore"
            quantity={formatInteger(sleepScore, `/ ${MAX_SCORE}`)}
          />
        }
      />
      <FactorRow
        metricKey="sleepNeed"
        label={t('sleep.factors.duration')}
        factor={factors.duration}
        detail={t(
          sleepNeed.isLearned ? 'sleep.need.share' : 'sleep.median.share',
          {percent: Math.round((100 * night.asleepMin) / sleepNeed.needMin)},
        )}
      />
      <FactorRow
        metricKey="sleepEfficiency"
        label={t('sleep.factors.continuity')}
        factor={factors.continuity}
        detail={t('sleep.efficiency', {
          percent: Math.round(100 * night.efficiency),
        })}
      />
      <FactorRow
        metricKey="sleepTiming"
        label={t('sleep.factors.timing')}
        factor={factors.timing}
        detail={t(
          `sleep.timingShift.${factors.timing === 1 ? 'none' : timingShift}`,
        )}
      />
    </Card>
  );
}
