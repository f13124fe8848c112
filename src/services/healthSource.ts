import type {
  HealthRecords,
  HealthRecordType,
  TimeInterval,
} from '../models/healthRecords';

export type HealthStoreAvailability =
  'available' | 'missing' | 'updateRequired';

/** HealthKit hides the user's answer, so a requested type is `unknown` there. */
export type HealthAccessStatus =
  'granted' | 'denied' | 'unknown' | 'notRequested';

export interface RecordPage<Type extends HealthRecordType> {
  /** All samples that share an id arrive in one page. */
  records: HealthRecords[Type];
  nextPageToken: string | null;
}

export type ChangePage<Type extends HealthRecordType> =
  | {
      isCursorExpired: false;
      /** Each replaces all stored samples that have its id. */
      records: HealthRecords[Type];
      deletedIds: string[];
      cursor: string;
      hasMore: boolean;
    }
  | {isCursorExpired: true};

/**
 * Read-only access to the phone's health store. A denied type yields empty
 * results; a locked phone or an exhausted quota rejects the promise.
 */
export interface HealthSource {
  readonly storeType: 'healthKit' | 'healthConnect';
  getAvailability(): Promise<HealthStoreAvailability>;
  getAccessStatuses(): Promise<Record<HealthRecordType, HealthAccessStatus>>;
  requestAccess(types: readonly HealthRecordType[]): Promise<void>;
  /** Opens the place where the user changes access, or installs or updates the store. */
  openSettings(): Promise<void>;
  /** Start of the oldest readable record, or null when the type is empty or denied. */
  getOldestRecordTimeMs(type: HealthRecordType): Promise<number | null>;
  /** Records that start in [`startMs`, `endMs`), in any order. */
  readRecords<Type extends HealthRecordType>(
    type: Type,
    interval: TimeInterval,
    pageToken: string | null,
  ): Promise<RecordPage<Type>>;
  /** A cursor at the store's present state, or null when the type is denied. */
  createCursor(type: HealthRecordType): Promise<string | null>;
  readChanges<Type extends HealthRecordType>(
    type: Type,
    cursor: string,
  ): Promise<ChangePage<Type>>;
  /** Asks for consent to a route that another app wrote. Needs the foreground. */
  requestWorkoutTrack(
    workoutId: string,
  ): Promise<HealthRecords['workouts'][number] | null>;
}
