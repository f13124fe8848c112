import {useNavigation} from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {ErrorState} from '../../components/states/ErrorState';
import {HealthAccessState} from '../../components/states/HealthAccessState';
import {HiddenHistoryCard} from '../../components/states/LockedCard';
import {SkeletonCard} from '../../components/states/Skeleton';
import {StateCard} from '../../components/states/StateCard';
import {TabScreen} from '../../components/TabScreen';
import {SPORT_ICONS} from '../../constants/sportIcons';
import {useAppSelector} from '../../hooks/useAppStore';
import {useHealthAccess} from '../../hooks/useHealthAccess';
import {useListWorkoutSummariesQuery} from '../../store/health/healthApi';
import {WorkoutList} from './components/WorkoutList';

function EmptyState(): ReactElement {
  const {t} = useTranslation('workouts');
  const navigation = useNavigation();
  const {storeName} = useHealthAccess();
  const action = {
    label: t('list.emptyAction'),
    onPress: () =>
      navigation.navigate('Tabs', {
        screen: 'MapTab',
        params: {screen: 'Map', params: {loopRequest: {sport: 'run'}}},
      }),
  };
  return (
    <>
      <HealthAccessState
        fallback={
          <StateCard
            icon={SPORT_ICONS.run}
            title={t('list.emptyTitle')}
            body={t('list.emptyBody', {store: storeName})}
            action={action}
          />
        }
      />
      <HiddenHistoryCard />
    </>
  );
}

export function WorkoutListScreen(): ReactElement {
  const {t} = useTranslation('workouts');
  const navigation = useNavigation();
  const {
    data: summaries,
    error,
    refetch,
  } = useListWorkoutSummariesQuery(undefined);
  const isImporting = useAppSelector(
    state => state.healthSync.importProgress !== null,
  );
  const hasWorkouts = summaries !== undefined && summaries.length > 0;

  function renderContent(): ReactElement {
    if (hasWorkouts) {
      return <WorkoutList summaries={summaries} />;
    }
    if (error) {
      return <ErrorState error={error} onRetry={refetch} />;
    }
    if (!summaries || isImporting) {
      return (
        <>
          <SkeletonCard height={140} />
          <SkeletonCard height={220} />
        </>
      );
    }
    return <EmptyState />;
  }

  return (
    <TabScreen
      title={t('title')}
      subtitle={hasWorkouts ? t('count', {count: summaries.length}) : undefined}
      isScrollable={!hasWorkouts}
      trailing={
        <IconButton
          icon={Trophy}
          accessibilityLabel={t('bests.title')}
          onPress={() =>
            navigation.navigate('Tabs', {
              screen: 'WorkoutsTab',
              params: {screen: 'PersonalBests'},
            })
          }
        />
      }>
      {renderContent()}
    </TabScreen>
  );
}
