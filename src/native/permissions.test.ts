import {Platform} from 'react-native';
import {
  check,
  checkNotifications,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import {permissions} from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const EXPECTED_LOCATION_PERMISSIONS = Platform.select({
  ios: ['ios.permission.LOCATION_WHEN_IN_USE'],
  android: [
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ],
});

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
] as const)('the library status %s is %s', async (status, expectedStatus) => {
  jest.mocked(check).mockResolvedValue(status);
  jest.mocked(checkNotifications).mockResolvedValue({status, settings: {}});
  expect(await permissions.getStatus('location')).toBe(expectedStatus);
  expect(await permissions.getStatus('notifications')).toBe(expectedStatus);
});

test('requests the precise location, in the foreground only', async () => {
  expect(await permissions.request('location')).toBe('granted');
  expect(requestMultiple).toHaveBeenCalledWith(EXPECTED_LOCATION_PERMISSIONS);
});

test('returns the answer to the notification prompt', async () => {
  jest
    .mocked(requestNotifications)
    .mockResolvedValue({status: 'blocked', settings: {}});
  expect(await permissions.request('notifications')).toBe('blocked');
});
