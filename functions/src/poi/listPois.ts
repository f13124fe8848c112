import uniqBy from 'lodash/uniqBy';
import type {CallableRequest, CallableResult} from '../../../common/callables';
import {getTileBounds} from '../../../common/geometry/tiles';
import type {MapStore} from '../mapStore/mapStore';
import {requireRegions} from '../mapStore/requireRegions';
import {findPois} from './poiLayer';

export function listPois(
  store: MapStore,
  {tile, categories}: CallableRequest<'listPois'>,
): CallableResult<'listPois'> {
  const bounds = getTileBounds(tile);
  const pois = requireRegions(store, bounds)
    .flatMap(region => findPois(region, bounds))
    .filter(poi => categories.some(category => category === poi.category));
  // Neighbouring extracts overlap at their border.
  return {pois: uniqBy(pois, 'id')};
}
