import type {PointOfInterest} from '../../../../common/schemas/pois';
import {MIN_LANDMARK_COUNT} from '../../../../common/schemas/routing';
import {
  getArcsLengthM,
  getEdge,
  getReverseArc,
  listOutgoingArcs,
  NO_ARC,
} from '../graph/roadGraph';
import type {PoiIndex} from '../path/poiIndex';
import {getWeighting} from '../search/weighting';
import type {OpenLoop} from './closeLoop';
import {createWideTest} from './gapRegion';
import type {LoopSearch} from './loopSearch';

const SEED_COUNT = 6;
const MAX_TOUR_LANDMARK_COUNT = 7;
/** The part of the target that a seed may take up, counting an estimate of the way back to the start. */
const MAX_SEED_RATIO = 0.95;
/** A tour that has enough landmarks stops growing here, which leaves room to close it well. */
const FULL_TOUR_RATIO = 0.55;

/** The points that a loop should pass, by the edges that pass them. */
export type PoisByEdge = ReadonlyMap<number, readonly PointOfInterest[]>;

/**
 * Extends `prefix` past the points that are in reach and not in `excludedPois`, cheapest first.
 * Returns at most `maxCount` extensions, each past a point that no earlier one ends at.
 */
function listExtensions(
  search: LoopSearch,
  prefix: readonly number[],
  poisByEdge: PoisByEdge,
  excludedPois: ReadonlySet<PointOfInterest>,
  maxCount: number,
): number[][] {
  const {graph, startNode, nodes, forwardTree: tree, penalties} = search;
  const rootArc = prefix.at(-1) ?? NO_ARC;
  const canReturn = createWideTest(
    graph,
    {
      maxLengthM:
        MAX_SEED_RATIO * search.networkTargetM - getArcsLengthM(graph, prefix),
    },
    startNode,
  );
  const reachedPois = new Set(excludedPois);
  const extensions: number[][] = [];

  function visitNode(node: number, lengthM: number): boolean {
    if (extensions.length >= maxCount || !canReturn(node, lengthM)) {
      return false;
    }
    for (const arc of listOutgoingArcs(graph, node)) {
      const pois = poisByEdge.get(getEdge(arc));
      if (
        pois?.some(poi => !reachedPois.has(poi)) &&
        graph.isArcOpen[arc] &&
        tree.parentArcs[node] !== getReverseArc(arc)
      ) {
        pois.forEach(poi => reachedPois.add(poi));
        extensions.push([...tree.getArcsTo(node), arc]);
      }
    }
    return true;
  }

  penalties.setUsedArcs(prefix);
  const root = rootArc === NO_ARC ? startNode : graph.arcHeads[rootArc];
  tree.grow({
    root,
    rootArc,
    nodes,
    weighting: getWeighting(graph.sport, 'quiet'),
    edgePenalties: penalties.costs,
    shouldExpand: visitNode,
  });
  search.workCount += tree.settledNodes.length;
  return extensions;
}

/** Paths from the start past single points, picked evenly from the nearest to the farthest. */
function listFirstLegs(search: LoopSearch, poisByEdge: PoisByEdge): number[][] {
  const legs = listExtensions(search, [], poisByEdge, new Set(), Infinity);
  const legCount = Math.min(SEED_COUNT, legs.length);
  return Array.from(
    {length: legCount},
    (_, index) => legs[Math.floor((index * legs.length) / legCount)],
  );
}

/** A viewpoint is often at the end of a short spur, so its loop may turn back there. */
export function listViewpointSeeds(
  search: LoopSearch,
  viewpointsByEdge: PoisByEdge,
): OpenLoop[] {
  return listFirstLegs(search, viewpointsByEdge).map(prefix => ({
    prefix,
    suffix: [],
    preference: 'quiet',
    allowsUTurn: true,
  }));
}

function needsLandmark(
  search: LoopSearch,
  tour: readonly number[],
  landmarkCount: number,
): boolean {
  const isBelowLengthLimit =
    getArcsLengthM(search.graph, tour) <
    FULL_TOUR_RATIO * search.networkTargetM;
  return (
    landmarkCount <
    (isBelowLengthLimit ? MAX_TOUR_LANDMARK_COUNT : MIN_LANDMARK_COUNT)
  );
}

/** Tours that go to one landmark and from there, repeatedly, to the nearest one not yet passed. */
export function* listLandmarkSeeds(
  search: LoopSearch,
  poiIndex: PoiIndex,
  landmarksByEdge: PoisByEdge,
): Generator<OpenLoop, void> {
  for (const tour of listFirstLegs(search, landmarksByEdge)) {
    for (
      let legCount = 1;
      legCount < MAX_TOUR_LANDMARK_COUNT &&
      needsLandmark(search, tour, poiIndex.countLandmarks(tour));
      legCount++
    ) {
      const [extension] = listExtensions(
        search,
        tour,
        landmarksByEdge,
        poiIndex.getPassedLandmarks(tour),
        1,
      );
      if (!extension) {
        break;
      }
      tour.push(...extension);
    }
    yield {prefix: tour, suffix: [], preference: 'quiet'};
  }
}
