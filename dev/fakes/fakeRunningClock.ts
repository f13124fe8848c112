import type {Clock} from '../../src/services/system';

/** Runs at real speed from a chosen time, in the browser's time zone. */
export class FakeRunningClock implements Clock {
  /** Overrides the browser's time zone. */
  fixedUtcOffsetMin: number | null = null;
  private offsetMs = 0;

  setNowMs(nowMs: number): void {
    this.offsetMs = nowMs - Date.now();
  }

  getNowMs(): number {
    return Date.now() + this.offsetMs;
  }

  getUtcOffsetMin(timeMs: number): number {
    return this.fixedUtcOffsetMin ?? -new Date(timeMs).getTimezoneOffset();
  }
}
