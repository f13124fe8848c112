import {useMemo} from 'react';
import type {RouteSport} from '../../common/schemas/routing';
import type {RouteExtent} from '../lib/loops/routeDuration';
import {
  getEffortBudget,
  predictRoute,
  type RoutePrediction,
} from '../lib/loops/routePrediction';
import {planSunset, type SunsetPlan} from '../lib/loops/sunset';
import type {RoutePath} from '../models/route';
import {selectClock} from '../store/clock/clockSlice';
import {
  useListDailyMetricsQuery,
  useListWorkoutSummariesQuery,
} from '../store/health/healthApi';
import {useAppSelector} from './useAppStore';
import {useSportBaseline} from './useSportBaseline';

export interface RoutePredictor {
  predict(extent: RouteExtent): RoutePrediction;
  /** Null without a viewpoint on the path, and while the speed is unknown. */
  planSunset(path: RoutePath): SunsetPlan | null;
}

/** Predicts what a route takes for this user today. */
export function useRoutePredictor(sport: RouteSport): RoutePredictor {
  const baseline = useSportBaseline(sport);
  const {today, nowMs, utcOffsetMin} = useAppSelector(selectClock);
  const {data: workouts} = useListWorkoutSummariesQuery(undefined);
  const metrics = useListDailyMetricsQuery({startDate: today, endDate: today})
    .currentData?.[0];
  const effortBudget = useMemo(
    () => (workouts && metrics ? getEffortBudget(workouts, metrics) : null),
    [workouts, metrics],
  );
  const {flatSpeedMps} = baseline;
  return {
    predict: extent => predictRoute(sport, extent, baseline, effortBudget),
    planSunset: path =>
      flatSpeedMps === null
        ? null
        : planSunset({path, sport, flatSpeedMps, nowMs, utcOffsetMin}),
  };
}
