import clamp from 'lodash/clamp';
import {MINUTE_MS, SECOND_MS} from '../../src/lib/time/durations';
import type {
  HeartRateSample,
  TimeInterval,
  TrackPoint,
  WorkoutRecord,
} from '../../src/models/healthRecords';
import type {SyntheticLoop} from './dayPlan';
import type {Device} from './nightRecords';
import {createNoise, type Noise} from './noise';
import type {WorkoutPlan} from './workoutPlans';
import {createWorkoutRoute, type WorkoutRoute} from './workoutRoutes';

const RESTING_BPM = 53;
const MAXIMUM_BPM = 190;
const SAMPLE_INTERVAL_S = 5;
const POOL_LENGTH_M = 25;
const INTERVAL_LAP_M = 800;
const LAPS_BETWEEN_PAUSES = {intervals: 4, pool: 8};
const PAUSE_MS = 45 * SECOND_MS;
const UNTRACKED_DURATION_MS = 40 * MINUTE_MS;

export interface SyntheticWorkout {
  record: WorkoutRecord;
  heartRates: HeartRateSample[];
}

interface Simulation {
  durationMs: number;
  lapTimesMs: number[];
  pauses: TimeInterval[];
  track: TrackPoint[];
  heartRates: {timeMs: number; bpm: number}[];
}

function simulateWorkout(
  plan: WorkoutPlan,
  startMs: number,
  lengthM: number,
  route: WorkoutRoute | null,
  noise: Noise,
): Simulation {
  const simulation: Simulation = {
    durationMs: 0,
    lapTimesMs: [],
    pauses: [],
    track: [],
    heartRates: [],
  };
  const lapStyle =
    plan.style === 'pool' || plan.style === 'intervals' ? plan.style : null;
  const lapLengthM = lapStyle === 'pool' ? POOL_LENGTH_M : INTERVAL_LAP_M;
  const gradeSensitivity = plan.sport === 'ride' ? 7 : 2.2;
  let timeMs = startMs;
  let distanceM = 0;
  let stepM = 1;
  let bpm = 88;
  let grade = 0;
  let drift = 0;

  while (true) {
    const point = route?.getPoint(distanceM);
    if (point) {
      const riseM =
        (point.elevationM ?? 0) -
        (simulation.track.at(-1)?.elevationM ?? point.elevationM ?? 0);
      grade += 0.3 * (clamp(riseM / stepM, -0.1, 0.1) - grade);
      simulation.track.push({
        lat: point.lat,
        lon: point.lon,
        elevationM: point.elevationM,
        timeMs,
      });
    }
    simulation.heartRates.push({timeMs, bpm: Math.round(bpm)});
    if (distanceM >= lengthM) {
      return {...simulation, durationMs: timeMs - startMs};
    }

    const lapIndex = Math.floor(distanceM / lapLengthM);
    const surge =
      lapStyle === 'intervals' ? (lapIndex % 2 === 1 ? 0.15 : -0.12) : 0;
    drift = 0.94 * drift + noise.getUniform(-0.018, 0.018);
    const speedMps =
      plan.speedMps * (1 + surge + drift - gradeSensitivity * grade);
    const intensity =
      plan.intensity +
      surge +
      drift / 2 +
      0.9 * grade +
      0.06 * (distanceM / lengthM - 0.5);
    bpm +=
      0.12 *
      (RESTING_BPM +
        Math.min(1, intensity) * (MAXIMUM_BPM - RESTING_BPM) -
        bpm);

    const lapEndM = lapStyle ? (lapIndex + 1) * lapLengthM : Infinity;
    const nextDistanceM = Math.min(
      distanceM + speedMps * SAMPLE_INTERVAL_S,
      lengthM,
      lapEndM,
    );
    stepM = nextDistanceM - distanceM;
    distanceM = nextDistanceM;
    timeMs += Math.ceil((stepM / speedMps) * SECOND_MS);
    if (lapStyle && distanceM === lapEndM) {
      simulation.lapTimesMs.push(timeMs);
      if (
        simulation.lapTimesMs.length % LAPS_BETWEEN_PAUSES[lapStyle] === 0 &&
        distanceM < lengthM
      ) {
        simulation.pauses.push({startMs: timeMs, endMs: timeMs + PAUSE_MS});
        timeMs += PAUSE_MS;
        bpm -= 18;
      }
    }
  }
}

export function createWorkout(
  id: string,
  plan: WorkoutPlan,
  midnightMs: number,
  loops: readonly SyntheticLoop[],
  {source, utcOffsetMin}: Device,
): SyntheticWorkout {
  const noise = createNoise(id);
  const {sport, style} = plan;
  const startMs = midnightMs + Math.round(plan.startHour * 60) * MINUTE_MS;
  const metadata = {id, source, utcOffsetMin, sport, startMs};
  if (style === 'withoutHeartRate') {
    return {
      record: {...metadata, endMs: startMs + UNTRACKED_DURATION_MS},
      heartRates: [],
    };
  }
  const route =
    style === 'outdoor' || style === 'intervals'
      ? createWorkoutRoute(loops, sport, plan.distanceM, noise)
      : null;
  const lengthM = route?.lengthM ?? Math.round(plan.distanceM / 100) * 100;
  const {durationMs, lapTimesMs, pauses, track, heartRates} = simulateWorkout(
    plan,
    startMs,
    lengthM,
    route,
    noise,
  );
  const seriesId = `${id}-heart-rate`;
  return {
    record: {
      ...metadata,
      endMs: startMs + durationMs,
      distanceM: Math.round(lengthM),
      ...(route && {track}),
      ...(lapTimesMs.length > 0 && {lapTimesMs, pauses}),
      ...(style === 'pool' && {poolLengthM: POOL_LENGTH_M}),
    },
    heartRates: heartRates.map(({timeMs, bpm}) => ({
      id: seriesId,
      source,
      utcOffsetMin,
      timeMs,
      bpm,
    })),
  };
}
