import {useMemo, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {SCREEN_GUTTER} from '../../constants/layout';
import {useScreenInsets} from '../../hooks/useScreenInsets';

export const RESTING_SNAP_INDEX = 1;
const COLLAPSED_HEIGHT = 150;
/** The floating card at the top of a map screen. */
export const MAP_HEADER_HEIGHT = 60;

export interface MapSheetLayout {
  /** Collapsed, resting and expanded; null until the screen has a layout. */
  snapHeights: number[] | null;
  /** The height of map that the sheet covers. Expanding it further does not move the camera. */
  coveredHeight: number;
  handleScreenLayout: (event: LayoutChangeEvent) => void;
  setSnapIndex: (snapIndex: number) => void;
}

/** `restingRatio` is the share of the screen that the sheet covers when it opens. */
export function useMapSheetLayout(restingRatio: number): MapSheetLayout {
  const {top, bottom} = useScreenInsets();
  const [screenHeight, setScreenHeight] = useState(0);
  const [snapIndex, setSnapIndex] = useState(RESTING_SNAP_INDEX);
  const snapHeights = useMemo(
    () =>
      screenHeight > 0
        ? [
            bottom + COLLAPSED_HEIGHT,
            Math.round(screenHeight * restingRatio),
            screenHeight - top - MAP_HEADER_HEIGHT - SCREEN_GUTTER,
          ]
        : null,
    [screenHeight, restingRatio, top, bottom],
  );
  return {
    snapHeights,
    coveredHeight: snapHeights?.[snapIndex === 0 ? 0 : RESTING_SNAP_INDEX] ?? 0,
    // A detached screen reports an empty layout.
    handleScreenLayout: ({nativeEvent: {layout}}) =>
      layout.height > 0 && setScreenHeight(layout.height),
    setSnapIndex,
  };
}
