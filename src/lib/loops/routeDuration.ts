import type {RouteSport} from '../../../common/schemas/routing';

/** The flat distance that takes as long as one metre of elevation gain. Chosen, not fitted. */
export const FLAT_METERS_PER_GAIN_METER: Record<RouteSport, number> = {
  run: 6,
  walk: 8,
  ride: 20,
};

export interface RouteExtent {
  distanceM: number;
  elevationGainM: number | null;
}

export function getFlatDistanceM(
  sport: RouteSport,
  {distanceM, elevationGainM}: RouteExtent,
): number {
  return distanceM + (elevationGainM ?? 0) * FLAT_METERS_PER_GAIN_METER[sport];
}

export function predictDurationS(
  sport: RouteSport,
  extent: RouteExtent,
  flatSpeedMps: number,
): number {
  return getFlatDistanceM(sport, extent) / flatSpeedMps;
}
