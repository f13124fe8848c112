import type {HealthRecordType} from '../../../models/healthRecords';
import {HealthStoreInaccessibleError} from '../../../services/healthStoreInaccessibleError';
import type {RecordReader} from '../recordReader';

/** `HKError.errorDatabaseInaccessible`. The library passes on only the description of an NSError. */
const DATABASE_INACCESSIBLE_PATTERN = /Domain=com\.apple\.healthkit Code=6\b/;

export function isLockError(error: unknown): boolean {
  return DATABASE_INACCESSIBLE_PATTERN.test(String(error));
}

function translateError(error: unknown): never {
  throw isLockError(error)
    ? new HealthStoreInaccessibleError(
        'HealthKit is inaccessible while the phone is locked',
      )
    : error;
}

/** Makes each read reject with `HealthStoreInaccessibleError` while the phone is locked. */
export function withLockDetection<Type extends HealthRecordType>(
  reader: RecordReader<Type>,
): RecordReader<Type> {
  return {
    getOldestRecordTimeMs: () =>
      reader.getOldestRecordTimeMs().catch(translateError),
    readRecords: (interval, pageToken) =>
      reader.readRecords(interval, pageToken).catch(translateError),
    createCursor: () => reader.createCursor().catch(translateError),
    readChanges: cursor => reader.readChanges(cursor).catch(translateError),
  };
}
