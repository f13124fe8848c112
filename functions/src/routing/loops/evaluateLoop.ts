import sum from 'lodash/sum';
import {getArcsLengthM, getEdge} from '../graph/roadGraph';
import {getPathCost} from '../search/arcCosts';
import {getWeighting, type Preference} from '../search/weighting';
import {getScore, type LoopMeasures} from './loopScore';
import type {LoopSearch} from './loopSearch';
import {sumSweptAreasM2} from './sweptArea';

const SAMPLES_PER_WORK_UNIT = 1.5;

export interface Loop extends LoopMeasures {
  arcs: readonly number[];
  arcOverlapsM: readonly number[];
  repeatedEdges: ReadonlySet<number>;
  /** The preference that found the loop. Its score uses `quiet`, so that all scores compare. */
  preference: Preference;
  score: number;
}

function findRepeatedEdges(
  {isEdgeVisited}: LoopSearch,
  arcs: readonly number[],
): Set<number> {
  const repeatedEdges = new Set<number>();
  for (const arc of arcs) {
    if (isEdgeVisited[getEdge(arc)]) {
      repeatedEdges.add(getEdge(arc));
    }
    isEdgeVisited[getEdge(arc)] = 1;
  }
  for (const arc of arcs) {
    isEdgeVisited[getEdge(arc)] = 0;
  }
  return repeatedEdges;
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
  const {graph, connectorM, targetDistanceM, overlapMeter} = search;
  const connectorsM = 2 * connectorM;
  const distanceM = getArcsLengthM(graph, arcs) + connectorsM;
  const arcOverlapsM = overlapMeter.measureOverlapsM(arcs, connectorM);
  search.workCount += overlapMeter.sampleCount / SAMPLES_PER_WORK_UNIT;
  const repeatedEdges = findRepeatedEdges(search, arcs);
  const repeatedArcs =
    repeatedEdges.size > 0
      ? arcs.filter(arc => repeatedEdges.has(getEdge(arc)))
      : [];
  const measures: LoopMeasures = {
    distanceM,
    distanceErrorRatio: Math.abs(distanceM / targetDistanceM - 1),
    cost:
      getPathCost(graph, getWeighting(graph.sport, 'quiet'), arcs) +
      connectorsM,
    areaM2: Math.abs(sumSweptAreasM2(graph, arcs)),
    repeatedM: getArcsLengthM(graph, repeatedArcs) + connectorsM,
    overlapM: sum(arcOverlapsM) + connectorsM,
  };
  return {
    ...measures,
    arcs,
    arcOverlapsM,
    repeatedEdges,
    preference,
    score: getScore(measures),
  };
}
