import range from 'lodash/range';
import {getBearingDeg} from '../../../common/geometry/bearing';
import {getCumulativeDistancesM} from '../../../common/geometry/distance';
import {getPositionAtDistance} from '../../../common/geometry/positionAtDistance';
import type {Position} from '../../../common/schemas/position';

const MAX_MARK_COUNT = 10;
const MARK_INTERVALS = [1, 2, 5, 10, 20, 50, 100, 200, 500];
/** A mark closer to the finish than this share of the interval would cover it. */
const FINISH_CLEARANCE_RATIO = 0.15;
/** An arrow shows the direction over this share of the interval on each side, which ignores small bends. */
const ARROW_SPAN_RATIO = 0.02;

export interface RouteMarks {
  distanceMarks: {position: Position; unitCount: number}[];
  /** Halfway between the distance marks. */
  arrows: {position: Position; bearingDeg: number}[];
}

/** Marks whole multiples of `unitLengthM`, at an interval that keeps them few. */
export function getRouteMarks(
  positions: readonly Position[],
  unitLengthM: number,
): RouteMarks {
  const distancesM = getCumulativeDistancesM(positions);
  const lengthM = distancesM[positions.length - 1] ?? 0;
  const minInterval = lengthM / unitLengthM / MAX_MARK_COUNT;
  const interval =
    MARK_INTERVALS.find(candidate => candidate >= minInterval) ??
    Math.ceil(minInterval);
  const intervalM = interval * unitLengthM;
  const lastMarkM = lengthM - intervalM * FINISH_CLEARANCE_RATIO;
  const spanM = intervalM * ARROW_SPAN_RATIO;
  const getPosition = (distanceM: number): Position =>
    getPositionAtDistance(positions, distancesM, distanceM);
  return {
    distanceMarks: range(intervalM, lastMarkM, intervalM).map(
      (distanceM, index) => ({
        position: getPosition(distanceM),
        unitCount: (index + 1) * interval,
      }),
    ),
    arrows: range(intervalM / 2, lastMarkM, intervalM).map(distanceM => ({
      position: getPosition(distanceM),
      bearingDeg: getBearingDeg(
        getPosition(distanceM - spanM),
        getPosition(distanceM + spanM),
      ),
    })),
  };
}
