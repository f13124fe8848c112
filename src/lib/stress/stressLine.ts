import type {StressPoint} from '../../models/dailyMetrics';
import type {ChartPoint} from '../charts/downsample';
import {
  MAX_STRESS_INTERVAL_GAP_MS,
  STRESS_BUCKET_MS,
} from '../scoring/constants';

/** The weights of a point and its neighbours; the middle one is the point's own. */
const SMOOTHING_WEIGHTS = [1, 2, 3, 2, 1];

function smoothStress(points: readonly StressPoint[], index: number): number {
  const firstIndex = index - (SMOOTHING_WEIGHTS.length - 1) / 2;
  let weightedSum = 0;
  let weightSum = 0;
  SMOOTHING_WEIGHTS.forEach((weight, offset) => {
    const point = points[firstIndex + offset];
    if (point) {
      weightedSum += weight * point.stress;
      weightSum += weight;
    }
  });
  return weightedSum / weightSum;
}

function splitAtGaps(points: readonly StressPoint[]): StressPoint[][] {
  const segments: StressPoint[][] = [];
  points.forEach((point, index) => {
    const isAfterGap =
      index === 0 ||
      point.timeMs - points[index - 1].timeMs - STRESS_BUCKET_MS >
        MAX_STRESS_INTERVAL_GAP_MS;
    if (isAfterGap) {
      segments.push([]);
    }
    segments[segments.length - 1].push(point);
  });
  return segments;
}

/** Smooths the day's buckets into a line, which breaks at each gap that would also end a stress interval. */
export function buildStressLine(points: readonly StressPoint[]): ChartPoint[] {
  return splitAtGaps(points).flatMap(segment => [
    {x: segment[0].timeMs - STRESS_BUCKET_MS / 2, y: null},
    ...segment.map(({timeMs}, index) => ({
      x: timeMs + STRESS_BUCKET_MS / 2,
      y: smoothStress(segment, index),
    })),
    {x: segment[segment.length - 1].timeMs + STRESS_BUCKET_MS * 1.5, y: null},
  ]);
}
