import {LngLat, Map as MapLibreMap} from 'maplibre-gl';
import {unprojectX, unprojectY} from '../../common/geometry/tiles';
import type {FlyoverCoverage} from '../../src/lib/flyover/protocol';
import type {FlyoverColors} from './colors';
import {createStyle, getExtent} from './createStyle';
import {VERTICAL_FIELD_OF_VIEW_DEG} from './planCameraPath';
import type {Vector} from './space';

/** A phone's third pixel costs more than twice the fill rate and is not seen in motion. */
export const PIXEL_RATIO = Math.min(2, window.devicePixelRatio);

/** Opens on the whole coverage, so that every vector tile is parsed before the flight. Throws where WebGL is unavailable. */
export function createMap(
  coverage: FlyoverCoverage,
  colors: FlyoverColors,
): MapLibreMap {
  const map = new MapLibreMap({
    container: document.body.appendChild(document.createElement('div')),
    style: createStyle(coverage, colors),
    bounds: getExtent(coverage.detail),
    interactive: false,
    // The app shows the credit.
    attributionControl: false,
    centerClampedToGround: false,
    renderWorldCopies: false,
    maxPitch: 85,
    pixelRatio: PIXEL_RATIO,
  });
  map.setVerticalFieldOfView(VERTICAL_FIELD_OF_VIEW_DEG);
  map.on('style.load', () => {
    for (const [sourceName, tiles] of Object.entries(coverage)) {
      const source = map.getSource(sourceName);
      // Each source exists at one zoom, which MapLibre would otherwise drop in the distance and parse again up close.
      if (source) {
        source.calculateTileZoom = () => tiles[0].zoom;
      }
    }
  });
  return map;
}

export function moveCamera(
  map: MapLibreMap,
  eye: Vector,
  target: Vector,
  metersPerUnit: number,
): void {
  const toLngLat = ({x, y}: Vector): LngLat =>
    new LngLat(unprojectX(x), unprojectY(y));
  map.jumpTo(
    map.calculateCameraOptionsFromTo(
      toLngLat(eye),
      eye.z * metersPerUnit,
      toLngLat(target),
      target.z * metersPerUnit,
    ),
  );
}
