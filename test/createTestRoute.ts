import {getBounds} from '../common/geometry/bounds';
import {
  METERS_PER_DEGREE,
  getPathLengthM,
  RADIANS_PER_DEGREE,
} from '../common/geometry/distance';
import {encodePolyline} from '../common/geometry/polyline';
import type {PointOfInterest} from '../common/schemas/pois';
import type {Position} from '../common/schemas/position';
import type {Path} from '../common/schemas/routing';
import type {PastTrack} from '../src/lib/loops/pastTracks';
import type {Route} from '../src/models/route';
import type {WorkoutSummary} from '../src/models/workout';
import {createWorkoutSummary} from './fixtures/workoutRecords';

export const TEST_ORIGIN: Position = {lat: 49.41, lon: 8.69};

/** Converts `[eastM, northM]` offsets from `TEST_ORIGIN` to positions. */
export function createPositions(...offsetsM: [number, number][]): Position[] {
  const lonScale = Math.cos(TEST_ORIGIN.lat * RADIANS_PER_DEGREE);
  return offsetsM.map(([eastM, northM]) => ({
    lat: TEST_ORIGIN.lat + northM / METERS_PER_DEGREE,
    lon: TEST_ORIGIN.lon + eastM / METERS_PER_DEGREE / lonScale,
  }));
}

/** A closed rectangle that starts at `TEST_ORIGIN` and heads east (west for a negative `widthM`). */
export function createRectangle(widthM: number, heightM: number): Position[] {
  return createPositions(
    [0, 0],
    [widthM, 0],
    [widthM, heightM],
    [0, heightM],
    [0, 0],
  );
}

export function createTestPath(
  positions: Position[],
  overrides: Partial<Path> = {},
): Path {
  return {
    polyline: encodePolyline(positions),
    distanceM: getPathLengthM(positions),
    elevationGainM: null,
    elevationProfileM: null,
    offRoadRatio: 0,
    cyclewayRatio: 0,
    maneuvers: [],
    pois: [],
    ...overrides,
  };
}

export function createTestRoute(overrides: Partial<Route> = {}): Route {
  return {
    ...createTestPath(createRectangle(1500, 1000)),
    id: 'route-1',
    name: 'River loop',
    routeType: 'loop',
    sport: 'run',
    createdAtMs: 0,
    ...overrides,
  };
}

export function createTestPoi(
  overrides: Partial<PointOfInterest> = {},
): PointOfInterest {
  return {
    id: 'n1',
    name: 'Castle',
    category: 'landmark',
    position: TEST_ORIGIN,
    isNotable: true,
    ...overrides,
  };
}

export function createTestTrack(
  positions: Position[],
  overrides: Partial<WorkoutSummary> = {},
): PastTrack {
  return {
    workout: createWorkoutSummary({
      distanceM: getPathLengthM(positions),
      ...overrides,
    }),
    positions,
    bounds: getBounds(positions),
  };
}
