import type {RecapRoutePoint} from '../../src/lib/recap/recapScript';
import {
  createGradient,
  drawLayer,
  drawMarker,
  fillCircle,
  strokePath,
  type Context,
} from './canvas';
import {interpolate} from './easing';
import {COLORS, withAlpha, type Box} from './style';

/** The ground is foreshortened by this factor, as if seen from above at an angle. */
const GROUND_SCALE = 0.7;
/** In the route's units, where its radius is 1. */
const BASE_HEIGHT = 0.07;
const RELIEF_HEIGHT = 0.3;

export interface FigureState {
  box: Box;
  /** The ratio of the figure that is drawn. */
  progress: number;
  rotationRad: number;
  highlight: {range: [number, number]; opacity: number} | null;
  /** The position of the moving dot, as a ratio of the route. */
  marker: {progress: number; opacity: number} | null;
}

interface ScreenPoint {
  x: number;
  y: number;
  groundY: number;
  progress: number;
}

function projectLines(
  lines: RecapRoutePoint[][],
  {box, rotationRad}: FigureState,
): ScreenPoint[][] {
  const [sine, cosine] = [Math.sin(rotationRad), Math.cos(rotationRad)];
  const rotatedLines = lines.map(line =>
    line.map(({x, y, z, progress}) => {
      const groundY = (x * sine + y * cosine) * GROUND_SCALE;
      return {
        x: x * cosine - y * sine,
        y: groundY - BASE_HEIGHT - z * RELIEF_HEIGHT,
        groundY,
        progress,
      };
    }),
  );
  const points = rotatedLines.flat();
  const left = Math.min(...points.map(point => point.x));
  const right = Math.max(...points.map(point => point.x));
  const top = Math.min(...points.map(point => point.y));
  const bottom = Math.max(...points.map(point => point.groundY));
  const scale = Math.min(
    box.width / (right - left),
    box.height / (bottom - top),
  );
  const toX = (x: number): number =>
    box.x + box.width / 2 + (x - (left + right) / 2) * scale;
  const toY = (y: number): number =>
    box.y + box.height / 2 + (y - (top + bottom) / 2) * scale;
  return rotatedLines.map(line =>
    line.map(({x, y, groundY, progress}) => ({
      x: toX(x),
      y: toY(y),
      groundY: toY(groundY),
      progress,
    })),
  );
}

/** Null where `line` does not cover `progress`, as in a hidden stretch. */
function findPoint(line: ScreenPoint[], progress: number): ScreenPoint | null {
  const index = line.findIndex(point => point.progress > progress);
  if (index < 1) {
    return null;
  }
  const [from, to] = [line[index - 1], line[index]];
  const ratio = (progress - from.progress) / (to.progress - from.progress);
  return {
    x: interpolate(from.x, to.x, ratio),
    y: interpolate(from.y, to.y, ratio),
    groundY: interpolate(from.groundY, to.groundY, ratio),
    progress,
  };
}

function clipLines(
  lines: ScreenPoint[][],
  start: number,
  end: number,
): ScreenPoint[][] {
  return lines.map(line =>
    [
      ...line.filter(({progress}) => progress >= start && progress <= end),
      findPoint(line, end) ?? [],
    ].flat(),
  );
}

function createLinePath(
  lines: ScreenPoint[][],
  level: 'y' | 'groundY',
): Path2D {
  const path = new Path2D();
  for (const line of lines) {
    line.forEach((point, index) =>
      index === 0
        ? path.moveTo(point.x, point[level])
        : path.lineTo(point.x, point[level]),
    );
  }
  return path;
}

/** The wall between the line and the ground. All its quadrilaterals wind the same way, so they fill as one shape. */
function createWallPath(lines: ScreenPoint[][]): Path2D {
  const path = new Path2D();
  for (const line of lines) {
    for (let index = 1; index < line.length; index++) {
      const [left, right] = [line[index - 1], line[index]].sort(
        (a, b) => a.x - b.x,
      );
      path.moveTo(left.x, left.y);
      path.lineTo(right.x, right.y);
      path.lineTo(right.x, right.groundY);
      path.lineTo(left.x, left.groundY);
      path.closePath();
    }
  }
  return path;
}

function drawRaisedLines(
  context: Context,
  lines: ScreenPoint[][],
  style: string | CanvasGradient,
): void {
  const path = createLinePath(lines, 'y');
  drawLayer(context, 0.2, 0, () => {
    context.fillStyle = style;
    context.fill(createWallPath(lines));
  });
  drawLayer(context, 0.07, 0, () => strokePath(context, path, 46, style));
  drawLayer(context, 0.14, 0, () => strokePath(context, path, 27, style));
  strokePath(context, path, 12, style);
}

/** The route as a ribbon that rises with the ground's elevation. */
export function drawRouteFigure(
  context: Context,
  routeLines: RecapRoutePoint[][],
  state: FigureState,
): void {
  const {box, progress, highlight, marker} = state;
  const lines = projectLines(routeLines, state);
  strokePath(
    context,
    createLinePath(lines, 'groundY'),
    5,
    withAlpha(COLORS.mutedText, 0.4),
  );
  const gradient = createGradient(
    context,
    [box.x, box.y + box.height],
    [box.x + box.width, box.y],
    [COLORS.blue, COLORS.teal],
  );
  const drawnLines = clipLines(lines, 0, progress);
  drawRaisedLines(context, drawnLines, gradient);

  const [start] = drawnLines[0];
  if (start) {
    fillCircle(context, start.x, start.y, 15, COLORS.text);
    fillCircle(context, start.x, start.y, 7, COLORS.blue);
  }
  if (highlight) {
    drawLayer(context, highlight.opacity, 0, () =>
      drawRaisedLines(
        context,
        clipLines(lines, ...highlight.range),
        COLORS.gold,
      ),
    );
  }
  if (marker) {
    for (const point of lines.flatMap(
      line => findPoint(line, marker.progress) ?? [],
    )) {
      drawLayer(context, marker.opacity, 0, () =>
        drawMarker(context, point.x, point.y, COLORS.teal),
      );
    }
  }
}
