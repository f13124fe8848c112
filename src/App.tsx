import '../global.css';
import {useCallback, useEffect, useState, type ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {AppShell} from './AppShell';
import {Backdrop} from './components/Backdrop';
import {FailureScreen} from './components/states/FailureScreen';
import {NewerStorageVersionError} from './db/migrate';
import {i18n} from './i18n';
import type {Services} from './services/services';
import {ServicesContext} from './services/ServicesContext';
import {getAppStore} from './store/openAppStore';
import type {AppStore} from './store/storeTypes';
import {ThemeProvider} from './themes/ThemeProvider';

export function App({services}: {services: Services}): ReactElement {
  const [store, setStore] = useState<AppStore | null>(null);
  const [failureCause, setFailureCause] = useState<
    'startup' | 'newerStorage' | null
  >(null);

  const openStore = useCallback(() => {
    setFailureCause(null);
    getAppStore(services).then(setStore, error => {
      services.crashReporter.record(error, 'openAppStore');
      setFailureCause(
        error instanceof NewerStorageVersionError ? 'newerStorage' : 'startup',
      );
    });
  }, [services]);
  useEffect(openStore, [openStore]);

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            {store ? (
              <Provider store={store}>
                <AppShell />
              </Provider>
            ) : (
              <ThemeProvider>
                {failureCause ? (
                  <FailureScreen cause={failureCause} onRetry={openStore} />
                ) : (
                  <Backdrop />
                )}
              </ThemeProvider>
            )}
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}
