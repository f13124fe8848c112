import {getSportBaseline} from '../../lib/loops/sportBaseline';
import {listStressPoints} from '../../lib/scoring/stress';
import {findPersonalBests} from '../../lib/workouts/personalBests';
import type {DayDetail} from '../../models/dailyMetrics';
import type {DateRange, LocalDate} from '../../models/localDate';
import type {Database} from '../database';
import {
  listBloodPressureRecords,
  readBloodPressureRange,
} from './bloodPressureRecords';
import {listDailyMetrics} from './dailyMetrics';
import {listDaySummaries} from './daySummaries';
import type {HealthHistory, HistoryExtent} from './healthHistory';
import {
  listPersonalBestCandidates,
  listWorkoutSummaries,
  readWorkoutDetail,
} from './workoutHistory';

export const ALL_DATES: DateRange = {
  startDate: '0000-01-01',
  endDate: '9999-12-31',
};

async function readExtent(
  database: Database,
  startDate: LocalDate,
): Promise<HistoryExtent> {
  const recordDates =
    '(SELECT date FROM day_summaries UNION ALL SELECT date FROM blood_pressure_readings)';
  const [{firstDate, hasHiddenHistory}] = await database.execute<{
    firstDate: LocalDate | null;
    hasHiddenHistory: number;
  }>(
    `SELECT (SELECT MIN(date) FROM ${recordDates} WHERE date >= ?) AS firstDate,
       EXISTS (SELECT 1 FROM ${recordDates} WHERE date < ?) AS hasHiddenHistory`,
    [startDate, startDate],
  );
  return {firstDate, hasHiddenHistory: hasHiddenHistory === 1};
}

async function readDayDetail(
  database: Database,
  range: DateRange,
): Promise<DayDetail | null> {
  const [summary] = await listDaySummaries(database, range);
  if (!summary) {
    return null;
  }
  const [metrics] = await listDailyMetrics(database, range);
  const stressHeartRate = metrics?.stressHeartRate ?? null;
  const {date, startMs, endMs, utcOffsetMin, sleepSegments} = summary;
  return {
    date,
    startMs,
    endMs,
    utcOffsetMin,
    sleepSegments,
    stressPoints: listStressPoints(summary, stressHeartRate),
    stressHeartRateBaseline: stressHeartRate?.baseline ?? null,
  };
}

async function listSleepSources(
  database: Database,
  startDate: LocalDate,
): Promise<string[]> {
  const rows = await database.execute<{source: string}>(
    `SELECT DISTINCT value AS source FROM day_summaries, json_each(sleep_sources_json)
     WHERE date >= ? ORDER BY source`,
    [startDate],
  );
  return rows.map(row => row.source);
}

export function createHealthHistory(
  database: Database,
  firstVisibleDate: LocalDate | null,
): HealthHistory {
  const minDate = firstVisibleDate ?? ALL_DATES.startDate;
  const limitRange = ({
    startDate,
    endDate,
  }: DateRange = ALL_DATES): DateRange => ({
    startDate: startDate < minDate ? minDate : startDate,
    endDate,
  });

  return {
    getExtent: () => readExtent(database, minDate),
    listDailyMetrics: range => listDailyMetrics(database, limitRange(range)),
    getDayDetail: date =>
      readDayDetail(database, limitRange({startDate: date, endDate: date})),
    listWorkoutSummaries: range =>
      listWorkoutSummaries(database, limitRange(range)),
    getWorkoutDetail: workoutId =>
      readWorkoutDetail(database, workoutId, minDate),
    listPersonalBests: async () =>
      findPersonalBests(
        await listPersonalBestCandidates(database),
        firstVisibleDate,
      ),
    listBloodPressureRecords: range =>
      listBloodPressureRecords(database, limitRange(range)),
    getBloodPressureRange: () => readBloodPressureRange(database, minDate),
    async getSportBaselines(today) {
      const workouts = await listWorkoutSummaries(database, ALL_DATES);
      return {
        run: getSportBaseline(workouts, 'run', today),
        walk: getSportBaseline(workouts, 'walk', today),
        ride: getSportBaseline(workouts, 'ride', today),
      };
    },
    listSleepSources: () => listSleepSources(database, minDate),
  };
}
