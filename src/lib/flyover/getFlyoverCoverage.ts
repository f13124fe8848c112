import {getBounds, type Bounds} from '../../../common/geometry/bounds';
import {padBounds} from '../../../common/geometry/boundsOperations';
import {getTileAt, listTiles} from '../../../common/geometry/tiles';
import {
  MAX_ZOOM_BY_LAYER,
  MIN_MAP_TILE_ZOOM,
} from '../../../common/schemas/mapTiles';
import type {Position} from '../../../common/schemas/position';
import type {FlyoverCoverage} from './protocol';

/** The widest that fits at a zoom is used. */
const DETAIL_PADDINGS_M = [3000, 2000, 1000];
const HORIZON_PADDING_M = 6000;
const HORIZON_ZOOM_OFFSET = 3;
/** Bounds the download: a longer track gets a lower zoom. */
export const MAX_DETAIL_TILE_COUNT = 9;

function countTiles({west, south, east, north}: Bounds, zoom: number): number {
  const first = getTileAt({lat: north, lon: west}, zoom);
  const last = getTileAt({lat: south, lon: east}, zoom);
  return (last.x - first.x + 1) * (last.y - first.y + 1);
}

/**
 * The tiles to request. They depend on the track's bounding box alone, so they do not reveal its
 * course. Null for a track that is too large at every zoom.
 */
export function getFlyoverCoverage(
  positions: readonly Position[],
): FlyoverCoverage | null {
  const trackBounds = getBounds(positions);
  for (
    let zoom = MAX_ZOOM_BY_LAYER.terrain;
    zoom >= MIN_MAP_TILE_ZOOM;
    zoom--
  ) {
    const bounds = DETAIL_PADDINGS_M.map(paddingM =>
      padBounds(trackBounds, paddingM),
    ).find(candidate => countTiles(candidate, zoom) <= MAX_DETAIL_TILE_COUNT);
    if (bounds) {
      const horizonZoom = zoom - HORIZON_ZOOM_OFFSET;
      const horizon =
        horizonZoom >= MIN_MAP_TILE_ZOOM
          ? listTiles(padBounds(trackBounds, HORIZON_PADDING_M), horizonZoom)
          : [];
      return {detail: listTiles(bounds, zoom), horizon};
    }
  }
  return null;
}
