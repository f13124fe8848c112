import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import type {GeoJSONFeature} from 'maplibre-gl';
import type {VectorLayerProperties} from '../../common/schemas/mapTiles';
import {FONT_FAMILY} from '../shared/loadFonts';
import type {Frame} from './drawRoute';
import type {ScreenPoint} from './projection';
import {
  getSeparation,
  smoothStep,
  toGroundVector,
  type GroundSampler,
  type Vector,
} from './space';

type LabelProperties = VectorLayerProperties['label'];

/** From how far each class shows, as a multiple of the distance between the camera and its target. */
const RANGE_MULTIPLES: Record<LabelProperties['class'], number> = {
  city: 7,
  town: 6,
  village: 4,
  peak: 4,
  suburb: 2.5,
  park: 2,
};
const MAX_LABEL_COUNT = 6;
const STEM_HEIGHT = 16;
const PILL_HEIGHT = 21;
const PILL_PADDING = 8;
const ROUTE_MARGIN = 10;
const FADE_STEP = 0.12;

export interface Label extends LabelProperties {
  anchor: Vector;
  opacity: number;
}

interface LabelView {
  eye: Vector;
  target: Vector;
  /** No label may cover these. */
  routePoints: ScreenPoint[];
  isPlaying: boolean;
}

export function createLabels(
  features: GeoJSONFeature[],
  sampleGround: GroundSampler,
): Label[] {
  const labels: Label[] = features.flatMap(({geometry, properties}) => {
    const coordinates: number[][] =
      geometry.type === 'Point'
        ? [geometry.coordinates]
        : geometry.type === 'MultiPoint'
          ? geometry.coordinates
          : [];
    return coordinates.map(([lon, lat]) => ({
      ...(properties as LabelProperties),
      anchor: toGroundVector({lat, lon}, sampleGround),
      opacity: 0,
    }));
  });
  return sortBy(uniqBy(labels, 'name'), label => -RANGE_MULTIPLES[label.class]);
}

function drawLabel({context, colors}: Frame, text: string, box: DOMRect): void {
  const centerX = box.x + box.width / 2;
  context.fillStyle = colors.labelBackground;
  context.beginPath();
  context.roundRect(box.x, box.y, box.width, box.height, box.height / 2);
  context.rect(centerX - 0.75, box.bottom, 1.5, STEM_HEIGHT);
  context.fill();
  context.fillStyle = colors.label;
  context.fillText(text, centerX, box.y + box.height / 2 + 0.5);
}

function areColliding(first: DOMRect, second: DOMRect): boolean {
  return (
    first.left < second.right &&
    first.right > second.left &&
    Math.abs(first.top - second.top) < PILL_HEIGHT + STEM_HEIGHT
  );
}

function isNearBox({x, y}: ScreenPoint, box: DOMRect): boolean {
  return (
    x > box.left - ROUTE_MARGIN &&
    x < box.right + ROUTE_MARGIN &&
    y > box.top - ROUTE_MARGIN &&
    y < box.bottom + ROUTE_MARGIN
  );
}

/** Draws the most important labels that fit. While `isPlaying`, they fade in and out over a few frames. */
export function drawLabels(
  frame: Frame,
  labels: Label[],
  {eye, target, routePoints, isPlaying}: LabelView,
): void {
  const {context, project} = frame;
  const cameraRange = getSeparation(eye, target);
  const shownBoxes: DOMRect[] = [];
  Object.assign(context, {
    font: `500 12px ${FONT_FAMILY}`,
    textAlign: 'center',
    textBaseline: 'middle',
  });
  for (const label of labels) {
    const point = project(label.anchor);
    if (!point || point.x < 0 || point.x > window.innerWidth) {
      label.opacity = 0;
      continue;
    }
    const text = label.class === 'peak' ? `▲ ${label.name}` : label.name;
    const width = context.measureText(text).width + 2 * PILL_PADDING;
    const box = new DOMRect(
      point.x - width / 2,
      point.y - STEM_HEIGHT - PILL_HEIGHT,
      width,
      PILL_HEIGHT,
    );
    const isShown =
      !point.isOccluded &&
      box.left > 0 &&
      box.right < window.innerWidth &&
      shownBoxes.length < MAX_LABEL_COUNT &&
      getSeparation(eye, label.anchor) <
        cameraRange * RANGE_MULTIPLES[label.class] &&
      !shownBoxes.some(other => areColliding(box, other)) &&
      !routePoints.some(routePoint => isNearBox(routePoint, box));
    if (isShown) {
      shownBoxes.push(box);
    }
    label.opacity = isPlaying
      ? Math.max(
          0,
          Math.min(1, label.opacity + (isShown ? FADE_STEP : -FADE_STEP)),
        )
      : Number(isShown);
    if (label.opacity > 0) {
      context.globalAlpha = smoothStep(label.opacity);
      drawLabel(frame, text, box);
    }
  }
}
