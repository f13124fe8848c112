import clamp from 'lodash/clamp';
import type {Bounds} from '../../../common/geometry/bounds';
import {getBounds} from '../../../common/geometry/bounds';
import {RADIANS_PER_DEGREE} from '../../../common/geometry/distance';
import {
  projectLat,
  projectLon,
  unprojectX,
  unprojectY,
} from '../../../common/geometry/tiles';
import type {Position} from '../../../common/schemas/position';
import {
  FIT_BOUNDS_MARGIN,
  type MapCamera,
  type MapViewProps,
} from '../../../src/services/mapView';

const WORLD_SIZE_AT_ZOOM_0 = 256;
const MIN_ZOOM = 2;
const MAX_ZOOM = 19;
const MIN_FIT_SIZE = 40;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export function clampZoom(zoom: number): number {
  return clamp(zoom, MIN_ZOOM, MAX_ZOOM);
}

function rotatePoint({x, y}: Point, angleRad: number): Point {
  const cosine = Math.cos(angleRad);
  const sine = Math.sin(angleRad);
  return {x: x * cosine - y * sine, y: x * sine + y * cosine};
}

/** Converts between positions and points of the view, as Google's map does. */
export class Viewport {
  readonly worldSize: number;
  /** The rotation of the map on the screen. */
  readonly rotationRad: number;
  /** The point that shows the camera's centre. */
  readonly focus: Point;
  private readonly worldCenter: Point;

  constructor(
    readonly camera: MapCamera,
    readonly size: Size,
    private readonly padding: MapViewProps['padding'],
  ) {
    this.worldSize = WORLD_SIZE_AT_ZOOM_0 * 2 ** camera.zoom;
    this.rotationRad = -(camera.headingDeg ?? 0) * RADIANS_PER_DEGREE;
    this.focus = {
      x: (padding.left + size.width - padding.right) / 2,
      y: (padding.top + size.height - padding.bottom) / 2,
    };
    this.worldCenter = {
      x: projectLon(camera.center.lon),
      y: projectLat(camera.center.lat),
    };
  }

  projectWorldPoint({x, y}: Point): Point {
    const offset = rotatePoint(
      {
        x: (x - this.worldCenter.x) * this.worldSize,
        y: (y - this.worldCenter.y) * this.worldSize,
      },
      this.rotationRad,
    );
    return {x: this.focus.x + offset.x, y: this.focus.y + offset.y};
  }

  projectPosition({lat, lon}: Position): Point {
    return this.projectWorldPoint({x: projectLon(lon), y: projectLat(lat)});
  }

  unprojectPoint({x, y}: Point): Position {
    const offset = rotatePoint(
      {x: x - this.focus.x, y: y - this.focus.y},
      -this.rotationRad,
    );
    return {
      lat: unprojectY(
        clamp(this.worldCenter.y + offset.y / this.worldSize, 0, 1),
      ),
      lon: unprojectX(
        clamp(this.worldCenter.x + offset.x / this.worldSize, 0, 1),
      ),
    };
  }

  containsPoint({x, y}: Point): boolean {
    return x >= 0 && y >= 0 && x <= this.size.width && y <= this.size.height;
  }

  getVisibleBounds(): Bounds {
    const {width, height} = this.size;
    const corners = [
      {x: 0, y: 0},
      {x: width, y: 0},
      {x: 0, y: height},
      {x: width, y: height},
    ];
    return getBounds(corners.map(corner => this.unprojectPoint(corner)));
  }

  getFittingCamera({west, south, east, north}: Bounds): MapCamera {
    const {top, right, bottom, left} = this.padding;
    const freeWidth = Math.max(
      MIN_FIT_SIZE,
      this.size.width - left - right - 2 * FIT_BOUNDS_MARGIN,
    );
    const freeHeight = Math.max(
      MIN_FIT_SIZE,
      this.size.height - top - bottom - 2 * FIT_BOUNDS_MARGIN,
    );
    const worldSize = Math.min(
      freeWidth / (projectLon(east) - projectLon(west)),
      freeHeight / (projectLat(south) - projectLat(north)),
    );
    return {
      center: {
        lat: unprojectY((projectLat(south) + projectLat(north)) / 2),
        lon: (west + east) / 2,
      },
      zoom: clampZoom(Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_0)),
      headingDeg: 0,
    };
  }
}
