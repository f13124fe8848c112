import {mkdir} from '@dr.pogodin/react-native-fs';
import {open} from '@op-engineering/op-sqlite';
import range from 'lodash/range';
import {createOpSqliteDatabase} from '../../test/native/fakeOpSqlite';
import {createDatabase} from '../db/database';
import {sqlDriver, SYNCHRONOUS_ROW_COUNT} from './sqlDriver';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  mkdir: jest.fn(),
  DocumentDirectoryPath: '/files',
  LibraryDirectoryPath: require('react-native').Platform.select({
    ios: '/files',
  }),
}));
jest.mock('@op-engineering/op-sqlite', () => ({open: jest.fn()}));

const executeOffThread = jest.fn();

async function openTable() {
  const database = createDatabase(await sqlDriver.open('health'));
  await database.execute(
    'CREATE TABLE sample (id INTEGER PRIMARY KEY, payload BLOB)',
  );
  return database;
}

const insertIds = (database, ids) =>
  database.runTransaction(connection =>
    connection.executeMany(
      'INSERT INTO sample (id) VALUES (?)',
      ids.map(id => [id]),
    ),
  );

beforeEach(async () => {
  jest.clearAllMocks();
  const sqlJs = await require('sql.js')();
  jest
    .mocked(open)
    .mockReturnValue(
      createOpSqliteDatabase(new sqlJs.Database(), executeOffThread),
    );
});

test.each([
  ['health', true],
  ['user', false],
] as const)(
  'the %s database has its own directory, with backup exclusion %s',
  async (name, isExcluded) => {
    await sqlDriver.open(name);
    expect(mkdir).toHaveBeenCalledWith(`/files/${name}`, {
      NSURLIsExcludedFromBackupKey: isExcluded,
    });
    expect(open).toHaveBeenCalledWith({
      name: `${name}.db`,
      location: `/files/${name}`,
    });
  },
);

test('a blob comes back as bytes', async () => {
  const database = await openTable();
  await database.execute('INSERT INTO sample VALUES (?, ?)', [
    1,
    Uint8Array.of(7, 8),
  ]);
  expect(await database.execute('SELECT * FROM sample')).toEqual([
    {id: 1, payload: Uint8Array.of(7, 8)},
  ]);
});

test('many rows are written inside a transaction, yielding between batches', async () => {
  const database = await openTable();
  await insertIds(database, range(2.5 * SYNCHRONOUS_ROW_COUNT));
  expect(
    await database.execute('SELECT count(*) AS rowCount FROM sample'),
  ).toEqual([{rowCount: 2.5 * SYNCHRONOUS_ROW_COUNT}]);
  expect(executeOffThread).toHaveBeenCalledTimes(2);
});

test('a failing row rolls back the rows before it', async () => {
  const database = await openTable();
  await expect(insertIds(database, [1, 2, 1])).rejects.toThrow('UNIQUE');
  expect(await database.execute('SELECT * FROM sample')).toEqual([]);
});
