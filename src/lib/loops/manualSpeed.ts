import range from 'lodash/range';
import type {RouteSport} from '../../../common/schemas/routing';

/** Where the pace control starts. Nothing is predicted from it until the user saves a pace. */
export const SUGGESTED_SPEEDS_MPS: Record<RouteSport, number> = {
  run: 1000 / 360,
  walk: 1000 / 720,
  ride: 20 / 3.6,
};

const SPEED_RANGES_MPS: Record<RouteSport, {min: number; max: number}> = {
  run: {min: 1.5, max: 5.6},
  walk: {min: 0.8, max: 2.1},
  ride: {min: 2.2, max: 12.5},
};
const PACE_STEP_S = 10;

/** Slowest first: whole units an hour for a ride, otherwise round paces. */
export function listSpeedStepsMps(
  sport: RouteSport,
  unitLengthM: number,
): number[] {
  const {min, max} = SPEED_RANGES_MPS[sport];
  const speedsMps =
    sport === 'ride'
      ? range(1, 60).map(unitsPerHour => (unitsPerHour * unitLengthM) / 3600)
      : range(2400, 0, -PACE_STEP_S).map(paceS => unitLengthM / paceS);
  return speedsMps.filter(speedMps => speedMps >= min && speedMps <= max);
}
