import findLast from 'lodash/findLast';
import type {TimeInterval} from '../../models/healthRecords';
import {getMinuteOfDay} from '../time/localDate';

const TIMES_OF_DAY = [
  {name: 'night', startHour: 0},
  {name: 'earlyMorning', startHour: 5},
  {name: 'midMorning', startHour: 9},
  {name: 'midday', startHour: 11.5},
  {name: 'earlyAfternoon', startHour: 13.5},
  {name: 'lateAfternoon', startHour: 15.5},
  {name: 'evening', startHour: 18},
  {name: 'lateEvening', startHour: 21},
] as const;

export type TimeOfDay = (typeof TIMES_OF_DAY)[number]['name'];

/** The part of the day that holds the interval's midpoint. */
export function getTimeOfDay(
  {startMs, endMs}: TimeInterval,
  utcOffsetMin: number,
): TimeOfDay {
  const hour = getMinuteOfDay((startMs + endMs) / 2, utcOffsetMin) / 60;
  return (
    findLast(TIMES_OF_DAY, ({startHour}) => hour >= startHour) ??
    TIMES_OF_DAY[0]
  ).name;
}
