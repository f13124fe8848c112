import {BASELINE_WINDOW_DAY_COUNT} from './constants';

const INITIAL_CAPACITY = 64;

/** A binary search. Lodash's checks the type of each element, which is slow on Hermes. */
function findSortedIndex(
  sortedValues: readonly number[],
  value: number,
): number {
  let low = 0;
  let high = sortedValues.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sortedValues[middle] < value) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Shifts only the elements between the two values. `sortedValues` holds `oldValue`. */
function replaceValue(
  sortedValues: number[],
  oldValue: number,
  newValue: number,
): void {
  let index = findSortedIndex(sortedValues, oldValue);
  for (; sortedValues[index + 1] < newValue; index++) {
    sortedValues[index] = sortedValues[index + 1];
  }
  for (; index > 0 && sortedValues[index - 1] > newValue; index--) {
    sortedValues[index] = sortedValues[index - 1];
  }
  sortedValues[index] = newValue;
}

/**
 * The values of the `dayCount` days that end on a given day, reaching further
 * back to hold `minCount`. Days only move forward.
 */
export class RollingWindow {
  private readonly dayIndexes: number[] = [];
  // A typed array, because Hermes copies a slice of a plain one element by element.
  private values = new Float64Array(INITIAL_CAPACITY);
  private startIndex = 0;
  /** The values from `sortedStartIndex` on, ascending, as of the last `listSortedValues`. */
  private readonly sortedValues: number[] = [];
  private sortedStartIndex = 0;

  constructor(
    private readonly dayCount = BASELINE_WINDOW_DAY_COUNT,
    private readonly minCount = 0,
  ) {}

  addValue(dayIndex: number, value: number): void {
    const count = this.dayIndexes.length;
    if (count === this.values.length) {
      const values = new Float64Array(2 * count);
      values.set(this.values);
      this.values = values;
    }
    this.dayIndexes[count] = dayIndex;
    this.values[count] = value;
  }

  getLastDayIndex(): number {
    return this.dayIndexes[this.dayIndexes.length - 1];
  }

  countValues(dayIndex: number): number {
    const {dayIndexes} = this;
    const maxStartIndex = dayIndexes.length - this.minCount;
    while (
      this.startIndex < maxStartIndex &&
      dayIndexes[this.startIndex] <= dayIndex - this.dayCount
    ) {
      this.startIndex++;
    }
    return dayIndexes.length - this.startIndex;
  }

  /** Oldest first; a view that the caller must not change. */
  listValues(dayIndex: number): Float64Array {
    const endIndex = this.dayIndexes.length;
    return this.values.subarray(
      endIndex - this.countValues(dayIndex),
      endIndex,
    );
  }

  /** Ascending; the caller must not change it. Updating the last order is much cheaper than a sort. */
  listSortedValues(dayIndex: number): readonly number[] {
    const {sortedValues, values} = this;
    const count = this.countValues(dayIndex);
    const endIndex = this.startIndex + count;
    while (this.sortedStartIndex + sortedValues.length < endIndex) {
      const value = values[this.sortedStartIndex + sortedValues.length];
      if (this.sortedStartIndex < this.startIndex && sortedValues.length > 0) {
        replaceValue(sortedValues, values[this.sortedStartIndex++], value);
      } else {
        sortedValues.push(Infinity);
        replaceValue(sortedValues, Infinity, value);
      }
    }
    while (this.sortedStartIndex < this.startIndex) {
      replaceValue(sortedValues, values[this.sortedStartIndex++], Infinity);
      sortedValues.pop();
    }
    return sortedValues;
  }
}

/** A rolling window for each series of one metric. */
export class SeriesWindows {
  private readonly windowsByKey = new Map<string, RollingWindow>();

  addValue(key: string, dayIndex: number, value: number): void {
    let window = this.windowsByKey.get(key);
    if (!window) {
      window = new RollingWindow();
      this.windowsByKey.set(key, window);
    }
    window.addValue(dayIndex, value);
  }

  countValues(key: string | null, dayIndex: number): number {
    return key === null
      ? 0
      : (this.windowsByKey.get(key)?.countValues(dayIndex) ?? 0);
  }

  listValues(key: string, dayIndex: number): Float64Array {
    return (
      this.windowsByKey.get(key)?.listValues(dayIndex) ?? new Float64Array(0)
    );
  }

  listSortedValues(key: string, dayIndex: number): readonly number[] {
    return this.windowsByKey.get(key)?.listSortedValues(dayIndex) ?? [];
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
    let bestKey: string | null = null;
    let bestDayIndex = -Infinity;
    let bestCount = 0;
    this.windowsByKey.forEach((window, key) => {
      const count = window.countValues(dayIndex);
      const lastDayIndex = window.getLastDayIndex();
      const order =
        lastDayIndex - bestDayIndex ||
        count - bestCount ||
        (key < (bestKey ?? '') ? 1 : -1);
      if (count > 0 && order > 0) {
        bestKey = key;
        bestDayIndex = lastDayIndex;
        bestCount = count;
      }
    });
    return bestKey;
  }
}
