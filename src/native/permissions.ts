import {Platform} from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import type {Permissions, PermissionStatus} from '../services/system';

/**
 * The first decides the status: an approximate position is of no use for a route.
 * Android 12 and later ignore a request for the precise location that omits the approximate one.
 */
export const LOCATION_PERMISSIONS: Permission[] =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ];

const STATUSES: Record<LibraryStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

/** Android reveals `blocked` only in the answer to `request`; `getStatus` reports it as `denied`. */
export const permissions: Permissions = {
  async getStatus(name) {
    return STATUSES[
      name === 'location'
        ? await check(LOCATION_PERMISSIONS[0])
        : (await checkNotifications()).status
    ];
  },
  async request(name) {
    if (name === 'location') {
      const statuses = await requestMultiple(LOCATION_PERMISSIONS);
      return STATUSES[statuses[LOCATION_PERMISSIONS[0]]];
    }
    return STATUSES[(await requestNotifications(['alert', 'sound'])).status];
  },
  openSettings: () => openSettings('application'),
};
