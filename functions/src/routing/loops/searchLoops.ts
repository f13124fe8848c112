import sortBy from 'lodash/sortBy';
import {MAX_CANDIDATE_COUNT} from '../../../../common/schemas/routing';
import {closeLoop, type OpenLoop} from './closeLoop';
import {DistinctLoops, MAX_SHARED_RATIO} from './distinctLoops';
import type {Loop} from './evaluateLoop';
import {listFurtherSeeds, listInitialSeeds} from './listWaypointSeeds';
import {isCircuit, isExactCircuit, isWithinTolerance} from './loopScore';
import type {LoopSearch} from './loopSearch';
import {reopenLoop} from './reopenLoop';

const SEEDS_PER_ROUND = 6;
const PARENTS_PER_ROUND = 8;
const MIN_CANDIDATE_COUNT = 12;
const MAX_ROUND_COUNT = 100;
/** The search stops here once its result is adequate. */
const USUAL_WORK_LIMIT = 100_000;
/** The search stops in any case at this base plus this much for each metre of the target. */
const MAX_WORK_BASE = 600_000;
const MAX_WORK_PER_M = 25;
/** The first seeds may use this share of the work, which leaves the rest for improvement. */
const FIRST_ROUND_WORK_RATIO = 0.4;

/** Closes the next `maxCount` of `openLoops`, or fewer if the work reaches `workLimit`. */
export function closeLoops(
  search: LoopSearch,
  openLoops: Iterator<OpenLoop>,
  workLimit: number,
  maxCount = Infinity,
): Loop[] {
  const loops: Loop[] = [];
  for (
    let count = 0;
    count < maxCount && search.workCount < workLimit;
    count++
  ) {
    const next = openLoops.next();
    if (next.done) {
      break;
    }
    loops.push(...closeLoop(search, next.value));
  }
  return loops;
}

/**
 * Closes loops through waypoints, then improves them in rounds: each round cuts a gap into the best
 * distinct loops and closes it again. Returns every loop that it evaluated.
 */
export function searchLoops(search: LoopSearch): Loop[] {
  const workLimit = MAX_WORK_BASE + MAX_WORK_PER_M * search.targetDistanceM;
  const loops = closeLoops(
    search,
    listInitialSeeds(search).values(),
    FIRST_ROUND_WORK_RATIO * workLimit,
  );
  const furtherSeeds = listFurtherSeeds(search);
  let attemptIndex = 0;
  let previousCount = 0;
  for (
    let round = 0;
    round < MAX_ROUND_COUNT && search.workCount < workLimit;
    round++
  ) {
    const distinct = new DistinctLoops(search);
    distinct.addLoops(sortBy(loops, 'score'), MAX_SHARED_RATIO);
    const candidates = distinct.loops.filter(isWithinTolerance);
    const isAdequate =
      candidates.length >= MIN_CANDIDATE_COUNT && isExactCircuit(candidates[0]);
    const isFull = candidates.length === MAX_CANDIDATE_COUNT;
    const isSettled = isFull || candidates.length <= previousCount;
    const isFinished =
      search.workCount >= USUAL_WORK_LIMIT
        ? isSettled
        : isFull && candidates.every(isCircuit);
    if (round > 0 && isAdequate && isFinished) {
      break;
    }
    previousCount = candidates.length;

    const isDense =
      isAdequate && candidates.filter(isCircuit).length >= MIN_CANDIDATE_COUNT;
    const reopenedLoops = distinct.loops
      .slice(0, PARENTS_PER_ROUND)
      .map(loop => ({
        ...reopenLoop(search.graph, loop, attemptIndex++),
        isNarrow: isDense,
      }));
    loops.push(...closeLoops(search, reopenedLoops.values(), workLimit));
    loops.push(
      ...closeLoops(
        search,
        furtherSeeds,
        workLimit,
        isDense && isFull ? 0 : SEEDS_PER_ROUND,
      ),
    );
  }
  return loops;
}
