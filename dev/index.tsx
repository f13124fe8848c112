import '@expo/metro-runtime';
import {createRoot} from 'react-dom/client';
import {AppRegistry} from 'react-native';
import {App} from '../src/App';
import {navigationRef} from '../src/navigation/navigationRef';
import {storedEntitlement} from '../src/store/entitlement/entitlementSlice';
import {getAppStore} from '../src/store/openAppStore';
import {updateSettings} from '../src/store/settings/settingsSlice';
import {createPreviewServices} from './preview/createPreviewServices';
import {Panel} from './preview/Panel';
import {parsePreviewOptions} from './preview/previewOptions';

async function startPreview(): Promise<void> {
  const options = parsePreviewOptions(window.location.search);
  const services = await createPreviewServices(options);
  await storedEntitlement.write(
    services.keyValueStorage,
    options.tier === 'premium'
      ? {tier: 'premium', plan: 'lifetime', expiresAtMs: null}
      : {tier: 'free'},
  );
  const store = await getAppStore(services);
  await store.dispatch(
    updateSettings({isOnboardingComplete: !options.onboarding}),
  );
  window.wakemile = {services, store, navigation: navigationRef};

  AppRegistry.registerComponent('main', () => () => (
    <App services={services} />
  ));
  AppRegistry.runApplication('main', {
    rootTag: document.getElementById('root'),
  });

  // preview.html frames this page and provides the panel's container.
  const panelElement = window.parent.document.getElementById('panel');
  if (panelElement) {
    createRoot(panelElement).render(
      <Panel options={options} handle={window.wakemile} />,
    );
  }
}

void startPreview();
