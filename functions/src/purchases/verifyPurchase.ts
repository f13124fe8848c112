import {createHash} from 'node:crypto';
import {warn as logWarning} from 'firebase-functions/logger';
import type {CallableRequest} from '../../../common/callables';
import type {Entitlement, StoreName} from '../../../common/schemas/purchases';
import {withTimeout} from '../../../common/withTimeout';
import {ServiceError} from '../serviceError';
import type {PurchaseRecord, PurchaseRepository} from './purchaseRepository';
import type {StoreClient} from './storeClient';

/** Together these stay below the app's request timeout. */
export const STORE_TIMEOUT_MS = 6_000;
export const SAVE_TIMEOUT_MS = 2_000;
/** How long after the store's last answer a record may stand in for the store. */
export const MAX_RECORD_AGE_MS = 24 * 60 * 60 * 1_000;

/** Both are loaded on demand, so that the other callables start without their libraries. */
export interface PurchaseDependencies {
  /** Rejects if the store's credentials are not configured. */
  loadStoreClient(store: StoreName): Promise<StoreClient>;
  loadRepository(): Promise<PurchaseRepository>;
}

export function hashTransaction(
  store: StoreName,
  transactionId: string,
): string {
  return createHash('sha256').update(`${store}:${transactionId}`).digest('hex');
}

/** A record of an ended purchase does not answer, because the user may have renewed since. */
function canAnswerDuringOutage({
  entitlement,
  verifiedAtMs,
}: PurchaseRecord): boolean {
  const nowMs = Date.now();
  return (
    entitlement.tier === 'premium' &&
    (entitlement.expiresAtMs ?? Infinity) > nowMs &&
    nowMs - verifiedAtMs <= MAX_RECORD_AGE_MS
  );
}

export async function verifyPurchase(
  dependencies: PurchaseDependencies,
  {store, receipt}: CallableRequest<'verifyPurchase'>,
): Promise<Entitlement> {
  const client = await dependencies.loadStoreClient(store);
  const transactionHash = hashTransaction(
    store,
    await client.readTransactionId(receipt),
  );
  const repository = await dependencies.loadRepository();

  let entitlement: Entitlement;
  try {
    entitlement = await withTimeout(
      client.fetchEntitlement(receipt),
      STORE_TIMEOUT_MS,
    );
  } catch (error) {
    const record =
      error instanceof ServiceError
        ? null
        : await repository.find(transactionHash);
    if (record && canAnswerDuringOutage(record)) {
      logWarning('verifyPurchase answered from the purchase record', {store});
      return record.entitlement;
    }
    throw error;
  }

  // The store has answered, so a Firestore fault must not withhold the purchase.
  await withTimeout(
    repository.save(transactionHash, {
      store,
      entitlement,
      verifiedAtMs: Date.now(),
    }),
    SAVE_TIMEOUT_MS,
  ).catch(() =>
    logWarning('verifyPurchase did not save the purchase record', {store}),
  );
  return entitlement;
}
