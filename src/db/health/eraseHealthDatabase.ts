import type {Database} from '../database';

/** Empties every table, then rewrites the file so that no freed page keeps a record. */
export async function eraseHealthDatabase(database: Database): Promise<void> {
  await database.runTransaction(async connection => {
    const tables = await connection.execute<{name: string}>(
      "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
    );
    for (const {name} of tables) {
      await connection.execute(`DELETE FROM "${name}"`);
    }
  });
  await database.execute('VACUUM');
  await database.execute('PRAGMA wal_checkpoint(TRUNCATE)');
}
