import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {MetricTile, TileRow} from '../../../components/MetricTile';
import {MetricValue} from '../../../components/MetricValue';
import {Text} from '../../../components/Text';
import {
  computeAverage,
  DAY_PERIODS,
  filterReadingsByRange,
  formatPressure,
  LONG_AVERAGE_DAY_COUNT,
  SHORT_AVERAGE_DAY_COUNT,
  summarizeReadings,
  type BloodPressureAverage,
} from '../../../lib/bloodPressure/statistics';
import {MISSING_VALUE, type Quantity} from '../../../lib/format/quantity';
import {getTrailingRange} from '../../../lib/time/localDate';
import type {BloodPressureRecord} from '../../../models/healthRecords';
import type {DateRange} from '../../../models/localDate';
import {DATA_GRADIENTS, SLEEP_STAGE_COLORS} from '../../../themes/dataColors';
import {PressureChart} from './PressureChart';

const PERIOD_ICONS = {
  morning: {icon: Sunrise, iconColor: DATA_GRADIENTS.moderateRecovery[0]},
  evening: {icon: Moon, iconColor: SLEEP_STAGE_COLORS.core},
};

function formatAverage(average: BloodPressureAverage | null): Quantity {
  return [{value: average ? formatPressure(average) : MISSING_VALUE}];
}

interface PressureOverviewProps {
  range: DateRange;
  /** The readings of `range`. */
  readings: readonly BloodPressureRecord[];
  pager: ReactNode;
}

/** The averages, the daily range chart, and morning against evening. */
export function PressureOverview({
  range,
  readings,
  pager,
}: PressureOverviewProps): ReactElement {
  const {t} = useTranslation('bloodPressure');
  const summary = summarizeReadings(readings);
  const shortAverage = computeAverage(
    filterReadingsByRange(
      readings,
      getTrailingRange(range.endDate, SHORT_AVERAGE_DAY_COUNT),
    ),
  );
  return (
    <>
      <Card>
        {pager}
        <View className="flex-row flex-wrap items-end justify-between gap-x-3 gap-y-2">
          <MetricValue
            metricKey="bloodPressure"
            variant="display"
            quantity={formatAverage(summary.overall)}
            label={`${t('average', {count: LONG_AVERAGE_DAY_COUNT})}, ${t('unit')}`}
            className="max-w-full"
          />
          <MetricValue
            metricKey="bloodPressure"
            quantity={formatAverage(shortAverage)}
            label={t('average', {count: SHORT_AVERAGE_DAY_COUNT})}
          />
        </View>
        {summary.overall ? (
          <PressureChart
            startDate={range.startDate}
            dailyRanges={summary.dailyRanges}
          />
        ) : (
          <Text tone="muted">{t('emptyRange')}</Text>
        )}
        {summary.invalidReadingCount > 0 && (
          <Text variant="caption" tone="warning">
            {t('invalid.excluded', {count: summary.invalidReadingCount})}
          </Text>
        )}
      </Card>
      <TileRow>
        {DAY_PERIODS.map(period => (
          <MetricTile
            key={period}
            metricKey="bloodPressureTimeOfDay"
            {...PERIOD_ICONS[period]}
            label={t(period)}
            quantity={formatAverage(summary[period])}
            caption={t('readingCount', {
              count: summary[period]?.readingCount ?? 0,
            })}
          />
        ))}
      </TileRow>
    </>
  );
}
