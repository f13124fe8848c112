import {BASELINE_WINDOW_DAY_COUNT} from './constants';

/** The values of the `dayCount` days that end on a given day. Days only move forward. */
export class RollingWindow {
  private readonly dayIndexes: number[] = [];
  private readonly values: number[] = [];
  private startIndex = 0;

  constructor(private readonly dayCount = BASELINE_WINDOW_DAY_COUNT) {}

  addValue(dayIndex: number, value: number): void {
    this.dayIndexes.push(dayIndex);
    this.values.push(value);
  }

  getLastDayIndex(): number {
    return this.dayIndexes[this.dayIndexes.length - 1];
  }

  countValues(dayIndex: number): number {
    while (this.dayIndexes[this.startIndex] <= dayIndex - this.dayCount) {
      this.startIndex++;
    }
    return this.values.length - this.startIndex;
  }

  /** Oldest first. */
  listValues(dayIndex: number): number[] {
    return this.values.slice(this.values.length - this.countValues(dayIndex));
  }
}

/** A rolling window for each series of one metric. */
export class SeriesWindows {
  private readonly windowsByKey = new Map<string, RollingWindow>();

  addValue(key: string, dayIndex: number, value: number): void {
    const window = this.windowsByKey.get(key) ?? new RollingWindow();
    window.addValue(dayIndex, value);
    this.windowsByKey.set(key, window);
  }

  countValues(key: string | null, dayIndex: number): number {
    return key === null
      ? 0
      : (this.windowsByKey.get(key)?.countValues(dayIndex) ?? 0);
  }

  listValues(key: string, dayIndex: number): number[] {
    return this.windowsByKey.get(key)?.listValues(dayIndex) ?? [];
  }

  /** The sample count of the fullest series. */
  getMaxCount(dayIndex: number): number {
    let maxCount = 0;
    this.windowsByKey.forEach(window => {
      maxCount = Math.max(maxCount, window.countValues(dayIndex));
    });
    return maxCount;
  }

  /** Among the series with the latest value, the one with most samples; then the first by key. */
  selectKey(dayIndex: number): string | null {
    let best = {key: '', lastDayIndex: -Infinity, count: 0};
    this.windowsByKey.forEach((window, key) => {
      const count = window.countValues(dayIndex);
      const lastDayIndex = window.getLastDayIndex();
      const order =
        lastDayIndex - best.lastDayIndex ||
        count - best.count ||
        (key < best.key ? 1 : -1);
      if (count > 0 && order > 0) {
        best = {key, lastDayIndex, count};
      }
    });
    return best.count > 0 ? best.key : null;
  }
}
