import clamp from 'lodash/clamp';
import {wrapAngleDeg} from '../../../common/geometry/bearing';
import {RADIANS_PER_DEGREE} from '../../../common/geometry/distance';
import {
  projectLat,
  projectLon,
  unprojectX,
  unprojectY,
} from '../../../common/geometry/tiles';
import type {MapCamera} from '../../services/mapView';

const TILE_SIZE_PT = 256;
const MIN_ZOOM = 2;
const MAX_ZOOM = 20;

export interface ScreenPoint {
  x: number;
  y: number;
}

/** The camera after the map's content moves by `translation` on the screen. */
export function panCamera(
  camera: MapCamera,
  translation: ScreenPoint,
): MapCamera {
  const worldSizePt = TILE_SIZE_PT * 2 ** camera.zoom;
  const headingRad = (camera.headingDeg ?? 0) * RADIANS_PER_DEGREE;
  const eastPt =
    translation.x * Math.cos(headingRad) - translation.y * Math.sin(headingRad);
  const southPt =
    translation.x * Math.sin(headingRad) + translation.y * Math.cos(headingRad);
  return {
    ...camera,
    center: {
      lat: unprojectY(
        clamp(projectLat(camera.center.lat) - southPt / worldSizePt, 0, 1),
      ),
      lon: wrapAngleDeg(
        unprojectX(projectLon(camera.center.lon) - eastPt / worldSizePt),
      ),
    },
  };
}

/** The camera after a pinch by `scale`. The content at `focalOffset` from the camera's centre stays in place. */
export function zoomCamera(
  camera: MapCamera,
  scale: number,
  focalOffset: ScreenPoint,
): MapCamera {
  const zoom = clamp(camera.zoom + Math.log2(scale), MIN_ZOOM, MAX_ZOOM);
  const shiftRatio = 1 - 2 ** (zoom - camera.zoom);
  return panCamera(
    {...camera, zoom},
    {x: focalOffset.x * shiftRatio, y: focalOffset.y * shiftRatio},
  );
}
