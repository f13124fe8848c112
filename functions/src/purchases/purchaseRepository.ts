import {z} from 'zod';
import {
  entitlementSchema,
  storeNameSchema,
} from '../../../common/schemas/purchases';

/** The store's latest answer about one purchase. It holds no receipt and no identity. */
export const purchaseRecordSchema = z.object({
  store: storeNameSchema,
  entitlement: entitlementSchema,
  verifiedAtMs: z.number(),
});
export type PurchaseRecord = z.infer<typeof purchaseRecordSchema>;

export interface PurchaseRepository {
  find(transactionHash: string): Promise<PurchaseRecord | null>;
  save(transactionHash: string, record: PurchaseRecord): Promise<void>;
}
