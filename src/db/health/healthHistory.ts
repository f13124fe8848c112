import type {RouteSport} from '../../../common/schemas/routing';
import type {SportBaseline} from '../../lib/loops/sportBaseline';
import type {DailyMetrics, DayDetail} from '../../models/dailyMetrics';
import type {BloodPressureRecord} from '../../models/healthRecords';
import type {DateRange, LocalDate} from '../../models/localDate';
import type {
  PersonalBest,
  WorkoutDetail,
  WorkoutSummary,
} from '../../models/workout';

export interface HistoryExtent {
  /** The earliest visible date that has data; null without any. */
  firstDate: LocalDate | null;
  /** True when records exist before the first visible date. */
  hasHiddenHistory: boolean;
}

/**
 * The read side of the health database. Every screen and export reads through
 * it, and it returns nothing dated before the tier's first visible date.
 */
export interface HealthHistory {
  getExtent(): Promise<HistoryExtent>;
  /** Oldest first. */
  listDailyMetrics(range: DateRange): Promise<DailyMetrics[]>;
  getDayDetail(date: LocalDate): Promise<DayDetail | null>;
  /** Newest first, without duplicates; the whole visible history when `range` is omitted. */
  listWorkoutSummaries(range?: DateRange): Promise<WorkoutSummary[]>;
  getWorkoutDetail(workoutId: string): Promise<WorkoutDetail | null>;
  /** Ranked on all history; a best before the first visible date has no result. */
  listPersonalBests(): Promise<PersonalBest[]>;
  /** Newest first. */
  listBloodPressureRecords(range?: DateRange): Promise<BloodPressureRecord[]>;
  /** The dates of the first and last visible readings; null without any. */
  getBloodPressureRange(): Promise<DateRange | null>;
  /** Medians of all history, as every baseline is. */
  getSportBaselines(
    today: LocalDate,
  ): Promise<Record<RouteSport, SportBaseline>>;
  listSleepSources(): Promise<string[]>;
}
