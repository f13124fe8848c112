import {unprojectX, unprojectY} from '../../../../common/geometry/tiles';
import {TERRAIN_TILE_SIZE} from '../../../../common/schemas/mapTiles';
import type {TileCoordinate} from '../../../../common/schemas/position';
import {
  ELEVATION_UNITS_PER_METER,
  NO_ELEVATION,
} from '../../mapStore/elevationEncoding';
import type {RegionManifest} from '../../mapStore/manifest';
import {terrainLayer} from '../../tiles/terrainLayer';
import type {BuildContext} from '../buildContext';
import type {ElevationSampler} from '../elevation/elevationSampler';
import {listPyramidTiles} from '../listPyramidTiles';

function sampleTile(
  {zoom, x, y}: TileCoordinate,
  sampleElevation: ElevationSampler,
): Int16Array {
  const samples = new Int16Array(TERRAIN_TILE_SIZE ** 2);
  for (let row = 0; row < TERRAIN_TILE_SIZE; row++) {
    const lat = unprojectY((y + (row + 0.5) / TERRAIN_TILE_SIZE) / 2 ** zoom);
    for (let column = 0; column < TERRAIN_TILE_SIZE; column++) {
      const elevationM = sampleElevation(
        lat,
        unprojectX((x + (column + 0.5) / TERRAIN_TILE_SIZE) / 2 ** zoom),
      );
      samples[row * TERRAIN_TILE_SIZE + column] =
        elevationM === null
          ? NO_ELEVATION
          : Math.round(elevationM * ELEVATION_UNITS_PER_METER);
    }
  }
  return samples;
}

export function buildTerrainTiles(
  {sampleElevation, writeTile}: BuildContext,
  manifest: RegionManifest,
): void {
  if (!manifest.hasElevation) {
    return;
  }
  for (const tile of listPyramidTiles(manifest, 'terrain')) {
    const samples = sampleTile(tile, sampleElevation);
    if (samples.some(sample => sample !== NO_ELEVATION)) {
      writeTile(terrainLayer, tile, {samples});
    }
  }
}
