import minBy from 'lodash/minBy';
import range from 'lodash/range';
import {
  getCumulativeDistancesM,
  getPathLengthM,
} from '../../common/geometry/distance';
import type {Sport} from '../../src/models/healthRecords';
import {
  sampleSyntheticElevation,
  toPosition,
} from '../syntheticRegion/landscape';
import type {SyntheticLoop} from './dayPlan';
import type {Noise} from './noise';

const GENERATED_POINT_COUNT = 180;
const GENERATED_DIRECTION_COUNT = 6;
/** A supplied loop is used when its length is within this factor of the plan's. */
const MAX_LENGTH_RATIO = 1.8;

type RoutePoint = SyntheticLoop['positions'][number];

export interface WorkoutRoute {
  lengthM: number;
  /** `distanceM` must not decrease between calls. */
  getPoint(distanceM: number): RoutePoint;
}

/** A winding loop from the centre of the synthetic town. */
function generateLoop(lengthM: number, noise: Noise): RoutePoint[] {
  const directionIndex = Math.floor(
    noise.getUniform(0, GENERATED_DIRECTION_COUNT),
  );
  const heading = (2 * Math.PI * directionIndex) / GENERATED_DIRECTION_COUNT;
  const radiusM = lengthM / 7;
  return range(GENERATED_POINT_COUNT + 1).map(index => {
    const angle = (2 * Math.PI * index) / GENERATED_POINT_COUNT;
    const reachM =
      radiusM *
      (1 +
        0.16 * Math.sin((2 + (directionIndex % 3)) * angle) +
        0.05 * Math.sin(9 * angle));
    const {lat, lon} = toPosition({
      x: radiusM * Math.cos(heading) - reachM * Math.cos(heading + angle),
      y: radiusM * Math.sin(heading) - reachM * Math.sin(heading + angle),
    });
    return {lat, lon, elevationM: sampleSyntheticElevation(lat, lon)};
  });
}

function selectLoop(
  loops: readonly SyntheticLoop[],
  sport: Sport,
  lengthM: number,
  noise: Noise,
): RoutePoint[] | undefined {
  const candidates = loops
    .filter(loop => loop.sport === sport)
    .map(({positions}) => ({
      positions,
      mismatch: Math.abs(Math.log(getPathLengthM(positions) / lengthM)),
    }))
    .filter(({mismatch}) => mismatch <= Math.log(MAX_LENGTH_RATIO));
  return minBy(candidates, ({mismatch}) => mismatch + noise.getUniform(0, 0.3))
    ?.positions;
}

export function createWorkoutRoute(
  loops: readonly SyntheticLoop[],
  sport: Sport,
  lengthM: number,
  noise: Noise,
): WorkoutRoute {
  const points =
    selectLoop(loops, sport, lengthM, noise) ?? generateLoop(lengthM, noise);
  const distancesM = getCumulativeDistancesM(points);
  let index = 1;
  return {
    lengthM: distancesM[points.length - 1],
    getPoint(distanceM) {
      while (index < points.length - 1 && distancesM[index] < distanceM) {
        index++;
      }
      const from = points[index - 1];
      const to = points[index];
      const ratio = Math.min(
        1,
        (distanceM - distancesM[index - 1]) /
          (distancesM[index] - distancesM[index - 1] || 1),
      );
      return {
        lat: from.lat + ratio * (to.lat - from.lat),
        lon: from.lon + ratio * (to.lon - from.lon),
        elevationM:
          from.elevationM === null || to.elevationM === null
            ? null
            : from.elevationM + ratio * (to.elevationM - from.elevationM),
      };
    },
  };
}
