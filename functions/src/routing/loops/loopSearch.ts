import type {NodeSet} from '../graph/components';
import type {RoadGraph} from '../graph/roadGraph';
import {ShortestPathTree} from '../search/shortestPathTree';
import {EdgePenalties} from './edgePenalties';
import {OverlapMeter} from './overlapMeter';

export interface LoopProblem {
  graph: RoadGraph;

  startNode: number;
  /** The nodes that a loop may visit. */
  nodes: NodeSet;
  /** Includes the connector, once in each direction. */
  targetDistanceM: number;
  connectorM: number;
}

/** Sums along the path from a tree's root to each node, which score a closure in constant time. */
export interface TreeSums {
  sweptAreasM2: Float32Array;
  /** The final stretch of the path that the other tree also follows outwards: the stem of a spur. */
  sharedLengthsM: Float32Array;
}

/** A problem, with the buffers that its searches share and the work that they have done. */
export interface LoopSearch extends LoopProblem {
  /** What the arcs of a loop should add up to. */
  networkTargetM: number;
  forwardTree: ShortestPathTree;
  backwardTree: ShortestPathTree;
  forwardSums: TreeSums;
  backwardSums: TreeSums;
  penalties: EdgePenalties;
  overlapMeter: OverlapMeter;
  /** All zero between uses. */
  isEdgeVisited: Uint8Array;
  /** Hashes of the loops that have been evaluated. */
  knownLoopHashes: Set<number>;
  /** In settled nodes, or their equivalent. Limits count work, not time, so that results are reproducible. */
  workCount: number;
}

function allocateTreeSums({firstArcs}: RoadGraph): TreeSums {
  return {
    sweptAreasM2: new Float32Array(firstArcs.length),
    sharedLengthsM: new Float32Array(firstArcs.length),
  };
}

export function createLoopSearch(problem: LoopProblem): LoopSearch {
  const {graph, targetDistanceM, connectorM} = problem;
  return {
    ...problem,
    networkTargetM: targetDistanceM - 2 * connectorM,
    forwardTree: new ShortestPathTree(graph),
    backwardTree: new ShortestPathTree(graph),
    forwardSums: allocateTreeSums(graph),
    backwardSums: allocateTreeSums(graph),
    penalties: new EdgePenalties(graph),
    overlapMeter: new OverlapMeter(graph, 2 * targetDistanceM),
    isEdgeVisited: new Uint8Array(graph.edgeFlags.length),
    knownLoopHashes: new Set(),
    workCount: 0,
  };
}
