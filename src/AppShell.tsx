import type {ReactElement} from 'react';
import {StatusBar} from 'react-native';
import {ErrorBoundary} from './components/ErrorBoundary';
import {ToastHost} from './components/ToastHost';
import {useAppLifecycle} from './hooks/useAppLifecycle';
import {useAppSelector} from './hooks/useAppStore';
import {RootNavigator} from './navigation/RootNavigator';
import {useServices} from './services/ServicesContext';
import {ThemeProvider, useTheme} from './themes/ThemeProvider';

function ThemedStatusBar(): ReactElement {
  return (
    <StatusBar
      barStyle={
        useTheme().colorScheme === 'dark' ? 'light-content' : 'dark-content'
      }
    />
  );
}

/** The app once its store is open. */
export function AppShell(): ReactElement {
  const {crashReporter} = useServices();
  const accent = useAppSelector(state => state.settings.accent);
  const colorScheme = useAppSelector(state => state.settings.colorScheme);
  useAppLifecycle();
  return (
    <ThemeProvider accent={accent} colorScheme={colorScheme}>
      <ThemedStatusBar />
      <ErrorBoundary crashReporter={crashReporter}>
        <RootNavigator />
      </ErrorBoundary>
      <ToastHost />
    </ThemeProvider>
  );
}
