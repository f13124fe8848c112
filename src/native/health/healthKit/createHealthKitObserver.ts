import {
  configureBackgroundTypes,
  subscribeToChanges,
  UpdateFrequency,
  type SampleTypeIdentifier,
} from '@kingstinct/react-native-healthkit';
import type {HealthRecordType} from '../../../models/healthRecords';
import {isAccessRequested, READ_TYPES} from './authorization';

/** The types that lead to a notification. Observing heart rate would launch the app all day. */
const OBSERVED_TYPES: HealthRecordType[] = ['sleepSamples', 'workouts'];

/**
 * Returns a function that makes HealthKit launch the app and call `onChange` when a night or workout is written.
 * A type can be observed only after access was requested, so call the function again when that may have happened.
 */
export function createHealthKitObserver(
  onChange: () => void,
): () => Promise<void> {
  let observedCount = 0;
  return async () => {
    const identifiers: SampleTypeIdentifier[] = [];
    for (const type of OBSERVED_TYPES) {
      if (await isAccessRequested(type)) {
        identifiers.push(READ_TYPES[type][0]);
      }
    }
    if (identifiers.length === observedCount) {
      return;
    }
    // Configuring drops the earlier subscriptions.
    await configureBackgroundTypes(identifiers, UpdateFrequency.immediate);
    identifiers.forEach(identifier => subscribeToChanges(identifier, onChange));
    observedCount = identifiers.length;
  };
}
