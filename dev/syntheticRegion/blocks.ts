import maxBy from 'lodash/maxBy';
import type {District, LandUse} from './districts';
import {TOWN_CENTER} from './landscape';
import {
  clipPolygon,
  findCrossing,
  getArea,
  getLength,
  getPointAlong,
  listEdges,
  locatePoint,
  type Point,
  type Polygon,
  type Segment,
} from './plane';
import type {Random} from './random';

const BLOCK_AREAS_M2: Record<LandUse, number> = {
  urban: 15_000,
  village: 42_000,
  park: 50_000,
  wood: 120_000,
  farmland: 130_000,
};
/** A new street moves this far to meet an existing junction, which makes a crossroads. */
const SNAP_DISTANCE_M = 30;
export const COLLINEAR_TOLERANCE_M = 0.05;

export interface Block {
  polygon: Polygon;
  landUse: LandUse;
}

export interface Cut {
  segment: Segment;
  landUse: LandUse;
  /** 0 for the first cut through a district. */
  depth: number;
}

function snapToJunction(
  point: Point,
  polygon: Polygon,
  junctions: Point[],
): Point {
  const isOnOutline = (junction: Point): boolean => {
    const marginsM = listEdges(polygon).map(
      edge => locatePoint(edge, junction).leftM,
    );
    return Math.abs(Math.min(...marginsM)) < COLLINEAR_TOLERANCE_M;
  };
  return (
    junctions.find(
      junction =>
        getLength(junction, point) < SNAP_DISTANCE_M && isOnOutline(junction),
    ) ?? point
  );
}

/** A line across `polygon`, about perpendicular to the edge along which the polygon is longest. */
function chooseCut(
  polygon: Polygon,
  junctions: Point[],
  random: Random,
): Segment {
  const edge = maxBy(listEdges(polygon), candidate => getLength(...candidate))!;
  const ratios = polygon.map(point => locatePoint(edge, point).ratio);
  const marginsM = polygon.map(point => locatePoint(edge, point).leftM);
  const [minRatio, maxRatio, depthM] = [
    Math.min(...ratios),
    Math.max(...ratios),
    Math.max(...marginsM),
  ];
  const ratio = minRatio + (maxRatio - minRatio) * random(0.4, 0.6);
  const line: Segment = [
    getPointAlong(edge, ratio),
    getPointAlong(edge, ratio + random(-0.04, 0.04), depthM),
  ];
  const [from, to] = listEdges(polygon).flatMap(
    side => findCrossing(side, line) ?? [],
  );
  return [
    snapToJunction(from, polygon, junctions),
    snapToJunction(to, polygon, junctions),
  ];
}

function areNeighbors(first: District, second: District): boolean {
  return (
    Math.abs(first.column - second.column) <= 1 &&
    Math.abs(first.row - second.row) <= 1
  );
}

/** Halves each district again and again, until its blocks have the size that suits its land use. */
export function divideDistricts(
  districts: District[],
  random: Random,
): {blocks: Block[]; cuts: Cut[]} {
  const junctions = new Map(
    districts.map(district => [district, [...district.polygon]]),
  );
  const blocks: Block[] = [];
  const cuts: Cut[] = [];

  function dividePolygon(
    polygon: Polygon,
    district: District,
    depth: number,
  ): void {
    const {landUse} = district;
    const sprawlFactor =
      landUse === 'urban' ? 0.8 + getLength(district, TOWN_CENTER) / 1500 : 1;
    if (
      getArea(polygon) <
      BLOCK_AREAS_M2[landUse] * sprawlFactor * random(0.8, 1.3)
    ) {
      blocks.push({polygon, landUse});
      return;
    }
    const [from, to] = chooseCut(polygon, junctions.get(district)!, random);
    districts
      .filter(other => areNeighbors(district, other))
      .forEach(neighbor => junctions.get(neighbor)!.push(from, to));
    cuts.push({segment: [from, to], landUse, depth});
    dividePolygon(clipPolygon(polygon, [from, to]), district, depth + 1);
    dividePolygon(clipPolygon(polygon, [to, from]), district, depth + 1);
  }

  districts.forEach(district => dividePolygon(district.polygon, district, 0));
  return {blocks, cuts};
}
