import type {Sample, StillHeartRate} from '../../../models/daySummary';
import type {TimeInterval} from '../../../models/healthRecords';
import {getMean, getSquaredDeviationSum} from '../baseline';
import {STRESS_BUCKET_MS} from '../constants';
import {splitBySource} from './samples';

function findExcludedBuckets(
  day: TimeInterval,
  excludedIntervals: readonly TimeInterval[],
): Set<number> {
  const bucketIndexes = new Set<number>();
  for (const interval of excludedIntervals) {
    // An instant still excludes the bucket that it is in.
    const endMs = Math.min(
      day.endMs,
      Math.max(interval.endMs, interval.startMs + 1),
    );
    const firstIndex = Math.max(
      0,
      Math.floor((interval.startMs - day.startMs) / STRESS_BUCKET_MS),
    );
    for (
      let index = firstIndex;
      day.startMs + index * STRESS_BUCKET_MS < endMs;
      index++
    ) {
      bucketIndexes.add(index);
    }
  }
  return bucketIndexes;
}

/** Averages the day's samples by source and bucket, without the buckets that touch an excluded interval. */
export function summarizeStillHeartRates(
  day: TimeInterval,
  sortedSamples: readonly Sample[],
  excludedIntervals: readonly TimeInterval[],
): StillHeartRate[] {
  const excludedBuckets = findExcludedBuckets(day, excludedIntervals);
  return splitBySource(sortedSamples).flatMap(samples => {
    const bucketIndexes: number[] = [];
    const bpms: number[] = [];
    let index = 0;
    while (index < samples.length) {
      const firstIndex = index;
      const bucketIndex = Math.floor(
        (samples[index].startMs - day.startMs) / STRESS_BUCKET_MS,
      );
      const bucketEndMs = day.startMs + (bucketIndex + 1) * STRESS_BUCKET_MS;
      let sum = 0;
      while (index < samples.length && samples[index].startMs < bucketEndMs) {
        sum += samples[index++].value;
      }
      if (!excludedBuckets.has(bucketIndex)) {
        bucketIndexes.push(bucketIndex);
        bpms.push(Math.round((10 * sum) / (index - firstIndex)) / 10);
      }
    }
    const mean = getMean(bpms);
    return bpms.length === 0
      ? []
      : [
          {
            source: samples[0].source,
            bucketIndexes,
            bpms,
            mean,
            squaredDeviationSum: getSquaredDeviationSum(bpms, mean),
          },
        ];
  });
}
