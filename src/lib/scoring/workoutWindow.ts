import maxBy from 'lodash/maxBy';
import sortedIndexBy from 'lodash/sortedIndexBy';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy';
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

const getDate = ({date}: Dated): LocalDate => date;

export function countWorkoutsBefore(
  oldestFirst: readonly Dated[],
  date: LocalDate,
): number {
  return sortedIndexBy(oldestFirst, {date}, getDate);
}

/** The workouts of the `dayCount` days ending on `endDate`, reaching further back to hold 10. */
export function selectWorkoutWindow<Workout extends Dated>(
  oldestFirst: readonly Workout[],
  endDate: LocalDate,
  dayCount = BASELINE_WINDOW_DAY_COUNT,
): Workout[] {
  const endIndex = sortedLastIndexBy<Dated>(
    oldestFirst,
    {date: endDate},
    getDate,
  );
  const startIndex = Math.min(
    countWorkoutsBefore(oldestFirst, addDays(endDate, 1 - dayCount)),
    Math.max(0, endIndex - MIN_BASELINE_WORKOUT_COUNT),
  );
  return oldestFirst.slice(startIndex, endIndex);
}

/** The sport with the most effort; null when no workout has any. */
export function findMainSport(
  workouts: readonly {sport: Sport; effort: number | null}[],
): Sport | null {
  const effortsBySport = {run: 0, walk: 0, ride: 0, swim: 0, other: 0};
  for (let index = 0; index < workouts.length; index++) {
    effortsBySport[workouts[index].sport] += workouts[index].effort ?? 0;
  }
  const sport = maxBy(SPORTS, candidate => effortsBySport[candidate]);
  return sport && effortsBySport[sport] > 0 ? sport : null;
}
