import type {Database} from './database';

/** The statements that raise `user_version` by one. A released migration never changes. */
export type Migration = readonly string[];

export class NewerStorageVersionError extends Error {
  override name = 'NewerStorageVersionError';

  constructor(storedVersion: number, supportedVersion: number) {
    super(
      `Stored format version ${storedVersion} exceeds supported version ${supportedVersion}`,
    );
  }
}

export async function migrateDatabase(
  database: Database,
  migrations: readonly Migration[],
): Promise<void> {
  const [{user_version: storedVersion}] = await database.execute<{
    user_version: number;
  }>('PRAGMA user_version');
  if (storedVersion > migrations.length) {
    throw new NewerStorageVersionError(storedVersion, migrations.length);
  }
  for (let index = storedVersion; index < migrations.length; index++) {
    await database.runTransaction(async connection => {
      for (const statement of migrations[index]) {
        await connection.execute(statement);
      }
      await connection.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
