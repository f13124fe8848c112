import {
  WorkoutActivityType,
  WorkoutEventType,
  type WorkoutEvent,
  type WorkoutProxyTyped,
  type WorkoutRoute,
} from '@kingstinct/react-native-healthkit';
import sortBy from 'lodash/sortBy';
import type {
  Sport,
  TimeInterval,
  TrackPoint,
  WorkoutRecord,
} from '../../../models/healthRecords';
import type {Clock} from '../../../services/system';
import {readMetadata} from './readMetadata';
import {isLockError} from './withLockDetection';

const SPORTS_BY_ACTIVITY: Partial<Record<WorkoutActivityType, Sport>> = {
  [WorkoutActivityType.running]: 'run',
  [WorkoutActivityType.walking]: 'walk',
  [WorkoutActivityType.hiking]: 'walk',
  [WorkoutActivityType.cycling]: 'ride',
  [WorkoutActivityType.swimming]: 'swim',
};

/** A manual pause and an automatic one can overlap; the workout resumes when both have ended. */
function getPauses(
  events: readonly WorkoutEvent[],
  workoutEndMs: number,
): TimeInterval[] {
  const pauses: TimeInterval[] = [];
  let isManuallyPaused = false;
  let isMotionPaused = false;
  let pauseStartMs: number | null = null;
  for (const {type, startDate} of events) {
    if (type === WorkoutEventType.pause) {
      isManuallyPaused = true;
    } else if (type === WorkoutEventType.motionPaused) {
      isMotionPaused = true;
    } else if (type === WorkoutEventType.motionResumed) {
      isMotionPaused = false;
    } else if (type === WorkoutEventType.resume) {
      // Resuming by hand also ends an automatic pause.
      isManuallyPaused = false;
      isMotionPaused = false;
    }
    if (isManuallyPaused || isMotionPaused) {
      pauseStartMs ??= startDate.getTime();
    } else if (pauseStartMs !== null) {
      pauses.push({startMs: pauseStartMs, endMs: startDate.getTime()});
      pauseStartMs = null;
    }
  }
  if (pauseStartMs !== null && pauseStartMs < workoutEndMs) {
    pauses.push({startMs: pauseStartMs, endMs: workoutEndMs});
  }
  return pauses;
}

/** Core Location marks an invalid position or altitude with a negative accuracy. */
function getTrack(routes: readonly WorkoutRoute[]): TrackPoint[] {
  const points = routes
    .flatMap(route => route.locations)
    .filter(location => location.horizontalAccuracy >= 0)
    .map(location => ({
      lat: location.latitude,
      lon: location.longitude,
      timeMs: location.date.getTime(),
      elevationM: location.verticalAccuracy < 0 ? null : location.altitude,
    }));
  return sortBy(points, point => point.timeMs);
}

/** A route that cannot be read must not stop the import, so its workout arrives without a track. */
async function readRoutes(
  workout: WorkoutProxyTyped,
): Promise<readonly WorkoutRoute[]> {
  try {
    return await workout.getWorkoutRoutes();
  } catch (error) {
    if (isLockError(error)) {
      throw error;
    }
    return [];
  }
}

export async function convertWorkout(
  workout: WorkoutProxyTyped,
  clock: Clock,
): Promise<WorkoutRecord> {
  const endMs = workout.endDate.getTime();
  const events = sortBy(workout.events ?? [], event =>
    event.startDate.getTime(),
  );
  const pauses = getPauses(events, endMs);
  const lapTimesMs = events
    .filter(event => event.type === WorkoutEventType.lap)
    .map(event => event.endDate.getTime());
  const track = getTrack(await readRoutes(workout));
  // The library converts both the distance and the lap length to metres.
  return {
    ...readMetadata(workout, workout.startDate, clock),
    sport: SPORTS_BY_ACTIVITY[workout.workoutActivityType] ?? 'other',
    startMs: workout.startDate.getTime(),
    endMs,
    distanceM: workout.totalDistance?.quantity,
    poolLengthM: workout.metadata.HKLapLength?.quantity,
    pauses: pauses.length > 0 ? pauses : undefined,
    lapTimesMs: lapTimesMs.length > 0 ? lapTimesMs : undefined,
    track: track.length > 0 ? track : undefined,
  };
}
