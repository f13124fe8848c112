import {getEdge, type RoadGraph} from '../graph/roadGraph';
import type {OpenLoop} from './closeLoop';
import type {Loop} from './evaluateLoop';
import {OVERLAP_WEIGHT} from './loopScore';

const MIN_GAP_RATIO = 0.08;
const MAX_GAP_RATIO = 0.6;
/** How much likelier the gap is to cover a metre that overlaps than one that does not. */
const OVERLAP_SAMPLING_WEIGHT = 6;
/** Multiples of these irrational numbers cover the unit cube evenly, and need no random state. */
const SEQUENCE_STEPS = [Math.SQRT2, Math.sqrt(3), Math.sqrt(5)];

function getCumulativeSums(values: readonly number[]): number[] {
  let total = 0;
  return values.map(value => (total += value));
}

/** Cuts a gap into `loop`, preferably where it overlaps itself. Each `attemptIndex` gives another gap. */
export function reopenLoop(
  graph: RoadGraph,
  loop: Loop,
  attemptIndex: number,
): OpenLoop {
  const {arcs, arcOverlapsM, preference} = loop;
  const [focusRatio, sizeRatio, shiftRatio] = SEQUENCE_STEPS.map(
    step => ((attemptIndex + 1) * step) % 1,
  );
  const lengthsM = arcs.map(arc => graph.edgeLengthsM[getEdge(arc)]);
  const endsM = getCumulativeSums(lengthsM);
  const weights = getCumulativeSums(
    lengthsM.map(
      (lengthM, index) =>
        lengthM + OVERLAP_SAMPLING_WEIGHT * arcOverlapsM[index],
    ),
  );

  const focusIndex = weights.findIndex(
    weight => weight >= focusRatio * weights[arcs.length - 1],
  );
  const gapM =
    loop.distanceM *
    (MIN_GAP_RATIO + (MAX_GAP_RATIO - MIN_GAP_RATIO) * sizeRatio);
  const gapStartM = endsM[focusIndex] - gapM * shiftRatio;
  const firstIndex = endsM.findIndex(endM => endM >= gapStartM);
  const lastIndex = Math.max(
    focusIndex,
    endsM.findLastIndex(endM => endM <= gapStartM + gapM),
  );

  // The trees cannot see a path's overlap with itself, as in hairpin bends, so it is carried over as a penalty.
  const arcPenalties = new Map<number, number>();
  for (let index = firstIndex; index <= lastIndex; index++) {
    arcPenalties.set(arcs[index], OVERLAP_WEIGHT * arcOverlapsM[index]);
  }
  return {
    prefix: arcs.slice(0, firstIndex),
    suffix: arcs.slice(lastIndex + 1),
    preference,
    arcPenalties,
  };
}
