import round from 'lodash/round';
import {isValidReading} from '../bloodPressure/statistics';
import type {BloodPressureReading} from '../bloodPressure/tags';
import type {DailyMetrics} from '../../models/dailyMetrics';
import type {LocalDate} from '../../models/localDate';
import type {SleepPeriod} from '../../models/night';
import type {WorkoutSummary} from '../../models/workout';
import {getSourceName} from '../sources/getSourceName';
import {MINUTE_MS} from '../time/durations';

/** A flat record: a CSV line, or the scalar fields of a JSON object. Units are metric. */
export type ExportRow = Record<string, string | number | boolean | null>;

/** ISO 8601 in the record's own offset, such as 2027-01-12T06:54:00+01:00. */
export function formatIsoTime(timeMs: number, utcOffsetMin: number): string {
  const localTime = new Date(timeMs + utcOffsetMin * MINUTE_MS)
    .toISOString()
    .slice(0, 19);
  const offset = new Date(Math.abs(utcOffsetMin) * MINUTE_MS)
    .toISOString()
    .slice(11, 16);
  return `${localTime}${utcOffsetMin < 0 ? '-' : '+'}${offset}`;
}

function roundValue(
  value: number | null | undefined,
  fractionDigits: number = 1,
): number | null {
  return value == null ? null : round(value, fractionDigits);
}

export function createDayRow(metrics: DailyMetrics): ExportRow {
  return {
    date: metrics.date,
    trainingRecommendation: metrics.trainingRecommendation,
    recovery: metrics.recovery,
    sleepScore: roundValue(metrics.sleepScore, 0),
    strain: roundValue(metrics.strain),
    stress: roundValue(metrics.stress, 0),
    trainingCapacity: metrics.trainingCapacity,
    hrvMs: roundValue(metrics.hrv?.value),
    hrvMethod: metrics.hrv?.method ?? null,
    restingHeartRateBpm: roundValue(metrics.restingHeartRate?.value),
    sleepNeedMin: roundValue(metrics.sleepNeed?.needMin, 0),
    effort: roundValue(metrics.effort),
  };
}

export function createSleepRow(
  date: LocalDate,
  period: SleepPeriod,
): ExportRow {
  return {
    date,
    source: getSourceName(period.source),
    start: formatIsoTime(period.startMs, period.utcOffsetMin),
    end: formatIsoTime(period.endMs, period.utcOffsetMin),
    asleepMin: roundValue(period.asleepMin),
    efficiency: roundValue(period.efficiency, 3),
    awakeMin: roundValue(period.stageTotalsMin?.awake),
    remMin: roundValue(period.stageTotalsMin?.rem),
    coreMin: roundValue(period.stageTotalsMin?.core),
    deepMin: roundValue(period.stageTotalsMin?.deep),
  };
}

export function createWorkoutRow(workout: WorkoutSummary): ExportRow {
  return {
    date: workout.date,
    sport: workout.sport,
    source: getSourceName(workout.source),
    start: formatIsoTime(workout.startMs, workout.utcOffsetMin),
    end: formatIsoTime(workout.endMs, workout.utcOffsetMin),
    movingDurationS: roundValue(workout.movingDurationS, 0),
    distanceM: roundValue(workout.distanceM),
    elevationGainM: roundValue(workout.elevationGainM),
    averageBpm: roundValue(workout.averageBpm, 0),
    effort: roundValue(workout.effort),
  };
}

export function createBloodPressureRow(
  reading: BloodPressureReading,
): ExportRow {
  const time = formatIsoTime(reading.timeMs, reading.utcOffsetMin);
  return {
    date: time.slice(0, 10),
    localTime: time.slice(11, 16),
    time,
    systolic: reading.systolic,
    diastolic: reading.diastolic,
    isValid: isValidReading(reading),
    source: getSourceName(reading.source),
    tags: reading.tags.join('; '),
  };
}
