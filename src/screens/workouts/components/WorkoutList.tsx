import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useCallback, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {ToggleChip} from '../../../components/Chip';
import {HiddenHistoryCard} from '../../../components/states/LockedCard';
import {SPORT_ICONS} from '../../../constants/sportIcons';
import {useScreenInsets} from '../../../hooks/useScreenInsets';
import {
  listItemsByMonth,
  type WorkoutListItem,
} from '../../../lib/workouts/workoutList';
import {SPORTS, type Sport} from '../../../models/healthRecords';
import type {WorkoutSummary} from '../../../models/workout';
import {useListPersonalBestsQuery} from '../../../store/health/healthApi';
import {MonthHeader} from './MonthHeader';
import {WeeklyVolumeCard} from './WeeklyVolumeCard';
import {WorkoutRow} from './WorkoutRow';

export function WorkoutList({
  summaries,
}: {
  summaries: WorkoutSummary[];
}): ReactElement {
  const {t} = useTranslation('workouts');
  const navigation = useNavigation();
  const {tabBarBottom} = useScreenInsets();
  const {data: bests} = useListPersonalBestsQuery();
  const [requestedSport, setRequestedSport] = useState<Sport | null>(null);

  const recordedSports = useMemo(
    () =>
      SPORTS.filter(sport =>
        summaries.some(summary => summary.sport === sport),
      ),
    [summaries],
  );
  // A sync can remove the last workout of the requested sport.
  const selectedSport =
    recordedSports.find(sport => sport === requestedSport) ?? null;
  const visibleSummaries = useMemo(
    () =>
      selectedSport
        ? summaries.filter(summary => summary.sport === selectedSport)
        : summaries,
    [summaries, selectedSport],
  );
  const items = useMemo(
    () => listItemsByMonth(visibleSummaries),
    [visibleSummaries],
  );
  const openWorkout = useCallback(
    (workoutId: string) => navigation.navigate('WorkoutDetail', {workoutId}),
    [navigation],
  );

  function renderItem({item}: {item: WorkoutListItem}): ReactElement {
    if (item.type === 'month') {
      return <MonthHeader date={item.date} totals={item.totals} />;
    }
    const hasPersonalBest =
      bests?.some(best => best.result?.workoutId === item.summary.id) ?? false;
    return (
      <WorkoutRow
        summary={item.summary}
        isFirstInMonth={item.isFirstInMonth}
        isLastInMonth={item.isLastInMonth}
        hasPersonalBest={hasPersonalBest}
        onPress={openWorkout}
      />
    );
  }

  return (
    <View className="flex-1">
      {recordedSports.length > 1 && (
        <View className="-mx-3 -mt-1.5 mb-1">
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerClassName="gap-1.5 px-3">
            <ToggleChip
              label={t('filters.all')}
              isSelected={selectedSport === null}
              onPress={() => setRequestedSport(null)}
            />
            {recordedSports.map(sport => (
              <ToggleChip
                key={sport}
                label={t(`filters.${sport}`)}
                icon={SPORT_ICONS[sport]}
                isSelected={sport === selectedSport}
                onPress={() => setRequestedSport(sport)}
              />
            ))}
          </ScrollView>
        </View>
      )}
      <FlashList
        key={selectedSport}
        data={items}
        renderItem={renderItem}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        maintainVisibleContentPosition={{disabled: true}}
        showsVerticalScrollIndicator={false}
        ListHeaderComponent={
          <WeeklyVolumeCard
            summaries={visibleSummaries}
            sport={selectedSport}
          />
        }
        ListFooterComponent={
          <View className="pt-2.5" style={{paddingBottom: tabBarBottom}}>
            <HiddenHistoryCard />
          </View>
        }
      />
    </View>
  );
}
