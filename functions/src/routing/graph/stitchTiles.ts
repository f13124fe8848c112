import type {RouteSport} from '../../../../common/schemas/routing';
import {readElevationM} from './arcPoints';
import {getAccessFlags} from './edgeFlags';
import {
  E6_PER_DEGREE,
  REFERENCE_INDEX_BITS,
  REFERENCE_INDEX_MASK,
  type GraphTile,
} from './graphLayer';
import type {Projection} from './plane';
import {
  getForwardArc,
  getReverseArc,
  linkArc,
  NO_ARC,
  NO_INDEX,
  type RoadGraph,
} from './roadGraph';

/** Room for the nodes and edges that `splitEdge` adds. */
const MAX_SPLIT_COUNT = 2;

interface TileOffsets {
  firstNode: number;
  firstEdge: number;
}

function allocateGraph(
  sport: RouteSport,
  projection: Projection,
  nodeCount: number,
  edgeCount: number,
): RoadGraph {
  const nodeCapacity = nodeCount + MAX_SPLIT_COUNT;
  const edgeCapacity = edgeCount + MAX_SPLIT_COUNT;
  return {
    sport,
    projection,
    tiles: [],
    nodeCount,
    edgeCount,
    nodeXM: new Float32Array(nodeCapacity),
    nodeYM: new Float32Array(nodeCapacity),
    firstArcs: new Int32Array(nodeCapacity).fill(NO_ARC),
    nextArcs: new Int32Array(2 * edgeCapacity),
    arcHeads: new Int32Array(2 * edgeCapacity),
    arcBearings: new Uint8Array(2 * edgeCapacity),
    isArcOpen: new Uint8Array(2 * edgeCapacity),
    edgeFlags: new Uint16Array(edgeCapacity),
    edgeLengthsM: new Float32Array(edgeCapacity),
    edgeRisesM: new Float32Array(edgeCapacity),
    edgeTileIndexes: new Uint16Array(edgeCapacity),
    edgeLocalIndexes: new Int32Array(edgeCapacity),
    pointsByArc: new Map(),
  };
}

/** The graph index of a reference, or `NO_INDEX` if its tile is not part of the graph. */
export function resolveReference(
  reference: number,
  linkedFirstIndexes: readonly number[],
): number {
  const firstIndex = linkedFirstIndexes[reference >>> REFERENCE_INDEX_BITS];
  return firstIndex === NO_INDEX
    ? NO_INDEX
    : firstIndex + (reference & REFERENCE_INDEX_MASK);
}

function setNodePosition(
  graph: RoadGraph,
  node: number,
  tile: GraphTile,
  pointIndex: number,
): void {
  graph.nodeXM[node] = graph.projection.getXM(
    tile.pointLonsE6[pointIndex] / E6_PER_DEGREE,
  );
  graph.nodeYM[node] = graph.projection.getYM(
    tile.pointLatsE6[pointIndex] / E6_PER_DEGREE,
  );
}

function addTile(
  graph: RoadGraph,
  tile: GraphTile,
  {firstNode, firstEdge}: TileOffsets,
  linkedOffsets: (TileOffsets | undefined)[],
): void {
  const [forwardFlag, backwardFlag] = getAccessFlags(graph.sport);
  const linkedFirstNodes = linkedOffsets.map(
    offsets => offsets?.firstNode ?? NO_INDEX,
  );
  const linkedFirstEdges = linkedOffsets.map(
    offsets => offsets?.firstEdge ?? NO_INDEX,
  );
  const edgeCount = tile.edgeFlags.length;
  graph.edgeTileIndexes.fill(
    graph.tiles.length,
    firstEdge,
    firstEdge + edgeCount,
  );
  graph.tiles.push({data: tile, firstEdge, linkedFirstEdges});
  graph.edgeFlags.set(tile.edgeFlags, firstEdge);
  graph.edgeLengthsM.set(tile.edgeLengthsM, firstEdge);
  graph.arcBearings.set(tile.arcBearings, getForwardArc(firstEdge));

  for (let localIndex = 0; localIndex < edgeCount; localIndex++) {
    const flags = tile.edgeFlags[localIndex];
    const toNode = resolveReference(
      tile.edgeToReferences[localIndex],
      linkedFirstNodes,
    );
    if (toNode === NO_INDEX || (flags & (forwardFlag | backwardFlag)) === 0) {
      continue;
    }
    const fromNode = firstNode + tile.edgeFromNodes[localIndex];
    const firstPoint = tile.pointOffsets[localIndex];
    const lastPoint = tile.pointOffsets[localIndex + 1] - 1;
    setNodePosition(graph, fromNode, tile, firstPoint);
    setNodePosition(graph, toNode, tile, lastPoint);

    const edge = firstEdge + localIndex;
    graph.edgeLocalIndexes[edge] = localIndex;
    graph.edgeRisesM[edge] =
      Math.abs(
        readElevationM(tile, lastPoint) - readElevationM(tile, firstPoint),
      ) || 0;

    const forwardArc = getForwardArc(edge);
    const backwardArc = getReverseArc(forwardArc);
    graph.arcHeads[forwardArc] = toNode;
    graph.arcHeads[backwardArc] = fromNode;
    graph.isArcOpen[forwardArc] = flags & forwardFlag ? 1 : 0;
    graph.isArcOpen[backwardArc] = flags & backwardFlag ? 1 : 0;
    linkArc(graph, forwardArc);
    linkArc(graph, backwardArc);
  }
}

/** Joins tiles into one graph. Edges that `sport` cannot use, or that lead into an absent tile, stay closed. */
export function stitchTiles(
  tilesByKey: ReadonlyMap<string, GraphTile>,
  projection: Projection,
  sport: RouteSport,
): RoadGraph {
  const offsetsByKey = new Map<string, TileOffsets>();
  let nodeCount = 0;
  let edgeCount = 0;
  for (const [key, tile] of tilesByKey) {
    offsetsByKey.set(key, {firstNode: nodeCount, firstEdge: edgeCount});
    nodeCount += tile.nodeCount;
    edgeCount += tile.edgeFlags.length;
  }
  const graph = allocateGraph(sport, projection, nodeCount, edgeCount);
  for (const [key, tile] of tilesByKey) {
    const linkedOffsets = tile.linkedTileKeys.map(linkedKey =>
      offsetsByKey.get(linkedKey),
    );
    addTile(graph, tile, offsetsByKey.get(key)!, linkedOffsets);
  }
  return graph;
}
