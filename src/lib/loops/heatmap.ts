import type {Position} from '../../../common/schemas/position';
import type {Sport} from '../../models/healthRecords';
import type {PastTrack} from './pastTracks';

/** Cells of 0.001°, about 100 m. */
const CELLS_PER_DEGREE = 1000;
/** Translucent lines look opaque once this many overlap. */
const SATURATING_TRACK_COUNT = 8;

export interface HeatmapFilter {
  sport: Sport | null;
  year: number | null;
}

export function getTrackYear({workout}: PastTrack): number {
  return Number(workout.date.slice(0, 4));
}

export function filterTracks(
  tracks: readonly PastTrack[],
  {sport, year}: HeatmapFilter,
): PastTrack[] {
  return tracks.filter(
    track =>
      (sport === null || track.workout.sport === sport) &&
      (year === null || getTrackYear(track) === year),
  );
}

function getCellKey({lat, lon}: Position): number {
  return (
    Math.round(lat * CELLS_PER_DEGREE) * 360 * CELLS_PER_DEGREE +
    Math.round(lon * CELLS_PER_DEGREE)
  );
}

/**
 * Omits the tracks whose every point lies where earlier tracks already look
 * opaque. Each track is a native polyline, and most histories repeat a few routes.
 */
export function omitSaturatedTracks(tracks: readonly PastTrack[]): PastTrack[] {
  const trackCountsByCell = new Map<number, number>();
  const isSaturated = (position: Position): boolean =>
    (trackCountsByCell.get(getCellKey(position)) ?? 0) >=
    SATURATING_TRACK_COUNT;
  const keptTracks: PastTrack[] = [];
  for (const track of tracks) {
    if (track.positions.every(isSaturated)) {
      continue;
    }
    keptTracks.push(track);
    for (const cellKey of new Set(track.positions.map(getCellKey))) {
      trackCountsByCell.set(cellKey, (trackCountsByCell.get(cellKey) ?? 0) + 1);
    }
  }
  return keptTracks;
}
