import {MINUTE_MS} from '../../lib/time/durations';
import type {LocalNotification} from '../../services/notifications';
import type {AppThunk} from '../storeTypes';

/** Time to get ready; it also absorbs the delay of an inexact alarm. */
export const SUNSET_REMINDER_LEAD_MIN = 15;
/** One id, so that a new reminder replaces the previous one. */
export const SUNSET_REMINDER_ID = 'sunsetDeparture';

export function getReminderTimeMs(departureMs: number): number {
  return departureMs - SUNSET_REMINDER_LEAD_MIN * MINUTE_MS;
}

export function scheduleSunsetReminder(
  text: Pick<LocalNotification, 'title' | 'body'>,
  departureMs: number,
): AppThunk<Promise<'scheduled' | 'denied' | 'failed'>> {
  return async (_dispatch, _getState, {services}) => {
    try {
      if ((await services.permissions.request('notifications')) !== 'granted') {
        return 'denied';
      }
      await services.notifications.schedule(
        {...text, id: SUNSET_REMINDER_ID, target: {screen: 'map'}},
        getReminderTimeMs(departureMs),
      );
      return 'scheduled';
    } catch (error) {
      services.crashReporter.record(error, 'scheduleSunsetReminder');
      return 'failed';
    }
  };
}

/** Resolves to false if the system refused. */
export function cancelSunsetReminder(): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, {services}) => {
    try {
      await services.notifications.cancel(SUNSET_REMINDER_ID);
      return true;
    } catch (error) {
      services.crashReporter.record(error, 'cancelSunsetReminder');
      return false;
    }
  };
}
