import attempt from 'lodash/attempt';
import initSqlJs from 'sql.js';
import {dumpHistory} from '../../../../test/dumpHistory';
import {FakeHealthSource} from '../../../../test/fakes/fakeHealthSource';
import {FakeClock} from '../../../../test/fakes/fakeSystem';
import {killAfterWrites} from '../../../../test/fakes/killAfterWrites';
import {openCachingConnection} from '../../../../test/fakes/openCachingConnection';
import {
  buildNight,
  buildNights,
  buildStillDay,
  buildWorkout,
  getTimeMs,
  mergeRecords,
} from '../../../../test/fixtures/healthRecordBuilders';
import {openSyncHarness} from '../../../../test/openSyncHarness';

const clock = new FakeClock(getTimeMs(2, 23));
const NEW_SETTINGS = {preferredSleepSource: 'ring', maximumHeartRateBpm: 190};

async function openFile(
  source,
  file?,
  wrapConnection = connection => connection,
) {
  const {Database} = await initSqlJs();
  const database = new Database(file && Uint8Array.from(file));
  const harness = await openSyncHarness(
    source,
    clock,
    wrapConnection(openCachingConnection(database)),
  );
  harness.context.settings = NEW_SETTINGS;
  const closeFile = () => {
    // SQLite rolls back an open transaction when it next opens the file.
    attempt(() => database.run('ROLLBACK'));
    const bytes = Buffer.from(database.export());
    database.close();
    return bytes;
  };
  return {...harness, closeFile};
}

async function syncAndDump(harness) {
  await harness.runSync();
  return dumpHistory(harness);
}

/** Kills a sync of `file` at each write in turn, restarts it, and resolves to the number of kills. */
async function checkEachKill(source, file) {
  const expected = await syncAndDump(await openFile(source));
  let previousFile = Buffer.of();
  for (let writeCount = 0; ; writeCount++) {
    const killed = await openFile(source, file, connection =>
      killAfterWrites(connection, writeCount),
    );
    const isComplete = await killed.runSync().then(
      () => true,
      () => false,
    );
    const killedFile = killed.closeFile();
    // Kills within one transaction leave the same bytes, which need only one restart.
    if (!killedFile.equals(previousFile)) {
      const restarted = await openFile(source, killedFile);
      expect(await syncAndDump(restarted)).toEqual(expected);
      restarted.closeFile();
    }
    previousFile = killedFile;
    if (isComplete) {
      return writeCount;
    }
  }
}

function createSourceOfAllTypes() {
  const reading = {
    id: 'cuff',
    source: 'cuff',
    utcOffsetMin: 0,
    timeMs: getTimeMs(2, 8),
    systolic: 120,
    diastolic: 80,
  };
  return new FakeHealthSource(
    mergeRecords(
      buildNight(0),
      buildNight(2),
      buildStillDay(2),
      buildWorkout(2),
      {bloodPressureReadings: [reading]},
    ),
  );
}

test('a first import that is killed at any write finishes the same after a restart', async () => {
  const source = createSourceOfAllTypes();
  const emptyFile = (await openFile(source)).closeFile();

  expect(await checkEachKill(source, emptyFile)).toBeGreaterThan(50);
});

test('a first import that fills the disk finishes the same once there is space', async () => {
  const source = new FakeHealthSource(
    mergeRecords(
      buildNights(-20, 22),
      buildStillDay(2, 70, 150),
      buildWorkout(2),
    ),
  );
  const expected = await syncAndDump(await openFile(source));
  const harness = await openFile(source);
  await harness.context.database.execute('PRAGMA max_page_count = 1');
  await expect(harness.runSync()).rejects.toThrow('disk is full');
  await harness.context.database.execute('PRAGMA max_page_count = 1000');

  expect(await syncAndDump(harness)).toEqual(expected);
});

test('changes and new settings that are killed at any write finish the same after a restart', async () => {
  const source = new FakeHealthSource(
    mergeRecords(
      buildNights(0, 2),
      buildNight(1, {source: 'ring', asleepMin: 450}),
      buildWorkout(0),
      buildWorkout(1),
    ),
  );
  const imported = await openFile(source);
  imported.context.settings = {
    preferredSleepSource: null,
    maximumHeartRateBpm: null,
  };
  await imported.runSync();
  source.addRecords(mergeRecords(buildNight(2), buildWorkout(2)));
  source.deleteRecords('workouts', ['watch-workout-0']);

  expect(await checkEachKill(source, imported.closeFile())).toBeGreaterThan(30);
});
