import type {SampleType} from '../../models/daySummary';
import type {
  BloodPressureRecord,
  HealthRecords,
  HealthRecordType,
  HeartRateSample,
  HrvSample,
  SleepSample,
  StepSample,
  TimeInterval,
  TrackPoint,
  WorkoutRecord,
} from '../../models/healthRecords';
import {MAX_UTC_OFFSET_MIN} from '../scoring/summary/samples';
import {DAY_MS} from '../time/durations';
import {getDurationMs} from '../time/intervals';
import {getRecordStartMs, type HealthRecord} from './recordTime';

export type SampleRecord = HealthRecords[SampleType][number];

export const EARLIEST_RECORD_MS = Date.UTC(2000, 0, 1);
/** Allows for a device whose clock runs ahead. */
export const MAX_FUTURE_RECORD_MS = DAY_MS;

const MAX_SLEEP_SAMPLE_MS = DAY_MS;
/** Some devices date the end of an awake sample a day late, which would cancel the night's sleep. */
const MAX_AWAKE_SAMPLE_MS = DAY_MS / 2;
const MAX_WORKOUT_MS = 2 * DAY_MS;
const RANGES = {
  heartRateBpm: {min: 20, max: 260},
  hrvMs: {min: 1, max: 500},
  stepCount: {min: 0, max: 1_000_000},
  distanceM: {min: 0, max: 2_000_000},
  pressureMmHg: {min: 20, max: 350},
  elevationM: {min: -1_000, max: 20_000},
};

/** False for NaN. */
function isInRange(
  value: number,
  {min, max}: {min: number; max: number},
): boolean {
  return value >= min && value <= max;
}

function hasDuration(
  interval: TimeInterval,
  min: number,
  max: number,
): boolean {
  return isInRange(getDurationMs(interval), {min, max});
}

const isValidHeartRate = ({bpm}: HeartRateSample): boolean =>
  isInRange(bpm, RANGES.heartRateBpm);

const VALIDATORS = {
  sleepSamples: (sample: SleepSample) =>
    hasDuration(
      sample,
      0,
      sample.stage === 'awake' ? MAX_AWAKE_SAMPLE_MS : MAX_SLEEP_SAMPLE_MS,
    ),
  hrvSamples: ({valueMs}: HrvSample) => isInRange(valueMs, RANGES.hrvMs),
  heartRateSamples: isValidHeartRate,
  restingHeartRateSamples: isValidHeartRate,
  stepSamples: (sample: StepSample) =>
    sample.endMs >= sample.startMs && isInRange(sample.count, RANGES.stepCount),
  workouts: (workout: WorkoutRecord) =>
    hasDuration(workout, 1, MAX_WORKOUT_MS) &&
    isInRange(workout.distanceM ?? 0, RANGES.distanceM),
  // A systolic value below the diastolic is kept: the list flags it as invalid.
  bloodPressureReadings: ({systolic, diastolic}: BloodPressureRecord) =>
    isInRange(systolic, RANGES.pressureMmHg) &&
    isInRange(diastolic, RANGES.pressureMmHg),
};

/** False for a record with an impossible time or value. */
export function isValidRecord(
  type: HealthRecordType,
  record: HealthRecord,
  nowMs: number,
): boolean {
  const startMs = getRecordStartMs(record);
  return (
    startMs >= EARLIEST_RECORD_MS &&
    startMs < nowMs + MAX_FUTURE_RECORD_MS &&
    Math.abs(record.utcOffsetMin) <= MAX_UTC_OFFSET_MIN &&
    (VALIDATORS[type] as (value: HealthRecord) => boolean)(record)
  );
}

/** Drops impossible points and elevations, so that a bad fix does not cost the workout. */
export function cleanTrack(
  track: readonly TrackPoint[],
  workoutStartMs: number,
): TrackPoint[] {
  return track
    .filter(
      ({lat, lon, timeMs}) =>
        Math.abs(lat) <= 90 &&
        Math.abs(lon) <= 180 &&
        Math.abs(timeMs - workoutStartMs) <= MAX_WORKOUT_MS,
    )
    .map(point =>
      point.elevationM === null ||
      isInRange(point.elevationM, RANGES.elevationM)
        ? point
        : {...point, elevationM: null},
    );
}
