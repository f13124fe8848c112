import {
  MIN_STRESS_BUCKET_COUNT,
  STRESS_BUCKET_MS,
} from '../../lib/scoring/constants';
import {HOUR_MS} from '../../lib/time/durations';

/** The still time that a day needs for a stress score. */
export const MIN_STILL_HOURS =
  (MIN_STRESS_BUCKET_COUNT * STRESS_BUCKET_MS) / HOUR_MS;
