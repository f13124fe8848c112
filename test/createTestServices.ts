import initSqlJs from 'sql.js';
import {FakeCrashReporter} from '../dev/fakes/fakeCrashReporter';
import {FakePushChannel} from '../dev/fakes/fakePushChannel';
import {ApiError} from '../src/api/apiError';
import type {Services} from '../src/services/services';
import {FAKE_LEGAL_URLS, FakeBilling} from './fakes/fakeBilling';
import {FakeFiles} from './fakes/fakeFiles';
import {FakeHealthSource} from './fakes/fakeHealthSource';
import {FakeLocation} from './fakes/fakeLocation';
import {FakeNotifications} from './fakes/fakeNotifications';
import {FakeSpeech} from './fakes/fakeSpeech';
import {
  FakeClock,
  FakeConnectivity,
  FakeKeyValueStorage,
  FakePermissions,
} from './fakes/fakeSystem';
import {FakeWatch} from './fakes/fakeWatch';
import {FakeWidgets} from './fakes/fakeWidgets';
import {SqlJsDriver} from './fakes/sqlJsDriver';

export const TEST_NOW_MS = Date.parse('2027-01-12T10:00:00Z');

function renderNothing(): null {
  return null;
}

/** Fakes for every service, on real in-memory SQLite. Every callable is unavailable. */
export async function createTestServices(
  overrides: Partial<Services> = {},
): Promise<Services> {
  const clock = overrides.clock ?? new FakeClock(TEST_NOW_MS);
  return {
    billing: new FakeBilling(clock),
    clock,
    connectivity: new FakeConnectivity(),
    crashReporter: new FakeCrashReporter(),
    deviceInfo: {
      appVersion: '1.0.0',
      osName: 'ios',
      osVersion: '26.0',
      usesMetricSystem: true,
      uses24HourClock: true,
    },
    files: new FakeFiles(),
    functionsClient: {
      invoke: name => Promise.reject(new ApiError('unavailable', name)),
    },
    healthSource: new FakeHealthSource(),
    keyValueStorage: new FakeKeyValueStorage(),
    legalUrls: FAKE_LEGAL_URLS,
    location: new FakeLocation(clock, null),
    notifications: new FakeNotifications(),
    permissions: new FakePermissions(),
    pushChannel: new FakePushChannel(),
    speech: new FakeSpeech(),
    sqlDriver: new SqlJsDriver(await initSqlJs()),
    watch: new FakeWatch(),
    widgets: new FakeWidgets(),
    components: {
      DatePicker: renderNothing,
      Gradient: renderNothing,
      MapView: renderNothing,
      WebView: renderNothing,
    },
    ...overrides,
  };
}
