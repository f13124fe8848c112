import {z} from 'zod';

/** The bundle id on iOS and the package name on Android. */
export const APP_ID = 'app.wakemile';

export const premiumPlanSchema = z.enum(['monthly', 'yearly', 'lifetime']);
export type PremiumPlan = z.infer<typeof premiumPlanSchema>;

/** The same in both stores. */
export const PRODUCT_IDS: Record<PremiumPlan, string> = {
  monthly: `${APP_ID}.premium.monthly`,
  yearly: `${APP_ID}.premium.yearly`,
  lifetime: `${APP_ID}.premium.lifetime`,
};

export function findPlan(productId: unknown): PremiumPlan | undefined {
  return premiumPlanSchema.options.find(
    plan => PRODUCT_IDS[plan] === productId,
  );
}

export const premiumEntitlementSchema = z.object({
  tier: z.literal('premium'),
  plan: premiumPlanSchema,
  /** The end of the paid period or of its grace period. Null for the lifetime plan. */
  expiresAtMs: z.number().nullable(),
  /** `paymentFailed` is the store's grace period. */
  renewal: z.enum(['automatic', 'none', 'paymentFailed']),
});
export type PremiumEntitlement = z.infer<typeof premiumEntitlementSchema>;

export const entitlementSchema = z.discriminatedUnion('tier', [
  z.object({tier: z.literal('free')}),
  premiumEntitlementSchema,
]);
export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = {tier: 'free'};
export const LIFETIME_ENTITLEMENT: PremiumEntitlement = {
  tier: 'premium',
  plan: 'lifetime',
  expiresAtMs: null,
  renewal: 'none',
};

export const storeNameSchema = z.enum(['appStore', 'playStore']);
export type StoreName = z.infer<typeof storeNameSchema>;

export const verifyPurchaseRequestSchema = z.strictObject({
  store: storeNameSchema,
  /** App Store: the transaction's JWS. Play Store: JSON with `productId` and `purchaseToken`. */
  receipt: z.string().min(1).max(20_000),
});

/** `free` means that the store knows the purchase and that it is expired, refunded or unpaid. */
export const verifyPurchaseResultSchema = entitlementSchema;
