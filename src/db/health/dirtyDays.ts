import range from 'lodash/range';
import {SUMMARY_CONTEXT_DAY_COUNT} from '../../lib/scoring/summary/summarizeDay';
import {DAY_MS} from '../../lib/time/durations';
import type {SqlConnection} from '../../services/storage';
import type {SqlReader} from './recordBatch';

export function getUtcDayIndex(timeMs: number): number {
  return Math.floor(timeMs / DAY_MS);
}

/** Queues for summarizing every date that can depend on records of `utcDayIndexes`. */
export async function markDaysDirty(
  connection: SqlConnection,
  utcDayIndexes: readonly number[],
): Promise<void> {
  const dayIndexes = new Set(
    utcDayIndexes.flatMap(dayIndex =>
      range(
        dayIndex - SUMMARY_CONTEXT_DAY_COUNT,
        dayIndex + SUMMARY_CONTEXT_DAY_COUNT + 1,
      ),
    ),
  );
  if (dayIndexes.size > 0) {
    await connection.execute(
      'INSERT OR IGNORE INTO dirty_days SELECT value FROM json_each(?)',
      [JSON.stringify([...dayIndexes])],
    );
  }
}

export async function markSummarizedDaysDirty(
  connection: SqlConnection,
): Promise<void> {
  await connection.execute(
    "INSERT OR IGNORE INTO dirty_days SELECT strftime('%s', date) / 86400 FROM day_summaries",
  );
}

/** The newest dirty day and those within `spanDayCount` of it, ascending; none before `minDayIndex`. */
export async function listNewestDirtyDays(
  reader: SqlReader,
  spanDayCount: number,
  minDayIndex: number,
): Promise<number[]> {
  const rows = await reader.execute<{dayIndex: number}>(
    `SELECT day_index AS dayIndex FROM dirty_days
     WHERE day_index > (SELECT MAX(day_index) FROM dirty_days) - ? AND day_index >= ?
     ORDER BY day_index`,
    [spanDayCount, minDayIndex],
  );
  return rows.map(row => row.dayIndex);
}

export async function clearDirtyDays(
  connection: SqlConnection,
  firstDayIndex: number,
  lastDayIndex: number,
): Promise<void> {
  await connection.execute(
    'DELETE FROM dirty_days WHERE day_index BETWEEN ? AND ?',
    [firstDayIndex, lastDayIndex],
  );
}
