import noop from 'lodash/noop';
import {HealthStoreInaccessibleError} from '../../services/healthStoreInaccessibleError';
import type {AppThunk} from '../storeTypes';
import {
  healthSyncFailed,
  healthSyncStarted,
  healthSyncSucceeded,
} from './healthSyncSlice';
import {getTaskQueue, runHealthTask} from './healthTasks';
import {runSync} from './sync/runSync';
import {SyncCancelledError} from './sync/syncContext';

/**
 * Reads the health store and rescores. Requests made during a sync share one
 * re-run and resolve after it. Never rejects: the outcome is in `state.healthSync`.
 */
export function syncHealth(): AppThunk<Promise<void>> {
  return (dispatch, _, {services, databases}) => {
    const queue = getTaskQueue(databases.health);
    queue.queuedSync ??= dispatch(
      runHealthTask(async context => {
        queue.queuedSync = null;
        dispatch(healthSyncStarted());
        try {
          dispatch(healthSyncSucceeded(await runSync(context)));
        } catch (error) {
          if (error instanceof SyncCancelledError) {
            return;
          }
          if (!(error instanceof HealthStoreInaccessibleError)) {
            services.crashReporter.record(error, 'syncHealth');
          }
          dispatch(healthSyncFailed());
        }
      }),
      // The task handles its own errors; what remains is cancellation before its start.
    ).catch(noop);
    return queue.queuedSync;
  };
}
