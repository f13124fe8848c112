import type {CallableRequest, CallableResult} from '../../../common/callables';
import {padBounds} from '../../../common/geometry/boundsOperations';
import {getTileBounds, getTileKey} from '../../../common/geometry/tiles';
import type {TileCoordinate} from '../../../common/schemas/position';
import {REGION_PADDING_M} from '../mapStore/manifest';
import type {MapRegion, MapStore} from '../mapStore/mapStore';
import {requireRegions} from '../mapStore/requireRegions';
import {ServiceError} from '../serviceError';
import {encodeTerrainTiles, terrainLayer} from './terrainLayer';
import {mergeVectorTiles, vectorLayer} from './vectorLayer';

function getVectorTile(regions: MapRegion[], tile: TileCoordinate): Uint8Array {
  return mergeVectorTiles(
    regions.flatMap(region => region.readTile(vectorLayer, tile) ?? []),
  );
}

function getTerrainTile(
  regions: MapRegion[],
  tile: TileCoordinate,
): Uint8Array {
  const tiles = regions.flatMap(
    region => region.readTile(terrainLayer, tile) ?? [],
  );
  if (tiles.length === 0) {
    throw new ServiceError(
      'not-found',
      `No region has elevation data for tile ${getTileKey(tile)}`,
    );
  }
  return encodeTerrainTiles(tiles);
}

export function getMapTile(
  store: MapStore,
  {tile, layer}: CallableRequest<'getMapTile'>,
): CallableResult<'getMapTile'> {
  const regions = requireRegions(
    store,
    padBounds(getTileBounds(tile), REGION_PADDING_M),
  );
  const bytes =
    layer === 'vector'
      ? getVectorTile(regions, tile)
      : getTerrainTile(regions, tile);
  return {dataBase64: Buffer.from(bytes).toString('base64')};
}
