import {BEARING_UNITS_PER_TURN} from '../graph/graphLayer';
import {
  getEdge,
  getReverseArc,
  NO_ARC,
  type RoadGraph,
} from '../graph/roadGraph';
import type {Weighting} from './weighting';

export function getEdgeCost(
  graph: RoadGraph,
  weighting: Weighting,
  edge: number,
): number {
  return (
    graph.edgeLengthsM[edge] * weighting.costFactors[graph.edgeFlags[edge]] +
    graph.edgeRisesM[edge] * weighting.costPerRiseM
  );
}

/** The clockwise change of bearing from the end of `fromArc` to the start of `toArc`, in bearing units. */
export function getBearingChange(
  {arcBearings}: RoadGraph,
  fromArc: number,
  toArc: number,
): number {
  const arrivalBearing =
    arcBearings[getReverseArc(fromArc)] + BEARING_UNITS_PER_TURN / 2;
  return (arcBearings[toArc] - arrivalBearing) & (BEARING_UNITS_PER_TURN - 1);
}

export function getTurnCost(
  graph: RoadGraph,
  weighting: Weighting,
  fromArc: number,
  toArc: number,
): number {
  return fromArc === NO_ARC || toArc === NO_ARC
    ? 0
    : weighting.turnCosts[getBearingChange(graph, fromArc, toArc)];
}

export function getPathCost(
  graph: RoadGraph,
  weighting: Weighting,
  arcs: readonly number[],
): number {
  let cost = 0;
  let previousArc = NO_ARC;
  for (const arc of arcs) {
    cost +=
      getEdgeCost(graph, weighting, getEdge(arc)) +
      getTurnCost(graph, weighting, previousArc, arc);
    previousArc = arc;
  }
  return cost;
}
