import defaults from 'lodash/defaults';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Bounds} from '../../../common/geometry/bounds';
import type {MapCamera, MapViewProps} from '../../../src/services/mapView';
import {MAP_COLORS} from '../../../src/themes/mapColors';
import {CanvasLayer} from './CanvasLayer';
import {drawBaseMap} from './drawBaseMap';
import {drawPolylines} from './drawPolylines';
import {FakeMarker} from './FakeMarker';
import {GestureSurface} from './GestureSurface';
import {useVisibleTiles} from './useVisibleTiles';
import {clampZoom, Viewport} from './viewport';

const CAMERA_IDLE_DELAY_MS = 150;

/** Replaces Google's map in the preview. It draws the `getMapTile` vector layer on 2D canvases, without animation. */
export function FakeMapView({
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
  const [camera, setCamera] = useState(initialCamera);
  const [size, setSize] = useState({width: 0, height: 0});
  const {top, right, bottom, left} = padding;
  const viewport = useMemo(
    () => new Viewport(camera, size, {top, right, bottom, left}),
    [camera, size, top, right, bottom, left],
  );
  const {tiles, isLoading} = useVisibleTiles(viewport);
  const isLaidOut = size.width > 0;

  // A browser window can be resized, unlike a phone, so fitted bounds are fitted again then.
  const fittedBounds = useRef<Bounds>(null);
  const viewportRef = useRef(viewport);
  useLayoutEffect(() => {
    viewportRef.current = viewport;
  }, [viewport]);
  useEffect(() => {
    if (fittedBounds.current) {
      setCamera(viewportRef.current.getFittingCamera(fittedBounds.current));
    }
  }, [size]);
  const changeCamera = useCallback(({zoom, ...changes}: Partial<MapCamera>) => {
    fittedBounds.current = null;
    setCamera(previous => ({
      ...defaults({}, changes, previous),
      zoom: clampZoom(zoom ?? previous.zoom),
    }));
  }, []);
  useImperativeHandle(
    ref,
    () => ({
      fitBounds(bounds) {
        fittedBounds.current = bounds;
        setCamera(viewportRef.current.getFittingCamera(bounds));
      },
      moveCamera: changeCamera,
      getPositionAtPoint: async point =>
        viewportRef.current.unprojectPoint(point),
    }),
    [changeCamera],
  );

  const reportReady = useEffectEvent(() => onReady?.());
  const reportIdle = useEffectEvent(() =>
    onCameraIdle?.(camera, viewport.getVisibleBounds()),
  );
  useEffect(() => {
    if (isLaidOut) {
      reportReady();
    }
  }, [isLaidOut]);
  useEffect(() => {
    const timer = isLaidOut
      ? setTimeout(() => reportIdle(), CAMERA_IDLE_DELAY_MS)
      : undefined;
    return () => clearTimeout(timer);
  }, [isLaidOut, viewport]);

  const drawTiles = useCallback(
    (context: CanvasRenderingContext2D) =>
      drawBaseMap(context, viewport, tiles, MAP_COLORS[colorScheme]),
    [viewport, tiles, colorScheme],
  );
  const drawLines = useCallback(
    (context: CanvasRenderingContext2D) =>
      drawPolylines(context, viewport, polylines),
    [viewport, polylines],
  );

  return (
    <View
      testID="map"
      aria-busy={isLoading || !isLaidOut}
      style={[
        StyleSheet.absoluteFill,
        {overflow: 'hidden', backgroundColor: MAP_COLORS[colorScheme].land},
      ]}
      onLayout={({nativeEvent: {layout}}) => {
        // A screen that another one covers reports an empty layout.
        if (
          layout.width > 0 &&
          (layout.width !== size.width || layout.height !== size.height)
        ) {
          setSize({width: layout.width, height: layout.height});
        }
      }}>
      <CanvasLayer size={size} draw={drawTiles} />
      <CanvasLayer size={size} draw={drawLines} />
      <GestureSurface
        viewport={viewport}
        onCameraChange={changeCamera}
        onPress={onPress}
        onUserPan={onUserPan}
      />
      {markers.map(marker => (
        <FakeMarker key={marker.id} marker={marker} viewport={viewport} />
      ))}
    </View>
  );
}
