import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../../hooks/useAppStore';
import {useFormatter} from '../../../hooks/useFormatter';
import {useSportBaseline} from '../../../hooks/useSportBaseline';
import {toText} from '../../../lib/format/quantity';
import {selectToday} from '../../../store/clock/clockSlice';
import {selectFeatureAccess} from '../../../store/entitlement/entitlementSelectors';
import {useListDailyMetricsQuery} from '../../../store/health/healthApi';
import type {LoopOptions} from './loopOptions';

/** Says where the loops start, or what their size comes from. */
export function usePlannerSubtitle(
  {sport, size, startPoi}: LoopOptions,
  targetDistanceM: number | null,
): string {
  const {t} = useTranslation(['map', 'pois']);
  const {formatDistance} = useFormatter();
  const today = useAppSelector(selectToday);
  const hasPrescription = useAppSelector(selectFeatureAccess).prescribedWorkout;
  const prescribedWorkout = useListDailyMetricsQuery({
    startDate: today,
    endDate: today,
  }).currentData?.[0]?.prescribedWorkout;
  const usualDistanceM = useSportBaseline(sport).distanceM;

  if (startPoi) {
    return t('planner.fromPoi', {
      name: startPoi.name ?? t(`pois:categories.${startPoi.category}`),
    });
  }
  if (size?.dimension === 'duration' && targetDistanceM !== null) {
    const isPrescribed =
      hasPrescription &&
      prescribedWorkout?.sport === sport &&
      prescribedWorkout.durationMin === size.value;
    return t(isPrescribed ? 'planner.prescribedSize' : 'planner.durationSize', {
      distance: toText(formatDistance(targetDistanceM)),
    });
  }
  return size === null && usualDistanceM !== null
    ? t(`planner.usualSize.${sport}`)
    : t('planner.fromUser');
}
