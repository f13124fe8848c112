import type * as HealthConnect from 'react-native-health-connect';

/** A record as the native module sends it, which differs from the library's types in places. */
export type NativeRecord = {
  recordType: string;
  metadata: {id: string; dataOrigin: string};
  time?: string;
  startTime?: string;
  endTime?: string;
} & Record<string, unknown>;

const CHANGES_PAGE_SIZE = 1_000;
const SDK_AVAILABLE = 3;

/** The state behind `createHealthConnectModule`. */
export class FakeHealthConnectStore {
  sdkStatus = SDK_AVAILABLE;
  isInitialized = false;
  answer: 'granted' | 'denied' = 'granted';
  grants = new Set<string>();
  records: NativeRecord[] = [];
  changes: {recordType: string; id: string}[] = [];
  areTokensExpired = false;
  /** Each rejects one read. */
  failures: Error[] = [];
  /** What the route dialog answers; null declines it. */
  consentedRoute: object[] | null = null;

  reset(): void {
    Object.assign(this, new FakeHealthConnectStore());
  }

  addRecord(record: NativeRecord): void {
    this.records.push(record);
    this.changes.push({recordType: record.recordType, id: record.metadata.id});
  }

  deleteRecord(id: string): void {
    const index = this.records.findIndex(record => record.metadata.id === id);
    const [{recordType}] = this.records.splice(index, 1);
    this.changes.push({recordType, id});
  }

  checkInitialized(): void {
    if (!this.isInitialized) {
      throw new Error('Health Connect client is not initialized');
    }
  }

  listRecords(recordType: string): NativeRecord[] {
    this.checkInitialized();
    const failure = this.grants.has(recordType)
      ? this.failures.shift()
      : new Error(`SecurityException: ${recordType}`);
    if (failure) {
      throw failure;
    }
    return this.records.filter(record => record.recordType === recordType);
  }
}

export const healthConnectStore = new FakeHealthConnectStore();

function getStartMs(record: NativeRecord): number {
  return Date.parse(record.time ?? record.startTime!);
}

/** Overlap, the looser of the two behaviours that versions of the store have. */
function isInRange(
  record: NativeRecord,
  filter: HealthConnect.ReadRecordsOptions['timeRangeFilter'],
): boolean {
  const endMs = Date.parse(record.time ?? record.endTime!);
  return (
    (!('startTime' in filter) || endMs >= Date.parse(filter.startTime)) &&
    (!('endTime' in filter) || getStartMs(record) < Date.parse(filter.endTime))
  );
}

/** For `jest.mock`: the library's own constants, and its functions answered from `healthConnectStore`. */
export function createHealthConnectModule(): Partial<typeof HealthConnect> {
  const store = healthConnectStore;

  async function getGrantedPermissions(): Promise<HealthConnect.Permission[]> {
    store.checkInitialized();
    // The native module never reports the history permission.
    return [...store.grants]
      .filter(grant => grant !== 'ReadHealthDataHistory')
      .map(grant => ({
        accessType: 'read',
        recordType: grant as HealthConnect.RecordType,
      }));
  }

  const functions: Partial<typeof HealthConnect> = {
    getSdkStatus: async () => store.sdkStatus,
    initialize: async () => (store.isInitialized = true),
    getGrantedPermissions,
    async requestPermission(permissions) {
      if (store.answer === 'granted') {
        permissions.forEach(permission =>
          store.grants.add(permission.recordType),
        );
      }
      return getGrantedPermissions();
    },
    async readRecords(
      recordType,
      {timeRangeFilter, dataOriginFilter, pageSize = 1_000, pageToken},
    ) {
      const records = store
        .listRecords(recordType)
        .filter(
          record =>
            isInRange(record, timeRangeFilter) &&
            (dataOriginFilter?.includes(record.metadata.dataOrigin) ?? true),
        )
        .sort((first, second) => getStartMs(first) - getStartMs(second));
      const startIndex = Number(pageToken ?? 0);
      const endIndex = startIndex + pageSize;
      return {
        records: records.slice(startIndex, endIndex) as never[],
        pageToken: endIndex < records.length ? String(endIndex) : '',
      };
    },
    readRecord: async (recordType, id) =>
      store
        .listRecords(recordType)
        .find(record => record.metadata.id === id) as never,
    async getChanges({
      recordTypes = [],
      changesToken = `${recordTypes[0]}:${store.changes.length}`,
    }) {
      const [recordType, startIndex] = changesToken.split(':');
      const recordsById = new Map(
        store
          .listRecords(recordType)
          .map(record => [record.metadata.id, record]),
      );
      const endIndex = Math.min(
        Number(startIndex) + CHANGES_PAGE_SIZE,
        store.changes.length,
      );
      const ids = store.changes
        .slice(Number(startIndex), endIndex)
        .filter(change => change.recordType === recordType)
        .map(change => change.id);
      return {
        upsertionChanges: ids
          .filter(id => recordsById.has(id))
          .map(id => ({record: recordsById.get(id) as never})),
        deletionChanges: ids
          .filter(id => !recordsById.has(id))
          .map(recordId => ({recordId})),
        nextChangesToken: `${recordType}:${endIndex}`,
        changesTokenExpired: store.areTokensExpired,
        hasMore: endIndex < store.changes.length,
      };
    },
    async requestExerciseRoute() {
      if (!store.consentedRoute) {
        throw new Error('Request to access exercise route denied');
      }
      return store.consentedRoute as never;
    },
    openHealthConnectSettings: jest.fn(),
  };
  return {
    ...jest.requireActual<object>('react-native-health-connect/src/constants'),
    ...functions,
  };
}
