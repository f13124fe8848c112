import {useNavigation} from '@react-navigation/native';
import {useAppDispatch} from '../../hooks/useAppStore';
import type {Route} from '../../models/route';
import {useServices} from '../../services/ServicesContext';
import {guidanceStarted} from '../../store/guidance/guidanceSlice';

/** Returns a function that starts guidance and opens its screen, which explains a refused permission. */
export function useStartGuidance(): (
  route: Route,
  baselineSpeedMps: number | null,
) => Promise<void> {
  const {clock, permissions} = useServices();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return async (route, baselineSpeedMps) => {
    await permissions.request('location');
    dispatch(
      guidanceStarted({route, baselineSpeedMps, startedAtMs: clock.getNowMs()}),
    );
    navigation.navigate('Guidance');
  };
}
