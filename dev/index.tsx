import '@expo/metro-runtime';
import {createRoot} from 'react-dom/client';
import {AppRegistry} from 'react-native';
import {App} from '../src/App';
import {navigationRef} from '../src/navigation/navigationRef';
import {getAppStore} from '../src/store/openAppStore';
import {updateSettings} from '../src/store/settings/settingsSlice';
import {grantPremium, revokePremium} from '../test/grantPremium';
import {createPreviewServices} from './preview/createPreviewServices';
import {Panel} from './preview/Panel';
import {parsePreviewOptions} from './preview/previewOptions';

async function startPreview(): Promise<void> {
  const options = parsePreviewOptions(window.location.search);
  const services = await createPreviewServices(options);
  const store = await getAppStore(services);
  if (options.tier === 'premium') {
    grantPremium(store);
  } else {
    revokePremium(store);
  }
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
