import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  type SampleTypeIdentifier,
} from '@kingstinct/react-native-healthkit';
import type {HealthRecordType} from '../../../models/healthRecords';

export const READ_TYPES: Record<HealthRecordType, SampleTypeIdentifier[]> = {
  sleepSamples: ['HKCategoryTypeIdentifierSleepAnalysis'],
  hrvSamples: ['HKQuantityTypeIdentifierHeartRateVariabilitySDNN'],
  heartRateSamples: ['HKQuantityTypeIdentifierHeartRate'],
  restingHeartRateSamples: ['HKQuantityTypeIdentifierRestingHeartRate'],
  stepSamples: ['HKQuantityTypeIdentifierStepCount'],
  workouts: ['HKWorkoutTypeIdentifier', 'HKWorkoutRouteTypeIdentifier'],
  // Requesting the correlation type itself raises an Objective-C exception.
  bloodPressureReadings: [
    'HKQuantityTypeIdentifierBloodPressureSystolic',
    'HKQuantityTypeIdentifierBloodPressureDiastolic',
  ],
};

/** True once the user has answered for `type`. Before that, a query for it fails. */
export async function isAccessRequested(
  type: HealthRecordType,
): Promise<boolean> {
  if (!isHealthDataAvailable()) {
    return false;
  }
  const status = await getRequestStatusForAuthorization({
    toRead: READ_TYPES[type],
  });
  return status === AuthorizationRequestStatus.unnecessary;
}
