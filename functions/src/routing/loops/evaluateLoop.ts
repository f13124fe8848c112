import sum from 'lodash/sum';
import {getArcsLengthM, getEdge} from '../graph/roadGraph';
import {getPathCost} from '../search/arcCosts';
import {getWeighting, type Preference} from '../search/weighting';
import {getScore, type LoopMeasures} from './loopScore';
import type {LoopSearch} from './loopSearch';
import {measureRepeats} from './measureRepeats';
import {sumSweptAreasM2} from './sweptArea';

const SAMPLES_PER_WORK_UNIT = 1.5;

export interface Loop extends LoopMeasures {
  arcs: readonly number[];
  arcOverlapsM: readonly number[];
  repeatedEdges: ReadonlySet<number>;
  hasLaps: boolean;
  /** The preference that found the loop. Its score uses `quiet`, so that all scores compare. */
  preference: Preference;
  score: number;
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
  const {repeatedEdges, repeatedM, spurM, hasLaps} = measureRepeats(
    search,
    arcs,
  );
  const measures: LoopMeasures = {
    distanceM,
    distanceErrorRatio: Math.abs(distanceM / targetDistanceM - 1),
    cost:
      getPathCost(graph, getWeighting(graph.sport, 'quiet'), arcs) +
      connectorsM,
    areaM2: Math.abs(sumSweptAreasM2(graph, arcs)),
    repeatedM: repeatedM + connectorsM,
    spurM,
    overlapM: sum(arcOverlapsM) + connectorsM,
  };
  return {
    ...measures,
    arcs,
    arcOverlapsM,
    repeatedEdges,
    hasLaps,
    preference,
    score: getScore(measures),
  };
}
