import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import maxBy from 'lodash/maxBy';
import {LRUCache} from 'lru-cache';
import type {Bounds} from '../../../common/geometry/bounds';
import {
  containsPosition,
  intersectsBounds,
} from '../../../common/geometry/boundsOperations';
import {getTileAt, getTileKey} from '../../../common/geometry/tiles';
import type {Position, TileCoordinate} from '../../../common/schemas/position';
import {
  COVERAGE_ZOOM,
  MANIFEST_FILE_NAME,
  readManifest,
  type RegionManifest,
} from './manifest';
import {decodeTile} from './tileFormat';
import {getTilePath, type TileLayer} from './tileLayer';

const DEFAULT_CACHE_BYTES = 128 * 2 ** 20;
/** Charged for every entry, so that absent tiles cannot fill the cache without limit. */
const CACHE_ENTRY_BYTES = 512;

export interface MapRegion extends RegionManifest {
  name: string;
  /** Null where the layer has no such tile. The result is shared and must not be mutated. */
  readTile<Stored extends object, Loaded>(
    layer: TileLayer<Stored, Loaded>,
    tile: TileCoordinate,
  ): Loaded | null;
}

export interface MapStore {
  /** The region with the most data around `position`, or null outside the map data. */
  findRegion(position: Position): MapRegion | null;
  findRegions(bounds: Bounds): MapRegion[];
}

type TileCache = LRUCache<string, {loaded: unknown}>;

/** The subdirectories that hold a region. A build in progress has a name that starts with a dot. */
export function listRegionNames(mapDirectory: string): string[] {
  const names = existsSync(mapDirectory)
    ? readdirSync(mapDirectory).sort()
    : [];
  return names.filter(
    name =>
      !name.startsWith('.') &&
      existsSync(path.join(mapDirectory, name, MANIFEST_FILE_NAME)),
  );
}

function openRegion(directory: string, cache: TileCache): MapRegion {
  return {
    ...readManifest(directory),
    name: path.basename(directory),
    readTile<Stored extends object, Loaded>(
      layer: TileLayer<Stored, Loaded>,
      tile: TileCoordinate,
    ) {
      const tilePath = getTilePath(directory, layer.name, tile);
      const entry = cache.get(tilePath);
      if (entry) {
        return entry.loaded as Loaded | null;
      }
      if (!existsSync(tilePath)) {
        cache.set(tilePath, {loaded: null}, {size: CACHE_ENTRY_BYTES});
        return null;
      }
      const {data, byteLength} = decodeTile(readFileSync(tilePath));
      const loaded = layer.load(data as Stored, tile);
      cache.set(
        tilePath,
        {loaded},
        {size: CACHE_ENTRY_BYTES + Math.ceil(byteLength * layer.memoryFactor)},
      );
      return loaded;
    },
  };
}

/** Reads the manifests of the regions in `mapDirectory`. Their tiles load on demand into one cache. */
export function openMapStore(
  mapDirectory: string,
  cacheBytes = DEFAULT_CACHE_BYTES,
): MapStore {
  const cache: TileCache = new LRUCache({maxSize: cacheBytes});
  const regions = listRegionNames(mapDirectory).map(name =>
    openRegion(path.join(mapDirectory, name), cache),
  );
  return {
    findRegion(position) {
      const tileKey = getTileKey(getTileAt(position, COVERAGE_ZOOM));
      const candidates = regions.filter(region =>
        containsPosition(region.bounds, position),
      );
      return maxBy(candidates, region => region.nodeCounts[tileKey]) ?? null;
    },
    findRegions: bounds =>
      regions.filter(region => intersectsBounds(region.bounds, bounds)),
  };
}
