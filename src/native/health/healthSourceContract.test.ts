import range from 'lodash/range';
import {createTestServices} from '../../../test/createTestServices';
import {FakeHealthSource} from '../../../test/fakes/fakeHealthSource';
import {FakeClock, FakeKeyValueStorage} from '../../../test/fakes/fakeSystem';
import {healthConnectStore} from '../../../test/native/fakeHealthConnect';
import {healthKitStore} from '../../../test/native/fakeHealthKit';
import {addHealthConnectRecords} from '../../../test/native/healthConnectRecords';
import {addHealthKitSamples} from '../../../test/native/healthKitSamples';
import {
  createSampleRecords,
  readAllChanges,
  readAllRecords,
  SAMPLE_INTERVAL,
  SAMPLE_START_MS,
} from '../../../test/native/sampleRecords';
import {DAY_MS, MINUTE_MS} from '../../lib/time/durations';
import {HEALTH_RECORD_TYPES} from '../../models/healthRecords';
import {getVisibleHistory} from '../../store/health/getVisibleHistory';
import {syncHealth} from '../../store/health/syncHealth';
import {openAppStore} from '../../store/openAppStore';
import {READ_TYPES as HEALTH_CONNECT_TYPES} from './healthConnect/permissions';
import {createHealthConnectSource} from './healthConnect/createHealthConnectSource';
import {READ_TYPES as HEALTH_KIT_TYPES} from './healthKit/authorization';
import {createHealthKitSource} from './healthKit/createHealthKitSource';

jest.mock('@kingstinct/react-native-healthkit', () =>
  require('../../../test/native/fakeHealthKit').createHealthKitModule(),
);
jest.mock('../../../modules/heart-rate-series', () =>
  require('../../../test/native/fakeHealthKit').createHeartRateSeriesModule(),
);
jest.mock('react-native-health-connect', () =>
  require('../../../test/native/fakeHealthConnect').createHealthConnectModule(),
);

const clock = new FakeClock(SAMPLE_START_MS + DAY_MS, 0);

function createFakeStore() {
  const source = new FakeHealthSource();
  source.setAccessStatus('notRequested');
  return {
    source,
    addRecords: records => source.addRecords(records),
    deleteRecord: (type, id) => source.deleteRecords(type, [id]),
    deny: type => source.setAccessStatus('denied', [type]),
    failReads: () => (source.failure = new Error('locked')),
    uninstall: () => (source.availability = 'missing'),
  };
}

function createHealthKitStore() {
  healthKitStore.reset();
  return {
    source: createHealthKitSource(clock),
    addRecords: addHealthKitSamples,
    deleteRecord: (_, id) => healthKitStore.deleteSample(id),
    deny: type =>
      HEALTH_KIT_TYPES[type].forEach(identifier =>
        healthKitStore.answers.set(identifier, 'denied'),
      ),
    failReads: () => (healthKitStore.isLocked = true),
    uninstall: () => (healthKitStore.isAvailable = false),
  };
}

function createHealthConnectStore() {
  healthConnectStore.reset();
  return {
    source: createHealthConnectSource(clock, new FakeKeyValueStorage()),
    addRecords: addHealthConnectRecords,
    deleteRecord: (_, id) => healthConnectStore.deleteRecord(id),
    deny: type =>
      healthConnectStore.grants.delete(HEALTH_CONNECT_TYPES[type][0]),
    failReads: () =>
      healthConnectStore.failures.push(new Error('DeadObjectException')),
    uninstall: () => (healthConnectStore.sdkStatus = 1),
  };
}

function createManyHeartRateSamples() {
  return range(4_500).flatMap(
    index => createSampleRecords(SAMPLE_START_MS + 1 + index).heartRateSamples,
  );
}

describe.each([
  ['FakeHealthSource', createFakeStore, 'sdnn'],
  ['HealthKit', createHealthKitStore, 'sdnn'],
  ['Health Connect', createHealthConnectStore, 'rmssd'],
] as const)('%s', (_, createStore, hrvMethod) => {
  const records = createSampleRecords(SAMPLE_START_MS, hrvMethod);
  const backdatedRecords = createSampleRecords(
    SAMPLE_START_MS - 400 * DAY_MS,
    hrvMethod,
  );
  let store;
  let source;

  beforeEach(() => {
    store = createStore();
    source = store.source;
    store.addRecords(records);
  });

  test('reports which types have been requested', async () => {
    await source.requestAccess(['sleepSamples']);
    expect(await source.getAccessStatuses()).toMatchObject({
      sleepSamples: expect.stringMatching(/^(granted|unknown)$/),
      workouts: 'notRequested',
    });
  });

  test('reads nothing of a type that was not requested', async () => {
    expect(await readAllRecords(source, 'sleepSamples')).toEqual([]);
  });

  describe('with access', () => {
    beforeEach(() => source.requestAccess(HEALTH_RECORD_TYPES));

    describe.each(HEALTH_RECORD_TYPES)('%s', type => {
      test('arrive with their values, source and UTC offset', async () => {
        expect(await readAllRecords(source, type)).toEqual(records[type]);
      });

      test('are selected by a half-open interval of their start', async () => {
        const readFrom = (startMs, endMs) =>
          readAllRecords(source, type, {startMs, endMs});
        expect(
          await readFrom(SAMPLE_START_MS, SAMPLE_START_MS + 1),
        ).toHaveLength(1);
        expect(
          await readFrom(SAMPLE_INTERVAL.startMs, SAMPLE_START_MS),
        ).toEqual([]);
        expect(
          await readFrom(SAMPLE_START_MS + MINUTE_MS, SAMPLE_INTERVAL.endMs),
        ).toEqual([]);
      });

      test('have an oldest time', async () => {
        store.addRecords(backdatedRecords);
        expect(await source.getOldestRecordTimeMs(type)).toBe(
          SAMPLE_START_MS - 400 * DAY_MS,
        );
      });

      test('arrive once as a change, even when backdated', async () => {
        const cursor = await source.createCursor(type);
        store.addRecords(backdatedRecords);
        const changes = await readAllChanges(source, type, cursor);
        expect(changes.records).toEqual(backdatedRecords[type]);
        expect(
          (await readAllChanges(source, type, changes.cursor)).records,
        ).toEqual([]);
      });

      test('are reported when deleted', async () => {
        const cursor = await source.createCursor(type);
        store.deleteRecord(type, records[type][0].id);
        expect(await readAllChanges(source, type, cursor)).toMatchObject({
          records: [],
          deletedIds: [records[type][0].id],
        });
      });

      test('are empty when denied, with no deletions', async () => {
        const cursor = await source.createCursor(type);
        store.deny(type);
        expect(await readAllRecords(source, type)).toEqual([]);
        expect(await source.getOldestRecordTimeMs(type)).toBeNull();
        expect(await source.createCursor(type)).toBeNull();
        expect(await readAllChanges(source, type, cursor)).toEqual({
          records: [],
          deletedIds: [],
          cursor,
        });
      });
    });

    test('a denied type leaves the others readable', async () => {
      store.deny('hrvSamples');
      expect(await readAllRecords(source, 'sleepSamples')).toEqual(
        records.sleepSamples,
      );
    });

    test('pages a large range without loss or repetition', async () => {
      const heartRateSamples = createManyHeartRateSamples();
      store.addRecords({heartRateSamples});
      expect(
        (await source.readRecords('heartRateSamples', SAMPLE_INTERVAL, null))
          .nextPageToken,
      ).not.toBeNull();
      expect(await readAllRecords(source, 'heartRateSamples')).toEqual([
        ...records.heartRateSamples,
        ...heartRateSamples,
      ]);
    });

    test('pages many changes without loss or repetition', async () => {
      const cursor = await source.createCursor('heartRateSamples');
      const heartRateSamples = createManyHeartRateSamples();
      store.addRecords({heartRateSamples});
      expect(
        (await readAllChanges(source, 'heartRateSamples', cursor)).records,
      ).toEqual(heartRateSamples);
    });

    test('rejects when the store fails, so that a failure never looks like no data', async () => {
      store.failReads();
      await expect(readAllRecords(source, 'sleepSamples')).rejects.toThrow();
    });

    describe('after the app’s sync', () => {
      let appStore;

      async function syncAndListWorkoutIds() {
        await appStore.dispatch(syncHealth());
        const history = appStore.dispatch((_dispatch, getState, dependencies) =>
          getVisibleHistory(getState(), dependencies),
        );
        return (await history.listWorkoutSummaries()).map(
          summary => summary.id,
        );
      }

      beforeEach(async () => {
        appStore = await openAppStore(
          await createTestServices({clock, healthSource: source}),
        );
        await appStore.dispatch(syncHealth());
      });

      test('a deletion in the store removes the stored workout', async () => {
        store.deleteRecord('workouts', records.workouts[0].id);
        expect(await syncAndListWorkoutIds()).toEqual([]);
      });

      test('a denial erases nothing', async () => {
        store.deny('workouts');
        expect(await syncAndListWorkoutIds()).toEqual([records.workouts[0].id]);
      });

      test('a failing store erases nothing', async () => {
        store.failReads();
        expect(await syncAndListWorkoutIds()).toEqual([records.workouts[0].id]);
      });
    });

    test('reports a missing store and reads nothing from it', async () => {
      store.uninstall();
      expect(await source.getAvailability()).toBe('missing');
      expect(await readAllRecords(source, 'sleepSamples')).toEqual([]);
    });
  });
});
