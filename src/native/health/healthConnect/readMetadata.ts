import type {Metadata} from 'react-native-health-connect';
import type {TimeInterval} from '../../../models/healthRecords';
import type {Clock} from '../../../services/system';
import type {RecordMetadata} from '../recordMetadata';

type ZoneOffset = {totalSeconds: number} | null;

/** The native module sends the zone offsets of every interval record, although the library's types omit most. */
export type StoreRecord = {metadata?: Metadata} & (
  | {time: string; zoneOffset?: ZoneOffset}
  | {
      startTime: string;
      endTime: string;
      startZoneOffset?: ZoneOffset;
      endZoneOffset?: ZoneOffset;
    }
);

export function parseInterval(interval: {
  startTime: string;
  endTime: string;
}): TimeInterval {
  return {
    startMs: Date.parse(interval.startTime),
    endMs: Date.parse(interval.endTime),
  };
}

export function getBoundary(
  record: StoreRecord,
  boundary: 'start' | 'end',
): {timeMs: number; zoneOffset?: ZoneOffset} {
  return 'time' in record
    ? {timeMs: Date.parse(record.time), zoneOffset: record.zoneOffset}
    : {
        timeMs: Date.parse(record[`${boundary}Time`]),
        zoneOffset: record[`${boundary}ZoneOffset`],
      };
}

/** The offset is the record's own at `offsetBoundary`, otherwise the phone's. */
export function readMetadata(
  record: StoreRecord,
  offsetBoundary: 'start' | 'end',
  clock: Clock,
): RecordMetadata {
  const {id, dataOrigin} = record.metadata ?? {};
  if (id === undefined || dataOrigin === undefined) {
    throw new Error(
      'Health Connect record lacks metadata.id or metadata.dataOrigin',
    );
  }
  const {timeMs, zoneOffset} = getBoundary(record, offsetBoundary);
  return {
    id,
    source: dataOrigin,
    utcOffsetMin: zoneOffset
      ? Math.round(zoneOffset.totalSeconds / 60)
      : clock.getUtcOffsetMin(timeMs),
  };
}
