import {useMemo} from 'react';
import type {RouteSport} from '../../common/schemas/routing';
import {
  applyManualSpeed,
  getSportBaseline,
  type SportBaseline,
} from '../lib/loops/sportBaseline';
import {selectToday} from '../store/clock/clockSlice';
import {useGetSportBaselinesQuery} from '../store/health/healthApi';
import {useAppSelector} from './useAppStore';

/** The user's own values for `sport`. While the speeds are learning, they are the speed that the user set, if any. */
export function useSportBaseline(sport: RouteSport): SportBaseline {
  const today = useAppSelector(selectToday);
  const storedBaseline = useGetSportBaselinesQuery(today).data?.[sport];
  const manualSpeedMps = useAppSelector(
    state => state.settings.manualSpeedsMps[sport],
  );
  return useMemo(
    () =>
      applyManualSpeed(
        storedBaseline ?? getSportBaseline([], sport, today),
        manualSpeedMps,
      ),
    [storedBaseline, sport, today, manualSpeedMps],
  );
}
