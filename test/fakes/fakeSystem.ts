import type {KeyValueStorage} from '../../src/services/storage';
import type {
  Clock,
  Connectivity,
  PermissionName,
  Permissions,
  PermissionStatus,
  Unsubscribe,
} from '../../src/services/system';
import {Emitter} from './emitter';

export class FakeClock implements Clock {
  constructor(
    public nowMs: number,
    public utcOffsetMin: number = 0,
  ) {}

  getNowMs(): number {
    return this.nowMs;
  }

  getUtcOffsetMin(): number {
    return this.utcOffsetMin;
  }
}

export class FakeConnectivity implements Connectivity {
  private readonly changes = new Emitter<boolean>();

  constructor(private isConnected: boolean = true) {}

  async isOnline(): Promise<boolean> {
    return this.isConnected;
  }

  subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
    listener(this.isConnected);
    return this.changes.subscribe(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isConnected = isOnline;
    this.changes.emit(isOnline);
  }
}

export class FakePermissions implements Permissions {
  statuses: Record<PermissionName, PermissionStatus> = {
    location: 'granted',
    notifications: 'granted',
  };
  /** The user's answer to the next system prompt. */
  promptResult: PermissionStatus = 'granted';
  openSettingsCount = 0;

  async getStatus(name: PermissionName): Promise<PermissionStatus> {
    return this.statuses[name];
  }

  async request(name: PermissionName): Promise<PermissionStatus> {
    if (this.statuses[name] === 'denied') {
      this.statuses[name] = this.promptResult;
    }
    return this.statuses[name];
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount++;
  }
}

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.items.delete(key);
  }

  async clear(): Promise<void> {
    this.items.clear();
  }
}
