import isEqual from 'lodash/isEqual';
import {z} from 'zod';
import {
  diagnosticRecordSchema,
  type DiagnosticRecord,
} from '../../common/schemas/diagnostics';
import {ApiError} from '../api/apiError';
import {defineStoredValue} from '../db/storedValue';
import {createDiagnosticRecord} from '../lib/diagnostics/createDiagnosticRecord';
import {MINUTE_MS} from '../lib/time/durations';
import type {Services} from '../services/services';
import type {CrashReporter} from '../services/system';

export const MAX_QUEUE_LENGTH = 20;
export const RETRY_DELAY_MS = 5 * MINUTE_MS;

export const storedDiagnosticQueue = defineStoredValue(
  'diagnosticQueue',
  1,
  z.array(diagnosticRecordSchema),
);

export interface QueuedCrashReporter extends CrashReporter {
  /** Resolves when every record so far is in storage. */
  waitForStorage(): Promise<void>;
}

/**
 * Stores each record, then sends it. Nothing is sent before `setEnabled(true)`: a crash can precede
 * the reading of the user's switch. The reporter's own failures are dropped, since nothing could report them.
 */
export function createCrashReporter({
  connectivity,
  deviceInfo,
  functionsClient,
  keyValueStorage,
}: Pick<
  Services,
  'connectivity' | 'deviceInfo' | 'functionsClient' | 'keyValueStorage'
>): QueuedCrashReporter {
  let isEnabled: boolean | null = null;
  let isSending = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let lastUpdate: Promise<DiagnosticRecord[]> = Promise.resolve([]);

  /** Updates run one at a time. Resolves to the new queue. */
  function updateQueue(
    update: (queue: DiagnosticRecord[]) => DiagnosticRecord[],
  ): Promise<DiagnosticRecord[]> {
    lastUpdate = lastUpdate
      .then(async () => {
        const queue = (await storedDiagnosticQueue.read(keyValueStorage)) ?? [];
        const updatedQueue = update(queue);
        if (!isEqual(updatedQueue, queue)) {
          await storedDiagnosticQueue.write(keyValueStorage, updatedQueue);
        }
        return updatedQueue;
      })
      .catch(() => []);
    return lastUpdate;
  }

  async function sendRecord(record: DiagnosticRecord): Promise<void> {
    try {
      await functionsClient.invoke('reportDiagnostics', record);
    } catch (error) {
      // The server would refuse this record on every retry, and it would block the rest.
      if (!(error instanceof ApiError && error.code === 'invalidArgument')) {
        throw error;
      }
    }
  }

  async function sendQueue(): Promise<void> {
    if (!isEnabled || isSending) {
      return;
    }
    isSending = true;
    clearTimeout(retryTimer);
    try {
      let queue = await updateQueue(records => records);
      while (isEnabled && queue.length > 0) {
        const [sentRecord] = queue;
        await sendRecord(sentRecord);
        queue = await updateQueue(records =>
          records.filter(record => !isEqual(record, sentRecord)),
        );
      }
    } catch {
      retryTimer = setTimeout(sendQueue, RETRY_DELAY_MS);
    } finally {
      isSending = false;
    }
  }

  connectivity.subscribe(isOnline => {
    if (isOnline) {
      void sendQueue();
    }
  });

  return {
    record(error, context) {
      if (isEnabled === false) {
        return;
      }
      const newRecord = createDiagnosticRecord(error, context, deviceInfo);
      // A fault that repeats is queued once, so that it cannot displace the others.
      void updateQueue(queue =>
        [
          ...queue.filter(record => !isEqual(record, newRecord)),
          newRecord,
        ].slice(-MAX_QUEUE_LENGTH),
      ).then(sendQueue);
    },

    setEnabled(newIsEnabled) {
      isEnabled = newIsEnabled;
      if (isEnabled) {
        void sendQueue();
      } else {
        clearTimeout(retryTimer);
        void updateQueue(() => []);
      }
    },

    async waitForStorage() {
      await lastUpdate;
    },
  };
}
