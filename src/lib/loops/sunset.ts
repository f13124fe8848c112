import maxBy from 'lodash/maxBy';
import {getTimes} from 'suncalc';
import {getCumulativeGainsM} from '../../../common/geometry/elevation';
import type {RouteSport} from '../../../common/schemas/routing';
import type {RoutePath} from '../../models/route';
import {DAY_MS, MINUTE_MS, SECOND_MS} from '../time/durations';
import {predictDurationS} from './routeDuration';

/** The user reaches the viewpoint this long before sunset. */
export const SUNSET_LEAD_MIN = 10;

export type RoutePoi = RoutePath['pois'][number];

export interface SunsetSchedule {
  status: 'scheduled';
  viewpoint: RoutePoi;
  sunsetMs: number;
  departureMs: number;
  returnMs: number;
  isTomorrow: boolean;
  /** True when the return is after the end of civil twilight. */
  isReturnAfterDark: boolean;
}

export type SunsetPlan =
  SunsetSchedule | {status: 'sunAlwaysUp' | 'sunAlwaysDown'};

interface SunsetInput {
  path: RoutePath;
  sport: RouteSport;
  flatSpeedMps: number;
  nowMs: number;
  utcOffsetMin: number;
}

function getProfileIndex(
  path: RoutePath,
  profileM: number[],
  poi: RoutePoi,
): number {
  return Math.round(
    Math.min(1, poi.distanceFromStartM / path.distanceM) *
      (profileM.length - 1),
  );
}

/** The highest viewpoint on the path; without elevations, the first. */
export function findViewpoint(path: RoutePath): RoutePoi | null {
  const profileM = path.elevationProfileM;
  const viewpoints = path.pois.filter(poi => poi.category === 'viewpoint');
  return (
    maxBy(
      viewpoints,
      poi => profileM?.[getProfileIndex(path, profileM, poi)] ?? 0,
    ) ?? null
  );
}

function getElevationGainBeforeM(
  path: RoutePath,
  poi: RoutePoi,
): number | null {
  const profileM = path.elevationProfileM;
  return (
    profileM &&
    getCumulativeGainsM(profileM)[getProfileIndex(path, profileM, poi)]
  );
}

/** Plans for today's sunset, or tomorrow's if today's departure has passed. Null if the path has no viewpoint. */
export function planSunset({
  path,
  sport,
  flatSpeedMps,
  nowMs,
  utcOffsetMin,
}: SunsetInput): SunsetPlan | null {
  const viewpoint = findViewpoint(path);
  if (!viewpoint) {
    return null;
  }
  const approach = {
    distanceM: viewpoint.distanceFromStartM,
    elevationGainM: getElevationGainBeforeM(path, viewpoint),
  };
  const approachMs =
    predictDurationS(sport, approach, flatSpeedMps) * SECOND_MS;
  const totalMs = predictDurationS(sport, path, flatSpeedMps) * SECOND_MS;
  const {lat, lon} = viewpoint.position;

  const planDay = (isTomorrow: boolean): SunsetPlan => {
    const {sunset, dusk, alwaysDown} = getTimes(
      new Date(isTomorrow ? nowMs + DAY_MS : nowMs),
      lat,
      lon,
      0,
      utcOffsetMin,
    );
    if (!sunset) {
      return {status: alwaysDown ? 'sunAlwaysDown' : 'sunAlwaysUp'};
    }
    const sunsetMs = sunset.getTime();
    // The user stays until the sun has set, and then completes the loop.
    const returnMs = sunsetMs + totalMs - approachMs;
    return {
      status: 'scheduled',
      viewpoint,
      sunsetMs,
      departureMs: sunsetMs - SUNSET_LEAD_MIN * MINUTE_MS - approachMs,
      returnMs,
      isTomorrow,
      isReturnAfterDark: dusk !== null && returnMs > dusk.getTime(),
    };
  };

  const todayPlan = planDay(false);
  return todayPlan.status === 'scheduled' && todayPlan.departureMs < nowMs
    ? planDay(true)
    : todayPlan;
}
