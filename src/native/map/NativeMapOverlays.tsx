import {memo, useEffect, useMemo, useState, type ReactElement} from 'react';
import {Marker, Polyline} from 'react-native-maps';
import type {MapMarker, MapPolyline} from '../../services/mapView';
import {toLatLng} from './coordinates';

const DASH_PATTERN = [12, 10];
const CENTER_ANCHOR = {x: 0.5, y: 0.5};
/** Long enough for a marker's content to lay out and draw. */
const CONTENT_TRACKING_MS = 500;

interface Layered {
  zIndex: number;
}

export const NativePolyline = memo(function NativePolylineView({
  positions,
  color,
  width,
  isDashed,
  zIndex,
}: MapPolyline & Layered): ReactElement {
  const coordinates = useMemo(() => positions.map(toLatLng), [positions]);
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      lineDashPattern={isDashed ? DASH_PATTERN : undefined}
      zIndex={zIndex}
    />
  );
});

export const NativeMarker = memo(function NativeMarkerView({
  position,
  content,
  rotationDeg,
  accessibilityLabel,
  onPress,
  zIndex,
}: MapMarker & Layered): ReactElement {
  // A tracked marker is redrawn to a bitmap on every frame, so tracking stops once the content has been drawn.
  const [drawnContent, setDrawnContent] = useState<ReactElement | null>(null);
  useEffect(() => {
    const timer = setTimeout(
      () => setDrawnContent(content),
      CONTENT_TRACKING_MS,
    );
    return () => clearTimeout(timer);
  }, [content]);

  return (
    <Marker
      coordinate={toLatLng(position)}
      anchor={CENTER_ANCHOR}
      flat={rotationDeg !== undefined}
      rotation={rotationDeg}
      zIndex={zIndex}
      tracksViewChanges={drawnContent !== content}
      tappable={onPress !== undefined}
      stopPropagation
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}>
      {content}
    </Marker>
  );
});
