import type {UserPosition} from '../../hooks/useUserPosition';
import {useServices} from '../../services/ServicesContext';

/** The next step towards a position: the system settings once the permission is blocked, otherwise a request. */
export function useLocationAction({
  status,
  requestPosition,
}: Omit<UserPosition, 'position'>): () => Promise<unknown> {
  const {permissions} = useServices();
  return () =>
    status === 'blocked' ? permissions.openSettings() : requestPosition();
}
