import {getNodeDistanceM, type RoadGraph} from '../graph/roadGraph';
import type {ExpansionTest} from '../search/shortestPathTree';

/** Paths are at least about this much longer than the straight line, except over short stretches. */
const DETOUR_FACTOR = 1.15;
/** In a narrow search, each tree covers at most this share of the gap's length. */
const MAX_LEG_RATIO = 0.65;
/** A narrow search enters the loop's interior by at most this share of the gap's length. */
const INTERIOR_MARGIN_RATIO = 0.06;

export interface Gap {
  startNode: number;
  endNode: number;
  /** The longest path that may fill the gap. */
  maxLengthM: number;
  /** Signed area of the rest of the loop, closed by a straight line: positive if it runs anticlockwise. */
  fixedAreaM2: number;
}

/** Confines a tree to the ellipse from which `goalNode` is still within the gap's length. */
export function createWideTest(
  graph: RoadGraph,
  {maxLengthM}: Pick<Gap, 'maxLengthM'>,
  goalNode: number,
): ExpansionTest {
  return (node, lengthM) =>
    lengthM + DETOUR_FACTOR * getNodeDistanceM(graph, node, goalNode) <=
    maxLengthM;
}

/** Confines a tree further, to its own end of that ellipse and to the outside of the loop. That is a third of the work. */
export function createNarrowTest(
  graph: RoadGraph,
  gap: Gap,
  goalNode: number,
): ExpansionTest {
  const {nodeXM, nodeYM} = graph;
  const {startNode, endNode, maxLengthM} = gap;
  const scale =
    Math.sign(gap.fixedAreaM2) /
    (getNodeDistanceM(graph, startNode, endNode) || 1);
  const outwardX = scale * (nodeYM[endNode] - nodeYM[startNode]);
  const outwardY = scale * (nodeXM[startNode] - nodeXM[endNode]);
  return (node, lengthM) =>
    lengthM <= MAX_LEG_RATIO * maxLengthM &&
    outwardX * (nodeXM[node] - nodeXM[startNode]) +
      outwardY * (nodeYM[node] - nodeYM[startNode]) >=
      -INTERIOR_MARGIN_RATIO * maxLengthM &&
    lengthM + DETOUR_FACTOR * getNodeDistanceM(graph, node, goalNode) <=
      maxLengthM;
}
