import sortBy from 'lodash/sortBy';
import {getNorm} from '../graph/plane';
import {getWeighting, type Preference} from '../search/weighting';
import type {OpenLoop} from './closeLoop';
import type {LoopSearch} from './loopSearch';

const SECTOR_COUNT = 12;
/** Steps through all sectors, with consecutive ones far apart, so that any prefix of the seeds is spread out. */
const SECTOR_STRIDE = 5;
/** Network distances of waypoints, as ratios of the target, in order of use. The later bands serve sparse networks. */
const DISTANCE_BANDS = [
  {min: 0.28, max: 0.35},
  {min: 0.21, max: 0.28},
  {min: 0.35, max: 0.45},
  {min: 0.12, max: 0.21},
  {min: 0, max: 0.12},
];
const MAX_DISTANCE_RATIO = Math.max(...DISTANCE_BANDS.map(band => band.max));

interface Waypoint {
  slot: number;
  prefix: number[];
}

/** For each band and sector, the path from the start that is cheapest for the straight distance that it covers. */
function listWaypoints(search: LoopSearch, preference: Preference): Waypoint[] {
  const {graph, startNode, nodes, networkTargetM, forwardTree: tree} = search;
  tree.grow({
    root: startNode,
    nodes,
    weighting: getWeighting(search.sport, preference),
    maxLengthM: MAX_DISTANCE_RATIO * networkTargetM,
  });
  search.workCount += tree.settledNodes.length;

  const bestBySlot = new Map<number, {node: number; costPerM: number}>();
  for (const node of tree.settledNodes.subarray(1)) {
    const distanceRatio = tree.lengthsM[node] / networkTargetM;
    const bandIndex = DISTANCE_BANDS.findIndex(
      ({min, max}) => distanceRatio >= min && distanceRatio < max,
    );
    const xM = graph.nodeXM[node] - graph.nodeXM[startNode];
    const yM = graph.nodeYM[node] - graph.nodeYM[startNode];
    const sector = Math.floor(
      (Math.atan2(yM, xM) / (2 * Math.PI) + 1) * SECTOR_COUNT,
    );
    const slot =
      bandIndex * SECTOR_COUNT + ((sector * SECTOR_STRIDE) % SECTOR_COUNT);
    const costPerM = tree.costs[node] / getNorm(xM, yM);
    if (
      bandIndex >= 0 &&
      costPerM < (bestBySlot.get(slot)?.costPerM ?? Infinity)
    ) {
      bestBySlot.set(slot, {node, costPerM});
    }
  }
  return [...bestBySlot].map(([slot, {node}]) => ({
    slot,
    prefix: tree.getArcsTo(node),
  }));
}

/** Outbound paths in every direction, most promising first. One in three favours the sport's special ground. */
export function listWaypointSeeds(search: LoopSearch): OpenLoop[] {
  const groundPreference = search.sport === 'ride' ? 'cycleway' : 'offRoad';
  const quietSeeds = listWaypoints(search, 'quiet').map(waypoint => ({
    ...waypoint,
    preference: 'quiet' as const,
  }));
  const groundSeeds = listWaypoints(search, groundPreference)
    .filter(({slot}) => (slot + Math.floor(slot / SECTOR_COUNT)) % 2 === 0)
    .map(waypoint => ({...waypoint, preference: groundPreference}) as const);
  return sortBy([...quietSeeds, ...groundSeeds], 'slot').map(
    ({prefix, preference}) => ({prefix, suffix: [], preference}),
  );
}
