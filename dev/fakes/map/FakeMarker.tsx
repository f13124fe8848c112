import type {ReactElement} from 'react';
import {Pressable} from 'react-native';
import type {MapMarker} from '../../../src/services/mapView';
import type {Viewport} from './viewport';

export function FakeMarker({
  marker,
  viewport,
}: {
  marker: MapMarker;
  viewport: Viewport;
}): ReactElement | null {
  const {id, position, content, rotationDeg, accessibilityLabel, onPress} =
    marker;
  const point = viewport.projectPosition(position);
  if (!viewport.containsPoint(point)) {
    return null;
  }
  const screenRotationDeg =
    rotationDeg === undefined
      ? 0
      : rotationDeg - (viewport.camera.headingDeg ?? 0);
  return (
    <div
      data-testid={`marker-${id}`}
      style={{
        position: 'absolute',
        left: point.x,
        top: point.y,
        display: 'flex',
        transform: `translate(-50%, -50%) rotate(${screenRotationDeg}deg)`,
        pointerEvents: onPress ? 'auto' : 'none',
      }}>
      {onPress ? (
        <Pressable
          role="button"
          aria-label={accessibilityLabel}
          onPress={onPress}>
          {content}
        </Pressable>
      ) : (
        content
      )}
    </div>
  );
}
