import {z} from 'zod';
import {
  entitlementSchema,
  type Entitlement,
} from '../../common/schemas/purchases';
import type {StorePurchase} from '../../src/services/billing';

/** A fake receipt carries the store's answer, so that the fake stores of the phone and the server share no state. */
export const fakeReceiptSchema = z.object({
  id: z.string(),
  answer: z.union([entitlementSchema, z.literal('outage')]),
});

export function createFakePurchase(
  id: string,
  answer: Entitlement | 'outage',
): StorePurchase {
  return {id, store: 'appStore', receipt: JSON.stringify({id, answer})};
}
