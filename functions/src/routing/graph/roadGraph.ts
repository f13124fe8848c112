import type {RouteSport} from '../../../../common/schemas/routing';
import type {EdgePoint} from './edgePoints';
import type {GraphTile} from './graphLayer';
import {getNorm, type PlanePoint, type Projection} from './plane';

export const NO_ARC = -1;
export const NO_INDEX = -1;

export interface GraphPoint extends EdgePoint, PlanePoint {}

/** A tile, and the graph indexes at which its contents and those of its linked tiles begin. */
export interface StitchedTile {
  data: GraphTile;
  firstEdge: number;
  /** `NO_INDEX` for a linked tile that is not part of the graph. */
  linkedFirstEdges: number[];
}

/**
 * The part of the map that one request searches, for one sport. Edge `e` has
 * two arcs: `2e` runs along it and `2e + 1` against it.
 */
export interface RoadGraph {
  sport: RouteSport;
  projection: Projection;
  tiles: StitchedTile[];
  nodeCount: number;
  edgeCount: number;

  nodeXM: Float32Array;
  nodeYM: Float32Array;
  /** With `nextArcs`, a linked list of the arcs that leave each node, on edges that are open in either direction. */
  firstArcs: Int32Array;

  nextArcs: Int32Array;
  arcHeads: Int32Array;
  arcBearings: Uint8Array;
  isArcOpen: Uint8Array;

  edgeFlags: Uint16Array;
  edgeLengthsM: Float32Array;
  /** The absolute difference in elevation between the ends. */
  edgeRisesM: Float32Array;
  edgeTileIndexes: Uint16Array;
  /** The index of each edge, or of the edge that it was split from, within its tile. */
  edgeLocalIndexes: Int32Array;
  /** Geometry that has been decoded from a tile or produced by a split. */
  pointsByArc: Map<number, readonly GraphPoint[]>;
}

export function getEdge(arc: number): number {
  return arc >> 1;
}

export function getForwardArc(edge: number): number {
  return edge << 1;
}

export function getReverseArc(arc: number): number {
  return arc ^ 1;
}

export function getArcTail(graph: RoadGraph, arc: number): number {
  return graph.arcHeads[getReverseArc(arc)];
}

/** The straight distance between two nodes. */
export function getNodeDistanceM(
  {nodeXM, nodeYM}: RoadGraph,
  first: number,
  second: number,
): number {
  return getNorm(
    nodeXM[second] - nodeXM[first],
    nodeYM[second] - nodeYM[first],
  );
}

export function isEdgeOpen(graph: RoadGraph, edge: number): boolean {
  const arc = getForwardArc(edge);
  return (
    graph.isArcOpen[arc] === 1 || graph.isArcOpen[getReverseArc(arc)] === 1
  );
}

export function linkArc(graph: RoadGraph, arc: number): void {
  const tail = getArcTail(graph, arc);
  graph.nextArcs[arc] = graph.firstArcs[tail];
  graph.firstArcs[tail] = arc;
}

/** Allocates a list, so the inner loops of the searches follow `nextArcs` themselves. */
export function listOutgoingArcs(graph: RoadGraph, node: number): number[] {
  const arcs: number[] = [];
  for (
    let arc = graph.firstArcs[node];
    arc !== NO_ARC;
    arc = graph.nextArcs[arc]
  ) {
    arcs.push(arc);
  }
  return arcs;
}

export function reverseArcs(arcs: readonly number[]): number[] {
  return arcs.map(getReverseArc).reverse();
}

export function getArcsLengthM(
  graph: RoadGraph,
  arcs: readonly number[],
): number {
  return arcs.reduce((sumM, arc) => sumM + graph.edgeLengthsM[getEdge(arc)], 0);
}

export function getEdgeName(graph: RoadGraph, edge: number): string | null {
  const {data} = graph.tiles[graph.edgeTileIndexes[edge]];
  return data.names[data.edgeNameIndexes[graph.edgeLocalIndexes[edge]]];
}
