import {wrapAngleDeg} from '../../../common/geometry/bearing';
import {getBounds} from '../../../common/geometry/bounds';
import {
  getDistanceM,
  RADIANS_PER_DEGREE,
} from '../../../common/geometry/distance';
import {getPositionAtDistance} from '../../../common/geometry/positionAtDistance';
import type {Position} from '../../../common/schemas/position';
import {interpolateSeries} from '../workouts/sortedSeries';
import type {TrackSeries} from '../workouts/workoutTimeline';
import type {RecapRoutePoint} from './recapScript';

export const PRIVACY_RADIUS_M = 200;
const SAMPLE_COUNT = 600;
/** A route that skirts a hidden area leaves specks, which are dropped. */
const MIN_LINE_SAMPLE_COUNT = 10;
/** A route with less relief than this does not use the figure's full height. */
const FULL_RELIEF_M = 120;
const MAX_ASPECT_RATIO = 1.3;

export interface RouteSample extends Position {
  elevationM: number;
  progress: number;
}

function sampleTrack({
  points,
  distancesM,
  elevationsM,
}: TrackSeries): RouteSample[] {
  const lengthM = distancesM[distancesM.length - 1];
  return Array.from({length: SAMPLE_COUNT}, (_, index) => {
    const progress = index / (SAMPLE_COUNT - 1);
    return {
      ...getPositionAtDistance(points, distancesM, progress * lengthM),
      elevationM: elevationsM
        ? interpolateSeries(distancesM, elevationsM, progress * lengthM)
        : 0,
      progress,
    };
  });
}

/**
 * Splits the track into the lines that may be shown. With `areEndsHidden`, no
 * line comes within `PRIVACY_RADIUS_M` of the start or the finish, including
 * where the route passes them again.
 */
export function listVisibleLines(
  track: TrackSeries,
  areEndsHidden: boolean,
): RouteSample[][] {
  const samples = sampleTrack(track);
  if (!areEndsHidden) {
    return [samples];
  }
  const ends = [track.points[0], track.points[track.points.length - 1]];
  const clearancesM = samples.map(sample =>
    Math.min(...ends.map(end => getDistanceM(end, sample))),
  );
  const lines: RouteSample[][] = [];
  let line: RouteSample[] | null = null;
  for (let index = 1; index < samples.length; index++) {
    // Every point of a step lies within half its length of one of its two ends.
    const marginM = getDistanceM(samples[index - 1], samples[index]) / 2;
    if (
      Math.min(clearancesM[index - 1], clearancesM[index]) - marginM <=
      PRIVACY_RADIUS_M
    ) {
      line = null;
    } else if (line) {
      line.push(samples[index]);
    } else {
      line = [samples[index - 1], samples[index]];
      lines.push(line);
    }
  }
  return lines.filter(({length}) => length >= MIN_LINE_SAMPLE_COUNT);
}

/** Centres and scales `lines`, which must not be empty, on their own extent. */
export function normalizeLines(lines: RouteSample[][]): RecapRoutePoint[][] {
  const origin = lines[0][0];
  const lonScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const planarLines = lines.map(line =>
    line.map(sample => ({
      ...sample,
      lon: wrapAngleDeg(sample.lon - origin.lon) * lonScale,
    })),
  );
  const samples = planarLines.flat();
  const {west, south, east, north} = getBounds(samples);
  const radiusDeg = Math.max(east - west, north - south, Number.EPSILON) / 2;
  const elevationsM = samples.map(sample => sample.elevationM);
  const lowestM = Math.min(...elevationsM);
  const reliefM = Math.max(FULL_RELIEF_M, Math.max(...elevationsM) - lowestM);
  // The figure is wider than it is tall, so a route that runs north to south is turned a quarter.
  const isTurned = north - south > MAX_ASPECT_RATIO * (east - west);
  return planarLines.map(line =>
    line.map(({lat, lon, elevationM, progress}) => {
      const eastward = (lon - (west + east) / 2) / radiusDeg;
      const northward = (lat - (south + north) / 2) / radiusDeg;
      const [x, y] = isTurned ? [northward, eastward] : [eastward, -northward];
      return {x, y, z: (elevationM - lowestM) / reliefM, progress};
    }),
  );
}
