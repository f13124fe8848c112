import {getAverageBpm, type HeartRateSeries} from './heartRateSeries';
import {interpolateSeries} from './sortedSeries';
import type {TrackSeries, WorkoutTimeline} from './workoutTimeline';

/** Below the width in points of the narrowest chart, however long the workout is. */
export const PROFILE_SAMPLE_COUNT = 201;
/** Speed is averaged over at least this distance, to hide position noise. */
const MIN_SPEED_WINDOW_M = 120;

export interface ProfileSample {
  /** Metres or seconds of moving time, as the profile's `axis` says. */
  x: number;
  elevationM: number | null;
  speedMps: number | null;
  bpm: number | null;
}

/** Evenly spaced samples for the charts. */
export interface WorkoutProfile {
  axis: 'distance' | 'time';
  samples: ProfileSample[];
}

function createSamples(
  length: number,
  getSample: (x: number, step: number) => ProfileSample,
): ProfileSample[] {
  const step = length / (PROFILE_SAMPLE_COUNT - 1);
  return Array.from({length: PROFILE_SAMPLE_COUNT}, (_, index) =>
    getSample(index * step, step),
  );
}

function sampleByDistance(
  {distancesM, movingTimesS, elevationsM}: TrackSeries,
  heartRate: HeartRateSeries,
): ProfileSample[] {
  const lengthM = distancesM[distancesM.length - 1];
  const getTimeS = (distanceM: number): number =>
    interpolateSeries(distancesM, movingTimesS, distanceM);
  return createSamples(lengthM, (x, stepM) => {
    const radiusM = Math.max(MIN_SPEED_WINDOW_M / 2, stepM * 1.5);
    const startM = Math.max(0, x - radiusM);
    const endM = Math.min(lengthM, x + radiusM);
    const durationS = getTimeS(endM) - getTimeS(startM);
    return {
      x,
      elevationM: elevationsM && interpolateSeries(distancesM, elevationsM, x),
      speedMps: durationS > 0 ? (endM - startM) / durationS : null,
      bpm: getAverageBpm(heartRate, getTimeS(x - stepM), getTimeS(x + stepM)),
    };
  });
}

export function buildWorkoutProfile(
  {track, movingDurationS}: WorkoutTimeline,
  heartRate: HeartRateSeries,
): WorkoutProfile {
  if (track) {
    return {axis: 'distance', samples: sampleByDistance(track, heartRate)};
  }
  return {
    axis: 'time',
    samples: createSamples(movingDurationS, (x, stepS) => ({
      x,
      elevationM: null,
      speedMps: null,
      bpm: getAverageBpm(heartRate, x - stepS, x + stepS),
    })),
  };
}
