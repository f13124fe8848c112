import type {Bounds} from '../../../common/geometry/bounds';
import {ServiceError} from '../serviceError';
import type {MapRegion, MapStore} from './mapStore';

/** The regions that intersect `bounds`; throws `out-of-range` if there are none. */
export function requireRegions(store: MapStore, bounds: Bounds): MapRegion[] {
  const regions = store.findRegions(bounds);
  if (regions.length === 0) {
    throw new ServiceError(
      'out-of-range',
      `No region intersects bounds ${JSON.stringify(bounds)}`,
    );
  }
  return regions;
}
