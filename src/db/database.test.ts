import initSqlJs from 'sql.js';
import {SqlJsDriver} from '../../test/fakes/sqlJsDriver';
import {createDatabase} from './database';
import {migrateDatabase, NewerStorageVersionError} from './migrate';

const CREATE_ITEMS = ['CREATE TABLE items (name TEXT)'];

async function openDatabase() {
  const database = createDatabase(
    await new SqlJsDriver(await initSqlJs()).open('user'),
  );
  await migrateDatabase(database, [CREATE_ITEMS]);
  return database;
}

test('a read queued during a failing transaction sees none of its rows', async () => {
  const database = await openDatabase();
  const transaction = database.runTransaction(async connection => {
    await connection.execute("INSERT INTO items VALUES ('a')");
    throw new Error('interrupted');
  });
  const rows = database.execute('SELECT * FROM items');

  await expect(transaction).rejects.toThrow('interrupted');
  expect(await rows).toEqual([]);
});

test('a later migration keeps the stored rows', async () => {
  const database = await openDatabase();
  await database.execute("INSERT INTO items VALUES ('a')");

  await migrateDatabase(database, [
    CREATE_ITEMS,
    ['ALTER TABLE items ADD COLUMN size INTEGER'],
  ]);

  expect(await database.execute('SELECT * FROM items')).toEqual([
    {name: 'a', size: null},
  ]);
});

test('a failed migration leaves the earlier version whole', async () => {
  const database = await openDatabase();

  await expect(
    migrateDatabase(database, [CREATE_ITEMS, ['DROP TABLE items', 'INVALID']]),
  ).rejects.toThrow('syntax error');

  expect(await database.execute('PRAGMA user_version')).toEqual([
    {user_version: 1},
  ]);
  expect(await database.execute('SELECT * FROM items')).toEqual([]);
});

test('a database from a newer version is refused', async () => {
  await expect(migrateDatabase(await openDatabase(), [])).rejects.toThrow(
    NewerStorageVersionError,
  );
});
