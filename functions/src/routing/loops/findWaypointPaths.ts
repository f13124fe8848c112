import {getNorm} from '../graph/plane';
import {NO_INDEX} from '../graph/roadGraph';
import {getWeighting, type Preference} from '../search/weighting';
import type {LoopSearch} from './loopSearch';

export const SECTOR_COUNT = 12;
/** Added to a waypoint's cost for each straight metre, times its relative miss of the requested length. */
const LENGTH_MISS_WEIGHT = 8;

export interface LegOptions {
  preference: Preference;
  /** The length of a leg, as a ratio of the target. */
  distanceRatio: number;
  /** Rotates the sectors by this fraction of one. */
  sectorOffset: number;
  /** An inbound leg leads to the start, but its arcs point away from it. */
  isInbound?: boolean;
}

/**
 * For each sector around the start, a leg of about the requested length, or as long as the network
 * permits: the one that is cheapest for the straight distance it covers. An empty sector has an empty leg.
 */
export function findWaypointPaths(
  search: LoopSearch,
  {preference, distanceRatio, sectorOffset, isInbound}: LegOptions,
): number[][] {
  const {graph, startNode, nodes, forwardTree: tree} = search;
  const distanceM = distanceRatio * search.networkTargetM;
  const weighting = getWeighting(graph.sport, preference);
  tree.grow({
    root: startNode,
    nodes,
    weighting,
    isBackward: isInbound,
    shouldExpand: (_, lengthM) => lengthM <= distanceM,
  });
  search.workCount += tree.settledNodes.length;

  const bestNodes = new Int32Array(SECTOR_COUNT).fill(NO_INDEX);
  const bestScores = new Float64Array(SECTOR_COUNT).fill(Infinity);
  for (let index = 1; index < tree.settledNodes.length; index++) {
    const node = tree.settledNodes[index];
    const xM = graph.nodeXM[node] - graph.nodeXM[startNode];
    const yM = graph.nodeYM[node] - graph.nodeYM[startNode];
    const sector =
      Math.floor(
        (Math.atan2(yM, xM) / (2 * Math.PI) + 1) * SECTOR_COUNT + sectorOffset,
      ) % SECTOR_COUNT;
    const score =
      tree.costs[node] / getNorm(xM, yM) +
      LENGTH_MISS_WEIGHT * Math.abs(1 - tree.lengthsM[node] / distanceM);
    if (score < bestScores[sector]) {
      bestScores[sector] = score;
      bestNodes[sector] = node;
    }
  }
  return Array.from(bestNodes, node =>
    node === NO_INDEX ? [] : tree.getArcsTo(node),
  );
}
