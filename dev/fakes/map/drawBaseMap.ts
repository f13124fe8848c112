import clamp from 'lodash/clamp';
import type {MapColors} from '../../../src/themes/mapColors';
import {TILE_EXTENT, type DecodedTile} from './decodeTile';
import {drawLabels} from './drawLabels';
import type {Viewport} from './viewport';

interface PathStyle {
  key: string;
  color: keyof MapColors;
  /** In points at zoom 15; a style without it is a fill. */
  width?: number;
  minZoom?: number;
}

const PATH_STYLES: PathStyle[] = [
  {key: 'landcover.grass', color: 'park'},
  {key: 'landcover.wood', color: 'park'},
  {key: 'landcover.park', color: 'park'},
  {key: 'water', color: 'water'},
  {key: 'waterway.river', color: 'water', width: 5},
  {key: 'waterway.stream', color: 'water', width: 1.5},
  {key: 'building', color: 'building', minZoom: 14.5},
  {key: 'road.rail', color: 'building', width: 1.5},
  {key: 'road.path', color: 'path', width: 1.5, minZoom: 12},
  {key: 'road.track', color: 'path', width: 2, minZoom: 11},
  {key: 'road.cycleway', color: 'road', width: 2},
  {key: 'road.service', color: 'road', width: 1.8, minZoom: 14},
  {key: 'road.street', color: 'road', width: 3.6},
  {key: 'road.major', color: 'majorRoad', width: 6},
  {key: 'road.motorway', color: 'majorRoad', width: 7},
];

function drawTile(
  context: CanvasRenderingContext2D,
  viewport: Viewport,
  {coordinate, paths}: DecodedTile,
  colors: MapColors,
): void {
  const {zoom} = viewport.camera;
  const tileCount = 2 ** coordinate.zoom;
  const origin = viewport.projectWorldPoint({
    x: coordinate.x / tileCount,
    y: coordinate.y / tileCount,
  });
  const scale = viewport.worldSize / tileCount / TILE_EXTENT;
  const widthFactor = clamp(1.5 ** (zoom - 15), 0.2, 3.5);
  context.save();
  context.translate(origin.x, origin.y);
  context.rotate(viewport.rotationRad);
  context.scale(scale, scale);
  // Neighbours overlap by a point, which hides the seam of the anti-aliased clip.
  const overlap = 1 / scale;
  context.beginPath();
  context.rect(
    -overlap,
    -overlap,
    TILE_EXTENT + 2 * overlap,
    TILE_EXTENT + 2 * overlap,
  );
  context.clip();
  for (const {key, color, width, minZoom = 0} of PATH_STYLES) {
    const path = paths.get(key);
    if (!path || zoom < minZoom) {
      continue;
    }
    if (width === undefined) {
      context.fillStyle = colors[color];
      context.fill(path);
    } else {
      context.strokeStyle = colors[color];
      context.lineWidth = (width * widthFactor) / scale;
      context.stroke(path);
    }
  }
  context.restore();
}

export function drawBaseMap(
  context: CanvasRenderingContext2D,
  viewport: Viewport,
  tiles: DecodedTile[],
  colors: MapColors,
): void {
  for (const tile of tiles) {
    drawTile(context, viewport, tile, colors);
  }
  drawLabels(context, viewport, tiles, colors);
}
