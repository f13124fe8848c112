import {encode as encodePng} from 'fast-png';
import {writeTerrariumPixel} from '../../../common/geometry/terrarium';
import {TERRAIN_TILE_SIZE} from '../../../common/schemas/mapTiles';
import {
  ELEVATION_UNITS_PER_METER,
  NO_ELEVATION,
} from '../mapStore/elevationEncoding';
import type {TileLayer} from '../mapStore/tileLayer';

/** One sample for the centre of each pixel, in row order, in units of 1 / `ELEVATION_UNITS_PER_METER` metres. */
export const terrainLayer: TileLayer<{samples: Int16Array}, Int16Array> = {
  name: 'terrain',
  load: ({samples}) => samples,
  memoryFactor: 1,
};

/** Continues the last known elevation into gaps, along rows and then along columns, so that the edge of the data is no cliff. */
function fillGaps(samples: Int16Array): void {
  const lastIndex = TERRAIN_TILE_SIZE - 1;
  for (const [lineStride, sampleStride] of [
    [TERRAIN_TILE_SIZE, 1],
    [1, TERRAIN_TILE_SIZE],
  ]) {
    for (let line = 0; line <= lastIndex; line++) {
      for (const step of [sampleStride, -sampleStride]) {
        let index =
          line * lineStride + (step < 0 ? lastIndex * sampleStride : 0);
        for (let count = 0; count < lastIndex; count++, index += step) {
          if (samples[index + step] === NO_ELEVATION) {
            samples[index + step] = samples[index];
          }
        }
      }
    }
  }
}

/** Combines the tiles that several regions hold for one coordinate into a Terrarium PNG. */
export function encodeTerrainTiles(tiles: Int16Array[]): Uint8Array {
  const samples = tiles[0].slice();
  for (const tile of tiles.slice(1)) {
    samples.forEach((sample, index) => {
      samples[index] = sample === NO_ELEVATION ? tile[index] : sample;
    });
  }
  fillGaps(samples);
  const pixels = new Uint8Array(3 * samples.length);
  samples.forEach((sample, index) => {
    writeTerrariumPixel(pixels, 3 * index, sample / ELEVATION_UNITS_PER_METER);
  });
  return encodePng({
    width: TERRAIN_TILE_SIZE,
    height: TERRAIN_TILE_SIZE,
    channels: 3,
    data: pixels,
  });
}
