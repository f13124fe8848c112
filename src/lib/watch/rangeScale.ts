import range from 'lodash/range';
import {MAXIMUM_HEART_RATE_RANGE_BPM} from '../../models/settings';
import type {
  RangeBounds,
  TargetRangeSport,
  TargetRangeType,
} from '../../models/watchSettings';
import type {LengthUnit} from '../format/units';
import {findNearestStep} from '../loops/loopSize';
import {isShownAsPace} from './targetRanges';

const MIN_HEART_RATE_BPM = 60;
const PACE_STEP_S = 5;
const SECONDS_PER_HOUR = 3600;
const SPEED_LIMITS_MPS: Record<TargetRangeSport, RangeBounds> = {
  run: {min: 1.4, max: 6.7},
  walk: {min: 0.8, max: 2.8},
  ride: {min: 2.5, max: 14},
};

/** The values that a bound can take, as the numbers that the user sees. */
export interface RangeScale {
  /** Ascending. */
  steps: number[];
  toStep(value: number): number;
  toValue(step: number): number;
}

export function createRangeScale(
  sport: TargetRangeSport,
  type: TargetRangeType,
  {lengthM}: LengthUnit,
): RangeScale {
  if (type === 'heartRate') {
    return {
      steps: range(MIN_HEART_RATE_BPM, MAXIMUM_HEART_RATE_RANGE_BPM.max + 1),
      toStep: bpm => bpm,
      toValue: bpm => bpm,
    };
  }
  const {min, max} = SPEED_LIMITS_MPS[sport];
  if (isShownAsPace(sport, type)) {
    const invert = (value: number): number => lengthM / value;
    const firstStepS = Math.round(invert(max) / PACE_STEP_S) * PACE_STEP_S;
    return {
      steps: range(firstStepS, invert(min), PACE_STEP_S),
      toStep: invert,
      toValue: invert,
    };
  }
  const toStep = (speedMps: number): number =>
    (speedMps * SECONDS_PER_HOUR) / lengthM;
  return {
    steps: range(Math.round(toStep(min)), toStep(max)),
    toStep,
    toValue: step => (step * lengthM) / SECONDS_PER_HOUR,
  };
}

export function getBoundSteps(
  scale: RangeScale,
  {min, max}: RangeBounds,
): {lower: number; upper: number} {
  const steps = [scale.toStep(min), scale.toStep(max)];
  return {lower: Math.min(...steps), upper: Math.max(...steps)};
}

/** The steps that leave room for the other bound. */
export function listBoundSteps(
  {steps}: RangeScale,
  bound: 'lower' | 'upper',
): number[] {
  return bound === 'lower' ? steps.slice(0, -1) : steps.slice(1);
}

/** Sets one bound to a step of `listBoundSteps`, and moves the other as far as keeps them a step apart. */
export function moveBound(
  scale: RangeScale,
  bounds: RangeBounds,
  bound: 'lower' | 'upper',
  step: number,
): RangeBounds {
  const {steps} = scale;
  const {lower, upper} = getBoundSteps(scale, bounds);
  const stepIndex = steps.indexOf(step);
  const otherStep =
    bound === 'lower'
      ? Math.max(findNearestStep(steps, upper), steps[stepIndex + 1])
      : Math.min(findNearestStep(steps, lower), steps[stepIndex - 1]);
  const values = [scale.toValue(step), scale.toValue(otherStep)];
  return {min: Math.min(...values), max: Math.max(...values)};
}
