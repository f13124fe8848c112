/** A calendar date as `YYYY-MM-DD`. String order is date order. */
export type LocalDate = string;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}
