import type {Baseline, BaselineComparison} from './baseline';
import type {HrvMethod, Sport, TimeInterval} from './healthRecords';
import type {LocalDate} from './localDate';
import type {SleepPeriod, SleepSegment} from './night';
import type {HeartRateZone, HeartRateZones} from './workout';

export type TrainingRecommendation = 'hard' | 'easy' | 'rest';

/** `ready` when the day has a recovery score; otherwise the reason that it has none. */
export type RecoveryStatus =
  'ready' | 'learning' | 'noDataLastNight' | 'noSleepTracker' | 'noHrv';

export interface SleepNeed {
  needMin: number;
  /** False while `needMin` is the median of all nights. */
  isLearned: boolean;
}

/** The factors of the sleep score, each 0 to 1. */
export interface SleepScoreFactors {
  duration: number;
  continuity: number;
  timing: number;
}

export interface StressInterval extends TimeInterval {
  level: 'raised' | 'high';
}

export interface PrescribedWorkout {
  sport: Sport;
  durationMin: number;
  zone: HeartRateZone;
}

/** The scores of one local date. Null means no score, never zero. */
export interface DailyMetrics {
  date: LocalDate;

  night: SleepPeriod | null;
  naps: SleepPeriod[];
  /** Nights in the sleep baseline. */
  sleepNightCount: number;
  sleepNeed: SleepNeed | null;
  sleepBalanceMin: number | null;
  sleepScore: number | null;
  sleepScoreFactors: SleepScoreFactors | null;
  /** The recommended bedtime after this day. */
  bedtimeMs: number | null;
  /** Median wake time for this kind of day, in minutes after local midnight. */
  medianWakeMinuteOfDay: number | null;

  hrv: (BaselineComparison & {source: string; method: HrvMethod}) | null;
  restingHeartRate:
    | (BaselineComparison & {source: string; method: 'nightMean' | 'store'})
    | null;
  recovery: number | null;
  recoveryStatus: RecoveryStatus;
  /** The smaller of the HRV and resting-heart-rate sample counts. */
  recoveryNightCount: number;
  /** True while a new source or method learns and an earlier one had a ready baseline. */
  isSourceChanged: boolean;

  /** The latest mean of the resting-heart-rate baseline, which zones start from. */
  restingBaselineBpm: number | null;
  zones: HeartRateZones | null;
  /** Workouts with heart rate that count towards the strain baseline. */
  strainWorkoutCount: number;
  effort: number | null;
  strain: number | null;
  rollingEffort: BaselineComparison | null;

  stress: number | null;
  /** Days in the stress baseline. */
  stressDayCount: number;
  /** Heart rate of the buckets that are awake and without steps. */
  stressHeartRate: {source: string; baseline: Baseline} | null;
  stressIntervals: StressInterval[];
  previousDayStress: number | null;

  trainingRecommendation: TrainingRecommendation | null;
  trainingCapacity: number | null;
  prescribedWorkout: PrescribedWorkout | null;
}

export interface StressPoint {
  /** Start of the 5-minute bucket. */
  timeMs: number;
  stress: number;
}

/** The series of one date, loaded on demand. */
export interface DayDetail extends TimeInterval {
  date: LocalDate;
  utcOffsetMin: number;
  /** The night's hypnogram: ordered and without overlap. */
  sleepSegments: SleepSegment[];
  /** Scored buckets only; empty while the stress baseline is learning. */
  stressPoints: StressPoint[];
  /** Heart rate of the buckets that are awake and without steps. */
  stressHeartRateBaseline: Baseline | null;
}
