import {
  getChanges,
  readRecords,
  type ReadRecordsOptions,
  type RecordResult,
  type RecordType,
} from 'react-native-health-connect';
import type {
  HealthRecords,
  HealthRecordType,
  TimeInterval,
} from '../../../models/healthRecords';
import type {Clock} from '../../../services/system';
import type {RecordReader} from '../recordReader';
import {getBoundary, type StoreRecord} from './readMetadata';
import {retryOnQuotaError} from './retryOnQuotaError';

function getStartMs(record: object): number {
  return getBoundary(record as StoreRecord, 'start').timeMs;
}

/** One page of the records that start in `interval`. */
export async function queryRecords<StoreType extends RecordType>(
  storeType: StoreType,
  {startMs, endMs}: TimeInterval,
  pageToken: string | null,
  options: Pick<ReadRecordsOptions, 'pageSize' | 'dataOriginFilter'>,
): Promise<{records: RecordResult<StoreType>[]; nextPageToken: string | null}> {
  const page = await retryOnQuotaError(() =>
    readRecords(storeType, {
      ...options,
      timeRangeFilter: {
        operator: 'between',
        startTime: new Date(startMs).toISOString(),
        endTime: new Date(endMs).toISOString(),
      },
      ...(pageToken !== null && {pageToken}),
    }),
  );
  return {
    // Some versions of the store also return records that only overlap the range.
    records: page.records.filter(
      record => getStartMs(record) >= startMs && getStartMs(record) < endMs,
    ),
    // Before Android 14 the last page has an empty token.
    nextPageToken: page.pageToken || null,
  };
}

export function createStoreReader<
  Type extends HealthRecordType,
  StoreType extends RecordType,
>(
  storeType: StoreType,
  pageSize: number,
  convertRecord: (
    record: RecordResult<StoreType>,
    clock: Clock,
  ) => HealthRecords[Type] | Promise<HealthRecords[Type]>,
  clock: Clock,
): RecordReader<Type> {
  // One at a time, because converting a workout makes requests that count against the quota.
  async function convertRecords(
    records: RecordResult<StoreType>[],
  ): Promise<HealthRecords[Type]> {
    const sampleLists: HealthRecords[Type][] = [];
    for (const record of records) {
      sampleLists.push(await convertRecord(record, clock));
    }
    return sampleLists.flat() as HealthRecords[Type];
  }

  return {
    async getOldestRecordTimeMs() {
      const {records} = await retryOnQuotaError(() =>
        readRecords(storeType, {
          timeRangeFilter: {
            operator: 'after',
            startTime: new Date(0).toISOString(),
          },
          ascendingOrder: true,
          pageSize: 1,
        }),
      );
      return records.length > 0 ? getStartMs(records[0]) : null;
    },

    async readRecords(interval, pageToken) {
      const {records, nextPageToken} = await queryRecords(
        storeType,
        interval,
        pageToken,
        {pageSize},
      );
      return {records: await convertRecords(records), nextPageToken};
    },

    // One token for each type: a deletion does not name its type, and a token fails once any of its types is revoked.
    async createCursor() {
      const changes = await retryOnQuotaError(() =>
        getChanges({recordTypes: [storeType]}),
      );
      return changes.nextChangesToken;
    },

    async readChanges(changesToken) {
      const changes = await retryOnQuotaError(() => getChanges({changesToken}));
      if (changes.changesTokenExpired) {
        return {isCursorExpired: true};
      }
      // A record that was written twice since the token appears twice; the later one is current.
      const recordsById = new Map(
        changes.upsertionChanges.map(({record}) => [
          record.metadata?.id,
          record as unknown as RecordResult<StoreType>,
        ]),
      );
      return {
        isCursorExpired: false,
        records: await convertRecords([...recordsById.values()]),
        deletedIds: changes.deletionChanges.map(change => change.recordId),
        cursor: changes.nextChangesToken,
        hasMore: changes.hasMore,
      };
    },
  };
}
