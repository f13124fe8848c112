import {readFileSync} from 'node:fs';
import {
  findLastRecordTime,
  parseHealthRecordsFile,
} from '../../dev/health/parseHealthRecordsFile';
import {summarizeReadings} from '../../src/lib/bloodPressure/statistics';
import {FakeHealthSource} from '../fakes/fakeHealthSource';
import {FakeClock} from '../fakes/fakeSystem';
import {openSyncHarness} from '../openSyncHarness';
import {getDataPath} from './dataDirectory';

test.each([
  ['morning', 132.4, 81.0, 92],
  ['evening', 129.8, 77.8, 29],
] as const)(
  'after a sync, blood_pressure.json has a %s mean of %d/%d from %d readings',
  async (period, systolic, diastolic, readingCount) => {
    const records = parseHealthRecordsFile(
      readFileSync(getDataPath('health/blood_pressure.json'), 'utf8'),
    );
    const {nowMs, utcOffsetMin} = findLastRecordTime(records)!;
    const harness = await openSyncHarness(
      new FakeHealthSource(records),
      new FakeClock(nowMs, utcOffsetMin),
    );
    await harness.runSync();

    const summary = summarizeReadings(
      await harness.history.listBloodPressureRecords(),
    );

    expect(summary[period]).toEqual({
      systolic: expect.closeTo(systolic, 1),
      diastolic: expect.closeTo(diastolic, 1),
      readingCount,
    });
  },
);
