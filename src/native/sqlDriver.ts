import {
  DocumentDirectoryPath,
  LibraryDirectoryPath,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import {open, type DB, type Scalar} from '@op-engineering/op-sqlite';
import type {SqlConnection, SqlDriver, SqlValue} from '../services/storage';

/** Rows written on the JavaScript thread before it yields. */
export const SYNCHRONOUS_ROW_COUNT = 200;

/** The library returns a blob as an ArrayBuffer. */
function wrapBlobs(row: Record<string, Scalar>): void {
  for (const column in row) {
    const value = row[column];
    if (value instanceof ArrayBuffer) {
      row[column] = new Uint8Array(value);
    }
  }
}

function createConnection(database: DB): SqlConnection {
  return {
    async execute<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      const {rows} = await database.execute(sql, [...parameters]);
      rows.forEach(wrapBlobs);
      return rows as Row[];
    },

    // `executeBatch` opens a transaction of its own, which fails inside the caller's.
    async executeMany(sql, parameterLists) {
      const statement = database.prepareStatement(sql);
      for (const [index, parameters] of parameterLists.entries()) {
        statement.bindSync([...parameters]);
        // A change of thread costs more than an insert, so only an occasional row makes one, to let frames render.
        if ((index + 1) % SYNCHRONOUS_ROW_COUNT === 0) {
          await statement.execute();
        } else {
          statement.executeSync();
        }
      }
    },
  };
}

/**
 * Each database has its own directory, so that a backup rule also covers its journal files.
 * Android's rules are in android/app/src/main/res/xml and name these directories.
 */
export const sqlDriver: SqlDriver = {
  async open(name) {
    // `LibraryDirectoryPath` exists on iOS only.
    const location = `${LibraryDirectoryPath ?? DocumentDirectoryPath}/${name}`;
    await mkdir(location, {NSURLIsExcludedFromBackupKey: name === 'health'});
    const database = open({name: `${name}.db`, location});
    if (name === 'health') {
      // Faster commits. A power cut can lose the last of them, which the next sync reads again.
      await database.execute('PRAGMA journal_mode = WAL');
      await database.execute('PRAGMA synchronous = NORMAL');
    }
    return createConnection(database);
  },
};
