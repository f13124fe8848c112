import type {
  HealthRecordType,
  HrvMethod,
  SleepSampleStage,
  Sport,
  TimeInterval,
} from './healthRecords';
import type {LocalDate} from './localDate';
import type {SleepPeriod, SleepSegment} from './night';

export type SampleType = Exclude<
  HealthRecordType,
  'workouts' | 'bloodPressureReadings'
>;

/** The stored form of every `SampleType`. An instant has `startMs` equal to `endMs`. */
export interface Sample extends TimeInterval {
  idHash: number;
  source: string;
  utcOffsetMin: number;
  /** Beats per minute, milliseconds of HRV or a step count; 0 for sleep. */
  value: number;
  variant: SleepSampleStage | HrvMethod | null;
}

/** A day's value in one series: a metric from one source by one method. */
export interface SeriesValue<Method extends string = string> {
  source: string;
  method: Method;
  value: number;
}

/** One source's mean heart rate in the buckets that are awake and without steps. */
export interface StillHeartRate {
  source: string;
  /** Ascending; bucket 0 begins at the day's `startMs`. */
  bucketIndexes: number[];
  bpms: number[];
  /** The moments of `bpms`. */
  mean: number;
  squaredDeviationSum: number;
}

export interface WorkoutHeartRate {
  source: string;
  averageBpm: number;
  peakBpm: number;
  /** Element `i` of `durationsS` is the time spent at `minBpm` + `i`. */
  minBpm: number;
  durationsS: number[];
}

export interface DayWorkout {
  id: string;
  sport: Sport;
  startMs: number;
  movingDurationS: number;
  heartRate: WorkoutHeartRate | null;
}

/** All that scoring needs from one date's records. It depends on no other date's scores. */
export interface DaySummary extends TimeInterval {
  date: LocalDate;
  utcOffsetMin: number;
  night: SleepPeriod | null;
  /** Each source's own night, so that every device's baseline grows. */
  sourceNights: SleepPeriod[];
  naps: SleepPeriod[];
  sleepSegments: SleepSegment[];
  hrvValues: SeriesValue<HrvMethod>[];
  nightHeartRates: SeriesValue<'nightMean'>[];
  storeRestingHeartRates: SeriesValue<'store'>[];
  stillHeartRates: StillHeartRate[];
  /** Without duplicates, oldest first. */
  workouts: DayWorkout[];
}

/** A workout as the training baselines see it. */
export interface TrainingWorkout {
  id: string;
  date: LocalDate;
  sport: Sport;
  movingDurationS: number;
  peakBpm: number | null;
  effort: number | null;
}
