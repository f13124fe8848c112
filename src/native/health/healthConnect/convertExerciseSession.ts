import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import {
  ExerciseSegmentType,
  ExerciseType,
  type RecordResult,
} from 'react-native-health-connect';
import type {
  Sport,
  TimeInterval,
  TrackPoint,
  WorkoutRecord,
} from '../../../models/healthRecords';
import type {Clock} from '../../../services/system';
import {queryRecords} from './createStoreReader';
import {isReadGranted} from './permissions';
import {parseInterval, readMetadata} from './readMetadata';

type ExerciseSession = RecordResult<'ExerciseSession'>;
type RouteLocation = NonNullable<
  ExerciseSession['exerciseRoute']
>['route'][number];

const MAX_PAGE_SIZE = 5_000;

const SPORTS_BY_EXERCISE_TYPE: Partial<Record<number, Sport>> = {
  [ExerciseType.RUNNING]: 'run',
  [ExerciseType.RUNNING_TREADMILL]: 'run',
  [ExerciseType.WALKING]: 'walk',
  [ExerciseType.HIKING]: 'walk',
  [ExerciseType.BIKING]: 'ride',
  [ExerciseType.BIKING_STATIONARY]: 'ride',
  [ExerciseType.SWIMMING_POOL]: 'swim',
  [ExerciseType.SWIMMING_OPEN_WATER]: 'swim',
};

/** The library types these lengths as `{value, unit}`, but its native module sends `inMeters`, and 0 when absent. */
function readLengthM(length: object | undefined): number | null {
  return (length as {inMeters?: number} | undefined)?.inMeters || null;
}

export function convertRoute(
  locations: readonly RouteLocation[],
): TrackPoint[] {
  const points = locations.map(location => ({
    lat: location.latitude,
    lon: location.longitude,
    timeMs: Date.parse(location.time),
    elevationM: readLengthM(location.altitude),
  }));
  return sortBy(points, point => point.timeMs);
}

function getPoolLengthM({
  exerciseType,
  laps = [],
}: ExerciseSession): number | undefined {
  const lapLengthsM = new Set(laps.map(lap => readLengthM(lap.length)));
  const isUniformPoolSwim =
    exerciseType === ExerciseType.SWIMMING_POOL && lapLengthsM.size === 1;
  return (isUniformPoolSwim && [...lapLengthsM][0]) || undefined;
}

/** Reads only the workout's own app: the phone and the watch both record the same metres. */
async function readDistanceM(
  interval: TimeInterval,
  source: string,
): Promise<number | undefined> {
  let distanceM = 0;
  let pageToken: string | null = null;
  do {
    const page: {
      records: RecordResult<'Distance'>[];
      nextPageToken: string | null;
    } = await queryRecords('Distance', interval, pageToken, {
      pageSize: MAX_PAGE_SIZE,
      dataOriginFilter: [source],
    });
    distanceM += sumBy(page.records, record => {
      const {startMs, endMs} = parseInterval(record);
      const includedFraction =
        endMs > interval.endMs
          ? (interval.endMs - startMs) / (endMs - startMs)
          : 1;
      return record.distance.inMeters * includedFraction;
    });
    pageToken = page.nextPageToken;
  } while (pageToken !== null);
  return distanceM || undefined;
}

export async function convertExerciseSession(
  session: ExerciseSession,
  clock: Clock,
): Promise<WorkoutRecord[]> {
  const metadata = readMetadata(session, 'start', clock);
  const interval = parseInterval(session);
  const pauses = (session.segments ?? [])
    .filter(segment => segment.segmentType === ExerciseSegmentType.PAUSE)
    .map(parseInterval);
  const lapTimesMs = (session.laps ?? []).map(lap => Date.parse(lap.endTime));
  const track = convertRoute(session.exerciseRoute?.route ?? []);
  return [
    {
      ...metadata,
      ...interval,
      sport: SPORTS_BY_EXERCISE_TYPE[session.exerciseType] ?? 'other',
      distanceM: (await isReadGranted('Distance'))
        ? await readDistanceM(interval, metadata.source)
        : undefined,
      poolLengthM: getPoolLengthM(session),
      pauses: pauses.length > 0 ? pauses : undefined,
      lapTimesMs: lapTimesMs.length > 0 ? lapTimesMs : undefined,
      track: track.length > 0 ? track : undefined,
      // The library types this as a numeric enum, but its native module sends the name.
      isTrackConsentRequired:
        String(session.exerciseRoute?.type) === 'CONSENT_REQUIRED' || undefined,
    },
  ];
}
