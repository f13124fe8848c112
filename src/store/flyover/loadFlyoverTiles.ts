import pLimit from 'p-limit';
import {
  mapTileLayerSchema,
  type MapTileLayer,
} from '../../../common/schemas/mapTiles';
import type {TileCoordinate} from '../../../common/schemas/position';
import {ApiError} from '../../api/apiError';
import type {FunctionsClient} from '../../api/functionsClient';
import {getMapTile} from '../../api/mapTiles/getMapTile';
import type {FlyoverCoverage, FlyoverTile} from '../../lib/flyover/protocol';

const MAX_CONCURRENT_REQUEST_COUNT = 2;

/** Rejects with `outOfRange` if the map data has nothing around the track. Without terrain, the flyover is flat. */
export async function loadFlyoverTiles(
  client: FunctionsClient,
  coverage: FlyoverCoverage,
): Promise<FlyoverTile[]> {
  const limit = pLimit(MAX_CONCURRENT_REQUEST_COUNT);

  async function loadTile(
    layer: MapTileLayer,
    tile: TileCoordinate,
  ): Promise<FlyoverTile[]> {
    try {
      const dataBase64 = await getMapTile(client, {layer, tile});
      return dataBase64 ? [{layer, tile, dataBase64}] : [];
    } catch (error) {
      if (
        error instanceof ApiError &&
        (error.code === 'outOfRange' || error.code === 'notFound')
      ) {
        return [];
      }
      limit.clearQueue();
      throw error;
    }
  }

  async function loadTiles(tiles: TileCoordinate[]): Promise<FlyoverTile[]> {
    const requests = mapTileLayerSchema.options.flatMap(layer =>
      tiles.map(tile => limit(loadTile, layer, tile)),
    );
    return (await Promise.all(requests)).flat();
  }

  const detailTiles = await loadTiles(coverage.detail);
  if (!detailTiles.some(({layer}) => layer === 'vector')) {
    throw new ApiError('outOfRange', 'getMapTile');
  }
  return [...detailTiles, ...(await loadTiles(coverage.horizon))];
}
