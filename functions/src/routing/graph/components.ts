import {hasOneWays} from './edgeFlags';
import {
  getArcTail,
  getForwardArc,
  getReverseArc,
  NO_ARC,
  type RoadGraph,
} from './roadGraph';

/** One byte for each node: 1 if the node is in the set. */
export type NodeSet = Uint8Array;

/** The nodes that `root` can reach, or, `backward`, the nodes that can reach `root`. */
function findReachableNodes(
  graph: RoadGraph,
  root: number,
  direction: 'forward' | 'backward',
): NodeSet {
  const {firstArcs, nextArcs, arcHeads, isArcOpen} = graph;
  const isBackward = direction === 'backward';
  const isReached = new Uint8Array(firstArcs.length);
  const stack = [root];
  isReached[root] = 1;
  while (stack.length > 0) {
    for (
      let arc = firstArcs[stack.pop()!];
      arc !== NO_ARC;
      arc = nextArcs[arc]
    ) {
      const head = arcHeads[arc];
      if (
        !isReached[head] &&
        isArcOpen[isBackward ? getReverseArc(arc) : arc]
      ) {
        isReached[head] = 1;
        stack.push(head);
      }
    }
  }
  return isReached;
}

/** The strongly connected component of `root`: the nodes that a loop from it can visit. */
export function findComponent(graph: RoadGraph, root: number): NodeSet {
  const component = findReachableNodes(graph, root, 'forward');
  if (!hasOneWays(graph.sport)) {
    return component;
  }
  const returningNodes = findReachableNodes(graph, root, 'backward');
  for (let node = 0; node < component.length; node++) {
    component[node] &= returningNodes[node];
  }
  return component;
}

export function containsEdge(
  graph: RoadGraph,
  nodes: NodeSet,
  edge: number,
): boolean {
  const arc = getForwardArc(edge);
  return (
    nodes[graph.arcHeads[arc]] === 1 && nodes[getArcTail(graph, arc)] === 1
  );
}

/** Removes the trees that hang off `nodes`, except the branches that lead to `keptNodes`. */
export function removeDeadEnds(
  graph: RoadGraph,
  nodes: NodeSet,
  keptNodes: ReadonlySet<number>,
): NodeSet {
  const {firstArcs, nextArcs, arcHeads} = graph;
  const remainingNodes = nodes.slice();
  for (let leaf = 0; leaf < graph.nodeCount; leaf++) {
    // Removing a leaf can turn its neighbour into one.
    let node = leaf;
    while (remainingNodes[node]) {
      let degree = 0;
      let neighbor = node;
      for (let arc = firstArcs[node]; arc !== NO_ARC; arc = nextArcs[arc]) {
        if (remainingNodes[arcHeads[arc]]) {
          degree++;
          neighbor = arcHeads[arc];
        }
      }
      if (degree > 1 || keptNodes.has(node)) {
        break;
      }
      remainingNodes[node] = 0;
      node = neighbor;
    }
  }
  return remainingNodes;
}
