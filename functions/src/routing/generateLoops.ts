import {getDistanceM} from '../../../common/geometry/distance';
import type {GenerateLoopsRequest, Path} from '../../../common/schemas/routing';
import type {MapStore} from '../mapStore/mapStore';
import {ServiceError} from '../serviceError';
import {getNodePoint} from './graph/arcPoints';
import {removeDeadEnds, type NodeSet} from './graph/components';
import {roundCoordinate} from './graph/edgePoints';
import {findEdgesNear, MAX_CONNECTOR_LENGTH_M} from './graph/findEdgesNear';
import {insertEntryNode} from './graph/listEntries';
import {loadGraph} from './graph/loadGraph';
import {getRegionAt, loadRoutingArea} from './loadRoutingArea';
import type {Loop} from './loops/evaluateLoop';
import {findOutAndBack} from './loops/findOutAndBack';
import {findStart} from './loops/findStart';
import {isWithinTolerance} from './loops/loopScore';
import {createLoopSearch, type LoopSearch} from './loops/loopSearch';
import {searchLoops} from './loops/searchLoops';
import {
  searchLandmarkLoops,
  searchViewpointLoops,
} from './loops/searchPoiLoops';
import {selectCandidates} from './loops/selectCandidates';
import {createPath} from './path/createPath';
import type {PoiIndex} from './path/poiIndex';

/** The farthest that a loop goes from its start, as a ratio of its length. */
const SEARCH_RADIUS_RATIO = 0.45;

function findLoops(
  search: LoopSearch,
  poiIndex: PoiIndex,
  component: NodeSet,
  options: GenerateLoopsRequest['options'],
): Loop[] {
  const loops = searchLoops(search);
  const landmarkLoops = options?.includeLandmarks
    ? searchLandmarkLoops(search, poiIndex, loops)
    : [];
  const viewpointLoops = options?.includeViewpoint
    ? searchViewpointLoops(
        search,
        poiIndex,
        [...landmarkLoops, ...loops],
        component,
      )
    : [];
  const candidates = selectCandidates(search, loops, [
    landmarkLoops,
    viewpointLoops,
  ]);
  if (candidates.length > 0) {
    return candidates;
  }
  const outAndBack = findOutAndBack(search, component);
  return outAndBack && isWithinTolerance(outAndBack) ? [outAndBack] : [];
}

export function generateLoops(
  store: MapStore,
  {start, sport, targetDistanceM, options}: GenerateLoopsRequest,
): {candidates: Path[]} {
  const region = getRegionAt(store, start);
  // Checked on the nearest tiles alone, so that a start at sea does not load a whole ride's area.
  if (
    findEdgesNear(
      loadGraph(region, start, MAX_CONNECTOR_LENGTH_M, sport),
      start,
    ).length === 0
  ) {
    throw new ServiceError(
      'not-found',
      `No path for sport=${sport} lies within ${MAX_CONNECTOR_LENGTH_M} m of start`,
    );
  }
  const radiusM =
    SEARCH_RADIUS_RATIO * targetDistanceM + MAX_CONNECTOR_LENGTH_M;
  const {graph, poiIndex} = loadRoutingArea(region, start, radiusM, sport);
  const entry = findStart(graph, start, targetDistanceM);
  if (!entry) {
    throw new ServiceError(
      'not-found',
      `No path for sport=${sport} leads from start and back to it`,
    );
  }

  const {component} = entry;
  const startNode = insertEntryNode(graph, entry);
  const entryPoint = getNodePoint(graph, startNode);
  const startPoint = {
    lat: roundCoordinate(start.lat),
    lon: roundCoordinate(start.lon),
    elevationM: entryPoint.elevationM,
  };
  const nodes = removeDeadEnds(graph, component, new Set([startNode]));
  const search = createLoopSearch({
    graph,
    startNode,
    nodes,
    targetDistanceM,
    connectorM: getDistanceM(startPoint, entryPoint),
  });

  const loops = findLoops(search, poiIndex, component, options);
  if (loops.length === 0) {
    throw new ServiceError(
      'not-found',
      `The paths around start hold no loop of targetDistanceM=${targetDistanceM}`,
    );
  }
  return {
    candidates: loops.map(({arcs}) =>
      createPath(graph, poiIndex, {from: startPoint, to: startPoint, arcs}),
    ),
  };
}
