import type {PremiumPlan} from '../../../common/schemas/purchases';
import {withTimeout} from '../../../common/withTimeout';
import {verifyPurchase} from '../../api/purchases/verifyPurchase';
import {SECOND_MS} from '../../lib/time/durations';
import type {StorePurchase} from '../../services/billing';
import type {AppThunk} from '../storeTypes';
import {selectPurchaseStatus} from './entitlementSelectors';
import {
  purchaseEnded,
  purchaseReceived,
  purchaseVerified,
  receiptRejected,
  verificationFailed,
} from './entitlementSlice';

/** A store that never answers must not keep the cached receipts from being verified. */
export const LIST_PURCHASES_TIMEOUT_MS = 10 * SECOND_MS;

export type PurchaseOutcome =
  | 'granted'
  | 'cancelled'
  | 'refused'
  | 'pending'
  /** The receipt is kept, and its verification is retried. */
  | 'awaitingVerification'
  /** The store reported a purchase, and the server found it not to be active. */
  | 'notActive'
  | 'nothingToRestore'
  | 'offline'
  | 'storeUnavailable';

/** Caches the receipt before it asks the server, so that an interrupted verification can be retried. */
export function processPurchase(
  purchase: StorePurchase,
): AppThunk<Promise<void>> {
  return async (dispatch, _, {services}) => {
    dispatch(purchaseReceived(purchase));
    const verification = await verifyPurchase(
      services.functionsClient,
      purchase,
    );
    if (verification === 'unreachable') {
      dispatch(verificationFailed(purchase.id));
      return;
    }
    if (verification === 'invalid') {
      dispatch(receiptRejected(purchase));
      return;
    }
    dispatch(
      verification.tier === 'premium'
        ? purchaseVerified({
            id: purchase.id,
            entitlement: verification,
            nowMs: services.clock.getNowMs(),
          })
        : purchaseEnded(purchase),
    );
    await services.billing
      .finishPurchase(purchase.id)
      .catch(error => services.crashReporter.record(error, 'finishPurchase'));
  };
}

/**
 * Verifies the store's purchases and the cached ones. A store that is signed out or
 * unavailable lists none, which is no evidence of a refund. Resolves to whether it answered.
 */
export function refreshEntitlement(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, {services}) => {
    const listedPurchases = await withTimeout(
      services.billing.listPurchases(),
      LIST_PURCHASES_TIMEOUT_MS,
    ).catch(() => null);
    listedPurchases?.forEach(purchase => dispatch(purchaseReceived(purchase)));
    await Promise.all(
      getState().entitlement.map(purchase =>
        dispatch(processPurchase(purchase)),
      ),
    );
    return listedPurchases !== null;
  };
}

function getOutcome(
  outcomeWithoutPurchase: PurchaseOutcome,
): AppThunk<PurchaseOutcome> {
  return (_, getState) => {
    const status = selectPurchaseStatus(getState());
    return status === 'none' ? outcomeWithoutPurchase : status;
  };
}

function runStoreOperation(
  name: string,
  operation: AppThunk<Promise<PurchaseOutcome>>,
): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, _, {services}) => {
    if (!(await services.connectivity.isOnline())) {
      return 'offline';
    }
    try {
      return await dispatch(operation);
    } catch (error) {
      services.crashReporter.record(error, name);
      return 'storeUnavailable';
    }
  };
}

export function purchasePlan(
  plan: PremiumPlan,
): AppThunk<Promise<PurchaseOutcome>> {
  return runStoreOperation('purchasePlan', async (dispatch, _, {services}) => {
    const result = await services.billing.purchase(plan);
    if (result.status !== 'purchased') {
      return result.status;
    }
    await dispatch(processPurchase(result.purchase));
    return dispatch(getOutcome('notActive'));
  });
}

/** Repeats the verification without the sign-in prompt that a restore may show. */
export function retryVerification(): AppThunk<Promise<PurchaseOutcome>> {
  return runStoreOperation('retryVerification', async dispatch => {
    await dispatch(refreshEntitlement());
    return dispatch(getOutcome('notActive'));
  });
}

export function restorePurchases(): AppThunk<Promise<PurchaseOutcome>> {
  return runStoreOperation(
    'restorePurchases',
    async (dispatch, _, {services}) => {
      if ((await services.billing.restore()) === 'cancelled') {
        return 'cancelled';
      }
      const hasStoreAnswered = await dispatch(refreshEntitlement());
      return dispatch(
        getOutcome(hasStoreAnswered ? 'nothingToRestore' : 'storeUnavailable'),
      );
    },
  );
}
