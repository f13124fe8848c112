import round from 'lodash/round';
import {getCumulativeDistancesM} from '../../../../common/geometry/distance';
import {encodePolyline} from '../../../../common/geometry/polyline';
import type {Path} from '../../../../common/schemas/routing';
import {getArcPoints} from '../graph/arcPoints';
import {EdgeFlag, isOffRoad} from '../graph/edgeFlags';
import type {EdgePoint} from '../graph/edgePoints';
import {getEdge, type RoadGraph} from '../graph/roadGraph';
import {createElevationSummary} from './elevationSummary';
import {listManeuvers} from './listManeuvers';
import type {PoiIndex} from './poiIndex';

export interface PathOutline {
  /** Where the line begins and ends. Each is joined to the arcs by a straight connector. */
  from: EdgePoint;
  to: EdgePoint;
  arcs: readonly number[];
}

/** The two lengths are disjoint: an unpaved cycleway counts as a cycleway on a ride, and as off-road on foot. */
export function getSurfaceLengthsM(
  graph: RoadGraph,
  arcs: readonly number[],
): {offRoadM: number; cyclewayM: number} {
  const lengths = {offRoadM: 0, cyclewayM: 0};
  for (const edge of arcs.map(getEdge)) {
    const flags = graph.edgeFlags[edge];
    if (
      flags & EdgeFlag.cycleway &&
      (graph.sport === 'ride' || !isOffRoad(flags))
    ) {
      lengths.cyclewayM += graph.edgeLengthsM[edge];
    } else if (isOffRoad(flags)) {
      lengths.offRoadM += graph.edgeLengthsM[edge];
    }
  }
  return lengths;
}

/** Turns the result of a search into the shape that the callables return. */
export function createPath(
  graph: RoadGraph,
  poiIndex: PoiIndex,
  {from, to, arcs}: PathOutline,
): Path {
  const points = [from];
  function appendPoint(point: EdgePoint): void {
    const last = points[points.length - 1];
    if (point.lat !== last.lat || point.lon !== last.lon) {
      points.push(point);
    }
  }
  const arcPointIndexes = arcs.map(arc => {
    const arcPoints = getArcPoints(graph, arc);
    appendPoint(arcPoints[0]);
    const firstIndex = points.length - 1;
    arcPoints.forEach(appendPoint);
    return firstIndex;
  });
  appendPoint(to);

  const distancesM = getCumulativeDistancesM(points);
  const distanceM = distancesM[points.length - 1];
  const arcOffsetsM = arcPointIndexes.map(pointIndex => distancesM[pointIndex]);
  const {offRoadM, cyclewayM} = getSurfaceLengthsM(graph, arcs);
  const getRatio = (lengthM: number): number =>
    distanceM > 0 ? Math.min(1, round(lengthM / distanceM, 3)) : 0;
  return {
    polyline: encodePolyline(points),
    distanceM: round(distanceM, 1),
    ...createElevationSummary(
      distancesM,
      points.map(point => point.elevationM),
    ),
    offRoadRatio: getRatio(offRoadM),
    cyclewayRatio: getRatio(cyclewayM),
    maneuvers: listManeuvers(graph, arcs, arcOffsetsM),
    pois: poiIndex.listPassedPois(arcs, arcOffsetsM),
  };
}
