import {getBounds} from '../../../common/geometry/bounds';
import {padBounds} from '../../../common/geometry/boundsOperations';
import type {Position} from '../../../common/schemas/position';
import type {RouteSport} from '../../../common/schemas/routing';
import type {MapRegion, MapStore} from '../mapStore/mapStore';
import {findPois} from '../poi/poiLayer';
import {ServiceError} from '../serviceError';
import {MAX_CONNECTOR_LENGTH_M} from './graph/findEdgesNear';
import {loadGraph} from './graph/loadGraph';
import type {RoadGraph} from './graph/roadGraph';
import {PoiIndex} from './path/poiIndex';

export interface RoutingArea {
  graph: RoadGraph;
  poiIndex: PoiIndex;
}

export function getRegionAt(store: MapStore, position: Position): MapRegion {
  // A region's bounds end at its outermost path, which a position just beyond them can still join.
  const region =
    store.findRegion(position) ??
    store
      .findRegions(padBounds(getBounds([position]), MAX_CONNECTOR_LENGTH_M))
      .at(0);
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
