import {BackgroundTaskResult, registerTaskAsync} from 'expo-background-task';
import {defineTask} from 'expo-task-manager';
import {AppState} from 'react-native';
import type {Services} from '../services/services';
import {clockTicked, readClock} from '../store/clock/clockSlice';
import {syncHealth} from '../store/health/syncHealth';
import {waitForNotificationUpdates} from '../store/notifications/updateNotifications';
import {getAppStore} from '../store/openAppStore';
import {waitForCompanionUpdates} from '../store/widgets/companionQueue';
import {removeExpiredTemporaryFiles} from './files';
import {createHealthObserver} from './health/healthStore';

export const BACKGROUND_SYNC_TASK = 'healthSync';
/** A lower bound; the system decides when the task runs. */
const MINIMUM_INTERVAL_MIN = 30;

/** Syncs and sends what is due. The system may suspend the app as soon as this resolves. */
async function runBackgroundSync(
  services: Services,
): Promise<BackgroundTaskResult> {
  try {
    const store = await getAppStore(services);
    store.dispatch(clockTicked(readClock(services.clock)));
    if (store.getState().settings.isOnboardingComplete) {
      await store.dispatch(syncHealth());
      await store.dispatch(waitForNotificationUpdates());
      await store.dispatch(waitForCompanionUpdates());
    }
    await removeExpiredTemporaryFiles();
    return store.getState().healthSync.status === 'failed'
      ? BackgroundTaskResult.Failed
      : BackgroundTaskResult.Success;
  } catch (error) {
    services.crashReporter.record(error, 'backgroundSync');
    return BackgroundTaskResult.Failed;
  }
}

/** Call while the entry point loads: the system runs the task without mounting any component. */
export function registerBackgroundSync(services: Services): void {
  function recordFailure(error: unknown): void {
    services.crashReporter.record(error, 'registerBackgroundSync');
  }

  defineTask(BACKGROUND_SYNC_TASK, () => runBackgroundSync(services));
  registerTaskAsync(BACKGROUND_SYNC_TASK, {
    minimumInterval: MINIMUM_INTERVAL_MIN,
  }).catch(recordFailure);

  if (createHealthObserver) {
    const observeRequestedTypes = createHealthObserver(() =>
      runBackgroundSync(services),
    );
    observeRequestedTypes().catch(recordFailure);
    AppState.addEventListener('change', state => {
      if (state === 'background') {
        observeRequestedTypes().catch(recordFailure);
      }
    });
  }
}
