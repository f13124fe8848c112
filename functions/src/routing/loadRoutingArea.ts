import {getBounds} from '../../../common/geometry/bounds';
import {padBounds} from '../../../common/geometry/boundsOperations';
import type {Position} from '../../../common/schemas/position';
import type {RouteSport} from '../../../common/schemas/routing';
import type {MapRegion, MapStore} from '../mapStore/mapStore';
import {findPois} from '../poi/poiLayer';
import {ServiceError} from '../serviceError';
import {loadGraph} from './graph/loadGraph';
import type {RoadGraph} from './graph/roadGraph';
import {PoiIndex} from './path/poiIndex';

export interface RoutingArea {
  graph: RoadGraph;
  poiIndex: PoiIndex;
}

export function getRegionAt(store: MapStore, position: Position): MapRegion {
  const region = store.findRegion(position);
  if (!region) {
    throw new ServiceError(
      'out-of-range',
      `No region contains lat=${position.lat}, lon=${position.lon}`,
    );
  }
  return region;
}

export function loadRoutingArea(
  region: MapRegion,
  center: Position,
  radiusM: number,
  sport: RouteSport,
): RoutingArea {
  const graph = loadGraph(region, center, radiusM, sport);
  return {
    graph,
    poiIndex: new PoiIndex(
      graph,
      findPois(region, padBounds(getBounds([center]), radiusM)),
    ),
  };
}
