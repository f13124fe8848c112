import {getDistanceM} from '../../../common/geometry/distance';
import type {TimeInterval, TrackPoint} from '../../models/healthRecords';
import {SECOND_MS} from '../time/durations';

/** Staying within `STOP_RADIUS_M` for `MINIMUM_STOP_DURATION_S` counts as a pause. */
export const STOP_RADIUS_M = 5;
export const MINIMUM_STOP_DURATION_S = 20;
/** Most devices record nothing while paused; a gap crossed slower than this is a pause. */
const MINIMUM_MOVING_SPEED_MPS = STOP_RADIUS_M / MINIMUM_STOP_DURATION_S;

/** Finds the stops that the device did not mark as pauses. */
export function findStops(points: readonly TrackPoint[]): TimeInterval[] {
  const stops: TimeInterval[] = [];
  let anchor = points[0];
  for (let index = 1; index < points.length; index++) {
    const point = points[index];
    const distanceM = getDistanceM(anchor, point);
    if (distanceM <= STOP_RADIUS_M && index < points.length - 1) {
      continue;
    }
    const isStillStopped =
      distanceM <
      (MINIMUM_MOVING_SPEED_MPS * (point.timeMs - anchor.timeMs)) / SECOND_MS;
    const endMs = isStillStopped ? point.timeMs : points[index - 1].timeMs;
    if (endMs - anchor.timeMs >= MINIMUM_STOP_DURATION_S * SECOND_MS) {
      stops.push({startMs: anchor.timeMs, endMs});
    }
    anchor = point;
  }
  return stops;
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
