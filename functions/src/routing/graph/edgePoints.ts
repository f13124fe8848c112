import {getBearingDeg} from '../../../../common/geometry/bearing';
import {getCumulativeDistancesM} from '../../../../common/geometry/distance';
import {getPositionAtDistance} from '../../../../common/geometry/positionAtDistance';
import type {Position} from '../../../../common/schemas/position';
import {BEARING_UNITS_PER_TURN, E6_PER_DEGREE} from './graphLayer';
import type {LineLocation} from './plane';

/** An edge's bearing is measured over this distance, which evens out kerbs and mapping noise. */
const BEARING_DISTANCE_M = 15;

export interface EdgePoint extends Position {
  /** NaN where there is no elevation data. */
  elevationM: number;
}

export function roundCoordinate(degrees: number): number {
  return Math.round(degrees * E6_PER_DEGREE) / E6_PER_DEGREE;
}

/** The bearing that leaves the first of `points`, in `BEARING_UNITS_PER_TURN`. */
export function getDepartureBearing(points: readonly Position[]): number {
  const ahead = getPositionAtDistance(
    points,
    getCumulativeDistancesM(points),
    BEARING_DISTANCE_M,
  );
  return (
    Math.round(
      (getBearingDeg(points[0], ahead) / 360) * BEARING_UNITS_PER_TURN,
    ) % BEARING_UNITS_PER_TURN
  );
}

/** `distanceM` must not be negative. Beyond the end of `points` it gives their end. */
export function getLocationAtDistance(
  points: readonly Position[],
  distanceM: number,
): LineLocation {
  const distancesM = getCumulativeDistancesM(points);
  const segmentIndex =
    distancesM.findIndex(pointDistanceM => pointDistanceM > distanceM) - 1;
  if (segmentIndex < 0) {
    return {segmentIndex: points.length - 2, segmentRatio: 1};
  }
  const segmentLengthM =
    distancesM[segmentIndex + 1] - distancesM[segmentIndex];
  return {
    segmentIndex,
    segmentRatio: (distanceM - distancesM[segmentIndex]) / segmentLengthM,
  };
}

/** The points before and after `location`. Both lists include the point at `location`. */
export function splitPoints(
  points: readonly EdgePoint[],
  {segmentIndex, segmentRatio}: LineLocation,
): [EdgePoint[], EdgePoint[]] {
  const from = points[segmentIndex];
  const to = points[segmentIndex + 1];
  const point = {
    lat: roundCoordinate(from.lat + (to.lat - from.lat) * segmentRatio),
    lon: roundCoordinate(from.lon + (to.lon - from.lon) * segmentRatio),
    elevationM:
      from.elevationM + (to.elevationM - from.elevationM) * segmentRatio,
  };
  return [
    [...points.slice(0, segmentIndex + 1), point],
    [point, ...points.slice(segmentIndex + 1)],
  ];
}
