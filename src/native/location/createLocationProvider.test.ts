import notifee from '@notifee/react-native';
import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {createLocationProvider} from './createLocationProvider';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

const notice = {
  channelName: 'Navigation',
  title: 'Navigating',
  body: 'Alerts continue.',
};
const response = {
  coords: {latitude: 49.4, longitude: 8.7, accuracy: 6, heading: -1, speed: 3},
  timestamp: 1000,
};
const flushPromises = () => new Promise(resolve => setTimeout(resolve, 0));
const watch = (onError = jest.fn()) =>
  createLocationProvider().watchFixes(jest.fn(), onError, notice);

beforeEach(() => jest.clearAllMocks());

test('converts a position, with a negative heading as unknown', async () => {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess(response),
  );
  expect(await createLocationProvider().getCurrentFix()).toEqual({
    lat: 49.4,
    lon: 8.7,
    accuracyM: 6,
    headingDeg: null,
    speedMps: 3,
    timeMs: 1000,
  });
});

test('a negative accuracy does not count as an accurate fix', async () => {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({...response, coords: {...response.coords, accuracy: -1}}),
  );
  expect((await createLocationProvider().getCurrentFix()).accuracyM).toBe(
    Infinity,
  );
});

test('rejects when no fix arrives', async () => {
  Geolocation.getCurrentPosition.mockImplementation((_, onError) =>
    onError({code: 3}),
  );
  await expect(createLocationProvider().getCurrentFix()).rejects.toThrow(
    'code 3',
  );
});

test('watches every second, without a distance filter', () => {
  watch();
  expect(Geolocation.watchPosition.mock.calls[0][2]).toMatchObject({
    distanceFilter: 0,
    interval: 1000,
    enableHighAccuracy: true,
  });
});

test('unsubscribing clears the watch', () => {
  watch()();
  expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});

if (Platform.OS === 'ios') {
  test('requests authorization before it watches', () => {
    watch();
    expect(
      Geolocation.requestAuthorization.mock.invocationCallOrder[0],
    ).toBeLessThan(Geolocation.watchPosition.mock.invocationCallOrder[0]);
  });

  test('shows no notification', async () => {
    watch();
    await flushPromises();
    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });
} else {
  test('runs a foreground service of type location', async () => {
    watch();
    await flushPromises();
    expect(notifee.displayNotification.mock.calls[0][0].android).toMatchObject({
      asForegroundService: true,
      foregroundServiceTypes: [8],
    });
  });

  test('an immediate unsubscribe stops the service after it has started', async () => {
    watch()();
    await flushPromises();
    expect(
      notifee.stopForegroundService.mock.invocationCallOrder[0],
    ).toBeGreaterThan(notifee.displayNotification.mock.invocationCallOrder[0]);
  });

  test('reports a service that does not start', async () => {
    const onError = jest.fn();
    notifee.displayNotification.mockRejectedValueOnce(
      new Error('Service start refused'),
    );
    watch(onError);
    await flushPromises();
    expect(onError).toHaveBeenCalledTimes(1);
  });
}
