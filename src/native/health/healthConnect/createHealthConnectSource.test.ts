import {AppState, Linking} from 'react-native';
import {
  openHealthConnectSettings,
  SdkAvailabilityStatus,
  SleepStageType,
} from 'react-native-health-connect';
import {
  FakeClock,
  FakeKeyValueStorage,
} from '../../../../test/fakes/fakeSystem';
import {healthConnectStore} from '../../../../test/native/fakeHealthConnect';
import {
  addDistanceRecord,
  addHealthConnectRecords,
  createLocations,
  formatInterval,
  formatTime,
} from '../../../../test/native/healthConnectRecords';
import {
  createSampleRecords,
  readAllChanges,
  readAllRecords,
  SAMPLE_SOURCE,
  SAMPLE_START_MS,
} from '../../../../test/native/sampleRecords';
import {HOUR_MS, MINUTE_MS} from '../../../lib/time/durations';
import {HEALTH_RECORD_TYPES} from '../../../models/healthRecords';
import {HealthStoreInaccessibleError} from '../../../services/healthStoreInaccessibleError';
import {createHealthConnectSource} from './createHealthConnectSource';

jest.mock('react-native-health-connect', () =>
  require('../../../../test/native/fakeHealthConnect').createHealthConnectModule(),
);

const PHONE_OFFSET_MIN = -300;
const {sleepSamples, heartRateSamples, workouts} = createSampleRecords();
const [workout] = workouts;
const clock = new FakeClock(SAMPLE_START_MS + 2 * HOUR_MS, PHONE_OFFSET_MIN);
let storage;
let source;

const getInterval = (startMinute, endMinute) => ({
  startMs: SAMPLE_START_MS + startMinute * MINUTE_MS,
  endMs: SAMPLE_START_MS + endMinute * MINUTE_MS,
});
const createStage = (stage, startMinute, endMinute) => ({
  stage,
  ...formatInterval(getInterval(startMinute, endMinute)),
});

beforeEach(async () => {
  healthConnectStore.reset();
  AppState.currentState = 'active';
  storage = new FakeKeyValueStorage();
  source = createHealthConnectSource(clock, storage);
  await source.requestAccess(HEALTH_RECORD_TYPES);
});

describe('access', () => {
  test.each([
    'ReadHealthDataHistory',
    'BackgroundAccessPermission',
    'Steps',
    'Distance',
  ])('%s is requested', permission => {
    expect(healthConnectStore.grants).toContain(permission);
  });

  test('a denial is still a denial after a restart', async () => {
    healthConnectStore.grants.delete('SleepSession');
    expect(
      await createHealthConnectSource(clock, storage).getAccessStatuses(),
    ).toMatchObject({sleepSamples: 'denied', workouts: 'granted'});
  });

  test('a background read works with the background permission', async () => {
    addHealthConnectRecords({sleepSamples});
    AppState.currentState = 'background';
    expect(await readAllRecords(source, 'sleepSamples')).toEqual(sleepSamples);
  });

  test('a background read without that permission rejects', async () => {
    healthConnectStore.grants.delete('BackgroundAccessPermission');
    AppState.currentState = 'background';
    await expect(readAllRecords(source, 'sleepSamples')).rejects.toThrow(
      HealthStoreInaccessibleError,
    );
  });

  test('an outdated store is reported', async () => {
    healthConnectStore.sdkStatus =
      SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED;
    expect(await source.getAvailability()).toBe('updateRequired');
  });

  test('the settings of an outdated store are its listing in Google Play', async () => {
    healthConnectStore.sdkStatus =
      SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED;
    await source.openSettings();
    expect(Linking.openURL).toHaveBeenCalledWith(
      expect.stringContaining('id=com.google.android.apps.healthdata'),
    );
  });

  test('the settings of an available store are its own', async () => {
    await source.openSettings();
    expect(openHealthConnectSettings).toHaveBeenCalled();
  });
});

describe('limits', () => {
  const quotaError = new Error(
    'API call quota exceeded, availableQuota: 0.3 requested: 1',
  );

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('an expired token asks for a new read', async () => {
    const cursor = await source.createCursor('workouts');
    healthConnectStore.areTokensExpired = true;
    expect(await source.readChanges('workouts', cursor)).toEqual({
      isCursorExpired: true,
    });
  });

  test('a read backs off from the quota and resumes', async () => {
    addHealthConnectRecords({sleepSamples});
    healthConnectStore.failures = [quotaError, quotaError];
    const records = readAllRecords(source, 'sleepSamples');
    await jest.advanceTimersByTimeAsync(500);
    expect(healthConnectStore.failures).toHaveLength(1);
    await jest.runAllTimersAsync();
    expect(await records).toEqual(sleepSamples);
  });

  test('a quota that stays exhausted rejects', async () => {
    healthConnectStore.failures = Array(4).fill(quotaError);
    const failure = readAllRecords(source, 'sleepSamples').catch(
      error => error,
    );
    await jest.runAllTimersAsync();
    expect(await failure).toBe(quotaError);
  });
});

describe('records', () => {
  test('a record without an offset takes the phone’s', async () => {
    addHealthConnectRecords({sleepSamples}, {endZoneOffset: null});
    expect(await readAllRecords(source, 'sleepSamples')).toMatchObject([
      {utcOffsetMin: PHONE_OFFSET_MIN},
    ]);
  });

  test('the stages of a session share its id', async () => {
    addHealthConnectRecords(
      {sleepSamples},
      {
        stages: [
          createStage(SleepStageType.LIGHT, 0, 20),
          createStage(7, 20, 30),
          createStage(SleepStageType.REM, 30, 60),
        ],
      },
    );
    expect(await readAllRecords(source, 'sleepSamples')).toEqual([
      {...sleepSamples[0], ...getInterval(0, 20), stage: 'core'},
      {...sleepSamples[0], ...getInterval(20, 30), stage: 'awake'},
      {...sleepSamples[0], ...getInterval(30, 60), stage: 'rem'},
    ]);
  });

  test.each([
    ['no stages', []],
    ['only unknown stages', [createStage(SleepStageType.UNKNOWN, 0, 60)]],
  ])('a session with %s is unstaged sleep', async (_, stages) => {
    addHealthConnectRecords({sleepSamples}, {stages});
    expect(await readAllRecords(source, 'sleepSamples')).toEqual([
      {...sleepSamples[0], stage: 'asleep'},
    ]);
  });

  test('a heart-rate series becomes one sample for each reading', async () => {
    addHealthConnectRecords(
      {heartRateSamples},
      {
        samples: [60, 64].map((beatsPerMinute, index) => ({
          time: formatTime(SAMPLE_START_MS + index),
          beatsPerMinute,
        })),
      },
    );
    expect(await readAllRecords(source, 'heartRateSamples')).toMatchObject([
      {bpm: 60},
      {bpm: 64, timeMs: SAMPLE_START_MS + 1},
    ]);
  });
});

describe('workouts', () => {
  test('distance comes from the workout’s own app alone', async () => {
    addHealthConnectRecords({workouts});
    addDistanceRecord('com.example.phone', workout, 9_900);
    expect(await readAllRecords(source, 'workouts')).toMatchObject([
      {distanceM: workout.distanceM},
    ]);
  });

  test('a distance record that outlasts the workout counts in proportion', async () => {
    addHealthConnectRecords({workouts: [{...workout, distanceM: undefined}]});
    addDistanceRecord(SAMPLE_SOURCE, getInterval(0, 50), 5_000);
    addDistanceRecord(SAMPLE_SOURCE, getInterval(50, 70), 2_000);
    expect(await readAllRecords(source, 'workouts')).toMatchObject([
      {distanceM: 6_000},
    ]);
  });

  test('a denied distance leaves the rest of the workout', async () => {
    addHealthConnectRecords({workouts});
    healthConnectStore.grants.delete('Distance');
    expect(await readAllRecords(source, 'workouts')).toEqual([
      {...workout, distanceM: undefined},
    ]);
  });

  test('a distance written after the workout arrives as a change', async () => {
    const firstCursor = await source.createCursor('workouts');
    addHealthConnectRecords({workouts: [{...workout, distanceM: undefined}]});
    const {cursor} = await readAllChanges(source, 'workouts', firstCursor);
    addDistanceRecord(SAMPLE_SOURCE, workout, workout.distanceM);
    expect((await readAllChanges(source, 'workouts', cursor)).records).toEqual(
      workouts,
    );
  });

  test('equal laps of a pool swim give the pool length', async () => {
    addHealthConnectRecords({
      workouts: [{...workout, sport: 'swim', poolLengthM: 25}],
    });
    expect(await readAllRecords(source, 'workouts')).toMatchObject([
      {poolLengthM: 25},
    ]);
  });

  describe('with another app’s route', () => {
    beforeEach(() =>
      addHealthConnectRecords(
        {workouts},
        {exerciseRoute: {type: 'CONSENT_REQUIRED', route: []}},
      ),
    );

    test('are marked as needing consent', async () => {
      expect(await readAllRecords(source, 'workouts')).toEqual([
        {...workout, track: undefined, isTrackConsentRequired: true},
      ]);
    });

    test('get the route after consent', async () => {
      healthConnectStore.consentedRoute = createLocations(workout.track);
      expect(await source.requestWorkoutTrack(workout.id)).toEqual(workout);
    });

    test('get nothing when the user declines', async () => {
      expect(await source.requestWorkoutTrack(workout.id)).toBeNull();
    });
  });
});
