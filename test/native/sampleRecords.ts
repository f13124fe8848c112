import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../src/lib/time/durations';
import type {
  HealthRecords,
  HealthRecordType,
  HrvMethod,
  TimeInterval,
} from '../../src/models/healthRecords';
import type {HealthSource} from '../../src/services/healthSource';

export const SAMPLE_START_MS = Date.parse('2027-01-12T06:00:00Z');
export const SAMPLE_SOURCE = 'com.example.ring';
export const SAMPLE_INTERVAL: TimeInterval = {
  startMs: SAMPLE_START_MS - DAY_MS,
  endMs: SAMPLE_START_MS + DAY_MS,
};

/** One record of each type, all starting at `startMs`. */
export function createSampleRecords(
  startMs: number = SAMPLE_START_MS,
  method: HrvMethod = 'sdnn',
): HealthRecords {
  const getMetadata = (
    name: string,
  ): {id: string; source: string; utcOffsetMin: number} => ({
    id: `${name}-${startMs}`,
    source: SAMPLE_SOURCE,
    utcOffsetMin: 120,
  });
  const endMs = startMs + HOUR_MS;
  return {
    sleepSamples: [{...getMetadata('sleep'), stage: 'deep', startMs, endMs}],
    hrvSamples: [
      {...getMetadata('hrv'), method, timeMs: startMs, valueMs: 61.5},
    ],
    heartRateSamples: [{...getMetadata('heartRate'), timeMs: startMs, bpm: 72}],
    restingHeartRateSamples: [
      {...getMetadata('resting'), timeMs: startMs, bpm: 49},
    ],
    stepSamples: [{...getMetadata('steps'), startMs, endMs, count: 420}],
    bloodPressureReadings: [
      {
        ...getMetadata('pressure'),
        timeMs: startMs,
        systolic: 121,
        diastolic: 79,
      },
    ],
    workouts: [
      {
        ...getMetadata('workout'),
        sport: 'run',
        startMs,
        endMs,
        distanceM: 10_200,
        pauses: [
          {startMs: startMs + 10 * MINUTE_MS, endMs: startMs + 12 * MINUTE_MS},
        ],
        lapTimesMs: [startMs + 30 * MINUTE_MS],
        track: [
          {lat: 52.5, lon: 13.4, timeMs: startMs, elevationM: 34},
          {lat: 52.51, lon: 13.41, timeMs: endMs, elevationM: null},
        ],
      },
    ],
  };
}

export async function readAllRecords<Type extends HealthRecordType>(
  source: HealthSource,
  type: Type,
  interval: TimeInterval = SAMPLE_INTERVAL,
): Promise<HealthRecords[Type]> {
  let page = await source.readRecords(type, interval, null);
  const pages = [page];
  while (page.nextPageToken !== null) {
    page = await source.readRecords(type, interval, page.nextPageToken);
    pages.push(page);
  }
  return pages.map(({records}) => records).flat() as HealthRecords[Type];
}

export async function readAllChanges(
  source: HealthSource,
  type: HealthRecordType,
  cursor: string,
): Promise<{records: object[]; deletedIds: string[]; cursor: string}> {
  const page = await source.readChanges(type, cursor);
  if (page.isCursorExpired) {
    throw new Error(`Cursor of ${type} expired`);
  }
  const rest = page.hasMore
    ? await readAllChanges(source, type, page.cursor)
    : {records: [], deletedIds: [], cursor: page.cursor};
  return {
    records: [...page.records, ...rest.records],
    deletedIds: [...page.deletedIds, ...rest.deletedIds],
    cursor: rest.cursor,
  };
}
