import type {RecapDialSpoke} from '../../src/lib/recap/recapScript';
import {ZONE_COLORS} from '../../src/themes/dataColors';
import {
  createGradient,
  drawGlow,
  drawText,
  strokePath,
  type Context,
} from './canvas';
import {easeOut, getProgress} from './easing';
import type {FigureState} from './routeFigure';
import {COLORS, withAlpha} from './style';

/** Ratios of the dial's radius. */
const INNER_RADIUS_RATIO = 0.58;
const MIN_SPOKE_RATIO = 0.08;
const UNKNOWN_SPOKE_RATIO = 0.2;
/** Each spoke grows over this ratio of the figure's progress. */
const GROWTH_RATIO = 0.08;

/** The workout as a clock face: each spoke is a moment, and its length and colour are the heart rate. */
export function drawDialFigure(
  context: Context,
  spokes: RecapDialSpoke[],
  label: string,
  {box, progress}: FigureState,
): void {
  const radius = Math.min(box.width, box.height) / 2;
  const [centerX, centerY] = [box.x + box.width / 2, box.y + box.height / 2];
  const innerRadius = radius * INNER_RADIUS_RATIO;
  const lineWidth = (Math.PI * innerRadius * 1.15) / spokes.length;
  const defaultStyle = createGradient(
    context,
    [centerX - radius, centerY + radius],
    [centerX + radius, centerY - radius],
    [COLORS.blue, COLORS.teal],
  );
  const hasHeartRate = spokes.some(spoke => spoke.ratio !== null);

  function createSpokePath(index: number, lengthRatio: number): Path2D {
    const angle = (index / spokes.length) * 2 * Math.PI;
    const path = new Path2D();
    for (const distance of [innerRadius, innerRadius + lengthRatio * radius]) {
      path.lineTo(
        centerX + distance * Math.sin(angle),
        centerY - distance * Math.cos(angle),
      );
    }
    return path;
  }

  drawGlow(
    context,
    centerX,
    centerY,
    radius * 1.25,
    COLORS.blue,
    0.3 * progress,
  );
  spokes.forEach(({ratio, zoneIndex}, index) => {
    strokePath(
      context,
      createSpokePath(index, 0.02),
      lineWidth,
      withAlpha(COLORS.mutedText, 0.3),
    );
    const growth = easeOut(
      getProgress(
        progress,
        (index / spokes.length) * (1 - GROWTH_RATIO),
        GROWTH_RATIO,
      ),
    );
    if (growth > 0 && (ratio !== null || !hasHeartRate)) {
      const lengthRatio =
        ratio === null
          ? UNKNOWN_SPOKE_RATIO
          : MIN_SPOKE_RATIO +
            ratio * (1 - INNER_RADIUS_RATIO - MIN_SPOKE_RATIO);
      strokePath(
        context,
        createSpokePath(index, lengthRatio * growth),
        lineWidth,
        zoneIndex === null ? defaultStyle : ZONE_COLORS[zoneIndex],
      );
    }
  });
  const size = innerRadius * 0.36;
  drawText(context, label, centerX, centerY + size * 0.35, {
    size,
    weight: 600,
    align: 'center',
    maxWidth: innerRadius * 1.55,
  });
}
