import {
  readSyncState,
  writeSyncState,
  type SyncState,
} from '../../../db/health/syncStates';
import {listUnknownWorkoutIds} from '../../../db/health/workoutRecords';
import {prepareRecordWrite} from '../../../db/health/writeRecords';
import type {HealthRecordType} from '../../../models/healthRecords';
import {notifyRecordsWritten, type SyncContext} from './syncContext';

export interface AppliedChanges {
  /** Null while the type is unreadable. */
  state: SyncState | null;
  addedWorkoutIds: string[];
}

/** The cursor precedes the history import, so a record written during the import arrives as a change. */
async function restartSync(
  {database, source}: SyncContext,
  type: HealthRecordType,
): Promise<SyncState | null> {
  const cursor = await source.createCursor(type);
  if (cursor === null) {
    return null;
  }
  const state = {cursor, importedFromMs: null};
  await writeSyncState(database, type, state);
  return state;
}

/** Applies the store's changes since the stored cursor. Each page commits with its cursor. */
export async function applyChanges(
  context: SyncContext,
  type: HealthRecordType,
): Promise<AppliedChanges> {
  const {database, source, clock, yieldToUi} = context;
  const addedWorkoutIds: string[] = [];
  let state = await readSyncState(database, type);
  while (state) {
    const page = await source.readChanges(type, state.cursor);
    if (page.isCursorExpired) {
      break;
    }
    const {records, deletedIds, cursor} = page;
    const nextState: SyncState = {...state, cursor};
    if (records.length > 0 || deletedIds.length > 0) {
      if (type === 'workouts') {
        addedWorkoutIds.push(
          ...(await listUnknownWorkoutIds(
            database,
            records.map(record => record.id),
          )),
        );
      }
      const writeRecords = await prepareRecordWrite(
        database,
        type,
        {records, deletedIds, replacedInterval: null},
        clock.getNowMs(),
        yieldToUi,
      );
      await database.runTransaction(async connection => {
        await writeRecords(connection);
        await writeSyncState(connection, type, nextState);
      });
      notifyRecordsWritten(context, type);
    } else if (cursor !== state.cursor) {
      await writeSyncState(database, type, nextState);
    }
    state = nextState;
    if (!page.hasMore) {
      return {state, addedWorkoutIds};
    }
  }
  return {state: await restartSync(context, type), addedWorkoutIds};
}
