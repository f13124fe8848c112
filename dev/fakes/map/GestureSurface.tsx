import {
  useRef,
  type MouseEvent,
  type PointerEvent,
  type ReactElement,
} from 'react';
import type {MapCamera, MapViewProps} from '../../../src/services/mapView';
import {clampZoom, type Point, type Viewport} from './viewport';

const MAX_PRESS_MOVEMENT = 5;
const ZOOM_PER_WHEEL_PIXEL = 0.003;

interface GestureSurfaceProps extends Pick<
  MapViewProps,
  'onPress' | 'onUserPan'
> {
  viewport: Viewport;
  onCameraChange: (camera: MapCamera) => void;
}

function getPoint({nativeEvent}: MouseEvent): Point {
  return {x: nativeEvent.offsetX, y: nativeEvent.offsetY};
}

/** A drag pans, the wheel zooms and a click presses. */
export function GestureSurface({
  viewport,
  onCameraChange,
  onPress,
  onUserPan,
}: GestureSurfaceProps): ReactElement {
  const drag = useRef<{
    startPoint: Point;
    startViewport: Viewport;
    isPanning: boolean;
  }>(null);

  function handlePointerMove(event: PointerEvent): void {
    if (!drag.current) {
      return;
    }
    const {startPoint, startViewport, isPanning} = drag.current;
    const point = getPoint(event);
    const offset = {x: point.x - startPoint.x, y: point.y - startPoint.y};
    if (!isPanning) {
      if (Math.hypot(offset.x, offset.y) <= MAX_PRESS_MOVEMENT) {
        return;
      }
      drag.current.isPanning = true;
      onUserPan?.();
    }
    const {focus, camera} = startViewport;
    onCameraChange({
      ...camera,
      center: startViewport.unprojectPoint({
        x: focus.x - offset.x,
        y: focus.y - offset.y,
      }),
    });
  }

  return (
    <div
      style={{
        position: 'absolute',
        inset: 0,
        cursor: 'grab',
        touchAction: 'none',
      }}
      onPointerDown={event => {
        event.currentTarget.setPointerCapture(event.pointerId);
        drag.current = {
          startPoint: getPoint(event),
          startViewport: viewport,
          isPanning: false,
        };
      }}
      onPointerMove={handlePointerMove}
      onPointerUp={event => {
        if (drag.current?.isPanning === false) {
          onPress?.(viewport.unprojectPoint(getPoint(event)));
        }
        drag.current = null;
      }}
      onLostPointerCapture={() => {
        drag.current = null;
      }}
      onWheel={({deltaY}) => {
        onUserPan?.();
        onCameraChange({
          ...viewport.camera,
          zoom: clampZoom(viewport.camera.zoom - deltaY * ZOOM_PER_WHEEL_PIXEL),
        });
      }}
    />
  );
}
