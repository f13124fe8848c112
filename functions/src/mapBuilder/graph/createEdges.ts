import sumBy from 'lodash/sumBy';
import {
  getCumulativeDistancesM,
  getPathLengthM,
} from '../../../../common/geometry/distance';
import {EdgeFlag} from '../../routing/graph/edgeFlags';
import {
  getLocationAtDistance,
  roundCoordinate,
  splitPoints,
  type EdgePoint,
} from '../../routing/graph/edgePoints';
import {MAX_EDGE_LENGTH_M} from '../../routing/graph/graphLayer';
import type {BuildContext} from '../buildContext';
import {getNodePosition} from '../osm/osmData';
import {getEndNodes, groupByEndNode} from './contractSections';
import type {WaySection} from './splitWays';

const STRUCTURE_RELAXATION_PASS_COUNT = 50;

export interface BuilderEdge {
  /** An OpenStreetMap node index, or a larger number for a node that the builder inserted. */
  fromNode: number;
  toNode: number;
  points: EdgePoint[];
  lengthM: number;
  flags: number;
  name: string | null;
}

type PointReader = (nodeIndex: number) => EdgePoint;

/** Bridges and tunnels do not follow the terrain. */
function isStructure({flags}: WaySection): boolean {
  return (flags & (EdgeFlag.bridge | EdgeFlag.tunnel)) !== 0;
}

/** Elevations of the junctions inside bridges and tunnels: each is the weighted mean of its neighbours'. */
function interpolateStructureJunctions(
  sections: readonly WaySection[],
  readPoint: PointReader,
): Map<number, number> {
  const junctions = [...groupByEndNode(sections)]
    .filter(([, meetingSections]) => meetingSections.every(isStructure))
    .map(([node, meetingSections]) => ({
      node,
      neighbors: meetingSections.map(section => {
        const neighbor =
          getEndNodes(section).find(endNode => endNode !== node) ?? node;
        const weight =
          1 / (1 + getPathLengthM(section.nodeIndexes.map(readPoint)));
        return {neighbor, weight, terrainM: readPoint(neighbor).elevationM};
      }),
    }));
  const elevationsM = new Map<number, number>();
  for (let pass = 0; pass < STRUCTURE_RELAXATION_PASS_COUNT; pass++) {
    for (const {node, neighbors} of junctions) {
      const weightedSum = sumBy(
        neighbors,
        ({neighbor, weight, terrainM}) =>
          weight * (elevationsM.get(neighbor) ?? terrainM),
      );
      elevationsM.set(node, weightedSum / sumBy(neighbors, 'weight'));
    }
  }
  return elevationsM;
}

function setConstantGrade(points: EdgePoint[], [fromM, toM]: number[]): void {
  const distancesM = getCumulativeDistancesM(points);
  const lengthM = distancesM[points.length - 1] || 1;
  points.forEach((point, index) => {
    point.elevationM = fromM + ((toM - fromM) * distancesM[index]) / lengthM;
  });
}

/** Gives each section its geometry, and cuts it into equal edges of at most `MAX_EDGE_LENGTH_M`. */
export function createEdges(
  sections: readonly WaySection[],
  {osm, sampleElevation}: BuildContext,
): BuilderEdge[] {
  const readPoint: PointReader = nodeIndex => {
    const {lat, lon} = getNodePosition(osm.nodes, nodeIndex);
    return {
      lat: roundCoordinate(lat),
      lon: roundCoordinate(lon),
      elevationM: sampleElevation(lat, lon) ?? NaN,
    };
  };
  const junctionElevationsM = interpolateStructureJunctions(
    sections,
    readPoint,
  );
  let nextInsertedNode = osm.nodes.ids.length;
  const edges: BuilderEdge[] = [];

  for (const section of sections) {
    const {flags, name} = section;
    const [firstNode, lastNode] = getEndNodes(section);
    let points = section.nodeIndexes.map(readPoint);
    if (isStructure(section)) {
      setConstantGrade(
        points,
        [firstNode, lastNode].map(
          node => junctionElevationsM.get(node) ?? readPoint(node).elevationM,
        ),
      );
    }
    const lengthM = getPathLengthM(points);
    const isRing = firstNode === lastNode;
    if (isRing && lengthM < 1) {
      continue;
    }
    // A search cannot traverse an edge that ends at its own start, so a ring becomes three edges.
    const edgeCount = Math.max(
      isRing ? 3 : 1,
      Math.ceil(lengthM / MAX_EDGE_LENGTH_M),
    );
    let fromNode = firstNode;
    for (let index = 1; index < edgeCount; index++) {
      const [head, tail] = splitPoints(
        points,
        getLocationAtDistance(points, lengthM / edgeCount),
      );
      edges.push({
        fromNode,
        toNode: nextInsertedNode,
        points: head,
        lengthM: getPathLengthM(head),
        flags,
        name,
      });
      fromNode = nextInsertedNode++;
      points = tail;
    }
    edges.push({
      fromNode,
      toNode: lastNode,
      points,
      lengthM: getPathLengthM(points),
      flags,
      name,
    });
  }
  return edges;
}
