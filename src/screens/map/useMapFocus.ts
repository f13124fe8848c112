import {useEffect, useRef, useState, type RefObject} from 'react';
import type {Position} from '../../../common/schemas/position';
import {NEIGHBORHOOD_ZOOM} from '../../components/map/ThemedMap';
import type {MapCamera, MapViewHandle} from '../../services/mapView';

export interface MapFocus {
  mapRef: RefObject<MapViewHandle | null>;
  /** Moves the camera, as soon as the map is ready. */
  focusPosition: (center: Position, zoom?: number) => void;
  handleReady: () => void;
  handleUserPan: () => void;
}

/** The camera follows `defaultCenter` until the user moves the map or a position is focused. */
export function useMapFocus(defaultCenter: Position | null): MapFocus {
  const mapRef = useRef<MapViewHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [target, setTarget] = useState<MapCamera | null>(null);
  const isFollowingDefault = useRef(true);

  useEffect(() => {
    if (isReady && defaultCenter && isFollowingDefault.current && !target) {
      mapRef.current?.moveCamera(
        {center: defaultCenter, zoom: NEIGHBORHOOD_ZOOM},
        {isAnimated: false},
      );
    }
  }, [isReady, defaultCenter, target]);

  useEffect(() => {
    if (isReady && target) {
      mapRef.current?.moveCamera(target);
    }
  }, [isReady, target]);

  return {
    mapRef,
    focusPosition: (center, zoom = NEIGHBORHOOD_ZOOM) =>
      setTarget({center, zoom}),
    handleReady: () => setIsReady(true),
    handleUserPan: () => {
      isFollowingDefault.current = false;
    },
  };
}
