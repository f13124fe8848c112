import {getCumulativeDistancesM} from '../../../common/geometry/distance';
import {
  fillMissingElevationsM,
  getCumulativeGainsM,
  smoothElevationsM,
} from '../../../common/geometry/elevation';
import type {
  TimeInterval,
  TrackPoint,
  WorkoutRecord,
} from '../../models/healthRecords';
import {correctGpsJumps} from './correctGpsJumps';
import {findStops, getMovingTimesS, normalizePauses} from './movingTime';
import {SPEED_LIMITS_BY_SPORT} from './speedLimits';

/** A shorter track is the drift of an indoor workout. */
const MIN_TRACK_LENGTH_M = 50;
/** A longer track is thinned towards this many points, which bounds the work for each workout. */
const TARGET_POINT_COUNT = 4_000;
/** Keeps every fifth point at 1 Hz; wider spacing would cut corners. */
const MAX_THINNING_INTERVAL_MS = 4_500;
/** A track within this ratio of the device's distance is scaled to match it. */
export const TRACK_DISTANCE_TOLERANCE_RATIO = 0.1;

/** A cleaned track. All arrays have the same length, at least 2. */
export interface TrackSeries {
  points: TrackPoint[];
  timesMs: Float64Array;
  movingTimesS: Float64Array;
  distancesM: Float64Array;
  /** Smoothed; null, like `gainsM`, for a track without elevation. */
  elevationsM: Float64Array | null;
  gainsM: Float64Array | null;
}

export interface WorkoutTimeline {
  /** Recorded pauses and detected stops, sorted and disjoint. */
  pauses: TimeInterval[];
  movingDurationS: number;
  distanceM: number | null;
  track: TrackSeries | null;
}

/** Receivers without a fix report latitude and longitude 0. */
function hasValidPosition({lat, lon}: TrackPoint): boolean {
  return (
    Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0)
  );
}

/** The valid points inside the workout, strictly ascending in time and thinned if there are many. */
function selectPoints({
  track = [],
  startMs,
  endMs,
}: WorkoutRecord): TrackPoint[] {
  const isSorted = track.every(
    (point, index) => index === 0 || point.timeMs >= track[index - 1].timeMs,
  );
  const sortedPoints = isSorted
    ? track
    : [...track].sort((a, b) => a.timeMs - b.timeMs);
  const intervalMs =
    track.length > TARGET_POINT_COUNT
      ? Math.min(
          (endMs - startMs) / TARGET_POINT_COUNT,
          MAX_THINNING_INTERVAL_MS,
        )
      : 0;
  let previousMs = -Infinity;
  return sortedPoints.filter((point, index) => {
    const minimumGapMs = index === track.length - 1 ? 0 : intervalMs;
    const isSelected =
      point.timeMs - previousMs > minimumGapMs &&
      point.timeMs >= startMs &&
      point.timeMs <= endMs &&
      hasValidPosition(point);
    if (isSelected) {
      previousMs = point.timeMs;
    }
    return isSelected;
  });
}

function getTimesMs(points: readonly TrackPoint[]): Float64Array {
  return new Float64Array(points.map(point => point.timeMs));
}

/** Prefers the device's distance, which the user saw, unless it includes the jumps that the track lost. */
function chooseDistanceM(
  recordedM: number | null,
  rawM: number,
  correctedM: number,
): number {
  if (recordedM === null) {
    return correctedM;
  }
  const hasJumps = rawM > correctedM * 1.01;
  return hasJumps &&
    Math.abs(recordedM - rawM) < Math.abs(recordedM - correctedM)
    ? correctedM
    : recordedM;
}

function createTrackSeries(
  points: TrackPoint[],
  timesMs: Float64Array,
  movingTimesS: Float64Array,
  distancesM: Float64Array,
): TrackSeries {
  const filledM = fillMissingElevationsM(
    distancesM,
    points.map(point => point.elevationM),
  );
  const elevationsM = filledM && smoothElevationsM(distancesM, filledM);
  return {
    points,
    timesMs,
    movingTimesS,
    distancesM,
    elevationsM,
    gainsM: elevationsM && getCumulativeGainsM(elevationsM),
  };
}

function createTimeline(
  record: WorkoutRecord,
  stops: TimeInterval[],
  distanceM: number | null,
): WorkoutTimeline {
  const pauses = normalizePauses(record, [...(record.pauses ?? []), ...stops]);
  const [movingDurationS] = getMovingTimesS(
    [record.endMs],
    record.startMs,
    pauses,
  );
  return {pauses, movingDurationS, distanceM, track: null};
}

/** Removes pauses, stops and GPS jumps from `record`. Every workout statistic derives from the result. */
export function buildWorkoutTimeline(record: WorkoutRecord): WorkoutTimeline {
  const recordedM =
    record.distanceM && record.distanceM > 0 ? record.distanceM : null;
  const points = selectPoints(record);
  const rawDistancesM = getCumulativeDistancesM(points);
  const rawM = rawDistancesM[points.length - 1] ?? 0;
  if (rawM < MIN_TRACK_LENGTH_M) {
    return createTimeline(record, [], recordedM);
  }

  // A track much shorter than the device's distance stood still because reception failed.
  const isTrackComplete =
    rawM >= (recordedM ?? 0) * (1 - TRACK_DISTANCE_TOLERANCE_RATIO);
  const timeline = createTimeline(
    record,
    isTrackComplete ? findStops(points) : [],
    recordedM,
  );
  const timesMs = getTimesMs(points);
  const movingTimesS = getMovingTimesS(
    timesMs,
    record.startMs,
    timeline.pauses,
  );
  const {distancesM, outlierFlags} = correctGpsJumps(
    points,
    rawDistancesM,
    movingTimesS,
    SPEED_LIMITS_BY_SPORT[record.sport],
  );
  const firstIndex = outlierFlags.indexOf(0);
  const offsetM = distancesM[firstIndex];
  const correctedM = distancesM[points.length - 1] - offsetM;
  if (correctedM < MIN_TRACK_LENGTH_M) {
    return createTimeline(record, [], recordedM);
  }

  const distanceM = chooseDistanceM(recordedM, rawM, correctedM);
  const ratio = distanceM / correctedM;
  const scale =
    Math.abs(ratio - 1) <= TRACK_DISTANCE_TOLERANCE_RATIO ? ratio : 1;
  const scaledDistancesM = distancesM.map(value => (value - offsetM) * scale);
  const isInlier = (_: unknown, index: number): boolean =>
    outlierFlags[index] === 0;
  const track = outlierFlags.includes(1)
    ? createTrackSeries(
        points.filter(isInlier),
        timesMs.filter(isInlier),
        movingTimesS.filter(isInlier),
        scaledDistancesM.filter(isInlier),
      )
    : createTrackSeries(points, timesMs, movingTimesS, scaledDistancesM);
  return {...timeline, distanceM, track};
}
