import mapValues from 'lodash/mapValues';
import union from 'lodash/union';
import {AppState, Linking} from 'react-native';
import {
  openHealthConnectSettings,
  readRecord,
  requestExerciseRoute,
  requestPermission,
} from 'react-native-health-connect';
import {z} from 'zod';
import {defineStoredValue} from '../../../db/storedValue';
import type {HealthRecordType} from '../../../models/healthRecords';
import type {HealthSource} from '../../../services/healthSource';
import {HealthStoreInaccessibleError} from '../../../services/healthStoreInaccessibleError';
import type {KeyValueStorage} from '../../../services/storage';
import type {Clock} from '../../../services/system';
import {combineRecordReaders, type RecordReaders} from '../recordReader';
import {withLateWorkoutDetails} from '../withLateWorkoutDetails';
import {convertExerciseSession, convertRoute} from './convertExerciseSession';
import {
  convertBloodPressure,
  convertHeartRate,
  convertHrv,
  convertRestingHeartRate,
  convertSleepSession,
  convertSteps,
} from './convertRecords';
import {createStoreReader} from './createStoreReader';
import {connectToStore, listReadGrants, READ_TYPES} from './permissions';
import {retryOnQuotaError} from './retryOnQuotaError';

const STORE_LISTING_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';
const PAGE_SIZE = 1_000;
/** Each workout brings its route, of thousands of points. */
const WORKOUT_PAGE_SIZE = 20;

/** Health Connect reports only what is granted, which cannot tell a denial from a question never asked. */
const storedRequestedTypes = defineStoredValue(
  'healthConnectRequestedTypes',
  1,
  z.array(z.string()),
);

function createReaders(clock: Clock): RecordReaders {
  return {
    sleepSamples: createStoreReader(
      'SleepSession',
      PAGE_SIZE,
      convertSleepSession,
      clock,
    ),
    hrvSamples: createStoreReader(
      'HeartRateVariabilityRmssd',
      PAGE_SIZE,
      convertHrv,
      clock,
    ),
    heartRateSamples: createStoreReader(
      'HeartRate',
      PAGE_SIZE,
      convertHeartRate,
      clock,
    ),
    restingHeartRateSamples: createStoreReader(
      'RestingHeartRate',
      PAGE_SIZE,
      convertRestingHeartRate,
      clock,
    ),
    stepSamples: createStoreReader('Steps', PAGE_SIZE, convertSteps, clock),
    workouts: withLateWorkoutDetails(
      createStoreReader(
        'ExerciseSession',
        WORKOUT_PAGE_SIZE,
        convertExerciseSession,
        clock,
      ),
      clock,
    ),
    bloodPressureReadings: createStoreReader(
      'BloodPressure',
      PAGE_SIZE,
      convertBloodPressure,
      clock,
    ),
  };
}

async function isReadable(type: HealthRecordType): Promise<boolean> {
  const grants = await listReadGrants();
  if (!grants.includes(READ_TYPES[type][0])) {
    return false;
  }
  // The store would answer with this app's own records only, which would pass for an empty range.
  if (
    AppState.currentState === 'background' &&
    !grants.includes('BackgroundAccessPermission')
  ) {
    throw new HealthStoreInaccessibleError(
      'Reading while AppState is background requires READ_HEALTH_DATA_IN_BACKGROUND',
    );
  }
  return true;
}

function isRouteDenial(error: unknown): boolean {
  // The library rejects with the code UNKNOWN_ERROR, so only the message identifies it.
  return (
    error instanceof Error && error.message.includes('exercise route denied')
  );
}

export function createHealthConnectSource(
  clock: Clock,
  storage: KeyValueStorage,
): HealthSource {
  return {
    storeType: 'healthConnect',
    ...combineRecordReaders(createReaders(clock), isReadable),

    getAvailability: connectToStore,

    async getAccessStatuses() {
      const grants = await listReadGrants();
      const requestedTypes = await storedRequestedTypes.read(storage);
      return mapValues(READ_TYPES, ([storeType], type) => {
        if (grants.includes(storeType)) {
          return 'granted';
        }
        return requestedTypes?.includes(type) ? 'denied' : 'notRequested';
      });
    },

    async requestAccess(types) {
      if (types.length === 0 || (await connectToStore()) !== 'available') {
        return;
      }
      await requestPermission([
        ...types
          .flatMap(type => READ_TYPES[type])
          .map(recordType => ({accessType: 'read' as const, recordType})),
        {accessType: 'read', recordType: 'ReadHealthDataHistory'},
        {accessType: 'read', recordType: 'BackgroundAccessPermission'},
      ]);
      await storedRequestedTypes.write(
        storage,
        union(await storedRequestedTypes.read(storage), types),
      );
    },

    async openSettings() {
      if ((await connectToStore()) === 'available') {
        openHealthConnectSettings();
      } else {
        await Linking.openURL(STORE_LISTING_URL);
      }
    },

    async requestWorkoutTrack(workoutId) {
      if (!(await isReadable('workouts'))) {
        return null;
      }
      const session = await retryOnQuotaError(() =>
        readRecord('ExerciseSession', workoutId),
      );
      const [{isTrackConsentRequired, ...workout}] =
        await convertExerciseSession(session, clock);
      if (!isTrackConsentRequired) {
        return workout.track ? workout : null;
      }
      try {
        return {
          ...workout,
          track: convertRoute(await requestExerciseRoute(workoutId)),
        };
      } catch (error) {
        if (isRouteDenial(error)) {
          return null;
        }
        throw error;
      }
    },
  };
}
