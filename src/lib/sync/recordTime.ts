import type {HealthRecords, HealthRecordType} from '../../models/healthRecords';

export type HealthRecord = HealthRecords[HealthRecordType][number];

export function getRecordStartMs(record: HealthRecord): number {
  return 'timeMs' in record ? record.timeMs : record.startMs;
}

export function getRecordEndMs(record: HealthRecord): number {
  return 'timeMs' in record ? record.timeMs : record.endMs;
}
