import {getUtcDayIndex} from '../../../db/health/dirtyDays';
import {writeSyncState, type SyncState} from '../../../db/health/syncStates';
import {prepareRecordWrite} from '../../../db/health/writeRecords';
import type {HealthRecord} from '../../../lib/sync/recordTime';
import {
  EARLIEST_RECORD_MS,
  MAX_FUTURE_RECORD_MS,
} from '../../../lib/sync/validateRecords';
import {DAY_MS} from '../../../lib/time/durations';
import type {
  HealthRecordType,
  TimeInterval,
} from '../../../models/healthRecords';
import type {RecordPage} from '../../../services/healthSource';
import {notifyRecordsWritten, type SyncContext} from './syncContext';

/**
 * Dense types take short chunks to bound memory; sparse ones take long chunks to
 * spare the store's quota. Today's first score needs 65 days (the baseline window,
 * its context, today and tomorrow), so the costly types' chunks divide 66.
 */
const CHUNK_DAY_COUNTS: Record<HealthRecordType, number> = {
  sleepSamples: 66,
  hrvSamples: 66,
  heartRateSamples: 11,
  restingHeartRateSamples: 256,
  stepSamples: 33,
  workouts: 33,
  bloodPressureReadings: 256,
};

/** The part of one type's history that is still to import. It shrinks from its end. */
export interface PendingImport extends TimeInterval {
  type: HealthRecordType;
  cursor: string;
}

export async function findPendingImport(
  {database, source, clock}: SyncContext,
  type: HealthRecordType,
  {cursor, importedFromMs}: SyncState,
): Promise<PendingImport | null> {
  const oldestMs = await source.getOldestRecordTimeMs(type);
  if (oldestMs === null) {
    // Access may have been revoked, and a cursor can skip what was written meanwhile.
    if (importedFromMs !== null) {
      await writeSyncState(database, type, {cursor, importedFromMs: null});
    }
    return null;
  }
  const startMs = Math.max(Math.floor(oldestMs), EARLIEST_RECORD_MS);
  const endMs = importedFromMs ?? clock.getNowMs() + MAX_FUTURE_RECORD_MS;
  return startMs < endMs ? {type, cursor, startMs, endMs} : null;
}

async function readInterval(
  {source, yieldToUi}: SyncContext,
  type: HealthRecordType,
  interval: TimeInterval,
): Promise<HealthRecord[]> {
  const pages: HealthRecord[][] = [];
  let pageToken: string | null = null;
  do {
    const page: RecordPage<HealthRecordType> = await source.readRecords(
      type,
      interval,
      pageToken,
    );
    pages.push(page.records);
    pageToken = page.nextPageToken;
    await yieldToUi();
  } while (pageToken !== null);
  return pages.flat();
}

/** Imports the newest chunk of `pending` in one transaction, and resolves to the chunk's start. */
export async function importNewestChunk(
  context: SyncContext,
  {type, cursor, startMs, endMs}: PendingImport,
): Promise<number> {
  const {database, clock, yieldToUi} = context;
  const chunkStartMs = Math.max(
    startMs,
    (getUtcDayIndex(endMs - 1) + 1 - CHUNK_DAY_COUNTS[type]) * DAY_MS,
  );
  const replacedInterval = {startMs: chunkStartMs, endMs};
  const records = await readInterval(context, type, replacedInterval);
  const state = {cursor, importedFromMs: chunkStartMs};
  if (records.length === 0) {
    // A denial also reads as empty, so an empty answer replaces nothing.
    await writeSyncState(database, type, state);
    return chunkStartMs;
  }
  const writeRecords = await prepareRecordWrite(
    database,
    type,
    {records, deletedIds: [], replacedInterval},
    clock.getNowMs(),
    yieldToUi,
  );
  await database.runTransaction(async connection => {
    await writeRecords(connection);
    await writeSyncState(connection, type, state);
  });
  notifyRecordsWritten(context, type);
  return chunkStartMs;
}
