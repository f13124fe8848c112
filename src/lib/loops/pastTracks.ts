import {getBounds, type Bounds} from '../../../common/geometry/bounds';
import {decodePolyline} from '../../../common/geometry/polyline';
import type {Position} from '../../../common/schemas/position';
import type {WorkoutSummary} from '../../models/workout';
import {mapInChunks} from '../async/mapInChunks';

/** A workout's simplified track. It is health data and never leaves the phone. */
export interface PastTrack {
  workout: WorkoutSummary;
  positions: Position[];
  bounds: Bounds;
}

export function decodePastTrack(workout: WorkoutSummary): PastTrack | null {
  const positions = decodePolyline(workout.overviewPolyline ?? '');
  return positions.length < 2
    ? null
    : {workout, positions, bounds: getBounds(positions)};
}

/** Keeps the order of `workouts` and omits those without a track. */
export async function decodePastTracks(
  workouts: readonly WorkoutSummary[],
): Promise<PastTrack[]> {
  const tracks = await mapInChunks(workouts, decodePastTrack);
  return tracks.filter(track => track !== null);
}
