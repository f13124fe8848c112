import path from 'node:path';
import {getTileKey} from '../../../common/geometry/tiles';
import type {TileCoordinate} from '../../../common/schemas/position';

/** One kind of tile. The builder writes `Stored`; the store caches and returns `Loaded`. */
export interface TileLayer<Stored extends object, Loaded = Stored> {
  /** The name of the layer's directory in a region. */
  name: string;
  load(stored: Stored, tile: TileCoordinate): Loaded;
  /** Memory of a loaded tile, as a multiple of its uncompressed size. */
  memoryFactor: number;
}

export function getTilePath(
  regionDirectory: string,
  layerName: string,
  tile: TileCoordinate,
): string {
  return path.join(regionDirectory, layerName, `${getTileKey(tile)}.bin`);
}
