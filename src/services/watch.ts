import type {WatchMessage} from '../lib/watch/watchMessage';
import type {Unsubscribe} from './system';

/** `reachable` means that the watch app is on screen or recording a workout. */
export type WatchStatus =
  'notPaired' | 'notInstalled' | 'unreachable' | 'reachable';

export interface Watch {
  /** False on a platform that has no watch app. */
  isSupported: boolean;
  getStatus(): Promise<WatchStatus>;
  /** Calls `listener` whenever the status may have changed. */
  subscribe(listener: () => void): Unsubscribe;
  /** Replaces the one message that the system delivers when it next can, even after this app has quit. */
  queueMessage(message: WatchMessage): void;
  /** Resolves once the watch has `message` or it is lost; a lost message is not retried. */
  sendMessage(message: WatchMessage): Promise<void>;
}
