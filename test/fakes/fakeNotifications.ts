import type {
  LocalNotification,
  Notifications,
  NotificationTarget,
} from '../../src/services/notifications';
import type {Unsubscribe} from '../../src/services/system';
import {Emitter} from './emitter';

export class FakeNotifications implements Notifications {
  readonly displayed: LocalNotification[] = [];
  readonly scheduled = new Map<string, LocalNotification & {timeMs: number}>();
  readonly presses = new Emitter<NotificationTarget>();

  async display(notification: LocalNotification): Promise<void> {
    this.displayed.push(notification);
  }

  async schedule(
    notification: LocalNotification,
    timeMs: number,
  ): Promise<void> {
    this.scheduled.set(notification.id, {...notification, timeMs});
  }

  async cancel(id: string): Promise<void> {
    this.scheduled.delete(id);
  }

  async cancelAll(): Promise<void> {
    this.scheduled.clear();
  }

  onPress(listener: (target: NotificationTarget) => void): Unsubscribe {
    return this.presses.subscribe(listener);
  }
}
