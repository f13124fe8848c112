import {useMemo, type ReactElement} from 'react';
import {getBounds} from '../../../../common/geometry/bounds';
import {decodePolyline} from '../../../../common/geometry/polyline';
import {createPoiMarkers} from '../../../components/map/poiMarkers';
import {ThemedMap} from '../../../components/map/ThemedMap';
import {MAP_HEADER_HEIGHT} from '../../../components/map/useMapSheetLayout';
import {useRouteLayers} from '../../../components/map/useRouteLayers';
import {useScreenInsets} from '../../../hooks/useScreenInsets';
import type {RoutePath} from '../../../models/route';

/** The route, fitted between the header and the sheet. */
export function RouteMap({
  path: {polyline, pois},
  coveredHeight,
}: {
  path: RoutePath;
  coveredHeight: number;
}): ReactElement {
  const insets = useScreenInsets();
  const positions = useMemo(() => decodePolyline(polyline), [polyline]);
  const bounds = useMemo(() => getBounds(positions), [positions]);
  const poiMarkers = useMemo(() => createPoiMarkers(pois), [pois]);
  const {polylines, markers} = useRouteLayers(positions);
  return (
    <ThemedMap
      fittedBounds={bounds}
      padding={{
        top: insets.top + MAP_HEADER_HEIGHT,
        bottom: coveredHeight,
        left: 0,
        right: 0,
      }}
      polylines={polylines}
      markers={[...poiMarkers, ...markers]}
    />
  );
}
