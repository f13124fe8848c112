import range from 'lodash/range';
import type {FlyoverScene} from '../../src/lib/flyover/protocol';
import {FONT_FAMILY} from '../shared/loadFonts';
import type {FlyoverColors} from './colors';
import type {Projector, ScreenPoint} from './projection';
import {getVectorAt, type Vector} from './space';

const MARK_INTERVALS = [1, 2, 5, 10, 20, 50, 100];
const MAX_MARK_COUNT = 12;
const OCCLUDED_OPACITY = 0.22;

export interface Frame {
  context: CanvasRenderingContext2D;
  project: Projector;
  colors: FlyoverColors;
}

function tracePaths(points: (ScreenPoint | null)[]): {
  visible: Path2D;
  occluded: Path2D;
} {
  const paths = {visible: new Path2D(), occluded: new Path2D()};
  let currentPath: Path2D | null = null;
  points.forEach((to, index) => {
    const from = points[index - 1];
    if (!from || !to) {
      currentPath = null;
      return;
    }
    const path = to.isOccluded ? paths.occluded : paths.visible;
    if (path !== currentPath) {
      path.moveTo(from.x, from.y);
      currentPath = path;
    }
    path.lineTo(to.x, to.y);
  });
  return paths;
}

function strokePath(
  context: CanvasRenderingContext2D,
  path: Path2D,
  color: string,
  width: number,
  opacity = 1,
): void {
  Object.assign(context, {
    strokeStyle: color,
    lineWidth: width,
    globalAlpha: opacity,
    lineCap: 'round',
    lineJoin: 'round',
  });
  context.stroke(path);
}

function fillCircle(
  context: CanvasRenderingContext2D,
  {x, y}: ScreenPoint,
  color: string,
  radius: number,
  opacity = 1,
): void {
  Object.assign(context, {fillStyle: color, globalAlpha: opacity});
  context.beginPath();
  context.arc(x, y, radius, 0, 2 * Math.PI);
  context.fill();
}

function drawDistanceMarks(
  {context, project, colors}: Frame,
  route: Vector[],
  {distanceM, distanceUnitM}: FlyoverScene,
  trackRatio: number,
): void {
  const unitCount = distanceM / distanceUnitM;
  const interval =
    MARK_INTERVALS.find(candidate => unitCount / candidate <= MAX_MARK_COUNT) ??
    unitCount;
  Object.assign(context, {
    font: `600 11px ${FONT_FAMILY}`,
    textAlign: 'center',
    textBaseline: 'middle',
  });
  for (const mark of range(interval, unitCount * trackRatio, interval)) {
    const point = project(getVectorAt(route, mark / unitCount));
    if (point && !point.isOccluded) {
      fillCircle(context, point, colors.routeCasing, 11);
      fillCircle(context, point, colors.mark, 9.5);
      context.fillStyle = colors.routeCasing;
      context.fillText(String(mark), point.x, point.y + 0.5);
    }
  }
}

/** Draws the route up to `trackRatio` in full, and the rest of it as a hint. Returns the points of the full part. */
export function drawRoute(
  frame: Frame,
  route: Vector[],
  scene: FlyoverScene,
  trackRatio: number,
): ScreenPoint[] {
  const {context, project, colors} = frame;
  const points = route.map(project);
  const runner = project(getVectorAt(route, trackRatio));
  const passedCount = Math.floor(trackRatio * (route.length - 1)) + 1;

  strokePath(
    context,
    tracePaths([runner, ...points.slice(passedCount)]).visible,
    colors.route,
    3,
    0.7,
  );
  const passedPoints = [...points.slice(0, passedCount), runner];
  const passed = tracePaths(passedPoints);
  strokePath(context, passed.occluded, colors.route, 4, OCCLUDED_OPACITY);
  strokePath(context, passed.visible, colors.routeCasing, 8);
  strokePath(context, passed.visible, colors.route, 5);
  drawDistanceMarks(frame, route, scene, trackRatio);

  if (points[0] && !points[0].isOccluded) {
    fillCircle(context, points[0], colors.routeCasing, 8);
    fillCircle(context, points[0], colors.start, 5.5);
  }
  if (runner) {
    fillCircle(context, runner, colors.route, 19, 0.25);
    fillCircle(context, runner, colors.routeCasing, 10);
    fillCircle(context, runner, colors.route, 7);
  }
  return passedPoints.filter(point => point !== null);
}
