import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {ErrorState} from '../../../components/states/ErrorState';
import {Skeleton, SkeletonCard} from '../../../components/states/Skeleton';
import {StateCard} from '../../../components/states/StateCard';
import {useAppSelector} from '../../../hooks/useAppStore';
import {useHealthAccess} from '../../../hooks/useHealthAccess';
import {useHealthRefetch} from '../../../hooks/useHealthRefetch';
import type {LocalDate} from '../../../models/localDate';
import {
  useListDailyMetricsQuery,
  useListWorkoutSummariesQuery,
} from '../../../store/health/healthApi';
import {MoreMetricsCard} from './MoreMetricsCard';
import {PrescribedWorkoutCard} from './PrescribedWorkoutCard';
import {RecommendationCard} from './RecommendationCard';
import {RecoveryStatusCard} from './RecoveryStatusCard';
import {RingsCard} from './RingsCard';
import {TimelineCard} from './TimelineCard';
import {TrainingCapacityCard} from './TrainingCapacityCard';

function TodaySkeleton(): ReactElement {
  return (
    <>
      <Card className="flex-row justify-around">
        {['recovery', 'sleep', 'strain'].map(ringName => (
          <View key={ringName} className="items-center gap-3">
            <Skeleton width={80} height={80} borderRadius={40} />
            <Skeleton width={64} height={32} />
          </View>
        ))}
      </Card>
      <SkeletonCard height={140} />
      <SkeletonCard height={40} />
    </>
  );
}

/** HealthKit reports a denial as an empty store, so this state offers Settings too. */
function EmptyStoreState(): ReactElement {
  const {t} = useTranslation(['today', 'common']);
  const {storeName, openSettings} = useHealthAccess();
  return (
    <StateCard
      icon={HeartPulse}
      title={t('empty.title')}
      body={t('empty.body', {store: storeName})}
      action={{label: t('common:actions.openSettings'), onPress: openSettings}}
    />
  );
}

/** Renders stored rows only; a sync replaces them when it has newer ones. */
export function TodayContent({date}: {date: LocalDate}): ReactElement {
  const range = {startDate: date, endDate: date};
  const {
    currentData: metricsRows,
    error,
    isFetching,
  } = useListDailyMetricsQuery(range);
  const refetchHealth = useHealthRefetch();
  const {currentData: workouts = []} = useListWorkoutSummariesQuery(range);
  const syncStatus = useAppSelector(state => state.healthSync.status);
  const isStoreReadable = useAppSelector(
    state => state.healthSync.storeState === 'available',
  );
  const metrics = metricsRows?.[0];

  if (!metrics) {
    if (error) {
      return <ErrorState error={error} onRetry={refetchHealth} />;
    }
    if (
      isStoreReadable &&
      (isFetching || syncStatus === 'idle' || syncStatus === 'syncing')
    ) {
      return <TodaySkeleton />;
    }
    return (
      <>
        {isStoreReadable && syncStatus === 'succeeded' && <EmptyStoreState />}
        <PrescribedWorkoutCard
          metrics={{trainingRecommendation: null, prescribedWorkout: null}}
        />
      </>
    );
  }
  return (
    <>
      <RingsCard metrics={metrics} />
      <RecommendationCard metrics={metrics} />
      <RecoveryStatusCard metrics={metrics} />
      <PrescribedWorkoutCard metrics={metrics} />
      {metrics.trainingCapacity !== null && (
        <TrainingCapacityCard trainingCapacity={metrics.trainingCapacity} />
      )}
      <TimelineCard metrics={metrics} workouts={workouts} />
      <MoreMetricsCard metrics={metrics} />
    </>
  );
}
