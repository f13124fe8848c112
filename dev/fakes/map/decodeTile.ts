import {VectorTile, type VectorTileFeature} from '@mapbox/vector-tile';
import maxBy from 'lodash/maxBy';
import Pbf from 'pbf';
import type {TileCoordinate} from '../../../common/schemas/position';
import type {Point} from './viewport';

export const TILE_EXTENT = 4096;

/** A place name at a point, or a street name along the straight line from `from` to `to`. */
export interface TileLabel {
  text: string;
  from: Point;
  to?: Point;
}

export interface DecodedTile {
  coordinate: TileCoordinate;
  /** Keyed by layer, or by `layer.class`; in tile units. */
  paths: Map<string, Path2D>;
  labels: TileLabel[];
}

function createStreetLabel(
  text: string,
  lines: Point[][],
): TileLabel | undefined {
  const segments = lines.flatMap(line =>
    line.slice(1).map((to, index) => ({text, from: line[index], to})),
  );
  return maxBy(segments, ({from, to}) =>
    Math.hypot(to.x - from.x, to.y - from.y),
  );
}

function addFeature(
  {paths, labels}: DecodedTile,
  layerName: string,
  feature: VectorTileFeature,
): void {
  const lines = feature.loadGeometry();
  const {name, class: className} = feature.properties;
  if (layerName === 'label') {
    labels.push({text: String(name), from: lines[0][0]});
    return;
  }
  const streetLabel = name ? createStreetLabel(String(name), lines) : undefined;
  if (streetLabel) {
    labels.push(streetLabel);
  }
  const key = className ? `${layerName}.${className}` : layerName;
  const path = paths.get(key) ?? new Path2D();
  paths.set(key, path);
  for (const line of lines) {
    path.moveTo(line[0].x, line[0].y);
    line.forEach(({x, y}) => path.lineTo(x, y));
  }
}

export function decodeTile(
  coordinate: TileCoordinate,
  dataBase64: string,
): DecodedTile {
  const bytes = Uint8Array.from(atob(dataBase64), character =>
    character.charCodeAt(0),
  );
  const tile: DecodedTile = {coordinate, paths: new Map(), labels: []};
  for (const [layerName, layer] of Object.entries(
    new VectorTile(new Pbf(bytes)).layers,
  )) {
    for (let index = 0; index < layer.length; index++) {
      addFeature(tile, layerName, layer.feature(index));
    }
  }
  return tile;
}
