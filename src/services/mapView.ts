import type {ReactElement, Ref} from 'react';
import type {Insets} from 'react-native';
import type {Bounds} from '../../common/geometry/bounds';
import type {Position} from '../../common/schemas/position';

export interface MapCamera {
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
  /** Centred on `position`. */
  content: ReactElement;
  /** Clockwise from north; a marker that has it rotates with the map. */
  rotationDeg?: number;
  accessibilityLabel?: string;
  onPress?: () => void;
}

export interface MapViewHandle {
  /** Fits `bounds` into the area that `padding` leaves free. */
  fitBounds(bounds: Bounds): void;
  moveCamera(camera: Partial<MapCamera>): void;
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
