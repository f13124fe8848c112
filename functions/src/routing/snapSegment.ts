import {getBounds} from '../../../common/geometry/bounds';
import {getBoundsCenter} from '../../../common/geometry/boundsOperations';
import {getDistanceM} from '../../../common/geometry/distance';
import type {Position} from '../../../common/schemas/position';
import type {Path, SnapSegmentRequest} from '../../../common/schemas/routing';
import type {MapStore} from '../mapStore/mapStore';
import {ServiceError} from '../serviceError';
import {getNodePoint} from './graph/arcPoints';
import {containsEdge} from './graph/components';
import {findEdgesNear} from './graph/findEdgesNear';
import {insertEntryNode, listEntries, type Entry} from './graph/listEntries';
import type {RoadGraph} from './graph/roadGraph';
import {getRegionAt, loadRoutingArea} from './loadRoutingArea';
import {createPath} from './path/createPath';
import {ShortestPathTree} from './search/shortestPathTree';
import {getWeighting} from './search/weighting';

/** The search covers a circle around the segment's midpoint, with a radius of its length plus this. */
const DETOUR_MARGIN_M = 1500;

/** The nearest entry at `from` whose component also passes near `to`. */
function findSharedEntry(
  graph: RoadGraph,
  from: Position,
  to: Position,
): Entry | null {
  const toLocations = findEdgesNear(graph, to);
  for (const entry of listEntries(graph, from)) {
    if (
      toLocations.some(({edge}) => containsEdge(graph, entry.component, edge))
    ) {
      return entry;
    }
  }
  return null;
}

/** The path between the points of the network that are nearest to `from` and `to`. It has no connectors. */
export function snapSegment(
  store: MapStore,
  {from, to, sport}: SnapSegmentRequest,
): Path {
  const region = getRegionAt(store, from);
  getRegionAt(store, to);
  const center = getBoundsCenter(getBounds([from, to]));
  const {graph, poiIndex} = loadRoutingArea(
    region,
    center,
    getDistanceM(from, to) + DETOUR_MARGIN_M,
    sport,
  );
  const entry = findSharedEntry(graph, from, to);
  if (!entry) {
    throw new ServiceError(
      'not-found',
      `No path for sport=${sport} joins from and to`,
    );
  }

  const fromNode = insertEntryNode(graph, entry);
  // Located again, since inserting the first node may have split the edge nearest to `to`.
  const toLocation = findEdgesNear(graph, to).find(({edge}) =>
    containsEdge(graph, entry.component, edge),
  )!;
  const toNode = insertEntryNode(graph, {...entry, location: toLocation});
  const tree = new ShortestPathTree(graph);
  tree.grow({
    root: fromNode,
    goal: toNode,

    nodes: entry.component,
    weighting: getWeighting(sport, 'direct'),
  });
  return createPath(graph, poiIndex, {
    from: getNodePoint(graph, fromNode),
    to: getNodePoint(graph, toNode),
    arcs: tree.getArcsTo(toNode),
  });
}
