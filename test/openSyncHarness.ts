import initSqlJs from 'sql.js';
import {createDatabase} from '../src/db/database';
import {
  ALL_DATES,
  createHealthHistory,
} from '../src/db/health/createHealthHistory';
import type {HealthHistory} from '../src/db/health/healthHistory';
import {HEALTH_MIGRATIONS} from '../src/db/health/healthMigrations';
import {migrateDatabase} from '../src/db/migrate';
import type {DailyMetrics} from '../src/models/dailyMetrics';
import type {HealthSource} from '../src/services/healthSource';
import type {SqlConnection} from '../src/services/storage';
import type {Clock} from '../src/services/system';
import type {HealthSyncResult} from '../src/store/health/healthSyncSlice';
import {runSync} from '../src/store/health/sync/runSync';
import type {SyncContext} from '../src/store/health/sync/syncContext';
import {openCachingConnection} from './fakes/openCachingConnection';

export interface SyncHarness {
  /** Its fields may be replaced between syncs. */
  context: SyncContext;
  /** Without a date limit. */
  history: HealthHistory;
  runSync(): Promise<HealthSyncResult>;
  listAllMetrics(): Promise<DailyMetrics[]>;
}

async function openMemoryConnection(): Promise<SqlConnection> {
  const {Database} = await initSqlJs();
  return openCachingConnection(new Database());
}

/** The app's sync and scoring on an in-memory database, without Redux. */
export async function openSyncHarness(
  source: HealthSource,
  clock: Clock,
  connection?: SqlConnection,
): Promise<SyncHarness> {
  const database = createDatabase(connection ?? (await openMemoryConnection()));
  await migrateDatabase(database, HEALTH_MIGRATIONS);
  const history = createHealthHistory(database, null);
  const context: SyncContext = {
    database,
    source,
    clock,
    settings: {preferredSleepSource: null, maximumHeartRateBpm: null},
    yieldToUi: async () => {},
    onImportProgress: () => {},
    onHistoryChange: () => {},
  };
  return {
    context,
    history,
    runSync: () => runSync(context),
    listAllMetrics: () => history.listDailyMetrics(ALL_DATES),
  };
}
