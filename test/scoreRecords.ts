import range from 'lodash/range';
import {DayScorer, type ScoringInput} from '../src/lib/scoring/dayScorer';
import {
  createSummaryContext,
  summarizeDay,
} from '../src/lib/scoring/summary/summarizeDay';
import {getDetailRank} from '../src/lib/scoring/summary/workoutDuplicates';
import {convertToSample, sortSamples} from '../src/lib/sync/sampleBlock';
import type {SampleRecord} from '../src/lib/sync/validateRecords';
import {SECOND_MS} from '../src/lib/time/durations';
import {getDurationMs} from '../src/lib/time/intervals';
import {getLocalDayIndex, toDayIndex} from '../src/lib/time/localDate';
import type {DailyMetrics} from '../src/models/dailyMetrics';
import type {
  DaySummary,
  Sample,
  TrainingWorkout,
} from '../src/models/daySummary';
import type {HealthRecords} from '../src/models/healthRecords';
import {mergeRecords} from './fixtures/healthRecordBuilders';

function convertRecords(records: readonly SampleRecord[] = []): Sample[] {
  return sortSamples(records.map(record => convertToSample(record, 0)));
}

/** The summaries of `records`, oldest first, without a database. */
export function summarizeRecords(
  records: Partial<HealthRecords>,
  preferredSleepSource: string | null = null,
): DaySummary[] {
  const samples = {
    sleepSamples: convertRecords(records.sleepSamples),
    hrvSamples: convertRecords(records.hrvSamples),
    heartRateSamples: convertRecords(records.heartRateSamples),
    restingHeartRateSamples: convertRecords(records.restingHeartRateSamples),
    stepSamples: convertRecords(records.stepSamples),
  };
  const workouts = (records.workouts ?? []).map(workout => ({
    ...workout,
    detailRank: getDetailRank(workout),
    movingDurationS: getDurationMs(workout) / SECOND_MS,
  }));
  const dayIndexes = [
    ...Object.values(samples).flatMap(list => [
      ...list.slice(0, 1),
      ...list.slice(-1),
    ]),
    ...workouts,
  ].map(({endMs, utcOffsetMin}) => getLocalDayIndex(endMs, utcOffsetMin));
  const context = createSummaryContext(samples, workouts);
  return range(
    Math.min(...dayIndexes) - 1,
    Math.max(...dayIndexes) + 2,
  ).flatMap(
    dayIndex => summarizeDay(dayIndex, context, preferredSleepSource) ?? [],
  );
}

/** The input that scores `summaries` as a whole history, in UTC, with the last as today. */
export function createScoringInput(
  summaries: readonly DaySummary[],
): ScoringInput {
  return {
    firstDate: summaries[0].date,
    today: summaries[summaries.length - 1].date,
    earlierSummaries: [],
    earlierMetrics: [],
    workouts: summaries.flatMap(({date, workouts}) =>
      workouts.map(({id, sport, movingDurationS, heartRate}) => ({
        id,
        date,
        sport,
        movingDurationS,
        peakBpm: heartRate?.peakBpm ?? null,
        effort: null,
      })),
    ),
    maximumHeartRateBpm: null,
    getUtcOffsetMin: () => 0,
  };
}

export function scoreSummaries(
  summaries: readonly DaySummary[],
  overrides: Partial<ScoringInput> = {},
): {metrics: DailyMetrics[]; workouts: TrainingWorkout[]} {
  const input = {...createScoringInput(summaries), ...overrides};
  const scorer = new DayScorer(input);
  const summariesByDayIndex = new Map(
    summaries.map(day => [toDayIndex(day.date), day]),
  );
  const metrics = range(
    toDayIndex(input.firstDate),
    toDayIndex(input.today) + 1,
  ).map(dayIndex => scorer.scoreNextDay(summariesByDayIndex.get(dayIndex)));
  const scores = scorer.takeWorkoutScores();
  return {
    metrics,
    workouts: input.workouts.map((workout, index) => ({
      ...workout,
      effort: scores[index].effort,
    })),
  };
}

export function scoreRecords(
  parts: Partial<HealthRecords>[],
  overrides?: Partial<ScoringInput>,
): DailyMetrics[] {
  return scoreSummaries(summarizeRecords(mergeRecords(...parts)), overrides)
    .metrics;
}

export function scoreLastDay(
  parts: Partial<HealthRecords>[],
  overrides?: Partial<ScoringInput>,
): DailyMetrics {
  const metrics = scoreRecords(parts, overrides);
  return metrics[metrics.length - 1];
}
