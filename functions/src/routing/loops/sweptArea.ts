import {getArcTail, type RoadGraph} from '../graph/roadGraph';

/** One term of the shoelace formula: the signed area that a straight line sweeps around the projection's origin. */
export function getSweptAreaM2(
  {nodeXM, nodeYM}: RoadGraph,
  fromNode: number,
  toNode: number,
): number {
  return (
    (nodeXM[fromNode] * nodeYM[toNode] - nodeXM[toNode] * nodeYM[fromNode]) / 2
  );
}

export function sumSweptAreasM2(
  graph: RoadGraph,
  arcs: readonly number[],
): number {
  return arcs.reduce(
    (areaM2, arc) =>
      areaM2 +
      getSweptAreaM2(graph, getArcTail(graph, arc), graph.arcHeads[arc]),
    0,
  );
}
