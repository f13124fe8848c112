import range from 'lodash/range';
import uniqBy from 'lodash/uniqBy';
import {
  getIntersection,
  padBounds,
} from '../../../common/geometry/boundsOperations';
import {
  getTileBounds,
  getTileKey,
  listTiles,
} from '../../../common/geometry/tiles';
import {
  MAX_ZOOM_BY_LAYER,
  MIN_MAP_TILE_ZOOM,
  type MapTileLayer,
} from '../../../common/schemas/mapTiles';
import type {TileCoordinate} from '../../../common/schemas/position';
import {REGION_PADDING_M, type RegionManifest} from '../mapStore/manifest';

/**
 * The tiles of `layer` on and around the region's streets, lowest zoom first. Their number
 * follows the covered area, not the bounds, which one remote island can make arbitrarily large.
 */
export function listPyramidTiles(
  manifest: RegionManifest,
  layer: MapTileLayer,
): TileCoordinate[] {
  const coveredBounds = Object.keys(manifest.nodeCounts)
    .sort()
    .map(tileKey => {
      const [zoom, x, y] = tileKey.split('-').map(Number);
      return padBounds(
        getIntersection(getTileBounds({zoom, x, y}), manifest.bounds),
        REGION_PADDING_M,
      );
    });
  return range(MIN_MAP_TILE_ZOOM, MAX_ZOOM_BY_LAYER[layer] + 1).flatMap(zoom =>
    uniqBy(
      coveredBounds.flatMap(bounds => listTiles(bounds, zoom)),
      getTileKey,
    ),
  );
}
