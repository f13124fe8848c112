import {LOOP_DISTANCE_TOLERANCE} from '../../../../common/schemas/routing';
import {
  getArcsLengthM,
  getArcTail,
  getEdge,
  getReverseArc,
  NO_ARC,
  reverseArcs,
} from '../graph/roadGraph';
import {getWeighting, type Preference} from '../search/weighting';
import {evaluateLoop, hashLoop, type Loop} from './evaluateLoop';
import {findMeetingArcs} from './findMeetingArcs';
import type {LoopSearch} from './loopSearch';

const MAX_LOOPS_PER_CLOSURE = 4;
/** Clearing the buffers and scoring the meeting arcs, as a count of settled nodes. */
const WORK_PER_CLOSURE = 200;

/** A loop with a gap between the end of `prefix` and the start of `suffix`. Either may be empty. */
export interface OpenLoop {
  prefix: readonly number[];
  suffix: readonly number[];
  preference: Preference;
  /** Permits turning back at the end of `prefix`, as at a viewpoint. */
  allowsUTurn?: boolean;
  /** Extra costs, by arc, for what an earlier closure of the gap showed to be poor. */
  arcPenalties?: ReadonlyMap<number, number>;
}

/**
 * Grows a tree from each side of the gap, both avoiding the fixed part. Every arc that leads from one
 * tree into the other closes the loop; returns the best closures that have not been evaluated before.
 */
export function closeLoop(
  search: LoopSearch,
  {prefix, suffix, preference, allowsUTurn, arcPenalties}: OpenLoop,
): Loop[] {
  const {graph, startNode, nodes, forwardTree, backwardTree, penalties} =
    search;
  const fixedArcs = [...prefix, ...suffix];
  penalties.setUsedArcs(fixedArcs);
  arcPenalties?.forEach((cost, arc) => {
    penalties.costs[getEdge(arc)] += cost;
  });

  const lastArc = prefix.at(-1) ?? NO_ARC;
  const gapStart = prefix.length > 0 ? graph.arcHeads[lastArc] : startNode;
  const gapEnd = suffix.length > 0 ? getArcTail(graph, suffix[0]) : startNode;
  const weighting = getWeighting(search.sport, preference);
  const maxLengthM =
    search.networkTargetM -
    getArcsLengthM(graph, fixedArcs) +
    (LOOP_DISTANCE_TOLERANCE / 2) * search.targetDistanceM;
  const sharedOptions = {
    weighting,
    nodes,
    edgePenalties: penalties.costs,
    maxLengthM,
  };
  forwardTree.grow({
    ...sharedOptions,
    root: gapStart,
    goal: gapEnd,
    rootArc: allowsUTurn ? NO_ARC : lastArc,
  });
  backwardTree.grow({
    ...sharedOptions,
    root: gapEnd,
    goal: gapStart,
    rootArc: suffix.length > 0 ? getReverseArc(suffix[0]) : NO_ARC,
    isBackward: true,
  });
  search.workCount +=
    WORK_PER_CLOSURE +
    forwardTree.settledNodes.length +
    backwardTree.settledNodes.length;

  const loops: Loop[] = [];
  for (const arc of findMeetingArcs(search, fixedArcs, weighting)) {
    const arcs = [
      ...prefix,
      ...forwardTree.getArcsTo(getArcTail(graph, arc)),
      arc,
      ...reverseArcs(backwardTree.getArcsTo(graph.arcHeads[arc])),
      ...suffix,
    ];
    const hash = hashLoop(arcs);
    if (!search.knownLoopHashes.has(hash)) {
      search.knownLoopHashes.add(hash);
      loops.push(evaluateLoop(search, arcs, preference));
    }
    if (loops.length === MAX_LOOPS_PER_CLOSURE) {
      break;
    }
  }
  return loops;
}
