import type {DailyMetrics} from '../../models/dailyMetrics';
import type {LocalDate} from '../../models/localDate';

export const BODY_SECTIONS = ['sleep', 'stress', 'bloodPressure'] as const;
export type BodySection = (typeof BODY_SECTIONS)[number];

/** The sections that show one date. */
export type DailySection = Exclude<BodySection, 'bloodPressure'>;

export const HAS_SECTION_DATA: Record<
  DailySection,
  (day: DailyMetrics) => boolean
> = {
  sleep: day => day.night !== null,
  stress: day => day.stress !== null,
};

export interface DailySectionProps {
  /** Undefined for a date outside the scored history. */
  day: DailyMetrics | undefined;
  /** The baseline window around `day`, oldest first. */
  days: readonly DailyMetrics[];
  /** The latest earlier date of `days` that has this section's data. */
  previousDate: LocalDate | undefined;
  onSelectDate: (date: LocalDate) => void;
}
