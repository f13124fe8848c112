import {
  FREE_ENTITLEMENT,
  findPlan,
  type Entitlement,
  type PremiumEntitlement,
  type PremiumPlan,
} from '../../../common/schemas/purchases';
import {ServiceError} from '../serviceError';

/**
 * A receipt that is forged, or belongs to another app or product, rejects with a
 * `ServiceError`. Any other rejection means that the store did not answer.
 */
export interface StoreClient {
  /** The id that stays the same across renewals. */
  readTransactionId(receipt: string): Promise<string>;
  /** Asks the store for the purchase's present state. */
  fetchEntitlement(receipt: string): Promise<Entitlement>;
}

export function createInvalidReceiptError(reason: string): ServiceError {
  return new ServiceError('invalid-argument', `Invalid receipt: ${reason}`);
}

export function requirePlan(productId: unknown): PremiumPlan {
  const plan = findPlan(productId);
  if (!plan) {
    throw createInvalidReceiptError(`unknown productId ${productId}`);
  }
  return plan;
}

export function createSubscriptionEntitlement(
  plan: PremiumPlan,
  expiresAtMs: number | undefined,
  renewal: PremiumEntitlement['renewal'],
): Entitlement {
  return expiresAtMs !== undefined && expiresAtMs > Date.now()
    ? {tier: 'premium', plan, expiresAtMs, renewal}
    : FREE_ENTITLEMENT;
}
