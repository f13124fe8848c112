import {MAX_CANDIDATE_COUNT} from '../../../../common/schemas/routing';
import {getEdge} from '../graph/roadGraph';
import type {Loop} from './evaluateLoop';
import type {LoopProblem} from './loopSearch';

/** No two candidates share more than this ratio of either one's length. */
export const MAX_SHARED_RATIO = 0.68;

/** Fewer candidates than this give the app too little choice. */
export const MIN_CANDIDATE_COUNT = 12;

function addToEachMember(
  lengthsM: Float64Array,
  memberMask: number,
  lengthM: number,
): void {
  for (let mask = memberMask; mask !== 0; mask &= mask - 1) {
    lengthsM[31 - Math.clz32(mask & -mask)] += lengthM;
  }
}

/** A set of at most `MAX_CANDIDATE_COUNT` loops that admits only those which differ from its members. */
export class DistinctLoops {
  readonly loops: Loop[] = [];
  /** For each edge, one bit for each member that traverses it. */
  private readonly traversalMasks: Int32Array;
  /** For each edge, one bit for each member that traverses it again. */
  private readonly repeatMasks: Int32Array;
  private readonly sharedLengthsM = new Float64Array(MAX_CANDIDATE_COUNT);

  constructor(private readonly problem: LoopProblem) {
    this.traversalMasks = new Int32Array(problem.graph.edgeCount);
    this.repeatMasks = new Int32Array(problem.graph.edgeCount);
  }

  /** Adds each of `loops` that is distinct, in order, until `maxAddedCount` have been added. */
  addLoops(
    loops: readonly Loop[],
    maxSharedRatio: number,
    maxAddedCount = MAX_CANDIDATE_COUNT,
  ): void {
    const maxCount = Math.min(
      MAX_CANDIDATE_COUNT,
      this.loops.length + maxAddedCount,
    );
    for (const loop of loops) {
      if (
        this.loops.length < maxCount &&
        this.isDistinct(loop, maxSharedRatio)
      ) {
        this.addLoop(loop);
      }
    }
  }

  private addLoop(loop: Loop): void {
    const memberBit = 1 << (this.loops.push(loop) - 1);
    for (const arc of loop.arcs) {
      const edge = getEdge(arc);
      this.repeatMasks[edge] |= this.traversalMasks[edge] & memberBit;
      this.traversalMasks[edge] |= memberBit;
    }
  }

  /** An edge counts as often as the loop that traverses it more does, which bounds the shared length of both. */
  private isDistinct(loop: Loop, maxSharedRatio: number): boolean {
    const {graph, connectorM} = this.problem;
    const sharedLengthsM = this.sharedLengthsM.fill(2 * connectorM);
    for (const arc of loop.arcs) {
      const edge = getEdge(arc);
      addToEachMember(
        sharedLengthsM,
        this.traversalMasks[edge],
        graph.edgeLengthsM[edge],
      );
      if (this.repeatMasks[edge] !== 0 && !loop.repeatedEdges.has(edge)) {
        addToEachMember(
          sharedLengthsM,
          this.repeatMasks[edge],
          graph.edgeLengthsM[edge],
        );
      }
    }
    return this.loops.every(
      (member, index) =>
        sharedLengthsM[index] <=
        maxSharedRatio * Math.min(member.distanceM, loop.distanceM),
    );
  }
}
