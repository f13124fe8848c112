import attempt from 'lodash/attempt';
import {z} from 'zod';
import {DAY_MS} from '../../lib/time/durations';
import type {WorkoutRecord} from '../../models/healthRecords';
import type {Clock} from '../../services/system';
import type {RecordReader} from './recordReader';

const RECHECK_DURATION_MS = 2 * DAY_MS;
const FULL_DETAIL_COUNT = 2;

const cursorSchema = z.object({
  storeCursor: z.string(),
  incompleteWorkouts: z.array(
    z.object({id: z.string(), startMs: z.number(), detailCount: z.int()}),
  ),
});
type Cursor = z.infer<typeof cursorSchema>;
type IncompleteWorkout = Cursor['incompleteWorkouts'][number];

function countDetails(workout: WorkoutRecord): number {
  return (
    Number(workout.track !== undefined) +
    Number(workout.distanceM !== undefined)
  );
}

/**
 * A workout's route and distance are often written after the workout, and neither store reports that as a change
 * of the workout. The cursor therefore lists recent workouts that lack one, and each is read again until it is complete.
 */
export function withLateWorkoutDetails(
  reader: RecordReader<'workouts'>,
  clock: Clock,
): RecordReader<'workouts'> {
  function isPending({startMs, detailCount}: IncompleteWorkout): boolean {
    return (
      detailCount < FULL_DETAIL_COUNT &&
      startMs > clock.getNowMs() - RECHECK_DURATION_MS
    );
  }

  async function readImprovedWorkouts(
    incompleteWorkouts: IncompleteWorkout[],
  ): Promise<WorkoutRecord[]> {
    const improvedWorkouts: WorkoutRecord[] = [];
    for (const {id, startMs, detailCount} of incompleteWorkouts) {
      const {records} = await reader.readRecords(
        {startMs, endMs: startMs + 1},
        null,
      );
      improvedWorkouts.push(
        ...records.filter(
          record => record.id === id && countDetails(record) > detailCount,
        ),
      );
    }
    return improvedWorkouts;
  }

  return {
    ...reader,
    async createCursor() {
      const storeCursor = await reader.createCursor();
      return (
        storeCursor &&
        JSON.stringify({storeCursor, incompleteWorkouts: []} satisfies Cursor)
      );
    },
    async readChanges(cursorText) {
      const cursor = cursorSchema.safeParse(
        attempt(JSON.parse, cursorText),
      ).data;
      if (!cursor) {
        return {isCursorExpired: true};
      }
      const page = await reader.readChanges(cursor.storeCursor);
      if (page.isCursorExpired) {
        return page;
      }
      const changedIds = new Set([
        ...page.deletedIds,
        ...page.records.map(record => record.id),
      ]);
      const unchangedWorkouts = cursor.incompleteWorkouts.filter(
        ({id}) => !changedIds.has(id),
      );
      const improvedWorkouts = await readImprovedWorkouts(unchangedWorkouts);
      const records = [...page.records, ...improvedWorkouts];
      const incompleteWorkouts = [
        ...unchangedWorkouts.filter(
          ({id}) => !improvedWorkouts.some(record => record.id === id),
        ),
        ...records.map(record => ({
          id: record.id,
          startMs: record.startMs,
          detailCount: countDetails(record),
        })),
      ].filter(isPending);
      return {
        ...page,
        records,
        cursor: JSON.stringify({
          storeCursor: page.cursor,
          incompleteWorkouts,
        } satisfies Cursor),
      };
    },
  };
}
