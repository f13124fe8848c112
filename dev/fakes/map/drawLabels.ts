import sortBy from 'lodash/sortBy';
import {FONT_FAMILIES} from '../../../src/constants/layout';
import type {MapColors} from '../../../src/themes/mapColors';
import {TILE_EXTENT, type DecodedTile, type TileLabel} from './decodeTile';
import type {Point, Viewport} from './viewport';

const MIN_LABEL_SPACING = 96;
/** A street name may be this much longer than the straight part that carries it. */
const MAX_STREET_OVERHANG_RATIO = 1.3;

function projectLabel(
  viewport: Viewport,
  {coordinate}: DecodedTile,
  {text, from, to}: TileLabel,
): TileLabel {
  const tileCount = 2 ** coordinate.zoom;
  const projectPoint = ({x, y}: Point): Point =>
    viewport.projectWorldPoint({
      x: (coordinate.x + x / TILE_EXTENT) / tileCount,
      y: (coordinate.y + y / TILE_EXTENT) / tileCount,
    });
  return {text, from: projectPoint(from), to: to && projectPoint(to)};
}

/** Draws place names and then street names, each once and clear of the others. */
export function drawLabels(
  context: CanvasRenderingContext2D,
  viewport: Viewport,
  tiles: DecodedTile[],
  colors: MapColors,
): void {
  const labels = tiles.flatMap(tile =>
    tile.labels.map(label => projectLabel(viewport, tile, label)),
  );
  const drawnLabels: (Point & {text: string})[] = [];
  Object.assign(context, {
    textAlign: 'center',
    textBaseline: 'middle',
    fillStyle: colors.label,
    strokeStyle: colors.land,
    lineWidth: 2.5,
  });

  for (const {text, from, to: streetEnd} of sortBy(
    labels,
    label => label.to !== undefined,
  )) {
    const to = streetEnd ?? from;
    const center = {x: (from.x + to.x) / 2, y: (from.y + to.y) / 2};
    const isCrowded = drawnLabels.some(
      other =>
        other.text === text ||
        Math.hypot(other.x - center.x, other.y - center.y) < MIN_LABEL_SPACING,
    );
    if (isCrowded || !viewport.containsPoint(center)) {
      continue;
    }
    context.font = streetEnd
      ? `9.5px ${FONT_FAMILIES.regular}`
      : `11px ${FONT_FAMILIES.medium}`;
    if (
      streetEnd &&
      context.measureText(text).width >
        Math.hypot(to.x - from.x, to.y - from.y) * MAX_STREET_OVERHANG_RATIO
    ) {
      continue;
    }
    drawnLabels.push({...center, text});
    context.save();
    context.translate(center.x, center.y);
    context.rotate(
      streetEnd ? Math.atan((to.y - from.y) / (to.x - from.x)) : 0,
    );
    context.strokeText(text, 0, 0);
    context.fillText(text, 0, 0);
    context.restore();
  }
}
