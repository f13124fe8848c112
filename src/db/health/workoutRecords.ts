import uniqBy from 'lodash/uniqBy';
import type {WorkoutOutline} from '../../lib/scoring/summary/summarizeDay';
import {getDetailRank} from '../../lib/scoring/summary/workoutDuplicates';
import {decodeTrack, encodeTrack} from '../../lib/sync/trackCodec';
import {cleanTrack} from '../../lib/sync/validateRecords';
import {measureWorkout} from '../../lib/workouts/measureWorkout';
import type {TimeInterval, WorkoutRecord} from '../../models/healthRecords';
import type {SqlValue} from '../../services/storage';
import {getUtcDayIndex, markDaysDirty} from './dirtyDays';
import type {
  PreparedWrite,
  RecordBatch,
  SqlReader,
  YieldToUi,
} from './recordBatch';

export async function readWorkoutRecord(
  reader: SqlReader,
  workoutId: string,
): Promise<WorkoutRecord | null> {
  const [row] = await reader.execute<{
    recordJson: string;
    positions: string | null;
    profile: string;
  }>(
    `SELECT record_json AS recordJson, track_positions AS positions, track_profile AS profile
     FROM workout_records WHERE id = ?`,
    [workoutId],
  );
  if (!row) {
    return null;
  }
  const record: WorkoutRecord = JSON.parse(row.recordJson);
  const {positions, profile} = row;
  return positions === null
    ? record
    : {...record, track: decodeTrack({positions, profile}, record.startMs)};
}

/** All records that start in `interval`, duplicates included. */
export async function listWorkoutOutlines(
  reader: SqlReader,
  {startMs, endMs}: TimeInterval,
): Promise<WorkoutOutline[]> {
  const rows = await reader.execute<{
    recordJson: string;
    detailRank: number;
    movingDurationS: number;
  }>(
    `SELECT record_json AS recordJson, detail_rank AS detailRank, moving_duration_s AS movingDurationS
     FROM workouts JOIN workout_records USING (id) WHERE start_ms >= ? AND start_ms < ?`,
    [startMs, endMs],
  );
  return rows.map(({recordJson, ...ranking}) => ({
    ...JSON.parse(recordJson),
    ...ranking,
  }));
}

export async function listUnknownWorkoutIds(
  reader: SqlReader,
  workoutIds: readonly string[],
): Promise<string[]> {
  const rows = await reader.execute<{id: string}>(
    'SELECT DISTINCT value AS id FROM json_each(?) WHERE value NOT IN (SELECT id FROM workouts)',
    [JSON.stringify(workoutIds)],
  );
  return rows.map(row => row.id);
}

/** A re-read keeps the first offset, and a track that the store now withholds. */
function mergeWithStored(
  record: WorkoutRecord,
  stored: WorkoutRecord | null,
): WorkoutRecord {
  const track = cleanTrack(record.track ?? [], record.startMs);
  if (stored?.startMs !== record.startMs) {
    return {...record, track: track.length > 0 ? track : undefined};
  }
  const mergedTrack = track.length > 0 ? track : stored.track;
  return {
    ...record,
    utcOffsetMin: stored.utcOffsetMin,
    track: mergedTrack,
    isTrackConsentRequired: mergedTrack
      ? undefined
      : record.isTrackConsentRequired,
  };
}

function createSummaryRow(record: WorkoutRecord): SqlValue[] {
  const measurements = measureWorkout(record);
  return [
    record.id,
    record.source,
    record.sport,
    record.startMs,
    record.endMs,
    record.utcOffsetMin,
    getDetailRank(record),
    measurements.distanceM,
    measurements.movingDurationS,
    measurements.elevationGainM,
    JSON.stringify(measurements.bestEfforts),
    measurements.overviewPolyline,
  ];
}

function createRecordRow({track, ...record}: WorkoutRecord): SqlValue[] {
  const encodedTrack = track && encodeTrack(track, record.startMs);
  return [
    record.id,
    JSON.stringify(record),
    encodedTrack?.positions ?? null,
    encodedTrack?.profile ?? null,
  ];
}

export async function prepareWorkoutWrite(
  reader: SqlReader,
  batch: RecordBatch<WorkoutRecord>,
  yieldToUi: YieldToUi,
): Promise<PreparedWrite> {
  const records = uniqBy(batch.records, record => record.id);
  const summaryRows: SqlValue[][] = [];
  const recordRows: SqlValue[][] = [];
  for (const record of records) {
    const merged = mergeWithStored(
      record,
      await readWorkoutRecord(reader, record.id),
    );
    summaryRows.push(createSummaryRow(merged));
    await yieldToUi();
    recordRows.push(createRecordRow(merged));
    await yieldToUi();
  }

  return async connection => {
    const removedRows = await connection.execute<{id: string; startMs: number}>(
      `SELECT id, start_ms AS startMs FROM workouts
       WHERE id IN (SELECT value FROM json_each(?)) OR (start_ms >= ? AND start_ms < ?)`,
      [
        JSON.stringify([
          ...batch.deletedIds,
          ...batch.skippedIds,
          ...records.map(record => record.id),
        ]),
        batch.replacedInterval?.startMs ?? null,
        batch.replacedInterval?.endMs ?? null,
      ],
    );
    const removedIds = removedRows.map(({id}) => [id]);
    await connection.executeMany(
      'DELETE FROM workouts WHERE id = ?',
      removedIds,
    );
    await connection.executeMany(
      'DELETE FROM workout_records WHERE id = ?',
      removedIds,
    );
    await connection.executeMany(
      'INSERT INTO workouts VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)',
      summaryRows,
    );
    await connection.executeMany(
      'INSERT INTO workout_records VALUES (?, ?, ?, ?)',
      recordRows,
    );
    await markDaysDirty(
      connection,
      [...removedRows, ...records].map(({startMs}) => getUtcDayIndex(startMs)),
    );
  };
}
