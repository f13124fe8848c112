import {eraseHealthDatabase} from '../../db/health/eraseHealthDatabase';
import type {AppThunk} from '../storeTypes';
import {healthDataErased} from './healthSyncSlice';
import {cancelHealthTasks, runHealthTask} from './healthTasks';

/**
 * Cancels any sync and empties the health database; the health store is not
 * touched, so the next sync imports it again. Rejects on a storage error.
 */
export function eraseHealthData(): AppThunk<Promise<void>> {
  return (dispatch, _, {databases}) => {
    cancelHealthTasks(databases.health);
    return dispatch(
      runHealthTask(async ({database, onHistoryChange}) => {
        try {
          await eraseHealthDatabase(database);
        } finally {
          dispatch(healthDataErased());
          onHistoryChange();
        }
      }),
    );
  };
}
