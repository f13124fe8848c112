import type {Bounds} from '../../../common/geometry/bounds';
import {getBoundsCenter} from '../../../common/geometry/boundsOperations';
import {
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '../../../common/geometry/distance';
import type {Position} from '../../../common/schemas/position';

/** A line matches a track in its own or an adjacent cell: always within 15 m, never beyond 30 m on an axis. */
export const COVERAGE_CELL_SIZE_M = 15;
/** Cells grow beyond `COVERAGE_CELL_SIZE_M` where a long ride's bounds would need more than this. */
const MAX_CELL_COUNT = 8_000_000;
/** Below 2, so that every point of a track has a marked cell among its neighbours. */
const MARK_STEP_CELLS = 1.5;
/** Resolves an overlap to a fraction of a percent at any length. */
const MAX_OVERLAP_SAMPLE_COUNT = 400;

/** A bitmap of the ground that tracks have covered within `bounds`. */
export class CoverageGrid {
  private readonly columnsPerDegree: number;
  private readonly rowsPerDegree: number;
  private readonly columnCount: number;
  private readonly rowCount: number;
  private readonly cells: Uint8Array;

  constructor(readonly bounds: Bounds) {
    const lonScale =
      METERS_PER_DEGREE *
      Math.cos(getBoundsCenter(bounds).lat * RADIANS_PER_DEGREE);
    const widthM = (bounds.east - bounds.west) * lonScale;
    const heightM = (bounds.north - bounds.south) * METERS_PER_DEGREE;
    const cellSizeM = Math.max(
      COVERAGE_CELL_SIZE_M,
      Math.sqrt((widthM * heightM) / MAX_CELL_COUNT),
    );
    this.columnsPerDegree = lonScale / cellSizeM;
    this.rowsPerDegree = METERS_PER_DEGREE / cellSizeM;
    this.columnCount = Math.ceil(widthM / cellSizeM);
    this.rowCount = Math.ceil(heightM / cellSizeM);
    this.cells = new Uint8Array(this.columnCount * this.rowCount);
  }

  /** Marks the cells along `positions`; parts outside the bounds are ignored. */
  addTrack(positions: readonly Position[]): void {
    // This loop runs for every point of the history, so it reads locals only and allocates nothing.
    const {cells, columnCount, rowCount, columnsPerDegree, rowsPerDegree} =
      this;
    const {west, south} = this.bounds;
    const {ceil, sqrt} = Math;
    let toX = (positions[0].lon - west) * columnsPerDegree;
    let toY = (positions[0].lat - south) * rowsPerDegree;
    for (let index = 1; index < positions.length; index++) {
      let x = toX;
      let y = toY;
      toX = (positions[index].lon - west) * columnsPerDegree;
      toY = (positions[index].lat - south) * rowsPerDegree;
      const isOutside =
        (x < 0 && toX < 0) ||
        (y < 0 && toY < 0) ||
        (x >= columnCount && toX >= columnCount) ||
        (y >= rowCount && toY >= rowCount);
      if (isOutside) {
        continue;
      }
      const deltaX = toX - x;
      const deltaY = toY - y;
      const stepCount = ceil(
        sqrt(deltaX * deltaX + deltaY * deltaY) / MARK_STEP_CELLS,
      );
      const stepX = deltaX / stepCount;
      const stepY = deltaY / stepCount;
      for (let step = 0; step < stepCount; step++) {
        if (x >= 0 && x < columnCount && y >= 0 && y < rowCount) {
          cells[(y | 0) * columnCount + (x | 0)] = 1;
        }
        x += stepX;
        y += stepY;
      }
    }
  }

  /** The share of a line of about `lengthM` that runs along marked ground. The line must lie inside the bounds. */
  getOverlapRatio(positions: readonly Position[], lengthM: number): number {
    const {columnsPerDegree, rowsPerDegree} = this;
    const {west, south} = this.bounds;
    const spacing = Math.max(
      1,
      (lengthM * rowsPerDegree) / METERS_PER_DEGREE / MAX_OVERLAP_SAMPLE_COUNT,
    );
    let sampleCount = 0;
    let coveredCount = 0;
    // The distance, in cells, from the start of the current segment to the next sample.
    let offset = spacing / 2;
    let toX = (positions[0].lon - west) * columnsPerDegree;
    let toY = (positions[0].lat - south) * rowsPerDegree;
    for (let index = 1; index < positions.length; index++) {
      const x = toX;
      const y = toY;
      toX = (positions[index].lon - west) * columnsPerDegree;
      toY = (positions[index].lat - south) * rowsPerDegree;
      const deltaX = toX - x;
      const deltaY = toY - y;
      const length = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
      for (; offset < length; offset += spacing) {
        sampleCount++;
        if (
          this.isNearMarkedCell(
            x + (deltaX * offset) / length,
            y + (deltaY * offset) / length,
          )
        ) {
          coveredCount++;
        }
      }
      offset -= length;
    }
    return sampleCount > 0 ? coveredCount / sampleCount : 0;
  }

  private isNearMarkedCell(x: number, y: number): boolean {
    const {cells, columnCount} = this;
    const centerIndex = (y | 0) * columnCount + (x | 0);
    for (
      let index = centerIndex - columnCount;
      index <= centerIndex + columnCount;
      index += columnCount
    ) {
      if (cells[index - 1] || cells[index] || cells[index + 1]) {
        return true;
      }
    }
    return false;
  }
}
