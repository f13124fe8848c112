import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {View, type Insets} from 'react-native';
import {useScreenInsets} from '../../hooks/useScreenInsets';
import {MapStatusBar} from './MapStatusBar';

interface MapOverlayLayoutProps {
  /** Receives the edges that `header` and `footer` cover. */
  renderMap: (padding: Required<Insets>) => ReactNode;
  header: ReactNode;
  /** Floats under the header without moving the camera. */
  notices?: ReactNode;
  /** Round buttons at the right edge, above the map's credit. */
  buttons: ReactNode;
  footer: ReactNode;
}

/** A full-screen map between a floating header and a floating footer. */
export function MapOverlayLayout({
  renderMap,
  header,
  notices,
  buttons,
  footer,
}: MapOverlayLayoutProps): ReactElement {
  const insets = useScreenInsets();
  const [top, setTop] = useState(0);
  const [bottom, setBottom] = useState(0);
  const padding = useMemo(
    () => ({top, bottom, left: 0, right: 0}),
    [top, bottom],
  );
  return (
    <View className="flex-1 overflow-hidden bg-screen">
      <MapStatusBar />
      {renderMap(padding)}
      <View
        pointerEvents="box-none"
        className="px-3"
        style={{paddingTop: insets.top}}
        onLayout={event => setTop(event.nativeEvent.layout.height)}>
        {header}
      </View>
      <View pointerEvents="box-none" className="min-h-0 flex-1 px-3 pb-6 pt-2">
        {notices}
        <View
          pointerEvents="box-none"
          className="min-h-0 flex-1 flex-wrap-reverse content-start justify-end gap-2.5">
          {buttons}
        </View>
      </View>
      <View
        pointerEvents="box-none"
        className="px-3"
        style={{paddingBottom: insets.bottom}}
        onLayout={event => setBottom(event.nativeEvent.layout.height)}>
        {footer}
      </View>
    </View>
  );
}
