import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {ToggleChip} from '../../../components/Chip';
import {
  TREND_METRIC_KEYS,
  type TrendMetricKey,
} from '../../../lib/trends/trendMetrics';

/** The part of the previous chip that stays visible, to show that the row scrolls. */
const LEADING_MARGIN = 48;

export function MetricPicker({
  value,
  onChange,
}: {
  value: TrendMetricKey;
  onChange: (value: TrendMetricKey) => void;
}): ReactElement {
  const {t} = useTranslation('body');
  const scrollView = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mb-1.5"
      contentContainerClassName="gap-1.5">
      {TREND_METRIC_KEYS.map(metricKey => (
        <View
          key={metricKey}
          onLayout={({nativeEvent}) =>
            metricKey === value &&
            scrollView.current?.scrollTo({
              x: nativeEvent.layout.x - LEADING_MARGIN,
              animated: false,
            })
          }>
          <ToggleChip
            label={t(`trends.metrics.${metricKey}`)}
            isSelected={metricKey === value}
            onPress={() => onChange(metricKey)}
          />
        </View>
      ))}
    </ScrollView>
  );
}
