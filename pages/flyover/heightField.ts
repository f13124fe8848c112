import clamp from 'lodash/clamp';
import {TERRAIN_TILE_SIZE} from '../../common/schemas/mapTiles';
import type {TileCoordinate} from '../../common/schemas/position';
import {mixNumbers, smoothStep} from './space';

/** Detailed terrain fades into the horizon's over this many pixels, which hides the seam. */
const BLEND_WIDTH_PX = 16;

/** Metres above sea level at Web Mercator (x, y). */
export type HeightField = (x: number, y: number) => number;

export interface TerrainTile {
  tile: TileCoordinate;
  elevationsM: Float32Array;
}

/** Tiles of one zoom, joined into a raster that continues its edge outwards. */
interface Mosaic {
  sample: HeightField;
  /** Pixels from (x, y) to the nearest edge; negative outside. */
  getInsetPx(x: number, y: number): number;
}

function createMosaic(
  terrainTiles: TerrainTile[],
  sampleMissing: HeightField,
): Mosaic {
  const worldSizePx = TERRAIN_TILE_SIZE * 2 ** terrainTiles[0].tile.zoom;
  const lefts = terrainTiles.map(({tile}) => tile.x * TERRAIN_TILE_SIZE);
  const tops = terrainTiles.map(({tile}) => tile.y * TERRAIN_TILE_SIZE);
  const [left, top] = [Math.min(...lefts), Math.min(...tops)];
  const [width, height] = [
    Math.max(...lefts) + TERRAIN_TILE_SIZE - left,
    Math.max(...tops) + TERRAIN_TILE_SIZE - top,
  ];

  const raster = new Float32Array(width * height).fill(NaN);
  terrainTiles.forEach(({elevationsM}, tileIndex) => {
    for (let row = 0; row < TERRAIN_TILE_SIZE; row++) {
      raster.set(
        elevationsM.subarray(
          row * TERRAIN_TILE_SIZE,
          (row + 1) * TERRAIN_TILE_SIZE,
        ),
        (tops[tileIndex] - top + row) * width + lefts[tileIndex] - left,
      );
    }
  });
  raster.forEach((elevationM, index) => {
    if (Number.isNaN(elevationM)) {
      raster[index] = sampleMissing(
        (left + (index % width) + 0.5) / worldSizePx,
        (top + Math.floor(index / width) + 0.5) / worldSizePx,
      );
    }
  });

  return {
    sample(x, y) {
      const exactColumn = clamp(x * worldSizePx - left - 0.5, 0, width - 1);
      const exactRow = clamp(y * worldSizePx - top - 0.5, 0, height - 1);
      const column = Math.min(width - 2, Math.floor(exactColumn));
      const row = Math.min(height - 2, Math.floor(exactRow));
      const index = row * width + column;
      const northM = mixNumbers(
        raster[index],
        raster[index + 1],
        exactColumn - column,
      );
      const southM = mixNumbers(
        raster[index + width],
        raster[index + width + 1],
        exactColumn - column,
      );
      return mixNumbers(northM, southM, exactRow - row);
    },
    getInsetPx: (x, y) =>
      Math.min(
        x * worldSizePx - left,
        left + width - x * worldSizePx,
        y * worldSizePx - top,
        top + height - y * worldSizePx,
      ),
  };
}

/** One continuous surface over the whole world, whichever tiles exist. Without tiles it is flat. */
export function createHeightField(
  detailTiles: TerrainTile[],
  horizonTiles: TerrainTile[],
): HeightField {
  const sampleSeaLevel: HeightField = () => 0;
  const sampleHorizon =
    horizonTiles.length > 0
      ? createMosaic(horizonTiles, sampleSeaLevel).sample
      : sampleSeaLevel;
  if (detailTiles.length === 0) {
    return sampleHorizon;
  }
  const detail = createMosaic(detailTiles, sampleHorizon);
  if (horizonTiles.length === 0) {
    return detail.sample;
  }
  return (x, y) => {
    const weight = smoothStep(detail.getInsetPx(x, y) / BLEND_WIDTH_PX);
    return weight === 1
      ? detail.sample(x, y)
      : mixNumbers(sampleHorizon(x, y), detail.sample(x, y), weight);
  };
}
