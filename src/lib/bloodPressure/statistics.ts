import groupBy from 'lodash/groupBy';
import meanBy from 'lodash/meanBy';
import type {BloodPressureRecord} from '../../models/healthRecords';
import type {DateRange, LocalDate} from '../../models/localDate';
import {
  fromDayIndex,
  getLocalDayIndex,
  getMinuteOfDay,
  toDayIndex,
} from '../time/localDate';

export const SHORT_AVERAGE_DAY_COUNT = 7;
export const LONG_AVERAGE_DAY_COUNT = 30;

export const DAY_PERIODS = ['morning', 'evening'] as const;
export type DayPeriod = (typeof DAY_PERIODS)[number];

/** Local hours; `endHour` is exclusive. */
export const DAY_PERIOD_HOURS: Record<
  DayPeriod,
  {startHour: number; endHour: number}
> = {
  morning: {startHour: 4, endHour: 12},
  evening: {startHour: 18, endHour: 24},
};

/** Unrounded means in mmHg. */
export interface BloodPressureAverage {
  systolic: number;
  diastolic: number;
  readingCount: number;
}

export interface PressureRange {
  min: number;
  max: number;
}

export interface DailyPressureRange {
  date: LocalDate;
  systolic: PressureRange;
  diastolic: PressureRange;
  readingCount: number;
}

/** Every field except `invalidReadingCount` is computed from valid readings only. */
export interface BloodPressureSummary extends Record<
  DayPeriod | 'overall',
  BloodPressureAverage | null
> {
  /** Oldest first. A date without a valid reading has no entry. */
  dailyRanges: DailyPressureRange[];
  invalidReadingCount: number;
}

export function isValidReading(reading: BloodPressureRecord): boolean {
  return reading.systolic >= reading.diastolic;
}

/** Null for a reading that is in neither period. */
export function getDayPeriod(reading: BloodPressureRecord): DayPeriod | null {
  const hour = getMinuteOfDay(reading.timeMs, reading.utcOffsetMin) / 60;
  return (
    DAY_PERIODS.find(
      period =>
        hour >= DAY_PERIOD_HOURS[period].startHour &&
        hour < DAY_PERIOD_HOURS[period].endHour,
    ) ?? null
  );
}

function getReadingDayIndex(reading: BloodPressureRecord): number {
  return getLocalDayIndex(reading.timeMs, reading.utcOffsetMin);
}

export function filterReadingsByRange<Reading extends BloodPressureRecord>(
  readings: readonly Reading[],
  range: DateRange,
): Reading[] {
  const startIndex = toDayIndex(range.startDate);
  const endIndex = toDayIndex(range.endDate);
  return readings.filter(reading => {
    const dayIndex = getReadingDayIndex(reading);
    return dayIndex >= startIndex && dayIndex <= endIndex;
  });
}

/** Null when `readings` holds no valid reading. */
export function computeAverage(
  readings: readonly BloodPressureRecord[],
): BloodPressureAverage | null {
  const validReadings = readings.filter(isValidReading);
  if (validReadings.length === 0) {
    return null;
  }
  return {
    systolic: meanBy(validReadings, reading => reading.systolic),
    diastolic: meanBy(validReadings, reading => reading.diastolic),
    readingCount: validReadings.length,
  };
}

function getPressureRange(values: number[]): PressureRange {
  return {min: Math.min(...values), max: Math.max(...values)};
}

function computeDailyRanges(
  validReadings: readonly BloodPressureRecord[],
): DailyPressureRange[] {
  return Object.entries(groupBy(validReadings, getReadingDayIndex))
    .map(([dayIndex, dayReadings]) => ({
      date: fromDayIndex(Number(dayIndex)),
      systolic: getPressureRange(dayReadings.map(reading => reading.systolic)),
      diastolic: getPressureRange(
        dayReadings.map(reading => reading.diastolic),
      ),
      readingCount: dayReadings.length,
    }))
    .sort((first, second) => (first.date < second.date ? -1 : 1));
}

export function summarizeReadings(
  readings: readonly BloodPressureRecord[],
): BloodPressureSummary {
  const validReadings = readings.filter(isValidReading);
  const computePeriodAverage = (
    period: DayPeriod,
  ): BloodPressureAverage | null =>
    computeAverage(
      validReadings.filter(reading => getDayPeriod(reading) === period),
    );
  return {
    overall: computeAverage(validReadings),
    morning: computePeriodAverage('morning'),
    evening: computePeriodAverage('evening'),
    dailyRanges: computeDailyRanges(validReadings),
    invalidReadingCount: readings.length - validReadings.length,
  };
}

/** Formats as `124/79`. */
export function formatPressure({
  systolic,
  diastolic,
}: Pick<BloodPressureRecord, 'systolic' | 'diastolic'>): string {
  return `${Math.round(systolic)}/${Math.round(diastolic)}`;
}
