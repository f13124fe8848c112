import sortBy from 'lodash/sortBy';
import {getGroundLengthsM} from '../path/createPath';
import {DistinctLoops, MAX_SHARED_RATIO} from './distinctLoops';
import type {Loop} from './evaluateLoop';
import {isCircuit, isWithinTolerance} from './loopScore';
import type {LoopProblem} from './loopSearch';

/** Loops that differ this much are taken before closer variants, which spreads the candidates out. */
const PREFERRED_SHARED_RATIO = 0.4;
const RESERVED_COUNT = 4;
/** A little above the share at which the app labels a loop as off-road or as a cycleway loop. */
const MIN_GROUND_RATIO = 0.32;

export type LoopPredicate = (loop: Loop) => boolean;

function followsSpecialGround({graph}: LoopProblem, loop: Loop): boolean {
  const {offRoadM, cyclewayM} = getGroundLengthsM(graph, loop.arcs);
  return (
    (graph.sport === 'ride' ? cyclewayM : offRoadM) >=
    MIN_GROUND_RATIO * loop.distanceM
  );
}

/**
 * Distinct loops within tolerance, best first. Loops that meet one of `requirements` have reserved slots
 * and precede the rest; loops on the sport's special ground have reserved slots.
 */
export function selectCandidates(
  problem: LoopProblem,
  allLoops: readonly Loop[],
  requirements: readonly LoopPredicate[],
): Loop[] {
  const loops = sortBy(allLoops.filter(isWithinTolerance), 'score');
  const circuits = loops.filter(isCircuit);
  const distinct = new DistinctLoops(problem);
  const loopsByRequirement = requirements.map(requirement =>
    loops.filter(requirement),
  );
  // One loop for each requirement comes first, so that none is crowded out by similar loops of another.
  loopsByRequirement.forEach(matches =>
    distinct.addLoops(matches, MAX_SHARED_RATIO, 1),
  );
  loopsByRequirement.forEach(matches =>
    distinct.addLoops(matches, MAX_SHARED_RATIO, RESERVED_COUNT - 1),
  );
  const requiredLoops = new Set(distinct.loops);

  distinct.addLoops(loops, MAX_SHARED_RATIO, 1);
  distinct.addLoops(
    circuits.filter(loop => followsSpecialGround(problem, loop)),
    PREFERRED_SHARED_RATIO,
    RESERVED_COUNT,
  );
  distinct.addLoops(circuits, PREFERRED_SHARED_RATIO);
  distinct.addLoops(loops, MAX_SHARED_RATIO);
  return sortBy(distinct.loops, [loop => !requiredLoops.has(loop), 'score']);
}
