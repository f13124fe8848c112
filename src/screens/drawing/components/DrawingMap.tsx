import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import {View, type Insets, type LayoutRectangle} from 'react-native';
import {getBounds} from '../../../../common/geometry/bounds';
import type {Position} from '../../../../common/schemas/position';
import {createPositionMarker} from '../../../components/map/markers';
import {ThemedMap, WORLD_CAMERA} from '../../../components/map/ThemedMap';
import {useAppDispatch, useAppSelector} from '../../../hooks/useAppStore';
import {
  panCamera,
  zoomCamera,
  type ScreenPoint,
} from '../../../lib/drawing/transformCamera';
import type {MapCamera, MapViewHandle} from '../../../services/mapView';
import {useServices} from '../../../services/ServicesContext';
import {selectRouteDraftPositions} from '../../../store/routeDraft/routeDraftSelectors';
import {strokeAdded} from '../../../store/routeDraft/routeDraftSlice';
import {addWaypoint} from '../../../store/routeDraft/routeDraftThunks';
import {useDraftLayers} from '../useDraftLayers';
import {DrawingCanvas} from './DrawingCanvas';

/** Near enough to tell neighbouring streets apart with a finger. */
export const DRAWING_ZOOM = 15;

interface DrawingMapProps {
  mapRef: RefObject<MapViewHandle | null>;
  padding: Required<Insets>;
  /** Where a new draft starts out, in place of the user's position. */
  requestedCenter?: Position;
  userPosition: Position | null;
  /** False leaves one-finger drags to the map. */
  isFreehandEnabled: boolean;
}

export function DrawingMap({
  mapRef,
  padding,
  requestedCenter,
  userPosition,
  isFreehandEnabled,
}: DrawingMapProps): ReactElement {
  const dispatch = useAppDispatch();
  const {crashReporter} = useServices();
  const {polylines, markers} = useDraftLayers();
  const draftStart = useAppSelector(state => state.routeDraft.start);
  const draftPositions = useAppSelector(selectRouteDraftPositions);
  const initialCenter = draftStart ?? requestedCenter ?? userPosition;
  const [initialCamera] = useState<MapCamera>(
    initialCenter ? {center: initialCenter, zoom: DRAWING_ZOOM} : WORLD_CAMERA,
  );
  // A resumed draft is framed until the first edit; after that only the user moves the camera.
  const [resumed] = useState({
    positions: draftPositions,
    bounds: draftPositions.length > 1 ? getBounds(draftPositions) : null,
  });

  const cameraRef = useRef(initialCamera);
  const layoutRef = useRef<LayoutRectangle>({x: 0, y: 0, width: 0, height: 0});
  const isTransformingRef = useRef(false);
  const editQueueRef = useRef<Promise<unknown>>(Promise.resolve());

  const isAwaitingPosition = initialCamera === WORLD_CAMERA && !draftStart;
  useEffect(() => {
    if (
      isAwaitingPosition &&
      userPosition &&
      cameraRef.current.zoom <= WORLD_CAMERA.zoom
    ) {
      mapRef.current?.moveCamera({center: userPosition, zoom: DRAWING_ZOOM});
    }
  }, [isAwaitingPosition, userPosition, mapRef]);

  /** The map converts points asynchronously; the queue applies the edits in touch order. */
  function enqueueEdit(
    points: ScreenPoint[],
    applyEdit: (positions: Position[]) => void,
  ): void {
    const map = mapRef.current;
    if (map) {
      editQueueRef.current = Promise.all([
        editQueueRef.current,
        Promise.all(points.map(point => map.getPositionAtPoint(point))),
      ])
        .then(([, positions]) => applyEdit(positions))
        .catch(error => crashReporter.record(error, 'drawRoute'));
    }
  }

  function setCamera(camera: MapCamera): void {
    cameraRef.current = camera;
    mapRef.current?.moveCamera(camera, {isAnimated: false});
  }

  function handlePinch(scale: number, {x, y}: ScreenPoint): void {
    const {width, height} = layoutRef.current;
    setCamera(
      zoomCamera(cameraRef.current, scale, {
        x: x - width / 2,
        y: y - (padding.top + height - padding.bottom) / 2,
      }),
    );
  }

  return (
    <View
      className="absolute inset-0"
      onLayout={event => (layoutRef.current = event.nativeEvent.layout)}>
      <ThemedMap
        ref={mapRef}
        initialCamera={initialCamera}
        fittedBounds={
          resumed.positions === draftPositions ? resumed.bounds : null
        }
        padding={padding}
        polylines={polylines}
        markers={
          userPosition
            ? [createPositionMarker(userPosition), ...markers]
            : markers
        }
        onPress={position => dispatch(addWaypoint(position))}
        onCameraIdle={camera => {
          // During a gesture the map reports cameras that the fingers have already left.
          if (!isTransformingRef.current) {
            cameraRef.current = camera;
          }
        }}
      />
      {isFreehandEnabled && (
        <DrawingCanvas
          onTap={point =>
            enqueueEdit([point], ([position]) => {
              void dispatch(addWaypoint(position));
            })
          }
          onStroke={points =>
            enqueueEdit(points, positions => dispatch(strokeAdded(positions)))
          }
          onPan={translation =>
            setCamera(panCamera(cameraRef.current, translation))
          }
          onPinch={handlePinch}
          onTransformChange={isTransforming =>
            (isTransformingRef.current = isTransforming)
          }
        />
      )}
    </View>
  );
}
