import type {Database} from '../../../db/database';
import type {YieldToUi} from '../../../db/health/recordBatch';
import {yieldToEventLoop} from '../../../lib/async/yieldToEventLoop';
import type {HealthRecordType} from '../../../models/healthRecords';
import type {Settings} from '../../../models/settings';
import type {HealthSource} from '../../../services/healthSource';
import type {Clock} from '../../../services/system';

/** Half a frame at 60 Hz. */
const TIME_SLICE_MS = 8;

export interface SyncContext {
  database: Database;
  source: HealthSource;
  clock: Clock;
  settings: Pick<Settings, 'preferredSleepSource' | 'maximumHeartRateBpm'>;
  /** Rejects with `SyncCancelledError` once the sync is cancelled. */
  yieldToUi: YieldToUi;
  /** `progress` is 0 to 1. */
  onImportProgress(progress: number): void;
  /** Called after each commit that changes what `HealthHistory` returns. */
  onHistoryChange(): void;
}

/** Samples reach the history through scoring; workouts and readings are also read directly. */
export function notifyRecordsWritten(
  context: SyncContext,
  type: HealthRecordType,
): void {
  if (type === 'workouts' || type === 'bloodPressureReadings') {
    context.onHistoryChange();
  }
}

export class SyncCancelledError extends Error {
  override name = 'SyncCancelledError';
}

export function createYieldToUi(isCancelled: () => boolean): YieldToUi {
  let sliceStartMs = Date.now();
  return async () => {
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStartMs = Date.now();
    }
    if (isCancelled()) {
      throw new SyncCancelledError();
    }
  };
}
