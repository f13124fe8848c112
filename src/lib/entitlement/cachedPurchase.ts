import maxBy from 'lodash/maxBy';
import {z} from 'zod';
import {
  FREE_ENTITLEMENT,
  premiumEntitlementSchema,
  storeNameSchema,
  type Entitlement,
  type PremiumEntitlement,
} from '../../../common/schemas/purchases';
import {DAY_MS} from '../time/durations';

export const OFFLINE_ENTITLEMENT_DAY_COUNT = 7;

export const cachedPurchaseSchema = z.object({
  id: z.string(),
  store: storeNameSchema,
  receipt: z.string(),
  /** The server's latest answer; null until the first one. */
  verification: z
    .object({
      entitlement: premiumEntitlementSchema,
      ageMs: z.number(),
      /** The phone's time when `ageMs` was last updated. */
      observedAtMs: z.number(),
      /** True once an attempt to replace an overdue answer has failed. */
      hasLapsed: z.boolean(),
    })
    .nullable(),
});
export type CachedPurchase = z.infer<typeof cachedPurchaseSchema>;

/** A step of the clock counts in either direction, so that turning it back gains no time. */
export function advanceAge(
  purchase: CachedPurchase,
  nowMs: number,
): CachedPurchase {
  const {verification} = purchase;
  if (!verification) {
    return purchase;
  }
  const ageMs =
    verification.ageMs + Math.abs(nowMs - verification.observedAtMs);
  return {
    ...purchase,
    verification: {...verification, ageMs, observedAtMs: nowMs},
  };
}

/** The last answer is too old to hold offline, and applies only until the next verification fails. */
export function isVerificationOverdue({verification}: CachedPurchase): boolean {
  return (
    verification !== null &&
    !verification.hasLapsed &&
    verification.ageMs >= OFFLINE_ENTITLEMENT_DAY_COUNT * DAY_MS
  );
}

/** Ignores `expiresAtMs`: a subscription may have renewed while the phone was offline. */
export function getValidEntitlement({
  verification,
}: CachedPurchase): PremiumEntitlement | null {
  return verification && !verification.hasLapsed
    ? verification.entitlement
    : null;
}

/** The valid entitlement that lasts longest. */
export function getBestEntitlement(
  purchases: readonly CachedPurchase[],
): Entitlement {
  const entitlements = purchases.flatMap(
    purchase => getValidEntitlement(purchase) ?? [],
  );
  return (
    maxBy(entitlements, ({expiresAtMs}) => expiresAtMs ?? Infinity) ??
    FREE_ENTITLEMENT
  );
}
