export interface ValueRange {
  min: number;
  max: number;
}

export const BASELINE_POSITIONS = ['below', 'within', 'above'] as const;
export type BaselinePosition = (typeof BASELINE_POSITIONS)[number];

/** Compares whole numbers, so that the result agrees with the displayed ones. */
export function getBaselinePosition(
  value: number,
  baselineRange: ValueRange,
): BaselinePosition {
  const roundedValue = Math.round(value);
  if (roundedValue < Math.round(baselineRange.min)) {
    return 'below';
  }
  return roundedValue > Math.round(baselineRange.max) ? 'above' : 'within';
}
