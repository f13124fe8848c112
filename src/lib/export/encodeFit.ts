import {FitWriter} from '@markw65/fit-file-writer';
import {RADIANS_PER_DEGREE} from '../../../common/geometry/distance';
import type {TimeInterval, TrackPoint} from '../../models/healthRecords';
import type {WorkoutDetail} from '../../models/workout';
import {SECOND_MS} from '../time/durations';
import {getDurationMs, getOverlapMs} from '../time/intervals';
import {interpolateSeries} from '../workouts/sortedSeries';
import {
  buildWorkoutTimeline,
  type WorkoutTimeline,
} from '../workouts/workoutTimeline';
import {ACTIVITY_TYPES, listTrackSamples} from './workoutSamples';

type Sample = Partial<TrackPoint> & {timeMs: number; bpm: number | null};

/** The format stores these fields as integers and the writer truncates. */
function roundField(value: number | null | undefined): number | undefined {
  return value == null ? undefined : Math.round(value);
}

function getDistanceAtM(
  {track}: WorkoutTimeline,
  timeMs: number,
): number | undefined {
  return track
    ? interpolateSeries(track.timesMs, track.distancesM, timeMs)
    : undefined;
}

function writeTimerEvent(
  writer: FitWriter,
  timeMs: number,
  isRunning: boolean,
): void {
  writer.writeMessage('event', {
    timestamp: writer.time(timeMs),
    event: 'timer',
    event_type: isRunning ? 'start' : 'stop_all',
  });
}

/** Samples and the timer events of pauses, in time order. */
function writeSamples(
  writer: FitWriter,
  detail: WorkoutDetail,
  timeline: WorkoutTimeline,
): void {
  const samples: Sample[] = timeline.track
    ? listTrackSamples(detail)
    : detail.heartRatePoints;
  const timerEvents = timeline.pauses.flatMap(pause => [
    {timeMs: pause.startMs, isRunning: false},
    {timeMs: pause.endMs, isRunning: true},
  ]);
  const toSemicircles = (degrees?: number): number | undefined =>
    degrees === undefined
      ? undefined
      : writer.latlng(degrees * RADIANS_PER_DEGREE);

  writeTimerEvent(writer, detail.summary.startMs, true);
  for (const entry of [...timerEvents, ...samples].sort(
    (first, second) => first.timeMs - second.timeMs,
  )) {
    if ('isRunning' in entry) {
      writeTimerEvent(writer, entry.timeMs, entry.isRunning);
    } else {
      writer.writeMessage('record', {
        timestamp: writer.time(entry.timeMs),
        position_lat: toSemicircles(entry.lat),
        position_long: toSemicircles(entry.lon),
        altitude: entry.elevationM ?? undefined,
        distance: getDistanceAtM(timeline, entry.timeMs),
        heart_rate: roundField(entry.bpm),
      });
    }
  }
  writeTimerEvent(writer, detail.summary.endMs, false);
}

function listLapIntervals({
  startMs,
  endMs,
  lapTimesMs = [],
}: WorkoutDetail['record']): TimeInterval[] {
  const marksMs = lapTimesMs
    .filter(timeMs => timeMs > startMs && timeMs < endMs)
    .sort((first, second) => first - second);
  const boundariesMs = [...new Set([startMs, ...marksMs, endMs])];
  return boundariesMs.slice(1).map((lapEndMs, index) => ({
    startMs: boundariesMs[index],
    endMs: lapEndMs,
  }));
}

function getDurationFields(
  writer: FitWriter,
  interval: TimeInterval,
  {pauses}: WorkoutTimeline,
): Record<
  'timestamp' | 'start_time' | 'total_elapsed_time' | 'total_timer_time',
  number
> {
  const pausedMs = pauses.reduce(
    (sumMs, pause) => sumMs + getOverlapMs(pause, interval),
    0,
  );
  return {
    timestamp: writer.time(interval.endMs),
    start_time: writer.time(interval.startMs),
    total_elapsed_time: getDurationMs(interval) / SECOND_MS,
    total_timer_time: (getDurationMs(interval) - pausedMs) / SECOND_MS,
  };
}

function getLapDistanceM(
  lap: TimeInterval,
  {record}: WorkoutDetail,
  timeline: WorkoutTimeline,
): number | undefined {
  if (getDurationMs(lap) === getDurationMs(record)) {
    return timeline.distanceM ?? undefined;
  }
  if (timeline.track) {
    return (
      getDistanceAtM(timeline, lap.endMs)! -
      getDistanceAtM(timeline, lap.startMs)!
    );
  }
  return record.lapTimesMs?.includes(lap.endMs)
    ? record.poolLengthM
    : undefined;
}

/** One workout as a FIT activity file. */
export function encodeFit(detail: WorkoutDetail): Uint8Array {
  const {summary, record} = detail;
  const writer = new FitWriter();
  const timeline = buildWorkoutTimeline(record);
  const laps = listLapIntervals(record);
  const durationFields = getDurationFields(writer, summary, timeline);

  writer.writeMessage('file_id', {
    type: 'activity',
    manufacturer: 'development',
    product: 0,
    time_created: durationFields.start_time,
  });
  writeSamples(writer, detail, timeline);
  for (const lap of laps) {
    writer.writeMessage('lap', {
      ...getDurationFields(writer, lap, timeline),
      total_distance: getLapDistanceM(lap, detail, timeline),
    });
  }
  writer.writeMessage('session', {
    ...durationFields,
    sport: ACTIVITY_TYPES[summary.sport],
    num_laps: laps.length,
    total_distance: summary.distanceM ?? undefined,
    total_ascent: roundField(summary.elevationGainM),
    avg_heart_rate: roundField(summary.averageBpm),
    pool_length: record.poolLengthM,
  });
  writer.writeMessage('activity', {
    timestamp: durationFields.timestamp,
    local_timestamp: durationFields.timestamp + summary.utcOffsetMin * 60,
    total_timer_time: durationFields.total_timer_time,
    num_sessions: 1,
    type: 'manual',
  });
  const {buffer, byteOffset, byteLength} = writer.finish();
  return new Uint8Array(buffer, byteOffset, byteLength);
}
