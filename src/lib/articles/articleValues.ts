import {
  ELEVATION_GAIN_THRESHOLD_M,
  ELEVATION_SMOOTHING_WINDOW_M,
} from '../../../common/geometry/elevation';
import {
  LOOP_DISTANCE_TOLERANCE,
  MIN_LANDMARK_COUNT,
} from '../../../common/schemas/routing';
import {
  DAY_PERIOD_HOURS,
  LONG_AVERAGE_DAY_COUNT,
  SHORT_AVERAGE_DAY_COUNT,
  type DayPeriod,
} from '../bloodPressure/statistics';
import {FREE_HISTORY_DAY_COUNT} from '../entitlement/featureAccess';
import type {Formatter} from '../format/createFormatter';
import {toText} from '../format/quantity';
import {COVERAGE_CELL_SIZE_M} from '../loops/coverageGrid';
import {
  FAMILIAR_OVERLAP_RATIO,
  MIN_SURFACE_RATIO,
  NEW_OVERLAP_RATIO,
} from '../loops/loopLabels';
import {FLAT_METERS_PER_GAIN_METER} from '../loops/routeDuration';
import {EFFORT_BUDGET_TOLERANCE} from '../loops/routePrediction';
import {SUNSET_LEAD_MIN} from '../loops/sunset';
import {NEARBY_POI_RADIUS_M, POI_VISIT_RADIUS_M} from '../pois/poiVisits';
import * as scoring from '../scoring/constants';
import * as sleep from '../sleep/constants';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../time/durations';
import {
  LONG_RIDE_SPLIT_UNIT_COUNT,
  LONG_RIDE_UNIT_COUNT,
} from '../workouts/analyzeWorkout';
import {MIN_STOP_DURATION_S, STOP_RADIUS_M} from '../workouts/movingTime';
import {MIN_BEST_ELEVATION_GAIN_M} from '../workouts/personalBests';
import {TRACK_DISTANCE_TOLERANCE_RATIO} from '../workouts/workoutTimeline';

function toPercent(ratio: number): number {
  return Math.round(ratio * 100);
}

/** The values that read the same in every unit system and clock. */
const FIXED_VALUES = {
  baselineDayCount: scoring.BASELINE_WINDOW_DAY_COUNT,
  minimumBaselineDayCount: scoring.MIN_BASELINE_DAY_COUNT,
  minimumWorkoutCount: scoring.MIN_BASELINE_WORKOUT_COUNT,
  scoreMidpoint: scoring.SCORE_MIDPOINT,
  scorePerDeviation: scoring.SCORE_POINTS_PER_DEVIATION,
  freeHistoryDayCount: FREE_HISTORY_DAY_COUNT,

  lowRecovery: scoring.MIN_EASY_RECOVERY,
  highRecovery: scoring.MIN_HARD_RECOVERY,
  hrvAfterWakeMin: scoring.HRV_AFTER_WAKE_MS / MINUTE_MS,
  hrvDeviationFloorPercent: toPercent(scoring.DEVIATION_FLOORS.hrv.meanRatio),
  heartRateDeviationFloorBpm: scoring.DEVIATION_FLOORS.heartRate.absolute,
  minimumNightHeartRateSampleCount: scoring.MIN_NIGHT_HEART_RATE_SAMPLE_COUNT,

  restSleepPercent: toPercent(scoring.MIN_SLEEP_NEED_RATIO),
  hardBlockingStress: scoring.HARD_BLOCKING_STRESS,
  hardRollingEffortZScore: scoring.MAX_HARD_ROLLING_EFFORT_Z,
  rollingEffortDayCount: scoring.ROLLING_EFFORT_DAY_COUNT,
  rollingEffortDeviationFloorPercent: toPercent(
    scoring.DEVIATION_FLOORS.effort.meanRatio,
  ),
  capacityRollingEffortPenalty:
    scoring.CAPACITY_PENALTIES.perRollingEffortDeviation,
  capacitySleepPenalty: scoring.CAPACITY_PENALTIES.perSleepDeficitRatio,
  capacityStrainPercent: toPercent(scoring.CAPACITY_PENALTIES.perStrainPoint),
  restCapacityLimit: scoring.MAX_CAPACITY_BY_RECOMMENDATION.rest,
  easyCapacityLimit: scoring.MAX_CAPACITY_BY_RECOMMENDATION.easy,
  prescribedBaseFactor: scoring.PRESCRIBED_DURATION_FACTOR.base,
  prescribedMaximumFactor: scoring.PRESCRIBED_DURATION_FACTOR.max,
  prescribedRoundingMin: scoring.PRESCRIBED_DURATION_STEP_MIN,
  easyZone: scoring.PRESCRIBED_ZONES.easy,
  hardZone: scoring.PRESCRIBED_ZONES.hard,

  sleepBaseWeight: scoring.SLEEP_SCORE_WEIGHTS.base,
  sleepContinuityWeight: scoring.SLEEP_SCORE_WEIGHTS.continuity,
  sleepTimingWeight: scoring.SLEEP_SCORE_WEIGHTS.timing,
  continuityRangePoints: toPercent(scoring.MAX_EFFICIENCY_DROP),
  timingToleranceMin: scoring.MIDPOINT_SHIFT_RANGE_MIN.min,
  timingLimitMin: scoring.MIDPOINT_SHIFT_RANGE_MIN.max,
  minimumSleepNeedNightCount: scoring.MIN_SLEEP_NEED_NIGHT_COUNT,
  sleepBalanceDayCount: scoring.SLEEP_BALANCE_DAY_COUNT,
  sleepGapHours: sleep.MAX_SLEEP_GAP_MS / HOUR_MS,
  nightSleepGapHours: sleep.MAX_OVERNIGHT_SLEEP_GAP_MS / HOUR_MS,
  minimumNightHours: sleep.MIN_NIGHT_ASLEEP_MIN / 60,
  sourceCoveragePercent: toPercent(sleep.MIN_SOURCE_SLEEP_RATIO),

  stressBucketMin: scoring.STRESS_BUCKET_MS / MINUTE_MS,
  stressAfterWorkoutMin: scoring.WORKOUT_STRESS_EXCLUSION_MS / MINUTE_MS,
  minimumStressBucketCount: scoring.MIN_STRESS_BUCKET_COUNT,
  minimumStressIntervalMin: scoring.MIN_STRESS_INTERVAL_MS / MINUTE_MS,
  stressIntervalGapMin: scoring.MAX_STRESS_INTERVAL_GAP_MS / MINUTE_MS,
  raisedStress: scoring.STRESS_THRESHOLDS.raised,
  highStress: scoring.STRESS_THRESHOLDS.high,

  shortPressureDayCount: SHORT_AVERAGE_DAY_COUNT,
  longPressureDayCount: LONG_AVERAGE_DAY_COUNT,

  zoneWeights: scoring.ZONE_WEIGHTS.join(', '),
  zoneEdgePercents: scoring.ZONE_EDGE_RATIOS.map(
    ratio => `${toPercent(ratio)}%`,
  ).join(', '),
  peakHeartRateDurationS: scoring.PEAK_HEART_RATE_DURATION_MS / SECOND_MS,
  maximumHeartRateDayCount: scoring.MAXIMUM_HEART_RATE_WINDOW_DAY_COUNT,
  trackDistanceTolerancePercent: toPercent(TRACK_DISTANCE_TOLERANCE_RATIO),
  minimumStopDurationS: MIN_STOP_DURATION_S,

  loopTolerancePercent: toPercent(LOOP_DISTANCE_TOLERANCE),
  minimumSurfacePercent: toPercent(MIN_SURFACE_RATIO),
  runFlatMetersPerGainMeter: FLAT_METERS_PER_GAIN_METER.run,
  walkFlatMetersPerGainMeter: FLAT_METERS_PER_GAIN_METER.walk,
  rideFlatMetersPerGainMeter: FLAT_METERS_PER_GAIN_METER.ride,
  effortBudgetTolerancePercent: toPercent(EFFORT_BUDGET_TOLERANCE),
  familiarOverlapPercent: toPercent(FAMILIAR_OVERLAP_RATIO),
  newOverlapPercent: toPercent(NEW_OVERLAP_RATIO),
  sunsetLeadMin: SUNSET_LEAD_MIN,
  minimumLandmarkCount: MIN_LANDMARK_COUNT,
};

/** The value of each `{{placeholder}}` in an article. Every one derives from the constant that the code uses. */
export function createArticleValues(
  formatter: Formatter,
): Record<string, string | number> {
  const formatHour = (hour: number): string =>
    formatter.formatHour(hour * HOUR_MS, 0);
  const formatLength = (lengthM: number): string =>
    toText(formatter.formatElevation(lengthM));
  const formatDistance = (distanceM: number): string =>
    toText(formatter.formatDistance(distanceM, 0));

  function formatDayPeriod(period: DayPeriod): string {
    const {startHour, endHour} = DAY_PERIOD_HOURS[period];
    return [startHour * HOUR_MS, endHour * HOUR_MS - MINUTE_MS]
      .map(timeMs => formatter.formatTime(timeMs, 0))
      .join('–');
  }

  return {
    ...FIXED_VALUES,
    overnightStartTime: formatHour(sleep.OVERNIGHT_HOURS.start),
    overnightEndTime: formatHour(sleep.OVERNIGHT_HOURS.end),
    sleepDateCutoffTime: formatHour(sleep.SLEEP_DATE_CUTOFF_HOUR),
    morningTimeRange: formatDayPeriod('morning'),
    eveningTimeRange: formatDayPeriod('evening'),
    stopRadius: formatLength(STOP_RADIUS_M),
    elevationSmoothingWindow: formatLength(ELEVATION_SMOOTHING_WINDOW_M),
    elevationGainThreshold: formatLength(ELEVATION_GAIN_THRESHOLD_M),
    minimumBestElevationGain: formatLength(MIN_BEST_ELEVATION_GAIN_M),
    longRideDistance: formatDistance(
      LONG_RIDE_UNIT_COUNT * formatter.units.long.lengthM,
    ),
    longRideSplitDistance: formatDistance(
      LONG_RIDE_SPLIT_UNIT_COUNT * formatter.units.long.lengthM,
    ),
    coverageCellSize: formatLength(COVERAGE_CELL_SIZE_M),
    poiVisitRadius: formatLength(POI_VISIT_RADIUS_M),
    nearbyPoiRadius: formatDistance(NEARBY_POI_RADIUS_M),
  };
}
