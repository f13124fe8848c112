import {FlashList} from '@shopify/flash-list';
import groupBy from 'lodash/groupBy';
import meanBy from 'lodash/meanBy';
import MoonStar from 'lucide-react-native/icons/moon-star';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChartLegend} from '../../components/charts/ChartLegend';
import {MetricLink} from '../../components/MetricLink';
import {StackScreen} from '../../components/StackScreen';
import {ErrorState} from '../../components/states/ErrorState';
import {HealthAccessState} from '../../components/states/HealthAccessState';
import {SkeletonCard} from '../../components/states/Skeleton';
import {StateCard} from '../../components/states/StateCard';
import {Text} from '../../components/Text';
import {useHealthAccess} from '../../hooks/useHealthAccess';
import {useHealthRefetch} from '../../hooks/useHealthRefetch';
import {useScreenInsets} from '../../hooks/useScreenInsets';
import {formatDate} from '../../lib/format/formatDate';
import {formatMinutes, toText} from '../../lib/format/quantity';
import type {DailyMetrics} from '../../models/dailyMetrics';
import type {SleepPeriod} from '../../models/night';
import type {BodyScreenProps} from '../../navigation/stacks/BodyStack';
import {useListDailyMetricsQuery} from '../../store/health/healthApi';
import {SLEEP_STAGE_COLORS} from '../../themes/dataColors';
import {ArticleButton} from '../articles/components/ArticleButton';
import {YearPagingFooter} from '../body/components/YearPagingFooter';
import {useDateLimits} from '../body/useDateLimits';
import {useYearPaging} from '../body/useYearPaging';
import {BAR_STAGES, NightRow} from './components/NightRow';

type NightListItem =
  | {type: 'month'; key: string; meanAsleepMin: number}
  | {type: 'night'; key: string; day: DailyMetrics; night: SleepPeriod};

/** Newest first, with a header before each month. */
function createListItems(days: readonly DailyMetrics[]): NightListItem[] {
  const nights = days
    .flatMap(day =>
      day.night
        ? {type: 'night' as const, key: day.date, day, night: day.night}
        : [],
    )
    .reverse();
  return Object.entries(groupBy(nights, ({key}) => key.slice(0, 7))).flatMap(
    ([month, monthNights]) => [
      {
        type: 'month' as const,
        key: month,
        meanAsleepMin: meanBy(monthNights, ({night}) => night.asleepMin),
      },
      ...monthNights,
    ],
  );
}

export function NightListScreen({
  navigation,
}: BodyScreenProps<'NightList'>): ReactElement {
  const {t} = useTranslation('body');
  const insets = useScreenInsets();
  const {storeName} = useHealthAccess();
  const paging = useYearPaging(useDateLimits());
  const {
    data: days,
    error,
    isFetching,
  } = useListDailyMetricsQuery(paging.range);
  const refetchHealth = useHealthRefetch();
  const items = useMemo(() => createListItems(days ?? []), [days]);
  const hasStages = days?.some(day => day.night?.stageTotalsMin);

  function renderItem({item}: {item: NightListItem}): ReactElement {
    if (item.type === 'night') {
      return (
        <NightRow
          day={item.day}
          night={item.night}
          onPress={() =>
            navigation.popTo('Body', {section: 'sleep', date: item.day.date})
          }
        />
      );
    }
    return (
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-2 pb-2 pt-2.5">
        <Text role="heading" variant="heading">
          {formatDate(`${item.key}-01`, 'monthYear')}
        </Text>
        <MetricLink metricKey="sleepDuration">
          <Text variant="caption" tone="muted">
            {t('nights.average', {
              duration: toText(formatMinutes(item.meanAsleepMin)),
            })}
          </Text>
        </MetricLink>
      </View>
    );
  }

  return (
    <StackScreen
      title={t('nights.title')}
      isScrollable={false}
      trailing={
        <ArticleButton
          variant="inset"
          title={t('nights.title')}
          metricKeys={['sleepScore', 'sleepDuration', 'sleepStages']}
        />
      }>
      {error ? (
        <ErrorState error={error} onRetry={refetchHealth} />
      ) : (
        <FlashList
          data={items}
          keyExtractor={item => item.key}
          getItemType={item => item.type}
          renderItem={renderItem}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={{paddingBottom: insets.bottom}}
          ListHeaderComponent={
            hasStages ? (
              <View className="px-2 pt-1">
                <ChartLegend
                  items={BAR_STAGES.map(stage => ({
                    label: t(`sleep.stages.${stage}`),
                    color: SLEEP_STAGE_COLORS[stage],
                  }))}
                />
              </View>
            ) : null
          }
          ListEmptyComponent={
            days ? (
              <HealthAccessState
                fallback={
                  <StateCard
                    icon={MoonStar}
                    tone="sleep"
                    title={t('sleep.noTracker.title')}
                    body={t('sleep.noTracker.body', {store: storeName})}
                  />
                }
              />
            ) : (
              <SkeletonCard height={320} />
            )
          }
          ListFooterComponent={
            <YearPagingFooter paging={paging} isLoading={isFetching} />
          }
        />
      )}
    </StackScreen>
  );
}
