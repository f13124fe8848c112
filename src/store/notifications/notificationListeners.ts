import type {Services} from '../../services/services';
import {appActivated} from '../appLifecycle';
import {healthSyncSucceeded} from '../health/healthSyncSlice';
import type {StartListening} from '../listeners';
import {updateNotifications} from './updateNotifications';

async function connectPushChannel({
  crashReporter,
  notifications,
  pushChannel,
}: Services): Promise<void> {
  pushChannel.onMessage(({title, body}) => {
    notifications
      .display({id: 'push', title, body, target: {screen: 'today'}})
      .catch(error => crashReporter.record(error, 'displayPushMessage'));
  });
  try {
    await pushChannel.register();
  } catch (error) {
    crashReporter.record(error, 'registerPushChannel');
  }
}

export function addNotificationListeners(startListening: StartListening): void {
  startListening({
    actionCreator: healthSyncSucceeded,
    effect: (action, api) => api.dispatch(updateNotifications(action.payload)),
  });

  startListening({
    predicate: (_, {settings}, {settings: previousSettings}) =>
      settings.notifications !== previousSettings.notifications ||
      settings.unitSystem !== previousSettings.unitSystem,
    effect: (_, api) => api.dispatch(updateNotifications()),
  });

  startListening({
    actionCreator: appActivated,
    effect: (_, api) => {
      api.unsubscribe();
      return connectPushChannel(api.extra.services);
    },
  });

  // The saved switch is preloaded state, so it is applied on the first action, in the foreground or the background.
  let appliedIsDiagnosticsEnabled: boolean | null = null;
  startListening({
    predicate: (_, {settings}) =>
      settings.isDiagnosticsEnabled !== appliedIsDiagnosticsEnabled,
    effect: (_, api) => {
      appliedIsDiagnosticsEnabled =
        api.getState().settings.isDiagnosticsEnabled;
      api.extra.services.crashReporter.setEnabled(appliedIsDiagnosticsEnabled);
    },
  });
}
