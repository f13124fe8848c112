import {Platform} from 'react-native';
import {
  premiumPlanSchema,
  PRODUCT_IDS,
} from '../../../common/schemas/purchases';
import {
  getStoreBillingModule,
  type NativePurchase,
} from '../../../modules/store-billing';
import type {Billing, StorePurchase} from '../../services/billing';

export function createBilling(): Billing {
  const store = Platform.OS === 'ios' ? 'appStore' : 'playStore';

  function toStorePurchase({id, receipt}: NativePurchase): StorePurchase {
    return {id, store, receipt};
  }

  return {
    store,
    async listProducts() {
      const products = await getStoreBillingModule().listProducts(
        [PRODUCT_IDS.monthly, PRODUCT_IDS.yearly],
        [PRODUCT_IDS.lifetime],
      );
      // The stores return products in no fixed order.
      return premiumPlanSchema.options.flatMap(plan =>
        products
          .filter(({productId}) => productId === PRODUCT_IDS[plan])
          .map(({displayPrice, price}) => ({plan, displayPrice, price})),
      );
    },
    async purchase(plan) {
      const result = await getStoreBillingModule().purchase(PRODUCT_IDS[plan]);
      return result.status === 'purchased'
        ? {status: 'purchased', purchase: toStorePurchase(result.purchase)}
        : result;
    },
    listPurchases: async () =>
      (await getStoreBillingModule().listPurchases()).map(toStorePurchase),
    restore: async () =>
      (await getStoreBillingModule().restore()) ? 'completed' : 'cancelled',
    finishPurchase: purchaseId =>
      getStoreBillingModule().finishPurchase(purchaseId),
    subscribe(listener) {
      const subscription = getStoreBillingModule().addListener(
        'onPurchaseUpdate',
        purchase => listener(toStorePurchase(purchase)),
      );
      return () => subscription.remove();
    },
    openSubscriptionSettings: () =>
      getStoreBillingModule().openSubscriptionSettings(),
  };
}
