import maxBy from 'lodash/maxBy';
import {hasDailyMetrics} from '../../../db/health/dailyMetrics';
import {getUtcDayIndex} from '../../../db/health/dirtyDays';
import {listDistinctWorkoutIds} from '../../../db/health/workoutHistory';
import {countSkippedRecords} from '../../../db/health/writeRecords';
import {BASELINE_WINDOW_DAY_COUNT} from '../../../lib/scoring/constants';
import {SUMMARY_CONTEXT_DAY_COUNT} from '../../../lib/scoring/summary/summarizeDay';
import {
  HEALTH_RECORD_TYPES,
  type HealthRecordType,
} from '../../../models/healthRecords';
import type {HealthSource} from '../../../services/healthSource';
import {HealthStoreInaccessibleError} from '../../../services/healthStoreInaccessibleError';
import type {HealthStoreState, HealthSyncResult} from '../healthSyncSlice';
import {applyChanges} from './applyChanges';
import {
  findPendingImport,
  importNewestChunk,
  type PendingImport,
} from './importHistory';
import {SyncCancelledError, type SyncContext} from './syncContext';
import {summarizeDirtyDays, updateMetrics} from './updateMetrics';

/** Runs a step for one record type. A failure is kept for the end, so that other types go on. */
type Attempt = <Result>(
  operation: () => Promise<Result>,
) => Promise<Result | null>;

async function getStoreState(source: HealthSource): Promise<HealthStoreState> {
  const availability = await source.getAvailability();
  if (availability !== 'available') {
    return availability;
  }
  const statuses = Object.values(await source.getAccessStatuses());
  if (statuses.some(status => status === 'granted' || status === 'unknown')) {
    return 'available';
  }
  return statuses.includes('denied') ? 'denied' : 'notRequested';
}

/**
 * Imports all types together, newest first. Scoring runs once a baseline window
 * is in and again each time the imported span doubles, which keeps its total
 * cost linear.
 */
async function importHistory(
  context: SyncContext,
  imports: PendingImport[],
  attempt: Attempt,
): Promise<void> {
  const nowMs = context.clock.getNowMs();
  const oldestMs = Math.min(...imports.map(pending => pending.startMs));
  const todayIndex = getUtcDayIndex(nowMs);
  let summarizedDayCount = 0;
  let scoredDayCount = 0;
  while (true) {
    const next = maxBy(
      imports.filter(({startMs, endMs}) => startMs < endMs),
      'endMs',
    );
    if (!next) {
      return;
    }
    context.onImportProgress(
      next.endMs >= nowMs ? 0 : (nowMs - next.endMs) / (nowMs - oldestMs),
    );
    const firstCompleteDayIndex =
      getUtcDayIndex(next.endMs) + SUMMARY_CONTEXT_DAY_COUNT;
    const dayCount = todayIndex - firstCompleteDayIndex;
    if (dayCount >= summarizedDayCount + BASELINE_WINDOW_DAY_COUNT) {
      summarizedDayCount = dayCount;
      if (dayCount >= 2 * scoredDayCount) {
        scoredDayCount = dayCount;
        await updateMetrics(context, firstCompleteDayIndex);
      } else {
        await summarizeDirtyDays(context, firstCompleteDayIndex);
      }
    }
    next.endMs =
      (await attempt(() => importNewestChunk(context, next))) ?? next.startMs;
  }
}

/** Resolves to the ids of the workouts that arrived as changes. */
async function readStore(
  context: SyncContext,
  attempt: Attempt,
): Promise<string[]> {
  const addedWorkoutIds: string[] = [];
  const imports: PendingImport[] = [];
  const syncType = async (type: HealthRecordType): Promise<void> => {
    const changes = await applyChanges(context, type);
    addedWorkoutIds.push(...changes.addedWorkoutIds);
    const pending =
      changes.state && (await findPendingImport(context, type, changes.state));
    if (pending) {
      imports.push(pending);
    }
  };
  for (const type of HEALTH_RECORD_TYPES) {
    await attempt(() => syncType(type));
  }
  await importHistory(context, imports, attempt);
  return addedWorkoutIds;
}

/** Reads the store and rescores. After a failed read it still scores what is stored, then rejects. */
export async function runSync(context: SyncContext): Promise<HealthSyncResult> {
  const {database} = context;
  const errors: unknown[] = [];
  const attempt: Attempt = operation =>
    operation().catch(error => {
      if (error instanceof SyncCancelledError) {
        throw error;
      }
      errors.push(error);
      return null;
    });

  const isFirstImport = !(await hasDailyMetrics(database));
  const storeState = await attempt(() => getStoreState(context.source));
  const addedWorkoutIds =
    storeState === 'available' ? await readStore(context, attempt) : [];
  await updateMetrics(context);
  if (storeState === null || errors.length > 0) {
    // An expected refusal must not hide a fault.
    throw (
      errors.find(error => !(error instanceof HealthStoreInaccessibleError)) ??
      errors[0]
    );
  }
  return {
    storeState,
    isFirstImport,
    skippedRecordCount: await countSkippedRecords(database),
    addedWorkoutIds: await listDistinctWorkoutIds(database, addedWorkoutIds),
  };
}
