import type {navigationRef} from '../../src/navigation/navigationRef';
import type {AppStore} from '../../src/store/storeTypes';
import type {PreviewServices} from './createPreviewServices';

/** What the panel, browser tests and screenshots use to drive the fakes. */
export interface PreviewHandle {
  services: PreviewServices;
  store: AppStore;
  navigation: typeof navigationRef;
}

declare global {
  interface Window {
    wakemile: PreviewHandle;
  }
}
