import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {MetricValue} from '../../../components/MetricValue';
import {Text} from '../../../components/Text';
import {toText} from '../../../lib/format/quantity';
import {getBaselinePosition} from '../../../lib/trends/baselinePosition';
import type {Trend} from '../../../lib/trends/buildTrend';
import {useDayLabel} from '../../body/useDayLabel';
import {TREND_APPEARANCES} from '../trendAppearance';

/** The period's mean, and its latest value against the baseline. */
export function TrendSummary({trend}: {trend: Trend}): ReactElement {
  const {metricKey} = trend;
  const {t} = useTranslation('body');
  const getDayLabel = useDayLabel();
  const {formatValue} = TREND_APPEARANCES[metricKey];
  const {date, value, baselineRange} = trend.latest;
  const position = baselineRange
    ? getBaselinePosition(value, baselineRange)
    : 'learning';
  const range = baselineRange
    ? t('trends.range', {
        min: toText(formatValue(baselineRange.min)),
        max: toText(formatValue(baselineRange.max)),
      })
    : '';
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <MetricValue
          metricKey={metricKey}
          variant="display"
          quantity={formatValue(trend.mean)}
          className="max-w-full"
        />
        <Text tone="muted">
          {t(
            metricKey === 'strain'
              ? 'trends.averageTrainingDay'
              : 'trends.average',
          )}
        </Text>
      </View>
      <Text tone="muted">
        {t(`trends.latest.${position}`, {
          date: getDayLabel(date),
          value: toText(formatValue(value)),
          range,
        })}
      </Text>
    </View>
  );
}
