import type {TimeInterval} from '../../models/healthRecords';

export function getDurationMs({startMs, endMs}: TimeInterval): number {
  return endMs - startMs;
}

/** Zero or less when the intervals are apart. */
export function getOverlapMs(
  first: TimeInterval,
  second: TimeInterval,
): number {
  return (
    Math.min(first.endMs, second.endMs) -
    Math.max(first.startMs, second.startMs)
  );
}
