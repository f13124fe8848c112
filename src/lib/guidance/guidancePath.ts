import Flatbush from 'flatbush';
import sortedLastIndex from 'lodash/sortedLastIndex';
import {wrapAngleDeg} from '../../../common/geometry/bearing';
import {
  getCumulativeDistancesM,
  getDistanceM,
} from '../../../common/geometry/distance';
import {decodePolyline} from '../../../common/geometry/polyline';
import type {Position} from '../../../common/schemas/position';
import type {Maneuver, RouteSport} from '../../../common/schemas/routing';
import type {Route} from '../../models/route';
import {getSpacedIndices} from './getSpacedIndices';

/** Bounds the number of segments in a search window, whatever the route's sampling rate. */
const VERTEX_SPACING_M = 4;
const MAX_CLOSED_PATH_GAP_M = 100;
const CLUSTER_RADIUS_M = 60;
const MAX_CLUSTER_LENGTH_M = 600;

/** A route prepared for matching. All its distances are measured along `positions`. */
export interface GuidancePath {
  sport: RouteSport;
  positions: Position[];
  distancesM: Float64Array;
  lengthM: number;
  /** True when the finish is at the start. */
  isClosed: boolean;
  maneuvers: Maneuver[];
  /** Item `i` is the segment from vertex `i`; x is the longitude relative to the first vertex. */
  segmentIndex: Flatbush;
}

function createSegmentIndex(positions: Position[]): Flatbush {
  const segmentIndex = new Flatbush(positions.length - 1);
  let fromX = 0;
  for (let index = 1; index < positions.length; index++) {
    const toX = wrapAngleDeg(positions[index].lon - positions[0].lon);
    const fromY = positions[index - 1].lat;
    const toY = positions[index].lat;
    segmentIndex.add(
      Math.min(fromX, toX),
      Math.min(fromY, toY),
      Math.max(fromX, toX),
      Math.max(fromY, toY),
    );
    fromX = toX;
  }
  segmentIndex.finish();
  return segmentIndex;
}

export function createGuidancePath(
  route: Pick<Route, 'polyline' | 'distanceM' | 'maneuvers' | 'sport'>,
): GuidancePath {
  const routePositions = decodePolyline(route.polyline);
  const routeDistancesM = getCumulativeDistancesM(routePositions);
  const indices = getSpacedIndices(routePositions, VERTEX_SPACING_M);
  const positions = indices.map(index => routePositions[index]);
  const distancesM = getCumulativeDistancesM(positions);
  const lastVertex = positions.length - 1;

  // Rounding to the polyline's precision and dropping vertices both change the length.
  const roundingScale =
    routeDistancesM[routePositions.length - 1] / route.distanceM;
  const keptRouteDistancesM = indices.map(index => routeDistancesM[index]);
  function toPathDistanceM(routeDistanceM: number): number {
    const scaledM = routeDistanceM * roundingScale;
    const vertex = Math.max(
      0,
      sortedLastIndex(keptRouteDistancesM, scaledM) - 1,
    );
    return Math.min(
      distancesM[vertex] + scaledM - keptRouteDistancesM[vertex],
      distancesM[Math.min(vertex + 1, lastVertex)],
    );
  }

  return {
    sport: route.sport,
    positions,
    distancesM,
    lengthM: distancesM[lastVertex],
    isClosed:
      getDistanceM(positions[0], positions[lastVertex]) <=
      MAX_CLOSED_PATH_GAP_M,
    maneuvers: route.maneuvers.map(maneuver => ({
      ...maneuver,
      distanceFromStartM: toPathDistanceM(maneuver.distanceFromStartM),
    })),
    segmentIndex: createSegmentIndex(positions),
  };
}

/** The index of the segment that contains `distanceM`, clamped to the path. */
export function getSegmentIndexAt(
  path: GuidancePath,
  distanceM: number,
): number {
  return Math.min(
    Math.max(0, sortedLastIndex(path.distancesM, distanceM) - 1),
    path.positions.length - 2,
  );
}

/**
 * The distance along the path at which it first leaves the surroundings of the point at `distanceM`.
 * Where a recording has a cluster of near-stationary points, this lies hundreds of metres ahead, which nobody retraces.
 */
export function getClusterEndM(path: GuidancePath, distanceM: number): number {
  const firstVertex = getSegmentIndexAt(path, distanceM);
  const center = path.positions[firstVertex];
  let vertex = firstVertex;
  while (
    vertex + 1 < path.positions.length &&
    path.distancesM[vertex + 1] - distanceM <= MAX_CLUSTER_LENGTH_M &&
    getDistanceM(center, path.positions[vertex + 1]) <= CLUSTER_RADIUS_M
  ) {
    vertex++;
  }
  return path.distancesM[vertex];
}
