import uniqBy from 'lodash/uniqBy';
import {getTileAt, getTileKey, listTiles} from '../../../common/geometry/tiles';
import {POI_TILE_ZOOM} from '../../../common/schemas/pois';
import type {TileCoordinate} from '../../../common/schemas/position';
import type {PastTrack} from '../loops/pastTracks';

/** Each tile is a request, and the bounds of a workout that was resumed after a flight hold thousands. */
const MAX_BOUNDS_TILE_COUNT = 16;

/** The tiles of the track's bounds or, if those are too many, the tiles that contain its positions. */
export function listTrackTiles({
  bounds,
  positions,
}: Pick<PastTrack, 'bounds' | 'positions'>): TileCoordinate[] {
  const boundsTiles = listTiles(bounds, POI_TILE_ZOOM);
  return boundsTiles.length <= MAX_BOUNDS_TILE_COUNT
    ? boundsTiles
    : uniqBy(
        positions.map(position => getTileAt(position, POI_TILE_ZOOM)),
        getTileKey,
      );
}
