import type {WorkoutRecord} from '../../models/healthRecords';
import {getAverageBpm, type HeartRateSeries} from './heartRateSeries';
import {getMovingTimesS} from './movingTime';
import {interpolateSeries} from './sortedSeries';
import type {TrackSeries, WorkoutTimeline} from './workoutTimeline';

/** A shorter remainder joins the split before it. */
const MIN_SPLIT_M = 100;
/** A split that is short by no more than this counts as whole. */
const SPLIT_TOLERANCE_M = 10;
/** A shorter remainder after the last lap mark is the time taken to stop the watch. */
const MIN_FINAL_LAP_S = 10;
const MIN_BAR_RATIO = 0.12;

/** A split, a lap or a pool length. */
export interface Segment {
  /** Moving time since the start of the workout. */
  startS: number;
  durationS: number;
  /** Null, like `distanceM`, for a lap without a track. */
  startM: number | null;
  distanceM: number | null;
  speedMps: number | null;
  averageBpm: number | null;
  elevationChangeM: number | null;
}

interface Boundary {
  timeS: number;
  distanceM: number | null;
}

function createSegments(
  boundaries: Boundary[],
  track: TrackSeries | null,
  heartRate: HeartRateSeries,
): Segment[] {
  const getElevationM = ({distanceM}: Boundary): number | null =>
    track?.elevationsM && distanceM !== null
      ? interpolateSeries(track.distancesM, track.elevationsM, distanceM)
      : null;
  const subtract = (end: number | null, start: number | null): number | null =>
    end === null || start === null ? null : end - start;

  return boundaries.slice(1).map((end, index) => {
    const start = boundaries[index];
    const durationS = end.timeS - start.timeS;
    const distanceM = subtract(end.distanceM, start.distanceM);
    return {
      startS: start.timeS,
      durationS,
      startM: start.distanceM,
      distanceM,
      speedMps: distanceM && durationS > 0 ? distanceM / durationS : null,
      averageBpm: getAverageBpm(heartRate, start.timeS, end.timeS),
      elevationChangeM: subtract(getElevationM(end), getElevationM(start)),
    };
  });
}

/** Cuts the track every `splitM`; the last split holds the remainder. */
export function getSplits(
  track: TrackSeries,
  heartRate: HeartRateSeries,
  splitM: number,
): Segment[] {
  const lengthM = track.distancesM[track.distancesM.length - 1];
  const splitCount = Math.max(1, Math.ceil((lengthM - MIN_SPLIT_M) / splitM));
  const boundaries = Array.from({length: splitCount}, (_, index) => ({
    distanceM: index * splitM,
    timeS: interpolateSeries(
      track.distancesM,
      track.movingTimesS,
      index * splitM,
    ),
  }));
  const finish = {
    distanceM: lengthM,
    timeS: track.movingTimesS[track.movingTimesS.length - 1],
  };
  return createSegments([...boundaries, finish], track, heartRate);
}

/** The laps that the user marked or, in a pool, the lengths. Empty without lap marks. */
export function getLaps(
  record: WorkoutRecord,
  {pauses, movingDurationS, track}: WorkoutTimeline,
  heartRate: HeartRateSeries,
): Segment[] {
  const {lapTimesMs = [], poolLengthM, startMs, endMs} = record;
  const marksMs = lapTimesMs
    .filter(timeMs => timeMs > startMs && timeMs <= endMs)
    .sort((a, b) => a - b);
  const timesS = [
    ...new Set([0, ...getMovingTimesS(marksMs, startMs, pauses)]),
  ];
  if (timesS.length === 1) {
    return [];
  }
  if (poolLengthM) {
    return createSegments(
      timesS.map((timeS, index) => ({timeS, distanceM: index * poolLengthM})),
      null,
      heartRate,
    );
  }
  if (movingDurationS - timesS[timesS.length - 1] >= MIN_FINAL_LAP_S) {
    timesS.push(movingDurationS);
  }
  const boundaries = timesS.map(timeS => ({
    timeS,
    distanceM:
      track && interpolateSeries(track.movingTimesS, track.distancesM, timeS),
  }));
  // A single lap repeats the workout's totals.
  return boundaries.length > 2
    ? createSegments(boundaries, track, heartRate)
    : [];
}

/** False for the remainder that follows the last whole split. */
export function isFullLength(
  distanceM: number | null,
  splitM: number,
): boolean {
  return (distanceM ?? 0) >= splitM - SPLIT_TOLERANCE_M;
}

/** The index of the fastest segment that is at least `minimumDistanceM` long, or -1. */
export function findFastestSegmentIndex(
  segments: readonly Segment[],
  minimumDistanceM: number,
): number {
  const speedsMps = segments.map(({distanceM, speedMps}) =>
    isFullLength(distanceM, minimumDistanceM) ? (speedMps ?? 0) : 0,
  );
  const fastestMps = Math.max(0, ...speedsMps);
  return fastestMps > 0 ? speedsMps.indexOf(fastestMps) : -1;
}

/** Bar lengths from 0 to 1 that grow with speed, or with duration for segments without a distance. */
export function getBarRatios(segments: readonly Segment[]): number[] {
  const hasSpeeds = segments.some(segment => segment.speedMps !== null);
  // Splits differ by a few percent; the square makes that visible, and keeps equal splits equal.
  const values = segments.map(segment =>
    hasSpeeds ? (segment.speedMps ?? 0) ** 2 : segment.durationS,
  );
  const highestValue = Math.max(Number.EPSILON, ...values);
  return values.map(value => Math.max(MIN_BAR_RATIO, value / highestValue));
}
