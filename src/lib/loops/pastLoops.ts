import {getDistanceM} from '../../../common/geometry/distance';
import type {Position} from '../../../common/schemas/position';
import {
  LOOP_DISTANCE_TOLERANCE,
  type GenerateLoopsRequest,
} from '../../../common/schemas/routing';
import type {WorkoutRecord} from '../../models/healthRecords';
import type {RoutePath} from '../../models/route';
import {createRoutePath} from '../gpx/createRoutePath';
import {buildWorkoutTimeline} from '../workouts/workoutTimeline';
import type {PastTrack} from './pastTracks';

/** A past workout is a loop from the start if it began and ended this close to it. */
export const PAST_LOOP_START_RADIUS_M = 150;
const MAX_PAST_LOOP_COUNT = 3;

function isWithinTolerance(
  distanceM: number,
  targetDistanceM: number,
): boolean {
  return (
    Math.abs(distanceM - targetDistanceM) <=
    targetDistanceM * LOOP_DISTANCE_TOLERANCE
  );
}

function getConnectorLengthsM(
  positions: readonly Position[],
  start: Position,
): number[] {
  return [
    getDistanceM(start, positions[0]),
    getDistanceM(positions[positions.length - 1], start),
  ];
}

/** The workout ids of the first of `tracks` that answer `request`. */
export function findPastLoopIds(
  tracks: readonly PastTrack[],
  {start, sport, targetDistanceM}: GenerateLoopsRequest,
): string[] {
  return tracks
    .filter(({workout, positions}) => {
      if (workout.sport !== sport || workout.distanceM === null) {
        return false;
      }
      const [departureM, arrivalM] = getConnectorLengthsM(positions, start);
      return (
        Math.max(departureM, arrivalM) <= PAST_LOOP_START_RADIUS_M &&
        isWithinTolerance(
          departureM + workout.distanceM + arrivalM,
          targetDistanceM,
        )
      );
    })
    .slice(0, MAX_PAST_LOOP_COUNT)
    .map(({workout}) => workout.id);
}

/** The workout's track, joined to `start` at both ends. Null if that is not within tolerance. */
export function createPastLoopPath(
  record: WorkoutRecord,
  {start, targetDistanceM}: GenerateLoopsRequest,
): RoutePath | null {
  const {track} = buildWorkoutTimeline(record);
  if (!track) {
    return null;
  }
  const path = createRoutePath([start, ...track.points, start]);
  return isWithinTolerance(path.distanceM, targetDistanceM) ? path : null;
}
