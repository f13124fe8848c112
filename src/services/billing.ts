import type {PremiumPlan, StoreName} from '../../common/schemas/purchases';
import type {Unsubscribe} from './system';

export interface BillingProduct {
  plan: PremiumPlan;
  /** Formatted by the store, in the currency of the user's storefront. */
  displayPrice: string;
  /** In units of that currency; only for comparing plans. */
  price: number;
}

export interface StorePurchase {
  /** Stays the same across renewals, while `receipt` may change. */
  id: string;
  store: StoreName;
  receipt: string;
}

export type PurchaseResult =
  | {status: 'purchased'; purchase: StorePurchase}
  /** `pending` awaits an approval or a payment; if it completes, it reaches `subscribe`. */
  | {status: 'cancelled' | 'refused' | 'pending'};

/** The phone's app store. Nothing that it returns grants Premium before `verifyPurchase` has checked it. */
export interface Billing {
  readonly store: StoreName;
  /** The plans that the store sells to this user. */
  listProducts(): Promise<BillingProduct[]>;
  purchase(plan: PremiumPlan): Promise<PurchaseResult>;
  /** The paid purchases that the store has cached on the phone. It shows no prompt. */
  listPurchases(): Promise<StorePurchase[]>;
  /** Updates that cache, and may ask the user to sign in: call it only on a tap. */
  restore(): Promise<'completed' | 'cancelled'>;
  /** Tells the store that the purchase is verified, so that it stops delivering it. */
  finishPurchase(purchaseId: string): Promise<void>;
  /** Renewals, refunds, approvals and purchases made outside the app. */
  subscribe(listener: (purchase: StorePurchase) => void): Unsubscribe;
  openSubscriptionSettings(): Promise<void>;
}

/** The documents that the upgrade sheet links to. A build without an address omits its link. */
export type LegalUrls = Record<'terms' | 'privacy', string | undefined>;
