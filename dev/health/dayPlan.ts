import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../src/lib/time/durations';
import {getLocalDayIndex} from '../../src/lib/time/localDate';
import type {
  Sport,
  TimeInterval,
  TrackPoint,
} from '../../src/models/healthRecords';
import {createNoise, type Noise} from './noise';
import {planWorkout, type WorkoutPlan} from './workoutPlans';

export interface SyntheticLoop {
  sport: Sport;
  positions: Omit<TrackPoint, 'timeMs'>[];
}

export interface AthleteOptions {
  nowMs: number;
  utcOffsetMin: number;
  /** Days of history, today included. */
  dayCount: number;
  /** The routes that outdoor workouts follow. A sport without any gets generated ones. */
  loops: readonly SyntheticLoop[];
}

export interface StressEpisode extends TimeInterval {
  excessBpm: number;
}

/** What happens on one date, from the night that ends on it. Records are generated from this. */
export interface DayPlan {
  /** 0 for today, 1 for yesterday. */
  dayAge: number;
  midnightMs: number;
  night: TimeInterval;
  hrvMs: number;
  restingBpm: number;
  nap: TimeInterval | null;
  workout: WorkoutPlan | null;
  stressEpisodes: StressEpisode[];
}

/** By days before today: start hour, minutes and excess heart rate. */
const RECENT_STRESS_EPISODES: Record<number, [number, number, number][]> = {
  0: [],
  1: [
    [10.25, 35, 9],
    [15, 45, 17],
  ],
};
const RECENT_NAP_DAY_AGE = 4;

function planStressEpisodes(
  dayAge: number,
  midnightMs: number,
  isWeekend: boolean,
  noise: Noise,
): StressEpisode[] {
  const episodes =
    RECENT_STRESS_EPISODES[dayAge] ??
    [9.5, 14.5]
      .filter(() => noise.getBoolean(isWeekend ? 0.1 : 0.4))
      .map(hour => [
        hour + noise.getUniform(0, 1.5),
        noise.getUniform(25, 60),
        noise.getUniform(8, 17),
      ]);
  return episodes.map(([hour, durationMin, excessBpm]) => {
    const startMs = midnightMs + hour * HOUR_MS;
    return {startMs, endMs: startMs + durationMin * MINUTE_MS, excessBpm};
  });
}

export function planDay(
  {nowMs, utcOffsetMin}: AthleteOptions,
  dayAge: number,
): DayPlan {
  const noise = createNoise(`plan:${dayAge}`);
  const dayIndex = getLocalDayIndex(nowMs, utcOffsetMin) - dayAge;
  const midnightMs = dayIndex * DAY_MS - utcOffsetMin * MINUTE_MS;
  const getTimeMs = (hour: number): number =>
    midnightMs + Math.round(hour * 60) * MINUTE_MS;
  const weekday = new Date(dayIndex * DAY_MS).getUTCDay();
  const isWeekend = weekday === 0 || weekday === 6;

  // One hidden condition moves sleep, HRV and resting heart rate together.
  const condition =
    dayAge === 0
      ? 0.9
      : 0.6 * Math.sin(dayAge / 3.7 + 2) + noise.getNormal(0, 0.7);
  const season = Math.sin(dayAge / 58) - Math.min(dayAge, 730) / 365;
  const wakeHour =
    dayAge === 0 ? 6.9 : noise.getNormal(isWeekend ? 7.7 : 6.8, 0.2);
  const isLateNight = dayAge > 2 && noise.getBoolean(0.04);
  const sleepHours =
    7.7 +
    0.3 * condition +
    (dayAge === 0 ? -0.1 : noise.getNormal(0, 0.35)) -
    (isLateNight ? 2.2 : 0);
  // Today's night has always ended, however early the clock is.
  const wakeMs = Math.min(
    getTimeMs(wakeHour),
    Math.floor(nowMs / MINUTE_MS) * MINUTE_MS,
  );
  const napStartMs = getTimeMs(noise.getUniform(14, 14.5));
  const hasNap =
    dayAge === RECENT_NAP_DAY_AGE ||
    (dayAge > 2 && noise.getBoolean(isWeekend ? 0.25 : 0.02));

  return {
    dayAge,
    midnightMs,
    night: {
      startMs: wakeMs - Math.round(sleepHours * 60) * MINUTE_MS,
      endMs: wakeMs,
    },
    hrvMs: 58 + 2 * season + 4 * condition + noise.getNormal(0, 5),
    restingBpm:
      53 -
      0.7 * season -
      condition +
      (dayAge === 0 ? 0 : noise.getNormal(0, 1.6)),
    nap: hasNap
      ? {
          startMs: napStartMs,
          endMs: napStartMs + Math.round(noise.getUniform(20, 45)) * MINUTE_MS,
        }
      : null,
    workout: planWorkout(dayAge, weekday, noise),
    stressEpisodes: planStressEpisodes(dayAge, midnightMs, isWeekend, noise),
  };
}
