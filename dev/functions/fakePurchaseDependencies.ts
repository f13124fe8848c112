import attempt from 'lodash/attempt';
import type {z} from 'zod';
import type {Entitlement} from '../../common/schemas/purchases';
import type {
  PurchaseRecord,
  PurchaseRepository,
} from '../../functions/src/purchases/purchaseRepository';
import {
  createInvalidReceiptError,
  type StoreClient,
} from '../../functions/src/purchases/storeClient';
import type {PurchaseDependencies} from '../../functions/src/purchases/verifyPurchase';
import {fakeReceiptSchema} from '../../test/fakes/fakeReceipt';

function parseReceipt(receipt: string): z.infer<typeof fakeReceiptSchema> {
  const parsed = fakeReceiptSchema.safeParse(attempt(JSON.parse, receipt));
  if (!parsed.success) {
    throw createInvalidReceiptError('not created by createFakePurchase');
  }
  return parsed.data;
}

/** Gives the answer that a receipt of `FakeBilling` carries. */
export class FakeStoreClient implements StoreClient {
  async readTransactionId(receipt: string): Promise<string> {
    return parseReceipt(receipt).id;
  }

  async fetchEntitlement(receipt: string): Promise<Entitlement> {
    const {answer} = parseReceipt(receipt);
    if (answer === 'outage') {
      throw new Error('The receipt has answer "outage"');
    }
    return answer;
  }
}

export class FakePurchaseRepository implements PurchaseRepository {
  readonly records = new Map<string, PurchaseRecord>();

  async find(transactionHash: string): Promise<PurchaseRecord | null> {
    return this.records.get(transactionHash) ?? null;
  }

  async save(transactionHash: string, record: PurchaseRecord): Promise<void> {
    this.records.set(transactionHash, record);
  }
}

export function createFakePurchaseDependencies(
  repository: PurchaseRepository = new FakePurchaseRepository(),
  storeClient: StoreClient = new FakeStoreClient(),
): PurchaseDependencies {
  return {
    loadStoreClient: async () => storeClient,
    loadRepository: async () => repository,
  };
}
