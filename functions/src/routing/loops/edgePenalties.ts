import {FULL_OVERLAP_MASK, OVERLAP_RATIOS_BY_MASK} from '../graph/overlapMask';
import {getEdge, NO_INDEX, type RoadGraph} from '../graph/roadGraph';
import {resolveReference} from '../graph/stitchTiles';
import {OVERLAP_WEIGHT, REPEAT_WEIGHT} from './loopScore';

/** A metre that meets the fixed part of a loop makes a metre of that part overlap as well. */
const OVERLAPPING_SIDE_COUNT = 2;

/** The extra cost of the edges that would repeat, or run beside, the fixed part of a loop. */
export class EdgePenalties {
  readonly costs: Float32Array;
  private readonly overlapMasks: Uint8Array;

  constructor(private readonly graph: RoadGraph) {
    this.costs = new Float32Array(graph.edgeFlags.length);
    this.overlapMasks = new Uint8Array(graph.edgeFlags.length);
  }

  /** Replaces all penalties with those for `arcs`. */
  setUsedArcs(arcs: readonly number[]): void {
    const {graph} = this;
    this.costs.fill(0);
    this.overlapMasks.fill(0);
    for (const edge of arcs.map(getEdge)) {
      this.addOverlap(edge, FULL_OVERLAP_MASK);
      this.costs[edge] +=
        OVERLAPPING_SIDE_COUNT * REPEAT_WEIGHT * graph.edgeLengthsM[edge];

      const {data, linkedFirstEdges} = graph.tiles[graph.edgeTileIndexes[edge]];
      const localIndex = graph.edgeLocalIndexes[edge];
      for (
        let index = data.nearbyOffsets[localIndex];
        index < data.nearbyOffsets[localIndex + 1];
        index++
      ) {
        const nearbyEdge = resolveReference(
          data.nearbyEdgeReferences[index],
          linkedFirstEdges,
        );
        if (nearbyEdge !== NO_INDEX) {
          this.addOverlap(nearbyEdge, data.nearbyMasks[index]);
        }
      }
    }
  }

  private addOverlap(edge: number, mask: number): void {
    const addedRatio = OVERLAP_RATIOS_BY_MASK[mask & ~this.overlapMasks[edge]];
    this.overlapMasks[edge] |= mask;
    this.costs[edge] +=
      OVERLAPPING_SIDE_COUNT *
      OVERLAP_WEIGHT *
      addedRatio *
      this.graph.edgeLengthsM[edge];
  }
}
