import type {
  RecapPanel,
  RecapScript,
  RecapStatistic,
} from '../../src/lib/recap/recapScript';
import {RECAP_WIDTH} from '../../src/lib/recap/recapTimeline';
import {drawBests, fillStar} from './bestsPanel';
import {
  createGradient,
  drawEntering,
  drawQuantity,
  drawText,
  fillRoundedBox,
  measureText,
  type Context,
} from './canvas';
import {drawLogo} from './logo';
import {drawProfileChart, drawSplitsChart, drawZonesChart} from './panelCharts';
import {COLORS, CONTENT_WIDTH, MARGIN, withAlpha} from './style';

// Story viewers cover about 200 pixels at the top and bottom, so content stays between them.
const CARD = {x: MARGIN - 24, y: 1070, width: CONTENT_WIDTH + 48, height: 640};
const CARD_CONTENT = {
  x: CARD.x + 60,
  y: CARD.y + 58,
  width: CARD.width - 120,
  height: CARD.height - 116,
};
const CHART = {
  ...CARD_CONTENT,
  y: CARD_CONTENT.y + 276,
  height: CARD_CONTENT.height - 276,
};
const LABEL_STYLE = {size: 38, color: COLORS.mutedText};

export function drawHeader(
  context: Context,
  {title, subtitle}: RecapScript,
): void {
  drawText(context, title, MARGIN, 262, {
    size: 88,
    weight: 600,
    maxWidth: CONTENT_WIDTH,
  });
  drawText(context, subtitle, MARGIN, 330, {
    size: 42,
    color: '#CFE6F2',
    maxWidth: CONTENT_WIDTH,
  });
}

/** The running totals under the figure while it is drawn. */
export function drawCounters(
  context: Context,
  steps: RecapStatistic[][],
  progress: number,
): void {
  const [main, secondary] = steps[Math.round(progress * (steps.length - 1))];
  // The unit goes in the label, where it holds still while the digits change width.
  const [{value, unit}] = main.quantity;
  drawText(context, value, MARGIN, 1590, {
    size: 190,
    weight: 600,
    maxWidth: secondary ? 560 : CONTENT_WIDTH,
  });
  drawText(
    context,
    unit ? `${main.label} · ${unit}` : main.label,
    MARGIN + 4,
    1656,
    LABEL_STYLE,
  );
  if (secondary) {
    drawQuantity(context, secondary.quantity, RECAP_WIDTH - MARGIN, 1590, {
      size: 76,
      align: 'right',
    });
    drawText(context, secondary.label, RECAP_WIDTH - MARGIN, 1656, {
      ...LABEL_STYLE,
      align: 'right',
    });
  }
}

export function drawCard(context: Context): void {
  fillRoundedBox(
    context,
    CARD,
    60,
    createGradient(
      context,
      [0, CARD.y],
      [0, CARD.y + CARD.height],
      [withAlpha(COLORS.text, 0.11), withAlpha(COLORS.text, 0.04)],
    ),
  );
  Object.assign(context, {
    lineWidth: 2,
    strokeStyle: withAlpha(COLORS.text, 0.12),
  });
  context.stroke();
}

export function drawPanel(
  context: Context,
  panel: RecapPanel,
  timeS: number,
): void {
  if (panel.type === 'bests') {
    drawBests(context, panel, CARD_CONTENT, timeS);
    return;
  }
  const {x, y, width} = CARD_CONTENT;
  drawText(context, panel.label.toUpperCase(), x, y + 30, {
    size: 34,
    weight: 600,
    color: panel.type === 'splits' ? COLORS.gold : COLORS.teal,
  });
  drawQuantity(context, panel.quantity, x, y + 166, {size: 136});
  drawText(context, panel.caption, x, y + 230, {
    ...LABEL_STYLE,
    maxWidth: width,
  });
  if (panel.type === 'splits') {
    drawSplitsChart(context, panel, CHART, timeS);
  } else if (panel.type === 'effort') {
    drawZonesChart(context, panel, CHART, timeS);
  } else {
    drawProfileChart(context, panel, CHART, timeS);
  }
}

function drawBadge(context: Context, badge: string, y: number): void {
  const style = {size: 36, weight: 600, color: COLORS.gold} as const;
  fillRoundedBox(
    context,
    {x: MARGIN, y, width: measureText(context, badge, style) + 112, height: 76},
    38,
    withAlpha(COLORS.gold, 0.16),
  );
  fillStar(context, MARGIN + 44, y + 39, 19, COLORS.gold);
  drawText(context, badge, MARGIN + 78, y + 51, style);
}

export function drawClosingCard(
  context: Context,
  {statistics: [main, ...others], badge, appName}: RecapScript,
  timeS: number,
): void {
  const mainY = others.length > 0 ? 1370 : 1480;
  if (badge !== null) {
    drawEntering(context, timeS, 0.55, () =>
      drawBadge(context, badge, mainY - 262),
    );
  }
  drawEntering(context, timeS, 0.1, () =>
    drawQuantity(context, main.quantity, MARGIN - 4, mainY, {
      size: 210,
      maxWidth: CONTENT_WIDTH - 130,
    }),
  );
  others.forEach(({label, quantity}, index) =>
    drawEntering(context, timeS, 0.25 + index * 0.1, () => {
      const x = MARGIN + (index * (CONTENT_WIDTH + 80)) / 3;
      drawQuantity(context, quantity, x, 1500, {size: 72, maxWidth: 280});
      drawText(context, label, x, 1556, LABEL_STYLE);
    }),
  );
  drawEntering(context, timeS, 0.8, () =>
    drawLogo(context, appName, MARGIN, 1630),
  );
}
