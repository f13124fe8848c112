import type {BaseSample} from '@kingstinct/react-native-healthkit';
import attempt from 'lodash/attempt';
import memoize from 'lodash/memoize';
import {
  APPLE_WATCH_SOURCE,
  IPHONE_SOURCE,
} from '../../../lib/sources/getSourceName';
import {MINUTE_MS} from '../../../lib/time/durations';
import type {Clock} from '../../../services/system';
import type {RecordMetadata} from '../recordMetadata';

/** Each paired device has its own bundle id, `com.apple.health.<UUID>`; a replacement watch must continue the baseline. */
function getSource({sourceRevision, device}: BaseSample): string {
  const {bundleIdentifier} = sourceRevision.source;
  if (!bundleIdentifier.startsWith('com.apple.')) {
    return bundleIdentifier;
  }
  if (
    sourceRevision.productType?.startsWith('Watch') ||
    device?.model === 'Watch'
  ) {
    return APPLE_WATCH_SOURCE;
  }
  return bundleIdentifier.startsWith('com.apple.health.')
    ? IPHONE_SOURCE
    : bundleIdentifier;
}

/** Returns a RangeError for a `timeZone` that is not an IANA name. */
const getWallClockFormat = memoize((timeZone: string) =>
  attempt(
    () =>
      new Intl.DateTimeFormat('en-US', {
        timeZone,
        hour12: false,
        year: 'numeric',
        month: 'numeric',
        day: 'numeric',
        hour: 'numeric',
        minute: 'numeric',
      }),
  ),
);

function getZoneOffsetMin(timeZone: string, date: Date): number | null {
  const wallClockFormat = getWallClockFormat(timeZone);
  if (wallClockFormat instanceof Error) {
    return null;
  }
  const [month, day, year, hour, minute] = wallClockFormat
    .format(date)
    .split(/\D+/)
    .map(Number);
  // With `hour12: false`, the hour after midnight is written as 24.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClockMs / MINUTE_MS - Math.floor(date.getTime() / MINUTE_MS);
}

/** The offset is that of the sample's own time zone at `offsetDate`, otherwise the phone's. */
export function readMetadata(
  sample: BaseSample,
  offsetDate: Date,
  clock: Clock,
): RecordMetadata {
  const timeZone = sample.metadata.HKTimeZone;
  const ownOffsetMin =
    typeof timeZone === 'string'
      ? getZoneOffsetMin(timeZone, offsetDate)
      : null;
  return {
    id: sample.uuid,
    source: getSource(sample),
    utcOffsetMin: ownOffsetMin ?? clock.getUtcOffsetMin(offsetDate.getTime()),
  };
}
