import {RECAP_HEIGHT, RECAP_WIDTH} from '../../src/lib/recap/recapTimeline';
import {createContext, createGradient, drawGlow, strokePath} from './canvas';
import {COLORS, withAlpha} from './style';

const CONTOUR_COUNT = 17;
const CONTOUR_SPACING = 88;
const CONTOUR_POINT_COUNT = 180;

/** A closed, irregular ring, like a contour line around a summit at the top right. */
function createContour(level: number): Path2D {
  const path = new Path2D();
  for (let index = 0; index <= CONTOUR_POINT_COUNT; index++) {
    const angle = (index / CONTOUR_POINT_COUNT) * 2 * Math.PI;
    const distortion =
      0.09 * Math.sin(3 * angle + level * 0.22) +
      0.04 * Math.sin(5 * angle - level * 0.3) +
      0.012 * Math.sin(11 * angle + level * 0.4);
    const radius = level * CONTOUR_SPACING * (1 + distortion);
    path.lineTo(960 + radius * Math.cos(angle), 300 + radius * Math.sin(angle));
  }
  return path;
}

/** The backdrop does not change, so it is drawn once and copied into each frame. */
export function createBackground(): HTMLCanvasElement {
  const context = createContext(RECAP_WIDTH, RECAP_HEIGHT);
  context.fillStyle = createGradient(
    context,
    [0, 0],
    [420, RECAP_HEIGHT],
    ['#0B4466', '#0A2447', '#08142C', COLORS.night],
  );
  context.fillRect(0, 0, RECAP_WIDTH, RECAP_HEIGHT);
  drawGlow(context, 40, -40, 1000, '#19B5B0', 0.5);
  drawGlow(context, 1120, 900, 900, '#0071CE', 0.4);
  drawGlow(context, 0, 1980, 900, '#4B3FD9', 0.32);
  const contourStyle = createGradient(
    context,
    [0, 0],
    [0, 1500],
    [withAlpha(COLORS.text, 0.1), withAlpha(COLORS.text, 0)],
  );
  for (let level = 1; level <= CONTOUR_COUNT; level++) {
    strokePath(context, createContour(level), 2, contourStyle);
  }
  return context.canvas;
}
