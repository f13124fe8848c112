import memoize from 'lodash/memoize';
import once from 'lodash/once';
import type {StoreName} from '../../../common/schemas/purchases';
import {readAppStoreCredentials, readPlayStoreCredentials} from './credentials';
import {createFirestorePurchaseRepository} from './firestorePurchaseRepository';
import type {PurchaseRepository} from './purchaseRepository';
import type {StoreClient} from './storeClient';
import type {PurchaseDependencies} from './verifyPurchase';

async function loadAppStoreClient(
  variables: NodeJS.ProcessEnv,
): Promise<StoreClient> {
  const credentials = readAppStoreCredentials(variables);
  const {createAppStoreClient, createAppStoreEnvironments} =
    await import('./appStoreClient');
  return createAppStoreClient(createAppStoreEnvironments(credentials));
}

async function loadPlayStoreClient(
  variables: NodeJS.ProcessEnv,
): Promise<StoreClient> {
  const credentials = readPlayStoreCredentials(variables);
  const {createPlayStoreClient, createPurchasesApi} =
    await import('./playStoreClient');
  return createPlayStoreClient(createPurchasesApi(credentials));
}

async function loadFirestoreRepository(): Promise<PurchaseRepository> {
  const {initializeApp} = await import('firebase-admin/app');
  const {getFirestore} = await import('firebase-admin/firestore');
  return createFirestorePurchaseRepository(getFirestore(initializeApp()));
}

/** The real stores and Firestore. */
export function createPurchaseDependencies(
  variables: NodeJS.ProcessEnv,
): PurchaseDependencies {
  return {
    loadStoreClient: memoize((store: StoreName) =>
      store === 'appStore'
        ? loadAppStoreClient(variables)
        : loadPlayStoreClient(variables),
    ),
    loadRepository: once(loadFirestoreRepository),
  };
}
