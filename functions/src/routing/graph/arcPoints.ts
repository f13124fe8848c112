import {
  ELEVATION_UNITS_PER_METER,
  NO_ELEVATION,
} from '../../mapStore/elevationEncoding';
import type {EdgePoint} from './edgePoints';
import {E6_PER_DEGREE, type GraphTile} from './graphLayer';
import {
  getEdge,
  getForwardArc,
  getReverseArc,
  type GraphPoint,
  type RoadGraph,
} from './roadGraph';

export function readElevationM(tile: GraphTile, pointIndex: number): number {
  const elevation = tile.pointElevations[pointIndex];
  return elevation === NO_ELEVATION
    ? NaN
    : elevation / ELEVATION_UNITS_PER_METER;
}

export function createGraphPoint(
  {projection}: RoadGraph,
  {lat, lon, elevationM}: EdgePoint,
): GraphPoint {
  return {
    lat,
    lon,
    elevationM,
    xM: projection.getXM(lon),
    yM: projection.getYM(lat),
  };
}

function decodeEdgePoints(graph: RoadGraph, edge: number): GraphPoint[] {
  const {data} = graph.tiles[graph.edgeTileIndexes[edge]];
  const localIndex = graph.edgeLocalIndexes[edge];
  const points: GraphPoint[] = [];
  for (
    let index = data.pointOffsets[localIndex];
    index < data.pointOffsets[localIndex + 1];
    index++
  ) {
    const lat = data.pointLatsE6[index] / E6_PER_DEGREE;
    const lon = data.pointLonsE6[index] / E6_PER_DEGREE;
    points.push(
      createGraphPoint(graph, {
        lat,
        lon,
        elevationM: readElevationM(data, index),
      }),
    );
  }
  return points;
}

/** The geometry of `arc` in its direction, both ends included. */
export function getArcPoints(
  graph: RoadGraph,
  arc: number,
): readonly GraphPoint[] {
  let points = graph.pointsByArc.get(arc);
  if (!points) {
    const edge = getEdge(arc);
    points =
      arc === getForwardArc(edge)
        ? decodeEdgePoints(graph, edge)
        : getArcPoints(graph, getReverseArc(arc)).toReversed();
    graph.pointsByArc.set(arc, points);
  }
  return points;
}

/** `node` must have an open edge. */
export function getNodePoint(graph: RoadGraph, node: number): GraphPoint {
  return getArcPoints(graph, graph.firstArcs[node])[0];
}
