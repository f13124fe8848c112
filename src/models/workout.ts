import type {Baseline} from './baseline';
import type {Sport, TimeInterval, WorkoutRecord} from './healthRecords';
import type {LocalDate} from './localDate';

export type HeartRateZone = 1 | 2 | 3 | 4 | 5;

export interface HeartRateZones {
  maximumBpm: number;
  restingBpm: number;
  maximumOrigin: 'setting' | 'observed';
  /** Lower edges of zones 2 to 5. */
  edgesBpm: number[];
}

export interface HeartRatePoint {
  timeMs: number;
  bpm: number;
}

export interface BestEffort {
  distanceM: number;
  durationS: number;
}

/** Values that depend on the workout's record alone; computed once, at import. */
export interface WorkoutMeasurements {
  distanceM: number | null;
  movingDurationS: number;
  elevationGainM: number | null;
  /** The simplified track as an encoded polyline, for thumbnails and the heatmap. */
  overviewPolyline: string | null;
  /** The fastest time for each standard distance that the workout contains. */
  bestEfforts: BestEffort[];
}

/** A list row. It holds neither the track nor heart-rate samples. */
export interface WorkoutSummary extends WorkoutMeasurements, TimeInterval {
  id: string;
  source: string;
  sport: Sport;
  date: LocalDate;
  utcOffsetMin: number;
  averageBpm: number | null;
  /** Null without heart rate, and while zones are learning. */
  effort: number | null;
  /** Seconds in zones 1 to 5; null whenever `effort` is. */
  zoneDurationsS: number[] | null;
}

export interface WorkoutDetail {
  summary: WorkoutSummary;
  record: WorkoutRecord;
  /** From one source, in time order. */
  heartRatePoints: HeartRatePoint[];
  zones: HeartRateZones | null;
  /** Effort of this sport's workouts, up to and including this one. */
  effortBaseline: Baseline;
}

export type BestEffortCategory =
  | '1km'
  | '1mi'
  | '5km'
  | '10km'
  | '20km'
  | 'halfMarathon'
  | '40km'
  | 'marathon'
  | '100km';
export type PersonalBestCategory =
  BestEffortCategory | 'distance' | 'elevationGain';

export interface PersonalBestResult {
  workoutId: string;
  date: LocalDate;
  /** Metres for `distance` and `elevationGain`, otherwise seconds. */
  value: number;
}

export interface PersonalBest {
  sport: Sport;
  category: PersonalBestCategory;
  /** Null when the workout predates the tier's visible history. */
  result: PersonalBestResult | null;
}
