import sortBy from 'lodash/sortBy';
import type {Position} from '../../../../common/schemas/position';
import {getArcPoints} from './arcPoints';
import {EdgeFlag} from './edgeFlags';
import {
  findNearestLocation,
  getNorm,
  type NearestLocation,
  type PlanePoint,
} from './plane';
import {
  getArcTail,
  getForwardArc,
  isEdgeOpen,
  type RoadGraph,
} from './roadGraph';

/** A position farther than this from every path has no route. */
export const MAX_CONNECTOR_LENGTH_M = 300;
/** A position is above a tunnel more often than in it. */
const TUNNEL_DISTANCE_PENALTY_M = 50;

export interface EdgeLocation extends NearestLocation {
  edge: number;
}

/** A lower bound that needs no geometry: every point of an edge is within half its length of one end. */
function getMinDistanceM(
  graph: RoadGraph,
  edge: number,
  {xM, yM}: PlanePoint,
): number {
  const arc = getForwardArc(edge);
  const tail = getArcTail(graph, arc);
  const head = graph.arcHeads[arc];
  const tailDistanceM = getNorm(
    graph.nodeXM[tail] - xM,
    graph.nodeYM[tail] - yM,
  );
  const headDistanceM = getNorm(
    graph.nodeXM[head] - xM,
    graph.nodeYM[head] - yM,
  );
  return (tailDistanceM + headDistanceM - graph.edgeLengthsM[edge]) / 2;
}

function locateOnEdge(
  graph: RoadGraph,
  edge: number,
  position: Position,
): EdgeLocation {
  return {
    edge,
    ...findNearestLocation(
      getArcPoints(graph, getForwardArc(edge)),
      graph.projection.project(position),
    ),
  };
}

/** The open edges within `MAX_CONNECTOR_LENGTH_M` of `position`, nearest first. */
export function findEdgesNear(
  graph: RoadGraph,
  position: Position,
): EdgeLocation[] {
  const point = graph.projection.project(position);
  const locations: EdgeLocation[] = [];
  for (let edge = 0; edge < graph.edgeCount; edge++) {
    if (
      isEdgeOpen(graph, edge) &&
      getMinDistanceM(graph, edge, point) <= MAX_CONNECTOR_LENGTH_M
    ) {
      locations.push(locateOnEdge(graph, edge, position));
    }
  }
  return sortBy(
    locations.filter(({distanceM}) => distanceM <= MAX_CONNECTOR_LENGTH_M),
    // A position on the tunnel's own line, such as the end of a previous segment, stays there.
    ({edge, distanceM}) =>
      distanceM +
      (graph.edgeFlags[edge] & EdgeFlag.tunnel && distanceM > 1
        ? TUNNEL_DISTANCE_PENALTY_M
        : 0),
  );
}
