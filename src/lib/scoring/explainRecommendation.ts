import type {BaselineComparison} from '../../models/baseline';
import type {
  DailyMetrics,
  TrainingRecommendation,
} from '../../models/dailyMetrics';
import {getZScore, replaceComparedValue, type DeviationFloor} from './baseline';
import {
  DEVIATION_FLOORS,
  HARD_BLOCKING_STRESS,
  MIN_EASY_RECOVERY,
  MIN_HARD_RECOVERY,
  MIN_SLEEP_NEED_RATIO,
} from './constants';
import {
  findRecommendationRule,
  getRecommendation,
  isRollingEffortHigh,
  isSleepShort,
  isStressHigh,
  RECOMMENDATION_BY_RULE,
  type RecommendationInputs,
  type RecommendationRule,
} from './recommendation';
import {getRecovery} from './recovery';

/** A value further from the user's mean than this is not offered as the alternative. */
const MAX_PLAUSIBLE_Z = 3;

export interface Requirement {
  /** In ms, bpm, score points, minutes, effort points and score points. */
  input:
    | 'hrv'
    | 'restingHeartRate'
    | 'recovery'
    | 'asleepMin'
    | 'rollingEffort'
    | 'previousDayStress';
  bound: 'atLeast' | 'atMost';
  /** A whole number that differs from `actualValue`. */
  requiredValue: number;
  /** Rounded to a whole number. */
  actualValue: number;
}

export interface RecommendationExplanation {
  recommendation: TrainingRecommendation;
  rule: RecommendationRule;
  /** The recommendation with every requirement met; null when short sleep was the only input. */
  alternative: TrainingRecommendation | null;
  /** At least one; the first belongs to `rule`. */
  requirements: Requirement[];
}

interface Change {
  requirement: Requirement;
  inputs: Partial<RecommendationInputs>;
}

export function getRecommendationInputs(
  metrics: DailyMetrics,
): RecommendationInputs {
  const {recovery, rollingEffort, previousDayStress, night, sleepNeed} =
    metrics;
  return {
    recovery,
    rollingEffort,
    previousDayStress,
    asleepMin: night?.asleepMin ?? null,
    needMin: sleepNeed?.needMin ?? null,
  };
}

function createRequirement(
  input: Requirement['input'],
  actual: number,
  requiredValue: number,
): Requirement {
  return {
    input,
    bound: requiredValue > actual ? 'atLeast' : 'atMost',
    requiredValue,
    actualValue: Math.round(actual),
  };
}

/** The nearest whole value in `direction` that satisfies `predicate`, with the baseline that it would have made. */
function findNearestValue(
  comparison: BaselineComparison,
  direction: number,
  floor: DeviationFloor,
  predicate: (candidate: BaselineComparison) => boolean,
): BaselineComparison | null {
  const {mean, standardDeviation} = comparison.baseline;
  const limit = mean + direction * MAX_PLAUSIBLE_Z * standardDeviation;
  for (
    let value = Math.round(comparison.value) + direction;
    value >= 0 && direction * (limit - value) >= 0;
    value += direction
  ) {
    const candidate = replaceComparedValue(comparison, value, floor);
    if (predicate(candidate)) {
      return candidate;
    }
  }
  return null;
}

/** Moves recovery to `target` or past it, through the one input that is furthest from helping. */
function changeRecovery(
  {hrv, restingHeartRate}: DailyMetrics,
  recovery: number,
  target: number,
): Change {
  const direction = Math.sign(target - recovery);
  const isReached = (candidate: number): boolean =>
    direction * (candidate - target) >= 0;
  if (hrv && restingHeartRate) {
    const newHrv = findNearestValue(
      hrv,
      direction,
      DEVIATION_FLOORS.hrv,
      candidate => isReached(getRecovery(candidate, restingHeartRate)),
    );
    const newResting = findNearestValue(
      restingHeartRate,
      -direction,
      DEVIATION_FLOORS.heartRate,
      candidate => isReached(getRecovery(hrv, candidate)),
    );
    const isHrvFurther =
      direction * (getZScore(hrv) + getZScore(restingHeartRate)) <= 0;
    if (newHrv && (isHrvFurther || !newResting)) {
      return {
        requirement: createRequirement('hrv', hrv.value, newHrv.value),
        inputs: {recovery: getRecovery(newHrv, restingHeartRate)},
      };
    }
    if (newResting) {
      return {
        requirement: createRequirement(
          'restingHeartRate',
          restingHeartRate.value,
          newResting.value,
        ),
        inputs: {recovery: getRecovery(hrv, newResting)},
      };
    }
  }
  return {
    requirement: createRequirement('recovery', recovery, target),
    inputs: {recovery: target},
  };
}

function listChangesFromRest(
  metrics: DailyMetrics,
  inputs: RecommendationInputs,
): Change[] {
  const {recovery, asleepMin, needMin} = inputs;
  const changes: Change[] = [];
  if (recovery !== null && recovery < MIN_EASY_RECOVERY) {
    changes.push(changeRecovery(metrics, recovery, MIN_EASY_RECOVERY));
  }
  if (asleepMin !== null && needMin !== null && isSleepShort(inputs)) {
    const nearestMin = Math.round(MIN_SLEEP_NEED_RATIO * needMin);
    const requiredMin = isSleepShort({...inputs, asleepMin: nearestMin})
      ? nearestMin + 1
      : nearestMin;
    changes.push({
      requirement: createRequirement('asleepMin', asleepMin, requiredMin),
      inputs: {asleepMin: requiredMin},
    });
  }
  return changes;
}

function listChangesFromEasy(
  metrics: DailyMetrics,
  recovery: number,
): Change[] {
  const {rollingEffort, previousDayStress} = metrics;
  const changes: Change[] = [];
  if (recovery < MIN_HARD_RECOVERY) {
    changes.push(changeRecovery(metrics, recovery, MIN_HARD_RECOVERY));
  }
  const lowerEffort =
    rollingEffort &&
    isRollingEffortHigh(rollingEffort) &&
    findNearestValue(
      rollingEffort,
      -1,
      DEVIATION_FLOORS.effort,
      candidate => !isRollingEffortHigh(candidate),
    );
  if (lowerEffort) {
    changes.push({
      requirement: createRequirement(
        'rollingEffort',
        rollingEffort.value,
        lowerEffort.value,
      ),
      inputs: {rollingEffort: lowerEffort},
    });
  }
  if (previousDayStress !== null && isStressHigh(previousDayStress)) {
    const requiredStress = HARD_BLOCKING_STRESS - 1;
    changes.push({
      requirement: createRequirement(
        'previousDayStress',
        previousDayStress,
        requiredStress,
      ),
      inputs: {previousDayStress: requiredStress},
    });
  }
  return changes;
}

function listChanges(
  metrics: DailyMetrics,
  inputs: RecommendationInputs,
  recommendation: TrainingRecommendation,
): Change[] {
  if (recommendation === 'rest' || inputs.recovery === null) {
    return listChangesFromRest(metrics, inputs);
  }
  return recommendation === 'easy'
    ? listChangesFromEasy(metrics, inputs.recovery)
    : [changeRecovery(metrics, inputs.recovery, MIN_HARD_RECOVERY - 1)];
}

/**
 * Says which rule decided the day, and what would have raised Rest or Easy, or
 * lowered Hard. Null when the day has no recommendation.
 */
export function explainRecommendation(
  metrics: DailyMetrics,
): RecommendationExplanation | null {
  const inputs = getRecommendationInputs(metrics);
  const rule = findRecommendationRule(inputs);
  if (rule === null) {
    return null;
  }
  const recommendation = RECOMMENDATION_BY_RULE[rule];
  const changes = listChanges(metrics, inputs, recommendation);
  return {
    recommendation,
    rule,
    alternative: getRecommendation(
      changes.reduce(
        (changed, change) => ({...changed, ...change.inputs}),
        inputs,
      ),
    ),
    requirements: changes.map(change => change.requirement),
  };
}
