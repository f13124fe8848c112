import kebabCase from 'lodash/kebabCase';
import mapKeys from 'lodash/mapKeys';
import {vars} from 'nativewind';
import {
  createContext,
  useContext,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useColorScheme, View} from 'react-native';
import type {Settings} from '../models/settings';
import {createTheme, type Theme} from './palette';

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
  return (
    <ThemeContext value={theme}>
      <ThemeScope>{children}</ThemeScope>
    </ThemeContext>
  );
}
