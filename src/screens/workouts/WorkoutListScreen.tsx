import {useNavigation} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import Trophy from 'lucide-react-native/icons/trophy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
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
import {useScreenInsets} from '../../hooks/useScreenInsets';
import type {WorkoutsStackParams} from '../../navigation/stacks/WorkoutsStack';
import {useListWorkoutSummariesQuery} from '../../store/health/healthApi';
import {ArticleButton} from '../articles/components/ArticleButton';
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
        params: {
          screen: 'Map',
          params: {loopRequest: {sport: 'run'}},
          pop: true,
        },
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

export function WorkoutListScreen({
  navigation,
}: NativeStackScreenProps<WorkoutsStackParams, 'WorkoutList'>): ReactElement {
  const {t} = useTranslation('workouts');
  const {
    data: summaries,
    error,
    refetch,
  } = useListWorkoutSummariesQuery(undefined);
  const isImporting = useAppSelector(
    state => state.healthSync.importProgress !== null,
  );
  const {tabBarBottom} = useScreenInsets();
  const hasWorkouts = summaries !== undefined && summaries.length > 0;

  function renderState(): ReactElement {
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
      isScrollable={false}
      trailing={
        <>
          <ArticleButton
            title={t('title')}
            metricKeys={[
              'effort',
              'distance',
              'pace',
              'elevationGain',
              'personalBest',
            ]}
          />
          <IconButton
            icon={Trophy}
            accessibilityLabel={t('bests.title')}
            onPress={() => navigation.navigate('PersonalBests')}
          />
        </>
      }>
      {hasWorkouts ? (
        <WorkoutList summaries={summaries} />
      ) : (
        <ScrollView showsVerticalScrollIndicator={false}>
          <View className="gap-2.5" style={{paddingBottom: tabBarBottom}}>
            {renderState()}
          </View>
        </ScrollView>
      )}
    </TabScreen>
  );
}
