import kebabCase from 'lodash/kebabCase';
import mapKeys from 'lodash/mapKeys';
import {colorScheme as nativeColorScheme, rem, vars} from 'nativewind';
import {
  createContext,
  useContext,
  useLayoutEffect,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useColorScheme, useWindowDimensions, View} from 'react-native';
import {MAX_FONT_SCALE} from '../constants/layout';
import type {Settings} from '../models/settings';
import {createTheme, type Theme} from './palette';

const DEFAULT_REM_PT = 16;

const ThemeContext = createContext<Theme>(createTheme('light', 'blue'));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Defines the Tailwind colour variables. A modal, which has its own view tree, needs one too. */
export function ThemeScope({children}: {children: ReactNode}): ReactElement {
  const {colors} = useTheme();
  const variables = useMemo(
    () =>
      vars(mapKeys({...colors}, (_, token) => `--color-${kebabCase(token)}`)),
    [colors],
  );
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}

interface ThemeProviderProps extends Partial<
  Pick<Settings, 'accent' | 'colorScheme'>
> {
  children: ReactNode;
}

export function ThemeProvider({
  accent = 'blue',
  colorScheme = 'system',
  children,
}: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const resolvedScheme = colorScheme === 'system' ? systemScheme : colorScheme;
  const theme = useMemo(
    () => createTheme(resolvedScheme, accent),
    [resolvedScheme, accent],
  );
  // System alerts, pickers, share sheets and keyboards follow the app's setting.
  useLayoutEffect(() => nativeColorScheme.set(colorScheme), [colorScheme]);
  // Widths in rem grow with the text, so that rows wrap at large text sizes.
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  useLayoutEffect(() => rem.set(DEFAULT_REM_PT * fontScale), [fontScale]);
  return (
    <ThemeContext value={theme}>
      <ThemeScope>{children}</ThemeScope>
    </ThemeContext>
  );
}
