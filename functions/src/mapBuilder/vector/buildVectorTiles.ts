import GeoJsonVt from 'geojson-vt';
import {padBounds} from '../../../../common/geometry/boundsOperations';
import {MAX_ZOOM_BY_LAYER} from '../../../../common/schemas/mapTiles';
import {REGION_PADDING_M, type RegionManifest} from '../../mapStore/manifest';
import {vectorLayer} from '../../tiles/vectorLayer';
import type {BuildContext} from '../buildContext';
import {listPyramidTiles} from '../listPyramidTiles';
import {
  encodeVectorTile,
  VECTOR_TILE_EXTENT,
  type TileFeature,
} from './encodeVectorTile';
import {listVectorFeatures} from './listVectorFeatures';

/** In tile units. Low, because the flyover magnifies its tiles about eightfold. */
const SIMPLIFICATION_TOLERANCE = 1.2;

export function buildVectorTiles(
  {osm, writeTile}: BuildContext,
  manifest: RegionManifest,
): void {
  const index = new GeoJsonVt(
    {
      type: 'FeatureCollection',
      features: [
        ...listVectorFeatures(
          osm,
          padBounds(manifest.bounds, REGION_PADDING_M),
        ),
      ],
    },
    {
      extent: VECTOR_TILE_EXTENT,
      maxZoom: MAX_ZOOM_BY_LAYER.vector,
      indexMaxZoom: 0,
      tolerance: SIMPLIFICATION_TOLERANCE,
    },
  );
  for (const tile of listPyramidTiles(manifest, 'vector')) {
    const features = index.getTile(tile.zoom, tile.x, tile.y)?.features ?? [];
    const bytes = encodeVectorTile(features as TileFeature[], tile.zoom);
    if (bytes.length > 0) {
      writeTile(vectorLayer, tile, {bytes});
    }
  }
}
