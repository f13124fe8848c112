import type {EarlierMetrics} from '../../lib/scoring/dayScorer';
import type {WorkoutScore} from '../../lib/scoring/training';
import type {DailyMetrics} from '../../models/dailyMetrics';
import type {TrainingWorkout} from '../../models/daySummary';
import type {DateRange} from '../../models/localDate';
import type {SqlConnection} from '../../services/storage';
import type {SqlReader} from './recordBatch';

/** Oldest first. */
export async function listDailyMetrics(
  reader: SqlReader,
  {startDate, endDate}: DateRange,
): Promise<DailyMetrics[]> {
  const rows = await reader.execute<{json: string}>(
    'SELECT metrics_json AS json FROM daily_metrics WHERE date BETWEEN ? AND ? ORDER BY date',
    [startDate, endDate],
  );
  return rows.map(row => JSON.parse(row.json));
}

export function listEarlierMetrics(
  reader: SqlReader,
  {startDate, endDate}: DateRange,
): Promise<EarlierMetrics[]> {
  return reader.execute(
    `SELECT date, recovery, stress, resting_baseline_bpm AS restingBaselineBpm
     FROM daily_metrics WHERE date BETWEEN ? AND ?`,
    [startDate, endDate],
  );
}

/** The whole history, oldest first. */
export function listTrainingWorkouts(
  reader: SqlReader,
): Promise<TrainingWorkout[]> {
  return reader.execute(
    `SELECT id, date, sport, moving_duration_s AS movingDurationS, peak_bpm AS peakBpm, effort
     FROM day_workouts ORDER BY date, start_ms, id`,
  );
}

export async function writeScores(
  connection: SqlConnection,
  metrics: readonly DailyMetrics[],
  workoutScores: readonly WorkoutScore[],
): Promise<void> {
  await connection.executeMany(
    'INSERT OR REPLACE INTO daily_metrics VALUES (?, ?, ?, ?, ?)',
    metrics.map(day => [
      day.date,
      day.recovery,
      day.stress,
      day.restingBaselineBpm,
      JSON.stringify(day),
    ]),
  );
  await connection.executeMany(
    'UPDATE day_workouts SET effort = ?, zone_durations_json = ? WHERE id = ? AND date = ?',
    workoutScores.map(({id, date, effort, zoneDurationsS}) => [
      effort,
      zoneDurationsS && JSON.stringify(zoneDurationsS),
      id,
      date,
    ]),
  );
}

export async function deleteMetricsOutside(
  connection: SqlConnection,
  {startDate, endDate}: DateRange,
): Promise<void> {
  await connection.execute(
    'DELETE FROM daily_metrics WHERE date < ? OR date > ?',
    [startDate, endDate],
  );
}

export async function hasDailyMetrics(reader: SqlReader): Promise<boolean> {
  return (
    (await reader.execute('SELECT 1 FROM daily_metrics LIMIT 1')).length > 0
  );
}
