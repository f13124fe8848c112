import {createTestServices} from '../../../test/createTestServices';
import {FakeHealthSource} from '../../../test/fakes/fakeHealthSource';
import {FakeClock} from '../../../test/fakes/fakeSystem';
import {
  buildNights,
  buildWorkout,
  getTimeMs,
  mergeRecords,
} from '../../../test/fixtures/healthRecordBuilders';
import {grantPremium} from '../../../test/grantPremium';
import {ALL_DATES} from '../../db/health/createHealthHistory';
import {HealthStoreInaccessibleError} from '../../services/healthStoreInaccessibleError';
import {appActivated} from '../appLifecycle';
import {clockTicked, readClock} from '../clock/clockSlice';
import {openAppStore} from '../openAppStore';
import {eraseAppData} from '../settings/eraseAppData';
import {settingsChanged, storedSettings} from '../settings/settingsSlice';
import {eraseHealthData} from './eraseHealthData';
import {getVisibleHistory} from './getVisibleHistory';
import {healthApi} from './healthApi';
import {runHealthTask} from './healthTasks';
import {importWorkoutTrack} from './importWorkoutTrack';
import {syncHealth} from './syncHealth';

const records = mergeRecords(buildNights(0, 20), buildWorkout(19));
const WORKOUT_ID = 'watch-workout-19';

async function openStore(today = 19) {
  const source = new FakeHealthSource(records);
  const clock = new FakeClock(getTimeMs(today, 20));
  const services = await createTestServices({healthSource: source, clock});
  return {source, clock, services, store: await openAppStore(services)};
}

const getHistory = store =>
  store.dispatch((_, getState, dependencies) =>
    getVisibleHistory(getState(), dependencies),
  );
const getToday = async store =>
  (await getHistory(store).listDailyMetrics(ALL_DATES)).at(-1);

async function waitForTasks(store) {
  await new Promise(setImmediate);
  await store.dispatch(runHealthTask(async () => {}));
  await Promise.all(store.dispatch(healthApi.util.getRunningQueriesThunk()));
}

async function openOnboardedStore(today?) {
  const app = await openStore(today);
  app.store.dispatch(settingsChanged({isOnboardingComplete: true}));
  await waitForTasks(app.store);
  return app;
}

test('nothing is read before onboarding is complete', async () => {
  const {store} = await openStore();

  store.dispatch(appActivated());
  await waitForTasks(store);

  expect(store.getState().healthSync.status).toBe('idle');
});

test('completing onboarding syncs', async () => {
  const {store} = await openOnboardedStore();

  expect((await getToday(store)).recovery).toBe(50);
});

test('returning to the app refreshes a subscribed query', async () => {
  const {store, source} = await openOnboardedStore();
  await store.dispatch(
    healthApi.endpoints.listWorkoutSummaries.initiate(undefined),
  );
  source.addRecords(buildWorkout(18));

  store.dispatch(appActivated());
  await waitForTasks(store);

  expect(
    healthApi.endpoints.listWorkoutSummaries.select(undefined)(store.getState())
      .data,
  ).toHaveLength(2);
});

test('a new day is scored even when the store cannot be read', async () => {
  const {store, source, clock} = await openOnboardedStore();
  source.failure = new Error('locked');
  clock.nowMs = getTimeMs(20, 0);

  store.dispatch(clockTicked(readClock(clock)));
  await waitForTasks(store);

  expect(await getToday(store)).toMatchObject({
    date: '2026-01-25',
    recoveryStatus: 'noDataLastNight',
  });
});

test('a new maximum heart rate rescores', async () => {
  const {store} = await openOnboardedStore();

  store.dispatch(settingsChanged({maximumHeartRateBpm: 200}));
  await waitForTasks(store);

  expect((await getToday(store)).effort).toBe(80);
});

test('a setting that was saved just before a kill applies after the restart', async () => {
  const {store, services} = await openOnboardedStore();
  await storedSettings.write(services.keyValueStorage, {
    ...store.getState().settings,
    maximumHeartRateBpm: 200,
  });

  const restartedStore = await openAppStore(services);
  await restartedStore.dispatch(syncHealth());

  expect((await getToday(restartedStore)).effort).toBe(80);
});

test('Premium reveals hidden history in a subscribed query', async () => {
  const {store} = await openOnboardedStore(400);
  await store.dispatch(
    healthApi.endpoints.listWorkoutSummaries.initiate(undefined),
  );
  const getWorkouts = () =>
    healthApi.endpoints.listWorkoutSummaries.select(undefined)(store.getState())
      .data;
  expect(getWorkouts()).toEqual([]);

  grantPremium(store);
  await waitForTasks(store);

  expect(getWorkouts()).toHaveLength(1);
});

test('requests during a sync share one re-run', async () => {
  const {store, source} = await openStore();
  const laterRequests = [];
  const getAvailability = jest
    .spyOn(source, 'getAvailability')
    .mockImplementationOnce(async () => {
      laterRequests.push(
        store.dispatch(syncHealth()),
        store.dispatch(syncHealth()),
      );
      return 'available';
    });

  await store.dispatch(syncHealth());
  await Promise.all(laterRequests);

  expect(getAvailability).toHaveBeenCalledTimes(2);
});

test('a failure resolves, and is shown in the state', async () => {
  const {store, source} = await openStore();
  source.failure = new Error('locked');

  await store.dispatch(syncHealth());

  expect(store.getState().healthSync.status).toBe('failed');
});

test('an inaccessible store is not recorded as a diagnostic', async () => {
  const {store, source, services} = await openStore();
  source.failure = new HealthStoreInaccessibleError();

  await store.dispatch(syncHealth());

  expect(services.crashReporter.records).toEqual([]);
});

test('a fault that follows an inaccessible read is recorded', async () => {
  const {store, source, services} = await openStore();
  source.failure = new TypeError('fault');
  jest
    .spyOn(source, 'createCursor')
    .mockRejectedValueOnce(new HealthStoreInaccessibleError());

  await store.dispatch(syncHealth());

  expect(services.crashReporter.records).toHaveLength(1);
});

test.each(['denied', 'notRequested'])(
  'a store whose types are all %s says so',
  async status => {
    const {store, source} = await openStore();
    source.setAccessStatus(status);

    await store.dispatch(syncHealth());

    expect(store.getState().healthSync.storeState).toBe(status);
  },
);

test('erasing during a sync leaves no record in the file', async () => {
  const {store, source, services} = await openOnboardedStore();
  source.addRecords(buildWorkout(18));
  let erasure;
  jest.spyOn(source, 'getAvailability').mockImplementationOnce(async () => {
    store.dispatch(syncHealth());
    erasure = store.dispatch(eraseHealthData());
    return 'available';
  });

  await store.dispatch(syncHealth());
  await erasure;
  await waitForTasks(store);

  expect(
    Buffer.from(services.sqlDriver.databases.health.export()).includes('watch'),
  ).toBe(false);
});

test('a sync that starts while the app is being reset leaves no record', async () => {
  const {store, services} = await openOnboardedStore();
  jest
    .spyOn(services.keyValueStorage, 'clear')
    .mockImplementationOnce(() => store.dispatch(syncHealth()));

  await store.dispatch(eraseAppData());
  await waitForTasks(store);

  expect(await getToday(store)).toBeUndefined();
});

test('a sync after erasing imports everything again', async () => {
  const {store} = await openOnboardedStore();
  await store.dispatch(eraseHealthData());

  await store.dispatch(syncHealth());

  expect((await getToday(store)).recoveryNightCount).toBe(20);
});

describe('a route that needs consent', () => {
  const [workout] = records.workouts;
  const track = [0, 1].map(index => ({
    lat: 47 + index / 1000,
    lon: 3,
    elevationM: null,
    timeMs: workout.startMs + index * 40_000,
  }));

  test('stays after a re-read that withholds it again', async () => {
    const {store, source} = await openOnboardedStore();
    source.consentedWorkouts.set(WORKOUT_ID, {...workout, track});
    expect(await store.dispatch(importWorkoutTrack(WORKOUT_ID))).toBe(
      'imported',
    );
    source.addRecords({workouts: [{...workout, isTrackConsentRequired: true}]});

    await store.dispatch(syncHealth());

    expect(
      (await getHistory(store).getWorkoutDetail(WORKOUT_ID)).record,
    ).toEqual({...workout, track});
  });

  test('is unavailable when the user declines', async () => {
    const {store} = await openOnboardedStore();

    expect(await store.dispatch(importWorkoutTrack(WORKOUT_ID))).toBe(
      'unavailable',
    );
  });
});
