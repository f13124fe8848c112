import type {
  DailyMetrics,
  PrescribedWorkout,
  TrainingRecommendation,
} from '../../models/dailyMetrics';
import {clampScore, getZScore} from './baseline';
import {
  CAPACITY_PENALTIES,
  HARD_BLOCKING_STRESS,
  MAX_CAPACITY_BY_RECOMMENDATION,
  MAX_HARD_ROLLING_EFFORT_Z,
  MAX_SCORE,
  MIN_EASY_RECOVERY,
  MIN_HARD_RECOVERY,
  MIN_SLEEP_NEED_RATIO,
  PRESCRIBED_DURATION_FACTOR,
  PRESCRIBED_DURATION_STEP_MIN,
  PRESCRIBED_ZONES,
} from './constants';
import type {MainSport} from './training';

export interface RecommendationInputs extends Pick<
  DailyMetrics,
  'recovery' | 'rollingEffort' | 'previousDayStress'
> {
  asleepMin: number | null;
  needMin: number | null;
}

export const RECOMMENDATION_BY_RULE = {
  lowRecovery: 'rest',
  shortSleep: 'rest',
  moderateRecovery: 'easy',
  highRollingEffort: 'easy',
  highStress: 'easy',
  highRecovery: 'hard',
} as const satisfies Record<string, TrainingRecommendation>;

export type RecommendationRule = keyof typeof RECOMMENDATION_BY_RULE;

/** 1 when either value is unknown, so that no rule on sleep applies. */
function getSleepRatio({asleepMin, needMin}: RecommendationInputs): number {
  return asleepMin === null || needMin === null ? 1 : asleepMin / needMin;
}

export function isSleepShort(inputs: RecommendationInputs): boolean {
  return getSleepRatio(inputs) < MIN_SLEEP_NEED_RATIO;
}

export function isRollingEffortHigh(
  rollingEffort: DailyMetrics['rollingEffort'],
): boolean {
  return (
    rollingEffort !== null &&
    getZScore(rollingEffort) > MAX_HARD_ROLLING_EFFORT_Z
  );
}

export function isStressHigh(stress: number | null): boolean {
  return stress !== null && stress >= HARD_BLOCKING_STRESS;
}

/** The first rule that applies; null when the day has no recommendation. */
export function findRecommendationRule(
  inputs: RecommendationInputs,
): RecommendationRule | null {
  const {recovery} = inputs;
  if (recovery !== null && recovery < MIN_EASY_RECOVERY) {
    return 'lowRecovery';
  }
  if (isSleepShort(inputs)) {
    return 'shortSleep';
  }
  if (recovery === null) {
    return null;
  }
  if (recovery < MIN_HARD_RECOVERY) {
    return 'moderateRecovery';
  }
  if (isRollingEffortHigh(inputs.rollingEffort)) {
    return 'highRollingEffort';
  }
  return isStressHigh(inputs.previousDayStress) ? 'highStress' : 'highRecovery';
}

export function getRecommendation(
  inputs: RecommendationInputs,
): TrainingRecommendation | null {
  const rule = findRecommendationRule(inputs);
  return rule && RECOMMENDATION_BY_RULE[rule];
}

/** Pass a `strain` of 0 for the morning's capacity. Null without recovery. */
export function getTrainingCapacity(
  inputs: RecommendationInputs,
  strain: number,
): number | null {
  const recommendation = getRecommendation(inputs);
  if (inputs.recovery === null || recommendation === null) {
    return null;
  }
  const rollingEffortZ = inputs.rollingEffort
    ? getZScore(inputs.rollingEffort)
    : 0;
  const capacity =
    inputs.recovery -
    CAPACITY_PENALTIES.perRollingEffortDeviation * Math.max(0, rollingEffortZ) -
    CAPACITY_PENALTIES.perSleepDeficitRatio *
      Math.max(0, 1 - getSleepRatio(inputs)) -
    CAPACITY_PENALTIES.perStrainPoint * strain;
  return Math.min(
    clampScore(capacity),
    MAX_CAPACITY_BY_RECOMMENDATION[recommendation],
  );
}

export function getPrescribedDurationFactor(trainingCapacity: number): number {
  return Math.min(
    PRESCRIBED_DURATION_FACTOR.max,
    PRESCRIBED_DURATION_FACTOR.base + trainingCapacity / MAX_SCORE,
  );
}

export function prescribeWorkout(
  inputs: RecommendationInputs,
  mainSport: MainSport | null,
): PrescribedWorkout | null {
  const recommendation = getRecommendation(inputs);
  const morningCapacity = getTrainingCapacity(inputs, 0);
  if (
    !mainSport ||
    morningCapacity === null ||
    recommendation === null ||
    recommendation === 'rest'
  ) {
    return null;
  }
  const stepCount = Math.round(
    (mainSport.medianDurationMin *
      getPrescribedDurationFactor(morningCapacity)) /
      PRESCRIBED_DURATION_STEP_MIN,
  );
  return {
    sport: mainSport.sport,
    durationMin: Math.max(1, stepCount) * PRESCRIBED_DURATION_STEP_MIN,
    zone: PRESCRIBED_ZONES[recommendation],
  };
}
