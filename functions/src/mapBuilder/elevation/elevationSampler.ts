import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {unzipSync} from 'fflate';
import {LRUCache} from 'lru-cache';
import {parseHgtGrid, sampleHgtGrid, type HgtGrid} from './hgtGrid';

/** Elevation in metres, or null where there is no data. */
export type ElevationSampler = (lat: number, lon: number) => number | null;

/** Matches `N49E008.hgt`, `N49E008.hgt.zip` and `N49E008.SRTMGL1.hgt.zip`. */
const HGT_FILE_PATTERN = /^([NS])(\d{2})([EW])(\d{3})\.(\w+\.)?hgt(\.zip)?$/i;
const MAX_CACHED_GRID_COUNT = 24;

function getCellKey(south: number, west: number): number {
  return south * 360 + west;
}

function listHgtFiles(directory: string): Map<number, string> {
  const pathsByCell = new Map<number, string>();
  for (const fileName of readdirSync(directory)) {
    const match = HGT_FILE_PATTERN.exec(fileName.toUpperCase());
    if (match) {
      const south = Number(match[2]) * (match[1] === 'N' ? 1 : -1);
      const west = Number(match[4]) * (match[3] === 'E' ? 1 : -1);
      pathsByCell.set(getCellKey(south, west), path.join(directory, fileName));
    }
  }
  return pathsByCell;
}

function extractHgtEntry(archive: Uint8Array): Uint8Array {
  const [bytes] = Object.values(
    unzipSync(archive, {
      filter: entry => /(^|\/)[^./][^/]*\.hgt$/i.test(entry.name),
    }),
  );
  if (!bytes) {
    throw new Error('the archive has no .hgt entry');
  }
  return bytes;
}

function readHgtFile(filePath: string): HgtGrid | null {
  try {
    const file = readFileSync(filePath);
    return parseHgtGrid(
      /\.zip$/i.test(filePath) ? extractHgtEntry(file) : file,
    );
  } catch (error) {
    throw new Error(
      `Cannot read ${filePath} as an SRTM tile: ${(error as Error).message}`,
      {cause: error},
    );
  }
}

/** Samples the SRTM files in `directory`, reading each when a position first falls on it. */
export function openElevationDirectory(directory: string): ElevationSampler {
  const pathsByCell = listHgtFiles(directory);
  if (pathsByCell.size === 0) {
    throw new Error(
      `${directory} holds no SRTM file, such as N49E008.hgt or N49E008.hgt.zip`,
    );
  }
  const cache = new LRUCache<string, {grid: HgtGrid | null}>({
    max: MAX_CACHED_GRID_COUNT,
    memoMethod: filePath => ({grid: readHgtFile(filePath)}),
  });
  return (lat, lon) => {
    const south = Math.floor(lat);
    const west = Math.floor(lon);
    const filePath = pathsByCell.get(getCellKey(south, west));
    const grid = filePath && (cache.get(filePath) ?? cache.memo(filePath)).grid;
    return grid ? sampleHgtGrid(grid, south + 1 - lat, lon - west) : null;
  };
}
