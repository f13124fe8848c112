import type {TileLayer} from '../../mapStore/tileLayer';

export const GRAPH_ZOOM = 13;
/** Longer edges are split, so every edge near a position starts in a tile near it. */
export const MAX_EDGE_LENGTH_M = 400;

/** Coordinates have the precision of the polylines that the callables return. */
export const E6_PER_DEGREE = 1e6;
export const BEARING_UNITS_PER_TURN = 256;

/** Two parts of a loop that are this close to each other overlap. */
export const OVERLAP_RADIUS_M = 25;
/** An overlap mask has one bit for each of this many equal parts of an edge. */
export const OVERLAP_PART_COUNT = 8;

/** A reference holds an index into `linkedTileKeys` above these bits, and an index within that tile in them. */
export const REFERENCE_INDEX_BITS = 24;
export const REFERENCE_INDEX_MASK = (1 << REFERENCE_INDEX_BITS) - 1;

/** The nodes in one tile, and the edges that start at them. Arrays named `edge…` are indexed by edge. */
export interface GraphTile {
  nodeCount: number;
  /** The tiles that references point into. */
  linkedTileKeys: string[];
  names: (string | null)[];

  edgeFromNodes: Uint32Array;
  edgeToReferences: Uint32Array;
  edgeFlags: Uint16Array;
  edgeLengthsM: Float32Array;
  edgeNameIndexes: Uint32Array;
  /** For each edge, the bearing that leaves its first node, then the one that leaves its last. */
  arcBearings: Uint8Array;

  /** Edge `i` has the points from `pointOffsets[i]` up to `pointOffsets[i + 1]`, both ends included. */
  pointOffsets: Uint32Array;
  pointLatsE6: Int32Array;
  pointLonsE6: Int32Array;
  pointElevations: Int16Array;

  /** Edge `i` has the nearby edges from `nearbyOffsets[i]` up to `nearbyOffsets[i + 1]`. */
  nearbyOffsets: Uint32Array;
  nearbyEdgeReferences: Uint32Array;
  /** The parts of the nearby edge that lie within `OVERLAP_RADIUS_M` of edge `i`. */
  nearbyMasks: Uint8Array;
}

export const graphLayer: TileLayer<GraphTile> = {
  name: 'graph',
  load: tile => tile,
  memoryFactor: 1.1,
};
