import type {TrainingWorkout} from '../../models/daySummary';
import type {LocalDate} from '../../models/localDate';
import {toDayIndex} from '../time/localDate';
import {
  MAXIMUM_HEART_RATE_WINDOW_DAY_COUNT,
  MIN_BASELINE_WORKOUT_COUNT,
} from './constants';
import {RollingWindow} from './rollingWindow';
import {findWorkoutWindow} from './workoutWindow';

function findSecondHighest(values: ArrayLike<number>): number {
  let highest = 0;
  let secondHighest = 0;
  for (let index = 0, count = values.length; index < count; index++) {
    if (values[index] > secondHighest) {
      secondHighest = Math.min(values[index], highest);
      highest = Math.max(values[index], highest);
    }
  }
  return secondHighest;
}

/** The second-highest workout peak, so that one sensor fault cannot set the maximum. */
export class ObservedMaximumTracker {
  private readonly peaks = new RollingWindow(
    MAXIMUM_HEART_RATE_WINDOW_DAY_COUNT,
    MIN_BASELINE_WORKOUT_COUNT,
  );
  private nextIndex: number;

  /** `heartRateWorkouts` is the whole history, oldest first. */
  constructor(
    private readonly heartRateWorkouts: readonly TrainingWorkout[],
    firstDate: LocalDate,
  ) {
    this.nextIndex = findWorkoutWindow(
      heartRateWorkouts,
      firstDate,
      MAXIMUM_HEART_RATE_WINDOW_DAY_COUNT,
    ).startIndex;
  }

  /** Call in date order. Dates before the tenth workout use the first ten; null until there are ten. */
  getMaximumBpm(dayIndex: number, date: LocalDate): number | null {
    const workouts = this.heartRateWorkouts;
    if (
      workouts.length < MIN_BASELINE_WORKOUT_COUNT ||
      date < workouts[0].date
    ) {
      return null;
    }
    const tenthDate = workouts[MIN_BASELINE_WORKOUT_COUNT - 1].date;
    const endDate = date < tenthDate ? tenthDate : date;
    while (
      this.nextIndex < workouts.length &&
      workouts[this.nextIndex].date <= endDate
    ) {
      const workout = workouts[this.nextIndex++];
      this.peaks.addValue(toDayIndex(workout.date), workout.peakBpm ?? 0);
    }
    return findSecondHighest(
      this.peaks.listValues(
        date < tenthDate ? toDayIndex(tenthDate) : dayIndex,
      ),
    );
  }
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
