import {readFileSync} from 'node:fs';
import path from 'node:path';
import {createTestRoute} from '../../test/createTestRoute';
import {createTestServices} from '../../test/createTestServices';
import {FakeClock} from '../../test/fakes/fakeSystem';
import {getTimeMs} from '../../test/fixtures/healthRecordBuilders';
import {ALL_DATES} from '../db/health/createHealthHistory';
import {listReadingTags} from '../db/user/bloodPressureTagRepository';
import {getRoute} from '../db/user/routeRepository';
import {selectEntitlement} from './entitlement/entitlementSelectors';
import {getVisibleHistory} from './health/getVisibleHistory';
import {syncHealth} from './health/syncHealth';
import {storedDailyLogs} from './notifications/notificationLog';
import {openAppStore} from './openAppStore';

// The fixture is what format 1 wrote to users' phones. When a test here fails, add a migration: never edit the fixture.
const FIXTURE_DIRECTORY = path.join(
  __dirname,
  '../../test/fixtures/storageFormat1',
);
const WRITTEN_AT_MS = getTimeMs(13, 20);
const WORKOUT_ID = 'watch-workout-13';

const readFixture = fileName =>
  readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8');
const keyValues = JSON.parse(readFixture('keyValues.json'));

/** The health store is empty, so every record comes from the fixture. */
async function openFixture() {
  const services = await createTestServices({
    clock: new FakeClock(WRITTEN_AT_MS),
  });
  services.sqlDriver.databases.health.exec(readFixture('health.sql'));
  services.sqlDriver.databases.user.exec(readFixture('user.sql'));
  for (const [key, value] of Object.entries(keyValues)) {
    await services.keyValueStorage.setItem(key, JSON.stringify(value));
  }
  const store = await openAppStore(services);
  return store.dispatch((_, getState, dependencies) => ({
    ...dependencies,
    store,
    state: getState(),
    history: getVisibleHistory(getState(), dependencies),
  }));
}

test('the settings are restored', async () => {
  const {state} = await openFixture();

  expect(state.settings).toMatchObject(keyValues.settings.value);
});

test('Premium is restored', async () => {
  const {state} = await openFixture();

  expect(selectEntitlement(state)).toMatchObject({
    tier: 'premium',
    plan: 'lifetime',
  });
});

test('the route draft is restored', async () => {
  const {state} = await openFixture();

  expect(state.routeDraft).toMatchObject(keyValues.routeDraft.value);
});

test('the interrupted guidance is restored', async () => {
  const {state} = await openFixture();

  expect(state.guidance.session).toMatchObject(keyValues.guidanceSession.value);
});

test('the notification log is readable', async () => {
  const {services} = await openFixture();

  expect(
    await storedDailyLogs.bedtime.read(services.keyValueStorage),
  ).toMatchObject(keyValues['notifications.bedtime'].value);
});

test('the saved route is whole', async () => {
  const {databases} = await openFixture();

  expect(await getRoute(databases.user, 'route-1')).toEqual(
    createTestRoute({routeType: 'drawn', createdAtMs: WRITTEN_AT_MS}),
  );
});

test('the reading and its tag are whole', async () => {
  const {databases, history} = await openFixture();
  const timeMs = getTimeMs(13, 8);

  expect(await history.listBloodPressureRecords()).toMatchObject([
    {timeMs, systolic: 121, diastolic: 79},
  ]);
  expect(await listReadingTags(databases.user)).toEqual([
    {readingTimeMs: timeMs, tag: 'coffee'},
  ]);
});

test('the metrics are readable before any sync', async () => {
  const {history} = await openFixture();

  const metrics = await history.listDailyMetrics(ALL_DATES);

  expect(metrics).toHaveLength(14);
  expect(metrics.at(-1)).toMatchObject({
    date: '2026-01-18',
    recovery: 78,
    sleepScore: 100,
    trainingRecommendation: 'hard',
  });
});

test('the workout has its track and heart rate', async () => {
  const {history} = await openFixture();

  const {summary, record, heartRatePoints} =
    await history.getWorkoutDetail(WORKOUT_ID);

  expect(summary).toMatchObject({
    sport: 'run',
    movingDurationS: 600,
    effort: 20,
  });
  expect(record.track).toHaveLength(11);
  expect(record.track[0]).toEqual({
    lat: 49.41,
    lon: 8.69,
    elevationM: 100,
    timeMs: getTimeMs(13, 17),
  });
  expect(heartRatePoints.map(point => point.bpm)).toEqual(Array(10).fill(140));
});

test('the stored samples score the same again', async () => {
  const {store, databases, history} = await openFixture();
  await databases.health.execute(
    "INSERT INTO dirty_days SELECT strftime('%s', date) / 86400 FROM day_summaries",
  );
  await databases.health.execute('DELETE FROM day_summaries');
  await databases.health.execute('DELETE FROM daily_metrics');

  await store.dispatch(syncHealth());

  expect((await history.listDailyMetrics(ALL_DATES)).at(-1)).toMatchObject({
    recovery: 78,
    night: {asleepMin: 480},
    effort: 20,
  });
});

test('a deletion in the health store finds the stored sample', async () => {
  const {store, services, history} = await openFixture();
  services.healthSource.deleteRecords('sleepSamples', ['watch-13']);

  await store.dispatch(syncHealth());

  expect((await history.listDailyMetrics(ALL_DATES)).at(-1).night).toBeNull();
});
