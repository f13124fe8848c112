import type {WorkoutDetail} from '../../models/workout';
import {createWorkoutRow, formatIsoTime} from './exportRows';

/** The workout's summary with every sample that the health store supplied. */
export function createWorkoutJson({
  summary,
  record,
  heartRatePoints,
}: WorkoutDetail): object {
  const formatTime = (timeMs: number): string =>
    formatIsoTime(timeMs, summary.utcOffsetMin);
  const getElapsedS = (timeMs: number): number =>
    (timeMs - summary.startMs) / 1000;
  return {
    ...createWorkoutRow(summary),
    zoneDurationsS: summary.zoneDurationsS,
    poolLengthM: record.poolLengthM ?? null,
    laps: (record.lapTimesMs ?? []).map(formatTime),
    pauses: (record.pauses ?? []).map(pause => ({
      start: formatTime(pause.startMs),
      end: formatTime(pause.endMs),
    })),
    heartRate: heartRatePoints.map(({timeMs, bpm}) => [
      getElapsedS(timeMs),
      bpm,
    ]),
    track: (record.track ?? []).map(({timeMs, lat, lon, elevationM}) => [
      getElapsedS(timeMs),
      lat,
      lon,
      elevationM,
    ]),
  };
}
