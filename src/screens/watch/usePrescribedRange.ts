import {useAppSelector} from '../../hooks/useAppStore';
import {useFormatter} from '../../hooks/useFormatter';
import {getTrailingRange} from '../../lib/time/localDate';
import {getPrescribedRange} from '../../lib/watch/targetRanges';
import type {TargetRange} from '../../lib/watch/watchMessage';
import {selectToday} from '../../store/clock/clockSlice';
import {useListDailyMetricsQuery} from '../../store/health/healthApi';

export function usePrescribedRange(): TargetRange | null {
  const {data: rows} = useListDailyMetricsQuery(
    getTrailingRange(useAppSelector(selectToday), 1),
  );
  return getPrescribedRange(useFormatter(), rows?.[0] ?? null);
}
