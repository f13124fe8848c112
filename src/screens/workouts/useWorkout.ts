import type {SerializedError} from '@reduxjs/toolkit';
import {useMemo} from 'react';
import {useFormatter} from '../../hooks/useFormatter';
import {
  analyzeWorkout,
  type WorkoutAnalysis,
} from '../../lib/workouts/analyzeWorkout';
import {listWorkoutBests} from '../../lib/workouts/personalBests';
import type {PersonalBest, WorkoutDetail} from '../../models/workout';
import type {QueryError} from '../../store/baseApi';
import {
  useGetWorkoutDetailQuery,
  useListPersonalBestsQuery,
} from '../../store/health/healthApi';

export interface AnalyzedWorkout extends WorkoutDetail {
  analysis: WorkoutAnalysis;
  /** The personal bests that this workout holds, the most notable first. */
  bests: PersonalBest[];
}

export interface WorkoutQuery {
  /** Undefined until loaded; null if the workout was deleted or is hidden. */
  workout: AnalyzedWorkout | null | undefined;
  error: QueryError | SerializedError | undefined;
  refetch: () => void;
}

export function useWorkout(workoutId: string): WorkoutQuery {
  const distanceUnitM = useFormatter().units.long.lengthM;
  const {
    currentData: detail,
    error,
    refetch,
  } = useGetWorkoutDetailQuery(workoutId);
  const {data: allBests, isLoading: isLoadingBests} =
    useListPersonalBestsQuery();
  const analyzedDetail = useMemo(
    () =>
      detail && {...detail, analysis: analyzeWorkout(detail, distanceUnitM)},
    [detail, distanceUnitM],
  );
  const workout = useMemo(
    () =>
      analyzedDetail && {
        ...analyzedDetail,
        bests: listWorkoutBests(allBests ?? [], workoutId),
      },
    [analyzedDetail, allBests, workoutId],
  );
  return {workout: isLoadingBests ? undefined : workout, error, refetch};
}
