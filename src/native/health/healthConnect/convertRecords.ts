import {SleepStageType, type RecordResult} from 'react-native-health-connect';
import type {
  BloodPressureRecord,
  HeartRateSample,
  HrvSample,
  SleepSample,
  SleepSampleStage,
  StepSample,
} from '../../../models/healthRecords';
import type {Clock} from '../../../services/system';
import {parseInterval, readMetadata} from './readMetadata';

/** `SleepSessionRecord.STAGE_TYPE_AWAKE_IN_BED`, which the library's constants omit. */
const AWAKE_IN_BED = 7;

const SLEEP_STAGES_BY_VALUE: Partial<Record<number, SleepSampleStage>> = {
  [SleepStageType.AWAKE]: 'awake',
  [SleepStageType.OUT_OF_BED]: 'awake',
  [AWAKE_IN_BED]: 'awake',
  [SleepStageType.SLEEPING]: 'asleep',
  [SleepStageType.LIGHT]: 'core',
  [SleepStageType.DEEP]: 'deep',
  [SleepStageType.REM]: 'rem',
};

export function convertSleepSession(
  session: RecordResult<'SleepSession'>,
  clock: Clock,
): SleepSample[] {
  const metadata = readMetadata(session, 'end', clock);
  const samples = (session.stages ?? []).flatMap(segment => {
    const stage = SLEEP_STAGES_BY_VALUE[segment.stage];
    return stage ? {...metadata, ...parseInterval(segment), stage} : [];
  });
  // A session that names no sleep stage is itself the sleep.
  return samples.every(sample => sample.stage === 'awake')
    ? [{...metadata, ...parseInterval(session), stage: 'asleep'}, ...samples]
    : samples;
}

export function convertHrv(
  record: RecordResult<'HeartRateVariabilityRmssd'>,
  clock: Clock,
): HrvSample[] {
  return [
    {
      ...readMetadata(record, 'start', clock),
      method: 'rmssd',
      timeMs: Date.parse(record.time),
      valueMs: record.heartRateVariabilityMillis,
    },
  ];
}

export function convertHeartRate(
  record: RecordResult<'HeartRate'>,
  clock: Clock,
): HeartRateSample[] {
  const metadata = readMetadata(record, 'start', clock);
  return record.samples.map(sample => ({
    ...metadata,
    timeMs: Date.parse(sample.time),
    bpm: sample.beatsPerMinute,
  }));
}

export function convertRestingHeartRate(
  record: RecordResult<'RestingHeartRate'>,
  clock: Clock,
): HeartRateSample[] {
  return [
    {
      ...readMetadata(record, 'start', clock),
      timeMs: Date.parse(record.time),
      bpm: record.beatsPerMinute,
    },
  ];
}

export function convertSteps(
  record: RecordResult<'Steps'>,
  clock: Clock,
): StepSample[] {
  return [
    {
      ...readMetadata(record, 'end', clock),
      ...parseInterval(record),
      count: record.count,
    },
  ];
}

export function convertBloodPressure(
  record: RecordResult<'BloodPressure'>,
  clock: Clock,
): BloodPressureRecord[] {
  return [
    {
      ...readMetadata(record, 'start', clock),
      timeMs: Date.parse(record.time),
      systolic: Math.round(record.systolic.inMillimetersOfMercury),
      diastolic: Math.round(record.diastolic.inMillimetersOfMercury),
    },
  ];
}
