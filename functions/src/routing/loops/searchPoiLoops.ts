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
  type PoisByEdge,
} from './listPoiSeeds';
import {isExactCircuit} from './loopScore';
import type {LoopSearch} from './loopSearch';
import {reopenLoop} from './reopenLoop';
import {closeLoops} from './searchLoops';

/** For each option, beyond the work of the main search. */
const WORK_LIMIT = 300_000;
const MAX_ROUND_COUNT = 8;
const PARENTS_PER_ROUND = 4;
/** Each landmark, up to the limit, lowers the score of a Sights loop by this much. */
const SCORE_PER_LANDMARK = 0.08;
const MAX_REWARDED_LANDMARK_COUNT = 8;

type LoopPredicate = (loop: Loop) => boolean;

function findPoisByEdge(
  graph: RoadGraph,
  nodes: NodeSet,
  poiIndex: PoiIndex,
  isIncluded: (poi: PointOfInterest) => boolean,
): PoisByEdge {
  const poisByEdge = new Map<number, PointOfInterest[]>();
  for (let edge = 0; edge < graph.edgeCount; edge++) {
    if (isEdgeOpen(graph, edge) && containsEdge(graph, nodes, edge)) {
      const pois = poiIndex
        .findEdgePois(edge)
        .map(({poi}) => poi)
        .filter(isIncluded);
      if (pois.length > 0) {
        poisByEdge.set(edge, pois);
      }
    }
  }
  return poisByEdge;
}

/** Closes `seeds`, then re-closes the best loops that meet `requirement` until one is an exact circuit. */
function searchFromSeeds(
  search: LoopSearch,
  seeds: Iterator<OpenLoop>,
  knownLoops: readonly Loop[],
  requirement: LoopPredicate,
): Loop[] {
  const workLimit = search.workCount + WORK_LIMIT;
  let loops = sortBy(
    [...knownLoops, ...closeLoops(search, seeds, workLimit)].filter(
      requirement,
    ),
    'score',
  );
  let attemptIndex = 0;
  for (
    let round = 0;
    round < MAX_ROUND_COUNT && !loops.some(isExactCircuit);
    round++
  ) {
    const openLoops = loops
      .slice(0, PARENTS_PER_ROUND)
      .map(loop => reopenLoop(search.graph, loop, attemptIndex++));
    loops = sortBy(
      [
        ...loops,
        ...closeLoops(search, openLoops.values(), workLimit).filter(
          requirement,
        ),
      ],
      'score',
    );
  }
  return loops;
}

export function searchLandmarkLoops(
  search: LoopSearch,
  poiIndex: PoiIndex,
  knownLoops: readonly Loop[],
): Loop[] {
  const requirement: LoopPredicate = ({arcs}) =>
    poiIndex.countLandmarks(arcs) >= MIN_LANDMARK_COUNT;
  const seeds = listLandmarkSeeds(
    search,
    poiIndex,
    findPoisByEdge(search.graph, search.nodes, poiIndex, isLandmark),
  );
  return searchFromSeeds(search, seeds, knownLoops, requirement).map(loop => ({
    ...loop,
    score:
      loop.score -
      SCORE_PER_LANDMARK *
        Math.min(
          MAX_REWARDED_LANDMARK_COUNT,
          poiIndex.countLandmarks(loop.arcs),
        ),
  }));
}

/** `component` still has its dead ends, since a viewpoint may lie on one. */
export function searchViewpointLoops(
  search: LoopSearch,
  poiIndex: PoiIndex,
  knownLoops: readonly Loop[],
  component: NodeSet,
): Loop[] {
  const {graph, startNode} = search;
  const requirement: LoopPredicate = ({arcs}) =>
    arcs.some(arc =>
      poiIndex.getEdgePois(getEdge(arc)).some(({poi}) => isViewpoint(poi)),
    );
  const viewpointsByEdge = findPoisByEdge(
    graph,
    component,
    poiIndex,
    isViewpoint,
  );
  const viewpointNodes = [...viewpointsByEdge.keys()]
    .map(getForwardArc)
    .flatMap(arc => [getArcTail(graph, arc), graph.arcHeads[arc]]);
  const viewpointSearch = {
    ...search,
    nodes: removeDeadEnds(
      graph,
      component,
      new Set([startNode, ...viewpointNodes]),
    ),
  };
  const seeds = listViewpointSeeds(viewpointSearch, viewpointsByEdge);
  return searchFromSeeds(
    viewpointSearch,
    seeds.values(),
    knownLoops,
    requirement,
  );
}
