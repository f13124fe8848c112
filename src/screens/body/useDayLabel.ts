import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../hooks/useAppStore';
import {formatDate} from '../../lib/format/formatDate';
import {addDays} from '../../lib/time/localDate';
import type {LocalDate} from '../../models/localDate';
import {selectToday} from '../../store/clock/clockSlice';

/** A date this far back could be confused with the same date of another year. */
const MAX_YEARLESS_AGE_DAY_COUNT = 300;

/** Returns a function that names a date as Today, Yesterday or by its calendar date. */
export function useDayLabel(): (date: LocalDate) => string {
  const {t} = useTranslation();
  const today = useAppSelector(selectToday);
  return date => {
    if (date === today) {
      return t('dates.today');
    }
    if (date === addDays(today, -1)) {
      return t('dates.yesterday');
    }
    return formatDate(
      date,
      date < addDays(today, -MAX_YEARLESS_AGE_DAY_COUNT)
        ? 'dayMonthYear'
        : 'short',
    );
  };
}
