import {
  MIN_EASY_RECOVERY,
  MIN_HARD_RECOVERY,
  SCORE_MIDPOINT,
} from '../scoring/constants';

/** A strain this close to the midpoint is described as a usual training day. */
const MODERATE_STRAIN_MARGIN = 10;

export function getRecoveryLevel(
  recovery: number,
): 'low' | 'moderate' | 'high' {
  if (recovery < MIN_EASY_RECOVERY) {
    return 'low';
  }
  return recovery < MIN_HARD_RECOVERY ? 'moderate' : 'high';
}

export function getStrainLevel(
  strain: number,
): 'none' | 'low' | 'moderate' | 'high' {
  if (strain === 0) {
    return 'none';
  }
  if (strain < SCORE_MIDPOINT - MODERATE_STRAIN_MARGIN) {
    return 'low';
  }
  return strain <= SCORE_MIDPOINT + MODERATE_STRAIN_MARGIN
    ? 'moderate'
    : 'high';
}
