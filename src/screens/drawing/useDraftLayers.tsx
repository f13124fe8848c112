import last from 'lodash/last';
import partition from 'lodash/partition';
import unzip from 'lodash/unzip';
import Play from 'lucide-react-native/icons/play';
import {useMemo} from 'react';
import Svg, {Circle} from 'react-native-svg';
import {IconPin} from '../../components/map/markers';
import {createRoutePolylines} from '../../components/map/routePolylines';
import {useMapColorScheme} from '../../components/map/useMapColorScheme';
import {
  useRouteLayers,
  type MapLayers,
} from '../../components/map/useRouteLayers';
import {useAppSelector} from '../../hooks/useAppStore';
import {isSegmentResolved, type DraftLeg} from '../../lib/drawing/routeDraft';
import type {MapMarker, MapPolyline} from '../../services/mapView';
import {
  selectRouteDraftLegs,
  selectRouteDraftPositions,
} from '../../store/routeDraft/routeDraftSelectors';
import {HEART_RATE_COLOR, ROUTE_COLOR} from '../../themes/dataColors';

const START_PIN = <IconPin icon={Play} />;
const WAYPOINT_DOT = (
  <Svg width={16} height={16}>
    <Circle
      cx={8}
      cy={8}
      r={5.5}
      fill="white"
      stroke={ROUTE_COLOR}
      strokeWidth={3}
    />
  </Svg>
);

function createUnresolvedPolyline({segment, positions}: DraftLeg): MapPolyline {
  return {
    id: `${segment.id}-${segment.type}`,
    positions,
    color: segment.type === 'failed' ? HEART_RATE_COLOR : ROUTE_COLOR,
    width: 4,
    isDashed: true,
  };
}

/** The draft on the map. A segment without a path is dashed, and red once its request has failed. */
export function useDraftLayers(): MapLayers {
  const colorScheme = useMapColorScheme();
  const legs = useAppSelector(selectRouteDraftLegs);
  const start = useAppSelector(state => state.routeDraft.start);
  const {markers: marks} = useRouteLayers(
    useAppSelector(selectRouteDraftPositions),
    {hasEndpoints: false},
  );

  return useMemo(() => {
    const [resolvedLegs, unresolvedLegs] = partition(legs, leg =>
      isSegmentResolved(leg.segment),
    );
    const casedLines = resolvedLegs.map(leg =>
      createRoutePolylines(
        leg.segment.id,
        leg.positions,
        ROUTE_COLOR,
        colorScheme,
      ),
    );
    // Transposed, so that every casing lies under every line.
    const polylines = [
      ...unzip(casedLines).flat(),
      ...unresolvedLegs.map(createUnresolvedPolyline),
    ];
    const markers: MapMarker[] = [
      ...marks,
      ...legs.map(leg => ({
        id: leg.segment.id,
        position: last(leg.positions)!,
        content: WAYPOINT_DOT,
      })),
    ];
    if (start) {
      markers.push({
        id: 'start',
        position: legs[0]?.positions[0] ?? start,
        content: START_PIN,
      });
    }
    return {polylines, markers};
  }, [legs, start, marks, colorScheme]);
}
