import type {Sport} from '../../models/healthRecords';

export interface SpeedLimits {
  /** A step up to this speed is always accepted. */
  ordinaryMps: number;
  /** A step above this speed is never accepted. */
  maximumMps: number;
}

export const SPEED_LIMITS_BY_SPORT: Record<Sport, SpeedLimits> = {
  run: {ordinaryMps: 5, maximumMps: 9},
  walk: {ordinaryMps: 2.5, maximumMps: 6},
  ride: {ordinaryMps: 14, maximumMps: 30},
  swim: {ordinaryMps: 1.5, maximumMps: 3},
  other: {ordinaryMps: 14, maximumMps: 45},
};
