import type {Position, TileCoordinate} from '../schemas/position';
import type {Bounds} from './bounds';
import {RADIANS_PER_DEGREE} from './distance';

/** Web Mercator is square between these latitudes. */
const MAX_MERCATOR_LAT = 85.0511287798;

/** Web Mercator x in [0, 1], west to east. */
export function projectLon(lon: number): number {
  return lon / 360 + 0.5;
}

/** Web Mercator y in [0, 1], north to south. */
export function projectLat(lat: number): number {
  const clampedLat = Math.max(
    -MAX_MERCATOR_LAT,
    Math.min(MAX_MERCATOR_LAT, lat),
  );
  return (
    0.5 - Math.atanh(Math.sin(clampedLat * RADIANS_PER_DEGREE)) / (2 * Math.PI)
  );
}

export function unprojectX(x: number): number {
  return (x - 0.5) * 360;
}

export function unprojectY(y: number): number {
  return Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}

/** The tile that contains `position`. Positions beyond the map's edge give the edge tile. */
export function getTileAt({lat, lon}: Position, zoom: number): TileCoordinate {
  const tileCount = 2 ** zoom;
  const toIndex = (projected: number): number =>
    Math.max(0, Math.min(tileCount - 1, Math.floor(projected * tileCount)));
  return {zoom, x: toIndex(projectLon(lon)), y: toIndex(projectLat(lat))};
}

export function getTileBounds({zoom, x, y}: TileCoordinate): Bounds {
  const tileCount = 2 ** zoom;
  return {
    west: unprojectX(x / tileCount),
    south: unprojectY((y + 1) / tileCount),
    east: unprojectX((x + 1) / tileCount),
    north: unprojectY(y / tileCount),
  };
}

/** The tiles that cover `bounds`, in row order. */
export function listTiles(bounds: Bounds, zoom: number): TileCoordinate[] {
  const first = getTileAt({lat: bounds.north, lon: bounds.west}, zoom);
  const last = getTileAt({lat: bounds.south, lon: bounds.east}, zoom);
  const tiles: TileCoordinate[] = [];
  for (let y = first.y; y <= last.y; y++) {
    for (let x = first.x; x <= last.x; x++) {
      tiles.push({zoom, x, y});
    }
  }
  return tiles;
}

/** The tile at `zoom`, which must not exceed `tile.zoom`, that contains `tile`. */
export function getAncestorTile(
  tile: TileCoordinate,
  zoom: number,
): TileCoordinate {
  const shift = tile.zoom - zoom;
  return {zoom, x: tile.x >> shift, y: tile.y >> shift};
}

export function getTileKey({zoom, x, y}: TileCoordinate): string {
  return `${zoom}-${x}-${y}`;
}
