import Flatbush from 'flatbush';
import {getBounds} from '../../../../common/geometry/bounds';
import {padBounds} from '../../../../common/geometry/boundsOperations';
import {getCumulativeDistancesM} from '../../../../common/geometry/distance';
import {getPositionAtDistance} from '../../../../common/geometry/positionAtDistance';
import type {Position} from '../../../../common/schemas/position';
import {
  OVERLAP_PART_COUNT,
  OVERLAP_RADIUS_M,
} from '../../routing/graph/graphLayer';
import {findNearestLocation, Projection} from '../../routing/graph/plane';
import type {BuilderEdge} from './createEdges';

export interface NearbyEdge {
  edgeIndex: number;
  /** The parts of edge `edgeIndex` that lie within `OVERLAP_RADIUS_M` of the edge that lists it. */
  mask: number;
}

export function listPartCenters({points, lengthM}: BuilderEdge): Position[] {
  const distancesM = getCumulativeDistancesM(points);
  return Array.from({length: OVERLAP_PART_COUNT}, (_, partIndex) =>
    getPositionAtDistance(
      points,
      distancesM,
      (lengthM * (partIndex + 0.5)) / OVERLAP_PART_COUNT,
    ),
  );
}

/** For each edge, the other edges that come within `OVERLAP_RADIUS_M` of it. `edges` must not be empty. */
export function findNearbyEdges(edges: readonly BuilderEdge[]): NearbyEdge[][] {
  const spatialIndex = new Flatbush(edges.length);
  for (const {points} of edges) {
    const {west, south, east, north} = padBounds(
      getBounds(points),
      OVERLAP_RADIUS_M,
    );
    spatialIndex.add(west, south, east, north);
  }
  spatialIndex.finish();

  const nearbyEdges = edges.map((): NearbyEdge[] => []);
  edges.forEach((edge, edgeIndex) => {
    const projection = new Projection(edge.points[0]);
    const centers = listPartCenters(edge);
    const projectedCenters = centers.map(center => projection.project(center));
    const {west, south, east, north} = getBounds(centers);
    for (const otherIndex of spatialIndex.search(
      west,
      south,
      east,
      north,
      index => index !== edgeIndex,
    )) {
      const line = edges[otherIndex].points.map(point =>
        projection.project(point),
      );
      let mask = 0;
      projectedCenters.forEach((center, partIndex) => {
        if (findNearestLocation(line, center).distanceM <= OVERLAP_RADIUS_M) {
          mask |= 1 << partIndex;
        }
      });
      if (mask !== 0) {
        nearbyEdges[otherIndex].push({edgeIndex, mask});
      }
    }
  });
  return nearbyEdges;
}
