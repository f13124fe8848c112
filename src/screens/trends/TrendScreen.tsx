import ChartLine from 'lucide-react-native/icons/chart-line';
import Info from 'lucide-react-native/icons/info';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {SegmentedControl} from '../../components/SegmentedControl';
import {StackScreen} from '../../components/StackScreen';
import {ErrorState} from '../../components/states/ErrorState';
import {HealthAccessState} from '../../components/states/HealthAccessState';
import {HiddenHistoryCard} from '../../components/states/LockedCard';
import {Skeleton} from '../../components/states/Skeleton';
import {StateCard} from '../../components/states/StateCard';
import {getTrailingRange} from '../../lib/time/localDate';
import {
  buildTrend,
  getTrendInputRange,
  PERIOD_DAY_COUNTS,
  TREND_PERIODS,
  type TrendPeriod,
} from '../../lib/trends/buildTrend';
import type {LocalDate} from '../../models/localDate';
import type {RootScreenProps} from '../../navigation/routeParams';
import {useListDailyMetricsQuery} from '../../store/health/healthApi';
import {RangePager} from '../body/components/RangePager';
import {useDateLimits} from '../body/useDateLimits';
import {MetricPicker} from './components/MetricPicker';
import {TrendChart} from './components/TrendChart';
import {TrendStatistics} from './components/TrendStatistics';
import {TrendSummary} from './components/TrendSummary';

export function TrendScreen({
  navigation,
  route,
}: RootScreenProps<'Trend'>): ReactElement {
  const {t} = useTranslation(['body', 'common']);
  const {metricKey} = route.params;
  const title = t(`trends.metrics.${metricKey}`);
  const limits = useDateLimits();
  const [{period, pagedEndDate}, setSelection] = useState<{
    period: TrendPeriod;
    pagedEndDate?: LocalDate;
  }>({period: 'month'});
  const range =
    period === 'all'
      ? limits
      : getTrailingRange(
          pagedEndDate ?? limits.endDate,
          PERIOD_DAY_COUNTS[period],
        );
  const {startDate, endDate} = range;
  const {
    currentData: days,
    error,
    refetch,
  } = useListDailyMetricsQuery(getTrendInputRange(range));
  const trend = useMemo(
    () => days && buildTrend(days, metricKey, {startDate, endDate}),
    [days, metricKey, startDate, endDate],
  );

  function openArticle(): void {
    navigation.navigate('Article', {metricKey});
  }

  function renderTrend(): ReactElement {
    if (error) {
      return <ErrorState isCompact error={error} onRetry={refetch} />;
    }
    if (trend === undefined) {
      return <Skeleton height={320} />;
    }
    if (trend === null) {
      return (
        <HealthAccessState
          fallback={
            <StateCard
              icon={ChartLine}
              title={t('trends.empty.title')}
              body={t('trends.empty.body')}
              action={{
                label: t('trends.empty.action'),
                variant: 'secondary',
                onPress: openArticle,
              }}
            />
          }
        />
      );
    }
    return (
      <>
        <TrendSummary trend={trend} metricKey={metricKey} />
        <TrendChart trend={trend} metricKey={metricKey} />
      </>
    );
  }

  return (
    <StackScreen
      title={title}
      subtitle={t('trends.title')}
      trailing={
        <IconButton
          icon={Info}
          variant="inset"
          accessibilityLabel={t('common:article.about', {title})}
          onPress={openArticle}
        />
      }>
      <MetricPicker
        value={metricKey}
        onChange={value => navigation.setParams({metricKey: value})}
      />
      <SegmentedControl
        options={TREND_PERIODS.map(value => ({
          value,
          label: t(`trends.periods.${value}`),
        }))}
        value={period}
        onChange={value => setSelection({period: value})}
      />
      <Card>
        <RangePager
          range={range}
          limits={limits}
          onChangeEndDate={date => setSelection({period, pagedEndDate: date})}
        />
        {renderTrend()}
      </Card>
      {trend && <TrendStatistics trend={trend} metricKey={metricKey} />}
      {startDate <= limits.startDate && <HiddenHistoryCard />}
    </StackScreen>
  );
}
