import {getDistanceM} from '../../../common/geometry/distance';
import type {TimeInterval, TrackPoint} from '../../models/healthRecords';
import {SECOND_MS} from '../time/durations';

/** Staying within `STOP_RADIUS_M` for `MIN_STOP_DURATION_S` counts as a pause. */
export const STOP_RADIUS_M = 5;
export const MIN_STOP_DURATION_S = 20;
/** Faster steps at either end of a stop are the arrival and the departure. */
const MAX_DRIFT_SPEED_MPS = 1;

function getSpeedMps(from: TrackPoint, to: TrackPoint): number {
  return (getDistanceM(from, to) * SECOND_MS) / (to.timeMs - from.timeMs);
}

function trimStop(points: readonly TrackPoint[]): TimeInterval {
  let start = 0;
  let end = points.length - 1;
  while (
    start < end &&
    getSpeedMps(points[start], points[start + 1]) > MAX_DRIFT_SPEED_MPS
  ) {
    start++;
  }
  while (
    end > start &&
    getSpeedMps(points[end - 1], points[end]) > MAX_DRIFT_SPEED_MPS
  ) {
    end--;
  }
  return {startMs: points[start].timeMs, endMs: points[end].timeMs};
}

/** Finds the stops that the device did not mark as pauses. */
export function findStops(points: readonly TrackPoint[]): TimeInterval[] {
  const stops: TimeInterval[] = [];
  let anchorIndex = 0;
  for (let index = 1; index < points.length; index++) {
    const anchor = points[anchorIndex];
    if (
      index < points.length - 1 &&
      getDistanceM(anchor, points[index]) <= STOP_RADIUS_M
    ) {
      continue;
    }
    if (
      points[index].timeMs - anchor.timeMs >=
      MIN_STOP_DURATION_S * SECOND_MS
    ) {
      // Many devices record nothing while stopped, so the first fix outside the radius may end the stop.
      const isSlowExit =
        getSpeedMps(anchor, points[index]) <
        STOP_RADIUS_M / MIN_STOP_DURATION_S;
      stops.push(
        trimStop(points.slice(anchorIndex, isSlowExit ? index + 1 : index)),
      );
    }
    anchorIndex = index;
  }
  return stops.filter(
    stop => stop.endMs - stop.startMs >= MIN_STOP_DURATION_S * SECOND_MS,
  );
}

/** Clips `pauses` to `workout`, sorts them and merges those that overlap. */
export function normalizePauses(
  workout: TimeInterval,
  pauses: readonly TimeInterval[],
): TimeInterval[] {
  const merged: TimeInterval[] = [];
  for (const pause of [...pauses].sort((a, b) => a.startMs - b.startMs)) {
    const startMs = Math.max(pause.startMs, workout.startMs);
    const endMs = Math.min(pause.endMs, workout.endMs);
    const previous = merged[merged.length - 1];
    if (previous && startMs <= previous.endMs) {
      previous.endMs = Math.max(previous.endMs, endMs);
    } else if (endMs > startMs) {
      merged.push({startMs, endMs});
    }
  }
  return merged;
}

/**
 * Converts ascending instants to seconds of moving time since `startMs`.
 * `pauses` must come from `normalizePauses`.
 */
export function getMovingTimesS(
  timesMs: ArrayLike<number>,
  startMs: number,
  pauses: readonly TimeInterval[],
): Float64Array {
  const movingTimesS = new Float64Array(timesMs.length);
  let pauseIndex = 0;
  let pausedMs = 0;
  for (let index = 0; index < timesMs.length; index++) {
    const timeMs = timesMs[index];
    while (pauseIndex < pauses.length && pauses[pauseIndex].endMs <= timeMs) {
      pausedMs += pauses[pauseIndex].endMs - pauses[pauseIndex].startMs;
      pauseIndex++;
    }
    const clockMs =
      pauseIndex < pauses.length
        ? Math.min(timeMs, pauses[pauseIndex].startMs)
        : timeMs;
    movingTimesS[index] = Math.max(0, clockMs - startMs - pausedMs) / SECOND_MS;
  }
  return movingTimesS;
}
