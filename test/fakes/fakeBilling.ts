import {
  FREE_ENTITLEMENT,
  LIFETIME_ENTITLEMENT,
  type PremiumEntitlement,
  type PremiumPlan,
} from '../../common/schemas/purchases';
import {DAY_MS} from '../../src/lib/time/durations';
import type {
  Billing,
  BillingProduct,
  LegalUrls,
  PurchaseResult,
  StorePurchase,
} from '../../src/services/billing';
import type {Clock, Unsubscribe} from '../../src/services/system';
import {Emitter} from './emitter';
import {createFakePurchase} from './fakeReceipt';

const PERIOD_DAY_COUNTS = {monthly: 31, yearly: 365};

export const FAKE_LEGAL_URLS: LegalUrls = {
  terms: 'about:blank#terms',
  privacy: 'about:blank#privacy',
};

export class FakeBilling implements Billing {
  readonly store = 'appStore';
  readonly updates = new Emitter<StorePurchase>();
  readonly finishedPurchaseIds = new Set<string>();
  products: BillingProduct[] = [
    {plan: 'monthly', displayPrice: '€4.99', price: 4.99},
    {plan: 'yearly', displayPrice: '€34.99', price: 34.99},
    {plan: 'lifetime', displayPrice: '€89.99', price: 89.99},
  ];
  /** What the store has cached on this phone. */
  purchases: StorePurchase[] = [];
  /** Purchases of the same account on another phone, which only `restore` fetches. */
  remotePurchases: StorePurchase[] = [];
  /** How the next purchase ends. */
  purchaseStatus: PurchaseResult['status'] = 'purchased';
  isAvailable = true;
  openSettingsCount = 0;
  private pendingPlan: PremiumPlan | null = null;

  constructor(private readonly clock: Clock) {}

  async listProducts(): Promise<BillingProduct[]> {
    this.assertAvailable();
    return this.products;
  }

  async purchase(plan: PremiumPlan): Promise<PurchaseResult> {
    this.assertAvailable();
    const status = this.purchaseStatus;
    this.pendingPlan = status === 'pending' ? plan : null;
    return status === 'purchased'
      ? {status, purchase: this.addPurchase(plan)}
      : {status};
  }

  async listPurchases(): Promise<StorePurchase[]> {
    this.assertAvailable();
    return this.purchases;
  }

  async restore(): Promise<'completed' | 'cancelled'> {
    this.assertAvailable();
    this.purchases = [...this.purchases, ...this.remotePurchases.splice(0)];
    return 'completed';
  }

  async finishPurchase(purchaseId: string): Promise<void> {
    this.finishedPurchaseIds.add(purchaseId);
  }

  subscribe(listener: (purchase: StorePurchase) => void): Unsubscribe {
    return this.updates.subscribe(listener);
  }

  async openSubscriptionSettings(): Promise<void> {
    this.assertAvailable();
    this.openSettingsCount++;
  }

  approvePendingPurchase(): void {
    if (this.pendingPlan) {
      this.updates.emit(this.addPurchase(this.pendingPlan));
      this.pendingPlan = null;
    }
  }

  refundPurchase(purchaseId: string): void {
    this.purchases = this.purchases.filter(({id}) => id !== purchaseId);
    this.updates.emit(createFakePurchase(purchaseId, FREE_ENTITLEMENT));
  }

  private addPurchase(plan: PremiumPlan): StorePurchase {
    const entitlement: PremiumEntitlement =
      plan === 'lifetime'
        ? LIFETIME_ENTITLEMENT
        : {
            tier: 'premium',
            plan,
            expiresAtMs:
              this.clock.getNowMs() + PERIOD_DAY_COUNTS[plan] * DAY_MS,
            renewal: 'automatic',
          };
    const purchase = createFakePurchase(plan, entitlement);
    this.purchases = [
      ...this.purchases.filter(({id}) => id !== purchase.id),
      purchase,
    ];
    return purchase;
  }

  private assertAvailable(): void {
    if (!this.isAvailable) {
      throw new Error('FakeBilling.isAvailable is false');
    }
  }
}
