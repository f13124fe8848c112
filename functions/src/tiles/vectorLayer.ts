import {VectorTile, type VectorTileFeature} from '@mapbox/vector-tile';
import {fromVectorTileJs, type VectorTileLayerLike} from '@maplibre/vt-pbf';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import times from 'lodash/times';
import Pbf from 'pbf';
import type {TileLayer} from '../mapStore/tileLayer';

/** Encoded Mapbox Vector Tiles, ready to serve. */
export const vectorLayer: TileLayer<{bytes: Uint8Array}, Uint8Array> = {
  name: 'vector',
  load: ({bytes}) => bytes,
  memoryFactor: 1,
};

/** Combines the tiles that several regions hold for one coordinate, layer by layer. */
export function mergeVectorTiles(tiles: Uint8Array[]): Uint8Array {
  if (tiles.length === 1) {
    return tiles[0];
  }
  const layersByName = groupBy(
    tiles.flatMap(bytes =>
      Object.values(new VectorTile(new Pbf(bytes)).layers),
    ),
    'name',
  );
  const mergedLayers = mapValues(
    layersByName,
    (layers, name): VectorTileLayerLike => {
      const features: VectorTileFeature[] = layers.flatMap(layer =>
        times(layer.length, index => layer.feature(index)),
      );
      return {
        name,
        version: layers[0].version,
        extent: layers[0].extent,
        length: features.length,
        feature: index => features[index],
      };
    },
  );
  return fromVectorTileJs({layers: mergedLayers});
}
