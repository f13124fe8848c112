import maxBy from 'lodash/maxBy';
import times from 'lodash/times';
import {getTimes} from 'suncalc';
import {getCumulativeGainsM} from '../../../common/geometry/elevation';
import type {RouteSport} from '../../../common/schemas/routing';
import type {RoutePath} from '../../models/route';
import {DAY_MS, MINUTE_MS, SECOND_MS} from '../time/durations';
import {getLocalDayIndex} from '../time/localDate';
import {predictDurationS} from './routeDuration';

/** The user reaches the viewpoint this long before sunset. */
export const SUNSET_LEAD_MIN = 10;
/** `getTimes` returns the events of one local date, and at high latitudes an evening's sunset or dusk follows midnight. */
const SEARCHED_DATE_COUNT = 3;

export type RoutePoi = RoutePath['pois'][number];

export interface SunsetSchedule {
  status: 'scheduled';
  viewpoint: RoutePoi;
  sunsetMs: number;
  departureMs: number;
  returnMs: number;
  /** Refers to the local date of the departure. */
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

/** Plans the next sunset whose departure is still ahead, today or tomorrow. Null if the path has no viewpoint. */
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

  const sunTimesByDate = times(SEARCHED_DATE_COUNT, dayOffset =>
    getTimes(new Date(nowMs + dayOffset * DAY_MS), lat, lon, 0, utcOffsetMin),
  );
  const sunsetsMs = sunTimesByDate.flatMap(
    ({sunset}) => sunset?.getTime() ?? [],
  );
  const dusksMs = sunTimesByDate.flatMap(({dusk}) => dusk?.getTime() ?? []);
  const leadMs = SUNSET_LEAD_MIN * MINUTE_MS + approachMs;
  const getDayOffset = (timeMs: number): number =>
    getLocalDayIndex(timeMs, utcOffsetMin) -
    getLocalDayIndex(nowMs, utcOffsetMin);

  const sunsetMs = sunsetsMs.find(
    timeMs => timeMs - leadMs >= nowMs && getDayOffset(timeMs - leadMs) <= 1,
  );
  if (sunsetMs === undefined) {
    return {
      status: sunTimesByDate.some(({alwaysDown}) => alwaysDown)
        ? 'sunAlwaysDown'
        : 'sunAlwaysUp',
    };
  }
  const departureMs = sunsetMs - leadMs;
  // The user stays until the sun has set, and then completes the loop.
  const returnMs = sunsetMs + totalMs - approachMs;
  return {
    status: 'scheduled',
    viewpoint,
    sunsetMs,
    departureMs,
    returnMs,
    isTomorrow: getDayOffset(departureMs) === 1,
    isReturnAfterDark: dusksMs.some(
      duskMs => duskMs > sunsetMs && duskMs < returnMs,
    ),
  };
}
