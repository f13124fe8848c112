import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import {getArcPoints} from '../graph/arcPoints';
import type {NodeSet} from '../graph/components';
import {getLocationAtDistance} from '../graph/edgePoints';
import {
  getEdge,
  getForwardArc,
  getReverseArc,
  reverseArcs,
} from '../graph/roadGraph';
import {splitEdge} from '../graph/splitEdge';
import type {TreeOptions} from '../search/shortestPathTree';
import {getWeighting} from '../search/weighting';
import {evaluateLoop, type Loop} from './evaluateLoop';
import type {LoopSearch} from './loopSearch';

/** Grows the forward tree from the start, on the edges that are open in both directions. */
function growTwoWayTree(
  {graph, startNode, forwardTree}: LoopSearch,
  nodes: NodeSet,
  limit: Pick<TreeOptions, 'shouldExpand' | 'goal'>,
): void {
  const edgePenalties = new Float32Array(graph.edgeCount).map((_, edge) => {
    const arc = getForwardArc(edge);
    return graph.isArcOpen[arc] && graph.isArcOpen[getReverseArc(arc)]
      ? 0
      : Infinity;
  });
  forwardTree.grow({
    root: startNode,
    nodes,
    weighting: getWeighting(graph.sport, 'quiet'),
    edgePenalties,
    ...limit,
  });
}

/**
 * The last resort: out along one path for half the target, or as far as `component` reaches, and back.
 * It splits an edge at the turning point, which invalidates the loops that `search` found earlier.
 */
export function findOutAndBack(
  search: LoopSearch,
  component: NodeSet,
): Loop | null {
  const {graph, forwardTree: tree} = search;
  const halfM = search.networkTargetM / 2;
  growTwoWayTree(search, component, {
    shouldExpand: (_, lengthM) => lengthM <= halfM,
  });

  const nodes = [...tree.settledNodes.subarray(1)];
  const beyondNodes = nodes.filter(node => tree.lengthsM[node] > halfM);
  const beyondNode = minBy(
    beyondNodes,
    node => tree.costs[node] / tree.lengthsM[node],
  );
  let turningNode = beyondNode ?? maxBy(nodes, node => tree.lengthsM[node]);
  if (turningNode === undefined) {
    return null;
  }
  if (beyondNode !== undefined) {
    const edge = getEdge(tree.parentArcs[beyondNode]);
    const excessM = tree.lengthsM[beyondNode] - halfM;
    const offsetM =
      tree.parentArcs[beyondNode] === getForwardArc(edge)
        ? graph.edgeLengthsM[edge] - excessM
        : excessM;
    turningNode = splitEdge(
      graph,
      edge,
      getLocationAtDistance(getArcPoints(graph, getForwardArc(edge)), offsetM),
    );
    component[turningNode] = 1;
    growTwoWayTree(search, component, {goal: turningNode});
  }
  const outboundArcs = tree.getArcsTo(turningNode);
  return evaluateLoop(
    search,
    [...outboundArcs, ...reverseArcs(outboundArcs)],
    'quiet',
  );
}
