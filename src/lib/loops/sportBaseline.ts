import type {RouteSport} from '../../../common/schemas/routing';
import type {LocalDate} from '../../models/localDate';
import type {WorkoutSummary} from '../../models/workout';
import {getMedian} from '../scoring/baseline';
import {MIN_BASELINE_WORKOUT_COUNT} from '../scoring/constants';
import {selectWorkoutWindow} from '../scoring/workoutWindow';
import {getFlatDistanceM} from './routeDuration';

type MeasuredWorkout = WorkoutSummary & {distanceM: number};

/** Medians of one sport's recent workouts. Each is null while its baseline is learning. */
export interface SportBaseline {
  /** Workouts with a distance in the window. */
  workoutCount: number;
  distanceM: number | null;
  /** On the user's usual terrain. */
  speedMps: number | null;
  /** With the elevation gain converted to flat distance. */
  flatSpeedMps: number | null;
  effortPerFlatMeter: number | null;
}

/** Null while there are too few values for a baseline. */
export function getReadyMedian(values: readonly number[]): number | null {
  return values.length >= MIN_BASELINE_WORKOUT_COUNT ? getMedian(values) : null;
}

function isMeasured(workout: WorkoutSummary): workout is MeasuredWorkout {
  return (workout.distanceM ?? 0) > 0 && workout.movingDurationS > 0;
}

/** `workouts` are ordered newest first. */
export function getSportBaseline(
  workouts: readonly WorkoutSummary[],
  sport: RouteSport,
  today: LocalDate,
): SportBaseline {
  const sportWorkouts = workouts
    .filter(workout => workout.sport === sport)
    .filter(isMeasured)
    .reverse();
  const recentWorkouts = selectWorkoutWindow(sportWorkouts, today);
  const effortWorkouts = selectWorkoutWindow(
    sportWorkouts.filter(({effort}) => effort !== null),
    today,
  );
  return {
    workoutCount: recentWorkouts.length,
    distanceM: getReadyMedian(recentWorkouts.map(workout => workout.distanceM)),
    speedMps: getReadyMedian(
      recentWorkouts.map(
        workout => workout.distanceM / workout.movingDurationS,
      ),
    ),
    flatSpeedMps: getReadyMedian(
      recentWorkouts.map(
        workout => getFlatDistanceM(sport, workout) / workout.movingDurationS,
      ),
    ),
    effortPerFlatMeter: getReadyMedian(
      effortWorkouts.map(
        workout => (workout.effort ?? 0) / getFlatDistanceM(sport, workout),
      ),
    ),
  };
}

/** Fills the speeds of a learning baseline with the speed that the user set. */
export function applyManualSpeed(
  baseline: SportBaseline,
  manualSpeedMps: number | null,
): SportBaseline {
  return {
    ...baseline,
    speedMps: baseline.speedMps ?? manualSpeedMps,
    flatSpeedMps: baseline.flatSpeedMps ?? manualSpeedMps,
  };
}
