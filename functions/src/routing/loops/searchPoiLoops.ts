import sortBy from 'lodash/sortBy';
import type {PointOfInterest} from '../../../../common/schemas/pois';
import {MIN_LANDMARK_COUNT} from '../../../../common/schemas/routing';
import {containsEdge, removeDeadEnds, type NodeSet} from '../graph/components';
import {
  getArcTail,
  getEdge,
  getForwardArc,
  isEdgeOpen,
  type RoadGraph,
} from '../graph/roadGraph';
import {isLandmark, isViewpoint, type PoiIndex} from '../path/poiIndex';
import type {OpenLoop} from './closeLoop';
import type {Loop} from './evaluateLoop';
import {
  listLandmarkSeeds,
  listViewpointSeeds,
  type EdgesByPoi,
} from './listPoiSeeds';
import {isExactCircuit} from './loopScore';
import type {LoopSearch} from './loopSearch';
import {reopenLoop} from './reopenLoop';
import {closeLoops} from './searchLoops';
import type {LoopPredicate} from './selectCandidates';

/** For each option, beyond the work of the main search. */
const WORK_LIMIT = 600_000;
const MAX_ROUND_COUNT = 8;
const PARENTS_PER_ROUND = 4;
/** Each landmark, up to the limit, lowers the score of a Sights loop by this much. */
const SCORE_PER_LANDMARK = 0.08;
const MAX_REWARDED_LANDMARK_COUNT = 8;

/** The loops found for an option of the request, and the test of whether a loop satisfies that option. */
export interface OptionResult {
  loops: Loop[];
  requirement: LoopPredicate;
}

function findEdgesByPoi(
  graph: RoadGraph,
  nodes: NodeSet,
  poiIndex: PoiIndex,
  isIncluded: (poi: PointOfInterest) => boolean,
): EdgesByPoi {
  const edgesByPoi = new Map<PointOfInterest, number[]>();
  for (let edge = 0; edge < graph.edgeCount; edge++) {
    if (isEdgeOpen(graph, edge) && containsEdge(graph, nodes, edge)) {
      for (const {poi} of poiIndex
        .findEdgePois(edge)
        .filter(passed => isIncluded(passed.poi))) {
        edgesByPoi.set(poi, [...(edgesByPoi.get(poi) ?? []), edge]);
      }
    }
  }
  return edgesByPoi;
}

/** Closes `seeds`, then re-closes the best results that meet `requirement` until one is an exact circuit. */
function searchFromSeeds(
  search: LoopSearch,
  seeds: OpenLoop[],
  requirement: LoopPredicate,
): Loop[] {
  const workLimit = search.workCount + WORK_LIMIT;
  let loops: Loop[] = [];
  let openLoops = seeds;
  let attemptIndex = 0;
  for (let round = 0; round < MAX_ROUND_COUNT; round++) {
    loops = sortBy(
      [
        ...loops,
        ...closeLoops(search, openLoops.values(), workLimit).filter(
          requirement,
        ),
      ],
      'score',
    );
    if (round > 0 && loops.some(isExactCircuit)) {
      break;
    }
    openLoops = loops
      .slice(0, PARENTS_PER_ROUND)
      .map(loop => reopenLoop(search.graph, loop, attemptIndex++));
  }
  return loops;
}

export function searchLandmarkLoops(
  search: LoopSearch,
  poiIndex: PoiIndex,
): OptionResult {
  const countLandmarks = (loop: Loop): number =>
    poiIndex.getPassedLandmarks(loop.arcs).size;
  const requirement: LoopPredicate = loop =>
    countLandmarks(loop) >= MIN_LANDMARK_COUNT;
  const edgesByLandmark = findEdgesByPoi(
    search.graph,
    search.nodes,
    poiIndex,
    isLandmark,
  );
  if (edgesByLandmark.size < MIN_LANDMARK_COUNT) {
    return {loops: [], requirement};
  }
  const seeds = listLandmarkSeeds(
    search,
    poiIndex,
    edgesByLandmark,
    search.workCount + WORK_LIMIT,
  );
  const loops = searchFromSeeds(search, seeds, requirement).map(loop => ({
    ...loop,
    score:
      loop.score -
      SCORE_PER_LANDMARK *
        Math.min(MAX_REWARDED_LANDMARK_COUNT, countLandmarks(loop)),
  }));
  return {loops, requirement};
}

/** `component` still has its dead ends, since a viewpoint may lie on one. */
export function searchViewpointLoops(
  search: LoopSearch,
  poiIndex: PoiIndex,
  component: NodeSet,
): OptionResult {
  const {graph, startNode} = search;
  const requirement: LoopPredicate = ({arcs}) =>
    arcs.some(arc =>
      poiIndex.getEdgePois(getEdge(arc)).some(({poi}) => isViewpoint(poi)),
    );
  const edgesByViewpoint = findEdgesByPoi(
    graph,
    component,
    poiIndex,
    isViewpoint,
  );
  const viewpointArcs = [...edgesByViewpoint.values()]
    .flat()
    .map(getForwardArc);
  const keptNodes = new Set([
    startNode,
    ...viewpointArcs.flatMap(arc => [
      getArcTail(graph, arc),
      graph.arcHeads[arc],
    ]),
  ]);
  const viewpointSearch = {
    ...search,
    nodes: removeDeadEnds(graph, component, keptNodes),
  };
  return {
    loops: searchFromSeeds(
      viewpointSearch,
      listViewpointSeeds(viewpointSearch, edgesByViewpoint),
      requirement,
    ),
    requirement,
  };
}
