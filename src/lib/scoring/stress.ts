import type {Baseline} from '../../models/baseline';
import type {
  DailyMetrics,
  StressInterval,
  StressPoint,
} from '../../models/dailyMetrics';
import type {DaySummary} from '../../models/daySummary';
import type {TimeInterval} from '../../models/healthRecords';
import {getDurationMs, getOverlapMs} from '../time/intervals';
import {
  convertZToScore,
  createBaseline,
  getStandardDeviation,
  getZScore,
} from './baseline';
import {
  DEVIATION_FLOORS,
  MAX_STRESS_INTERVAL_GAP_MS,
  MIN_BASELINE_DAY_COUNT,
  MIN_STRESS_BUCKET_COUNT,
  MIN_STRESS_INTERVAL_MS,
  SCORE_MIDPOINT,
  SCORE_POINTS_PER_DEVIATION,
  STRESS_BUCKET_MS,
  STRESS_THRESHOLDS,
} from './constants';
import {SeriesWindows} from './rollingWindow';

export type StressMetrics = Pick<
  DailyMetrics,
  'stress' | 'stressDayCount' | 'stressHeartRate' | 'stressIntervals'
>;

/** The points with a stress of `minStress` or more. Empty while the baseline is learning. */
export function listStressPoints(
  day: DaySummary,
  heartRate: DailyMetrics['stressHeartRate'],
  minStress = 0,
): StressPoint[] {
  const still = day.stillHeartRates.find(
    ({source}) => source === heartRate?.source,
  );
  if (!still || heartRate?.baseline.status !== 'ready') {
    return [];
  }
  const {mean, standardDeviation} = heartRate.baseline;
  const {bpms, bucketIndexes} = still;
  // Scores are rounded, so one reaches `minStress` from half a point below it.
  const minZScore =
    minStress > 0
      ? (minStress - 0.5 - SCORE_MIDPOINT) / SCORE_POINTS_PER_DEVIATION
      : -Infinity;
  const points: StressPoint[] = [];
  for (let index = 0, count = bpms.length; index < count; index++) {
    const zScore = (bpms[index] - mean) / standardDeviation;
    if (zScore >= minZScore) {
      points.push({
        timeMs: day.startMs + bucketIndexes[index] * STRESS_BUCKET_MS,
        stress: convertZToScore(zScore),
      });
    }
  }
  return points;
}

function findIntervalsFrom(
  points: readonly StressPoint[],
  threshold: number,
): TimeInterval[] {
  const intervals: TimeInterval[] = [];
  for (let index = 0, count = points.length; index < count; index++) {
    const {timeMs, stress} = points[index];
    if (stress < threshold) {
      continue;
    }
    const previous = intervals[intervals.length - 1];
    if (previous && timeMs - previous.endMs <= MAX_STRESS_INTERVAL_GAP_MS) {
      previous.endMs = timeMs + STRESS_BUCKET_MS;
    } else {
      intervals.push({startMs: timeMs, endMs: timeMs + STRESS_BUCKET_MS});
    }
  }
  return intervals.filter(
    interval => getDurationMs(interval) >= MIN_STRESS_INTERVAL_MS,
  );
}

/** A raised interval is `high` when it contains an interval at the high threshold. */
export function findStressIntervals(
  points: readonly StressPoint[],
): StressInterval[] {
  const raisedIntervals = findIntervalsFrom(points, STRESS_THRESHOLDS.raised);
  const highIntervals =
    raisedIntervals.length > 0
      ? findIntervalsFrom(points, STRESS_THRESHOLDS.high)
      : [];
  return raisedIntervals.map(interval => ({
    ...interval,
    level: highIntervals.some(high => getOverlapMs(high, interval) > 0)
      ? 'high'
      : 'raised',
  }));
}

export class StressScorer {
  private readonly means = new SeriesWindows();
  private readonly bucketCounts = new SeriesWindows();
  private readonly squaredDeviationSums = new SeriesWindows();

  addDay(dayIndex: number, day: DaySummary): void {
    for (const {
      source,
      bpms,
      mean,
      squaredDeviationSum,
    } of day.stillHeartRates) {
      if (bpms.length >= MIN_STRESS_BUCKET_COUNT) {
        this.means.addValue(source, dayIndex, mean);
        this.bucketCounts.addValue(source, dayIndex, bpms.length);
        this.squaredDeviationSums.addValue(
          source,
          dayIndex,
          squaredDeviationSum,
        );
      }
    }
  }

  /** Follows `addDay` for the same day. */
  scoreDay(dayIndex: number, day: DaySummary | undefined): StressMetrics {
    const source = this.means.selectKey(dayIndex);
    if (source === null) {
      return {
        stress: null,
        stressDayCount: 0,
        stressHeartRate: null,
        stressIntervals: [],
      };
    }
    const dayMeans = this.means.listValues(source, dayIndex);
    const baseline = createBaseline(
      dayMeans,
      MIN_BASELINE_DAY_COUNT,
      DEVIATION_FLOORS.heartRate,
    );
    const stressHeartRate = {
      source,
      baseline: this.poolBuckets(source, dayIndex, dayMeans, baseline.status),
    };
    const bucketCount =
      day?.stillHeartRates.find(still => still.source === source)?.bpms
        .length ?? 0;
    const isScored =
      baseline.status === 'ready' && bucketCount >= MIN_STRESS_BUCKET_COUNT;
    return {
      stress: isScored
        ? convertZToScore(
            getZScore({value: dayMeans[dayMeans.length - 1], baseline}),
          )
        : null,
      stressDayCount: dayMeans.length,
      stressHeartRate,
      stressIntervals: day
        ? findStressIntervals(
            listStressPoints(day, stressHeartRate, STRESS_THRESHOLDS.raised),
          )
        : [],
    };
  }

  /** The baseline of all buckets in the window, combined from each day's moments. */
  private poolBuckets(
    source: string,
    dayIndex: number,
    dayMeans: ArrayLike<number>,
    status: Baseline['status'],
  ): Baseline {
    const counts = this.bucketCounts.listValues(source, dayIndex);
    const deviationSums = this.squaredDeviationSums.listValues(
      source,
      dayIndex,
    );
    let sampleCount = 0;
    let mean = 0;
    let squaredDeviationSum = 0;
    for (let index = 0, dayCount = counts.length; index < dayCount; index++) {
      const count = counts[index];
      const difference = dayMeans[index] - mean;
      const meanShift = (difference * count) / (sampleCount + count);
      squaredDeviationSum +=
        deviationSums[index] + difference * meanShift * sampleCount;
      mean += meanShift;
      sampleCount += count;
    }
    const standardDeviation = getStandardDeviation(
      {mean, squaredDeviationSum, sampleCount},
      DEVIATION_FLOORS.heartRate,
    );
    return {mean, standardDeviation, squaredDeviationSum, sampleCount, status};
  }
}
