import {useEffect} from 'react';
import {AppState} from 'react-native';
import {MINUTE_MS} from '../lib/time/durations';
import {useServices} from '../services/ServicesContext';
import {appActivated} from '../store/appLifecycle';
import {clockTicked, readClock} from '../store/clock/clockSlice';
import {connectivityChanged} from '../store/connectivity/connectivitySlice';
import {useAppDispatch} from './useAppStore';

/** Feeds the store with the time, connectivity and returns to the foreground. */
export function useAppLifecycle(): void {
  const {clock, connectivity} = useServices();
  const dispatch = useAppDispatch();

  useEffect(() => {
    function updateClock(): void {
      dispatch(clockTicked(readClock(clock)));
    }
    function activateApp(): void {
      updateClock();
      dispatch(appActivated());
    }

    const unsubscribeConnectivity = connectivity.subscribe(isOnline =>
      dispatch(connectivityChanged(isOnline)),
    );
    const appStateSubscription = AppState.addEventListener(
      'change',
      status => status === 'active' && activateApp(),
    );
    const clockTimer = setInterval(updateClock, MINUTE_MS);
    activateApp();
    return () => {
      unsubscribeConnectivity();
      appStateSubscription.remove();
      clearInterval(clockTimer);
    };
  }, [clock, connectivity, dispatch]);
}
