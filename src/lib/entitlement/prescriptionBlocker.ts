import type {DailyMetrics} from '../../models/dailyMetrics';

export type PrescriptionBlocker =
  'noData' | 'noSleepTracker' | 'noHrv' | 'learning' | 'fewWorkouts';

type PrescriptionInputs = Pick<
  DailyMetrics,
  'prescribedWorkout' | 'recoveryStatus' | 'trainingRecommendation'
>;

/** Why Premium could not prescribe a workout from these days, oldest first. A rest day or one missed night is no blocker. */
export function findPrescriptionBlocker(
  recentDays: readonly PrescriptionInputs[],
): PrescriptionBlocker | null {
  const statuses = recentDays
    .map(day => day.recoveryStatus)
    .filter(status => status !== 'noDataLastNight');
  const latestStatus = statuses.at(-1) ?? 'noData';
  if (latestStatus !== 'ready') {
    return latestStatus;
  }
  const latestTrainingDay = recentDays
    .filter(
      ({trainingRecommendation}) =>
        trainingRecommendation === 'hard' || trainingRecommendation === 'easy',
    )
    .at(-1);
  return latestTrainingDay?.prescribedWorkout === null ? 'fewWorkouts' : null;
}
