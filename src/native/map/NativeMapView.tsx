import mapValues from 'lodash/mapValues';
import {useImperativeHandle, useRef, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import GoogleMapView, {PROVIDER_GOOGLE, type Region} from 'react-native-maps';
import type {Bounds} from '../../../common/geometry/bounds';
import {FIT_BOUNDS_MARGIN, type MapViewProps} from '../../services/mapView';
import {MAP_COLORS} from '../../themes/mapColors';
import {toLatLng, toNativeCamera, toPosition} from './coordinates';
import {createMapStyle} from './createMapStyle';
import {NativeMarker, NativePolyline} from './NativeMapOverlays';

const MAP_STYLES = mapValues(MAP_COLORS, createMapStyle);
const FIT_EDGE_PADDING = {
  top: FIT_BOUNDS_MARGIN,
  right: FIT_BOUNDS_MARGIN,
  bottom: FIT_BOUNDS_MARGIN,
  left: FIT_BOUNDS_MARGIN,
};

function toBounds({
  latitude,
  longitude,
  latitudeDelta,
  longitudeDelta,
}: Region): Bounds {
  return {
    west: longitude - longitudeDelta / 2,
    south: latitude - latitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
  };
}

export function NativeMapView({
  ref,
  colorScheme,
  initialCamera,
  padding,
  polylines,
  markers,
  onReady,
  onPress,
  onUserPan,
  onCameraIdle,
}: MapViewProps): ReactElement {
  const mapRef = useRef<GoogleMapView>(null);
  const [isReady, setIsReady] = useState(false);

  useImperativeHandle(
    ref,
    () => ({
      fitBounds({west, south, east, north}) {
        const corners = [
          toLatLng({lat: south, lon: west}),
          toLatLng({lat: north, lon: east}),
        ];
        mapRef.current?.fitToCoordinates(corners, {
          edgePadding: FIT_EDGE_PADDING,
        });
      },
      moveCamera(camera, options) {
        if (options?.isAnimated === false) {
          mapRef.current?.setCamera(toNativeCamera(camera));
        } else {
          mapRef.current?.animateCamera(toNativeCamera(camera));
        }
      },
      async getPositionAtPoint(point) {
        if (!mapRef.current) {
          throw new Error('getPositionAtPoint was called on an unmounted map');
        }
        return toPosition(await mapRef.current.coordinateForPoint(point));
      },
    }),
    [],
  );

  async function reportCamera(region: Region): Promise<void> {
    // getCamera rejects if the map unmounts first, and then there is no listener left.
    const camera = await mapRef.current?.getCamera().catch(() => null);
    if (camera) {
      onCameraIdle?.(
        {
          center: toPosition(camera.center),
          zoom: camera.zoom ?? initialCamera.zoom,
          headingDeg: camera.heading,
        },
        toBounds(region),
      );
    }
  }

  return (
    <GoogleMapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={MAP_STYLES[colorScheme]}
      userInterfaceStyle={colorScheme}
      initialCamera={{
        center: toLatLng(initialCamera.center),
        zoom: initialCamera.zoom,
        heading: initialCamera.headingDeg ?? 0,
        pitch: 0,
      }}
      // On Android, padding is applied to the GoogleMap, which exists only once the map is ready.
      mapPadding={isReady ? padding : undefined}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      onMapReady={() => {
        setIsReady(true);
        onReady?.();
      }}
      onPress={({nativeEvent}) => {
        if (nativeEvent.action !== 'marker-press') {
          onPress?.(toPosition(nativeEvent.coordinate));
        }
      }}
      onRegionChangeStart={(_, {isGesture}) => isGesture && onUserPan?.()}
      onRegionChangeComplete={onCameraIdle && reportCamera}>
      {polylines.map((polyline, index) => (
        <NativePolyline key={polyline.id} zIndex={index} {...polyline} />
      ))}
      {markers.map((marker, index) => (
        <NativeMarker key={marker.id} zIndex={index} {...marker} />
      ))}
    </GoogleMapView>
  );
}
