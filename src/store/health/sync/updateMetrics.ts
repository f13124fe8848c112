import {
  deleteMetricsOutside,
  listEarlierMetrics,
  listTrainingWorkouts,
  writeScores,
} from '../../../db/health/dailyMetrics';
import {
  findFirstSummaryDate,
  listDaySummaries,
  readSummaryContext,
  writeDaySummary,
} from '../../../db/health/daySummaries';
import {
  clearDirtyDays,
  listNewestDirtyDays,
} from '../../../db/health/dirtyDays';
import {
  applyScoringParameters,
  readFirstUnscoredDate,
  setFirstUnscoredDate,
} from '../../../db/health/scoringState';
import {BASELINE_WINDOW_DAY_COUNT} from '../../../lib/scoring/constants';
import {getFirstAffectedDate} from '../../../lib/scoring/maximumHeartRate';
import {DayScorer} from '../../../lib/scoring/dayScorer';
import {summarizeDay} from '../../../lib/scoring/summary/summarizeDay';
import {
  addDays,
  fromDayIndex,
  getTrailingRange,
  toDayIndex,
} from '../../../lib/time/localDate';
import type {DailyMetrics} from '../../../models/dailyMetrics';
import type {DaySummary} from '../../../models/daySummary';
import type {LocalDate} from '../../../models/localDate';
import {readClock} from '../../clock/clockSlice';
import type {SyncContext} from './syncContext';

const SUMMARY_CHUNK_DAY_COUNT = 32;
const SCORING_CHUNK_DAY_COUNT = 64;

/** Rebuilds the summaries of the dirty days from `minDayIndex` on, newest first. Resolves to today's date. */
export async function summarizeDirtyDays(
  {database, clock, settings, yieldToUi}: SyncContext,
  minDayIndex = 0,
): Promise<LocalDate> {
  const {today, utcOffsetMin} = readClock(clock);
  await applyScoringParameters(database, {...settings, today, utcOffsetMin});
  while (true) {
    const dayIndexes = await listNewestDirtyDays(
      database,
      SUMMARY_CHUNK_DAY_COUNT,
      minDayIndex,
    );
    if (dayIndexes.length === 0) {
      return today;
    }
    const lastDayIndex = dayIndexes[dayIndexes.length - 1];
    const context = await readSummaryContext(
      database,
      dayIndexes[0],
      lastDayIndex,
      yieldToUi,
    );
    const summariesByDate = new Map<LocalDate, DaySummary | null>();
    for (const dayIndex of dayIndexes) {
      await yieldToUi();
      summariesByDate.set(
        fromDayIndex(dayIndex),
        summarizeDay(dayIndex, context, settings.preferredSleepSource),
      );
    }
    await database.runTransaction(async connection => {
      for (const [date, summary] of summariesByDate) {
        await writeDaySummary(connection, date, summary);
      }
      await clearDirtyDays(connection, dayIndexes[0], lastDayIndex);
    });
  }
}

async function openScorer(
  {database, clock, settings}: SyncContext,
  changedDate: LocalDate,
  today: LocalDate,
): Promise<{scorer: DayScorer; firstDate: LocalDate}> {
  const workouts = await listTrainingWorkouts(database);
  const firstDate =
    settings.maximumHeartRateBpm === null
      ? getFirstAffectedDate(workouts, changedDate)
      : changedDate;
  const window = getTrailingRange(
    addDays(firstDate, -1),
    BASELINE_WINDOW_DAY_COUNT,
  );
  const scorer = new DayScorer({
    firstDate,
    earlierSummaries: await listDaySummaries(database, window),
    earlierMetrics: await listEarlierMetrics(database, window),
    workouts,
    maximumHeartRateBpm: settings.maximumHeartRateBpm,
    today,
    getUtcOffsetMin: timeMs => clock.getUtcOffsetMin(timeMs),
  });
  return {scorer, firstDate};
}

async function scoreThroughToday(
  context: SyncContext,
  changedDate: LocalDate,
  today: LocalDate,
): Promise<void> {
  const {database, yieldToUi} = context;
  const {scorer, firstDate} = await openScorer(context, changedDate, today);
  const todayIndex = toDayIndex(today);
  for (
    let startIndex = toDayIndex(firstDate);
    startIndex <= todayIndex;
    startIndex += SCORING_CHUNK_DAY_COUNT
  ) {
    const endIndex = Math.min(
      todayIndex,
      startIndex + SCORING_CHUNK_DAY_COUNT - 1,
    );
    const summaries = await listDaySummaries(database, {
      startDate: fromDayIndex(startIndex),
      endDate: fromDayIndex(endIndex),
    });
    const summariesByDayIndex = new Map(
      summaries.map(summary => [toDayIndex(summary.date), summary]),
    );
    const metrics: DailyMetrics[] = [];
    for (let dayIndex = startIndex; dayIndex <= endIndex; dayIndex++) {
      await yieldToUi();
      metrics.push(scorer.scoreNextDay(summariesByDayIndex.get(dayIndex)));
    }
    await database.runTransaction(async connection => {
      await writeScores(connection, metrics, scorer.takeWorkoutScores());
      await setFirstUnscoredDate(connection, fromDayIndex(endIndex + 1));
    });
  }
}

/** Brings summaries and metrics up to date with the stored records, the settings and the clock. */
export async function updateMetrics(
  context: SyncContext,
  minDayIndex = 0,
): Promise<void> {
  const {database} = context;
  const today = await summarizeDirtyDays(context, minDayIndex);
  const unscoredDate = await readFirstUnscoredDate(database);
  if (unscoredDate === null) {
    return;
  }
  const startDate = (await findFirstSummaryDate(database)) ?? addDays(today, 1);
  await database.runTransaction(connection =>
    deleteMetricsOutside(connection, {startDate, endDate: today}),
  );
  await scoreThroughToday(
    context,
    unscoredDate < startDate ? startDate : unscoredDate,
    today,
  );
  await database.runTransaction(connection =>
    setFirstUnscoredDate(connection, null),
  );
  context.onHistoryChange();
}
