import {z} from 'zod';
import {defineStoredValue} from '../../db/storedValue';
import {MINUTE_MS} from '../../lib/time/durations';
import type {LocalNotification} from '../../services/notifications';
import {baseApi} from '../baseApi';
import {createQueryFn} from '../createQueryFn';
import type {AppThunk} from '../storeTypes';

/** Time to get ready; it also absorbs the delay of an inexact alarm. */
export const SUNSET_REMINDER_LEAD_MIN = 15;
/** One id, so that a new reminder replaces the previous one. */
export const SUNSET_REMINDER_ID = 'sunsetDeparture';

const storedDepartureMs = defineStoredValue(
  'notifications.sunsetDeparture',
  1,
  z.number(),
);

const reminderApi = baseApi
  .enhanceEndpoints({addTagTypes: ['SunsetReminder']})
  .injectEndpoints({
    endpoints: build => ({
      /** Null while no reminder is set. */
      getReminderDepartureMs: build.query<number | null, void>({
        queryFn: createQueryFn((_, {services}) =>
          storedDepartureMs.read(services.keyValueStorage),
        ),
        providesTags: ['SunsetReminder'],
      }),
    }),
  });

export const {useGetReminderDepartureMsQuery} = reminderApi;

export function getReminderTimeMs(departureMs: number): number {
  return departureMs - SUNSET_REMINDER_LEAD_MIN * MINUTE_MS;
}

export function scheduleSunsetReminder(
  text: Pick<LocalNotification, 'title' | 'body'>,
  departureMs: number,
): AppThunk<Promise<'scheduled' | 'denied' | 'failed'>> {
  return async (dispatch, _getState, {services}) => {
    try {
      if ((await services.permissions.request('notifications')) !== 'granted') {
        return 'denied';
      }
      await services.notifications.schedule(
        {...text, id: SUNSET_REMINDER_ID, target: {screen: 'map'}},
        getReminderTimeMs(departureMs),
      );
      await storedDepartureMs.write(services.keyValueStorage, departureMs);
      dispatch(reminderApi.util.invalidateTags(['SunsetReminder']));
      return 'scheduled';
    } catch (error) {
      services.crashReporter.record(error, 'scheduleSunsetReminder');
      return 'failed';
    }
  };
}

/** Resolves to false if the system refused. */
export function cancelSunsetReminder(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, {services}) => {
    try {
      await services.notifications.cancel(SUNSET_REMINDER_ID);
      await storedDepartureMs.remove(services.keyValueStorage);
      dispatch(reminderApi.util.invalidateTags(['SunsetReminder']));
      return true;
    } catch (error) {
      services.crashReporter.record(error, 'cancelSunsetReminder');
      return false;
    }
  };
}
