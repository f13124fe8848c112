import {useEffect, useMemo, useRef, useState, type ReactElement} from 'react';
import type {Insets} from 'react-native';
import {getBounds} from '../../../../common/geometry/bounds';
import type {RouteSport} from '../../../../common/schemas/routing';
import {ThemedMap} from '../../../components/map/ThemedMap';
import type {GuidanceDisplay} from '../../../lib/guidance/getGuidanceDisplay';
import type {GuidancePath} from '../../../lib/guidance/guidancePath';
import type {MapViewHandle} from '../../../services/mapView';
import {useGuidanceLayers} from '../useGuidanceLayers';

const FOLLOW_ZOOMS: Record<RouteSport, number> = {
  walk: 17,
  run: 16.5,
  ride: 16,
};

/** `follow` keeps the user centred and their course upward; `free` leaves the camera where the user put it. */
export type CameraMode = 'follow' | 'overview' | 'free';

interface GuidanceMapProps {
  path: GuidancePath;
  display: GuidanceDisplay;
  cameraMode: CameraMode;
  padding: Required<Insets>;
  onUserPan: () => void;
}

export function GuidanceMap({
  path,
  display,
  cameraMode,
  padding,
  onUserPan,
}: GuidanceMapProps): ReactElement {
  const mapRef = useRef<MapViewHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const bounds = useMemo(() => getBounds(path.positions), [path]);
  const layers = useGuidanceLayers(path, display);
  const {position, courseDeg, status} = display;
  const isOverview =
    cameraMode === 'overview' || status === 'arrived' || !position;

  useEffect(() => {
    if (isReady && position && cameraMode === 'follow' && !isOverview) {
      mapRef.current?.moveCamera({
        center: position,
        zoom: FOLLOW_ZOOMS[path.sport],
        headingDeg: courseDeg ?? 0,
      });
    }
  }, [
    isReady,
    position,
    courseDeg,
    cameraMode,
    isOverview,
    path.sport,
    padding.top,
    padding.bottom,
  ]);

  return (
    <ThemedMap
      ref={mapRef}
      {...layers}
      padding={padding}
      fittedBounds={isOverview ? bounds : null}
      onReady={() => setIsReady(true)}
      onUserPan={onUserPan}
    />
  );
}
