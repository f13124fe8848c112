import type {Bounds} from '../../../common/geometry/bounds';
import {
  containsPosition,
  getIntersection,
} from '../../../common/geometry/boundsOperations';
import {listTiles} from '../../../common/geometry/tiles';
import type {PointOfInterest} from '../../../common/schemas/pois';
import type {MapRegion} from '../mapStore/mapStore';
import type {TileLayer} from '../mapStore/tileLayer';

export const POI_LAYER_ZOOM = 11;

/** Every category except `street` and `other`, which only search needs. */
export const poiLayer: TileLayer<{pois: PointOfInterest[]}, PointOfInterest[]> =
  {
    name: 'pois',
    load: ({pois}) => pois,
    memoryFactor: 2,
  };

export function findPois(region: MapRegion, bounds: Bounds): PointOfInterest[] {
  return listTiles(getIntersection(bounds, region.bounds), POI_LAYER_ZOOM)
    .flatMap(tile => region.readTile(poiLayer, tile) ?? [])
    .filter(poi => containsPosition(bounds, poi.position));
}
