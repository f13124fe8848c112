import dayjs from 'dayjs';
import type {DateRange, LocalDate} from '../../models/localDate';

const DATE_PATTERNS = {
  /** Tuesday 12 January */
  full: 'dddd D MMMM',
  /** Tue 12 Jan */
  short: 'ddd D MMM',
  dayMonth: 'D MMM',
  dayLongMonth: 'D MMMM',
  dayMonthYear: 'D MMM YYYY',
  monthYear: 'MMMM YYYY',
  month: 'MMM',
  weekday: 'ddd',
};

export type DateStyle = keyof typeof DATE_PATTERNS;

export function formatDate(date: LocalDate, style: DateStyle): string {
  return dayjs(date).format(DATE_PATTERNS[style]);
}

export function formatDateRange({startDate, endDate}: DateRange): string {
  return `${formatDate(startDate, 'dayMonthYear')} – ${formatDate(endDate, 'dayMonthYear')}`;
}
