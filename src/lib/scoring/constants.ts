import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../time/durations';

// Baselines
export const BASELINE_WINDOW_DAY_COUNT = 60;
/** Nights, or days for stress, after which a baseline is ready. */
export const MIN_BASELINE_DAY_COUNT = 14;
export const MIN_BASELINE_WORKOUT_COUNT = 10;
/** A standard deviation is at least `meanRatio` × mean, and at least `absolute`. */
export const DEVIATION_FLOORS = {
  hrv: {meanRatio: 0.05, absolute: 0},
  heartRate: {meanRatio: 0, absolute: 1},
  effort: {meanRatio: 0.1, absolute: 1},
};

// Recovery and stress are SCORE_MIDPOINT + SCORE_POINTS_PER_DEVIATION × z.
export const SCORE_MIDPOINT = 50;
export const SCORE_POINTS_PER_DEVIATION = 15;
export const MAX_SCORE = 100;

// Recovery
export const HRV_AFTER_WAKE_MS = HOUR_MS;
export const MIN_NIGHT_HEART_RATE_SAMPLE_COUNT = 10;
/** Consecutive nights without HRV after which the device counts as not sharing it. */
export const NO_HRV_NIGHT_COUNT = 7;

// Sleep
export const MIN_SLEEP_NEED_NIGHT_COUNT = 3;
export const SLEEP_BALANCE_DAY_COUNT = 14;
export const SLEEP_SCORE_WEIGHTS = {base: 0.7, continuity: 0.15, timing: 0.15};
/** The drop below median efficiency at which the continuity factor is 0. */
export const MAX_EFFICIENCY_DROP = 0.1;
/** The timing factor falls from 1 to 0 over this shift of the sleep midpoint. */
export const MIDPOINT_SHIFT_RANGE_MIN = {min: 30, max: 150};

// Zones and effort
/** Lower edges of zones 2 to 5, as fractions of heart-rate reserve. */
export const ZONE_EDGE_RATIOS = [0.6, 0.7, 0.8, 0.9];
export const ZONE_WEIGHTS = [1, 2, 3, 4, 5];
export const PEAK_HEART_RATE_DURATION_MS = 30 * SECOND_MS;
export const MAXIMUM_HEART_RATE_WINDOW_DAY_COUNT = 365;
/** The longest time that one heart-rate sample accounts for in a workout. */
export const MAX_HEART_RATE_HOLD_MS = 5 * MINUTE_MS;
export const ROLLING_EFFORT_DAY_COUNT = 7;

// Stress
export const STRESS_BUCKET_MS = 5 * MINUTE_MS;
export const MIN_STRESS_BUCKET_COUNT = 24;
export const WORKOUT_STRESS_EXCLUSION_MS = HOUR_MS;
export const MAX_STEP_SAMPLE_DURATION_MS = HOUR_MS;
export const STRESS_THRESHOLDS = {raised: 65, high: 80};
export const MIN_STRESS_INTERVAL_MS = 20 * MINUTE_MS;
export const MAX_STRESS_INTERVAL_GAP_MS = 10 * MINUTE_MS;

// Training recommendation
/** Recovery below this is Rest. */
export const MIN_EASY_RECOVERY = 33;
/** Recovery from this on allows Hard, and makes a night count towards sleep need. */
export const MIN_HARD_RECOVERY = 67;
/** Sleep below this fraction of need is Rest. */
export const MIN_SLEEP_NEED_RATIO = 0.7;
/** Rolling effort above mean + this many standard deviations rules out Hard. */
export const MAX_HARD_ROLLING_EFFORT_Z = 1;
/** The previous day's stress from this on rules out Hard. */
export const HARD_BLOCKING_STRESS = 80;

// Training capacity
export const CAPACITY_PENALTIES = {
  perRollingEffortDeviation: 15,
  perSleepDeficitRatio: 50,
  perStrainPoint: 0.5,
};
export const MAX_CAPACITY_BY_RECOMMENDATION = {rest: 32, easy: 66, hard: 100};

// Prescribed workout: median duration × min(max, base + capacity / 100).
export const PRESCRIBED_DURATION_FACTOR = {base: 0.5, max: 1.25};
export const PRESCRIBED_DURATION_STEP_MIN = 5;
export const PRESCRIBED_ZONES = {easy: 2, hard: 4} as const;
