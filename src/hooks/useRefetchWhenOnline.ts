import {useEffect, useEffectEvent} from 'react';
import {selectIsOnline} from '../store/connectivity/connectivitySlice';
import {useAppSelector} from './useAppStore';

/** Repeats a failed query when the connection returns. */
export function useRefetchWhenOnline({
  isError,
  refetch,
}: {
  isError: boolean;
  refetch: () => unknown;
}): void {
  const isOnline = useAppSelector(selectIsOnline);
  const refetchIfFailed = useEffectEvent(() => isError && refetch());
  useEffect(() => {
    if (isOnline) {
      refetchIfFailed();
    }
  }, [isOnline]);
}
