import {HOUR_MS} from '../time/durations';

/** The longest gap that joins two samples of one source into a sleep period. */
export const MAX_SLEEP_GAP_MS = 2 * HOUR_MS;
/** The same, for a gap that starts within `OVERNIGHT_HOURS`. */
export const MAX_OVERNIGHT_SLEEP_GAP_MS = 4 * HOUR_MS;
export const OVERNIGHT_HOURS = {start: 22, end: 6};

/** Sleep that ends after this local hour belongs to the next date. */
export const SLEEP_DATE_CUTOFF_HOUR = 18;
export const MIN_NIGHT_ASLEEP_MIN = 120;
/** The fraction of the longest source's sleep that another source needs to supply the night. */
export const MIN_SOURCE_SLEEP_RATIO = 0.8;
