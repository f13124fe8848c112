import sortedIndex from 'lodash/sortedIndex';

/** Linear interpolation of `values` over ascending `keys`, clamped to both ends. On a run of equal keys, the first value. */
export function interpolateSeries(
  keys: ArrayLike<number>,
  values: ArrayLike<number>,
  key: number,
): number {
  const index = sortedIndex(keys, key);
  if (index === 0 || index === keys.length) {
    return values[Math.min(index, keys.length - 1)];
  }
  const fraction = (key - keys[index - 1]) / (keys[index] - keys[index - 1]);
  return values[index - 1] + fraction * (values[index] - values[index - 1]);
}
