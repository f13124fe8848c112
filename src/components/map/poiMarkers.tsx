import uniqBy from 'lodash/uniqBy';
import type {PointOfInterest} from '../../../common/schemas/pois';
import {POI_ICONS} from '../../constants/poiIcons';
import type {MapMarker} from '../../services/mapView';
import {DRINKING_WATER_COLOR, POI_COLOR} from '../../themes/mapColors';
import {IconPin} from './markers';

/** More would hide the route that passes them. */
const MAX_POI_MARKER_COUNT = 12;
const ROUTE_POI_MARKER_SIZE = 19;

export function createPoiMarker(
  {id, category, position}: PointOfInterest,
  size: number = 24,
): MapMarker {
  const color = category === 'drinkingWater' ? DRINKING_WATER_COLOR : POI_COLOR;
  return {
    id: `poi-${id}`,
    position,
    content: <IconPin icon={POI_ICONS[category]} color={color} size={size} />,
  };
}

export function createPoiMarkers(
  pois: readonly PointOfInterest[],
): MapMarker[] {
  return uniqBy(pois, 'id')
    .slice(0, MAX_POI_MARKER_COUNT)
    .map(poi => createPoiMarker(poi, ROUTE_POI_MARKER_SIZE));
}
