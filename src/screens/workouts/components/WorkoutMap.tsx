import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getBounds} from '../../../../common/geometry/bounds';
import {decodePolyline} from '../../../../common/geometry/polyline';
import {Chip} from '../../../components/Chip';
import {ThemedMap} from '../../../components/map/ThemedMap';
import {useRouteLayers} from '../../../components/map/useRouteLayers';
import {RouteThumbnail} from '../../../components/RouteThumbnail';
import {useAppSelector} from '../../../hooks/useAppStore';
import {selectIsOnline} from '../../../store/connectivity/connectivitySlice';

const MAP_HEIGHT = 220;
const MAP_PADDING = {top: 0, right: 0, bottom: 0, left: 0};

interface WorkoutMapProps {
  polyline: string;
  color: string;
}

function RouteOnMap({polyline, color}: WorkoutMapProps): ReactElement {
  const positions = useMemo(() => decodePolyline(polyline), [polyline]);
  const bounds = useMemo(() => getBounds(positions), [positions]);
  const layers = useRouteLayers(positions, {color});
  return <ThemedMap {...layers} fittedBounds={bounds} padding={MAP_PADDING} />;
}

/** The route on a map that ignores touches, so that the screen scrolls over it. Offline, the route alone. */
export function WorkoutMap({polyline, color}: WorkoutMapProps): ReactElement {
  const {t} = useTranslation('workouts');
  const isOnline = useAppSelector(selectIsOnline);
  return (
    <View
      accessible
      role="img"
      aria-label={t('detail.route')}
      pointerEvents="none"
      className="-mx-2 -mt-2 items-center overflow-hidden rounded-control bg-screen"
      style={{height: MAP_HEIGHT}}>
      {isOnline ? (
        <RouteOnMap polyline={polyline} color={color} />
      ) : (
        <>
          <RouteThumbnail polyline={polyline} color={color} size={MAP_HEIGHT} />
          <View className="absolute left-2 top-2">
            <Chip tone="muted" icon={WifiOff} label={t('detail.offlineMap')} />
          </View>
        </>
      )}
    </View>
  );
}
