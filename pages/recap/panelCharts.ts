import type {
  EffortPanel,
  ProfilePanel,
  SplitsPanel,
} from '../../src/lib/recap/recapScript';
import {ZONE_COLORS} from '../../src/themes/dataColors';
import {
  createGradient,
  drawEntering,
  drawLayer,
  drawMarker,
  drawText,
  fillRoundedBox,
  strokePath,
  type Context,
} from './canvas';
import {easeInOut, easeOut, getProgress} from './easing';
import {COLORS, withAlpha, type Box} from './style';

const BAR_GAP_RATIO = 0.2;
const BAR_LABEL_HEIGHT = 42;
const MAX_LABELED_BAR_COUNT = 11;

/** How much of a profile is drawn `timeS` into its scene. */
export function getProfileProgress(timeS: number): number {
  return easeInOut(getProgress(timeS, 0.15, 1.4));
}

/** Bars grow one after another, from the left. */
function getBarGrowth(timeS: number, index: number, barCount: number): number {
  return easeOut(getProgress(timeS, 0.2 + (index / barCount) * 0.55, 0.5));
}

export function drawSplitsChart(
  context: Context,
  {bars, fastestIndex}: SplitsPanel,
  box: Box,
  timeS: number,
): void {
  const slotWidth = box.width / (bars.length - BAR_GAP_RATIO);
  const width = slotWidth * (1 - BAR_GAP_RATIO);
  const hasLabels = bars.length <= MAX_LABELED_BAR_COUNT;
  const plotHeight = box.height - (hasLabels ? BAR_LABEL_HEIGHT : 0);
  const bottom = box.y + plotHeight;
  const barStyle = createGradient(
    context,
    [0, bottom],
    [0, box.y],
    [withAlpha(COLORS.blue, 0.45), COLORS.teal],
  );
  const fastestStyle = createGradient(
    context,
    [0, bottom],
    [0, box.y],
    [COLORS.orange, COLORS.gold],
  );
  bars.forEach(({ratio, label}, index) => {
    const growth = getBarGrowth(timeS, index, bars.length);
    const height = ratio * plotHeight * growth;
    const x = box.x + index * slotWidth;
    const isFastest = index === fastestIndex;
    fillRoundedBox(
      context,
      {x, y: bottom - height, width, height},
      18,
      isFastest ? fastestStyle : barStyle,
    );
    drawLayer(context, hasLabels ? growth : 0, 0, () =>
      drawText(context, label, x + width / 2, box.y + box.height, {
        size: 30,
        align: 'center',
        maxWidth: slotWidth - 10,
        color: isFastest ? COLORS.gold : COLORS.mutedText,
      }),
    );
  });
}

export function drawProfileChart(
  context: Context,
  {type, ratios}: ProfilePanel,
  box: Box,
  timeS: number,
): void {
  const color = type === 'elevation' ? COLORS.teal : COLORS.heartRate;
  const bottom = box.y + box.height;
  const lastIndex = Math.round(getProfileProgress(timeS) * (ratios.length - 1));
  const getX = (index: number): number =>
    box.x + (index / (ratios.length - 1)) * box.width;
  const getY = (ratio: number): number =>
    bottom - 24 - ratio * (box.height - 24);
  const linePath = new Path2D();
  const areaPath = new Path2D();
  for (let index = 1; index <= lastIndex; index++) {
    const [from, to] = [ratios[index - 1], ratios[index]];
    if (from !== null && to !== null) {
      for (const path of [linePath, areaPath]) {
        path.moveTo(getX(index - 1), getY(from));
        path.lineTo(getX(index), getY(to));
      }
      areaPath.lineTo(getX(index), bottom);
      areaPath.lineTo(getX(index - 1), bottom);
    }
  }
  context.fillStyle = createGradient(
    context,
    [0, box.y],
    [0, bottom],
    [withAlpha(color, 0.5), withAlpha(color, 0.02)],
  );
  context.fill(areaPath);
  strokePath(context, linePath, 8, color);
  const lastRatio = ratios[lastIndex];
  if (lastRatio !== null) {
    drawMarker(context, getX(lastIndex), getY(lastRatio), color);
  }
}

export function drawZonesChart(
  context: Context,
  {zones}: EffortPanel,
  box: Box,
  timeS: number,
): void {
  const rowHeight = box.height / zones.length;
  const barX = box.x + 72;
  const barWidth = box.width - 72 - 150;
  zones.forEach(({label, duration, ratio}, index) => {
    const y = box.y + index * rowHeight + 14;
    const bar = {x: barX, y, width: barWidth, height: 26};
    drawText(context, label, box.x, y + 24, {
      size: 32,
      weight: 600,
      color: COLORS.mutedText,
    });
    fillRoundedBox(context, bar, 13, withAlpha(COLORS.text, 0.08));
    fillRoundedBox(
      context,
      {
        ...bar,
        width: barWidth * ratio * getBarGrowth(timeS, index, zones.length),
      },
      13,
      ZONE_COLORS[index],
    );
    drawEntering(context, timeS, 0.2 + index * 0.08, () =>
      drawText(context, duration, box.x + box.width, y + 24, {
        size: 32,
        align: 'right',
      }),
    );
  });
}
