import NetInfo from '@react-native-community/netinfo';
import {Platform} from 'react-native';
import {createConnectivity, readDeviceInfo, systemClock} from './system';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  fetch: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-application', () => ({nativeApplicationVersion: '1.2.3'}));
jest.mock('react-native-localize', () => ({
  usesMetricSystem: () => false,
  uses24HourClock: () => true,
}));

test('an offset east of UTC is positive', () => {
  const getTimezoneOffset = jest
    .spyOn(Date.prototype, 'getTimezoneOffset')
    .mockReturnValue(-120);
  expect(systemClock.getUtcOffsetMin(0)).toBe(120);
  getTimezoneOffset.mockRestore();
});

test('device info comes from the app and the locale', () => {
  expect(readDeviceInfo()).toMatchObject({
    appVersion: '1.2.3',
    osName: Platform.OS,
    usesMetricSystem: false,
    uses24HourClock: true,
  });
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %p means online %p', async (isConnected, expectedIsOnline) => {
  jest.mocked(NetInfo.fetch).mockResolvedValue({isConnected});
  expect(await createConnectivity().isOnline()).toBe(expectedIsOnline);
});

test('a subscriber hears of a lost connection', () => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);
  jest.mocked(NetInfo.addEventListener).mock.lastCall[0]({isConnected: false});
  expect(listener).toHaveBeenCalledWith(false);
});

test('the reachability probe is off', () => {
  createConnectivity();
  expect(
    jest.mocked(NetInfo.configure).mock.lastCall[0].reachabilityShouldRun(),
  ).toBe(false);
});
