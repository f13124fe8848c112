import {OVERLAP_PART_COUNT} from './graphLayer';

export const FULL_OVERLAP_MASK = (1 << OVERLAP_PART_COUNT) - 1;

/** The share of an edge that each overlap mask covers. */
export const OVERLAP_RATIOS_BY_MASK = Float32Array.from(
  {length: FULL_OVERLAP_MASK + 1},
  (_, mask) => mask.toString(2).replaceAll('0', '').length / OVERLAP_PART_COUNT,
);
