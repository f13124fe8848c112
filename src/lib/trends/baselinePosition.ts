export interface ValueRange {
  min: number;
  max: number;
}

export const BASELINE_POSITIONS = ['below', 'within', 'above'] as const;
export type BaselinePosition = (typeof BASELINE_POSITIONS)[number];

export function getBaselinePosition(
  value: number,
  baselineRange: ValueRange,
): BaselinePosition {
  if (value < baselineRange.min) {
    return 'below';
  }
  return value > baselineRange.max ? 'above' : 'within';
}
