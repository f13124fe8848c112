import sortedIndexBy from 'lodash/sortedIndexBy';
import {
  getRecordStartMs,
  type HealthRecord,
} from '../../src/lib/sync/recordTime';
import {
  HEALTH_RECORD_TYPES,
  type HealthRecords,
  type HealthRecordType,
  type TimeInterval,
  type WorkoutRecord,
} from '../../src/models/healthRecords';
import type {
  ChangePage,
  HealthAccessStatus,
  HealthSource,
  HealthStoreAvailability,
  RecordPage,
} from '../../src/services/healthSource';

/** The samples that share one id. */
export interface RecordGroup {
  id: string;
  startMs: number;
  samples: HealthRecord[];
}

export function groupRecordsById(
  records: readonly HealthRecord[],
): RecordGroup[] {
  const groupsById = new Map<string, RecordGroup>();
  for (const record of records) {
    const startMs = getRecordStartMs(record);
    const group = groupsById.get(record.id);
    if (group) {
      group.samples.push(record);
      group.startMs = Math.min(group.startMs, startMs);
    } else {
      groupsById.set(record.id, {id: record.id, startMs, samples: [record]});
    }
  }
  return [...groupsById.values()];
}

function mapRecordTypes<Value>(
  getValue: (type: HealthRecordType) => Value,
): Record<HealthRecordType, Value> {
  return Object.fromEntries(
    HEALTH_RECORD_TYPES.map(type => [type, getValue(type)]),
  ) as Record<HealthRecordType, Value>;
}

function sortGroups(groups: RecordGroup[]): RecordGroup[] {
  return groups.sort((first, second) => first.startMs - second.startMs);
}

/** An in-memory health store. Every type starts as `granted`. */
export class FakeHealthSource implements HealthSource {
  storeType: HealthSource['storeType'] = 'healthConnect';
  availability: HealthStoreAvailability = 'available';
  /** Records, or changes, in one page. */
  pageSize = 1_000;
  /** While set, every read rejects with it, as on a locked phone. */
  failure: Error | null = null;
  /** Records that start earlier are unreadable, as without Health Connect's history permission. */
  readableFromMs = -Infinity;
  /** The user's answer to `requestAccess`, for the types that are `notRequested`. */
  accessAnswer: 'granted' | 'denied' = 'granted';
  openSettingsCount = 0;
  readonly requestedTypes: HealthRecordType[] = [];
  /** What `requestWorkoutTrack` answers, by workout id. */
  readonly consentedWorkouts = new Map<string, WorkoutRecord>();

  private readonly statuses = mapRecordTypes<HealthAccessStatus>(
    () => 'granted',
  );
  private readonly changedIds = mapRecordTypes<string[]>(() => []);
  private readonly groups: Record<HealthRecordType, RecordGroup[]>;
  private cursorGeneration = 0;

  constructor(records: Partial<HealthRecords> = {}) {
    this.groups = mapRecordTypes(type =>
      sortGroups(groupRecordsById(records[type] ?? [])),
    );
  }

  /** Adds records to the store and its change log. A known id is replaced. */
  addRecords(records: Partial<HealthRecords>): void {
    for (const type of HEALTH_RECORD_TYPES) {
      const groups = groupRecordsById(records[type] ?? []);
      this.deleteRecords(
        type,
        groups.map(group => group.id),
      );
      this.groups[type] = sortGroups([...this.groups[type], ...groups]);
    }
  }

  deleteRecords(type: HealthRecordType, ids: readonly string[]): void {
    const idSet = new Set(ids);
    this.groups[type] = this.groups[type].filter(group => !idSet.has(group.id));
    this.changedIds[type] = this.changedIds[type].concat(ids);
  }

  setAccessStatus(
    status: HealthAccessStatus,
    types: readonly HealthRecordType[] = HEALTH_RECORD_TYPES,
  ): void {
    for (const type of types) {
      this.statuses[type] = status;
    }
  }

  expireCursors(): void {
    this.cursorGeneration++;
  }

  async getAvailability(): Promise<HealthStoreAvailability> {
    return this.availability;
  }

  async getAccessStatuses(): Promise<
    Record<HealthRecordType, HealthAccessStatus>
  > {
    return mapRecordTypes(type =>
      this.storeType === 'healthKit' && this.statuses[type] !== 'notRequested'
        ? 'unknown'
        : this.statuses[type],
    );
  }

  async requestAccess(types: readonly HealthRecordType[]): Promise<void> {
    this.requestedTypes.push(...types);
    this.setAccessStatus(
      this.accessAnswer,
      types.filter(type => this.statuses[type] === 'notRequested'),
    );
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount++;
  }

  async getOldestRecordTimeMs(type: HealthRecordType): Promise<number | null> {
    if (!this.checkReadAccess(type)) {
      return null;
    }
    return (
      this.groups[type][this.findGroupIndex(type, this.readableFromMs)]
        ?.startMs ?? null
    );
  }

  async readRecords<Type extends HealthRecordType>(
    type: Type,
    {startMs, endMs}: TimeInterval,
    pageToken: string | null,
  ): Promise<RecordPage<Type>> {
    const groups = this.checkReadAccess(type)
      ? this.listGroups(type, {
          startMs: Math.max(startMs, this.readableFromMs),
          endMs,
        })
      : [];
    const startIndex = Number(pageToken ?? 0);
    const endIndex = startIndex + this.pageSize;
    return {
      records: groups
        .slice(startIndex, endIndex)
        .flatMap(group => group.samples) as HealthRecords[Type],
      nextPageToken: endIndex < groups.length ? String(endIndex) : null,
    };
  }

  async createCursor(type: HealthRecordType): Promise<string | null> {
    // HealthKit hides a denial, so it hands out a cursor regardless.
    return this.checkReadAccess(type) || this.storeType === 'healthKit'
      ? this.formatCursor(this.changedIds[type].length)
      : null;
  }

  async readChanges<Type extends HealthRecordType>(
    type: Type,
    cursor: string,
  ): Promise<ChangePage<Type>> {
    if (!this.checkReadAccess(type)) {
      return {
        isCursorExpired: false,
        records: [],
        deletedIds: [],
        cursor,
        hasMore: false,
      };
    }
    const [generation, startIndex] = cursor.split(':').map(Number);
    if (generation !== this.cursorGeneration) {
      return {isCursorExpired: true};
    }
    const changeCount = this.changedIds[type].length;
    const endIndex = Math.min(startIndex + this.pageSize, changeCount);
    const ids = new Set(this.changedIds[type].slice(startIndex, endIndex));
    const groups = this.groups[type].filter(group => ids.has(group.id));
    groups.forEach(group => ids.delete(group.id));
    return {
      isCursorExpired: false,
      records: groups.flatMap(group => group.samples) as HealthRecords[Type],
      deletedIds: [...ids],
      cursor: this.formatCursor(endIndex),
      hasMore: endIndex < changeCount,
    };
  }

  async requestWorkoutTrack(workoutId: string): Promise<WorkoutRecord | null> {
    return this.checkReadAccess('workouts')
      ? (this.consentedWorkouts.get(workoutId) ?? null)
      : null;
  }

  /** The records that start in `interval`, in a repeatable order. */
  protected listGroups(
    type: HealthRecordType,
    interval: TimeInterval,
  ): RecordGroup[] {
    return this.groups[type].slice(
      this.findGroupIndex(type, interval.startMs),
      this.findGroupIndex(type, interval.endMs),
    );
  }

  /** Throws the injected failure; otherwise tells whether `type` is readable. */
  protected checkReadAccess(type: HealthRecordType): boolean {
    if (this.failure) {
      throw this.failure;
    }
    return (
      this.availability === 'available' &&
      ['granted', 'unknown'].includes(this.statuses[type])
    );
  }

  private findGroupIndex(type: HealthRecordType, startMs: number): number {
    return sortedIndexBy<{startMs: number}>(
      this.groups[type],
      {startMs},
      group => group.startMs,
    );
  }

  private formatCursor(changeIndex: number): string {
    return `${this.cursorGeneration}:${changeIndex}`;
  }
}
