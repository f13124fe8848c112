import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BaselineBar} from '../../../components/charts/BaselineBar';
import {MetricLink} from '../../../components/MetricLink';
import {QuantityText} from '../../../components/MetricValue';
import {Text} from '../../../components/Text';
import {formatInteger, toText} from '../../../lib/format/quantity';
import {getBaselineRange} from '../../../lib/scoring/baseline';
import type {BaselineComparison} from '../../../models/baseline';

interface ComparisonRowProps {
  metricKey: 'hrv' | 'restingHeartRate' | 'rollingEffort';
  comparison: BaselineComparison | null;
  unit?: string;
  color: string;
}

/** One input of the recommendation against its usual range; nothing while it has no baseline. */
export function ComparisonRow({
  metricKey,
  comparison,
  unit,
  color,
}: ComparisonRowProps): ReactElement | null {
  const {t} = useTranslation('today');
  if (comparison?.baseline.status !== 'ready') {
    return null;
  }
  const title = t(`metrics.${metricKey}`);
  const quantity = formatInteger(comparison.value, unit);
  const {min, max} = getBaselineRange(comparison.baseline);
  const baselineText = t('baselineRange', {
    min: Math.round(min),
    max: Math.round(max),
  });
  return (
    <MetricLink
      metricKey={metricKey}
      hitSlop={0}
      aria-label={`${title} ${toText(quantity)}, ${baselineText}`}
      className="min-h-11 flex-row flex-wrap content-center items-center gap-x-1 py-1">
      <View className="w-[6.25rem]">
        <Text variant="caption">{title}</Text>
        <Text variant="micro" tone="muted">
          {baselineText}
        </Text>
      </View>
      <View className="min-w-[8rem] flex-1 flex-row items-center gap-1">
        <View className="flex-1">
          <BaselineBar comparison={comparison} color={color} />
        </View>
        <View className="min-w-[3.75rem] items-end">
          <QuantityText variant="label" quantity={quantity} />
        </View>
      </View>
    </MetricLink>
  );
}
