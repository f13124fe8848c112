import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/ToastHost';
import {useAppDispatch} from '../../hooks/useAppStore';
import type {LocalNotification} from '../../services/notifications';
import {useServices} from '../../services/ServicesContext';
import {
  cancelSunsetReminder,
  scheduleSunsetReminder,
  useGetReminderDepartureMsQuery,
} from '../../store/loops/sunsetReminder';

interface SunsetReminder {
  status: 'unset' | 'scheduled' | 'denied';
  /** Sets the reminder, cancels it or opens the system settings, according to `status`. */
  handlePress: () => Promise<void>;
}

export function useSunsetReminder(
  text: Pick<LocalNotification, 'title' | 'body'>,
  departureMs: number,
  onScheduled: () => void,
): SunsetReminder {
  const {t} = useTranslation('routes');
  const dispatch = useAppDispatch();
  const {permissions} = useServices();
  const {data: scheduledDepartureMs} = useGetReminderDepartureMsQuery();
  const [isDenied, setIsDenied] = useState(false);

  async function scheduleReminder(): Promise<void> {
    const result = await dispatch(scheduleSunsetReminder(text, departureMs));
    setIsDenied(result === 'denied');
    if (result === 'scheduled') {
      onScheduled();
    } else if (result === 'failed') {
      showToast('error', t('sunset.reminderFailed'));
    }
  }

  async function cancelReminder(): Promise<void> {
    if (!(await dispatch(cancelSunsetReminder()))) {
      showToast('error', t('sunset.reminderFailed'));
    }
  }

  function openSettings(): Promise<void> {
    setIsDenied(false);
    return permissions.openSettings();
  }

  if (isDenied) {
    return {status: 'denied', handlePress: openSettings};
  }
  return scheduledDepartureMs === departureMs
    ? {status: 'scheduled', handlePress: cancelReminder}
    : {status: 'unset', handlePress: scheduleReminder};
}
