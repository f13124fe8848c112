import {getEdge, getReverseArc} from '../graph/roadGraph';
import type {LoopSearch} from './loopSearch';

/** A stretch that is retraced within this share of the loop leads nowhere: it is a spur, not a stem or a bridge. */
const MAX_SPUR_HEAD_RATIO = 0.15;

export interface Repeats {
  repeatedEdges: ReadonlySet<number>;
  /** The length of all traversals of the repeated edges. */
  repeatedM: number;
  /** The one-way length of the spurs. */
  spurM: number;
  /** Some edge is traversed more than twice. */
  hasLaps: boolean;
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

export function measureRepeats(
  search: LoopSearch,
  arcs: readonly number[],
): Repeats {
  const repeats = {
    repeatedEdges: findRepeatedEdges(search, arcs),
    repeatedM: 0,
    spurM: 0,
    hasLaps: false,
  };
  if (repeats.repeatedEdges.size === 0) {
    return repeats;
  }
  const endOffsetsByArc = new Map<number, number>();
  let repeatedArcCount = 0;
  let offsetM = 0;
  for (const arc of arcs) {
    const lengthM = search.graph.edgeLengthsM[getEdge(arc)];
    if (repeats.repeatedEdges.has(getEdge(arc))) {
      const headM =
        offsetM - (endOffsetsByArc.get(getReverseArc(arc)) ?? -Infinity);
      repeatedArcCount++;
      repeats.repeatedM += lengthM;
      repeats.spurM +=
        headM <= MAX_SPUR_HEAD_RATIO * search.targetDistanceM ? lengthM : 0;
      endOffsetsByArc.set(arc, offsetM + lengthM);
    }
    offsetM += lengthM;
  }
  return {
    ...repeats,
    hasLaps: repeatedArcCount > 2 * repeats.repeatedEdges.size,
  };
}
