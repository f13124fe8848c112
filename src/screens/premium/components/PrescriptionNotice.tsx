import Info from 'lucide-react-native/icons/info';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {NoticeCard} from '../../../components/states/NoticeCard';
import {useAppSelector} from '../../../hooks/useAppStore';
import {findPrescriptionBlocker} from '../../../lib/entitlement/prescriptionBlocker';
import {
  MIN_BASELINE_DAY_COUNT,
  MIN_BASELINE_WORKOUT_COUNT,
} from '../../../lib/scoring/constants';
import {getTrailingRange} from '../../../lib/time/localDate';
import {selectToday} from '../../../store/clock/clockSlice';
import {useListDailyMetricsQuery} from '../../../store/health/healthApi';

const RECENT_DAY_COUNT = 14;

/** Warns before the purchase if the user's data cannot produce a prescribed workout. */
export function PrescriptionNotice(): ReactElement | null {
  const {t} = useTranslation('premium');
  const {data: recentDays} = useListDailyMetricsQuery(
    getTrailingRange(useAppSelector(selectToday), RECENT_DAY_COUNT),
  );
  const blocker = recentDays && findPrescriptionBlocker(recentDays);
  if (!blocker) {
    return null;
  }
  const isTemporary = blocker === 'learning' || blocker === 'fewWorkouts';
  return (
    <NoticeCard
      icon={Info}
      title={t(isTemporary ? 'blockers.notYet' : 'blockers.cannotWork')}
      body={t(`blockers.${blocker}`, {
        nightCount: MIN_BASELINE_DAY_COUNT,
        workoutCount: MIN_BASELINE_WORKOUT_COUNT,
      })}
    />
  );
}
