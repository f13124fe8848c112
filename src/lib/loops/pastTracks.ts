import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';
import {getBounds, type Bounds} from '../../../common/geometry/bounds';
import {decodePolyline} from '../../../common/geometry/polyline';
import type {Position} from '../../../common/schemas/position';
import {
  routeSportSchema,
  type RouteSport,
} from '../../../common/schemas/routing';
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

const USUAL_SPORT_TRACK_COUNT = 30;

/** The most frequent sport among the first of `tracks`; running without a history. */
export function findUsualSport(tracks: readonly PastTrack[]): RouteSport {
  const trackCounts = countBy(
    tracks.slice(0, USUAL_SPORT_TRACK_COUNT),
    track => track.workout.sport,
  );
  return maxBy(routeSportSchema.options, sport => trackCounts[sport]) ?? 'run';
}
