import sortBy from 'lodash/sortBy';
import {getSurfaceLengthsM} from '../path/createPath';
import {
  DistinctLoops,
  MAX_SHARED_RATIO,
  MIN_CANDIDATE_COUNT,
} from './distinctLoops';
import type {Loop} from './evaluateLoop';
import {isCircuit, isCleanCircuit, isWithinTolerance} from './loopScore';
import type {LoopProblem} from './loopSearch';

/** Loops that differ this much are taken before closer variants, which spreads the candidates out. */
const PREFERRED_SHARED_RATIO = 0.4;
/** Variety outweighs score only among loops this close to the best one. */
const VARIETY_SCORE_MARGIN = 0.7;
const RESERVED_COUNT = 4;
/** A little above the share at which the app labels a loop as off-road or as a cycleway loop. */
const MIN_PREFERRED_SURFACE_RATIO = 0.32;

function rankLoops(loops: readonly Loop[]): Loop[] {
  return sortBy(loops.filter(isWithinTolerance), 'score');
}

function hasPreferredSurface({graph}: LoopProblem, loop: Loop): boolean {
  const {offRoadM, cyclewayM} = getSurfaceLengthsM(graph, loop.arcs);
  return (
    (graph.sport === 'ride' ? cyclewayM : offRoadM) >=
    MIN_PREFERRED_SURFACE_RATIO * loop.distanceM
  );
}

/**
 * Distinct loops within tolerance, best first. The loops for each option of the request have reserved
 * slots and precede the rest; loops on the sport's preferred surface have reserved slots.
 */
export function selectCandidates(
  problem: LoopProblem,
  generalLoops: readonly Loop[],
  loopsByOption: readonly Loop[][],
): Loop[] {
  const loops = rankLoops(generalLoops);
  const circuits = loops.filter(isCleanCircuit);
  const distinct = new DistinctLoops(problem);
  const rankedLoopsByOption = loopsByOption.map(rankLoops);
  // One loop for each option comes first, so that none is crowded out by similar loops of another.
  rankedLoopsByOption.forEach(matches =>
    distinct.addLoops(matches, MAX_SHARED_RATIO, 1),
  );
  rankedLoopsByOption.forEach(matches =>
    distinct.addLoops(
      matches.filter(isCircuit),
      MAX_SHARED_RATIO,
      RESERVED_COUNT - 1,
    ),
  );
  const optionLoops = new Set(distinct.loops);

  distinct.addLoops(loops, MAX_SHARED_RATIO, 1);
  distinct.addLoops(
    circuits.filter(loop => hasPreferredSurface(problem, loop)),
    PREFERRED_SHARED_RATIO,
    RESERVED_COUNT,
  );
  distinct.addLoops(
    circuits.filter(
      loop => loop.score <= circuits[0].score + VARIETY_SCORE_MARGIN,
    ),
    PREFERRED_SHARED_RATIO,
  );
  distinct.addLoops(circuits, MAX_SHARED_RATIO);
  // Loops with a shared stem or a spur only make up for a shortage of circuits.
  distinct.addLoops(
    loops,
    MAX_SHARED_RATIO,
    MIN_CANDIDATE_COUNT - distinct.loops.length,
  );
  return sortBy(distinct.loops, [loop => !optionLoops.has(loop), 'score']);
}
