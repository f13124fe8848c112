import notifee, {
  AndroidImportance,
  AndroidVisibility,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import once from 'lodash/once';
import {Platform} from 'react-native';
import {z} from 'zod';
import {i18n} from '../i18n';
import type {
  LocalNotification,
  Notifications,
  NotificationTarget,
  PushChannel,
} from '../services/notifications';
import type {CrashReporter} from '../services/system';

const targetSchema: z.ZodType<NotificationTarget> = z.union([
  z.object({screen: z.enum(['today', 'sleep', 'map'])}),
  z.object({screen: z.literal('workout'), workoutId: z.string()}),
]);

/** One Android channel for each screen, so that the system settings can silence each kind. */
async function toNotifeeNotification({
  id,
  title,
  body,
  target,
}: LocalNotification): Promise<Notification> {
  const channelId = await notifee.createChannel({
    id: target.screen,
    name: i18n.t(`notifications:channels.${target.screen}`),
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  });
  return {
    id,
    title,
    body,
    data: {...target},
    android: {
      channelId,
      smallIcon: 'ic_notification',
      visibility: AndroidVisibility.PRIVATE,
      pressAction: {id: 'default'},
    },
    ios: {sound: 'default'},
  };
}

/** Call while the entry point loads: notifee needs its background handler before any component mounts. */
export function createNotifications(
  crashReporter: CrashReporter,
): Notifications {
  const listeners = new Set<(target: NotificationTarget) => void>();
  /** A tap that arrived before the navigator subscribed. */
  let pendingTarget: NotificationTarget | undefined;

  function deliverTarget(target: NotificationTarget | undefined): void {
    if (target) {
      pendingTarget = listeners.size === 0 ? target : undefined;
      listeners.forEach(listener => listener(target));
    }
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      deliverTarget(targetSchema.safeParse(detail.notification?.data).data);
    }
  }

  /** iOS reports the launching tap as an event; Android may report it only here. */
  const deliverLaunchTarget = once(async () => {
    if (Platform.OS === 'android' && !pendingTarget) {
      const launch = await notifee.getInitialNotification();
      deliverTarget(targetSchema.safeParse(launch?.notification.data).data);
    }
  });

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  async function display(notification: LocalNotification): Promise<void> {
    await notifee.displayNotification(
      await toNotifeeNotification(notification),
    );
  }

  return {
    display,
    async schedule(notification, timeMs) {
      const notifeeNotification = await toNotifeeNotification(notification);
      // The library refuses a time that has passed.
      if (timeMs <= Date.now()) {
        return display(notification);
      }
      // Without `alarmManager`, Android uses WorkManager, which needs no exact-alarm permission.
      await notifee.createTriggerNotification(notifeeNotification, {
        type: TriggerType.TIMESTAMP,
        timestamp: timeMs,
      });
    },
    cancel: id => notifee.cancelTriggerNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    onPress(listener) {
      listeners.add(listener);
      deliverLaunchTarget().catch(error =>
        crashReporter.record(error, 'getInitialNotification'),
      );
      deliverTarget(pendingTarget);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

/** The app has no push vendor and no identity to address. This channel contacts no one and delivers nothing. */
export const localOnlyPushChannel: PushChannel = {
  register: async () => {},
  onMessage: () => () => {},
};
