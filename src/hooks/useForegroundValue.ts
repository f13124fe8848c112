import {useCallback, useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../services/ServicesContext';

/**
 * A value that the user can change outside the app, read on mount and on each
 * return to the foreground; null until the first read. `read` must be stable.
 */
export function useForegroundValue<Value>(
  read: () => Promise<Value>,
): [Value | null, () => Promise<void>] {
  const {crashReporter} = useServices();
  const [value, setValue] = useState<Value | null>(null);
  const refreshValue = useCallback(
    () =>
      read().then(setValue, error =>
        crashReporter.record(error, 'readForegroundValue'),
      ),
    [crashReporter, read],
  );

  useEffect(() => {
    void refreshValue();
    const subscription = AppState.addEventListener(
      'change',
      status => status === 'active' && refreshValue(),
    );
    return () => subscription.remove();
  }, [refreshValue]);

  return [value, refreshValue];
}
