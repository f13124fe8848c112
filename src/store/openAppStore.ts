import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import {openDatabases} from '../db/openDatabases';
import {createDefaultSettings} from '../models/settings';
import type {Services} from '../services/services';
import {baseApi} from './baseApi';
import {readClock} from './clock/clockSlice';
import {addEntitlementListeners} from './entitlement/entitlementListeners';
import {restoreEntitlement} from './entitlement/entitlementSlice';
import {addGuidanceListeners} from './guidance/guidanceListeners';
import {restoreGuidance} from './guidance/guidancePersistence';
import {addHealthListeners} from './health/healthListeners';
import type {StartListening} from './listeners';
import {addNotificationListeners} from './notifications/notificationListeners';
import {rootReducer} from './rootReducer';
import {
  addRouteDraftListeners,
  restoreRouteDraft,
} from './routeDraft/routeDraftPersistence';
import {storedSettings} from './settings/settingsSlice';
import type {AppStore, StoreDependencies} from './storeTypes';
import {addWatchListeners} from './watch/watchListeners';
import {addWidgetListeners} from './widgets/widgetListeners';

/** Opens storage and restores the saved state. It reads nothing from the health store. */
export async function openAppStore(services: Services): Promise<AppStore> {
  const [databases, savedSettings] = await Promise.all([
    openDatabases(services.sqlDriver),
    storedSettings.read(services.keyValueStorage),
  ]);
  const settings =
    savedSettings ??
    createDefaultSettings(
      services.deviceInfo.usesMetricSystem ? 'metric' : 'imperial',
    );
  const dependencies: StoreDependencies = {services, databases};
  const listenerMiddleware = createListenerMiddleware({
    extra: dependencies,
    onError: error => services.crashReporter.record(error, 'storeListener'),
  });
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: {settings, clock: readClock(services.clock)},
    middleware: getDefaultMiddleware =>
      // Both development checks walk the whole state, tracks included, on every action.
      getDefaultMiddleware({
        thunk: {extraArgument: dependencies},
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware.middleware)
        .concat(baseApi.middleware),
  }) as AppStore;

  await Promise.all([
    store.dispatch(restoreEntitlement()),
    store.dispatch(restoreGuidance()),
    store.dispatch(restoreRouteDraft()),
  ]);

  const startListening = listenerMiddleware.startListening as StartListening;
  addEntitlementListeners(startListening);
  addGuidanceListeners(startListening);
  addHealthListeners(startListening);
  addNotificationListeners(startListening);
  addRouteDraftListeners(startListening);
  addWatchListeners(startListening, store, dependencies);
  addWidgetListeners(startListening);
  return store;
}

const storesByServices = new WeakMap<Services, Promise<AppStore>>();

/** The one store that the UI and background tasks share. A failed open is retried by the next call. */
export function getAppStore(services: Services): Promise<AppStore> {
  let store = storesByServices.get(services);
  if (!store) {
    store = openAppStore(services);
    storesByServices.set(services, store);
    store.catch(() => storesByServices.delete(services));
  }
  return store;
}
