import range from 'lodash/range';
import {encodePolyline} from '../common/geometry/polyline';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../src/lib/time/durations';
import type {HealthRecords} from '../src/models/healthRecords';
import type {Route} from '../src/models/route';
import {syncHealth} from '../src/store/health/syncHealth';
import {openAppStore} from '../src/store/openAppStore';
import type {AppStore, StoreDependencies} from '../src/store/storeTypes';
import {createTestServices, TEST_NOW_MS} from './createTestServices';
import {FakeFiles} from './fakes/fakeFiles';
import {FakeHealthSource} from './fakes/fakeHealthSource';

export const RIVER_ROUTE: Route = {
  id: 'route-1',
  name: '<b>River</b> кофе ☕',
  routeType: 'drawn',
  sport: 'run',
  createdAtMs: 0,
  polyline: encodePolyline([
    {lat: 47, lon: 3},
    {lat: 47.01, lon: 3},
  ]),
  distanceM: 1112,
  elevationGainM: null,
  elevationProfileM: null,
  offRoadRatio: null,
  cyclewayRatio: null,
  maneuvers: [],
  pois: [],
};

export function getReadingTimeMs(dayAge: number): number {
  return TEST_NOW_MS - dayAge * DAY_MS - 3 * HOUR_MS;
}

/** For each age: a 7-hour night, a 128/82 reading at 08:00, and a 10-minute run northwards at 150 bpm with one lap mark. */
export function createExportRecords(dayAges: number[]): Partial<HealthRecords> {
  const days = dayAges.map(dayAge => ({
    timeMs: getReadingTimeMs(dayAge),
    metadata: {id: `day-${dayAge}`, source: 'oura', utcOffsetMin: 60},
  }));
  const offsetsS = range(0, 601, 5);
  return {
    sleepSamples: days.map(({timeMs, metadata}) => ({
      ...metadata,
      stage: 'core',
      startMs: timeMs - 8 * HOUR_MS,
      endMs: timeMs - HOUR_MS,
    })),
    bloodPressureReadings: days.map(({timeMs, metadata}) => ({
      ...metadata,
      timeMs,
      systolic: 128,
      diastolic: 82,
    })),
    heartRateSamples: days.flatMap(({timeMs, metadata}) =>
      offsetsS.map(offsetS => ({
        ...metadata,
        timeMs: timeMs + offsetS * 1000,
        bpm: 150,
      })),
    ),
    workouts: days.map(({timeMs, metadata}) => ({
      ...metadata,
      sport: 'run',
      startMs: timeMs,
      endMs: timeMs + 10 * MINUTE_MS,
      lapTimesMs: [timeMs + 4 * MINUTE_MS],
      track: offsetsS.map(offsetS => ({
        timeMs: timeMs + offsetS * 1000,
        lat: 47 + offsetS * 0.00003,
        lon: -3,
        elevationM: 120,
      })),
    })),
  };
}

export interface ExportFixture extends StoreDependencies {
  store: AppStore;
  files: FakeFiles;
  /** The content of the last shared file. */
  readSharedFile(): Buffer;
}

/** A store that has synced `records`. */
export async function openExportStore(
  records: Partial<HealthRecords> = {},
): Promise<ExportFixture> {
  const files = new FakeFiles();
  const store = await openAppStore(
    await createTestServices({
      files,
      healthSource: new FakeHealthSource(records),
    }),
  );
  await store.dispatch(syncHealth());
  const dependencies = store.dispatch((_, __, extra) => extra);
  return {
    ...dependencies,
    store,
    files,
    readSharedFile: () => Buffer.concat(files.sharedFiles.at(-1)!.chunks),
  };
}
