import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import type {LocalDate} from '../../models/localDate';
import type {WorkoutSummary} from '../../models/workout';
import {addDays, toDayIndex} from '../time/localDate';

const DAYS_PER_WEEK = 7;

export interface WorkoutTotals {
  workoutCount: number;
  distanceM: number;
  movingDurationS: number;
  elevationGainM: number;
}

export type WorkoutListItem =
  | {type: 'month'; key: string; date: LocalDate; totals: WorkoutTotals}
  | {
      type: 'workout';
      key: string;
      summary: WorkoutSummary;
      isFirstInMonth: boolean;
      isLastInMonth: boolean;
    };

export interface WeeklyTotals extends WorkoutTotals {
  endDate: LocalDate;
}

function sumWorkouts(summaries: readonly WorkoutSummary[]): WorkoutTotals {
  return {
    workoutCount: summaries.length,
    distanceM: sumBy(summaries, summary => summary.distanceM ?? 0),
    movingDurationS: sumBy(summaries, summary => summary.movingDurationS),
    elevationGainM: sumBy(summaries, summary => summary.elevationGainM ?? 0),
  };
}

/** Flattens `summaries`, in their order, into month headers and rows for a virtualised list. */
export function listItemsByMonth(
  summaries: readonly WorkoutSummary[],
): WorkoutListItem[] {
  const summariesByMonth = groupBy(summaries, summary =>
    summary.date.slice(0, 'YYYY-MM'.length),
  );
  return Object.entries(summariesByMonth).flatMap(
    ([month, monthSummaries]): WorkoutListItem[] => [
      {
        type: 'month',
        key: month,
        date: `${month}-01`,
        totals: sumWorkouts(monthSummaries),
      },
      ...monthSummaries.map((summary, index) => ({
        type: 'workout' as const,
        key: summary.id,
        summary,
        isFirstInMonth: index === 0,
        isLastInMonth: index === monthSummaries.length - 1,
      })),
    ],
  );
}

/** Totals of `weekCount` consecutive 7-day periods, oldest first; the last ends on `today`. */
export function listWeeklyTotals(
  summaries: readonly WorkoutSummary[],
  today: LocalDate,
  weekCount: number,
): WeeklyTotals[] {
  const todayIndex = toDayIndex(today);
  const summariesByWeeksAgo = groupBy(summaries, summary =>
    Math.floor((todayIndex - toDayIndex(summary.date)) / DAYS_PER_WEEK),
  );
  return Array.from({length: weekCount}, (_, weeksAgo) => ({
    endDate: addDays(today, -weeksAgo * DAYS_PER_WEEK),
    ...sumWorkouts(summariesByWeeksAgo[weeksAgo] ?? []),
  })).reverse();
}
