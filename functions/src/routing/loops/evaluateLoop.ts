import sum from 'lodash/sum';
import {
  getArcsLengthM,
  getArcTail,
  getEdge,
  type RoadGraph,
} from '../graph/roadGraph';
import {getPathCost} from '../search/arcCosts';
import {getWeighting, type Preference} from '../search/weighting';
import {getScore, type LoopMeasures} from './loopScore';
import type {LoopSearch} from './loopSearch';

const SAMPLES_PER_WORK_UNIT = 2;

export interface Loop extends LoopMeasures {
  arcs: readonly number[];
  arcOverlapsM: readonly number[];
  /** The preference that found the loop. Its score uses `quiet`, so that all scores compare. */
  preference: Preference;
  score: number;
}

/** The arc's term in the shoelace formula: the signed area that it sweeps around the projection's origin. */
export function getSweptAreaM2(graph: RoadGraph, arc: number): number {
  const tail = getArcTail(graph, arc);
  const head = graph.arcHeads[arc];
  return (
    (graph.nodeXM[tail] * graph.nodeYM[head] -
      graph.nodeXM[head] * graph.nodeYM[tail]) /
    2
  );
}

export function sumSweptAreasM2(
  graph: RoadGraph,
  arcs: readonly number[],
): number {
  return arcs.reduce((areaM2, arc) => areaM2 + getSweptAreaM2(graph, arc), 0);
}

/** The length of all traversals of the edges that are used more than once. */
function getRepeatedLengthM(graph: RoadGraph, arcs: readonly number[]): number {
  const edges = new Int32Array(arcs).map(getEdge).sort();
  return edges.reduce(
    (lengthM, edge, index) =>
      edge === edges[index - 1] || edge === edges[index + 1]
        ? lengthM + graph.edgeLengthsM[edge]
        : lengthM,
    0,
  );
}

/** Equal for a loop and its reverse. */
export function hashLoop(arcs: readonly number[]): number {
  return arcs.reduce((hash, arc) => {
    const mixed = Math.imul(getEdge(arc) + 1, 0x9e3779b1);
    return hash + (Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b) >>> 0);
  }, 0);
}

export function evaluateLoop(
  search: LoopSearch,
  arcs: readonly number[],
  preference: Preference,
): Loop {
  const {graph, sport, connectorM, targetDistanceM, overlapMeter} = search;
  const connectorsM = 2 * connectorM;
  const distanceM = getArcsLengthM(graph, arcs) + connectorsM;
  const arcOverlapsM = overlapMeter.measureOverlapsM(arcs, connectorM);
  search.workCount += overlapMeter.sampleCount / SAMPLES_PER_WORK_UNIT;
  const measures: LoopMeasures = {
    distanceM,
    distanceErrorRatio: Math.abs(distanceM / targetDistanceM - 1),
    cost: getPathCost(graph, getWeighting(sport, 'quiet'), arcs) + connectorsM,
    areaM2: Math.abs(sumSweptAreasM2(graph, arcs)),
    repeatedM: getRepeatedLengthM(graph, arcs) + connectorsM,
    overlapM: sum(arcOverlapsM) + connectorsM,
  };
  return {
    ...measures,
    arcs,
    arcOverlapsM,
    preference,
    score: getScore(measures),
  };
}
