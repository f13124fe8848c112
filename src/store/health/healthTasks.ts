import throttle from 'lodash/throttle';
import type {Database} from '../../db/database';
import {baseApi} from '../baseApi';
import type {AppThunk} from '../storeTypes';
import {healthImportProgressed} from './healthSyncSlice';
import {
  createYieldToUi,
  SyncCancelledError,
  type SyncContext,
} from './sync/syncContext';

const INVALIDATION_INTERVAL_MS = 2_000;
const PROGRESS_INTERVAL_MS = 200;

/** The writers of one health database, which run one at a time. */
interface TaskQueue {
  tail: Promise<unknown>;
  /** Raised to cancel every task that was queued before. */
  generation: number;
  /** A sync that has not started yet; further requests share it. */
  queuedSync: Promise<void> | null;
}

const queuesByDatabase = new WeakMap<Database, TaskQueue>();

export function getTaskQueue(database: Database): TaskQueue {
  const queue = queuesByDatabase.get(database) ?? {
    tail: Promise.resolve(),
    generation: 0,
    queuedSync: null,
  };
  queuesByDatabase.set(database, queue);
  return queue;
}

export function cancelHealthTasks(database: Database): void {
  const queue = getTaskQueue(database);
  queue.generation++;
  queue.queuedSync = null;
}

/** Runs `task` after the earlier ones. Rejects with `SyncCancelledError` if it is cancelled. */
export function runHealthTask<Result>(
  task: (context: SyncContext) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return (dispatch, getState, {services, databases}) => {
    const queue = getTaskQueue(databases.health);
    const {generation} = queue;
    const isCancelled = (): boolean => queue.generation !== generation;

    const result = queue.tail.then(async () => {
      if (isCancelled()) {
        throw new SyncCancelledError();
      }
      const onHistoryChange = throttle(
        () => dispatch(baseApi.util.invalidateTags(['Health'])),
        INVALIDATION_INTERVAL_MS,
      );
      const onImportProgress = throttle(
        (progress: number) => dispatch(healthImportProgressed(progress)),
        PROGRESS_INTERVAL_MS,
        {trailing: false},
      );
      try {
        return await task({
          database: databases.health,
          source: services.healthSource,
          clock: services.clock,
          settings: getState().settings,
          yieldToUi: createYieldToUi(isCancelled),
          onImportProgress,
          onHistoryChange,
        });
      } finally {
        onHistoryChange.flush();
        onHistoryChange.cancel();
        onImportProgress.cancel();
      }
    });
    queue.tail = result.catch(() => undefined);
    return result;
  };
}
