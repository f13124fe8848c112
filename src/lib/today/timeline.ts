import clamp from 'lodash/clamp';
import type {DailyMetrics} from '../../models/dailyMetrics';
import type {TimeInterval} from '../../models/healthRecords';
import {DAY_MS, HOUR_MS} from '../time/durations';

/** The line runs at least this far past bedtime, so that a bedtime after midnight is on it. */
const MIN_AFTER_BEDTIME_MS = HOUR_MS;

export interface TimelineSegment {
  type: 'sleep' | 'workout' | 'plannedSleep';
  /** Fractions of the line, 0 to 1. */
  startRatio: number;
  endRatio: number;
}

export interface Timeline {
  segments: TimelineSegment[];
  nowRatio: number;
}

export function createTimeline(
  {night, naps, bedtimeMs}: Pick<DailyMetrics, 'night' | 'naps' | 'bedtimeMs'>,
  workouts: readonly TimeInterval[],
  dayStartMs: number,
  nowMs: number,
): Timeline {
  const lineEndMs = Math.max(
    dayStartMs + DAY_MS,
    (bedtimeMs ?? 0) + MIN_AFTER_BEDTIME_MS,
  );

  function getRatio(timeMs: number): number {
    return clamp((timeMs - dayStartMs) / (lineEndMs - dayStartMs), 0, 1);
  }
  function createSegments(
    type: TimelineSegment['type'],
    intervals: readonly TimeInterval[],
  ): TimelineSegment[] {
    return intervals
      .map(({startMs, endMs}) => ({
        type,
        startRatio: getRatio(startMs),
        endRatio: getRatio(endMs),
      }))
      .filter(segment => segment.endRatio > segment.startRatio);
  }

  return {
    nowRatio: getRatio(nowMs),
    segments: [
      ...createSegments(
        'plannedSleep',
        bedtimeMs === null ? [] : [{startMs: bedtimeMs, endMs: lineEndMs}],
      ),
      ...createSegments('sleep', night ? [night, ...naps] : naps),
      ...createSegments('workout', workouts),
    ],
  };
}
