import {MAX_SCORE} from './constants';

/** 50 when `effort` equals `medianEffort`, the median of training days. */
export function getStrain(effort: number, medianEffort: number): number {
  return MAX_SCORE * (1 - 2 ** (-effort / medianEffort));
}
