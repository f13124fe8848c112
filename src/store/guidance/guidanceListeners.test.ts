import {setImmediate as flushPromises} from 'node:timers/promises';
import {createPositions, createTestRoute} from '../../../test/createTestRoute';
import {
  createTestServices,
  TEST_NOW_MS,
} from '../../../test/createTestServices';
import {FakeLocation} from '../../../test/fakes/fakeLocation';
import {FakeClock} from '../../../test/fakes/fakeSystem';
import {simulateFixes} from '../../../test/simulateFixes';
import {appActivated} from '../appLifecycle';
import {openAppStore} from '../openAppStore';
import {updateSettings} from '../settings/settingsSlice';
import {MAX_RESUME_DELAY_MS} from './guidancePersistence';
import {selectGuidanceDisplay} from './guidanceSelectors';
import {guidanceEnded, guidanceStarted} from './guidanceSlice';

let services;
let store;

async function dispatchAndSettle(action) {
  store.dispatch(action);
  await flushPromises();
}

const startGuidance = () =>
  dispatchAndSettle(
    guidanceStarted({
      route: createTestRoute(),
      baselineSpeedMps: 3,
      startedAtMs: TEST_NOW_MS,
    }),
  );
const getDisplay = () => selectGuidanceDisplay(store.getState());

async function walk(...offsets) {
  for (const {lat, lon} of simulateFixes(createPositions(...offsets))) {
    services.clock.nowMs += 1000;
    services.location.emitFix({lat, lon});
  }
  await flushPromises();
}

const walkWholeRoute = () =>
  walk([0, 0], [1500, 0], [1500, 1000], [0, 1000], [0, 0]);

async function restartApp() {
  services = {...services, location: new FakeLocation(services.clock, null)};
  store = await openAppStore(services);
}

beforeEach(async () => {
  services = await createTestServices({clock: new FakeClock(TEST_NOW_MS)});
  services.connectivity.setOnline(false);
  store = await openAppStore(services);
});

describe('speech', () => {
  test('speaks the off-route and back-on-route alerts, offline', async () => {
    await startGuidance();
    await walk([0, 0], [200, 0], [200, 60], [200, 0]);
    expect(services.speech.utterances).toEqual([
      'You’re on the route. 5.0 kilometres to go.',
      'You’re off route. The route is 50 metres behind you.',
      'You’re back on route.',
    ]);
  });

  test('is silent with the voice off', async () => {
    await store.dispatch(updateSettings({isVoiceGuidanceEnabled: false}));
    await startGuidance();
    await walk([0, 0], [200, 0], [200, 60]);
    expect(services.speech.utterances).toEqual([]);
  });

  test('turning the voice off stops the current sentence', async () => {
    await startGuidance();
    await store.dispatch(updateSettings({isVoiceGuidanceEnabled: false}));
    expect(services.speech.stopCount).toBe(1);
  });
});

describe('location updates', () => {
  test('stop when guidance ends', async () => {
    await startGuidance();
    await dispatchAndSettle(guidanceEnded());
    expect(services.location.watcherCount).toBe(0);
  });

  test('stop on arrival', async () => {
    await startGuidance();
    await walkWholeRoute();
    expect([getDisplay().status, services.location.watcherCount]).toEqual([
      'arrived',
      0,
    ]);
  });

  test('never start for a session that ends at once', async () => {
    void startGuidance();
    await dispatchAndSettle(guidanceEnded());
    expect(services.location.watcherCount).toBe(0);
  });

  test('are not duplicated by a return to the foreground', async () => {
    await startGuidance();
    await dispatchAndSettle(appActivated());
    expect(services.location.watcherCount).toBe(1);
  });

  test('report a missing permission', async () => {
    services.permissions.statuses.location = 'blocked';
    await startGuidance();
    expect(store.getState().guidance.locationError).toBe('permission');
  });

  test('start on return from the system settings', async () => {
    services.permissions.statuses.location = 'blocked';
    await startGuidance();
    services.permissions.statuses.location = 'granted';
    await dispatchAndSettle(appActivated());
    expect([
      store.getState().guidance.locationError,
      services.location.watcherCount,
    ]).toEqual([null, 1]);
  });

  test('an error clears at the next fix', async () => {
    await startGuidance();
    services.location.errors.emit(new Error('Geolocation failed with code 2'));
    expect(store.getState().guidance.locationError).toBe('unavailable');
    await walk([0, 0], [3, 0]);
    expect(store.getState().guidance.locationError).toBeNull();
  });
});

describe('after a restart', () => {
  test('guidance resumes where it was', async () => {
    await startGuidance();
    await walk([0, 0], [1500, 0], [1500, 500]);
    await restartApp();
    expect(getDisplay().remainingDistanceM).toBeCloseTo(3000, -2);
  });

  test('location updates wait until the app is visible', async () => {
    await startGuidance();
    await restartApp();
    expect(services.location.watcherCount).toBe(0);
    await dispatchAndSettle(appActivated());
    expect(services.location.watcherCount).toBe(1);
  });

  test.each([
    ['an ended', () => dispatchAndSettle(guidanceEnded())],
    ['a finished', walkWholeRoute],
    ['an abandoned', () => (services.clock.nowMs += MAX_RESUME_DELAY_MS + 1)],
  ])('%s session does not resume', async (_, leaveSession) => {
    await startGuidance();
    await leaveSession();
    await restartApp();
    expect(getDisplay()).toBeNull();
  });
});
