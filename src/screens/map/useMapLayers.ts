import {useMemo} from 'react';
import type {PointOfInterest} from '../../../common/schemas/pois';
import type {Position} from '../../../common/schemas/position';
import {createPositionMarker} from '../../components/map/markers';
import {createPoiMarker} from '../../components/map/poiMarkers';
import type {MapLayers} from '../../components/map/useRouteLayers';
import {useAppSelector} from '../../hooks/useAppStore';
import type {MapMarker, MapPolyline} from '../../services/mapView';
import {selectRouteDraftPositions} from '../../store/routeDraft/routeDraftSelectors';
import {ROUTE_COLOR} from '../../themes/dataColors';

const FOCUSED_POI_MARKER_SIZE = 38;

interface MapLayerSources {
  heatmapPolylines: MapPolyline[];
  waterMarkers: MapMarker[];
  /** Null while the planner is closed; the waiting draft shows then. */
  plannerLayers: MapLayers | null;
  focusedPoi: PointOfInterest | null;
  userPosition: Position | null;
}

/** Stacks everything that the Map screen draws, from the bottom up. */
export function useMapLayers({
  heatmapPolylines,
  waterMarkers,
  plannerLayers,
  focusedPoi,
  userPosition,
}: MapLayerSources): MapLayers {
  const draftPositions = useAppSelector(selectRouteDraftPositions);
  const plannerPolylines = plannerLayers?.polylines;
  const polylines = useMemo(() => {
    const draftPolylines =
      draftPositions.length > 1
        ? [
            {
              id: 'draft',
              positions: draftPositions,
              color: ROUTE_COLOR,
              width: 4,
              isDashed: true,
            },
          ]
        : [];
    return [...heatmapPolylines, ...(plannerPolylines ?? draftPolylines)];
  }, [heatmapPolylines, plannerPolylines, draftPositions]);
  const focusMarkers = useMemo(
    () =>
      focusedPoi
        ? [
            {
              ...createPoiMarker(focusedPoi, FOCUSED_POI_MARKER_SIZE),
              id: 'focus',
            },
          ]
        : [],
    [focusedPoi],
  );
  return {
    polylines,
    markers: [
      ...waterMarkers,
      ...(plannerLayers?.markers ?? []),
      ...focusMarkers,
      ...(userPosition ? [createPositionMarker(userPosition)] : []),
    ],
  };
}
