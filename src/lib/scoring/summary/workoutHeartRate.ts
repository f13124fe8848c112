import maxBy from 'lodash/maxBy';
import round from 'lodash/round';
import type {Sample, WorkoutHeartRate} from '../../../models/daySummary';
import type {TimeInterval, WorkoutRecord} from '../../../models/healthRecords';
import {SECOND_MS} from '../../time/durations';
import {getDurationMs, getOverlapMs} from '../../time/intervals';
import {
  MAX_HEART_RATE_HOLD_MS,
  PEAK_HEART_RATE_DURATION_MS,
} from '../constants';
import {sliceSamples, splitBySource} from './samples';

const MIN_SAMPLE_COUNT = 2;

type WorkoutTiming = Pick<
  WorkoutRecord,
  'source' | 'startMs' | 'endMs' | 'pauses'
>;

interface HeartRateSpan extends TimeInterval {
  bpm: number;
}

/** The samples of the source that has most of them in the workout; the workout's own source wins a tie. */
export function selectWorkoutSamples(
  workout: WorkoutTiming,
  sortedSamples: readonly Sample[],
): Sample[] {
  const samples = maxBy(
    splitBySource(sliceSamples(sortedSamples, workout)),
    candidate =>
      candidate.length + (candidate[0].source === workout.source ? 0.5 : 0),
  );
  return samples && samples.length >= MIN_SAMPLE_COUNT ? samples : [];
}

/** Each sample holds until the next; the first also covers a short lead from the workout's start. */
function buildSpans(
  workout: WorkoutTiming,
  samples: readonly Sample[],
): HeartRateSpan[] {
  const isLeadShort =
    samples[0].startMs - workout.startMs <= MAX_HEART_RATE_HOLD_MS;
  return samples.map(({startMs, value}, index) => ({
    startMs: index === 0 && isLeadShort ? workout.startMs : startMs,
    endMs: Math.min(
      samples[index + 1]?.startMs ?? workout.endMs,
      startMs + MAX_HEART_RATE_HOLD_MS,
    ),
    bpm: Math.round(value),
  }));
}

/** The highest mean over 30 s of covered time; over all of it, when there is less. */
function findPeakBpm(spans: readonly HeartRateSpan[]): number {
  let peakBpm = 0;
  let firstIndex = 0;
  let windowMs = 0;
  let weightedSum = 0;
  for (let index = 0; index < spans.length; index++) {
    const durationMs = getDurationMs(spans[index]);
    windowMs += durationMs;
    weightedSum += durationMs * spans[index].bpm;
    while (
      windowMs - getDurationMs(spans[firstIndex]) >=
      PEAK_HEART_RATE_DURATION_MS
    ) {
      const firstMs = getDurationMs(spans[firstIndex]);
      windowMs -= firstMs;
      weightedSum -= firstMs * spans[firstIndex++].bpm;
    }
    const excessMs = windowMs - PEAK_HEART_RATE_DURATION_MS;
    if (excessMs >= 0) {
      peakBpm = Math.max(
        peakBpm,
        (weightedSum - excessMs * spans[firstIndex].bpm) /
          PEAK_HEART_RATE_DURATION_MS,
      );
    }
  }
  return Math.round(peakBpm || weightedSum / windowMs);
}

function getActiveMs(
  span: TimeInterval,
  pauses: readonly TimeInterval[],
): number {
  let activeMs = getDurationMs(span);
  for (let index = 0; index < pauses.length; index++) {
    activeMs -= Math.max(0, getOverlapMs(span, pauses[index]));
  }
  return Math.max(0, activeMs);
}

/** Null for a workout without heart rate. Pauses count towards the peak only. */
export function summarizeWorkoutHeartRate(
  workout: WorkoutTiming,
  sortedSamples: readonly Sample[],
): WorkoutHeartRate | null {
  const samples = selectWorkoutSamples(workout, sortedSamples);
  if (samples.length === 0) {
    return null;
  }
  const spans = buildSpans(workout, samples);
  const pauses = workout.pauses ?? [];
  const minBpm = spans.reduce(
    (lowest, {bpm}) => Math.min(lowest, bpm),
    Infinity,
  );
  const durationsMs: number[] = [];
  let totalMs = 0;
  let weightedSum = 0;
  for (let index = 0; index < spans.length; index++) {
    const {bpm} = spans[index];
    const activeMs = getActiveMs(spans[index], pauses);
    durationsMs[bpm - minBpm] = (durationsMs[bpm - minBpm] ?? 0) + activeMs;
    totalMs += activeMs;
    weightedSum += activeMs * bpm;
  }
  if (totalMs === 0) {
    return null;
  }
  return {
    source: samples[0].source,
    averageBpm: Math.round(weightedSum / totalMs),
    peakBpm: findPeakBpm(spans),
    minBpm,
    durationsS: Array.from(durationsMs, durationMs =>
      round((durationMs ?? 0) / SECOND_MS, 1),
    ),
  };
}
