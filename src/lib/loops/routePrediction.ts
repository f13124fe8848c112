import {
  LOOP_DISTANCE_TOLERANCE,
  type RouteSport,
} from '../../../common/schemas/routing';
import type {DailyMetrics} from '../../models/dailyMetrics';
import type {WorkoutSummary} from '../../models/workout';
import {MAX_SCORE} from '../scoring/constants';
import {getPrescribedDurationFactor} from '../scoring/recommendation';
import {findMainSport, selectWorkoutWindow} from '../scoring/workoutWindow';
import {
  getFlatDistanceM,
  predictDurationS,
  type RouteExtent,
} from './routeDuration';
import {getReadyMedian, type SportBaseline} from './sportBaseline';

/** A loop sized to today's session can be this much longer than requested, and still fits. */
export const EFFORT_BUDGET_TOLERANCE = LOOP_DISTANCE_TOLERANCE;

/** Each value is null while the baseline that it needs is learning. */
export interface RoutePrediction {
  durationS: number | null;
  effort: number | null;
  isWithinCapacity: boolean | null;
}

type CapacityMetrics = Pick<
  DailyMetrics,
  'date' | 'trainingCapacity' | 'trainingRecommendation'
>;

/** The median effort of the sport with the most effort in the baseline window. */
function getUsualEffort(
  workouts: readonly WorkoutSummary[],
  {date}: CapacityMetrics,
): number | null {
  const scoredWorkouts = workouts
    .filter(({effort}) => effort !== null)
    .reverse();
  const mainSport = findMainSport(selectWorkoutWindow(scoredWorkouts, date));
  const mainSportWorkouts = scoredWorkouts.filter(
    ({sport}) => sport === mainSport,
  );
  return getReadyMedian(
    selectWorkoutWindow(mainSportWorkouts, date).map(({effort}) => effort ?? 0),
  );
}

/**
 * The effort that the day's training capacity allows: the usual effort, scaled
 * like the prescribed workout. A rest day lacks the factor's base, which leaves
 * room for a walk. `workouts` are ordered newest first.
 */
export function getEffortBudget(
  workouts: readonly WorkoutSummary[],
  metrics: CapacityMetrics,
): number | null {
  const usualEffort = getUsualEffort(workouts, metrics);
  if (usualEffort === null || metrics.trainingCapacity === null) {
    return null;
  }
  const factor =
    metrics.trainingRecommendation === 'rest'
      ? metrics.trainingCapacity / MAX_SCORE
      : getPrescribedDurationFactor(metrics.trainingCapacity);
  return usualEffort * factor;
}

export function predictRoute(
  sport: RouteSport,
  extent: RouteExtent,
  {flatSpeedMps, effortPerFlatMeter}: SportBaseline,
  effortBudget: number | null,
): RoutePrediction {
  const effort =
    effortPerFlatMeter === null
      ? null
      : effortPerFlatMeter * getFlatDistanceM(sport, extent);
  return {
    durationS:
      flatSpeedMps === null
        ? null
        : predictDurationS(sport, extent, flatSpeedMps),
    effort,
    isWithinCapacity:
      effort === null || effortBudget === null
        ? null
        : effort <= effortBudget * (1 + EFFORT_BUDGET_TOLERANCE),
  };
}
