import {DAY_MS} from '../../src/lib/time/durations';
import type {DailyMetrics} from '../../src/models/dailyMetrics';
import type {HealthRecords} from '../../src/models/healthRecords';
import {FakeHealthSource} from '../../test/fakes/fakeHealthSource';
import {FakeClock} from '../../test/fakes/fakeSystem';
import {openSyncHarness} from '../../test/openSyncHarness';
import {findLastRecordTime} from './parseHealthRecordsFile';

export interface Inspection {
  days: (DailyMetrics & {asleepMin: number | null})[];
  skippedRecordCount: number;
}

/** Runs the app's sync and scoring, from the first date of `records` to the last. */
export async function inspectHealthRecords(
  records: HealthRecords,
): Promise<Inspection> {
  const {nowMs, utcOffsetMin} = findLastRecordTime(records) ?? {
    nowMs: 0,
    utcOffsetMin: 0,
  };
  // Sleep that ends in the evening belongs to the next date, so one more day is scored.
  const harness = await openSyncHarness(
    new FakeHealthSource(records),
    new FakeClock(nowMs + DAY_MS, utcOffsetMin),
  );
  const {skippedRecordCount} = await harness.runSync();
  const metrics = await harness.listAllMetrics();
  while (
    metrics.length > 0 &&
    !(await harness.history.getDayDetail(metrics[metrics.length - 1].date))
  ) {
    metrics.pop();
  }
  return {
    days: metrics.map(day => ({
      ...day,
      asleepMin: day.night?.asleepMin ?? null,
    })),
    skippedRecordCount,
  };
}
