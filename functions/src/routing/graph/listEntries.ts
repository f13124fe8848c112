import type {Position} from '../../../../common/schemas/position';
import {containsEdge, findComponent, type NodeSet} from './components';
import {findEdgesNear, type EdgeLocation} from './findEdgesNear';
import {getForwardArc, type RoadGraph} from './roadGraph';
import {splitEdge} from './splitEdge';

const MAX_COMPONENT_COUNT = 16;

/** The nearest location at which a position can join one component of the graph. */
export interface Entry {
  location: EdgeLocation;
  component: NodeSet;
}

/**
 * The entries near `position`, nearest first. The nearest path can be cut off from the rest, as in a
 * gated estate or a one-way dead end, so a caller takes the first entry whose component suits it.
 */
export function* listEntries(
  graph: RoadGraph,
  position: Position,
): Generator<Entry> {
  let locations = findEdgesNear(graph, position);
  const getRoot = ({edge}: EdgeLocation): number =>
    graph.arcHeads[getForwardArc(edge)];
  for (
    let count = 0;
    count < MAX_COMPONENT_COUNT && locations.length > 0;
    count++
  ) {
    const component = findComponent(graph, getRoot(locations[0]));
    const location = locations.find(({edge}) =>
      containsEdge(graph, component, edge),
    );
    if (location) {
      yield {location, component};
    }
    locations = locations.filter(other => !component[getRoot(other)]);
  }
}

/** Returns the node at the entry's location, which joins the graph and the entry's component if it is new. */
export function insertEntryNode(
  graph: RoadGraph,
  {location, component}: Entry,
): number {
  const node = splitEdge(graph, location.edge, location);
  component[node] = 1;
  return node;
}
