import type {Database} from '../database';

export async function eraseUserData(database: Database): Promise<void> {
  await database.runTransaction(async connection => {
    const tables = await connection.execute<{name: string}>(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
    );
    for (const {name} of tables) {
      await connection.execute(`DELETE FROM "${name}"`);
    }
  });
  // Deleted rows stay readable in free pages until the file is rebuilt.
  await database.execute('VACUUM');
}
