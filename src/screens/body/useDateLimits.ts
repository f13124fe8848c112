import {useAppSelector} from '../../hooks/useAppStore';
import type {DateRange} from '../../models/localDate';
import {selectToday} from '../../store/clock/clockSlice';
import {useGetHistoryExtentQuery} from '../../store/health/healthApi';

/** From the first visible date with data up to today; only today while there is none. */
export function useDateLimits(): DateRange {
  const today = useAppSelector(selectToday);
  const firstDate = useGetHistoryExtentQuery().data?.firstDate ?? today;
  return {startDate: firstDate < today ? firstDate : today, endDate: today};
}
