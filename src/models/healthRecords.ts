import type {Position} from '../../common/schemas/position';

export const SPORTS = ['run', 'walk', 'ride', 'swim', 'other'] as const;
export type Sport = (typeof SPORTS)[number];
export const SLEEP_SAMPLE_STAGES = [
  'inBed',
  'awake',
  'asleep',
  'core',
  'deep',
  'rem',
] as const;
export type SleepSampleStage = (typeof SLEEP_SAMPLE_STAGES)[number];
export const HRV_METHODS = ['sdnn', 'rmssd'] as const;
export type HrvMethod = (typeof HRV_METHODS)[number];

/** Epoch milliseconds. */
export interface TimeInterval {
  startMs: number;
  endMs: number;
}

interface RecordMetadata {
  /** The store's id. The samples of one series (heart rate, sleep stages) share it. */
  id: string;
  /** Stable identifier of the writing app. Apple's own watch sources count as one. */
  source: string;
  /** Decides the local date. For an interval it is the offset at its end; for a workout, at its start. */
  utcOffsetMin: number;
}

export interface SleepSample extends RecordMetadata, TimeInterval {
  stage: SleepSampleStage;
}

export interface HrvSample extends RecordMetadata {
  method: HrvMethod;
  timeMs: number;
  valueMs: number;
}

export interface HeartRateSample extends RecordMetadata {
  timeMs: number;
  bpm: number;
}

export interface StepSample extends RecordMetadata, TimeInterval {
  count: number;
}

export interface TrackPoint extends Position {
  timeMs: number;
  elevationM: number | null;
}

export interface WorkoutRecord extends RecordMetadata, TimeInterval {
  sport: Sport;
  distanceM?: number;
  pauses?: TimeInterval[];
  /** The instants at which laps, or pool lengths, end. */
  lapTimesMs?: number[];
  poolLengthM?: number;
  track?: TrackPoint[];
  /** True while the store holds a route that needs the user's consent; see `requestWorkoutTrack`. */
  isTrackConsentRequired?: boolean;
}

export interface BloodPressureRecord extends RecordMetadata {
  timeMs: number;
  systolic: number;
  diastolic: number;
}

export interface HealthRecords {
  sleepSamples: SleepSample[];
  hrvSamples: HrvSample[];
  heartRateSamples: HeartRateSample[];
  restingHeartRateSamples: HeartRateSample[];
  stepSamples: StepSample[];
  workouts: WorkoutRecord[];
  bloodPressureReadings: BloodPressureRecord[];
}

export type HealthRecordType = keyof HealthRecords;

export const HEALTH_RECORD_TYPES: readonly HealthRecordType[] = [
  'sleepSamples',
  'hrvSamples',
  'heartRateSamples',
  'restingHeartRateSamples',
  'stepSamples',
  'workouts',
  'bloodPressureReadings',
];
