import sortedIndexBy from 'lodash/sortedIndexBy';

export interface ChartPoint {
  x: number;
  /** Null breaks the line. */
  y: number | null;
}

/**
 * Keeps the lowest and highest point of each of `columnCount` equal x intervals,
 * and a break for a column that has no value. `points` ascend in x.
 */
export function downsamplePoints(
  points: readonly ChartPoint[],
  columnCount: number,
): readonly ChartPoint[] {
  if (points.length <= 2 * columnCount) {
    return points;
  }
  const firstX = points[0].x;
  const columnWidth = (points[points.length - 1].x - firstX) / columnCount;
  const keptPoints: ChartPoint[] = [];
  let index = 0;
  for (let column = 1; index < points.length; column++) {
    const endX =
      column < columnCount ? firstX + column * columnWidth : Infinity;
    let lowest: ChartPoint | undefined;
    let highest: ChartPoint | undefined;
    for (; index < points.length && points[index].x < endX; index++) {
      const point = points[index];
      if (!lowest || (point.y ?? Infinity) < (lowest.y ?? Infinity)) {
        lowest = point;
      }
      if (!highest || (point.y ?? -Infinity) > (highest.y ?? -Infinity)) {
        highest = point;
      }
    }
    if (lowest && highest) {
      keptPoints.push(...new Set([lowest, highest].sort((a, b) => a.x - b.x)));
    }
  }
  return keptPoints;
}

/** The point whose x is nearest to `x`. `points` ascend in x and are not empty. */
export function findNearestPoint<Point extends {x: number}>(
  points: readonly Point[],
  x: number,
): Point {
  const index = sortedIndexBy<{x: number}>(points, {x}, point => point.x);
  const before = points[Math.max(0, index - 1)];
  const after = points[Math.min(points.length - 1, index)];
  return x - before.x <= after.x - x ? before : after;
}
