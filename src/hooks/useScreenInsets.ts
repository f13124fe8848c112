import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SCREEN_GUTTER, TAB_BAR_HEIGHT} from '../constants/layout';

export interface ScreenInsets {
  /** Clears the status bar. */
  top: number;
  /** Clears the home indicator. */
  bottom: number;
  /** Clears the floating tab bar, on a tab's first screen. */
  tabBarBottom: number;
}

export function useScreenInsets(): ScreenInsets {
  const insets = useSafeAreaInsets();
  const bottom = Math.max(insets.bottom, SCREEN_GUTTER);
  return {
    top: Math.max(insets.top + 4, SCREEN_GUTTER),
    bottom,
    tabBarBottom: bottom + TAB_BAR_HEIGHT + SCREEN_GUTTER,
  };
}
