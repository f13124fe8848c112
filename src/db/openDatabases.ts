import type {DatabaseName, SqlDriver} from '../services/storage';
import {createDatabase, type Database} from './database';
import {HEALTH_MIGRATIONS} from './health/healthMigrations';
import {migrateDatabase} from './migrate';
import {USER_MIGRATIONS} from './user/userMigrations';

export type Databases = Record<DatabaseName, Database>;

export async function openDatabases(driver: SqlDriver): Promise<Databases> {
  const health = createDatabase(await driver.open('health'));
  const user = createDatabase(await driver.open('user'));
  await migrateDatabase(health, HEALTH_MIGRATIONS);
  await migrateDatabase(user, USER_MIGRATIONS);
  return {health, user};
}
