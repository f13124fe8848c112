import {useCallback, useState} from 'react';
import {useServices} from '../services/ServicesContext';
import type {PermissionName, PermissionStatus} from '../services/system';
import {useForegroundValue} from './useForegroundValue';

interface PermissionControl {
  /** Null until it is known. */
  status: PermissionStatus | null;
  /** Shows the system prompt where it can still appear; otherwise opens the system settings. */
  changePermission(): Promise<void>;
}

export function usePermission(name: PermissionName): PermissionControl {
  const {permissions, crashReporter} = useServices();
  const [systemStatus, refreshStatus] = useForegroundValue(
    useCallback(() => permissions.getStatus(name), [name, permissions]),
  );
  // Android reports `blocked` only as the result of a request.
  const [isRequestBlocked, setIsRequestBlocked] = useState(false);
  const status =
    systemStatus === 'denied' && isRequestBlocked ? 'blocked' : systemStatus;

  async function changePermission(): Promise<void> {
    try {
      if (status === 'denied') {
        setIsRequestBlocked((await permissions.request(name)) === 'blocked');
      } else {
        await permissions.openSettings();
      }
    } catch (error) {
      crashReporter.record(error, 'changePermission');
    }
    await refreshStatus();
  }

  return {status, changePermission};
}
