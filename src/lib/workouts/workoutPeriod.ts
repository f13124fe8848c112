import {getMinuteOfDay} from '../time/localDate';

export type WorkoutPeriod = 'morning' | 'afternoon' | 'evening' | 'night';

/** The part of the day that names a workout, such as "Morning run". */
export function getWorkoutPeriod(
  timeMs: number,
  utcOffsetMin: number,
): WorkoutPeriod {
  const hour = getMinuteOfDay(timeMs, utcOffsetMin) / 60;
  if (hour < 4 || hour >= 22) {
    return 'night';
  }
  if (hour < 12) {
    return 'morning';
  }
  return hour < 17 ? 'afternoon' : 'evening';
}
