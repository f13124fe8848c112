import type {WorkoutRecord} from '../../models/healthRecords';

export type RecordMetadata = Pick<
  WorkoutRecord,
  'id' | 'source' | 'utcOffsetMin'
>;
