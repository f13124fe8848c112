import type {Sport} from '../../models/healthRecords';
import type {BestEffort, BestEffortCategory} from '../../models/workout';
import {METERS_PER_MILE} from '../format/units';
import {SECOND_MS} from '../time/durations';
import type {TrackSeries} from './workoutTimeline';

export interface StandardDistance {
  category: BestEffortCategory;
  distanceM: number;
  /** Near the limit of human performance; a faster time is a recording error. */
  minimumDurationS: number;
}

export const STANDARD_DISTANCES_BY_SPORT: Record<
  Sport,
  readonly StandardDistance[]
> = {
  run: [
    {category: '1km', distanceM: 1_000, minimumDurationS: 130},
    {category: '1mi', distanceM: METERS_PER_MILE, minimumDurationS: 220},
    {category: '5km', distanceM: 5_000, minimumDurationS: 750},
    {category: '10km', distanceM: 10_000, minimumDurationS: 1_560},
    {category: 'halfMarathon', distanceM: 21_097.5, minimumDurationS: 3_360},
    {category: 'marathon', distanceM: 42_195, minimumDurationS: 7_080},
  ],
  ride: [
    {category: '5km', distanceM: 5_000, minimumDurationS: 210},
    {category: '10km', distanceM: 10_000, minimumDurationS: 480},
    {category: '20km', distanceM: 20_000, minimumDurationS: 1_080},
    {category: '40km', distanceM: 40_000, minimumDurationS: 2_400},
    {category: '100km', distanceM: 100_000, minimumDurationS: 6_600},
  ],
  walk: [],
  swim: [],
  other: [],
};

/** Absorbs rounding, so that a track scaled to exactly 5 km contains 5 km. */
const DISTANCE_EPSILON_M = 1e-6;

function findFastestDurationS(
  {distancesM, timesMs}: TrackSeries,
  windowM: number,
): number {
  let fastestMs = Infinity;
  let startIndex = 0;
  for (let endIndex = 1; endIndex < distancesM.length; endIndex++) {
    const startM = distancesM[endIndex] - windowM + DISTANCE_EPSILON_M;
    if (startM < 0) {
      continue;
    }
    while (distancesM[startIndex + 1] <= startM) {
      startIndex++;
    }
    const fraction =
      (startM - distancesM[startIndex]) /
      (distancesM[startIndex + 1] - distancesM[startIndex]);
    const durationMs =
      timesMs[endIndex] -
      timesMs[startIndex] -
      fraction * (timesMs[startIndex + 1] - timesMs[startIndex]);
    if (durationMs < fastestMs) {
      fastestMs = durationMs;
    }
  }
  return fastestMs / SECOND_MS;
}

/** Uses elapsed time, so that intervals with rests between them do not add up to a best. */
export function findBestEfforts(
  track: TrackSeries,
  sport: Sport,
): BestEffort[] {
  const lengthM =
    track.distancesM[track.distancesM.length - 1] + DISTANCE_EPSILON_M;
  return STANDARD_DISTANCES_BY_SPORT[sport]
    .filter(({distanceM}) => distanceM <= lengthM)
    .flatMap(({distanceM, minimumDurationS}) => {
      const durationS =
        Math.round(findFastestDurationS(track, distanceM) * 10) / 10;
      return durationS >= minimumDurationS && Number.isFinite(durationS)
        ? [{distanceM, durationS}]
        : [];
    });
}
