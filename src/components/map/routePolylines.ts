import type {Position} from '../../../common/schemas/position';
import type {MapPolyline} from '../../services/mapView';
import {MAP_COLORS} from '../../themes/mapColors';
import type {ColorScheme} from '../../themes/palette';

const ROUTE_WIDTH = 5.5;
const CASING_WIDTH = 9.5;

/** A route's line above its casing. */
export function createRoutePolylines(
  id: string,
  positions: Position[],
  color: string,
  colorScheme: ColorScheme,
): MapPolyline[] {
  if (positions.length < 2) {
    return [];
  }
  return [
    {
      id: `${id}-casing`,
      positions,
      color: MAP_COLORS[colorScheme].casing,
      width: CASING_WIDTH,
    },
    {id, positions, color, width: ROUTE_WIDTH},
  ];
}
