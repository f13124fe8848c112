import type {ReactElement, Ref} from 'react';
import type {Insets} from 'react-native';
import type {Bounds} from '../../common/geometry/bounds';
import type {Position} from '../../common/schemas/position';

/** The space that `fitBounds` leaves around the bounds, in points. */
export const FIT_BOUNDS_MARGIN = 28;

export interface MapCamera {
  /** Shown in the middle of the area that `padding` leaves free. */
  center: Position;
  /** Web Mercator zoom for 256-point tiles. */
  zoom: number;
  headingDeg?: number;
}

export interface MapPolyline {
  id: string;
  positions: Position[];
  color: string;
  width: number;
  isDashed?: boolean;
}

export interface MapMarker {
  id: string;
  position: Position;
  /** Centred on `position`. A phone draws it to a bitmap whenever its identity changes. */
  content: ReactElement;
  /** Clockwise from north; a marker that has it rotates with the map. */
  rotationDeg?: number;
  accessibilityLabel?: string;
  onPress?: () => void;
}

export interface MapViewHandle {
  /** Fits `bounds` into the area that `padding` leaves free. */
  fitBounds(bounds: Bounds): void;
  /** Animated unless `isAnimated` is false, as it is while the camera follows a finger. */
  moveCamera(camera: Partial<MapCamera>, options?: {isAnimated: boolean}): void;
  getPositionAtPoint(point: {x: number; y: number}): Promise<Position>;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  colorScheme: 'light' | 'dark';
  initialCamera: MapCamera;
  /** The edges that other views cover. */
  padding: Required<Insets>;
  /** Drawn in order, the last on top. */
  polylines: MapPolyline[];
  markers: MapMarker[];
  onReady?: () => void;
  onPress?: (position: Position) => void;
  onUserPan?: () => void;
  onCameraIdle?: (camera: MapCamera, bounds: Bounds) => void;
}
