import {render} from '@testing-library/react-native';
import {App} from '../src/App';
import type {Services} from '../src/services/services';
import {getAppStore} from '../src/store/openAppStore';
import {updateSettings} from '../src/store/settings/settingsSlice';
import type {AppStore} from '../src/store/storeTypes';

/** Renders the whole app, past onboarding. */
export async function renderApp(services: Services): Promise<AppStore> {
  const store = await getAppStore(services);
  await store.dispatch(updateSettings({isOnboardingComplete: true}));
  render(<App services={services} />);
  return store;
}
