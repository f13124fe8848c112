import {getBearingDeg} from '../../../common/geometry/bearing';
import {getDistanceM} from '../../../common/geometry/distance';
import {SECOND_MS} from '../time/durations';
import type {Motion, TimedPosition} from './guidanceState';

/** The course is measured over this distance, which exceeds ordinary GPS noise. */
const COURSE_BASELINE_M = 15;
/** A longer pause between fixes is an outage: a tunnel, or the app was not running. */
const MAX_FIX_INTERVAL_MS = 30 * SECOND_MS;
const OUTAGE_SPEED_MPS = 5;
const MIN_SPEED_SAMPLE_DISTANCE_M = 200;

export interface MotionUpdate {
  motion: Motion;
  /** The distance that this fix adds; after an outage, an upper estimate. */
  stepM: number;
}

export function updateMotion(
  motion: Motion | null,
  {lat, lon, timeMs}: TimedPosition,
): MotionUpdate {
  const fix = {lat, lon, timeMs};
  if (!motion) {
    return {
      motion: {
        anchor: fix,
        lastFixTimeMs: timeMs,
        courseDeg: null,
        movingDistanceM: 0,
        movingDurationMs: 0,
      },
      stepM: 0,
    };
  }
  const displacementM = getDistanceM(motion.anchor, fix);
  const intervalMs = timeMs - motion.lastFixTimeMs;
  // A negative interval means that the phone's clock was set back.
  if (intervalMs < 0 || intervalMs > MAX_FIX_INTERVAL_MS) {
    return {
      motion: {...motion, anchor: fix, lastFixTimeMs: timeMs, courseDeg: null},
      stepM: Math.max(
        displacementM,
        (intervalMs / SECOND_MS) * OUTAGE_SPEED_MPS,
      ),
    };
  }
  if (displacementM < COURSE_BASELINE_M) {
    return {motion: {...motion, lastFixTimeMs: timeMs}, stepM: 0};
  }
  const durationMs = timeMs - motion.anchor.timeMs;
  const isMoving = durationMs <= MAX_FIX_INTERVAL_MS;
  return {
    motion: {
      anchor: fix,
      lastFixTimeMs: timeMs,
      courseDeg: getBearingDeg(motion.anchor, fix),
      movingDistanceM: motion.movingDistanceM + (isMoving ? displacementM : 0),
      movingDurationMs: motion.movingDurationMs + (isMoving ? durationMs : 0),
    },
    stepM: displacementM,
  };
}

/** The average moving speed so far; null until enough distance is covered. */
export function getMovingSpeedMps(motion: Motion | null): number | null {
  return motion &&
    motion.movingDistanceM >= MIN_SPEED_SAMPLE_DISTANCE_M &&
    motion.movingDurationMs > 0
    ? motion.movingDistanceM / (motion.movingDurationMs / SECOND_MS)
    : null;
}
