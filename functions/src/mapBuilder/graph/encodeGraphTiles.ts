import {getTileAt, getTileKey} from '../../../../common/geometry/tiles';
import type {
  Position,
  TileCoordinate,
} from '../../../../common/schemas/position';
import {
  ELEVATION_UNITS_PER_METER,
  NO_ELEVATION,
} from '../../mapStore/elevationEncoding';
import {getDepartureBearing} from '../../routing/graph/edgePoints';
import {
  E6_PER_DEGREE,
  GRAPH_ZOOM,
  REFERENCE_INDEX_BITS,
  type GraphTile,
} from '../../routing/graph/graphLayer';
import type {BuilderEdge} from './createEdges';
import type {NearbyEdge} from './findNearbyEdges';

interface TileContents {
  coordinate: TileCoordinate;
  key: string;
  nodeCount: number;
  edgeIndexes: number[];
}

/** Where a node or an edge is stored. */
interface Address {
  tile: TileContents;
  index: number;
}

interface Partition {
  tiles: Iterable<TileContents>;
  nodeAddresses: Map<number, Address>;
  edgeAddresses: Address[];
}

/** A node belongs to the tile that contains it, and an edge to the tile of its first node. */
function partitionGraph(edges: readonly BuilderEdge[]): Partition {
  const tilesByKey = new Map<string, TileContents>();
  const nodeAddresses = new Map<number, Address>();

  function addNode(node: number, position: Position): Address {
    if (!nodeAddresses.has(node)) {
      const coordinate = getTileAt(position, GRAPH_ZOOM);
      const key = getTileKey(coordinate);
      const tile = tilesByKey.get(key) ?? {
        coordinate,
        key,
        nodeCount: 0,
        edgeIndexes: [],
      };
      tilesByKey.set(key, tile);
      nodeAddresses.set(node, {tile, index: tile.nodeCount++});
    }
    return nodeAddresses.get(node)!;
  }

  const edgeAddresses = edges.map(({fromNode, toNode, points}, edgeIndex) => {
    const {tile} = addNode(fromNode, points[0]);
    addNode(toNode, points[points.length - 1]);
    return {tile, index: tile.edgeIndexes.push(edgeIndex) - 1};
  });
  return {tiles: tilesByKey.values(), nodeAddresses, edgeAddresses};
}

/** The index of `value` among the keys of `table`, which gains it if it is new. */
function internValue<T>(table: Map<T, number>, value: T): number {
  if (!table.has(value)) {
    table.set(value, table.size);
  }
  return table.get(value)!;
}

function getOffsets(lists: readonly unknown[][]): Uint32Array {
  const offsets = new Uint32Array(lists.length + 1);
  lists.forEach((list, index) => {
    offsets[index + 1] = offsets[index] + list.length;
  });
  return offsets;
}

/** Yields the tiles one at a time, so that only one is encoded in memory. */
export function* encodeGraphTiles(
  allEdges: readonly BuilderEdge[],
  allNearbyEdges: readonly NearbyEdge[][],
): Generator<[TileCoordinate, GraphTile]> {
  const {tiles, nodeAddresses, edgeAddresses} = partitionGraph(allEdges);
  for (const {coordinate, nodeCount, edgeIndexes} of tiles) {
    const edges = edgeIndexes.map(edgeIndex => allEdges[edgeIndex]);
    const points = edges.flatMap(edge => edge.points);
    const nearbyLists = edgeIndexes.map(edgeIndex => allNearbyEdges[edgeIndex]);
    const nearbyEdges = nearbyLists.flat();
    const linkedTiles = new Map<string, number>();
    const names = new Map<string | null, number>();
    const encodeReference = ({tile, index}: Address): number =>
      (internValue(linkedTiles, tile.key) << REFERENCE_INDEX_BITS) | index;

    const arrays = {
      edgeFromNodes: Uint32Array.from(
        edges,
        edge => nodeAddresses.get(edge.fromNode)!.index,
      ),
      edgeToReferences: Uint32Array.from(edges, edge =>
        encodeReference(nodeAddresses.get(edge.toNode)!),
      ),
      edgeFlags: Uint16Array.from(edges, edge => edge.flags),
      edgeLengthsM: Float32Array.from(edges, edge => edge.lengthM),
      edgeNameIndexes: Uint32Array.from(edges, edge =>
        internValue(names, edge.name),
      ),
      arcBearings: Uint8Array.from(
        edges.flatMap(edge =>
          [edge.points, edge.points.toReversed()].map(getDepartureBearing),
        ),
      ),
      pointOffsets: getOffsets(edges.map(edge => edge.points)),
      pointLatsE6: Int32Array.from(points, ({lat}) =>
        Math.round(lat * E6_PER_DEGREE),
      ),
      pointLonsE6: Int32Array.from(points, ({lon}) =>
        Math.round(lon * E6_PER_DEGREE),
      ),
      pointElevations: Int16Array.from(points, ({elevationM}) =>
        Number.isNaN(elevationM)
          ? NO_ELEVATION
          : Math.round(elevationM * ELEVATION_UNITS_PER_METER),
      ),
      nearbyOffsets: getOffsets(nearbyLists),
      nearbyEdgeReferences: Uint32Array.from(nearbyEdges, ({edgeIndex}) =>
        encodeReference(edgeAddresses[edgeIndex]),
      ),
      nearbyMasks: Uint8Array.from(nearbyEdges, ({mask}) => mask),
    };
    yield [
      coordinate,
      {
        nodeCount,
        linkedTileKeys: [...linkedTiles.keys()],
        names: [...names.keys()],
        ...arrays,
      },
    ];
  }
}
