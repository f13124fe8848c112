import sortBy from 'lodash/sortBy';
import {MAX_CANDIDATE_COUNT} from '../../../../common/schemas/routing';
import {closeLoop, type OpenLoop} from './closeLoop';
import {DistinctLoops, MAX_SHARED_RATIO} from './distinctLoops';
import type {Loop} from './evaluateLoop';
import {listWaypointSeeds} from './listWaypointSeeds';
import {isCircuit, isExactCircuit, isWithinTolerance} from './loopScore';
import type {LoopSearch} from './loopSearch';
import {reopenLoop} from './reopenLoop';

const FIRST_ROUND_SEED_COUNT = 18;
const SEEDS_PER_ROUND = 6;
const PARENTS_PER_ROUND = 12;
const MIN_CANDIDATE_COUNT = 12;
const MAX_ROUND_COUNT = 80;
/** The search stops at the first limit once its result is adequate, and at the second in any case. */
const USUAL_WORK_LIMIT = 120_000;
const MAX_WORK_LIMIT = 1_200_000;

function isAdequate(candidates: readonly Loop[]): boolean {
  return (
    candidates.length >= MIN_CANDIDATE_COUNT && isExactCircuit(candidates[0])
  );
}

/** Closes each of `openLoops` while the work limit permits. */
export function closeLoops(
  search: LoopSearch,
  openLoops: readonly OpenLoop[],
  workLimit: number,
): Loop[] {
  return openLoops.flatMap(openLoop =>
    search.workCount < workLimit ? closeLoop(search, openLoop) : [],
  );
}

/**
 * Closes loops through waypoints, then improves them in rounds: each round cuts a gap into the best
 * distinct loops and closes it again. Returns every loop that it evaluated, best first.
 */
export function searchLoops(search: LoopSearch): Loop[] {
  const seeds = listWaypointSeeds(search);
  let loops = sortBy(
    closeLoops(search, seeds.splice(0, FIRST_ROUND_SEED_COUNT), MAX_WORK_LIMIT),
    'score',
  );
  let attemptIndex = 0;
  for (
    let round = 0;
    round < MAX_ROUND_COUNT && search.workCount < MAX_WORK_LIMIT;
    round++
  ) {
    const distinct = new DistinctLoops(search);
    distinct.addLoops(loops, MAX_SHARED_RATIO);
    const candidates = distinct.loops.filter(isWithinTolerance);
    const isComplete =
      candidates.length === MAX_CANDIDATE_COUNT && candidates.every(isCircuit);
    if (
      isAdequate(candidates) &&
      (search.workCount >= USUAL_WORK_LIMIT || (isComplete && round > 0))
    ) {
      break;
    }
    const reopenedLoops = distinct.loops
      .slice(0, PARENTS_PER_ROUND)
      .map(loop => reopenLoop(search.graph, loop, attemptIndex++));
    const openLoops = [
      ...reopenedLoops,
      ...seeds.splice(0, isComplete ? 0 : SEEDS_PER_ROUND),
    ];
    loops = sortBy(
      [...loops, ...closeLoops(search, openLoops, MAX_WORK_LIMIT)],
      'score',
    );
  }
  return loops;
}
