import {useAppSelector} from '../../hooks/useAppStore';
import type {ColorScheme} from '../../themes/palette';
import {useTheme} from '../../themes/ThemeProvider';

/** The map follows the app's colour scheme until the user chooses one for it. */
export function useMapColorScheme(): ColorScheme {
  const {colorScheme} = useTheme();
  return useAppSelector(state => state.settings.mapColorScheme) ?? colorScheme;
}
