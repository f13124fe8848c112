import Flatbush from 'flatbush';
import sortBy from 'lodash/sortBy';
import times from 'lodash/times';
import type {
  OsmElement,
  OsmTags,
} from '../../functions/src/mapBuilder/osm/osmData';
import {COLLINEAR_TOLERANCE_M} from './blocks';
import {toPosition} from './landscape';
import {
  getLength,
  getPointAlong,
  listEdges,
  locatePoint,
  type Point,
  type Polygon,
  type Segment,
} from './plane';
import type {Random} from './random';
import type {Street} from './streets';

/** Straight lines of the plan need intermediate nodes in order to bend. */
const NODE_SPACING_M = 28;
/** How far a way swings sideways between junctions, relative to their distance, by `highway` tag. */
const WINDING_RATIOS: Partial<Record<string, number>> = {
  path: 0.1,
  footway: 0.11,
  track: 0.03,
};

/** The points of `segment` from its start up to, but not including, its end. */
function listSegmentPoints(
  segment: Segment,
  getLeftM: (ratio: number) => number = () => 0,
): Point[] {
  const pointCount = Math.ceil(getLength(...segment) / NODE_SPACING_M);
  return times(pointCount, index =>
    getPointAlong(segment, index / pointCount, getLeftM(index / pointCount)),
  );
}

/** Turns shapes on the plan into OpenStreetMap elements. */
export class OsmDrawing {
  private readonly nodes: OsmElement[] = [];
  private readonly ways: OsmElement[] = [];

  addNode(point: Point, tags?: OsmTags): number {
    const id = this.nodes.length + 1;
    this.nodes.push({type: 'node', id, ...toPosition(point), tags});
    return id;
  }

  addArea(polygon: Polygon, tags: OsmTags): void {
    const refs = listEdges(polygon)
      .flatMap(edge => listSegmentPoints(edge))
      .map(point => this.addNode(point));
    if (refs.length >= 3) {
      this.addWay([...refs, refs[0]], tags);
    }
  }

  /** Streets share a node wherever one ends on another. Returns those junctions. */
  addStreets(streets: Street[], random: Random): Point[] {
    const endpoints = streets.flatMap(street => street.segment);
    const index = new Flatbush(endpoints.length);
    endpoints.forEach(({x, y}) =>
      index.add(
        x - COLLINEAR_TOLERANCE_M,
        y - COLLINEAR_TOLERANCE_M,
        x + COLLINEAR_TOLERANCE_M,
        y + COLLINEAR_TOLERANCE_M,
      ),
    );
    index.finish();
    // Of the endpoints that coincide, the first becomes the junction.
    const junctions = endpoints.map((point, pointIndex) =>
      Math.min(...index.search(point.x, point.y, point.x, point.y)) ===
      pointIndex
        ? {...point, id: this.addNode(point)}
        : null,
    );
    for (const {segment, tags} of streets) {
      const [from, to] = segment;
      const nearbyIndexes = index.search(
        Math.min(from.x, to.x),
        Math.min(from.y, to.y),
        Math.max(from.x, to.x),
        Math.max(from.y, to.y),
      );
      const stops = sortBy(
        nearbyIndexes
          .flatMap(pointIndex => junctions[pointIndex] ?? [])
          .filter(
            junction =>
              Math.abs(locatePoint(segment, junction).leftM) <
              COLLINEAR_TOLERANCE_M,
          ),
        junction => getLength(from, junction),
      );
      const windingRatio = tags.bridge
        ? 0
        : (WINDING_RATIOS[tags.highway!] ?? 0);
      const refs = stops
        .slice(1)
        .flatMap((stop, stopIndex) => [
          ...this.addWindingNodes(
            [stops[stopIndex], stop],
            windingRatio,
            random,
          ),
          stop.id,
        ]);
      this.addWay([stops[0].id, ...refs], tags);
    }
    return endpoints;
  }

  listElements(): OsmElement[] {
    return [...this.nodes, ...this.ways];
  }

  private addWindingNodes(
    segment: Segment,
    windingRatio: number,
    random: Random,
  ): number[] {
    const amplitudeM = windingRatio * getLength(...segment);
    const [phase, frequency] = [random(0, 2 * Math.PI), random(4, 9)];
    const points = listSegmentPoints(
      segment,
      ratio =>
        amplitudeM *
        Math.sin(Math.PI * ratio) *
        Math.sin(phase + frequency * ratio),
    );
    return points.slice(1).map(point => this.addNode(point));
  }

  private addWay(refs: number[], tags: OsmTags): void {
    this.ways.push({type: 'way', id: this.ways.length + 1, refs, tags});
  }
}
