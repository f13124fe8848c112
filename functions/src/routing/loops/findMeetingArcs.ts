import sortBy from 'lodash/sortBy';
import {
  getArcsLengthM,
  getEdge,
  getReverseArc,
  NO_ARC,
} from '../graph/roadGraph';
import {getEdgeCost, getPathCost, getTurnCost} from '../search/arcCosts';
import type {ShortestPathTree} from '../search/shortestPathTree';
import type {Weighting} from '../search/weighting';
import {estimateScore, getDistancePenalty, OVERLAP_WEIGHT} from './loopScore';
import type {LoopSearch, TreeSums} from './loopSearch';
import {getSweptAreaM2, sumSweptAreasM2} from './sweptArea';

/** Neighbouring arcs close nearly the same loop, so only the best arc in each cell of a grid is kept. */
const CELLS_PER_GAP_LENGTH = 10;
const GRID_SIDE = 16;
const MIN_CELL_SIZE_M = 50;

function accumulateSums(
  {graph}: LoopSearch,
  tree: ShortestPathTree,
  otherTree: ShortestPathTree,
  {sweptAreasM2, sharedLengthsM}: TreeSums,
): void {
  sweptAreasM2[tree.root] = 0;
  sharedLengthsM[tree.root] = 0;
  for (let index = 1; index < tree.settledNodes.length; index++) {
    const node = tree.settledNodes[index];
    const arc = tree.parentArcs[node];
    const parent = tree.getParent(node);
    const isShared =
      otherTree.isSettled[node] && otherTree.parentArcs[node] === arc;
    sweptAreasM2[node] =
      sweptAreasM2[parent] + getSweptAreaM2(graph, parent, node);
    sharedLengthsM[node] = isShared
      ? sharedLengthsM[parent] + graph.edgeLengthsM[getEdge(arc)]
      : 0;
  }
}

/** The arcs that lead from the forward tree into the backward tree without a U-turn, best first. */
export function findMeetingArcs(
  search: LoopSearch,
  fixedArcs: readonly number[],
  weighting: Weighting,
): number[] {
  const {
    graph,
    forwardTree,
    backwardTree,
    forwardSums,
    backwardSums,
    penalties,
    targetDistanceM,
  } = search;
  accumulateSums(search, forwardTree, backwardTree, forwardSums);
  accumulateSums(search, backwardTree, forwardTree, backwardSums);
  const fixedLengthM = getArcsLengthM(graph, fixedArcs) + 2 * search.connectorM;
  const fixedCost = getPathCost(graph, weighting, fixedArcs);
  const fixedAreaM2 = sumSweptAreasM2(graph, fixedArcs);
  const cellSizeM = Math.max(
    MIN_CELL_SIZE_M,
    (targetDistanceM - fixedLengthM) / CELLS_PER_GAP_LENGTH,
  );
  const bestArcs = new Int32Array(GRID_SIDE ** 2).fill(NO_ARC);
  const bestScores = new Float32Array(GRID_SIDE ** 2).fill(Infinity);
  let lowestScore = Infinity;

  for (const tail of forwardTree.settledNodes) {
    const arrivalArc = forwardTree.parentArcs[tail];
    const column = Math.floor(graph.nodeXM[tail] / cellSizeM) & (GRID_SIDE - 1);
    const cell =
      (Math.floor(graph.nodeYM[tail] / cellSizeM) & (GRID_SIDE - 1)) *
        GRID_SIDE +
      column;
    for (
      let arc = graph.firstArcs[tail];
      arc !== NO_ARC;
      arc = graph.nextArcs[arc]
    ) {
      const head = graph.arcHeads[arc];
      // The backward tree's arcs point away from its root, so it arrives at `head` against the loop's direction.
      const opposingArc = backwardTree.parentArcs[head];
      if (
        !backwardTree.isSettled[head] ||
        !graph.isArcOpen[arc] ||
        getReverseArc(arc) === arrivalArc ||
        arc === opposingArc
      ) {
        continue;
      }
      const edge = getEdge(arc);
      const distanceM =
        fixedLengthM +
        forwardTree.lengthsM[tail] +
        graph.edgeLengthsM[edge] +
        backwardTree.lengthsM[head];
      const errorRatio = Math.abs(distanceM / targetDistanceM - 1);
      if (getDistancePenalty(errorRatio) > lowestScore) {
        continue;
      }
      const spurM =
        forwardSums.sharedLengthsM[tail] + backwardSums.sharedLengthsM[head];
      const turnCost =
        getTurnCost(graph, weighting, arrivalArc, arc) +
        getTurnCost(graph, weighting, opposingArc, getReverseArc(arc));
      const arcCost =
        getEdgeCost(graph, weighting, edge) + penalties.costs[edge] + turnCost;
      const cost =
        fixedCost +
        forwardTree.costs[tail] +
        arcCost +
        backwardTree.costs[head] +
        OVERLAP_WEIGHT * spurM;
      const areaM2 =
        fixedAreaM2 +
        forwardSums.sweptAreasM2[tail] +
        getSweptAreaM2(graph, tail, head) -
        backwardSums.sweptAreasM2[head];
      const score = estimateScore(
        cost,
        distanceM,
        errorRatio,
        Math.abs(areaM2),
      );
      if (score < bestScores[cell]) {
        bestScores[cell] = score;
        bestArcs[cell] = arc;
        lowestScore = Math.min(lowestScore, score);
      }
    }
  }
  const cells = [...bestArcs.keys()].filter(cell => bestArcs[cell] !== NO_ARC);
  return sortBy(cells, cell => bestScores[cell]).map(cell => bestArcs[cell]);
}
