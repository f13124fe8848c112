import type {Baseline} from '../../models/baseline';
import type {
  DailyMetrics,
  StressInterval,
  StressPoint,
} from '../../models/dailyMetrics';
import type {DaySummary, StillHeartRate} from '../../models/daySummary';
import type {TimeInterval} from '../../models/healthRecords';
import {getOverlapMs} from '../time/intervals';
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

/** Empty while the baseline is learning. */
export function listStressPoints(
  day: DaySummary,
  heartRate: DailyMetrics['stressHeartRate'],
): StressPoint[] {
  const still = day.stillHeartRates.find(
    ({source}) => source === heartRate?.source,
  );
  if (!still || heartRate?.baseline.status !== 'ready') {
    return [];
  }
  const {baseline} = heartRate;
  return still.bpms.map((value, index) => ({
    timeMs: day.startMs + still.bucketIndexes[index] * STRESS_BUCKET_MS,
    stress: convertZToScore(getZScore({value, baseline})),
  }));
}

type Buckets = Pick<StillHeartRate, 'bpms' | 'bucketIndexes'>;
type Distribution = Pick<Baseline, 'mean' | 'standardDeviation'>;

function findIntervalsFrom(
  minStress: number,
  dayStartMs: number,
  {bpms, bucketIndexes}: Buckets,
  {mean, standardDeviation}: Distribution,
): TimeInterval[] {
  // Scores are rounded, so one reaches `minStress` from half a point below it.
  const minBpm =
    mean +
    (standardDeviation * (minStress - 0.5 - SCORE_MIDPOINT)) /
      SCORE_POINTS_PER_DEVIATION;
  const intervals: TimeInterval[] = [];
  let startMs = 0;
  let endMs = -Infinity;
  const closeInterval = (): void => {
    if (endMs - startMs >= MIN_STRESS_INTERVAL_MS) {
      intervals.push({startMs, endMs});
    }
  };
  for (let index = 0, count = bpms.length; index < count; index++) {
    if (bpms[index] >= minBpm) {
      const timeMs = dayStartMs + bucketIndexes[index] * STRESS_BUCKET_MS;
      if (timeMs - endMs > MAX_STRESS_INTERVAL_GAP_MS) {
        closeInterval();
        startMs = timeMs;
      }
      endMs = timeMs + STRESS_BUCKET_MS;
    }
  }
  closeInterval();
  return intervals;
}

/** A raised interval is `high` when it contains an interval at the high threshold. */
export function findStressIntervals(
  dayStartMs: number,
  buckets: Buckets,
  baseline: Distribution,
): StressInterval[] {
  const raisedIntervals = findIntervalsFrom(
    STRESS_THRESHOLDS.raised,
    dayStartMs,
    buckets,
    baseline,
  );
  const highIntervals =
    raisedIntervals.length > 0
      ? findIntervalsFrom(STRESS_THRESHOLDS.high, dayStartMs, buckets, baseline)
      : [];
  return raisedIntervals.map(interval => ({
    startMs: interval.startMs,
    endMs: interval.endMs,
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
    const still =
      baseline.status === 'ready'
        ? day?.stillHeartRates.find(buckets => buckets.source === source)
        : undefined;
    const isScored = still && still.bpms.length >= MIN_STRESS_BUCKET_COUNT;
    return {
      stress: isScored
        ? convertZToScore(
            getZScore({value: dayMeans[dayMeans.length - 1], baseline}),
          )
        : null,
      stressDayCount: dayMeans.length,
      stressHeartRate,
      stressIntervals:
        day && still
          ? findStressIntervals(day.startMs, still, stressHeartRate.baseline)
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
