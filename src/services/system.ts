export type Unsubscribe = () => void;

export interface Clock {
  getNowMs(): number;
  /** The offset of the phone's current time zone at `timeMs`. */
  getUtcOffsetMin(timeMs: number): number;
}

export interface Connectivity {
  isOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface DeviceInfo {
  appVersion: string;
  osName: string;
  osVersion: string;
  usesMetricSystem: boolean;
  uses24HourClock: boolean;
}

export type PermissionName = 'location' | 'notifications';

/** `denied` can be requested; `blocked` changes only in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export interface CrashReporter {
  /** `context` is a constant identifier of the failed operation, such as `healthSync`. */
  record(error: unknown, context: string): void;
  /** Disabling also discards the records that are queued. */
  setEnabled(isEnabled: boolean): void;
}
