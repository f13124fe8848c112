import {skipToken} from '@reduxjs/toolkit/query';
import {useMemo} from 'react';
import type {Bounds} from '../../../common/geometry/bounds';
import {containsPosition} from '../../../common/geometry/boundsOperations';
import {listTiles} from '../../../common/geometry/tiles';
import {POI_TILE_ZOOM} from '../../../common/schemas/pois';
import {createPoiMarker} from '../../components/map/poiMarkers';
import {getErrorCode} from '../../components/states/ErrorState';
import {useRefetchWhenOnline} from '../../hooks/useRefetchWhenOnline';
import {sortPoisByDistance} from '../../lib/pois/poiVisits';
import type {MapCamera, MapMarker} from '../../services/mapView';
import {useListDrinkingWaterQuery} from '../../store/pois/poisApi';

/** A wider view would need many tiles, and its markers would overlap. */
const MIN_WATER_ZOOM = 11;
const MAX_WATER_MARKER_COUNT = 60;

export interface VisibleArea {
  camera: MapCamera;
  bounds: Bounds;
}

export type WaterStatus =
  'off' | 'ready' | 'loading' | 'zoomedOut' | 'empty' | 'offline' | 'failed';

export interface DrinkingWater {
  status: WaterStatus;
  markers: MapMarker[];
  retry: () => void;
}

/** The drinking water nearest the middle of `area`. A null `area` turns the layer off. */
export function useDrinkingWater(area: VisibleArea | null): DrinkingWater {
  const isZoomedIn = area !== null && area.camera.zoom >= MIN_WATER_ZOOM;
  const query = useListDrinkingWaterQuery(
    isZoomedIn ? listTiles(area.bounds, POI_TILE_ZOOM) : skipToken,
  );
  useRefetchWhenOnline(query);
  const pois = query.currentData;

  const markers = useMemo(() => {
    if (!pois || !area) {
      return [];
    }
    const visiblePois = pois.filter(({position}) =>
      containsPosition(area.bounds, position),
    );
    return sortPoisByDistance(visiblePois, area.camera.center)
      .slice(0, MAX_WATER_MARKER_COUNT)
      .map(({poi}) => createPoiMarker(poi));
  }, [pois, area]);

  function getStatus(): WaterStatus {
    if (!isZoomedIn) {
      return area ? 'zoomedOut' : 'off';
    }
    if (pois) {
      return markers.length > 0 ? 'ready' : 'empty';
    }
    if (query.isFetching || !query.error) {
      return 'loading';
    }
    return getErrorCode(query.error) === 'offline' ? 'offline' : 'failed';
  }

  return {status: getStatus(), markers, retry: query.refetch};
}
