import meanBy from 'lodash/meanBy';
import type {StressPoint} from '../../models/dailyMetrics';
import type {ChartPoint} from '../charts/downsample';
import {
  MAX_STRESS_INTERVAL_GAP_MS,
  STRESS_BUCKET_MS,
} from '../scoring/constants';

/** A point is drawn as the mean of itself and this many points on each side. */
const SMOOTHING_RADIUS = 2;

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
      y: meanBy(
        segment.slice(
          Math.max(0, index - SMOOTHING_RADIUS),
          index + SMOOTHING_RADIUS + 1,
        ),
        neighbor => neighbor.stress,
      ),
    })),
    {x: segment[segment.length - 1].timeMs + STRESS_BUCKET_MS * 1.5, y: null},
  ]);
}
