import fc from 'fast-check';
import range from 'lodash/range';
import initSqlJs from 'sql.js';
import {dumpHistory} from '../../../../test/dumpHistory';
import {FakeHealthSource} from '../../../../test/fakes/fakeHealthSource';
import {FakeClock} from '../../../../test/fakes/fakeSystem';
import {openCachingConnection} from '../../../../test/fakes/openCachingConnection';
import {
  buildNight,
  buildStillDay,
  buildWorkout,
  getTimeMs,
  mergeRecords,
} from '../../../../test/fixtures/healthRecordBuilders';
import {openSyncHarness} from '../../../../test/openSyncHarness';
import {HEALTH_RECORD_TYPES} from '../../../models/healthRecords';

const DAY_COUNT = 75;

function buildReading(day, systolic) {
  return {
    bloodPressureReadings: [
      {
        id: `cuff-${day}`,
        source: 'cuff',
        utcOffsetMin: 0,
        timeMs: getTimeMs(day, 8),
        systolic,
        diastolic: 80,
      },
    ],
  };
}

/** Varied days with exactly ten workouts, so that one deletion takes the zones away. */
function buildDay(day) {
  return mergeRecords(
    buildNight(day, {
      hrvMs: 50 + ((day * 7) % 23),
      restingBpm: 48 + ((day * 3) % 7),
      asleepMin: 400 + ((day * 13) % 90),
    }),
    day % 3 === 0 ? buildStillDay(day, 65 + (day % 11), 24) : {},
    day % 8 === 0
      ? buildWorkout(day, {bpm: 130 + (day % 50), durationMin: 12})
      : {},
    day % 20 === 0 ? buildReading(day, 120) : {},
  );
}

const history = mergeRecords(...range(DAY_COUNT).map(buildDay));
const createClock = () => new FakeClock(getTimeMs(DAY_COUNT - 1, 23));

async function dumpFullRead(source, clock, settings?) {
  const harness = await openSyncHarness(source, clock);
  Object.assign(harness.context.settings, settings);
  await harness.runSync();
  return dumpHistory(harness);
}

const day = fc.integer({min: -5, max: DAY_COUNT - 1});
const device = fc.constantFrom('watch', 'ring');
const recordsArbitrary = fc.oneof(
  fc
    .tuple(
      day,
      fc.record({
        source: device,
        hrvMs: fc.integer({min: 0, max: 120}),
        asleepMin: fc.integer({min: 60, max: 600}),
        wakeHour: fc.integer({min: 3, max: 21}),
      }),
    )
    .map(parameters => buildNight(...parameters)),
  fc
    .tuple(
      day,
      fc.record({
        source: device,
        bpm: fc.integer({min: 100, max: 200}),
        startHour: fc.constantFrom(10, 17.1, 23.8),
      }),
    )
    .map(parameters => buildWorkout(...parameters)),
  fc
    .tuple(day, fc.integer({min: 55, max: 95}))
    .map(parameters => buildStillDay(...parameters)),
  fc
    .tuple(day, fc.integer({min: 0, max: 180}))
    .map(parameters => buildReading(...parameters)),
);

const operationArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: recordsArbitrary.map(
      records =>
        ({source}) =>
          source.addRecords(records),
    ),
  },
  {
    weight: 3,
    arbitrary: fc
      .tuple(fc.nat(9), fc.subarray([...HEALTH_RECORD_TYPES], {minLength: 2}))
      .map(([index, types]) => ({source}) => {
        const records = buildDay(index * 8);
        types.forEach(type =>
          source.deleteRecords(
            type,
            records[type].map(record => record.id),
          ),
        );
      }),
  },
  fc.constantFrom(null, 'ring').map(
    value =>
      ({settings}) =>
        (settings.preferredSleepSource = value),
  ),
  fc.constantFrom(null, 190).map(
    value =>
      ({settings}) =>
        (settings.maximumHeartRateBpm = value),
  ),
  fc.integer({min: 1, max: 3}).map(
    dayCount =>
      ({clock}) =>
        (clock.nowMs += dayCount * 86_400_000),
  ),
);

test('incremental sync equals a full read', async () => {
  const {Database} = await initSqlJs();
  const importedDatabase = new Database();
  const importer = await openSyncHarness(
    new FakeHealthSource(history),
    createClock(),
    openCachingConnection(importedDatabase),
  );
  await importer.runSync();
  const importedFile = importedDatabase.export();

  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(operationArbitrary, {minLength: 1, maxLength: 3}), {
        minLength: 3,
        maxLength: 6,
      }),
      async rounds => {
        const source = new FakeHealthSource(history);
        source.pageSize = 30;
        const clock = createClock();
        const harness = await openSyncHarness(
          source,
          clock,
          openCachingConnection(new Database(importedFile.slice())),
        );
        for (const operations of rounds) {
          operations.forEach(applyOperation => applyOperation(harness.context));
          await harness.runSync();
        }

        expect(await dumpHistory(harness)).toEqual(
          await dumpFullRead(source, clock, harness.context.settings),
        );
      },
    ),
    {seed: 1, numRuns: 7, endOnFailure: true},
  );
});

test('syncing day by day equals one import', async () => {
  const source = new FakeHealthSource();
  const clock = createClock();
  const harness = await openSyncHarness(source, clock);
  for (const index of range(DAY_COUNT)) {
    clock.nowMs = getTimeMs(index, 23);
    source.addRecords(buildDay(index));
    await harness.runSync();
  }

  expect(await dumpHistory(harness)).toEqual(await dumpFullRead(source, clock));
});

test('record order and duplicates change nothing', async () => {
  const expected = await dumpFullRead(
    new FakeHealthSource(history),
    createClock(),
  );
  const shuffle = records =>
    fc
      .subarray(records, {minLength: Math.ceil(records.length / 3)})
      .chain(copies => {
        // Every other copy has an id of its own, as when an app writes a record twice.
        const all = [
          ...records,
          ...copies.map((copy, index) =>
            index % 2 ? copy : {...copy, id: `${copy.id}-copy`},
          ),
        ];
        return fc.shuffledSubarray(all, {minLength: all.length});
      });

  await fc.assert(
    fc.asyncProperty(
      fc.record(
        Object.fromEntries(
          HEALTH_RECORD_TYPES.map(type => [type, shuffle(history[type])]),
        ),
      ),
      async records => {
        // As changes, records reach the app in the order given.
        const source = new FakeHealthSource();
        source.pageSize = 97;
        const harness = await openSyncHarness(source, createClock());
        await harness.runSync();
        source.addRecords(records);
        await harness.runSync();

        expect(await dumpHistory(harness)).toEqual(expected);
        expect(
          await dumpFullRead(new FakeHealthSource(records), createClock()),
        ).toEqual(expected);
      },
    ),
    {seed: 2, numRuns: 2, endOnFailure: true},
  );
});
