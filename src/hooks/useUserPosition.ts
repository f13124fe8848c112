import {useCallback, useEffect, useState} from 'react';
import {AppState} from 'react-native';
import type {Position} from '../../common/schemas/position';
import {useServices} from '../services/ServicesContext';
import {
  useGetUserPositionQuery,
  type PositionResult,
} from '../store/position/positionApi';

const MAX_POSITION_AGE_S = 30;

export interface UserPosition {
  status: PositionResult['status'] | 'locating';
  /** The latest fix; it remains set while a newer one is requested. */
  position: Position | null;
  /** Prompts for the permission where the system allows it, then takes a new fix. */
  requestPosition: () => Promise<Position | null>;
}

/** Takes one fix on mount and on each return to the foreground. It never prompts by itself. */
export function useUserPosition(): UserPosition {
  const {permissions} = useServices();
  const {data, isFetching, refetch} = useGetUserPositionQuery(undefined, {
    refetchOnMountOrArgChange: MAX_POSITION_AGE_S,
  });

  // Android reports `blocked` only as the result of a request.
  const [isRequestBlocked, setIsRequestBlocked] = useState(false);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        void refetch();
      }
    });
    return () => subscription.remove();
  }, [refetch]);

  const requestPosition = useCallback(async () => {
    setIsRequestBlocked((await permissions.request('location')) === 'blocked');
    const result = await refetch();
    return result.data?.position ?? null;
  }, [permissions, refetch]);

  const position = data?.position ?? null;
  const status =
    isFetching && !position ? 'locating' : (data?.status ?? 'unavailable');
  return {
    status: status === 'denied' && isRequestBlocked ? 'blocked' : status,
    position,
    requestPosition,
  };
}
