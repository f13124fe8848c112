import {
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '../../../../common/geometry/distance';
import type {Position} from '../../../../common/schemas/position';

/** Metres east and north of a projection's origin. */
export interface PlanePoint {
  xM: number;
  yM: number;
}

/** An equirectangular projection, accurate enough for proximity and shape near `origin`. */
export class Projection {
  private readonly metersPerLon: number;

  constructor(private readonly origin: Position) {
    this.metersPerLon =
      METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  }

  getXM(lon: number): number {
    return (lon - this.origin.lon) * this.metersPerLon;
  }

  getYM(lat: number): number {
    return (lat - this.origin.lat) * METERS_PER_DEGREE;
  }

  project({lat, lon}: Position): PlanePoint {
    return {xM: this.getXM(lon), yM: this.getYM(lat)};
  }
}

/** `Math.hypot` guards against overflow, which makes it several times slower. */
export function getNorm(x: number, y: number): number {
  return Math.sqrt(x * x + y * y);
}

export interface LineLocation {
  /** The segment between points `segmentIndex` and `segmentIndex + 1`. */
  segmentIndex: number;
  segmentRatio: number;
}

export interface NearestLocation extends LineLocation {
  distanceM: number;
}

/** The location on `line` that is nearest to `point`. */
export function findNearestLocation(
  line: readonly PlanePoint[],
  point: PlanePoint,
): NearestLocation {
  const nearest = {segmentIndex: 0, segmentRatio: 0, distanceM: Infinity};
  for (let index = 0; index + 1 < line.length; index++) {
    const segmentXM = line[index + 1].xM - line[index].xM;
    const segmentYM = line[index + 1].yM - line[index].yM;
    const offsetXM = point.xM - line[index].xM;
    const offsetYM = point.yM - line[index].yM;
    const squaredLength = segmentXM * segmentXM + segmentYM * segmentYM || 1;
    const ratio = Math.max(
      0,
      Math.min(
        1,
        (offsetXM * segmentXM + offsetYM * segmentYM) / squaredLength,
      ),
    );
    const distanceM = getNorm(
      offsetXM - ratio * segmentXM,
      offsetYM - ratio * segmentYM,
    );
    if (distanceM < nearest.distanceM) {
      nearest.segmentIndex = index;
      nearest.segmentRatio = ratio;
      nearest.distanceM = distanceM;
    }
  }
  return nearest;
}
