import sortedIndexBy from 'lodash/sortedIndexBy';
import type {TrackPoint} from '../../models/healthRecords';
import type {HeartRatePoint, WorkoutDetail} from '../../models/workout';
import {SECOND_MS} from '../time/durations';

/** A heart-rate sample applies to the track points up to this long after it. */
const MAX_SAMPLE_AGE_MS = 30 * SECOND_MS;

function findBpm(
  points: readonly HeartRatePoint[],
  timeMs: number,
): number | null {
  const sample =
    points[
      sortedIndexBy(
        points,
        {timeMs: timeMs + 1, bpm: 0},
        point => point.timeMs,
      ) - 1
    ];
  return sample && timeMs - sample.timeMs <= MAX_SAMPLE_AGE_MS
    ? sample.bpm
    : null;
}

export function listTrackSamples({
  record,
  heartRatePoints,
}: WorkoutDetail): (TrackPoint & {bpm: number | null})[] {
  return (record.track ?? []).map(point => ({
    ...point,
    bpm: findBpm(heartRatePoints, point.timeMs),
  }));
}

/** The sport names of the FIT profile; GPX readers recognise the same words. */
export const ACTIVITY_TYPES = {
  run: 'running',
  walk: 'walking',
  ride: 'cycling',
  swim: 'swimming',
  other: 'generic',
} as const;
