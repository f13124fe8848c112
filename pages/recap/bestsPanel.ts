import type {BestsPanel} from '../../src/lib/recap/recapScript';
import {
  createGradient,
  drawEntering,
  drawGlow,
  drawLayer,
  drawQuantity,
  drawText,
  fillCircle,
  type Context,
} from './canvas';
import {easeOut, getProgress} from './easing';
import {COLORS, type Box} from './style';

const MEDAL_RADIUS = 92;
const SPARK_COUNT = 28;
const SPARK_COLORS = [COLORS.gold, COLORS.teal, COLORS.text, COLORS.orange];
/** Successive multiples of this angle spread evenly around a circle. */
const GOLDEN_ANGLE_RAD = 2.39996;

export function fillStar(
  context: Context,
  x: number,
  y: number,
  radius: number,
  color: string,
): void {
  context.beginPath();
  for (let index = 0; index < 10; index++) {
    const distance = index % 2 === 0 ? radius : radius * 0.46;
    context.lineTo(
      x + distance * Math.sin((index * Math.PI) / 5),
      y - distance * Math.cos((index * Math.PI) / 5),
    );
  }
  context.fillStyle = color;
  context.fill();
}

function drawMedal(
  context: Context,
  x: number,
  y: number,
  timeS: number,
): void {
  const burst = getProgress(timeS, 0.25, 1.5);
  drawLayer(context, burst > 0 ? 1 - burst ** 2 : 0, 0, () => {
    for (let index = 0; index < SPARK_COUNT; index++) {
      const distance = easeOut(burst) * (130 + (index / SPARK_COUNT) * 260);
      const angle = index * GOLDEN_ANGLE_RAD;
      fillCircle(
        context,
        x + distance * Math.cos(angle),
        y + distance * Math.sin(angle) + 70 * burst ** 2,
        5 + (index % 3) * 3,
        SPARK_COLORS[index % SPARK_COLORS.length],
      );
    }
  });
  const radius = MEDAL_RADIUS * easeOut(getProgress(timeS, 0.1, 0.45));
  drawGlow(context, x, y, MEDAL_RADIUS * 2.4, COLORS.gold, 0.45);
  fillCircle(
    context,
    x,
    y,
    radius,
    createGradient(
      context,
      [x - radius, y - radius],
      [x + radius, y + radius],
      ['#FFE9A8', '#F2A516'],
    ),
  );
  fillStar(context, x, y + 3, radius * 0.6, '#7F5400');
}

/** The first best is the headline; up to three more are listed under it. */
export function drawBests(
  context: Context,
  {label, bests: [headline, ...others]}: BestsPanel,
  box: Box,
  timeS: number,
): void {
  const listedBests = others.slice(0, 3);
  const right = box.x + box.width;
  const top = box.y + (3 - listedBests.length) * 36;
  const maxWidth = box.width - 2 * MEDAL_RADIUS - 40;
  drawMedal(context, right - MEDAL_RADIUS, top + 125, timeS);
  drawText(context, label.toUpperCase(), box.x, top + 30, {
    size: 34,
    weight: 600,
    color: COLORS.gold,
  });
  drawQuantity(context, headline.quantity, box.x, top + 180, {
    size: 150,
    maxWidth: maxWidth - 100,
  });
  drawText(context, headline.label, box.x, top + 254, {size: 50, maxWidth});
  listedBests.forEach((best, index) =>
    drawEntering(context, timeS, 0.4 + index * 0.12, () => {
      const y = top + 366 + index * 72;
      fillStar(context, box.x + 17, y - 14, 18, COLORS.gold);
      drawText(context, best.label, box.x + 54, y, {
        size: 40,
        color: COLORS.mutedText,
      });
      drawQuantity(context, best.quantity, right, y, {
        size: 46,
        align: 'right',
      });
    }),
  );
}
