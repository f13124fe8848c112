import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import {MAX_CANDIDATE_COUNT} from '../../../../common/schemas/routing';
import {closeLoop, type OpenLoop} from './closeLoop';
import {
  DistinctLoops,
  MAX_SHARED_RATIO,
  MIN_CANDIDATE_COUNT,
} from './distinctLoops';
import type {Loop} from './evaluateLoop';
import {listFurtherSeeds, listInitialSeeds} from './listWaypointSeeds';
import {isCleanCircuit, isExactCircuit, isWithinTolerance} from './loopScore';
import type {LoopSearch} from './loopSearch';
import {reopenLoop} from './reopenLoop';

const SEEDS_PER_ROUND = 6;
const PARENTS_PER_ROUND = 8;
const MAX_ROUND_COUNT = 60;
/** Besides the distinct loops, this many of the best survive each round. */
const SURVIVOR_COUNT = 150;
/** Past this work, an adequate search stops as soon as a round gains no more than one circuit. */
const USUAL_WORK_LIMIT = 60_000;
/** The search stops in any case at this base plus this much for each metre of the target. */
const MAX_WORK_BASE = 600_000;
const MAX_WORK_PER_M = 12;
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

interface Progress {
  loops: Loop[];
  /** The best distinct loops, including those that are still too long or too short. */
  parents: Loop[];
  circuitCount: number;
  /** There are enough candidates, and the best is an exact circuit. */
  isAdequate: boolean;
}

function getProgress(search: LoopSearch, loops: readonly Loop[]): Progress {
  const distinct = new DistinctLoops(search);
  const sortedLoops = sortBy(loops, 'score');
  distinct.addLoops(sortedLoops, MAX_SHARED_RATIO);
  const candidates = distinct.loops.filter(isWithinTolerance);
  return {
    loops: union(sortedLoops.slice(0, SURVIVOR_COUNT), distinct.loops),
    parents: distinct.loops.slice(0, PARENTS_PER_ROUND),
    circuitCount: candidates.filter(isCleanCircuit).length,
    isAdequate:
      candidates.length >= MIN_CANDIDATE_COUNT && isExactCircuit(candidates[0]),
  };
}

function isFinished(
  search: LoopSearch,
  {isAdequate, circuitCount}: Progress,
  previous: Progress,
): boolean {
  const hasStalled =
    search.workCount >= USUAL_WORK_LIMIT &&
    circuitCount <= previous.circuitCount + 1;
  return isAdequate && (circuitCount === MAX_CANDIDATE_COUNT || hasStalled);
}

/**
 * Closes loops through waypoints, then improves them in rounds: each round cuts a gap into the best
 * distinct loops and closes it again.
 */
export function searchLoops(search: LoopSearch): Loop[] {
  const workLimit = MAX_WORK_BASE + MAX_WORK_PER_M * search.targetDistanceM;
  const initialLoops = closeLoops(
    search,
    listInitialSeeds(search).values(),
    FIRST_ROUND_WORK_RATIO * workLimit,
  );
  const furtherSeeds = listFurtherSeeds(search);
  let progress = getProgress(search, initialLoops);
  let attemptIndex = 0;
  for (
    let round = 0;
    round < MAX_ROUND_COUNT && search.workCount < workLimit;
    round++
  ) {
    const previous = progress;
    const isNarrow =
      previous.isAdequate && previous.circuitCount >= MIN_CANDIDATE_COUNT;
    const reopenedLoops = previous.parents.map(loop => ({
      ...reopenLoop(search.graph, loop, attemptIndex++),
      isNarrow,
    }));
    const loops = [
      ...previous.loops,
      ...closeLoops(search, reopenedLoops.values(), workLimit),
    ];
    if (!isNarrow || previous.circuitCount < MAX_CANDIDATE_COUNT) {
      loops.push(
        ...closeLoops(search, furtherSeeds, workLimit, SEEDS_PER_ROUND),
      );
    }
    progress = getProgress(search, loops);
    if (isFinished(search, progress, previous)) {
      break;
    }
  }
  return progress.loops;
}
