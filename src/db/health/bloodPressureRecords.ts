import {getLocalDate} from '../../lib/time/localDate';
import type {BloodPressureRecord} from '../../models/healthRecords';
import type {DateRange, LocalDate} from '../../models/localDate';
import type {PreparedWrite, RecordBatch, SqlReader} from './recordBatch';

/** Newest first. A reading that several apps copied is listed once. */
export function listBloodPressureRecords(
  reader: SqlReader,
  {startDate, endDate}: DateRange,
): Promise<BloodPressureRecord[]> {
  return reader.execute(
    `SELECT MIN(id) AS id, source, time_ms AS timeMs, utc_offset_min AS utcOffsetMin, systolic, diastolic
     FROM blood_pressure_readings WHERE date BETWEEN ? AND ?
     GROUP BY time_ms, systolic, diastolic ORDER BY time_ms DESC, id`,
    [startDate, endDate],
  );
}

/** The dates of the first and last readings from `minDate` on; null without any. */
export async function readBloodPressureRange(
  reader: SqlReader,
  minDate: LocalDate,
): Promise<DateRange | null> {
  const [{startDate, endDate}] = await reader.execute<
    Record<keyof DateRange, LocalDate | null>
  >(
    'SELECT MIN(date) AS startDate, MAX(date) AS endDate FROM blood_pressure_readings WHERE date >= ?',
    [minDate],
  );
  return startDate && endDate ? {startDate, endDate} : null;
}

export function prepareBloodPressureWrite({
  records,
  deletedIds,
  skippedIds,
  replacedInterval,
}: RecordBatch<BloodPressureRecord>): PreparedWrite {
  return async connection => {
    const removedRows = await connection.execute<
      Pick<BloodPressureRecord, 'timeMs' | 'utcOffsetMin'>
    >(
      `DELETE FROM blood_pressure_readings
       WHERE id IN (SELECT value FROM json_each(?)) OR (time_ms >= ? AND time_ms < ?)
       RETURNING time_ms AS timeMs, utc_offset_min AS utcOffsetMin`,
      [
        JSON.stringify([
          ...deletedIds,
          ...skippedIds,
          ...records.map(record => record.id),
        ]),
        replacedInterval?.startMs ?? null,
        replacedInterval?.endMs ?? null,
      ],
    );
    const storedOffsetsMin = new Map(
      removedRows.map(row => [row.timeMs, row.utcOffsetMin]),
    );
    await connection.executeMany(
      'INSERT OR REPLACE INTO blood_pressure_readings VALUES (?, ?, ?, ?, ?, ?, ?)',
      records.map(record => {
        const utcOffsetMin =
          storedOffsetsMin.get(record.timeMs) ?? record.utcOffsetMin;
        return [
          record.id,
          record.source,
          record.timeMs,
          utcOffsetMin,
          getLocalDate(record.timeMs, utcOffsetMin),
          record.systolic,
          record.diastolic,
        ];
      }),
    );
  };
}
