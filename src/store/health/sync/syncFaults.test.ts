import attempt from 'lodash/attempt';
import initSqlJs from 'sql.js';
import {dumpHistory} from '../../../../test/dumpHistory';
import {FakeHealthSource} from '../../../../test/fakes/fakeHealthSource';
import {FakeClock} from '../../../../test/fakes/fakeSystem';
import {SqlJsDriver} from '../../../../test/fakes/sqlJsDriver';
import {createDayRecords} from '../../../../dev/health/syntheticHealthRecords';
import {
  buildNight,
  buildNights,
  buildWorkout,
  getTimeMs,
  mergeRecords,
} from '../../../../test/fixtures/healthRecordBuilders';
import {openSyncHarness} from '../../../../test/openSyncHarness';

const clock = new FakeClock(getTimeMs(2, 23));
const NEW_SETTINGS = {preferredSleepSource: 'ring', maximumHeartRateBpm: 190};

async function openFile(source, file?) {
  const driver = new SqlJsDriver(await initSqlJs(), {health: file?.slice()});
  const connection = await driver.open('health');
  return {
    ...(await openSyncHarness(source, clock, connection)),
    connection,
    database: driver.databases.health,
  };
}

/** Lets `writeCount` writes through. From the next on every statement fails, as after a kill. */
function killAfterWrites(connection, writeCount) {
  let remainingCount = writeCount;
  for (const name of ['execute', 'executeMany']) {
    const runStatement = connection[name];
    connection[name] = (sql, parameters) => {
      remainingCount -= /^(SELECT|BEGIN)/.test(sql) ? 0 : 1;
      return remainingCount < 0
        ? Promise.reject(new Error('killed'))
        : runStatement(sql, parameters);
    };
  }
}

/** Kills a sync of `file` at each write in turn, restarts it, and resolves to the number of kills. */
async function checkEachKill(source, file, settings) {
  const reference = await openFile(source);
  reference.context.settings = settings;
  await reference.runSync();
  const expected = await dumpHistory(reference);

  for (let writeCount = 0; ; writeCount++) {
    const killed = await openFile(source, file);
    killed.context.settings = settings;
    killAfterWrites(killed.connection, writeCount);
    const isComplete = await killed.runSync().then(
      () => true,
      () => false,
    );
    // SQLite rolls back an open transaction when it next opens the file.
    attempt(() => killed.database.run('ROLLBACK'));
    const restarted = await openFile(source, killed.database.export());
    restarted.context.settings = settings;
    await restarted.runSync();

    expect(await dumpHistory(restarted)).toEqual(expected);
    killed.database.close();
    restarted.database.close();
    if (isComplete) {
      return writeCount;
    }
  }
}

test('a first import that is killed at any write finishes the same after a restart', async () => {
  const athlete = {
    nowMs: clock.nowMs,
    utcOffsetMin: 0,
    dayCount: 1,
    loops: [],
    todayRecovery: 50,
    newDeviceDayCount: 0,
  };
  const source = new FakeHealthSource(
    mergeRecords(buildNight(0), createDayRecords(athlete, 0)),
  );

  expect(await checkEachKill(source, undefined, NEW_SETTINGS)).toBeGreaterThan(
    50,
  );
}, 120_000);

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
  await imported.runSync();
  source.addRecords(mergeRecords(buildNight(2), buildWorkout(2)));
  source.deleteRecords('workouts', ['watch-workout-0']);

  expect(
    await checkEachKill(source, imported.database.export(), NEW_SETTINGS),
  ).toBeGreaterThan(30);
}, 120_000);
