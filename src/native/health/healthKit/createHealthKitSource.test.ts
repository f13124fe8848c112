import {
  queryQuantitySamples,
  WorkoutEventType,
} from '@kingstinct/react-native-healthkit';
import range from 'lodash/range';
import {FakeClock} from '../../../../test/fakes/fakeSystem';
import {healthKitStore} from '../../../../test/native/fakeHealthKit';
import {
  addHealthKitSamples,
  createEvent,
  createPressure,
  createRoute,
} from '../../../../test/native/healthKitSamples';
import {
  createSampleRecords,
  readAllChanges,
  readAllRecords,
  SAMPLE_START_MS,
} from '../../../../test/native/sampleRecords';
import {
  APPLE_WATCH_SOURCE,
  IPHONE_SOURCE,
} from '../../../lib/sources/getSourceName';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../../lib/time/durations';
import {HEALTH_RECORD_TYPES} from '../../../models/healthRecords';
import {HealthStoreInaccessibleError} from '../../../services/healthStoreInaccessibleError';
import {createHealthKitSource} from './createHealthKitSource';

jest.mock('@kingstinct/react-native-healthkit', () =>
  require('../../../../test/native/fakeHealthKit').createHealthKitModule(),
);
jest.mock('../../../../modules/heart-rate-series', () =>
  require('../../../../test/native/fakeHealthKit').createHeartRateSeriesModule(),
);

const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const PHONE_OFFSET_MIN = -300;
const {
  sleepSamples,
  hrvSamples,
  heartRateSamples,
  bloodPressureReadings,
  workouts,
} = createSampleRecords();
const clock = new FakeClock(0, PHONE_OFFSET_MIN);
const source = createHealthKitSource(clock);

const getMinuteMs = minute => SAMPLE_START_MS + minute * MINUTE_MS;

beforeEach(async () => {
  jest.clearAllMocks();
  healthKitStore.reset();
  clock.nowMs = SAMPLE_START_MS + 2 * HOUR_MS;
  await source.requestAccess(HEALTH_RECORD_TYPES);
});

describe('access', () => {
  test('a denial is hidden', async () => {
    healthKitStore.answers.set(SLEEP, 'denied');
    expect((await source.getAccessStatuses()).sleepSamples).toBe('unknown');
  });

  test('samples written during a denial arrive after the next grant', async () => {
    addHealthKitSamples(createSampleRecords(SAMPLE_START_MS - DAY_MS));
    const firstCursor = await source.createCursor('sleepSamples');
    healthKitStore.answers.set(SLEEP, 'denied');
    addHealthKitSamples({sleepSamples});
    const {cursor} = await readAllChanges(source, 'sleepSamples', firstCursor);
    healthKitStore.answers.set(SLEEP, 'granted');
    expect(
      (await readAllChanges(source, 'sleepSamples', cursor)).records,
    ).toEqual(sleepSamples);
  });

  test('a locked phone rejects a read of changes', async () => {
    addHealthKitSamples({sleepSamples});
    const cursor = await source.createCursor('sleepSamples');
    healthKitStore.isLocked = true;
    await expect(source.readChanges('sleepSamples', cursor)).rejects.toThrow(
      HealthStoreInaccessibleError,
    );
  });

  test('blood pressure is authorised by its two quantities, never by the correlation', () => {
    expect(
      [...healthKitStore.answers.keys()].filter(identifier =>
        identifier.includes('BloodPressure'),
      ),
    ).toEqual([
      'HKQuantityTypeIdentifierBloodPressureSystolic',
      'HKQuantityTypeIdentifierBloodPressureDiastolic',
    ]);
  });

  test('steps and routes are requested', () => {
    expect([...healthKitStore.answers.keys()]).toEqual(
      expect.arrayContaining([
        'HKQuantityTypeIdentifierStepCount',
        'HKWorkoutRouteTypeIdentifier',
      ]),
    );
  });
});

describe('samples', () => {
  test.each([
    ['com.apple.health.81A4', 'Watch6,1', APPLE_WATCH_SOURCE],
    ['com.apple.health.F00D', 'Watch7,5', APPLE_WATCH_SOURCE],
    ['com.apple.health.C0DE', 'iPhone17,1', IPHONE_SOURCE],
    ['com.apple.Health', 'iPhone17,1', 'com.apple.Health'],
    ['com.strava.stravaride', 'Watch7,5', 'com.strava.stravaride'],
  ])(
    '%s on %s is the source %s',
    async (bundleIdentifier, productType, expectedSource) => {
      addHealthKitSamples(
        {sleepSamples},
        {sourceRevision: {source: {bundleIdentifier}, productType}},
      );
      expect(await readAllRecords(source, 'sleepSamples')).toMatchObject([
        {source: expectedSource},
      ]);
    },
  );

  test.each([
    ['Asia/Kolkata', 330],
    ['America/Chicago', -360],
    ['Not/AZone', PHONE_OFFSET_MIN],
    [undefined, PHONE_OFFSET_MIN],
  ])(
    'the time zone %s gives the offset %d',
    async (HKTimeZone, expectedOffsetMin) => {
      addHealthKitSamples({hrvSamples}, {metadata: {HKTimeZone}});
      expect(await readAllRecords(source, 'hrvSamples')).toMatchObject([
        {utcOffsetMin: expectedOffsetMin},
      ]);
    },
  );

  test('sleep across a clock change has the offset at its end', async () => {
    const interval = {
      startMs: Date.parse('2027-03-27T22:00Z'),
      endMs: Date.parse('2027-03-28T05:00Z'),
    };
    addHealthKitSamples(
      {sleepSamples: [{...sleepSamples[0], ...interval}]},
      {metadata: {HKTimeZone: 'Europe/Berlin'}},
    );
    expect(
      await readAllRecords(source, 'sleepSamples', interval),
    ).toMatchObject([{utcOffsetMin: 120}]);
  });

  test.each([
    ['hrvSamples', 'ms'],
    ['heartRateSamples', 'count/min'],
    ['restingHeartRateSamples', 'count/min'],
    ['stepSamples', 'count'],
  ] as const)(
    '%s are queried in %s, whatever the user prefers',
    async (type, unit) => {
      await readAllRecords(source, type);
      expect(queryQuantitySamples).toHaveBeenCalledWith(
        expect.any(String),
        expect.objectContaining({unit}),
      );
    },
  );

  test('condensed heart rate is expanded', async () => {
    const [sample] = heartRateSamples;
    addHealthKitSamples(
      {heartRateSamples},
      {endDate: new Date(getMinuteMs(5))},
    );
    healthKitStore.seriesPoints = [
      {sampleId: sample.id, timeMs: getMinuteMs(0), bpm: 120},
      {sampleId: sample.id, timeMs: getMinuteMs(5), bpm: 170},
    ];
    expect(await readAllRecords(source, 'heartRateSamples')).toEqual([
      {...sample, bpm: 120},
      {...sample, timeMs: getMinuteMs(5), bpm: 170},
    ]);
  });

  test('blood pressure in kPa is converted', async () => {
    addHealthKitSamples(
      {bloodPressureReadings},
      {
        objects: [
          createPressure('Systolic', 16, 'kPa'),
          createPressure('Diastolic', 10.7, 'kPa'),
        ],
      },
    );
    expect(await readAllRecords(source, 'bloodPressureReadings')).toMatchObject(
      [{systolic: 120, diastolic: 80}],
    );
  });

  test('a correlation that lacks a value is skipped', async () => {
    addHealthKitSamples(
      {bloodPressureReadings},
      {objects: [createPressure('Systolic', 120, 'mmHg')]},
    );
    expect(await readAllRecords(source, 'bloodPressureReadings')).toEqual([]);
  });
});

describe('workouts', () => {
  test('more than a page with one start time are all read', async () => {
    addHealthKitSamples({
      workouts: range(25).map(index => ({...workouts[0], id: String(index)})),
    });
    expect(await readAllRecords(source, 'workouts')).toHaveLength(25);
  });

  test('overlapping pauses merge, and an open pause ends with the workout', async () => {
    const {motionPaused, motionResumed, pause, resume} = WorkoutEventType;
    const events = [
      [motionPaused, 5],
      [pause, 6],
      [motionResumed, 7],
      [resume, 9],
      [pause, 50],
    ].map(([type, minute]) => createEvent(type, getMinuteMs(minute)));
    addHealthKitSamples({workouts}, {events});
    const [{pauses}] = await readAllRecords(source, 'workouts');
    expect(pauses).toEqual([
      {startMs: getMinuteMs(5), endMs: getMinuteMs(9)},
      {startMs: getMinuteMs(50), endMs: getMinuteMs(60)},
    ]);
  });

  test('a swim has its pool length', async () => {
    addHealthKitSamples({
      workouts: [{...workouts[0], sport: 'swim', poolLengthM: 22.86}],
    });
    expect(await readAllRecords(source, 'workouts')).toMatchObject([
      {sport: 'swim', poolLengthM: 22.86},
    ]);
  });

  test('whose route is unreadable arrives without a track', async () => {
    addHealthKitSamples(
      {workouts},
      {getWorkoutRoutes: () => Promise.reject(new Error('route is damaged'))},
    );

    expect(await readAllRecords(source, 'workouts')).toMatchObject([
      {startMs: workouts[0].startMs, track: undefined},
    ]);
  });

  test('whose route is locked fails the read, so that the next sync fetches it', async () => {
    addHealthKitSamples(
      {workouts},
      {
        getWorkoutRoutes: () =>
          Promise.reject(new Error('Error Domain=com.apple.healthkit Code=6')),
      },
    );

    await expect(readAllRecords(source, 'workouts')).rejects.toThrow(
      HealthStoreInaccessibleError,
    );
  });

  describe('whose route is written later', () => {
    let routes;
    let cursor;

    beforeEach(async () => {
      routes = [];
      addHealthKitSamples(createSampleRecords(SAMPLE_START_MS - 9 * DAY_MS));
      const firstCursor = await source.createCursor('workouts');
      addHealthKitSamples({workouts}, {getWorkoutRoutes: async () => routes});
      ({cursor} = await readAllChanges(source, 'workouts', firstCursor));
    });

    test('do not arrive again while nothing is new', async () => {
      expect(
        (await readAllChanges(source, 'workouts', cursor)).records,
      ).toEqual([]);
    });

    test('arrive again, once, with the route', async () => {
      routes.push(createRoute(workouts[0].track));
      const changes = await readAllChanges(source, 'workouts', cursor);
      expect(changes.records).toEqual(workouts);
      expect(
        (await readAllChanges(source, 'workouts', changes.cursor)).records,
      ).toEqual([]);
    });

    test('are no longer checked after two days', async () => {
      clock.nowMs += 2 * DAY_MS;
      const changes = await readAllChanges(source, 'workouts', cursor);
      routes.push(createRoute(workouts[0].track));
      expect(
        (await readAllChanges(source, 'workouts', changes.cursor)).records,
      ).toEqual([]);
    });
  });
});
