import notifee from '@notifee/react-native';
import {open} from '@op-engineering/op-sqlite';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {registerRootComponent} from 'expo';
import {defineTask} from 'expo-task-manager';
import {AppState, Platform} from 'react-native';
import {registerCSS, setupAllComponents} from 'react-native-css-interop/test';
import initSqlJs from 'sql.js';
import {BackgroundTaskResult} from 'expo-background-task';
import {storedDiagnosticQueue} from '../../src/native/createCrashReporter';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {compileNativeCss} from './compileNativeCss';
import {createOpSqliteDatabase} from './fakeOpSqlite';
import {addHealthConnectRecords} from './healthConnectRecords';
import {addHealthKitSamples} from './healthKitSamples';
import {createSampleRecords} from './sampleRecords';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: {Success: 1, Failed: 2},
  registerTaskAsync: async () => {},
}));
jest.mock('expo-task-manager', () => ({defineTask: jest.fn()}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/files',
  exists: async () => false,
  mkdir: async () => {},
  writeFile: async () => {},
}));
jest.mock('@kingstinct/react-native-healthkit', () =>
  require('./fakeHealthKit').createHealthKitModule(),
);
jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@op-engineering/op-sqlite', () => ({open: jest.fn()}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-android-widget', () => ({
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-health-connect', () =>
  require('./fakeHealthConnect').createHealthConnectModule(),
);
jest.mock('react-native-linear-gradient', () => 'LinearGradient');
jest.mock('react-native-localize', () => ({
  usesMetricSystem: () => true,
  uses24HourClock: () => true,
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-tts', () => ({}));
jest.mock('react-native-watch-connectivity', () => ({
  getIsPaired: async () => false,
  updateApplicationContext: jest.fn(),
  watchEvents: {addListener: () => () => {}},
}));
jest.mock('react-native-webview', () => ({WebView: 'WebView'}));
jest.mock('../../modules/heart-rate-series', () =>
  require('./fakeHealthKit').createHeartRateSeriesModule(),
);
jest.mock('../../modules/store-billing', () => ({
  getStoreBillingModule: () => ({
    addListener: () => ({remove() {}}),
    listPurchases: async () => [],
  }),
}));
jest.mock('../../modules/widget-snapshot', () => ({
  setWidgetSnapshot: async () => {},
}));

/** Loading the entry point transforms the whole app. */
const COLD_CACHE_TIMEOUT_MS = 600_000;

let css;

beforeAll(async () => {
  css = await compileNativeCss(Platform.OS);
  const sqlJs = await initSqlJs();
  jest
    .mocked(open)
    .mockImplementation(() => createOpSqliteDatabase(new sqlJs.Database()));
  addHealthKitSamples(createSampleRecords());
  addHealthConnectRecords(createSampleRecords());
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
  AppState.currentState = 'active';
  require('../../index');
}, COLD_CACHE_TIMEOUT_MS);

test('the background task runs before any component is mounted', async () => {
  const [, runTask] = jest.mocked(defineTask).mock.lastCall;
  expect(await runTask({})).toBe(BackgroundTaskResult.Success);
});

test('a first launch leads through onboarding to every tab without a recorded error', async () => {
  setupAllComponents();
  registerCSS(css, {inlineRem: false});
  const [RootComponent] = jest.mocked(registerRootComponent).mock.lastCall;
  render(<RootComponent />);

  fireEvent.press(await screen.findByRole('button', {name: 'Get started'}));
  for (const title of [
    /^Read from/,
    'Loops from where you stand',
    'Wake up to your call',
  ]) {
    await screen.findByText(title);
    fireEvent.press(screen.getByRole('button', {name: 'Continue'}));
  }
  for (const name of ['Body', 'Workouts', 'Map', 'Guide', 'Today']) {
    fireEvent.press(await screen.findByRole('tab', {name}));
    await screen.findByRole('tab', {name, selected: true});
  }

  expect((await storedDiagnosticQueue.read(AsyncStorage)) ?? []).toEqual([]);
});
