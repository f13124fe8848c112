import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import type {PremiumEntitlement} from '../../../common/schemas/purchases';
import {defineStoredValue} from '../../db/storedValue';
import {
  advanceAge,
  cachedPurchaseSchema,
  getValidEntitlement,
  isVerificationOverdue,
  type CachedPurchase,
} from '../../lib/entitlement/cachedPurchase';
import type {StorePurchase} from '../../services/billing';
import {clockTicked} from '../clock/clockSlice';
import type {AppThunk} from '../storeTypes';

export const storedPurchases = defineStoredValue(
  'purchases',
  1,
  z.array(cachedPurchaseSchema),
);

/** An answer about a receipt that has since been replaced says nothing about the new one. */
function hasSameReceipt(
  cached: CachedPurchase,
  purchase: StorePurchase,
): boolean {
  return cached.id === purchase.id && cached.receipt === purchase.receipt;
}

/** Every purchase that is valid, or that awaits an answer from the server. */
export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: [] as CachedPurchase[],
  reducers: {
    purchasesLoaded: (_, action: PayloadAction<CachedPurchase[]>) =>
      action.payload,

    purchaseReceived(
      purchases,
      {payload: purchase}: PayloadAction<StorePurchase>,
    ) {
      const cached = purchases.find(({id}) => id === purchase.id);
      if (cached) {
        cached.receipt = purchase.receipt;
      } else {
        purchases.push({...purchase, verification: null});
      }
    },

    purchaseVerified(
      purchases,
      {
        payload,
      }: PayloadAction<{
        id: string;
        entitlement: PremiumEntitlement;
        nowMs: number;
      }>,
    ) {
      const cached = purchases.find(({id}) => id === payload.id);
      if (cached) {
        cached.verification = {
          entitlement: payload.entitlement,
          ageMs: 0,
          observedAtMs: payload.nowMs,
          hasLapsed: false,
        };
      }
    },

    /** The server gave no answer about the purchase with this id. */
    verificationFailed(
      purchases,
      {payload: purchaseId}: PayloadAction<string>,
    ) {
      const cached = purchases.find(({id}) => id === purchaseId);
      if (cached?.verification && isVerificationOverdue(cached)) {
        cached.verification.hasLapsed = true;
      }
    },

    /** The store reported the purchase as expired, refunded or unpaid. */
    purchaseEnded: (
      purchases,
      {payload: purchase}: PayloadAction<StorePurchase>,
    ) => purchases.filter(cached => !hasSameReceipt(cached, purchase)),

    /** A misconfigured server rejects genuine receipts too, so a valid entitlement stays until it lapses. */
    receiptRejected: (
      purchases,
      {payload: purchase}: PayloadAction<StorePurchase>,
    ) =>
      purchases.filter(
        cached =>
          !hasSameReceipt(cached, purchase) ||
          (getValidEntitlement(cached) !== null &&
            !isVerificationOverdue(cached)),
      ),
  },
  extraReducers: builder =>
    builder.addCase(clockTicked, (purchases, {payload: {nowMs}}) =>
      purchases.length === 0
        ? purchases
        : purchases.map(purchase => advanceAge(purchase, nowMs)),
    ),
});

export const {
  purchasesLoaded,
  purchaseReceived,
  purchaseVerified,
  purchaseEnded,
  receiptRejected,
  verificationFailed,
} = entitlementSlice.actions;

export function restoreEntitlement(): AppThunk<Promise<void>> {
  return async (
    dispatch,
    getState,
    {services: {clock, connectivity, keyValueStorage}},
  ) => {
    const purchases = (await storedPurchases.read(keyValueStorage)) ?? [];
    dispatch(
      purchasesLoaded(
        purchases.map(purchase => advanceAge(purchase, clock.getNowMs())),
      ),
    );
    const overduePurchases = getState().entitlement.filter(
      isVerificationOverdue,
    );
    if (overduePurchases.length > 0 && !(await connectivity.isOnline())) {
      overduePurchases.forEach(({id}) => dispatch(verificationFailed(id)));
    }
  };
}
