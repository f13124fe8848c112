import clamp from 'lodash/clamp';
import minBy from 'lodash/minBy';
import range from 'lodash/range';
import {
  MAX_LOOP_DISTANCE_M,
  MIN_LOOP_DISTANCE_M,
  type RouteSport,
} from '../../../common/schemas/routing';

/** `value` is in metres for a distance and in minutes for a duration. */
export interface LoopSize {
  dimension: 'distance' | 'duration';
  value: number;
}

/** The steps are fine for short loops and coarse for long ones, so that one slider covers both. */
export const DURATION_STEPS_MIN = [
  ...range(10, 120, 5),
  ...range(120, 240, 10),
  ...range(240, 601, 30),
];
const DISTANCE_STEPS = [
  ...range(1, 10, 0.5),
  ...range(10, 30),
  ...range(30, 60, 2),
  ...range(60, 101, 5),
];

/** Offered while the sport's usual distance is learning. */
const INITIAL_DISTANCES_M: Record<RouteSport, number> = {
  run: 5_000,
  walk: 3_000,
  ride: 20_000,
};
/** A distance from a duration is rounded to this, so that the request does not encode the user's exact pace. */
const TARGET_DISTANCE_STEP_M = 100;

export function listDistanceStepsM(unitLengthM: number): number[] {
  return DISTANCE_STEPS.map(step => step * unitLengthM).filter(
    distanceM => distanceM <= MAX_LOOP_DISTANCE_M,
  );
}

export function findNearestStep(
  steps: readonly number[],
  value: number,
): number {
  return minBy(steps, step => Math.abs(step - value)) ?? value;
}

export function getUsualLoopSize(
  sport: RouteSport,
  usualDistanceM: number | null,
  unitLengthM: number,
): LoopSize {
  return {
    dimension: 'distance',
    value: findNearestStep(
      listDistanceStepsM(unitLengthM),
      usualDistanceM ?? INITIAL_DISTANCES_M[sport],
    ),
  };
}

/** Null for a duration while the speed is unknown. */
export function getTargetDistanceM(
  {dimension, value}: LoopSize,
  speedMps: number | null,
): number | null {
  if (dimension === 'distance') {
    return Math.round(value);
  }
  if (speedMps === null) {
    return null;
  }
  const stepCount = Math.round(
    (value * 60 * speedMps) / TARGET_DISTANCE_STEP_M,
  );
  return clamp(
    stepCount * TARGET_DISTANCE_STEP_M,
    MIN_LOOP_DISTANCE_M,
    MAX_LOOP_DISTANCE_M,
  );
}

/** The nearest size in the other dimension. */
export function switchDimension(
  {dimension, value}: LoopSize,
  speedMps: number,
  unitLengthM: number,
): LoopSize {
  return dimension === 'distance'
    ? {
        dimension: 'duration',
        value: findNearestStep(DURATION_STEPS_MIN, value / speedMps / 60),
      }
    : {
        dimension: 'distance',
        value: findNearestStep(
          listDistanceStepsM(unitLengthM),
          value * 60 * speedMps,
        ),
      };
}
