import {
  getRecordEndMs,
  getRecordStartMs,
  type HealthRecord,
} from '../../src/lib/sync/recordTime';
import {getLocalDayIndex} from '../../src/lib/time/localDate';
import type {
  HealthRecords,
  HealthRecordType,
  TimeInterval,
} from '../../src/models/healthRecords';
import {
  FakeHealthSource,
  groupRecordsById,
  type RecordGroup,
} from '../../test/fakes/fakeHealthSource';
import type {AthleteOptions} from './dayPlan';

/** More than the longest chunk that a sync reads, so that all types share a day's generation. */
const CACHED_DAY_COUNT = 300;

/** A health store that generates a day's records when they are first read. It ends at `nowMs`. */
export class FakeGeneratedHealthSource extends FakeHealthSource {
  private readonly recordsByDayAge = new Map<number, HealthRecords>();
  private readonly removedIds = new Set<string>();

  constructor(
    private readonly options: Omit<AthleteOptions, 'loops'>,
    private readonly createDayRecords: (dayAge: number) => HealthRecords,
    /** Types that the store holds no records of. */
    private readonly absentTypes: readonly HealthRecordType[] = [],
  ) {
    super();
  }

  override deleteRecords(type: HealthRecordType, ids: readonly string[]): void {
    super.deleteRecords(type, ids);
    ids.forEach(id => this.removedIds.add(id));
  }

  override async getOldestRecordTimeMs(
    type: HealthRecordType,
  ): Promise<number | null> {
    const addedMs = await super.getOldestRecordTimeMs(type);
    if (!this.checkReadAccess(type)) {
      return null;
    }
    for (let dayAge = this.options.dayCount - 1; dayAge >= 0; dayAge--) {
      const startTimesMs = this.listDayRecords(type, dayAge)
        .map(getRecordStartMs)
        .filter(startMs => startMs >= this.readableFromMs);
      if (startTimesMs.length > 0) {
        return Math.min(addedMs ?? Infinity, ...startTimesMs);
      }
    }
    return addedMs;
  }

  protected override listGroups(
    type: HealthRecordType,
    interval: TimeInterval,
  ): RecordGroup[] {
    const {nowMs, utcOffsetMin, dayCount} = this.options;
    const getDayAge = (timeMs: number): number =>
      getLocalDayIndex(nowMs, utcOffsetMin) -
      getLocalDayIndex(timeMs, utcOffsetMin);
    const groups = super.listGroups(type, interval);
    // A day's records begin the evening before it and can end after its midnight.
    const firstDayAge = Math.min(dayCount - 1, getDayAge(interval.startMs) + 1);
    for (
      let dayAge = firstDayAge;
      dayAge >= Math.max(0, getDayAge(interval.endMs) - 1);
      dayAge--
    ) {
      groups.push(
        ...groupRecordsById(this.listDayRecords(type, dayAge)).filter(
          ({id, startMs}) =>
            startMs >= interval.startMs &&
            startMs < interval.endMs &&
            !this.removedIds.has(id),
        ),
      );
    }
    return groups;
  }

  private listDayRecords(
    type: HealthRecordType,
    dayAge: number,
  ): HealthRecord[] {
    if (this.absentTypes.includes(type)) {
      return [];
    }
    const dayRecords =
      this.recordsByDayAge.get(dayAge) ?? this.createDayRecords(dayAge);
    this.recordsByDayAge.set(dayAge, dayRecords);
    if (this.recordsByDayAge.size > CACHED_DAY_COUNT) {
      const [earliestCachedAge] = this.recordsByDayAge.keys();
      this.recordsByDayAge.delete(earliestCachedAge);
    }
    const records: HealthRecord[] = dayRecords[type];
    return dayAge === 0
      ? records.filter(record => getRecordEndMs(record) <= this.options.nowMs)
      : records;
  }
}
