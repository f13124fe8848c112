import type {HealthRecordType, TimeInterval} from '../../models/healthRecords';
import type {
  ChangePage,
  HealthSource,
  RecordPage,
} from '../../services/healthSource';

/** The reads of `HealthSource` for one record type. */
export interface RecordReader<Type extends HealthRecordType> {
  getOldestRecordTimeMs(): Promise<number | null>;
  readRecords(
    interval: TimeInterval,
    pageToken: string | null,
  ): Promise<RecordPage<Type>>;
  createCursor(): Promise<string | null>;
  readChanges(cursor: string): Promise<ChangePage<Type>>;
}

export type RecordReaders = {[Type in HealthRecordType]: RecordReader<Type>};

/** Both stores reject a query for a type that is not readable; `HealthSource` answers it with an empty result. */
export function combineRecordReaders(
  readers: RecordReaders,
  isReadable: (type: HealthRecordType) => Promise<boolean>,
): Pick<HealthSource, keyof RecordReader<HealthRecordType>> {
  return {
    getOldestRecordTimeMs: async type =>
      (await isReadable(type)) ? readers[type].getOldestRecordTimeMs() : null,
    readRecords: async (type, interval, pageToken) =>
      (await isReadable(type))
        ? readers[type].readRecords(interval, pageToken)
        : {records: [], nextPageToken: null},
    createCursor: async type =>
      (await isReadable(type)) ? readers[type].createCursor() : null,
    readChanges: async (type, cursor) =>
      (await isReadable(type))
        ? readers[type].readChanges(cursor)
        : {
            isCursorExpired: false,
            records: [],
            deletedIds: [],
            cursor,
            hasMore: false,
          },
  };
}
