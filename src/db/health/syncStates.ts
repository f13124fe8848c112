import type {HealthRecordType} from '../../models/healthRecords';
import type {SqlConnection} from '../../services/storage';
import type {SqlReader} from './recordBatch';

export interface SyncState {
  cursor: string;
  /** History is imported from this instant on; null before its first chunk. */
  importedFromMs: number | null;
}

export async function readSyncState(
  reader: SqlReader,
  type: HealthRecordType,
): Promise<SyncState | null> {
  const rows = await reader.execute<SyncState>(
    'SELECT cursor, imported_from_ms AS importedFromMs FROM sync_states WHERE record_type = ?',
    [type],
  );
  return rows[0] ?? null;
}

export async function writeSyncState(
  connection: Pick<SqlConnection, 'execute'>,
  type: HealthRecordType,
  {cursor, importedFromMs}: SyncState,
): Promise<void> {
  await connection.execute(
    'INSERT OR REPLACE INTO sync_states VALUES (?, ?, ?)',
    [type, cursor, importedFromMs],
  );
}
