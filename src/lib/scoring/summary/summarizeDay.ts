import maxBy from 'lodash/maxBy';
import meanBy from 'lodash/meanBy';
import minBy from 'lodash/minBy';
import type {DaySummary, Sample, SampleType} from '../../../models/daySummary';
import {
  HRV_METHODS,
  type SleepSampleStage,
  type TimeInterval,
  type WorkoutRecord,
} from '../../../models/healthRecords';
import type {SleepPeriod} from '../../../models/night';
import {OVERNIGHT_HOURS} from '../../sleep/constants';
import {selectNight} from '../../sleep/selectNight';
import {
  findSleepPeriods,
  type DatedSleepPeriod,
} from '../../sleep/sleepPeriods';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../time/durations';
import {fromDayIndex, getLocalDayIndex} from '../../time/localDate';
import {
  HRV_AFTER_WAKE_MS,
  MAX_STEP_SAMPLE_DURATION_MS,
  MIN_NIGHT_HEART_RATE_SAMPLE_COUNT,
  WORKOUT_STRESS_EXCLUSION_MS,
} from '../constants';
import {filterSamplesByDay, sliceSamples, splitBySource} from './samples';
import {summarizeStillHeartRates} from './stillHeartRate';
import {removeDuplicateWorkouts} from './workoutDuplicates';
import {summarizeWorkoutHeartRate} from './workoutHeartRate';

/** A date's summary depends only on records within this many UTC days of it. */
export const SUMMARY_CONTEXT_DAY_COUNT = 3;

export interface WorkoutOutline extends Pick<
  WorkoutRecord,
  'id' | 'source' | 'sport' | 'startMs' | 'endMs' | 'utcOffsetMin' | 'pauses'
> {
  detailRank: number;
  movingDurationS: number;
}

/** The records around the dates to summarize. Samples are in order of `startMs`. */
export interface SummaryContext {
  samples: Record<SampleType, Sample[]>;
  sleepPeriods: DatedSleepPeriod[];
  workouts: WorkoutOutline[];
  distinctWorkouts: WorkoutOutline[];
}

export function createSummaryContext(
  samples: Record<SampleType, Sample[]>,
  workouts: WorkoutOutline[],
): SummaryContext {
  return {
    samples,
    sleepPeriods: findSleepPeriods(
      samples.sleepSamples.map(
        ({source, startMs, endMs, utcOffsetMin, variant}) => ({
          source,
          startMs,
          endMs,
          utcOffsetMin,
          stage: variant as SleepSampleStage,
        }),
      ),
    ),
    workouts,
    distinctWorkouts: removeDuplicateWorkouts(workouts),
  };
}

function summarizeNightHrv(
  night: SleepPeriod,
  sortedSamples: readonly Sample[],
): DaySummary['hrvValues'] {
  const samples = sliceSamples(sortedSamples, {
    startMs: night.onsetMs,
    endMs: night.wakeMs + HRV_AFTER_WAKE_MS,
  });
  return HRV_METHODS.flatMap(method =>
    splitBySource(samples.filter(sample => sample.variant === method)).map(
      series => ({
        source: series[0].source,
        method,
        value: meanBy(series, 'value'),
      }),
    ),
  );
}

function summarizeNightHeartRate(
  night: SleepPeriod,
  sortedSamples: readonly Sample[],
): DaySummary['nightHeartRates'] {
  return splitBySource(
    sliceSamples(sortedSamples, {startMs: night.onsetMs, endMs: night.wakeMs}),
  )
    .filter(series => series.length >= MIN_NIGHT_HEART_RATE_SAMPLE_COUNT)
    .map(series => ({
      source: series[0].source,
      method: 'nightMean',
      value: meanBy(series, 'value'),
    }));
}

/** The times at which heart rate says nothing about stress. */
function listStressExclusions(
  day: TimeInterval,
  night: SleepPeriod | null,
  {samples, sleepPeriods, workouts}: SummaryContext,
): TimeInterval[] {
  // Without a recorded night, nothing shows that the user was awake in the small hours.
  const earlyHours = {
    startMs: day.startMs,
    endMs: day.startMs + OVERNIGHT_HOURS.end * HOUR_MS,
  };
  return [
    ...(night ? [] : [earlyHours]),
    ...sliceSamples(samples.stepSamples, {
      startMs: day.startMs - MAX_STEP_SAMPLE_DURATION_MS,
      endMs: day.endMs,
    }).filter(sample => sample.value > 0),
    ...sleepPeriods.map(({period}) => ({
      startMs: period.onsetMs,
      endMs: period.wakeMs,
    })),
    ...workouts.map(({startMs, endMs}) => ({
      startMs,
      endMs: endMs + WORKOUT_STRESS_EXCLUSION_MS,
    })),
  ];
}

/** Null for a date without records. */
export function summarizeDay(
  dayIndex: number,
  context: SummaryContext,
  preferredSleepSource: string | null,
): DaySummary | null {
  const {samples} = context;
  const sleepPeriods = context.sleepPeriods.filter(
    period => period.dayIndex === dayIndex,
  );
  const workouts = context.distinctWorkouts.filter(
    workout =>
      getLocalDayIndex(workout.startMs, workout.utcOffsetMin) === dayIndex,
  );
  const heartRates = filterSamplesByDay(samples.heartRateSamples, dayIndex);
  const restingHeartRates = filterSamplesByDay(
    samples.restingHeartRateSamples,
    dayIndex,
  );
  const steps = filterSamplesByDay(samples.stepSamples, dayIndex);

  // The offsets of the first and last record give the day's real length across a clock change.
  const boundaryRecords = [
    ...heartRates.slice(0, 1),
    ...heartRates.slice(-1),
    ...restingHeartRates,
    ...steps,
    ...workouts,
    ...sleepPeriods.map(({period}) => ({
      startMs: period.wakeMs,
      utcOffsetMin: period.utcOffsetMin,
    })),
  ];
  const firstRecord = minBy(boundaryRecords, 'startMs');
  const lastRecord = maxBy(boundaryRecords, 'startMs');
  if (!firstRecord || !lastRecord) {
    return null;
  }
  const day = {
    startMs: dayIndex * DAY_MS - firstRecord.utcOffsetMin * MINUTE_MS,
    endMs: (dayIndex + 1) * DAY_MS - lastRecord.utcOffsetMin * MINUTE_MS,
  };
  const {night, sourceNights, naps} = selectNight(
    sleepPeriods.map(({period}) => period),
    preferredSleepSource,
  );

  return {
    date: fromDayIndex(dayIndex),
    ...day,
    utcOffsetMin: lastRecord.utcOffsetMin,
    night,
    sourceNights,
    naps,
    sleepSegments:
      sleepPeriods.find(({period}) => period === night)?.segments ?? [],
    hrvValues: night ? summarizeNightHrv(night, samples.hrvSamples) : [],
    nightHeartRates: night
      ? summarizeNightHeartRate(night, samples.heartRateSamples)
      : [],
    storeRestingHeartRates: splitBySource(restingHeartRates).map(series => ({
      source: series[0].source,
      method: 'store',
      value: series[series.length - 1].value,
    })),
    stillHeartRates:
      steps.length > 0
        ? summarizeStillHeartRates(
            day,
            heartRates,
            listStressExclusions(day, night, context),
          )
        : [],
    workouts: workouts.map(workout => ({
      id: workout.id,
      sport: workout.sport,
      startMs: workout.startMs,
      movingDurationS: workout.movingDurationS,
      heartRate: summarizeWorkoutHeartRate(workout, samples.heartRateSamples),
    })),
  };
}
