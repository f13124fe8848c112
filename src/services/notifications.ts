import type {Unsubscribe} from './system';

/** The screen that a tap on a notification opens. */
export type NotificationTarget =
  | {screen: 'today'}
  | {screen: 'sleep'}
  | {screen: 'map'}
  | {screen: 'workout'; workoutId: string};

export interface LocalNotification {
  /** A notification replaces an earlier one that has the same id. */
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface Notifications {
  display(notification: LocalNotification): Promise<void>;
  schedule(notification: LocalNotification, timeMs: number): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Also delivers the tap that launched the app. */
  onPress(listener: (target: NotificationTarget) => void): Unsubscribe;
}

export interface PushMessage {
  title: string;
  body: string;
}

export interface PushChannel {
  register(): Promise<void>;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
}
