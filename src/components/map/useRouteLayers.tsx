import Flag from 'lucide-react-native/icons/flag';
import Play from 'lucide-react-native/icons/play';
import {useMemo} from 'react';
import {getDistanceM} from '../../../common/geometry/distance';
import type {Position} from '../../../common/schemas/position';
import {useFormatter} from '../../hooks/useFormatter';
import {getRouteMarks} from '../../lib/routes/routeMarks';
import type {MapMarker, MapViewProps} from '../../services/mapView';
import {ROUTE_COLOR} from '../../themes/dataColors';
import {DirectionArrow, DistanceMark, IconPin} from './markers';
import {createRoutePolylines} from './routePolylines';
import {useMapColorScheme} from './useMapColorScheme';

/** A finish this close to the start shares the start's marker. */
const CLOSED_ROUTE_GAP_M = 50;

export type MapLayers = Pick<MapViewProps, 'polylines' | 'markers'>;

interface RouteLayerOptions {
  color?: string;
  /** False omits the start and finish markers. */
  hasEndpoints?: boolean;
}

function createMarkMarkers(
  positions: Position[],
  color: string,
  unitLengthM: number,
): MapMarker[] {
  const {arrows, distanceMarks} = getRouteMarks(positions, unitLengthM);
  const arrow = <DirectionArrow color={color} />;
  return [
    ...arrows.map(({position, bearingDeg}, index) => ({
      id: `arrow-${index}`,
      position,
      rotationDeg: bearingDeg,
      content: arrow,
    })),
    ...distanceMarks.map(({position, unitCount}) => ({
      id: `distance-${unitCount}`,
      position,
      content: <DistanceMark label={String(unitCount)} color={color} />,
    })),
  ];
}

function createEndpointMarkers(positions: Position[]): MapMarker[] {
  const start = {
    id: 'start',
    position: positions[0],
    content: <IconPin icon={Play} />,
  };
  const finish = {
    id: 'finish',
    position: positions[positions.length - 1],
    content: <IconPin icon={Flag} />,
  };
  return getDistanceM(start.position, finish.position) < CLOSED_ROUTE_GAP_M
    ? [start]
    : [finish, start];
}

/** A route with its casing, direction arrows and distance marks. Keep `positions` stable between renders. */
export function useRouteLayers(
  positions: Position[],
  {color = ROUTE_COLOR, hasEndpoints = true}: RouteLayerOptions = {},
): MapLayers {
  const colorScheme = useMapColorScheme();
  const unitLengthM = useFormatter().units.long.lengthM;
  return useMemo(
    () => ({
      polylines: createRoutePolylines('route', positions, color, colorScheme),
      markers: [
        ...createMarkMarkers(positions, color, unitLengthM),
        ...(hasEndpoints && positions.length > 0
          ? createEndpointMarkers(positions)
          : []),
      ],
    }),
    [positions, color, colorScheme, unitLengthM, hasEndpoints],
  );
}
