import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import type {CallableRequest} from '../../../common/callables';
import {getTileKey} from '../../../common/geometry/tiles';
import type {PointOfInterest} from '../../../common/schemas/pois';
import type {TileCoordinate} from '../../../common/schemas/position';
import {ApiError} from '../../api/apiError';
import {listPois} from '../../api/pois/listPois';
import {getPoiTile, savePoiTile} from '../../db/health/poiTileRepository';
import {DAY_MS} from '../../lib/time/durations';
import type {StoreDependencies} from '../storeTypes';

export const POI_TILE_MAX_AGE_MS = 30 * DAY_MS;

type PoiLayer = 'drinkingWater' | 'notable';

const POI_LAYERS: Record<
  PoiLayer,
  {
    categories: CallableRequest<'listPois'>['categories'];
    isIncluded: (poi: PointOfInterest) => boolean;
  }
> = {
  drinkingWater: {categories: ['drinkingWater'], isIncluded: () => true},
  notable: {
    categories: ['landmark', 'viewpoint', 'park'],
    isIncluded: poi => poi.isNotable,
  },
};

async function loadTile(
  {services, databases}: StoreDependencies,
  layer: PoiLayer,
  tile: TileCoordinate,
): Promise<PointOfInterest[]> {
  const tileKey = `${layer}-${getTileKey(tile)}`;
  const nowMs = services.clock.getNowMs();
  const cachedTile = await getPoiTile(databases.health, tileKey);
  if (cachedTile && nowMs - cachedTile.fetchedAtMs < POI_TILE_MAX_AGE_MS) {
    return cachedTile.pois;
  }
  const {categories, isIncluded} = POI_LAYERS[layer];
  try {
    const pois = (
      await listPois(services.functionsClient, {tile, categories})
    ).filter(isIncluded);
    await savePoiTile(databases.health, tileKey, {fetchedAtMs: nowMs, pois});
    return pois;
  } catch (error) {
    if (cachedTile && error instanceof ApiError) {
      return cachedTile.pois;
    }
    throw error;
  }
}

/** Requests each tile once, in row order, so that neither order nor repetition tells where the user goes. */
export async function loadPois(
  dependencies: StoreDependencies,
  layer: PoiLayer,
  tiles: readonly TileCoordinate[],
): Promise<PointOfInterest[]> {
  const poisByTile: PointOfInterest[][] = [];
  for (const tile of sortBy(uniqBy(tiles, getTileKey), ['y', 'x'])) {
    poisByTile.push(await loadTile(dependencies, layer, tile));
  }
  return uniqBy(poisByTile.flat(), 'id');
}
