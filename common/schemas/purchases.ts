import {z} from 'zod';

export const premiumPlanSchema = z.enum(['monthly', 'yearly', 'lifetime']);
export type PremiumPlan = z.infer<typeof premiumPlanSchema>;

export const entitlementSchema = z.discriminatedUnion('tier', [
  z.object({tier: z.literal('free')}),
  z.object({
    tier: z.literal('premium'),
    plan: premiumPlanSchema,
    /** Null for the lifetime plan. */
    expiresAtMs: z.number().nullable(),
  }),
]);
export type Entitlement = z.infer<typeof entitlementSchema>;

export const verifyPurchaseRequestSchema = z.strictObject({
  store: z.enum(['appStore', 'playStore']),
  receipt: z.string().min(1).max(20_000),
});

export const verifyPurchaseResultSchema = entitlementSchema;
