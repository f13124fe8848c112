import {getArcPoints} from '../graph/arcPoints';
import {OVERLAP_RADIUS_M} from '../graph/graphLayer';
import {getNorm} from '../graph/plane';
import type {RoadGraph} from '../graph/roadGraph';

const SAMPLE_SPACING_M = 15;
/** Samples that are closer than this along the loop are on the same stretch of it. */
const MIN_SEPARATION_M = 195;
/** Between two samples, the line passes nearer than the samples themselves do. */
const SAMPLE_RADIUS_M = OVERLAP_RADIUS_M + 1;
const CELL_SIZE_M = 2 * SAMPLE_RADIUS_M;
/** The grid wraps around after this many cells. Cells that collide only cost a distance test. */
const GRID_SIDE_BITS = 6;
const GRID_SIDE_MASK = (1 << GRID_SIDE_BITS) - 1;
const NO_SAMPLE = -1;

function getCellIndex(column: number, row: number): number {
  return ((row & GRID_SIDE_MASK) << GRID_SIDE_BITS) | (column & GRID_SIDE_MASK);
}

/** Measures where a loop runs beside or across itself. Its buffers serve all loops of one request. */
export class OverlapMeter {
  sampleCount = 0;
  private readonly samplesXM: Float32Array;
  private readonly samplesYM: Float32Array;
  private readonly sampleArcIndexes: Int32Array;
  private readonly isOverlapping: Uint8Array;
  private readonly nextSamples: Int32Array;
  private readonly firstSamplesByCell = new Int32Array(
    1 << (2 * GRID_SIDE_BITS),
  );

  constructor(
    private readonly graph: RoadGraph,
    maxDistanceM: number,
  ) {
    const capacity = Math.ceil(maxDistanceM / SAMPLE_SPACING_M);
    this.samplesXM = new Float32Array(capacity);
    this.samplesYM = new Float32Array(capacity);
    this.sampleArcIndexes = new Int32Array(capacity);
    this.isOverlapping = new Uint8Array(capacity);
    this.nextSamples = new Int32Array(capacity);
  }

  /** The overlapping length of each arc. `connectorM` lies between the start and each end of `arcs`. */
  measureOverlapsM(arcs: readonly number[], connectorM: number): number[] {
    this.sampleArcs(arcs);
    this.markOverlappingSamples(
      this.sampleCount + (2 * connectorM) / SAMPLE_SPACING_M,
    );
    const overlapsM = arcs.map(() => 0);
    for (let sample = 0; sample < this.sampleCount; sample++) {
      overlapsM[this.sampleArcIndexes[sample]] +=
        this.isOverlapping[sample] * SAMPLE_SPACING_M;
    }
    return overlapsM;
  }

  private sampleArcs(arcs: readonly number[]): void {
    const {samplesXM, samplesYM, sampleArcIndexes} = this;
    let sampleCount = 0;
    let offsetM = 0;
    for (let arcIndex = 0; arcIndex < arcs.length; arcIndex++) {
      const points = getArcPoints(this.graph, arcs[arcIndex]);
      for (let index = 1; index < points.length; index++) {
        const {xM, yM} = points[index - 1];
        const segmentXM = points[index].xM - xM;
        const segmentYM = points[index].yM - yM;
        const lengthM = getNorm(segmentXM, segmentYM);
        for (
          ;
          offsetM < lengthM && sampleCount < samplesXM.length;
          offsetM += SAMPLE_SPACING_M
        ) {
          samplesXM[sampleCount] = xM + (segmentXM * offsetM) / lengthM;
          samplesYM[sampleCount] = yM + (segmentYM * offsetM) / lengthM;
          sampleArcIndexes[sampleCount++] = arcIndex;
        }
        offsetM -= lengthM;
      }
    }
    this.sampleCount = sampleCount;
  }

  /** Tests each sample against the earlier ones. A sample joins the grid once it is far enough behind. */
  private markOverlappingSamples(loopSampleCount: number): void {
    const {
      samplesXM,
      samplesYM,
      isOverlapping,
      nextSamples,
      firstSamplesByCell,
    } = this;
    const minSampleGap = Math.floor(MIN_SEPARATION_M / SAMPLE_SPACING_M) + 1;
    firstSamplesByCell.fill(NO_SAMPLE);
    isOverlapping.fill(0);
    for (let sample = minSampleGap; sample < this.sampleCount; sample++) {
      const earlier = sample - minSampleGap;
      const earlierCell = getCellIndex(
        Math.floor(samplesXM[earlier] / CELL_SIZE_M),
        Math.floor(samplesYM[earlier] / CELL_SIZE_M),
      );
      nextSamples[earlier] = firstSamplesByCell[earlierCell];
      firstSamplesByCell[earlierCell] = earlier;

      const xM = samplesXM[sample];
      const yM = samplesYM[sample];
      // The circle around a sample touches at most two columns and two rows.
      const firstColumn = Math.floor((xM - SAMPLE_RADIUS_M) / CELL_SIZE_M);
      const firstRow = Math.floor((yM - SAMPLE_RADIUS_M) / CELL_SIZE_M);
      for (let corner = 0; corner < 4; corner++) {
        const cell = getCellIndex(
          firstColumn + (corner & 1),
          firstRow + (corner >> 1),
        );
        for (
          let other = firstSamplesByCell[cell];
          other !== NO_SAMPLE;
          other = nextSamples[other]
        ) {
          const isApartAroundStart =
            loopSampleCount - (sample - other) >= minSampleGap;
          if (
            isApartAroundStart &&
            getNorm(xM - samplesXM[other], yM - samplesYM[other]) <=
              SAMPLE_RADIUS_M
          ) {
            isOverlapping[sample] = 1;
            isOverlapping[other] = 1;
          }
        }
      }
    }
  }
}
