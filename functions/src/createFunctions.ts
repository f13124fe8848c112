import {warn as logWarning} from 'firebase-functions/logger';
import memoize from 'lodash/memoize';
import {defineCallable, type Callable} from './defineCallable';
import {openMapStore} from './mapStore/mapStore';
import {listPois} from './poi/listPois';
import {searchPois} from './poi/searchPois';
import {
  verifyPurchase,
  type PurchaseDependencies,
} from './purchases/verifyPurchase';
import {createRoutingCallables} from './routing/createRoutingCallables';
import {getMapTile} from './tiles/getMapTile';

/** Lookups hold the CPU for milliseconds, so an instance can queue a few. */
const LOOKUP_OPTIONS = {
  memory: '512MiB',
  cpu: 1,
  concurrency: 8,
  maxInstances: 10,
  timeoutSeconds: 10,
} as const;

export interface FunctionDependencies {
  mapDataDirectory: string;
  purchases: PurchaseDependencies;
  /** The secrets that `verifyPurchase` receives as environment variables. */
  purchaseSecretNames: string[];
}

export function createFunctions(
  dependencies: FunctionDependencies,
): Record<string, Callable> {
  // Opened by the first request that needs it, so that the other functions start without map data.
  // Unlike `once`, `memoize` calls its function again after it has thrown.
  const getStore = memoize(() => openMapStore(dependencies.mapDataDirectory));
  return {
    ...createRoutingCallables(getStore),
    searchPois: defineCallable('searchPois', LOOKUP_OPTIONS, request =>
      searchPois(getStore(), request),
    ),
    listPois: defineCallable('listPois', LOOKUP_OPTIONS, request =>
      listPois(getStore(), request),
    ),
    getMapTile: defineCallable('getMapTile', LOOKUP_OPTIONS, request =>
      getMapTile(getStore(), request),
    ),
    verifyPurchase: defineCallable(
      'verifyPurchase',
      {
        memory: '512MiB',
        maxInstances: 5,
        timeoutSeconds: 20,
        secrets: dependencies.purchaseSecretNames,
      },
      request => verifyPurchase(dependencies.purchases, request),
    ),
    reportDiagnostics: defineCallable(
      'reportDiagnostics',
      {memory: '256MiB', maxInstances: 2},
      record => {
        logWarning('Client diagnostic', record);
        return null;
      },
    ),
  };
}
