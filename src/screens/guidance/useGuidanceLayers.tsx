import Flag from 'lucide-react-native/icons/flag';
import {useMemo} from 'react';
import {getPositionAtDistance} from '../../../common/geometry/positionAtDistance';
import {createPositionMarker, IconPin} from '../../components/map/markers';
import {useMapColorScheme} from '../../components/map/useMapColorScheme';
import {
  useRouteLayers,
  type MapLayers,
} from '../../components/map/useRouteLayers';
import type {GuidanceDisplay} from '../../lib/guidance/getGuidanceDisplay';
import {
  getSegmentIndexAt,
  type GuidancePath,
} from '../../lib/guidance/guidancePath';
import type {MapMarker, MapPolyline} from '../../services/mapView';
import {HEART_RATE_COLOR} from '../../themes/dataColors';
import {MAP_COLORS} from '../../themes/mapColors';
import {COURSE_PUCK, MANEUVER_DOT} from './components/guidanceMarkers';

/** Only the chunk that holds the user changes with each fix, so a long line does not cross to the map every second. */
const CHUNK_VERTEX_COUNT = 200;
const COMPLETED_ALPHA_HEX = '99';
const FINISH_PIN = <IconPin icon={Flag} size={30} />;

function createLiveMarkers({
  position,
  courseDeg,
  next,
  status,
}: GuidanceDisplay): MapMarker[] {
  const markers: MapMarker[] = [];
  if (status === 'onRoute' && next.maneuver) {
    markers.push({
      id: 'maneuver',
      position: next.position,
      content: MANEUVER_DOT,
    });
  }
  if (position && status !== 'arrived') {
    markers.push(
      courseDeg === null
        ? createPositionMarker(position)
        : {
            id: 'user-course',
            position,
            rotationDeg: courseDeg,
            content: COURSE_PUCK,
          },
    );
  }
  return markers;
}

/** The route with its completed part greyed, the way back to it, the next turn and the user. */
export function useGuidanceLayers(
  path: GuidancePath,
  display: GuidanceDisplay,
): MapLayers {
  const {positions, distancesM, lengthM} = path;
  const completedColor = `${MAP_COLORS[useMapColorScheme()].label}${COMPLETED_ALPHA_HEX}`;
  const route = useRouteLayers(positions, {hasEndpoints: false});
  const [casing, line] = route.polylines;

  const distanceAlongM =
    display.status === 'arrived' ? 0 : display.completedRatio * lengthM;
  const nextVertex = getSegmentIndexAt(path, distanceAlongM) + 1;
  const chunkEnd =
    Math.ceil(nextVertex / CHUNK_VERTEX_COUNT) * CHUNK_VERTEX_COUNT;
  const laterPositions = useMemo(
    () => positions.slice(chunkEnd),
    [positions, chunkEnd],
  );
  const chunkPositions = [
    getPositionAtDistance(positions, distancesM, distanceAlongM),
    ...positions.slice(nextVertex, chunkEnd + 1),
  ];

  const polylines: MapPolyline[] = [
    casing,
    {
      ...line,
      id: 'route-completed',
      color: completedColor,
      width: line.width - 1,
    },
    {...line, id: 'route-later', positions: laterPositions},
    {...line, id: 'route-current', positions: chunkPositions},
  ].filter(polyline => polyline.positions.length > 1);
  if (display.position && display.returnLeg) {
    const color = display.status === 'offRoute' ? HEART_RATE_COLOR : line.color;
    polylines.push({
      id: 'return-leg',
      positions: [display.position, display.returnLeg.target],
      color,
      width: 4,
      isDashed: true,
    });
  }

  const finish = {
    id: 'finish',
    position: positions[positions.length - 1],
    content: FINISH_PIN,
  };
  return {
    polylines,
    markers: [...route.markers, finish, ...createLiveMarkers(display)],
  };
}
