import AsyncStorage from '@react-native-async-storage/async-storage';
import type {Services} from '../../src/services/services';
import {FAKE_LEGAL_URLS, FakeBilling} from '../../test/fakes/fakeBilling';
import type {FakeHealthSource} from '../../test/fakes/fakeHealthSource';
import {FakeLocation} from '../../test/fakes/fakeLocation';
import {FakeNotifications} from '../../test/fakes/fakeNotifications';
import {FakeSpeech} from '../../test/fakes/fakeSpeech';
import {FakeConnectivity, FakePermissions} from '../../test/fakes/fakeSystem';
import {FakeWatch} from '../../test/fakes/fakeWatch';
import {FakeWidgets} from '../../test/fakes/fakeWidgets';
import {createEmulatorClient} from '../createEmulatorClient';
import {createBrowserSqlDriver} from '../fakes/createBrowserSqlDriver';
import {FakeBrowserFiles} from '../fakes/fakeBrowserFiles';
import {FakeCrashReporter} from '../fakes/fakeCrashReporter';
import {FakeDatePicker} from '../fakes/FakeDatePicker';
import {FakeGradient} from '../fakes/FakeGradient';
import {FakePushChannel} from '../fakes/fakePushChannel';
import {FakeRunningClock} from '../fakes/fakeRunningClock';
import {FakeWebView} from '../fakes/FakeWebView';
import {FakeMapView} from '../fakes/map/FakeMapView';
import {SYNTHETIC_REGION_CENTER} from '../syntheticRegion/center';
import {createPreviewHealthSource} from './createPreviewHealthSource';
import type {PreviewOptions} from './previewOptions';

export interface PreviewServices extends Services {
  billing: FakeBilling;
  clock: FakeRunningClock;
  connectivity: FakeConnectivity;
  crashReporter: FakeCrashReporter;
  files: FakeBrowserFiles;
  healthSource: FakeHealthSource;
  location: FakeLocation;
  notifications: FakeNotifications;
  permissions: FakePermissions;
  pushChannel: FakePushChannel;
  speech: FakeSpeech;
  watch: FakeWatch;
  widgets: FakeWidgets;
}

function createPermissions(options: PreviewOptions): FakePermissions {
  const permissions = new FakePermissions();
  if (options.onboarding) {
    permissions.statuses = {location: 'denied', notifications: 'denied'};
  } else if (options.location !== 'unavailable') {
    permissions.statuses.location = options.location;
  }
  return permissions;
}

export async function createPreviewServices(
  options: PreviewOptions,
): Promise<PreviewServices> {
  const clock = new FakeRunningClock();
  if (options.now) {
    clock.setNowMs(Date.parse(options.now));
  }
  const connectivity = new FakeConnectivity(!options.offline);
  const position = {
    lat: options.lat ?? SYNTHETIC_REGION_CENTER.lat,
    lon: options.lon ?? SYNTHETIC_REGION_CENTER.lon,
  };
  const isBritish = options.locale === 'en-GB';
  const [sqlDriver, healthSource] = await Promise.all([
    createBrowserSqlDriver(),
    createPreviewHealthSource(options, clock, position),
  ]);
  return {
    billing: new FakeBilling(clock),
    clock,
    connectivity,
    crashReporter: new FakeCrashReporter(),
    deviceInfo: {
      appVersion: '1.0.0',
      osName: 'preview',
      osVersion: '1',
      usesMetricSystem: isBritish,
      uses24HourClock: isBritish,
    },
    files: new FakeBrowserFiles(),
    functionsClient: createEmulatorClient(connectivity),
    healthSource,
    keyValueStorage: AsyncStorage,
    legalUrls: FAKE_LEGAL_URLS,
    location: new FakeLocation(
      clock,
      options.location === 'unavailable' ? null : position,
    ),
    notifications: new FakeNotifications(),
    permissions: createPermissions(options),
    pushChannel: new FakePushChannel(),
    speech: new FakeSpeech(),
    sqlDriver,
    watch: new FakeWatch('reachable'),
    widgets: new FakeWidgets(),
    components: {
      DatePicker: FakeDatePicker,
      Gradient: FakeGradient,
      MapView: FakeMapView,
      WebView: FakeWebView,
    },
  };
}
