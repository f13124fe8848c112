import {toByteArray} from 'base64-js';
import {decode as decodePng} from 'fast-png';
import {addProtocol} from 'maplibre-gl';
import {
  decodeTerrariumPixels,
  writeTerrariumPixel,
} from '../../common/geometry/terrarium';
import {getTileKey} from '../../common/geometry/tiles';
import {
  TERRAIN_TILE_SIZE,
  type MapTileLayer,
} from '../../common/schemas/mapTiles';
import type {TileCoordinate} from '../../common/schemas/position';
import type {FlyoverTile} from '../../src/lib/flyover/protocol';
import type {HeightField, TerrainTile} from './heightField';

const RGBA_CHANNEL_COUNT = 4;

export function getTileUrlTemplate(layer: MapTileLayer): string {
  return `${layer}://{z}-{x}-{y}`;
}

function parseTileUrl(url: string): TileCoordinate {
  const [zoom, x, y] = url.match(/\d+/g)!.map(Number);
  return {zoom, x, y};
}

function renderTerrainTile(
  {zoom, x, y}: TileCoordinate,
  heightField: HeightField,
): Promise<ImageBitmap> {
  const image = new ImageData(TERRAIN_TILE_SIZE, TERRAIN_TILE_SIZE);
  const tileCount = 2 ** zoom;
  image.data.fill(255);
  for (let row = 0; row < TERRAIN_TILE_SIZE; row++) {
    for (let column = 0; column < TERRAIN_TILE_SIZE; column++) {
      const elevationM = heightField(
        (x + (column + 0.5) / TERRAIN_TILE_SIZE) / tileCount,
        (y + (row + 0.5) / TERRAIN_TILE_SIZE) / tileCount,
      );
      writeTerrariumPixel(
        image.data,
        RGBA_CHANNEL_COUNT * (row * TERRAIN_TILE_SIZE + column),
        elevationM,
      );
    }
  }
  return createImageBitmap(image);
}

/** The tiles that the app has sent. They are all that MapLibre can load. */
export class TileStore {
  private readonly base64ByLayer = {
    terrain: new Map<string, string>(),
    vector: new Map<string, string>(),
  };

  addTile({layer, tile, dataBase64}: FlyoverTile): void {
    this.base64ByLayer[layer].set(getTileKey(tile), dataBase64);
  }

  /** Decoded in script, because a browser may alter the pixels that it reads back from a canvas. */
  decodeTerrainTiles(tiles: TileCoordinate[]): TerrainTile[] {
    return tiles.flatMap(tile => {
      const bytes = this.getBytes('terrain', tile);
      const image = bytes.length > 0 ? decodePng(bytes) : null;
      return image
        ? {tile, elevationsM: decodeTerrariumPixels(image.data, image.channels)}
        : [];
    });
  }

  /** Terrain is rendered from `heightField`, so that it exists at every zoom and matches the camera's. */
  registerProtocols(heightField: HeightField): void {
    addProtocol('terrain', async ({url}) => ({
      data: await renderTerrainTile(parseTileUrl(url), heightField),
    }));
    addProtocol('vector', async ({url}) => ({
      data: this.getBytes('vector', parseTileUrl(url)).buffer,
    }));
  }

  private getBytes(layer: MapTileLayer, tile: TileCoordinate): Uint8Array {
    return toByteArray(this.base64ByLayer[layer].get(getTileKey(tile)) ?? '');
  }
}
