import {
  createSummaryContext,
  SUMMARY_CONTEXT_DAY_COUNT,
  type SummaryContext,
} from '../../lib/scoring/summary/summarizeDay';
import {DAY_MS} from '../../lib/time/durations';
import type {DaySummary, Sample, SampleType} from '../../models/daySummary';
import type {DateRange, LocalDate} from '../../models/localDate';
import type {SqlConnection} from '../../services/storage';
import type {SqlReader, YieldToUi} from './recordBatch';
import {readSamples} from './sampleBlocks';
import {markUnscoredFrom} from './scoringState';
import {listWorkoutOutlines} from './workoutRecords';

/** The records that the summaries of `firstDayIndex` to `lastDayIndex` depend on. */
export async function readSummaryContext(
  reader: SqlReader,
  firstDayIndex: number,
  lastDayIndex: number,
  yieldToUi: YieldToUi,
): Promise<SummaryContext> {
  const fromDayIndex = firstDayIndex - SUMMARY_CONTEXT_DAY_COUNT;
  const toDayIndex = lastDayIndex + SUMMARY_CONTEXT_DAY_COUNT;
  const readType = (type: SampleType): Promise<Sample[]> =>
    readSamples(reader, type, fromDayIndex, toDayIndex, yieldToUi);
  return createSummaryContext(
    {
      sleepSamples: await readType('sleepSamples'),
      hrvSamples: await readType('hrvSamples'),
      heartRateSamples: await readType('heartRateSamples'),
      restingHeartRateSamples: await readType('restingHeartRateSamples'),
      stepSamples: await readType('stepSamples'),
    },
    await listWorkoutOutlines(reader, {
      startMs: fromDayIndex * DAY_MS,
      endMs: (toDayIndex + 1) * DAY_MS,
    }),
  );
}

/** Oldest first. */
export async function listDaySummaries(
  reader: SqlReader,
  {startDate, endDate}: DateRange,
): Promise<DaySummary[]> {
  const rows = await reader.execute<{json: string}>(
    'SELECT summary_json AS json FROM day_summaries WHERE date BETWEEN ? AND ? ORDER BY date',
    [startDate, endDate],
  );
  return rows.map(row => JSON.parse(row.json));
}

export async function findFirstSummaryDate(
  reader: SqlReader,
): Promise<LocalDate | null> {
  const [{date}] = await reader.execute<{date: LocalDate | null}>(
    'SELECT MIN(date) AS date FROM day_summaries',
  );
  return date;
}

/** Stores `summary`, or deletes the date's for null. Only a difference queues the date for scoring. */
export async function writeDaySummary(
  connection: SqlConnection,
  date: LocalDate,
  summary: DaySummary | null,
): Promise<void> {
  const json = summary && JSON.stringify(summary);
  const [stored] = await connection.execute<{json: string}>(
    'SELECT summary_json AS json FROM day_summaries WHERE date = ?',
    [date],
  );
  if (json === (stored?.json ?? null)) {
    return;
  }
  await markUnscoredFrom(connection, date);
  await connection.execute('DELETE FROM day_workouts WHERE date = ?', [date]);
  if (!summary) {
    await connection.execute('DELETE FROM day_summaries WHERE date = ?', [
      date,
    ]);
    return;
  }
  await connection.execute(
    'INSERT OR REPLACE INTO day_summaries VALUES (?, ?, ?)',
    [
      date,
      JSON.stringify(summary.sourceNights.map(night => night.source)),
      json,
    ],
  );
  await connection.executeMany(
    'INSERT INTO day_workouts VALUES (?, ?, ?, ?, ?, ?, ?, NULL, NULL)',
    summary.workouts.map(({id, startMs, sport, movingDurationS, heartRate}) => [
      date,
      startMs,
      id,
      sport,
      movingDurationS,
      heartRate?.averageBpm ?? null,
      heartRate?.peakBpm ?? null,
    ]),
  );
}
