import partition from 'lodash/partition';
import {SPORTS, type Sport} from '../../models/healthRecords';
import type {LocalDate} from '../../models/localDate';
import type {
  PersonalBest,
  PersonalBestCategory,
  WorkoutSummary,
} from '../../models/workout';
import {STANDARD_DISTANCES_BY_SPORT} from './bestEfforts';
import {SPEED_LIMITS_BY_SPORT} from './speedLimits';

/** A smaller gain is not listed as a best. */
export const MIN_BEST_ELEVATION_GAIN_M = 20;

export type PersonalBestCandidate = Pick<
  WorkoutSummary,
  | 'id'
  | 'sport'
  | 'date'
  | 'startMs'
  | 'distanceM'
  | 'movingDurationS'
  | 'elevationGainM'
  | 'bestEfforts'
>;

interface Ranking {
  category: PersonalBestCategory;
  isLowerBetter: boolean;
  getValue(workout: PersonalBestCandidate): number | null;
}

const DISTANCE_RANKING: Ranking = {
  category: 'distance',
  isLowerBetter: false,
  getValue: ({sport, distanceM, movingDurationS}) =>
    distanceM !== null &&
    distanceM <= SPEED_LIMITS_BY_SPORT[sport].maximumMps * movingDurationS
      ? distanceM
      : null,
};

const ELEVATION_GAIN_RANKING: Ranking = {
  category: 'elevationGain',
  isLowerBetter: false,
  getValue: ({elevationGainM}) =>
    (elevationGainM ?? 0) >= MIN_BEST_ELEVATION_GAIN_M ? elevationGainM : null,
};

function listRankings(sport: Sport): Ranking[] {
  if (sport === 'other') {
    return [];
  }
  if (sport === 'swim') {
    return [DISTANCE_RANKING];
  }
  const durationRankings = STANDARD_DISTANCES_BY_SPORT[sport].map(
    ({category, distanceM}): Ranking => ({
      category,
      isLowerBetter: true,
      getValue: ({bestEfforts}) =>
        bestEfforts.find(effort => effort.distanceM === distanceM)?.durationS ??
        null,
    }),
  );
  return [...durationRankings, DISTANCE_RANKING, ELEVATION_GAIN_RANKING];
}

/** The categories that `sport` can hold a best in, in display order. */
export function listPersonalBestCategories(
  sport: Sport,
): PersonalBestCategory[] {
  return listRankings(sport).map(ranking => ranking.category);
}

function findBest(
  oldestFirst: readonly PersonalBestCandidate[],
  {isLowerBetter, getValue}: Ranking,
): PersonalBest['result'] {
  let best: PersonalBest['result'] = null;
  for (const workout of oldestFirst) {
    const value = getValue(workout);
    if (
      value !== null &&
      (best === null ||
        (isLowerBetter ? value < best.value : value > best.value))
    ) {
      best = {workoutId: workout.id, date: workout.date, value};
    }
  }
  return best;
}

/**
 * Ranks `workouts`, which must be the whole history; the earlier workout wins
 * a tie. A best dated before `firstVisibleDate` is returned without its result.
 */
export function findPersonalBests(
  workouts: readonly PersonalBestCandidate[],
  firstVisibleDate: LocalDate | null = null,
): PersonalBest[] {
  return SPORTS.flatMap(sport => {
    const oldestFirst = workouts
      .filter(workout => workout.sport === sport)
      .sort((a, b) => a.startMs - b.startMs);
    return listRankings(sport).flatMap(ranking => {
      const result = findBest(oldestFirst, ranking);
      if (result === null) {
        return [];
      }
      const isLocked =
        firstVisibleDate !== null && result.date < firstVisibleDate;
      return [
        {sport, category: ranking.category, result: isLocked ? null : result},
      ];
    });
  });
}

/** The bests that one workout holds: its times from the longest distance down, then its distance and climb. */
export function listWorkoutBests(
  bests: readonly PersonalBest[],
  workoutId: string,
): PersonalBest[] {
  const [totals, times] = partition(
    bests.filter(best => best.result?.workoutId === workoutId),
    ({category}) => category === 'distance' || category === 'elevationGain',
  );
  return [...times.reverse(), ...totals];
}
