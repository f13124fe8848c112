import {useFormatter} from '../../hooks/useFormatter';
import {getLocalDate} from '../../lib/time/localDate';
import type {BloodPressureRecord} from '../../models/healthRecords';
import {useDayLabel} from '../body/useDayLabel';

/** Such as "Today, 07:05". */
export function useReadingTimeLabel({
  timeMs,
  utcOffsetMin,
}: BloodPressureRecord): string {
  const getDayLabel = useDayLabel();
  const {formatTime} = useFormatter();
  return `${getDayLabel(getLocalDate(timeMs, utcOffsetMin))}, ${formatTime(timeMs, utcOffsetMin)}`;
}
