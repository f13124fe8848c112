import type {LocalDate} from '../../models/localDate';
import type {SqlConnection} from '../../services/storage';
import type {Database} from '../database';
import {markSummarizedDaysDirty} from './dirtyDays';
import type {SqlReader} from './recordBatch';

/** Everything besides records that the stored metrics depend on. */
export interface ScoringParameters {
  preferredSleepSource: string | null;
  maximumHeartRateBpm: number | null;
  today: LocalDate;
  utcOffsetMin: number;
}

const BEFORE_ALL_RECORDS: LocalDate = '1970-01-01';

export async function readFirstUnscoredDate(
  reader: SqlReader,
): Promise<LocalDate | null> {
  const rows = await reader.execute<{date: LocalDate | null}>(
    'SELECT first_unscored_date AS date FROM scoring_state',
  );
  return rows[0]?.date ?? null;
}

export async function setFirstUnscoredDate(
  connection: SqlConnection,
  date: LocalDate | null,
): Promise<void> {
  await connection.execute('UPDATE scoring_state SET first_unscored_date = ?', [
    date,
  ]);
}

/** Queues `date` and all later dates for scoring. */
export async function markUnscoredFrom(
  connection: SqlConnection,
  date: LocalDate,
): Promise<void> {
  await connection.execute(
    'UPDATE scoring_state SET first_unscored_date = ? WHERE first_unscored_date IS NULL OR first_unscored_date > ?',
    [date, date],
  );
}

/** Stores `parameters` and, in the same transaction, queues the work that their change causes. */
export async function applyScoringParameters(
  database: Database,
  parameters: ScoringParameters,
): Promise<void> {
  await database.runTransaction(async connection => {
    await connection.execute(
      'INSERT OR IGNORE INTO scoring_state (id, today) VALUES (1, ?)',
      [parameters.today],
    );
    const [stored] = await connection.execute<ScoringParameters>(
      `SELECT preferred_sleep_source AS preferredSleepSource, maximum_heart_rate_bpm AS maximumHeartRateBpm,
         today, utc_offset_min AS utcOffsetMin FROM scoring_state`,
    );
    const {preferredSleepSource, maximumHeartRateBpm, today, utcOffsetMin} =
      parameters;
    if (stored.preferredSleepSource !== preferredSleepSource) {
      await markSummarizedDaysDirty(connection);
    }
    if (stored.maximumHeartRateBpm !== maximumHeartRateBpm) {
      await markUnscoredFrom(connection, BEFORE_ALL_RECORDS);
    }
    if (stored.today !== today || stored.utcOffsetMin !== utcOffsetMin) {
      await markUnscoredFrom(
        connection,
        stored.today < today ? stored.today : today,
      );
    }
    await connection.execute(
      'UPDATE scoring_state SET preferred_sleep_source = ?, maximum_heart_rate_bpm = ?, today = ?, utc_offset_min = ?',
      [preferredSleepSource, maximumHeartRateBpm, today, utcOffsetMin],
    );
  });
}
