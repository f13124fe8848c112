import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  SdkAvailabilityStatus,
  type RecordType,
} from 'react-native-health-connect';
import type {HealthRecordType} from '../../../models/healthRecords';
import type {HealthStoreAvailability} from '../../../services/healthSource';

/** The first store type holds the records; the others add detail to them. */
export const READ_TYPES: Record<HealthRecordType, RecordType[]> = {
  sleepSamples: ['SleepSession'],
  hrvSamples: ['HeartRateVariabilityRmssd'],
  heartRateSamples: ['HeartRate'],
  restingHeartRateSamples: ['RestingHeartRate'],
  stepSamples: ['Steps'],
  workouts: ['ExerciseSession', 'Distance'],
  bloodPressureReadings: ['BloodPressure'],
};

/** Also initialises the client, because the store can be installed while the app runs. */
export async function connectToStore(): Promise<HealthStoreAvailability> {
  const status = await getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_AVAILABLE) {
    await initialize();
    return 'available';
  }
  return status ===
    SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED
    ? 'updateRequired'
    : 'missing';
}

/** Never cached: the user can change a permission in Health Connect at any time. */
export async function listReadGrants(): Promise<string[]> {
  if ((await connectToStore()) !== 'available') {
    return [];
  }
  const permissions = await getGrantedPermissions();
  return permissions
    .filter(permission => permission.accessType === 'read')
    .map(permission => permission.recordType);
}

export async function isReadGranted(recordType: RecordType): Promise<boolean> {
  return (await listReadGrants()).includes(recordType);
}
