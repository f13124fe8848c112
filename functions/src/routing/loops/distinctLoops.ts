import {MAX_CANDIDATE_COUNT} from '../../../../common/schemas/routing';
import {getEdge} from '../graph/roadGraph';
import type {Loop} from './evaluateLoop';
import type {LoopProblem} from './loopSearch';

/** No two candidates share more than this ratio of either one's length. */
export const MAX_SHARED_RATIO = 0.68;

/** A set of at most `MAX_CANDIDATE_COUNT` loops that admits only those which differ from its members. */
export class DistinctLoops {
  readonly loops: Loop[] = [];
  /** For each edge and each member, how often the member traverses the edge. */
  private readonly membersByEdge = new Map<number, number[]>();

  constructor(private readonly problem: LoopProblem) {}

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
    const memberIndex = this.loops.push(loop) - 1;
    for (const edge of loop.arcs.map(getEdge)) {
      const members = this.membersByEdge.get(edge) ?? [];
      members.push(memberIndex);
      this.membersByEdge.set(edge, members);
    }
  }

  /** An edge that both loops repeat counts four times, which errs towards calling them alike. */
  private isDistinct(loop: Loop, maxSharedRatio: number): boolean {
    const {graph, connectorM} = this.problem;
    const sharedLengthsM = new Float64Array(this.loops.length).fill(
      2 * connectorM,
    );
    for (const arc of loop.arcs) {
      const edge = getEdge(arc);
      for (const memberIndex of this.membersByEdge.get(edge) ?? []) {
        sharedLengthsM[memberIndex] += graph.edgeLengthsM[edge];
      }
    }
    return this.loops.every(
      (member, index) =>
        sharedLengthsM[index] <=
        maxSharedRatio * Math.min(member.distanceM, loop.distanceM),
    );
  }
}
