import {
  watchMessageSchema,
  type WatchMessage,
} from '../../src/lib/watch/watchMessage';
import type {Unsubscribe} from '../../src/services/system';
import type {Watch, WatchStatus} from '../../src/services/watch';
import {Emitter} from './emitter';

function transmit(message: WatchMessage): WatchMessage {
  return watchMessageSchema.parse(JSON.parse(JSON.stringify(message)));
}

export class FakeWatch implements Watch {
  isSupported = true;
  queuedMessage: WatchMessage | null = null;
  readonly sentMessages: WatchMessage[] = [];
  private readonly changes = new Emitter<void>();

  constructor(private status: WatchStatus = 'notPaired') {}

  setStatus(status: WatchStatus): void {
    this.status = status;
    this.changes.emit();
  }

  async getStatus(): Promise<WatchStatus> {
    return this.status;
  }

  subscribe(listener: () => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  queueMessage(message: WatchMessage): void {
    this.queuedMessage = transmit(message);
  }

  async sendMessage(message: WatchMessage): Promise<void> {
    if (this.status === 'reachable') {
      this.sentMessages.push(transmit(message));
    }
  }
}
