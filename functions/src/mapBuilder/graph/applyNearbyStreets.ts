import {
  EdgeFlag,
  getRoadClass,
  isStreet,
  RoadClass,
} from '../../routing/graph/edgeFlags';
import {OVERLAP_RATIOS_BY_MASK} from '../../routing/graph/overlapMask';
import type {BuilderEdge} from './createEdges';
import type {NearbyEdge} from './findNearbyEdges';

const MIN_BESIDE_RATIO = 0.75;
/** A shorter edge may cross the street instead of following it. */
const MIN_NAMED_SIDEWALK_LENGTH_M = 30;

function isSidepath({flags}: BuilderEdge): boolean {
  const roadClass = getRoadClass(flags);
  return (
    roadClass === RoadClass.sidewalk ||
    roadClass === RoadClass.cycleway ||
    roadClass === RoadClass.footway
  );
}

/** Flags the ways beside a busy road, and gives an unnamed sidewalk the name of its street. */
export function applyNearbyStreets(
  edges: BuilderEdge[],
  nearbyEdges: readonly NearbyEdge[][],
): void {
  const trafficMasks = new Uint8Array(edges.length);
  const nameMasksByEdge = new Map<BuilderEdge, Map<string, number>>();
  edges.forEach((street, streetIndex) => {
    if (!isStreet(street.flags) || street.flags & EdgeFlag.tunnel) {
      return;
    }
    for (const {edgeIndex, mask} of nearbyEdges[streetIndex]) {
      const edge = edges[edgeIndex];
      if (getRoadClass(street.flags) <= RoadClass.secondary) {
        trafficMasks[edgeIndex] |= mask;
      }
      if (
        street.name &&
        !edge.name &&
        isSidepath(edge) &&
        edge.lengthM >= MIN_NAMED_SIDEWALK_LENGTH_M
      ) {
        const nameMasks =
          nameMasksByEdge.get(edge) ?? new Map<string, number>();
        nameMasksByEdge.set(
          edge,
          nameMasks.set(street.name, (nameMasks.get(street.name) ?? 0) | mask),
        );
      }
    }
  });

  edges.forEach((edge, edgeIndex) => {
    if (
      !isStreet(edge.flags) &&
      OVERLAP_RATIOS_BY_MASK[trafficMasks[edgeIndex]] >= MIN_BESIDE_RATIO
    ) {
      edge.flags |= EdgeFlag.besideTraffic;
    }
  });
  for (const [edge, nameMasks] of nameMasksByEdge) {
    const streets = [...nameMasks].filter(
      ([, mask]) => OVERLAP_RATIOS_BY_MASK[mask] >= MIN_BESIDE_RATIO,
    );
    if (streets.length === 1) {
      edge.name = streets[0][0];
    }
  }
}
