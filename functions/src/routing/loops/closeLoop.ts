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
import {createNarrowTest, createWideTest, type Gap} from './gapRegion';
import type {LoopSearch} from './loopSearch';
import {getSweptAreaM2, sumSweptAreasM2} from './sweptArea';

const MAX_LOOPS_PER_CLOSURE = 3;
/** The trees reach far enough for a loop that exceeds the target by this ratio. */
const LENGTH_MARGIN_RATIO = 0.03;
/** Clearing the buffers and preparing the penalties, as a count of settled nodes. */
const WORK_PER_CLOSURE = 200;

/** A loop with a gap between the end of `prefix` and the start of `suffix`. Either may be empty. */
export interface OpenLoop {
  prefix: readonly number[];
  suffix: readonly number[];
  preference: Preference;
  /** Searches only where a round loop is likely, which suffices in a dense network. */
  isNarrow?: boolean;
  /** Permits turning back at the end of `prefix`, as at a viewpoint. */
  allowsUTurn?: boolean;
  /** Extra costs, by arc, for what an earlier closure of the gap showed to be poor. */
  arcPenalties?: ReadonlyMap<number, number>;
}

function getGap(search: LoopSearch, {prefix, suffix}: OpenLoop): Gap {
  const {graph} = search;
  const fixedArcs = [...prefix, ...suffix];
  const startNode =
    prefix.length > 0
      ? graph.arcHeads[prefix[prefix.length - 1]]
      : search.startNode;
  const endNode =
    suffix.length > 0 ? getArcTail(graph, suffix[0]) : search.startNode;
  return {
    startNode,
    endNode,
    maxLengthM:
      search.networkTargetM -
      getArcsLengthM(graph, fixedArcs) +
      LENGTH_MARGIN_RATIO * search.targetDistanceM,
    fixedAreaM2:
      sumSweptAreasM2(graph, fixedArcs) +
      getSweptAreaM2(graph, startNode, endNode),
  };
}

function growTrees(search: LoopSearch, openLoop: OpenLoop): void {
  const {graph, nodes, forwardTree, backwardTree, penalties} = search;
  const {prefix, suffix, preference, isNarrow, allowsUTurn} = openLoop;
  const gap = getGap(search, openLoop);
  const createTest = isNarrow ? createNarrowTest : createWideTest;
  const sharedOptions = {
    weighting: getWeighting(graph.sport, preference),
    nodes,
    edgePenalties: penalties.costs,
  };
  forwardTree.grow({
    ...sharedOptions,
    root: gap.startNode,
    rootArc: allowsUTurn ? NO_ARC : prefix.at(-1),
    isBackward: false,
    shouldExpand: createTest(graph, gap, gap.endNode),
  });
  backwardTree.grow({
    ...sharedOptions,
    root: gap.endNode,
    rootArc: suffix.length > 0 ? getReverseArc(suffix[0]) : NO_ARC,
    isBackward: true,
    shouldExpand: createTest(graph, gap, gap.startNode),
  });
  search.workCount +=
    WORK_PER_CLOSURE +
    forwardTree.settledNodes.length +
    backwardTree.settledNodes.length;
}

/**
 * Grows a tree from each side of the gap, both avoiding the fixed part. Every arc that leads from one
 * tree into the other closes the loop; returns the best closures that have not been evaluated before.
 */
export function closeLoop(search: LoopSearch, openLoop: OpenLoop): Loop[] {
  const {graph, forwardTree, backwardTree, penalties, knownLoopHashes} = search;
  const {prefix, suffix, preference, arcPenalties} = openLoop;
  const fixedArcs = [...prefix, ...suffix];
  penalties.setUsedArcs(fixedArcs);
  arcPenalties?.forEach((cost, arc) => {
    penalties.costs[getEdge(arc)] += cost;
  });
  growTrees(search, openLoop);

  const loops: Loop[] = [];
  for (const arc of findMeetingArcs(
    search,
    fixedArcs,
    getWeighting(graph.sport, preference),
  )) {
    const arcs = prefix.concat(
      forwardTree.getArcsTo(getArcTail(graph, arc)),
      arc,
      reverseArcs(backwardTree.getArcsTo(graph.arcHeads[arc])),
      suffix,
    );
    const hash = hashLoop(arcs);
    if (!knownLoopHashes.has(hash)) {
      knownLoopHashes.add(hash);
      loops.push(evaluateLoop(search, arcs, preference));
    }
    if (loops.length === MAX_LOOPS_PER_CLOSURE) {
      break;
    }
  }
  return loops.filter(loop => !loop.hasLaps);
}
