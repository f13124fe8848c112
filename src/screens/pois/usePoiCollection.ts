import type {SerializedError} from '@reduxjs/toolkit';
import {skipToken} from '@reduxjs/toolkit/query';
import {useMemo} from 'react';
import {getBounds} from '../../../common/geometry/bounds';
import {padBounds} from '../../../common/geometry/boundsOperations';
import {listTiles} from '../../../common/geometry/tiles';
import {POI_TILE_ZOOM} from '../../../common/schemas/pois';
import {useRefetchWhenOnline} from '../../hooks/useRefetchWhenOnline';
import type {UserPosition} from '../../hooks/useUserPosition';
import {
  findNearbyPois,
  NEARBY_POI_RADIUS_M,
  type NearbyPoi,
  type PoiVisit,
} from '../../lib/pois/poiVisits';
import type {QueryError} from '../../store/baseApi';
import {useGetPoiCollectionQuery} from '../../store/pois/poisApi';

export interface PoiProgress {
  visits: PoiVisit[];
  /** Nearest first; empty without a position. */
  unvisitedPois: NearbyPoi[];
  /** Visited or not. */
  nearbyCount: number;
}

interface PoiCollectionResult {
  progress: PoiProgress | null;
  error: QueryError | SerializedError | undefined;
  retry: () => void;
}

export function usePoiCollection({
  status,
  position,
}: UserPosition): PoiCollectionResult {
  const nearbyTiles = position
    ? listTiles(
        padBounds(getBounds([position]), NEARBY_POI_RADIUS_M),
        POI_TILE_ZOOM,
      )
    : [];
  const query = useGetPoiCollectionQuery(
    status === 'locating' ? skipToken : nearbyTiles,
  );
  useRefetchWhenOnline(query);
  const collection = query.data;

  const progress = useMemo(() => {
    if (!collection) {
      return null;
    }
    const visitedIds = new Set(collection.visits.map(({poi}) => poi.id));
    const nearbyPois = position
      ? findNearbyPois(collection.pois, position)
      : [];
    return {
      visits: collection.visits,
      unvisitedPois: nearbyPois.filter(({poi}) => !visitedIds.has(poi.id)),
      nearbyCount: nearbyPois.length,
    };
  }, [collection, position]);

  return {
    progress,
    error: query.isError ? query.error : undefined,
    retry: query.refetch,
  };
}
