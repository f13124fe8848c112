import {getBounds} from '../../../common/geometry/bounds';
import {
  intersectsBounds,
  padBounds,
} from '../../../common/geometry/boundsOperations';
import {decodePolyline} from '../../../common/geometry/polyline';
import type {Position} from '../../../common/schemas/position';
import type {RoutePath} from '../../models/route';
import {COVERAGE_CELL_SIZE_M, CoverageGrid} from './coverageGrid';
import type {PastTrack} from './pastTracks';

/** Keeps every line's neighbouring cells inside the grid. */
const GRID_PADDING_M = 6 * COVERAGE_CELL_SIZE_M;

export interface LoopCandidate {
  /** Becomes the route's id when the loop is saved. */
  id: string;
  path: RoutePath;
}

export interface MeasuredCandidate extends LoopCandidate {
  positions: Position[];
  /** The share of the loop's length that runs along past tracks. */
  overlapRatio: number;
}

export function measureCandidates(
  candidates: readonly LoopCandidate[],
  tracks: readonly PastTrack[],
): MeasuredCandidate[] {
  if (candidates.length === 0) {
    return [];
  }
  const lines = candidates.map(({path}) => decodePolyline(path.polyline));
  const corners = lines.map(getBounds).flatMap(({west, south, east, north}) => [
    {lat: south, lon: west},
    {lat: north, lon: east},
  ]);
  const grid = new CoverageGrid(padBounds(getBounds(corners), GRID_PADDING_M));
  for (const track of tracks) {
    if (intersectsBounds(track.bounds, grid.bounds)) {
      grid.addTrack(track.positions);
    }
  }
  return candidates.map((candidate, index) => ({
    ...candidate,
    positions: lines[index],
    overlapRatio: grid.getOverlapRatio(lines[index], candidate.path.distanceM),
  }));
}
