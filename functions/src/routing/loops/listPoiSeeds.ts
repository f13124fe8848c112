import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import type {PointOfInterest} from '../../../../common/schemas/pois';
import {MIN_LANDMARK_COUNT} from '../../../../common/schemas/routing';

import {
  getArcsLengthM,
  getArcTail,
  getForwardArc,
  getReverseArc,
  NO_ARC,
} from '../graph/roadGraph';
import type {PoiIndex} from '../path/poiIndex';
import {getWeighting} from '../search/weighting';
import type {OpenLoop} from './closeLoop';
import {createWideTest} from './gapRegion';
import type {LoopSearch} from './loopSearch';

const SEED_COUNT = 8;
const MAX_TOUR_LANDMARK_COUNT = 7;
/** The part of the target that a seed may take up, counting the straight line back to the start. */
const MAX_SEED_RATIO = 0.9;
/** A tour that has enough landmarks stops growing here, which leaves room to close it well. */
const FULL_TOUR_RATIO = 0.55;

/** Points of interest, each with the edges that pass it. */
export type EdgesByPoi = ReadonlyMap<PointOfInterest, readonly number[]>;

/** Extends `prefix` past each point that is in reach, and returns the last arc of each extension, cheapest first. */
function findPassingArcs(
  search: LoopSearch,
  prefix: readonly number[],
  edgeLists: Iterable<readonly number[]>,
): number[] {
  const {graph, startNode, nodes, forwardTree: tree, penalties} = search;
  const rootArc = prefix.at(-1) ?? NO_ARC;
  const maxLengthM =
    MAX_SEED_RATIO * search.networkTargetM - getArcsLengthM(graph, prefix);
  penalties.setUsedArcs(prefix);
  const root = rootArc === NO_ARC ? startNode : graph.arcHeads[rootArc];
  const canReturn = createWideTest(graph, {maxLengthM}, startNode);
  tree.grow({
    root,
    rootArc,
    nodes,
    shouldExpand: canReturn,
    weighting: getWeighting(graph.sport, 'quiet'),
    edgePenalties: penalties.costs,
  });
  search.workCount += tree.settledNodes.length;

  function isInReach(arc: number): boolean {
    const tail = getArcTail(graph, arc);
    return (
      graph.isArcOpen[arc] === 1 &&
      tree.isSettled[tail] === 1 &&
      tree.parentArcs[tail] !== getReverseArc(arc) &&
      canReturn(tail, tree.lengthsM[tail])
    );
  }
  const getCost = (arc: number): number => tree.costs[getArcTail(graph, arc)];
  const passingArcs = [...edgeLists].flatMap(edges => {
    const arcs = edges
      .map(getForwardArc)
      .flatMap(arc => [arc, getReverseArc(arc)]);
    return minBy(arcs.filter(isInReach), getCost) ?? [];
  });
  return sortBy([...new Set(passingArcs)], getCost);
}

/** Valid until the forward tree is grown again. */
function getExtension(
  {graph, forwardTree}: LoopSearch,
  passingArc: number,
): number[] {
  return [...forwardTree.getArcsTo(getArcTail(graph, passingArc)), passingArc];
}

/** Paths from the start past single points, picked evenly from the nearest to the farthest. */
function listFirstLegs(search: LoopSearch, edgesByPoi: EdgesByPoi): number[][] {
  const arcs = findPassingArcs(search, [], edgesByPoi.values());
  const legCount = Math.min(SEED_COUNT, arcs.length);
  return Array.from({length: legCount}, (_, index) =>
    getExtension(search, arcs[Math.floor((index * arcs.length) / legCount)]),
  );
}

/** A viewpoint is often at the end of a short spur, so its loop may turn back there. */
export function listViewpointSeeds(
  search: LoopSearch,
  edgesByViewpoint: EdgesByPoi,
): OpenLoop[] {
  return listFirstLegs(search, edgesByViewpoint).map(prefix => ({
    prefix,
    suffix: [],
    preference: 'quiet',
    allowsUTurn: true,
  }));
}

/** Tours that go to one landmark and from there, repeatedly, to the nearest one not yet passed. */
export function listLandmarkSeeds(
  search: LoopSearch,
  poiIndex: PoiIndex,
  edgesByLandmark: EdgesByPoi,
  workLimit: number,
): OpenLoop[] {
  const seeds: OpenLoop[] = [];
  for (const tour of listFirstLegs(search, edgesByLandmark)) {
    let passedLandmarks = poiIndex.getPassedLandmarks(tour);
    const needsLandmark = (): boolean =>
      passedLandmarks.size < MIN_LANDMARK_COUNT ||
      (passedLandmarks.size < MAX_TOUR_LANDMARK_COUNT &&
        getArcsLengthM(search.graph, tour) <
          FULL_TOUR_RATIO * search.networkTargetM);
    while (needsLandmark() && search.workCount < workLimit) {
      const edgeLists = [...edgesByLandmark]
        .filter(([landmark]) => !passedLandmarks.has(landmark))
        .map(([, edges]) => edges);
      const [nearestArc] = findPassingArcs(search, tour, edgeLists);
      if (nearestArc === undefined) {
        break;
      }
      tour.push(...getExtension(search, nearestArc));
      passedLandmarks = poiIndex.getPassedLandmarks(tour);
    }
    seeds.push({prefix: tour, suffix: [], preference: 'quiet'});
  }
  return seeds;
}
