import {getSortedMedian} from '../scoring/baseline';
import {MINUTES_PER_DAY} from '../time/durations';

/** The shorter way around the clock between two minutes of the day. */
export function getClockDistanceMin(
  firstMinute: number,
  secondMinute: number,
): number {
  const distanceMin = Math.abs(firstMinute - secondMinute);
  return Math.min(distanceMin, MINUTES_PER_DAY - distanceMin);
}

/** The median around the clock, which is cut at its widest gap. `minutes` is ascending and not empty. */
export function getClockMedian(minutes: readonly number[]): number {
  const count = minutes.length;
  let widestGapMin = minutes[0] + MINUTES_PER_DAY - minutes[count - 1];
  // No other gap can be wider than one of half a day.
  if (widestGapMin >= MINUTES_PER_DAY / 2) {
    return getSortedMedian(minutes);
  }
  let cutIndex = 0;
  for (let index = 1; index < count; index++) {
    const gapMin = minutes[index] - minutes[index - 1];
    if (gapMin > widestGapMin) {
      widestGapMin = gapMin;
      cutIndex = index;
    }
  }
  const unwrappedMinutes = minutes.map((_, index) =>
    index + cutIndex < count
      ? minutes[index + cutIndex]
      : minutes[index + cutIndex - count] + MINUTES_PER_DAY,
  );
  return getSortedMedian(unwrappedMinutes) % MINUTES_PER_DAY;
}
