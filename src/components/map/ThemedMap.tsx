import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Bounds} from '../../../common/geometry/bounds';
import {getBoundsCenter} from '../../../common/geometry/boundsOperations';
import type {
  MapCamera,
  MapViewHandle,
  MapViewProps,
} from '../../services/mapView';
import {useServices} from '../../services/ServicesContext';
import {MAP_COLORS} from '../../themes/mapColors';
import {Text} from '../Text';
import {useMapColorScheme} from './useMapColorScheme';

/** Shows a neighbourhood: about 2.5 km across a phone. */
export const NEIGHBORHOOD_ZOOM = 14;
/** For a user whose position is unknown. */
export const WORLD_CAMERA: MapCamera = {center: {lat: 35, lon: 0}, zoom: 2};

interface ThemedMapProps extends Omit<
  MapViewProps,
  'colorScheme' | 'initialCamera'
> {
  initialCamera?: MapCamera;
  /** The camera fits these bounds whenever they, or the padding, change. Keep the object stable between renders. */
  fittedBounds?: Bounds | null;
}

/** The map in the user's colour scheme, with the credit that routes and places require. It fills its parent. */
export function ThemedMap({
  ref,
  initialCamera,
  fittedBounds,
  onReady,
  ...props
}: ThemedMapProps): ReactElement {
  const {t} = useTranslation('map');
  const {MapView} = useServices().components;
  const colorScheme = useMapColorScheme();
  const mapRef = useRef<MapViewHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const {top, bottom, right} = props.padding;
  useImperativeHandle<MapViewHandle | null, MapViewHandle | null>(
    ref,
    () => mapRef.current,
    [],
  );

  useEffect(() => {
    if (isReady && fittedBounds) {
      mapRef.current?.fitBounds(fittedBounds);
    }
  }, [isReady, fittedBounds, top, bottom]);

  const fallbackCamera = fittedBounds
    ? {center: getBoundsCenter(fittedBounds), zoom: NEIGHBORHOOD_ZOOM}
    : WORLD_CAMERA;
  const {land, label} = MAP_COLORS[colorScheme];
  return (
    <View className="absolute inset-0" style={{backgroundColor: land}}>
      <MapView
        {...props}
        ref={mapRef}
        colorScheme={colorScheme}
        initialCamera={initialCamera ?? fallbackCamera}
        onReady={() => {
          setIsReady(true);
          onReady?.();
        }}
      />
      {/* Google's logo takes the bottom left corner of the padded area. */}
      <View
        pointerEvents="none"
        className="absolute rounded-full px-1.5"
        style={{
          bottom: bottom + 4,
          right: right + 12,
          backgroundColor: `${land}CC`,
        }}>
        <Text
          variant="micro"
          allowFontScaling={false}
          style={{color: label, fontSize: 10, lineHeight: 14}}>
          {t('attribution')}
        </Text>
      </View>
    </View>
  );
}
