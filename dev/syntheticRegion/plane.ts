/** Metres east and north of the middle of the river, on a plan in which the river and all streets are straight. */
export interface Point {
  x: number;
  y: number;
}

/** Convex and counter-clockwise, without a repeated closing point. */
export type Polygon = Point[];
export type Segment = [Point, Point];

export function getLength(from: Point, to: Point): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

/** The point at `ratio` along `segment`, moved `leftM` to its left. */
export function getPointAlong(
  [from, to]: Segment,
  ratio: number,
  leftM = 0,
): Point {
  const leftRatio = leftM / getLength(from, to);
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  return {
    x: from.x + dx * ratio - dy * leftRatio,
    y: from.y + dy * ratio + dx * leftRatio,
  };
}

/** Inverse of `getPointAlong`. */
export function locatePoint(
  [from, to]: Segment,
  point: Point,
): {ratio: number; leftM: number} {
  const lengthM = getLength(from, to);
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  return {
    ratio: ((point.x - from.x) * dx + (point.y - from.y) * dy) / lengthM ** 2,
    leftM: ((point.y - from.y) * dx - (point.x - from.x) * dy) / lengthM,
  };
}

export function listEdges(polygon: Polygon): Segment[] {
  return polygon.map((point, index) => [
    point,
    polygon[(index + 1) % polygon.length],
  ]);
}

export function getArea(polygon: Polygon): number {
  return (
    listEdges(polygon).reduce(
      (sum, [from, to]) => sum + from.x * to.y - to.x * from.y,
      0,
    ) / 2
  );
}

export function getCenter(polygon: Polygon): Point {
  return {
    x: polygon.reduce((sum, {x}) => sum + x, 0) / polygon.length,
    y: polygon.reduce((sum, {y}) => sum + y, 0) / polygon.length,
  };
}

export function createRectangle(
  west: number,
  south: number,
  east: number,
  north: number,
): Polygon {
  return [
    {x: west, y: south},
    {x: east, y: south},
    {x: east, y: north},
    {x: west, y: north},
  ];
}

/** Where `segment` crosses the parallel that runs `marginM` to the left of `line`. */
export function findCrossing(
  segment: Segment,
  line: Segment,
  marginM = 0,
): Point | null {
  const [fromM, toM] = segment.map(
    point => locatePoint(line, point).leftM - marginM,
  );
  return fromM >= 0 === toM >= 0
    ? null
    : getPointAlong(segment, fromM / (fromM - toM));
}

/** The part of `polygon` that lies at least `marginM` to the left of `line`. */
export function clipPolygon(
  polygon: Polygon,
  line: Segment,
  marginM = 0,
): Polygon {
  const points = listEdges(polygon).flatMap(edge => {
    const crossing = findCrossing(edge, line, marginM);
    return [
      locatePoint(line, edge[0]).leftM >= marginM ? edge[0] : null,
      crossing,
    ].filter(point => point !== null);
  });
  return listEdges(points)
    .filter(edge => getLength(...edge) > 0.01)
    .map(([from]) => from);
}

export function insetPolygon(polygon: Polygon, marginM: number): Polygon {
  return listEdges(polygon).reduce(
    (inset, edge) => clipPolygon(inset, edge, marginM),
    polygon,
  );
}

export function containsPoint(polygon: Polygon, point: Point): boolean {
  return listEdges(polygon).every(edge => locatePoint(edge, point).leftM >= 0);
}
