import range from 'lodash/range';
import {HOUR_MS, MINUTE_MS} from '../../src/lib/time/durations';
import {getDurationMs} from '../../src/lib/time/intervals';
import type {
  BloodPressureRecord,
  HeartRateSample,
  StepSample,
  TimeInterval,
  WorkoutRecord,
} from '../../src/models/healthRecords';
import type {DayPlan} from './dayPlan';
import {BACKGROUND_SAMPLE_INTERVAL_MS, type Device} from './nightRecords';
import {createNoise} from './noise';

const CUFF_SOURCE = 'com.omronhealthcare.omronconnect';
const INVALID_READING_DAY_AGE = 5;
const STEPS_PER_MINUTE = {
  run: 168,
  walk: 112,
  ride: 0,
  swim: 0,
  other: 0,
  errand: 70,
};

function containsTime(interval: TimeInterval | null, timeMs: number): boolean {
  return (
    interval !== null && timeMs >= interval.startMs && timeMs <= interval.endMs
  );
}

/** Heart rate and steps from waking until `nextNightStartMs`, apart from the workout's heart rate. */
export function createDaytimeRecords(
  plan: DayPlan,
  nextNightStartMs: number,
  workout: WorkoutRecord | null,
  {source, utcOffsetMin}: Device,
): {heartRates: HeartRateSample[]; steps: StepSample[]} {
  const {dayAge, midnightMs, night, restingBpm} = plan;
  const noise = createNoise(`daytime:${dayAge}`);
  const heartRates: HeartRateSample[] = [];
  const steps: StepSample[] = [];
  const addSteps = (interval: TimeInterval, stepsPerMinute: number): void => {
    const count = Math.round(
      (stepsPerMinute * getDurationMs(interval)) / MINUTE_MS,
    );
    steps.push({
      id: `steps-${dayAge}-${steps.length}`,
      source,
      utcOffsetMin,
      startMs: interval.startMs,
      endMs: interval.endMs,
      count,
    });
  };
  const firstMs =
    (Math.floor(night.endMs / BACKGROUND_SAMPLE_INTERVAL_MS) + 1) *
      BACKGROUND_SAMPLE_INTERVAL_MS +
    MINUTE_MS;
  const id = `day-heart-rate-${dayAge}`;
  const stillBpm =
    40 + restingBpm / 2 + noise.getNormal(0, dayAge < 2 ? 0 : 1.2);
  let driftBpm = 0;
  let isWalking = true;

  for (const timeMs of range(
    firstMs,
    nextNightStartMs,
    BACKGROUND_SAMPLE_INTERVAL_MS,
  )) {
    if (containsTime(workout, timeMs)) {
      continue;
    }
    const episode = plan.stressEpisodes.find(interval =>
      containsTime(interval, timeMs),
    );
    const isNapping = containsTime(plan.nap, timeMs);
    isWalking &&= !episode && !isNapping;
    if (isWalking) {
      addSteps(
        {startMs: timeMs, endMs: timeMs + 3 * MINUTE_MS},
        STEPS_PER_MINUTE.errand * noise.getUniform(0.4, 1.4),
      );
    }
    driftBpm = 0.7 * driftBpm + noise.getNormal(0, 1.7);
    const circadianBpm =
      2.5 * Math.sin((((timeMs - midnightMs) / HOUR_MS - 8.5) / 12) * Math.PI);
    const afterWorkoutBpm =
      workout && timeMs > workout.endMs
        ? 22 * Math.exp((workout.endMs - timeMs) / (20 * MINUTE_MS))
        : 0;
    const activityBpm = isWalking ? 22 : (episode?.excessBpm ?? 0);
    const bpm = isNapping
      ? restingBpm + 5
      : stillBpm + circadianBpm + afterWorkoutBpm + activityBpm;
    heartRates.push({
      id,
      source,
      utcOffsetMin,
      timeMs,
      bpm: Math.round(bpm + driftBpm),
    });
    isWalking = noise.getBoolean(isWalking ? 0.45 : 0.09);
  }
  if (workout && STEPS_PER_MINUTE[workout.sport] > 0) {
    addSteps(workout, STEPS_PER_MINUTE[workout.sport]);
  }
  return {heartRates, steps};
}

export function createBloodPressureRecords(
  {dayAge, midnightMs, night}: DayPlan,
  utcOffsetMin: number,
): BloodPressureRecord[] {
  const noise = createNoise(`bloodPressure:${dayAge}`);
  const trendMmHg = Math.min(dayAge, 365) / 70;
  const readings = [
    {
      timeMs: night.endMs + 15 * MINUTE_MS,
      systolic: 123,
      diastolic: 79,
      probability: 0.8,
    },
    {
      timeMs: midnightMs + 21 * HOUR_MS,
      systolic: 118,
      diastolic: 75,
      probability: 0.6,
    },
  ]
    .filter(({probability}) => noise.getBoolean(probability) || dayAge < 2)
    .map(({timeMs, systolic, diastolic}) => {
      const deviationMmHg = trendMmHg + noise.getNormal(0, 4.5);
      return {
        timeMs: timeMs + Math.round(noise.getUniform(0, 20)) * MINUTE_MS,
        systolic: Math.round(systolic + deviationMmHg),
        diastolic: Math.round(
          diastolic + 0.5 * deviationMmHg + noise.getNormal(0, 2.2),
        ),
      };
    });
  if (dayAge === INVALID_READING_DAY_AGE) {
    readings.push({
      timeMs: midnightMs + 20.5 * HOUR_MS,
      systolic: 76,
      diastolic: 121,
    });
  }
  return readings.map((reading, index) => ({
    id: `blood-pressure-${dayAge}-${index}`,
    source: CUFF_SOURCE,
    utcOffsetMin,
    ...reading,
  }));
}
