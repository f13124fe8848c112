import {useMemo, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {SCREEN_GUTTER} from '../../constants/layout';
import {useScreenInsets} from '../../hooks/useScreenInsets';

export const RESTING_SNAP_INDEX = 1;
const COLLAPSED_HEIGHT = 150;
/** The floating card at the top of a map screen. */
export const MAP_HEADER_HEIGHT = 60;

export interface MapSheetLayout {
  /** Collapsed, resting and expanded. */
  snapHeights: number[];
  /** The height of map that the sheet covers. Expanding it further does not move the camera. */
  coveredHeight: number;
  setSnapIndex: (snapIndex: number) => void;
}

/** `restingRatio` is the share of the screen that the sheet covers when it opens. */
export function useMapSheetLayout(restingRatio: number): MapSheetLayout {
  const {top, bottom} = useScreenInsets();
  const screenHeight = useWindowDimensions().height;
  const [snapIndex, setSnapIndex] = useState(RESTING_SNAP_INDEX);
  const snapHeights = useMemo(
    () => [
      bottom + COLLAPSED_HEIGHT,
      Math.round(screenHeight * restingRatio),
      screenHeight - top - MAP_HEADER_HEIGHT - SCREEN_GUTTER,
    ],
    [screenHeight, restingRatio, top, bottom],
  );
  return {
    snapHeights,
    coveredHeight: snapHeights[snapIndex === 0 ? 0 : RESTING_SNAP_INDEX],
    setSnapIndex,
  };
}
