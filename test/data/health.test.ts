import execa from 'execa';
import {readFileSync} from 'node:fs';
import {inspectHealthRecords} from '../../dev/health/inspectHealthRecords';
import {
  findLastRecordTime,
  parseHealthRecordsFile,
} from '../../dev/health/parseHealthRecordsFile';
import {FakeHealthSource} from '../fakes/fakeHealthSource';
import {FakeClock} from '../fakes/fakeSystem';
import {openSyncHarness} from '../openSyncHarness';
import {getDataPath} from './dataDirectory';

const readText = name =>
  readFileSync(getDataPath('health', `${name}.json`), 'utf8');
const readRecords = name => parseHealthRecordsFile(readText(name));

test.each(['fitbit_1', 'fitbit_2', 'fitbit_3', 'whoop'])(
  'inspect:health matches the expected nights of %s within 1 point',
  async name => {
    const {stdout} = await execa('npm', [
      'run',
      '--silent',
      'inspect:health',
      '--',
      getDataPath('health', `${name}.json`),
    ]);
    const scoredDays = JSON.parse(stdout).filter(
      day => day.asleepMin !== null || day.recovery !== null,
    );

    expect(
      scoredDays.map(({date, asleepMin, recovery}) => ({
        date,
        asleepMin,
        recovery,
      })),
    ).toEqual(
      JSON.parse(readText(`${name}.expected`)).map(
        ({date, asleepMin, recovery}) => ({
          date,
          asleepMin,
          // A precision of -0.5 accepts a whole-number difference of 1.
          recovery: recovery === null ? null : expect.closeTo(recovery, -0.5),
        }),
      ),
    );
  },
);

test('each night of three devices is a night that one device gives alone', async () => {
  const records = readRecords('three_devices');
  const listNights = async sleepSamples =>
    (
      await inspectHealthRecords({
        ...records,
        heartRateSamples: [],
        sleepSamples,
      })
    ).days.flatMap(day => day.night ?? []);
  const singleDeviceNights = [];
  for (const source of ['whoop', 'oura', 'withings']) {
    singleDeviceNights.push(
      ...(await listNights(
        records.sleepSamples.filter(sample => sample.source === source),
      )),
    );
  }

  const nights = await listNights(records.sleepSamples);

  expect(new Set(nights.map(night => night.source)).size).toBeGreaterThan(1);
  expect(singleDeviceNights).toEqual(expect.arrayContaining(nights));
});

test('of three devices, only the six awake samples that last about a day are skipped', async () => {
  expect(
    (await inspectHealthRecords(readRecords('three_devices')))
      .skippedRecordCount,
  ).toBe(6);
});

test('all cuff readings are stored', async () => {
  const records = readRecords('blood_pressure');
  const {history, runSync} = await openSyncHarness(
    new FakeHealthSource(records),
    new FakeClock(findLastRecordTime(records).nowMs),
  );

  await runSync();

  expect(await history.listBloodPressureRecords()).toHaveLength(222);
});
