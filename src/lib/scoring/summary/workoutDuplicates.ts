import orderBy from 'lodash/orderBy';
import sortBy from 'lodash/sortBy';
import type {TimeInterval, WorkoutRecord} from '../../../models/healthRecords';
import {getDurationMs, getOverlapMs} from '../../time/intervals';

interface RankedWorkout extends TimeInterval {
  id: string;
  detailRank: number;
}

/** Higher for a record that says more. Each field outranks all those after it. */
export function getDetailRank(record: WorkoutRecord): number {
  const fields = [
    record.track?.length,
    record.distanceM,
    record.lapTimesMs?.length,
    record.pauses?.length,
    record.sport !== 'other',
  ];
  return fields.reduce<number>((rank, field) => rank * 2 + (field ? 1 : 0), 0);
}

function isSameWorkout(first: TimeInterval, second: TimeInterval): boolean {
  return (
    getOverlapMs(first, second) >
    Math.min(getDurationMs(first), getDurationMs(second)) / 2
  );
}

/** Keeps the most detailed record of each workout, then the longest. Returns them oldest first. */
export function removeDuplicateWorkouts<Workout extends RankedWorkout>(
  workouts: readonly Workout[],
): Workout[] {
  const distinctWorkouts: Workout[] = [];
  for (const workout of orderBy(
    workouts,
    ['detailRank', getDurationMs, 'id'],
    ['desc', 'desc', 'asc'],
  )) {
    if (!distinctWorkouts.some(other => isSameWorkout(workout, other))) {
      distinctWorkouts.push(workout);
    }
  }
  return sortBy(distinctWorkouts, ['startMs', 'id']);
}
