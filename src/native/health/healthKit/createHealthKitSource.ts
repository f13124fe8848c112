import {
  isHealthDataAvailable,
  queryWorkoutSamples,
  requestAuthorization,
  type WorkoutProxyTyped,
} from '@kingstinct/react-native-healthkit';
import {Linking} from 'react-native';
import {
  HEALTH_RECORD_TYPES,
  type HealthRecordType,
  type WorkoutRecord,
} from '../../../models/healthRecords';
import type {
  HealthAccessStatus,
  HealthSource,
} from '../../../services/healthSource';
import type {Clock} from '../../../services/system';
import {combineRecordReaders, type RecordReaders} from '../recordReader';
import {withLateWorkoutDetails} from '../withLateWorkoutDetails';
import {isAccessRequested, READ_TYPES} from './authorization';
import {
  convertBloodPressureSamples,
  convertHeartRateSamples,
  convertHrvSamples,
  convertSleepSamples,
  convertStepSamples,
  expandHeartRateSamples,
} from './convertSamples';
import {convertWorkout} from './convertWorkout';
import {createSampleReader} from './createSampleReader';
import {
  bloodPressureQueries,
  createQuantityQueries,
  sleepQueries,
  workoutQueries,
} from './sampleQueries';

const HEALTH_APP_URL = 'x-apple-health://';

function convertWorkouts(
  workouts: readonly WorkoutProxyTyped[],
  clock: Clock,
): Promise<WorkoutRecord[]> {
  return Promise.all(workouts.map(workout => convertWorkout(workout, clock)));
}

function createReaders(clock: Clock): RecordReaders {
  return {
    sleepSamples: createSampleReader(sleepQueries, convertSleepSamples, clock),
    hrvSamples: createSampleReader(
      createQuantityQueries(
        'HKQuantityTypeIdentifierHeartRateVariabilitySDNN',
        'ms',
      ),
      convertHrvSamples,
      clock,
    ),
    heartRateSamples: createSampleReader(
      createQuantityQueries('HKQuantityTypeIdentifierHeartRate', 'count/min'),
      expandHeartRateSamples,
      clock,
    ),
    restingHeartRateSamples: createSampleReader(
      createQuantityQueries(
        'HKQuantityTypeIdentifierRestingHeartRate',
        'count/min',
      ),
      convertHeartRateSamples,
      clock,
    ),
    stepSamples: createSampleReader(
      createQuantityQueries('HKQuantityTypeIdentifierStepCount', 'count'),
      convertStepSamples,
      clock,
    ),
    workouts: withLateWorkoutDetails(
      createSampleReader(workoutQueries, convertWorkouts, clock),
      clock,
    ),
    bloodPressureReadings: createSampleReader(
      bloodPressureQueries,
      convertBloodPressureSamples,
      clock,
    ),
  };
}

export function createHealthKitSource(clock: Clock): HealthSource {
  return {
    storeType: 'healthKit',
    ...combineRecordReaders(createReaders(clock), isAccessRequested),

    getAvailability: async () =>
      isHealthDataAvailable() ? 'available' : 'missing',

    async getAccessStatuses() {
      const entries = await Promise.all(
        HEALTH_RECORD_TYPES.map(async type => [
          type,
          (await isAccessRequested(type)) ? 'unknown' : 'notRequested',
        ]),
      );
      return Object.fromEntries(entries) as Record<
        HealthRecordType,
        HealthAccessStatus
      >;
    },

    async requestAccess(types) {
      if (isHealthDataAvailable() && types.length > 0) {
        await requestAuthorization({
          toRead: types.flatMap(type => READ_TYPES[type]),
        });
      }
    },

    openSettings: () => Linking.openURL(HEALTH_APP_URL),

    // Route access is part of the workout permission, so there is no consent to ask for.
    async requestWorkoutTrack(workoutId) {
      if (!(await isAccessRequested('workouts'))) {
        return null;
      }
      const workouts = await queryWorkoutSamples({
        limit: 1,
        filter: {uuids: [workoutId]},
      });
      const record = (await convertWorkouts(workouts, clock)).at(0);
      return record?.track ? record : null;
    },
  };
}
