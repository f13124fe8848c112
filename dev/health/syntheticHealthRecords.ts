import minBy from 'lodash/minBy';
import range from 'lodash/range';
import {
  createBaseline,
  getZScore,
  replaceComparedValue,
  type DeviationFloor,
} from '../../src/lib/scoring/baseline';
import {
  BASELINE_WINDOW_DAY_COUNT,
  DEVIATION_FLOORS,
  MIN_BASELINE_DAY_COUNT,
  SCORE_MIDPOINT,
  SCORE_POINTS_PER_DEVIATION,
} from '../../src/lib/scoring/constants';
import {APPLE_WATCH_SOURCE} from '../../src/lib/sources/getSourceName';
import {HOUR_MS} from '../../src/lib/time/durations';
import type {HealthRecords} from '../../src/models/healthRecords';
import {planDay, type AthleteOptions, type DayPlan} from './dayPlan';
import {
  createBloodPressureRecords,
  createDaytimeRecords,
} from './daytimeRecords';
import {
  createHrvSamples,
  createNightHeartRateSamples,
  createSleepSamples,
} from './nightRecords';
import {createWorkout} from './workoutRecords';

const NEW_DEVICE_SOURCE = 'com.ouraring.oura';
const STORE_RESTING_EXCESS_BPM = 3;

export interface Athlete extends AthleteOptions {
  /** Today's HRV and resting heart rate are solved so that recovery is this. */
  todayRecovery: number;
  /** The days, today included, that a second device has recorded in place of the first. */
  newDeviceDayCount: number;
}

function solveToday(athlete: Athlete): DayPlan {
  const plans = range(
    Math.min(athlete.dayCount, BASELINE_WINDOW_DAY_COUNT),
  ).map(dayAge => planDay(athlete, dayAge));
  if (plans.length < MIN_BASELINE_DAY_COUNT) {
    return plans[0];
  }
  const solveValue = (
    field: 'hrvMs' | 'restingBpm',
    floor: DeviationFloor,
    zScore: number,
  ): number => {
    const baseline = createBaseline(
      plans.map(plan => plan[field]),
      MIN_BASELINE_DAY_COUNT,
      floor,
    );
    const candidates = range(-3, 3, 0.005).map(deviation =>
      replaceComparedValue(
        {value: plans[0][field], baseline},
        baseline.mean + deviation * baseline.standardDeviation,
        floor,
      ),
    );
    return (
      minBy(candidates, candidate => Math.abs(getZScore(candidate) - zScore))
        ?.value ?? baseline.mean
    );
  };
  const zDifference =
    (athlete.todayRecovery - SCORE_MIDPOINT) / SCORE_POINTS_PER_DEVIATION;
  return {
    ...plans[0],
    hrvMs: solveValue('hrvMs', DEVIATION_FLOORS.hrv, 0.7 * zDifference),
    restingBpm: solveValue(
      'restingBpm',
      DEVIATION_FLOORS.heartRate,
      -0.3 * zDifference,
    ),
  };
}

/** The records from the night that ends `dayAge` days before today until the next night, future ones included. */
export function createDayRecords(
  athlete: Athlete,
  dayAge: number,
): HealthRecords {
  const {utcOffsetMin, loops} = athlete;
  const plan = dayAge === 0 ? solveToday(athlete) : planDay(athlete, dayAge);
  const device = {
    source:
      dayAge < athlete.newDeviceDayCount
        ? NEW_DEVICE_SOURCE
        : APPLE_WATCH_SOURCE,
    utcOffsetMin,
  };
  const nextNightStartMs =
    dayAge === 0
      ? plan.midnightMs + 24 * HOUR_MS
      : planDay(athlete, dayAge - 1).night.startMs;
  const workout =
    plan.workout &&
    createWorkout(
      `workout-${dayAge}`,
      plan.workout,
      plan.midnightMs,
      loops,
      device,
    );
  const daytime = createDaytimeRecords(
    plan,
    nextNightStartMs,
    workout?.record ?? null,
    device,
  );
  return {
    sleepSamples: createSleepSamples(plan, device),
    hrvSamples: createHrvSamples(plan, device),
    heartRateSamples: createNightHeartRateSamples(plan, device).concat(
      daytime.heartRates,
      workout?.heartRates ?? [],
    ),
    restingHeartRateSamples: [
      {
        id: `resting-heart-rate-${dayAge}`,
        ...device,
        timeMs: plan.night.endMs,
        bpm: Math.round(plan.restingBpm + STORE_RESTING_EXCESS_BPM),
      },
    ],
    stepSamples: daytime.steps,
    workouts: workout ? [workout.record] : [],
    bloodPressureReadings: createBloodPressureRecords(plan, utcOffsetMin),
  };
}
