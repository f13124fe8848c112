import {dumpHistory} from '../../../../test/dumpHistory';
import {FakeHealthSource} from '../../../../test/fakes/fakeHealthSource';
import {FakeClock} from '../../../../test/fakes/fakeSystem';
import {
  buildHeartRates,
  buildNight,
  buildNights,
  buildWorkout,
  getTimeMs,
  mergeRecords,
} from '../../../../test/fixtures/healthRecordBuilders';
import {openSyncHarness} from '../../../../test/openSyncHarness';
import {MINUTE_MS} from '../../../lib/time/durations';

const history = mergeRecords(buildNights(0, 20), buildWorkout(18));

async function openHarness(records = history, lastDay = 19) {
  const source = new FakeHealthSource(records);
  const harness = await openSyncHarness(
    source,
    new FakeClock(getTimeMs(lastDay, 22)),
  );
  return {
    ...harness,
    source,
    getToday: async () => (await harness.listAllMetrics()).at(-1),
  };
}

async function openSyncedHarness(records?, lastDay?) {
  const harness = await openHarness(records, lastDay);
  await harness.runSync();
  return harness;
}

describe('stored data stays', () => {
  test.each([
    ['a source error', source => (source.failure = new Error('locked'))],
    ['revoked access', source => source.setAccessStatus('denied')],
    ['a missing store', source => (source.availability = 'missing')],
    [
      'a denial that HealthKit hides',
      source => {
        source.storeType = 'healthKit';
        source.setAccessStatus('denied');
      },
    ],
    [
      'an empty answer to a re-read',
      source => {
        source.expireCursors();
        source.readRecords = async () => ({records: [], nextPageToken: null});
      },
    ],
    [
      'a re-read that reaches only recent days',
      source => {
        source.expireCursors();
        source.readableFromMs = getTimeMs(10, 12);
      },
    ],
  ])('after %s', async (_, changeSource) => {
    const harness = await openSyncedHarness();
    const expected = await dumpHistory(harness);
    changeSource(harness.source);

    await harness.runSync().catch(() => {});

    expect(await dumpHistory(harness)).toEqual(expected);
  });
});

test('a re-read after an expired cursor applies what was missed', async () => {
  const harness = await openSyncedHarness();
  harness.source.deleteRecords('sleepSamples', ['watch-7']);
  harness.source.addRecords(buildNight(8, {asleepMin: 300}));
  harness.source.expireCursors();

  await harness.runSync();

  expect(
    (await harness.listAllMetrics())
      .slice(7, 9)
      .map(day => day.night?.asleepMin),
  ).toEqual([undefined, 300]);
});

test('a re-read in another time zone keeps the stored offsets', async () => {
  const reading = {
    id: 'cuff',
    source: 'cuff',
    utcOffsetMin: 0,
    timeMs: getTimeMs(3, 20),
    systolic: 120,
    diastolic: 80,
  };
  const records = {...history, bloodPressureReadings: [reading]};
  const harness = await openSyncedHarness(records);
  const expected = await dumpHistory(harness);
  harness.source.addRecords(
    Object.fromEntries(
      Object.entries(records).map(([type, list]) => [
        type,
        list.map(record => ({...record, utcOffsetMin: 720})),
      ]),
    ),
  );
  harness.source.expireCursors();

  await harness.runSync();

  expect(await dumpHistory(harness)).toEqual(expected);
});

test.each(['healthKit', 'healthConnect'])(
  'a type granted later on %s gets its history',
  async storeType => {
    const {source, runSync, getToday} = await openHarness();
    source.storeType = storeType;
    source.setAccessStatus('denied', ['hrvSamples']);
    await runSync();
    expect((await getToday()).recoveryStatus).toBe('noHrv');
    source.setAccessStatus('granted');

    await runSync();

    expect((await getToday()).recovery).toBe(50);
  },
);

test('history that becomes readable later is imported', async () => {
  const {source, runSync, getToday} = await openHarness();
  source.readableFromMs = getTimeMs(15, 12);
  await runSync();
  source.readableFromMs = -Infinity;

  await runSync();

  expect((await getToday()).recoveryNightCount).toBe(20);
});

test('one failing type does not stop the others', async () => {
  const {source, runSync, getToday} = await openHarness();
  jest
    .spyOn(source, 'createCursor')
    .mockImplementation(async type =>
      type === 'heartRateSamples' ? Promise.reject(new Error('quota')) : '0:0',
    );

  await expect(runSync()).rejects.toThrow('quota');

  expect((await getToday()).recovery).toBe(50);
});

test('impossible records are skipped, and counted once', async () => {
  const [workout] = buildWorkout(3).workouts;
  const {source, runSync, getToday} = await openSyncedHarness(
    mergeRecords(
      history,
      buildNight(19, {
        source: 'ring',
        asleepMin: -5,
        hrvMs: NaN,
        restingBpm: 900,
      }),
      {workouts: [{...workout, endMs: workout.startMs - 1}]},
    ),
  );
  source.expireCursors();

  expect((await runSync()).skippedRecordCount).toBe(4);
  expect((await getToday()).recovery).toBe(50);
});

test('a corrected record is no longer counted as skipped', async () => {
  const {source, runSync} = await openSyncedHarness(
    mergeRecords(buildNight(19, {restingBpm: 900})),
  );
  source.addRecords(buildNight(19));

  expect((await runSync()).skippedRecordCount).toBe(0);
});

test('only new, distinct workouts are reported as added', async () => {
  const {source, runSync} = await openHarness();
  expect(await runSync()).toMatchObject({
    isFirstImport: true,
    addedWorkoutIds: [],
  });
  source.addRecords(
    mergeRecords(
      buildWorkout(18),
      buildWorkout(19),
      buildWorkout(19, {source: 'ring', durationMin: 30}),
    ),
  );

  expect(await runSync()).toMatchObject({
    isFirstImport: false,
    addedWorkoutIds: ['watch-workout-19'],
  });
});

test('deleting a workout brings back its duplicate', async () => {
  const harness = await openSyncedHarness(
    mergeRecords(history, buildWorkout(18, {source: 'ring', durationMin: 30})),
  );
  harness.source.deleteRecords('workouts', ['watch-workout-18']);

  await harness.runSync();

  expect(await harness.history.listWorkoutSummaries()).toMatchObject([
    {id: 'ring-workout-18'},
  ]);
});

test('deleting a series that spans several days removes all of it', async () => {
  const heartRateSamples = buildHeartRates(
    getTimeMs(0, 12),
    40,
    24 * 60 * MINUTE_MS,
    60,
  ).map(sample => ({...sample, id: 'series'}));
  const {source, runSync, listAllMetrics} = await openSyncedHarness(
    {heartRateSamples},
    40,
  );
  source.deleteRecords('heartRateSamples', ['series']);

  await runSync();

  expect(await listAllMetrics()).toEqual([]);
});

test('a new night rescores only its own date', async () => {
  const {context, source, runSync} = await openSyncedHarness(history, 20);
  await context.database.execute(
    "UPDATE daily_metrics SET metrics_json = json_set(metrics_json, '$.isUntouched', 1)",
  );
  source.addRecords(buildNight(20));

  await runSync();

  expect(
    await context.database.execute(
      "SELECT date FROM daily_metrics WHERE metrics_json NOT LIKE '%isUntouched%'",
    ),
  ).toEqual([{date: '2026-01-25'}]);
});

test('an awake sample that ends a day late does not cancel the night', async () => {
  const awake = {
    id: 'awake',
    source: 'watch',
    utcOffsetMin: 0,
    stage: 'awake',
    startMs: getTimeMs(18, 23.5),
    endMs: getTimeMs(19, 23),
  };

  const {getToday} = await openSyncedHarness(
    mergeRecords(history, {sleepSamples: [awake]}),
  );

  expect((await getToday()).night.asleepMin).toBe(480);
});
