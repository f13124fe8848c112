import {
  LIFETIME_ENTITLEMENT,
  type PremiumEntitlement,
} from '../common/schemas/purchases';
import {
  purchaseEnded,
  purchaseReceived,
  purchaseVerified,
} from '../src/store/entitlement/entitlementSlice';
import type {AppStore} from '../src/store/storeTypes';
import {createFakePurchase} from './fakes/fakeReceipt';

const PURCHASE_ID = 'granted';

/** Caches a purchase as if the server had just verified it. Like any other, it lapses 7 days after its last verification. */
export function grantPremium(
  store: AppStore,
  entitlement: PremiumEntitlement = LIFETIME_ENTITLEMENT,
): void {
  store.dispatch(
    purchaseReceived(createFakePurchase(PURCHASE_ID, entitlement)),
  );
  store.dispatch(
    purchaseVerified({
      id: PURCHASE_ID,
      entitlement,
      nowMs: store.getState().clock.nowMs,
    }),
  );
}

/** Undoes `grantPremium`, and leaves other purchases alone. */
export function revokePremium(store: AppStore): void {
  const purchase = store
    .getState()
    .entitlement.find(({id}) => id === PURCHASE_ID);
  if (purchase) {
    store.dispatch(purchaseEnded(purchase));
  }
}
