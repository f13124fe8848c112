import {getPathLengthM} from '../../../../common/geometry/distance';
import {createGraphPoint, getArcPoints} from './arcPoints';
import {getDepartureBearing, splitPoints, type EdgePoint} from './edgePoints';
import type {LineLocation} from './plane';
import {
  getArcTail,
  getForwardArc,
  getReverseArc,
  linkArc,
  listOutgoingArcs,
  NO_ARC,
  type RoadGraph,
} from './roadGraph';

/** A location this close to an end of its edge is that end's node. */
const MIN_PIECE_LENGTH_M = 0.5;

function setEdgeGeometry(
  graph: RoadGraph,
  edge: number,
  edgePoints: readonly EdgePoint[],
): void {
  const points = edgePoints.map(point => createGraphPoint(graph, point));
  const arc = getForwardArc(edge);
  graph.pointsByArc
    .set(arc, points)
    .set(getReverseArc(arc), points.toReversed());
  graph.arcBearings[arc] = getDepartureBearing(points);
  graph.arcBearings[getReverseArc(arc)] = getDepartureBearing(
    points.toReversed(),
  );
  graph.edgeLengthsM[edge] = getPathLengthM(points);
  graph.edgeRisesM[edge] =
    Math.abs(points[points.length - 1].elevationM - points[0].elevationM) || 0;
}

function unlinkArc(graph: RoadGraph, arc: number): void {
  const tail = getArcTail(graph, arc);
  const otherArcs = listOutgoingArcs(graph, tail).filter(
    otherArc => otherArc !== arc,
  );
  graph.firstArcs[tail] = NO_ARC;
  otherArcs.forEach(otherArc => linkArc(graph, otherArc));
}

/** Returns the node at `location` on `edge`, which it inserts if there is none. `edge` then ends at that node. */
export function splitEdge(
  graph: RoadGraph,
  edge: number,
  location: LineLocation,
): number {
  const arc = getForwardArc(edge);
  const [headPoints, tailPoints] = splitPoints(
    getArcPoints(graph, arc),
    location,
  );
  if (getPathLengthM(headPoints) < MIN_PIECE_LENGTH_M) {
    return getArcTail(graph, arc);
  }
  if (getPathLengthM(tailPoints) < MIN_PIECE_LENGTH_M) {
    return graph.arcHeads[arc];
  }

  const node = graph.nodeCount++;
  graph.nodeXM[node] = graph.projection.getXM(tailPoints[0].lon);
  graph.nodeYM[node] = graph.projection.getYM(tailPoints[0].lat);

  const newEdge = graph.edgeCount++;
  const newArc = getForwardArc(newEdge);
  graph.edgeFlags[newEdge] = graph.edgeFlags[edge];
  graph.edgeTileIndexes[newEdge] = graph.edgeTileIndexes[edge];
  graph.edgeLocalIndexes[newEdge] = graph.edgeLocalIndexes[edge];
  graph.isArcOpen.copyWithin(newArc, arc, arc + 2);
  setEdgeGeometry(graph, edge, headPoints);
  setEdgeGeometry(graph, newEdge, tailPoints);

  unlinkArc(graph, getReverseArc(arc));
  graph.arcHeads[newArc] = graph.arcHeads[arc];
  graph.arcHeads[getReverseArc(newArc)] = node;
  graph.arcHeads[arc] = node;
  [getReverseArc(arc), newArc, getReverseArc(newArc)].forEach(movedArc =>
    linkArc(graph, movedArc),
  );
  return node;
}
