import FlatQueue from 'flatqueue';
import type {NodeSet} from '../graph/components';
import {
  getArcTail,
  getEdge,
  getNodeDistanceM,
  getReverseArc,
  NO_ARC,
  NO_INDEX,
  type RoadGraph,
} from '../graph/roadGraph';
import {getEdgeCost, getTurnCost} from './arcCosts';
import type {Weighting} from './weighting';

/** Whether a tree continues from a node that it has reached by a path of `lengthM`. */
export type ExpansionTest = (node: number, lengthM: number) => boolean;

export interface TreeOptions {
  root: number;
  /** The arc by which the route arrives at `root`, in the tree's direction. The tree does not turn back along it. */
  rootArc?: number;
  /** A backward tree holds the paths that lead to `root`, with their arcs pointing away from it. */
  isBackward?: boolean;
  weighting: Weighting;
  /** The only nodes that the tree may enter. */
  nodes: NodeSet;
  edgePenalties?: Float32Array;
  shouldExpand?: ExpansionTest;
  /** Searches towards this node (A*) and stops there. */
  goal?: number;
}

/**
 * Dijkstra's algorithm, with buffers that one request reuses. Each node keeps one label, and a turn is
 * charged from that label's arc: an approximation that halves the work of an edge-based search.
 */
export class ShortestPathTree {
  readonly costs: Float32Array;
  readonly lengthsM: Float32Array;
  readonly parentArcs: Int32Array;
  readonly isSettled: Uint8Array;
  /** In order of cost, so a parent precedes its children. */
  settledNodes: Int32Array;
  root = NO_INDEX;
  private readonly settledBuffer: Int32Array;
  private readonly queue: FlatQueue<number>;

  constructor(private readonly graph: RoadGraph) {
    const nodeCapacity = graph.firstArcs.length;
    this.costs = new Float32Array(nodeCapacity);
    this.lengthsM = new Float32Array(nodeCapacity);
    this.parentArcs = new Int32Array(nodeCapacity);
    this.isSettled = new Uint8Array(nodeCapacity);
    this.settledBuffer = new Int32Array(nodeCapacity);
    this.settledNodes = this.settledBuffer.subarray(0, 0);
    // Each arc enters the queue at most once.
    this.queue = new FlatQueue(graph.arcHeads.length, Float32Array, Int32Array);
  }

  grow({
    root,
    rootArc = NO_ARC,
    isBackward = false,
    weighting,
    nodes,
    edgePenalties,
    shouldExpand,
    goal = NO_INDEX,
  }: TreeOptions): void {
    const {
      graph,
      costs,
      lengthsM,
      parentArcs,
      isSettled,
      settledBuffer,
      queue,
    } = this;
    const {firstArcs, nextArcs, arcHeads, isArcOpen, edgeLengthsM} = graph;
    this.reset(root, rootArc);
    let settledCount = 0;

    while (queue.length > 0) {
      const node = queue.pop()!;
      if (isSettled[node]) {
        continue;
      }
      isSettled[node] = 1;
      settledBuffer[settledCount++] = node;
      if (node === goal) {
        break;
      }
      if (shouldExpand && !shouldExpand(node, lengthsM[node])) {
        continue;
      }
      const parentArc = parentArcs[node];
      for (let arc = firstArcs[node]; arc !== NO_ARC; arc = nextArcs[arc]) {
        const head = arcHeads[arc];
        if (
          isSettled[head] ||
          !nodes[head] ||
          arc === getReverseArc(parentArc) ||
          !isArcOpen[isBackward ? getReverseArc(arc) : arc]
        ) {
          continue;
        }
        const edge = getEdge(arc);
        const cost =
          costs[node] +
          getEdgeCost(graph, weighting, edge) +
          getTurnCost(graph, weighting, parentArc, arc) +
          (edgePenalties ? edgePenalties[edge] : 0);
        if (cost < costs[head]) {
          costs[head] = cost;
          lengthsM[head] = lengthsM[node] + edgeLengthsM[edge];
          parentArcs[head] = arc;
          queue.push(
            head,
            goal === NO_INDEX
              ? cost
              : cost + getNodeDistanceM(graph, head, goal),
          );
        }
      }
    }
    this.settledNodes = settledBuffer.subarray(0, settledCount);
  }

  /** The arcs from the root to `node`. */
  getArcsTo(node: number): number[] {
    if (!this.isSettled[node]) {
      throw new Error(
        `node ${node} is not settled in the tree with root ${this.root}`,
      );
    }
    const arcs: number[] = [];
    for (
      let current = node;
      current !== this.root;
      current = this.getParent(current)
    ) {
      arcs.push(this.parentArcs[current]);
    }
    return arcs.reverse();
  }

  getParent(node: number): number {
    return getArcTail(this.graph, this.parentArcs[node]);
  }

  private reset(root: number, rootArc: number): void {
    this.root = root;
    this.isSettled.fill(0);
    this.costs.fill(Infinity);
    this.costs[root] = 0;
    this.lengthsM[root] = 0;
    this.parentArcs[root] = rootArc;
    this.queue.clear();
    this.queue.push(root, 0);
  }
}
