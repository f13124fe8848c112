import maxBy from 'lodash/maxBy';
import {SPORTS, type Sport} from '../../models/healthRecords';
import type {LocalDate} from '../../models/localDate';
import {addDays} from '../time/localDate';
import {
  BASELINE_WINDOW_DAY_COUNT,
  MIN_BASELINE_WORKOUT_COUNT,
} from './constants';

interface Dated {
  date: LocalDate;
}

/** A binary search, several times faster on Hermes than lodash's `sortedIndexBy`. */
function countWorkouts(
  oldestFirst: readonly Dated[],
  date: LocalDate,
  isDateIncluded: boolean,
): number {
  let low = 0;
  let high = oldestFirst.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    const middleDate = oldestFirst[middle].date;
    if (middleDate < date || (isDateIncluded && middleDate === date)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

export function countWorkoutsBefore(
  oldestFirst: readonly Dated[],
  date: LocalDate,
): number {
  return countWorkouts(oldestFirst, date, false);
}

/** The index range of `selectWorkoutWindow`; `endIndex` is exclusive. */
export function findWorkoutWindow(
  oldestFirst: readonly Dated[],
  endDate: LocalDate,
  dayCount: number,
): {startIndex: number; endIndex: number} {
  const endIndex = countWorkouts(oldestFirst, endDate, true);
  const firstIndexInDays = countWorkoutsBefore(
    oldestFirst,
    addDays(endDate, 1 - dayCount),
  );
  return {
    startIndex: Math.min(
      firstIndexInDays,
      Math.max(0, endIndex - MIN_BASELINE_WORKOUT_COUNT),
    ),
    endIndex,
  };
}

/** The workouts of the `dayCount` days ending on `endDate`, reaching further back to hold 10. */
export function selectWorkoutWindow<Workout extends Dated>(
  oldestFirst: readonly Workout[],
  endDate: LocalDate,
  dayCount = BASELINE_WINDOW_DAY_COUNT,
): Workout[] {
  const {startIndex, endIndex} = findWorkoutWindow(
    oldestFirst,
    endDate,
    dayCount,
  );
  return oldestFirst.slice(startIndex, endIndex);
}

/** The sport with the most effort; null when no workout has any. */
export function findMainSport(
  workouts: readonly {sport: Sport; effort: number | null}[],
): Sport | null {
  const effortsBySport = {run: 0, walk: 0, ride: 0, swim: 0, other: 0};
  for (let index = 0, count = workouts.length; index < count; index++) {
    const {sport, effort} = workouts[index];
    effortsBySport[sport] += effort ?? 0;
  }
  const sport = maxBy(SPORTS, candidate => effortsBySport[candidate]);
  return sport && effortsBySport[sport] > 0 ? sport : null;
}
