import type {TrainingWorkout} from '../../models/daySummary';
import type {LocalDate} from '../../models/localDate';
import {
  MAXIMUM_HEART_RATE_WINDOW_DAY_COUNT,
  MIN_BASELINE_WORKOUT_COUNT,
} from './constants';
import {findWorkoutWindow} from './workoutWindow';

/**
 * The second-highest workout peak, so that one sensor fault cannot set it.
 * `heartRateWorkouts` is the whole history, oldest first: dates before the
 * tenth workout use the first ten. Null until there are ten.
 */
export function findObservedMaximumBpm(
  heartRateWorkouts: readonly TrainingWorkout[],
  date: LocalDate,
): number | null {
  if (
    heartRateWorkouts.length < MIN_BASELINE_WORKOUT_COUNT ||
    date < heartRateWorkouts[0].date
  ) {
    return null;
  }
  const tenthDate = heartRateWorkouts[MIN_BASELINE_WORKOUT_COUNT - 1].date;
  const {startIndex, endIndex} = findWorkoutWindow(
    heartRateWorkouts,
    date < tenthDate ? tenthDate : date,
    MAXIMUM_HEART_RATE_WINDOW_DAY_COUNT,
  );
  let highestBpm = 0;
  let secondHighestBpm = 0;
  for (let index = startIndex; index < endIndex; index++) {
    const peakBpm = heartRateWorkouts[index].peakBpm ?? 0;
    if (peakBpm > secondHighestBpm) {
      secondHighestBpm = Math.min(peakBpm, highestBpm);
      highestBpm = Math.max(peakBpm, highestBpm);
    }
  }
  return secondHighestBpm;
}

/**
 * The first date to rescore after a change on `changedDate`. It is earlier only
 * when the change moves the observed maximum of the first ten workouts.
 */
export function getFirstAffectedDate(
  workouts: readonly TrainingWorkout[],
  changedDate: LocalDate,
): LocalDate {
  const heartRateWorkouts = workouts.filter(
    workout => workout.peakBpm !== null,
  );
  const earlierWorkouts = heartRateWorkouts.filter(
    workout => workout.date < changedDate,
  );
  if (
    earlierWorkouts.length === 0 ||
    earlierWorkouts.length >= MIN_BASELINE_WORKOUT_COUNT
  ) {
    return changedDate;
  }
  const hasOrHadZones =
    heartRateWorkouts.length >= MIN_BASELINE_WORKOUT_COUNT ||
    earlierWorkouts.some(workout => workout.effort !== null);
  return hasOrHadZones ? earlierWorkouts[0].date : changedDate;
}
