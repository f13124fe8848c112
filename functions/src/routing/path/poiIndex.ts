import Flatbush from 'flatbush';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import {getPathLengthM} from '../../../../common/geometry/distance';
import type {PointOfInterest} from '../../../../common/schemas/pois';
import type {Path} from '../../../../common/schemas/routing';
import {getArcPoints} from '../graph/arcPoints';
import {EdgeFlag} from '../graph/edgeFlags';
import {splitPoints} from '../graph/edgePoints';
import {findNearestLocation} from '../graph/plane';
import {
  getArcTail,
  getEdge,
  getForwardArc,
  type RoadGraph,
} from '../graph/roadGraph';

/** A landmark's position is the centre of its building; a viewpoint has to be stood on. */
const LANDMARK_RADIUS_M = 50;
const VIEWPOINT_RADIUS_M = 25;

export interface PassedPoi {
  poi: PointOfInterest;
  /** The distance between the point and the edge. */
  offsetM: number;
}

export function isViewpoint(poi: PointOfInterest): boolean {
  return poi.category === 'viewpoint';
}

export function isLandmark(poi: PointOfInterest): boolean {
  return poi.isNotable && poi.category !== 'town';
}

/** One sight is often mapped twice under one name, as a bridge and as its outline. */
function getPoiKey({category, name, id}: PointOfInterest): string {
  return `${category}/${name ?? id}`;
}

/** Finds the notable points and viewpoints that edges pass. */
export class PoiIndex {
  private readonly pois: PointOfInterest[];
  private readonly spatialIndex: Flatbush | null = null;
  private readonly poisByEdge = new Map<number, PassedPoi[]>();

  constructor(
    private readonly graph: RoadGraph,
    pois: readonly PointOfInterest[],
  ) {
    this.pois = pois.filter(poi => isLandmark(poi) || isViewpoint(poi));
    if (this.pois.length > 0) {
      this.spatialIndex = new Flatbush(this.pois.length);
      for (const {position} of this.pois) {
        this.spatialIndex.add(
          graph.projection.getXM(position.lon),
          graph.projection.getYM(position.lat),
        );
      }
      this.spatialIndex.finish();
    }
  }

  getEdgePois(edge: number): PassedPoi[] {
    let passedPois = this.poisByEdge.get(edge);
    if (!passedPois) {
      passedPois = this.findEdgePois(edge);
      this.poisByEdge.set(edge, passedPois);
    }
    return passedPois;
  }

  getPassedLandmarks(arcs: readonly number[]): Set<PointOfInterest> {
    const landmarks = new Set<PointOfInterest>();
    for (const arc of arcs) {
      for (const {poi} of this.getEdgePois(getEdge(arc))) {
        if (isLandmark(poi)) {
          landmarks.add(poi);
        }
      }
    }
    return landmarks;
  }

  countLandmarks(arcs: readonly number[]): number {
    return uniqBy([...this.getPassedLandmarks(arcs)], getPoiKey).length;
  }

  /** Each point once, at the distance where the path comes nearest to it. */
  listPassedPois(
    arcs: readonly number[],
    arcOffsetsM: readonly number[],
  ): Path['pois'] {
    const nearestPasses = new Map<
      PointOfInterest,
      {arcIndex: number; offsetM: number}
    >();
    arcs.forEach((arc, arcIndex) => {
      for (const {poi, offsetM} of this.getEdgePois(getEdge(arc))) {
        if (offsetM < (nearestPasses.get(poi)?.offsetM ?? Infinity)) {
          nearestPasses.set(poi, {arcIndex, offsetM});
        }
      }
    });
    const pois = [...nearestPasses].map(([poi, {arcIndex}]) => {
      const points = getArcPoints(this.graph, arcs[arcIndex]);
      const [pointsBefore] = splitPoints(
        points,
        findNearestLocation(
          points,
          this.graph.projection.project(poi.position),
        ),
      );
      return {
        ...poi,
        distanceFromStartM: Math.round(
          arcOffsetsM[arcIndex] + getPathLengthM(pointsBefore),
        ),
      };
    });
    return sortBy(
      uniqBy(
        sortBy(pois, poi => !poi.isNotable),
        getPoiKey,
      ),
      'distanceFromStartM',
    );
  }

  /** Not cached, for a scan of the whole graph. */
  findEdgePois(edge: number): PassedPoi[] {
    const {graph} = this;
    if (!this.spatialIndex || graph.edgeFlags[edge] & EdgeFlag.tunnel) {
      return [];
    }
    const arc = getForwardArc(edge);
    const tail = getArcTail(graph, arc);
    const head = graph.arcHeads[arc];
    // The whole edge lies within half its length of the midpoint between its ends.
    const xM = (graph.nodeXM[tail] + graph.nodeXM[head]) / 2;
    const yM = (graph.nodeYM[tail] + graph.nodeYM[head]) / 2;
    const reachM = graph.edgeLengthsM[edge] / 2 + LANDMARK_RADIUS_M;
    return this.spatialIndex
      .search(xM - reachM, yM - reachM, xM + reachM, yM + reachM)
      .map(poiIndex => this.pois[poiIndex])
      .map(poi => ({
        poi,
        offsetM: findNearestLocation(
          getArcPoints(graph, arc),
          graph.projection.project(poi.position),
        ).distanceM,
      }))
      .filter(
        ({poi, offsetM}) =>
          offsetM <=
          (isViewpoint(poi) ? VIEWPOINT_RADIUS_M : LANDMARK_RADIUS_M),
      );
  }
}
