import fc from 'fast-check';
import attempt from 'lodash/attempt';
import initSqlJs from 'sql.js';
import {createTestRoute} from '../../test/createTestRoute';
import {killAfterWrites} from '../../test/fakes/killAfterWrites';
import {SqlJsDriver} from '../../test/fakes/sqlJsDriver';
import {createDatabase} from './database';
import {openDatabases} from './openDatabases';
import {
  insertReadingTag,
  listReadingTags,
} from './user/bloodPressureTagRepository';
import {getRoute, listRouteSummaries, saveRoute} from './user/routeRepository';

const createDriver = async () => new SqlJsDriver(await initSqlJs());

/** SQLite rolls back an open transaction when it next opens the file. */
function restart(driver) {
  Object.values(driver.databases).forEach(database =>
    attempt(() => database.run('ROLLBACK')),
  );
  return openDatabases(driver);
}

const isFulfilled = promise =>
  promise.then(
    () => true,
    () => false,
  );

async function readSchema(database) {
  return {
    version: await database.execute('PRAGMA user_version'),
    objects: await database.execute(
      'SELECT sql FROM sqlite_master ORDER BY name',
    ),
  };
}

test.each(['health', 'user'])(
  'a migration of the %s database that is killed at any write finishes after a restart',
  async name => {
    const expected = await readSchema(
      (await openDatabases(await createDriver()))[name],
    );

    let writeCount = 0;
    for (let isComplete = false; !isComplete; writeCount++) {
      const driver = await createDriver();
      isComplete = await isFulfilled(
        openDatabases({
          open: async openedName => {
            const connection = await driver.open(openedName);
            return openedName === name
              ? killAfterWrites(connection, writeCount)
              : connection;
          },
        }),
      );

      expect(await readSchema((await restart(driver))[name])).toEqual(expected);
    }
    expect(writeCount).toBeGreaterThan(4);
  },
);

async function readUserData(database) {
  const summaries = await listRouteSummaries(database);
  return {
    routes: await Promise.all(summaries.map(({id}) => getRoute(database, id))),
    tags: await listReadingTags(database),
  };
}

// Few ids, so that some saves replace a route.
const saveArbitrary = fc.oneof(
  fc
    .record({
      id: fc.constantFrom('a', 'b'),
      name: fc.constantFrom('Hill', "O'Neil's"),
      routeType: fc.constantFrom('drawn', 'gpx'),
    })
    .map(fields => database => saveRoute(database, createTestRoute(fields))),
  fc
    .record({
      readingTimeMs: fc.nat(2),
      tag: fc.constantFrom('coffee', 'after run'),
    })
    .map(tag => database => insertReadingTag(database, tag)),
);

test('route and tag saves that are killed at any write keep exactly the saves that resolved', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(saveArbitrary, {minLength: 4, maxLength: 6}),
      async saves => {
        const reference = (await openDatabases(await createDriver())).user;
        const statesBySaveCount = [await readUserData(reference)];
        for (const save of saves) {
          await save(reference);
          statesBySaveCount.push(await readUserData(reference));
        }

        for (
          let writeCount = 0, saveCount = 0;
          saveCount < saves.length;
          writeCount++
        ) {
          const driver = await createDriver();
          await openDatabases(driver);
          const killed = createDatabase(
            killAfterWrites(await driver.open('user'), writeCount),
          );
          saveCount = 0;
          while (
            saveCount < saves.length &&
            (await isFulfilled(saves[saveCount](killed)))
          ) {
            saveCount++;
          }

          expect(await readUserData((await restart(driver)).user)).toEqual(
            statesBySaveCount[saveCount],
          );
        }
      },
    ),
    {seed: 3, numRuns: 4},
  );
});
