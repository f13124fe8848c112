import chunk from 'lodash/chunk';
import type {HealthRecord} from '../../lib/sync/recordTime';
import {isValidRecord, type SampleRecord} from '../../lib/sync/validateRecords';
import type {
  BloodPressureRecord,
  HealthRecordType,
  WorkoutRecord,
} from '../../models/healthRecords';
import {prepareBloodPressureWrite} from './bloodPressureRecords';
import {
  RECORDS_PER_SLICE,
  type PreparedWrite,
  type RecordBatch,
  type SqlReader,
  type YieldToUi,
} from './recordBatch';
import {prepareWorkoutWrite} from './workoutRecords';
import {prepareSampleWrite} from './writeSamples';

async function prepareTypedWrite(
  reader: SqlReader,
  type: HealthRecordType,
  batch: RecordBatch<HealthRecord>,
  yieldToUi: YieldToUi,
): Promise<PreparedWrite> {
  switch (type) {
    case 'workouts':
      return prepareWorkoutWrite(
        reader,
        batch as RecordBatch<WorkoutRecord>,
        yieldToUi,
      );
    case 'bloodPressureReadings':
      return prepareBloodPressureWrite(
        batch as RecordBatch<BloodPressureRecord>,
      );
    default:
      return prepareSampleWrite(
        reader,
        type,
        batch as RecordBatch<SampleRecord>,
        yieldToUi,
      );
  }
}

/**
 * Validates and encodes a batch of `type`. It reads stored rows, so no other
 * record write may run before the returned one.
 */
export async function prepareRecordWrite(
  reader: SqlReader,
  type: HealthRecordType,
  batch: Omit<RecordBatch<HealthRecord>, 'skippedIds'>,
  nowMs: number,
  yieldToUi: YieldToUi,
): Promise<PreparedWrite> {
  const records: HealthRecord[] = [];
  const skippedIds: string[] = [];
  for (const slice of chunk(batch.records, RECORDS_PER_SLICE)) {
    slice.forEach(record =>
      isValidRecord(type, record, nowMs)
        ? records.push(record)
        : skippedIds.push(record.id),
    );
    await yieldToUi();
  }
  const writeRecords = await prepareTypedWrite(
    reader,
    type,
    {...batch, records, skippedIds},
    yieldToUi,
  );
  // A correction of a skipped record arrives as a change.
  const updatedIds = batch.replacedInterval ? [] : records.map(({id}) => id);

  return async connection => {
    await writeRecords(connection);
    await connection.execute(
      'DELETE FROM skipped_records WHERE record_type = ? AND id IN (SELECT value FROM json_each(?))',
      [type, JSON.stringify([...batch.deletedIds, ...updatedIds])],
    );
    await connection.executeMany(
      'INSERT OR IGNORE INTO skipped_records VALUES (?, ?)',
      skippedIds.map(id => [type, id]),
    );
  };
}

export async function countSkippedRecords(reader: SqlReader): Promise<number> {
  const [{count}] = await reader.execute<{count: number}>(
    'SELECT COUNT(*) AS count FROM skipped_records',
  );
  return count;
}
