import {useState} from 'react';
import {useStore} from 'react-redux';
import type {PremiumPlan} from '../../../common/schemas/purchases';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {
  selectPurchaseStatus,
  type PurchaseStatus,
} from '../../store/entitlement/entitlementSelectors';
import {
  purchasePlan,
  restorePurchases,
  retryVerification,
  type PurchaseOutcome,
} from '../../store/entitlement/purchaseThunks';
import type {AppThunk, RootState} from '../../store/storeTypes';

type PurchaseOperation = 'purchase' | 'restore' | 'verification';

export interface PurchaseFlow {
  activeOperation: PurchaseOperation | null;
  /** How the last operation ended. */
  outcome: PurchaseOutcome | null;
  isAwaitingVerification: boolean;
  purchase(plan: PremiumPlan): void;
  restore(): void;
  verify(): void;
}

export function usePurchaseFlow(): PurchaseFlow {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const status = useAppSelector(selectPurchaseStatus);
  const [activeOperation, setActiveOperation] =
    useState<PurchaseOperation | null>(null);
  const [lastResult, setLastResult] = useState<{
    outcome: PurchaseOutcome;
    status: PurchaseStatus;
  } | null>(null);

  async function runOperation(
    operation: PurchaseOperation,
    thunk: AppThunk<Promise<PurchaseOutcome>>,
  ): Promise<void> {
    setActiveOperation(operation);
    setLastResult(null);
    const outcome = await dispatch(thunk);
    // A dismissed sign-in needs no message, and a kept receipt is explained by `isAwaitingVerification`.
    const isSilent =
      (operation === 'restore' && outcome === 'cancelled') ||
      (operation !== 'verification' && outcome === 'awaitingVerification');
    setLastResult(
      isSilent
        ? null
        : {outcome, status: selectPurchaseStatus(store.getState())},
    );
    setActiveOperation(null);
  }

  return {
    activeOperation,
    // An outcome no longer applies once a refund or a background retry has changed the status.
    outcome: lastResult?.status === status ? lastResult.outcome : null,
    // Every purchase and restore passes through this state on its way to the server.
    isAwaitingVerification:
      status === 'awaitingVerification' &&
      activeOperation !== 'purchase' &&
      activeOperation !== 'restore',
    purchase: plan => runOperation('purchase', purchasePlan(plan)),
    restore: () => runOperation('restore', restorePurchases()),
    verify: () => runOperation('verification', retryVerification()),
  };
}
