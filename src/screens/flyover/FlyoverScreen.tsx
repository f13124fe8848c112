import {skipToken} from '@reduxjs/toolkit/query';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RouteOff from 'lucide-react-native/icons/route-off';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StackScreen} from '../../components/StackScreen';
import {ErrorState, getErrorCode} from '../../components/states/ErrorState';
import {LockedCard} from '../../components/states/LockedCard';
import {StateCard} from '../../components/states/StateCard';
import {useAppSelector} from '../../hooks/useAppStore';
import {useRefetchWhenOnline} from '../../hooks/useRefetchWhenOnline';
import {FREE_FLYOVER_DAY_COUNT} from '../../lib/entitlement/featureAccess';
import {getFlyoverCoverage} from '../../lib/flyover/getFlyoverCoverage';
import type {RootScreenProps} from '../../navigation/routeParams';
import {selectIsFlyoverUnlocked} from '../../store/flyover/flyoverSelectors';
import {useGetFlyoverTilesQuery} from '../../store/flyover/flyoverApi';
import {WorkoutPlaceholder} from '../workouts/components/WorkoutPlaceholder';
import {useWorkout} from '../workouts/useWorkout';
import {useWorkoutFormatter} from '../workouts/workoutFormatter';
import {FlyoverPlayer} from './components/FlyoverPlayer';
import {LoadingCard} from './components/LoadingCard';

export function FlyoverScreen({
  route,
  navigation,
}: RootScreenProps<'Flyover'>): ReactElement {
  const {t} = useTranslation('flyover');
  const {workoutId} = route.params;
  const workoutQuery = useWorkout(workoutId);
  const {workout} = workoutQuery;
  const track = workout?.analysis.track;
  const isUnlocked = useAppSelector(
    state => !!workout && selectIsFlyoverUnlocked(state, workout.summary.date),
  );
  const coverage = useMemo(
    () => track && getFlyoverCoverage(track.points),
    [track],
  );
  const tilesQuery = useGetFlyoverTilesQuery(
    isUnlocked && coverage ? coverage : skipToken,
  );
  useRefetchWhenOnline(tilesQuery);
  const formatter = useWorkoutFormatter();
  const subtitle = workout ? formatter.formatTitle(workout.summary) : undefined;

  if (workout && track && coverage && isUnlocked && tilesQuery.currentData) {
    return (
      <FlyoverPlayer
        subtitle={subtitle}
        sport={workout.summary.sport}
        track={track}
        coverage={coverage}
        tiles={tilesQuery.currentData}
      />
    );
  }

  function renderState(): ReactElement {
    const recapAction = {
      label: t('noTrack.action'),
      variant: 'secondary',
      onPress: () => navigation.replace('Recap', {workoutId}),
    } as const;
    const error = tilesQuery.isFetching ? undefined : tilesQuery.error;
    if (!workout) {
      return workout === null || workoutQuery.error ? (
        <WorkoutPlaceholder {...workoutQuery} />
      ) : (
        <LoadingCard />
      );
    }
    if (!track) {
      return (
        <StateCard
          icon={RouteOff}
          tone="muted"
          title={t('noTrack.title')}
          body={t('noTrack.body')}
          action={recapAction}
        />
      );
    }
    if (!isUnlocked) {
      return (
        <LockedCard
          feature="olderFlyovers"
          title={t('locked.title')}
          body={t('locked.body', {count: FREE_FLYOVER_DAY_COUNT})}
        />
      );
    }
    if (!coverage || (error && getErrorCode(error) === 'outOfRange')) {
      return (
        <StateCard
          icon={MapPinOff}
          tone="muted"
          title={t('noMapData.title')}
          body={t('noMapData.body')}
          action={recapAction}
        />
      );
    }
    return error ? (
      <ErrorState error={error} onRetry={tilesQuery.refetch} />
    ) : (
      <LoadingCard />
    );
  }

  return (
    <StackScreen title={t('title')} subtitle={subtitle}>
      {renderState()}
    </StackScreen>
  );
}
