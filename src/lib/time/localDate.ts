import type {DateRange, LocalDate} from '../../models/localDate';
import {DAY_MS, MINUTE_MS, MINUTES_PER_DAY} from './durations';

/** Days from 1970-01-01 to `date`. */
export function toDayIndex(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}

export function fromDayIndex(dayIndex: number): LocalDate {
  return new Date(dayIndex * DAY_MS).toISOString().slice(0, 10);
}

export function getLocalDayIndex(timeMs: number, utcOffsetMin: number): number {
  return Math.floor((timeMs + utcOffsetMin * MINUTE_MS) / DAY_MS);
}

export function getLocalDate(timeMs: number, utcOffsetMin: number): LocalDate {
  return fromDayIndex(getLocalDayIndex(timeMs, utcOffsetMin));
}

/** Wall-clock minutes after local midnight, with a fractional part. */
export function getMinuteOfDay(timeMs: number, utcOffsetMin: number): number {
  return (
    timeMs / MINUTE_MS +
    utcOffsetMin -
    getLocalDayIndex(timeMs, utcOffsetMin) * MINUTES_PER_DAY
  );
}

/** The instant of midnight at the start of `date`, given the offset in force then. */
export function getDayStartMs(date: LocalDate, utcOffsetMin: number): number {
  return Date.parse(date) - utcOffsetMin * MINUTE_MS;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromDayIndex(toDayIndex(date) + dayCount);
}

/** The range of `dayCount` dates whose last is `endDate`. */
export function getTrailingRange(
  endDate: LocalDate,
  dayCount: number,
): DateRange {
  return {startDate: addDays(endDate, 1 - dayCount), endDate};
}
