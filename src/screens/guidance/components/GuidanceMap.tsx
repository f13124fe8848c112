import {useEffect, useMemo, useRef, useState, type ReactElement} from 'react';
import {useWindowDimensions, type Insets} from 'react-native';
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

/** Extra top padding, as a share of the window's height: it moves the user down, so that more of the way ahead shows. */
const LOOK_AHEAD_RATIO = 0.14;

/** `follow` keeps the user in view and their course upward; `free` leaves the camera where the user put it. */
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

  const lookAheadPt = Math.round(
    useWindowDimensions().height * LOOK_AHEAD_RATIO,
  );
  const top = padding.top + (isOverview ? 0 : lookAheadPt);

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
    top,
    padding.bottom,
  ]);

  return (
    <ThemedMap
      ref={mapRef}
      {...layers}
      padding={{...padding, top}}
      fittedBounds={isOverview ? bounds : null}
      onReady={() => setIsReady(true)}
      onUserPan={onUserPan}
    />
  );
}
