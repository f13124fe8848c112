import ChartLine from 'lucide-react-native/icons/chart-line';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {SegmentedControl} from '../../components/SegmentedControl';
import {StackScreen} from '../../components/StackScreen';
import {ErrorState} from '../../components/states/ErrorState';
import {HealthAccessState} from '../../components/states/HealthAccessState';
import {HiddenHistoryCard} from '../../components/states/LockedCard';
import {Skeleton} from '../../components/states/Skeleton';
import {StateCard} from '../../components/states/StateCard';
import {useHealthRefetch} from '../../hooks/useHealthRefetch';
import {getTrailingRange} from '../../lib/time/localDate';
import {
  PERIOD_DAY_COUNTS,
  TREND_PERIODS,
  type TrendPeriod,
} from '../../lib/trends/buildTrend';
import type {LocalDate} from '../../models/localDate';
import type {RootScreenProps} from '../../navigation/routeParams';
import {useGetTrendQuery} from '../../store/trends/trendsApi';
import {ArticleButton} from '../articles/components/ArticleButton';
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
  const {t} = useTranslation('body');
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
  // `data` keeps the previous trend on screen while the next one loads.
  const {data: trend, error} = useGetTrendQuery({metricKey, range});
  const refetchHealth = useHealthRefetch();

  function renderTrend(): ReactElement {
    if (error) {
      return <ErrorState isCompact error={error} onRetry={refetchHealth} />;
    }
    if (trend === undefined) {
      return <Skeleton height={320} />;
    }
    if (trend === null) {
      return (
        <HealthAccessState
          fallback={
            <StateCard
              isCompact
              icon={ChartLine}
              title={t('trends.empty.title')}
              body={t('trends.empty.body')}
              action={{
                label: t('trends.empty.action'),
                variant: 'secondary',
                onPress: () => navigation.navigate('Article', {metricKey}),
              }}
            />
          }
        />
      );
    }
    return (
      <>
        <TrendSummary trend={trend} />
        <TrendChart trend={trend} />
      </>
    );
  }

  return (
    <StackScreen
      title={title}
      subtitle={t('trends.title')}
      trailing={
        <ArticleButton variant="inset" title={title} metricKeys={[metricKey]} />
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
      {trend && !error && <TrendStatistics trend={trend} />}
      {range.startDate <= limits.startDate && <HiddenHistoryCard />}
    </StackScreen>
  );
}
