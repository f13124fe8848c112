import {useMemo} from 'react';
import type {RouteSport} from '../../common/schemas/routing';
import {
  applyManualSpeed,
  getSportBaseline,
  type SportBaseline,
} from '../lib/loops/sportBaseline';
import {selectToday} from '../store/clock/clockSlice';
import {useListWorkoutSummariesQuery} from '../store/health/healthApi';
import {useAppSelector} from './useAppStore';

/** The user's own values for `sport`. While the speeds are learning, they are the speed that the user set, if any. */
export function useSportBaseline(sport: RouteSport): SportBaseline {
  const {data: workouts} = useListWorkoutSummariesQuery(undefined);
  const today = useAppSelector(selectToday);
  const manualSpeedMps = useAppSelector(
    state => state.settings.manualSpeedsMps[sport],
  );
  return useMemo(
    () =>
      applyManualSpeed(
        getSportBaseline(workouts ?? [], sport, today),
        manualSpeedMps,
      ),
    [workouts, sport, today, manualSpeedMps],
  );
}
