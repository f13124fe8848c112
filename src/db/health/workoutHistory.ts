import {createBaseline} from '../../lib/scoring/baseline';
import {
  DEVIATION_FLOORS,
  MIN_BASELINE_WORKOUT_COUNT,
} from '../../lib/scoring/constants';
import {selectWorkoutSamples} from '../../lib/scoring/summary/workoutHeartRate';
import {selectWorkoutWindow} from '../../lib/scoring/workoutWindow';
import type {PersonalBestCandidate} from '../../lib/workouts/personalBests';
import type {Baseline} from '../../models/baseline';
import type {DateRange, LocalDate} from '../../models/localDate';
import type {WorkoutDetail, WorkoutSummary} from '../../models/workout';
import type {SqlValue} from '../../services/storage';
import {listDailyMetrics} from './dailyMetrics';
import {getUtcDayIndex} from './dirtyDays';
import type {SqlReader} from './recordBatch';
import {readSamples} from './sampleBlocks';
import {readWorkoutRecord} from './workoutRecords';

const CANDIDATE_COLUMNS = `id, date, workouts.sport, start_ms AS startMs, distance_m AS distanceM,
  workouts.moving_duration_s AS movingDurationS, elevation_gain_m AS elevationGainM,
  best_efforts_json AS bestEffortsJson`;
/** `day_workouts` holds no duplicates, so the join leaves them out. */
const DISTINCT_WORKOUTS = 'day_workouts JOIN workouts USING (id, start_ms)';

type CandidateRow = Omit<PersonalBestCandidate, 'bestEfforts'> & {
  bestEffortsJson: string;
};
type SummaryRow = Omit<WorkoutSummary, 'bestEfforts' | 'zoneDurationsS'> & {
  bestEffortsJson: string;
  zoneDurationsJson: string | null;
};

async function querySummaries(
  reader: SqlReader,
  condition: string,
  parameters: SqlValue[],
): Promise<WorkoutSummary[]> {
  const rows = await reader.execute<SummaryRow>(
    `SELECT ${CANDIDATE_COLUMNS}, source, end_ms AS endMs, utc_offset_min AS utcOffsetMin,
       overview_polyline AS overviewPolyline, average_bpm AS averageBpm, effort,
       zone_durations_json AS zoneDurationsJson
     FROM ${DISTINCT_WORKOUTS} WHERE ${condition} ORDER BY date DESC, start_ms DESC, id DESC`,
    parameters,
  );
  return rows.map(({bestEffortsJson, zoneDurationsJson, ...row}) => ({
    ...row,
    bestEfforts: JSON.parse(bestEffortsJson),
    zoneDurationsS:
      zoneDurationsJson === null ? null : JSON.parse(zoneDurationsJson),
  }));
}

export function listWorkoutSummaries(
  reader: SqlReader,
  {startDate, endDate}: DateRange,
): Promise<WorkoutSummary[]> {
  return querySummaries(reader, 'date BETWEEN ? AND ?', [startDate, endDate]);
}

export async function listPersonalBestCandidates(
  reader: SqlReader,
): Promise<PersonalBestCandidate[]> {
  const rows = await reader.execute<CandidateRow>(
    `SELECT ${CANDIDATE_COLUMNS} FROM ${DISTINCT_WORKOUTS} ORDER BY date, start_ms, id`,
  );
  return rows.map(({bestEffortsJson, ...row}) => ({
    ...row,
    bestEfforts: JSON.parse(bestEffortsJson),
  }));
}

async function readEffortBaseline(
  reader: SqlReader,
  {sport, date, startMs}: WorkoutSummary,
): Promise<Baseline> {
  const workouts = await reader.execute<{date: LocalDate; effort: number}>(
    `SELECT date, effort FROM day_workouts
     WHERE sport = ? AND effort IS NOT NULL AND (date, start_ms) <= (?, ?) ORDER BY date, start_ms`,
    [sport, date, startMs],
  );
  return createBaseline(
    selectWorkoutWindow(workouts, date).map(workout => workout.effort),
    MIN_BASELINE_WORKOUT_COUNT,
    DEVIATION_FLOORS.effort,
  );
}

/** Null for an unknown id, a duplicate, or a workout before `startDate`. */
export async function readWorkoutDetail(
  reader: SqlReader,
  workoutId: string,
  startDate: LocalDate,
): Promise<WorkoutDetail | null> {
  const [summary] = await querySummaries(reader, 'id = ? AND date >= ?', [
    workoutId,
    startDate,
  ]);
  const record = summary && (await readWorkoutRecord(reader, workoutId));
  if (!record) {
    return null;
  }
  // A series that began the day before can reach into the workout.
  const samples = await readSamples(
    reader,
    'heartRateSamples',
    getUtcDayIndex(record.startMs) - 1,
    getUtcDayIndex(record.endMs),
  );
  const [metrics] = await listDailyMetrics(reader, {
    startDate: summary.date,
    endDate: summary.date,
  });
  return {
    summary,
    record,
    heartRatePoints: selectWorkoutSamples(record, samples).map(sample => ({
      timeMs: sample.startMs,
      bpm: sample.value,
    })),
    zones: metrics?.zones ?? null,
    effortBaseline: await readEffortBaseline(reader, summary),
  };
}

/** Those of `workoutIds` that are stored and are not duplicates, oldest first. */
export async function listDistinctWorkoutIds(
  reader: SqlReader,
  workoutIds: readonly string[],
): Promise<string[]> {
  const rows = await reader.execute<{id: string}>(
    'SELECT id FROM day_workouts WHERE id IN (SELECT value FROM json_each(?)) ORDER BY start_ms',
    [JSON.stringify(workoutIds)],
  );
  return rows.map(row => row.id);
}
