import range from 'lodash/range';
import {getMean} from '../../src/lib/scoring/baseline';
import {HOUR_MS, MINUTE_MS} from '../../src/lib/time/durations';
import {getDurationMs} from '../../src/lib/time/intervals';
import type {
  HeartRateSample,
  HrvSample,
  SleepSample,
  SleepSampleStage,
} from '../../src/models/healthRecords';
import type {DayPlan} from './dayPlan';
import {createNoise, type Noise} from './noise';

export interface Device {
  source: string;
  utcOffsetMin: number;
}

export const BACKGROUND_SAMPLE_INTERVAL_MS = 5 * MINUTE_MS;
const HRV_SAMPLE_COUNT = 4;

/** Stages and minutes of one cycle: deep sleep shortens through the night and REM lengthens. */
function planCycle(
  cycleIndex: number,
  noise: Noise,
): [SleepSampleStage, number][] {
  return [
    ['core', noise.getUniform(16, 32)],
    ['deep', Math.max(0, 38 - 12 * cycleIndex) * noise.getUniform(0.7, 1.25)],
    ['core', noise.getUniform(18, 36)],
    ['rem', (11 + 6 * cycleIndex) * noise.getUniform(0.7, 1.3)],
    ['awake', noise.getBoolean(0.7) ? noise.getUniform(1, 8) : 0],
  ];
}

export function createSleepSamples(
  {dayAge, night, nap}: DayPlan,
  {source, utcOffsetMin}: Device,
): SleepSample[] {
  const noise = createNoise(`sleep:${dayAge}`);
  const samples: SleepSample[] = [];
  const addSample = (
    stage: SleepSampleStage,
    startMs: number,
    endMs: number,
  ): void => {
    samples.push({
      id: `sleep-${dayAge}-${samples.length}`,
      source,
      utcOffsetMin,
      stage,
      startMs,
      endMs,
    });
  };
  addSample(
    'inBed',
    night.startMs - Math.round(noise.getUniform(6, 18)) * MINUTE_MS,
    night.endMs,
  );
  let startMs = night.startMs;
  for (let cycleIndex = 0; startMs < night.endMs; cycleIndex++) {
    for (const [stage, durationMin] of planCycle(cycleIndex, noise)) {
      const endMs = Math.min(
        night.endMs,
        startMs + Math.round(durationMin) * MINUTE_MS,
      );
      if (endMs > startMs) {
        addSample(
          stage === 'awake' && endMs === night.endMs ? 'core' : stage,
          startMs,
          endMs,
        );
      }
      startMs = endMs;
    }
  }
  if (nap) {
    addSample('asleep', nap.startMs, nap.endMs);
  }
  return samples;
}

/** Shifts `values` so that their mean is `mean`, which lets a scenario aim at an exact recovery. */
function centerValues(values: number[], mean: number): number[] {
  const shift = mean - getMean(values);
  return values.map(value => value + shift);
}

export function createHrvSamples(
  {dayAge, night, hrvMs}: DayPlan,
  {source, utcOffsetMin}: Device,
): HrvSample[] {
  const noise = createNoise(`hrv:${dayAge}`);
  return centerValues(
    range(HRV_SAMPLE_COUNT).map(() => noise.getNormal(0, 4)),
    hrvMs,
  ).map((valueMs, index) => ({
    id: `hrv-${dayAge}-${index}`,
    source,
    utcOffsetMin,
    method: 'sdnn',
    timeMs:
      night.startMs +
      Math.round(((index + 0.5) * getDurationMs(night)) / HRV_SAMPLE_COUNT),
    valueMs,
  }));
}

export function createNightHeartRateSamples(
  {dayAge, night, restingBpm}: DayPlan,
  {source, utcOffsetMin}: Device,
): HeartRateSample[] {
  const noise = createNoise(`nightHeartRate:${dayAge}`);
  const timesMs = range(
    night.startMs,
    night.endMs,
    BACKGROUND_SAMPLE_INTERVAL_MS,
  );
  const curve = timesMs.map(
    timeMs =>
      7 * Math.exp((night.startMs - timeMs) / (2 * HOUR_MS)) +
      noise.getNormal(0, 1.5),
  );
  const id = `night-heart-rate-${dayAge}`;
  return centerValues(curve, restingBpm).map((bpm, index) => ({
    id,
    source,
    utcOffsetMin,
    timeMs: timesMs[index],
    bpm,
  }));
}
