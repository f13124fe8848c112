import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {BackgroundNotice} from '../../services/location';

const NOTIFICATION_ID = 'guidance';

/** Call once from the entry point: Android starts the service outside any component. */
export function registerGuidanceService(): void {
  if (Platform.OS === 'android') {
    // The service runs until `stopForegroundService`, so its task never settles.
    notifee.registerForegroundService(() => new Promise(() => {}));
  }
}

/** Android allows this only while the app is visible and holds the location permission. */
export async function startGuidanceService({
  channelName,
  title,
  body,
}: BackgroundNotice): Promise<void> {
  if (Platform.OS !== 'android') {
    return;
  }
  const channelId = await notifee.createChannel({
    id: NOTIFICATION_ID,
    name: channelName,
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    title,
    body,
    android: {
      channelId,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
      ],
      ongoing: true,
      autoCancel: false,
      smallIcon: 'ic_notification',
      pressAction: {id: 'default'},
    },
  });
}

export async function stopGuidanceService(): Promise<void> {
  if (Platform.OS === 'android') {
    await notifee.stopForegroundService();
  }
}
