import sortedIndex from 'lodash/sortedIndex';
import {wrapAngleDeg} from '../../../common/geometry/bearing';
import {
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '../../../common/geometry/distance';
import type {Position} from '../../../common/schemas/position';
import {getSegmentIndexAt, type GuidancePath} from './guidancePath';

/** The point of one segment that is nearest to a position. */
export interface Projection {
  distanceAlongM: number;
  deviationM: number;
  /** The direction of travel on the segment, clockwise from north. */
  bearingDeg: number;
}

function projectOntoSegment(
  path: GuidancePath,
  segment: number,
  position: Position,
): Projection {
  const from = path.positions[segment];
  const to = path.positions[segment + 1];
  const lonScale =
    METERS_PER_DEGREE * Math.cos(position.lat * RADIANS_PER_DEGREE);
  const segmentX = wrapAngleDeg(to.lon - from.lon) * lonScale;
  const segmentY = (to.lat - from.lat) * METERS_PER_DEGREE;
  const pointX = wrapAngleDeg(position.lon - from.lon) * lonScale;
  const pointY = (position.lat - from.lat) * METERS_PER_DEGREE;
  const squaredLength = segmentX * segmentX + segmentY * segmentY;
  const fraction =
    squaredLength > 0
      ? Math.min(
          1,
          Math.max(0, (pointX * segmentX + pointY * segmentY) / squaredLength),
        )
      : 0;
  const fromDistanceM = path.distancesM[segment];
  return {
    distanceAlongM:
      fromDistanceM + fraction * (path.distancesM[segment + 1] - fromDistanceM),
    deviationM: Math.hypot(
      pointX - fraction * segmentX,
      pointY - fraction * segmentY,
    ),
    bearingDeg: Math.atan2(segmentX, segmentY) / RADIANS_PER_DEGREE,
  };
}

/** Projects onto every segment that overlaps [`startM`, `endM`]. The result is empty only if `endM` < `startM`. */
export function projectOntoRange(
  path: GuidancePath,
  position: Position,
  startM: number,
  endM: number,
): Projection[] {
  const projections: Projection[] = [];
  const lastSegment = getSegmentIndexAt(path, endM);
  for (
    let segment = getSegmentIndexAt(path, startM);
    segment <= lastSegment;
    segment++
  ) {
    projections.push(projectOntoSegment(path, segment, position));
  }
  return projections;
}

/** The first projection at or after `startM` that lies within `radiusM` and that `isAccepted`; otherwise the last one before. */
export function findFirstProjection(
  path: GuidancePath,
  position: Position,
  {startM, radiusM}: {startM: number; radiusM: number},
  isAccepted: (projection: Projection) => boolean,
): Projection | null {
  const x = wrapAngleDeg(position.lon - path.positions[0].lon);
  const latRadius = radiusM / METERS_PER_DEGREE;
  const lonRadius = latRadius / Math.cos(position.lat * RADIANS_PER_DEGREE);
  const segments = Uint32Array.from(
    path.segmentIndex.search(
      x - lonRadius,
      position.lat - latRadius,
      x + lonRadius,
      position.lat + latRadius,
    ),
  ).sort();
  const splitIndex = sortedIndex(segments, getSegmentIndexAt(path, startM));

  for (const candidates of [
    segments.subarray(splitIndex),
    segments.subarray(0, splitIndex).reverse(),
  ]) {
    for (const segment of candidates) {
      const projection = projectOntoSegment(path, segment, position);
      if (projection.deviationM <= radiusM && isAccepted(projection)) {
        return projection;
      }
    }
  }
  return null;
}
