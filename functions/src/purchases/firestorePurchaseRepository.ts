import type {Firestore} from 'firebase-admin/firestore';
import {
  purchaseRecordSchema,
  type PurchaseRepository,
} from './purchaseRepository';

export function createFirestorePurchaseRepository(
  firestore: Firestore,
): PurchaseRepository {
  const collection = firestore.collection('purchases');
  return {
    async find(transactionHash) {
      const snapshot = await collection.doc(transactionHash).get();
      return purchaseRecordSchema.safeParse(snapshot.data()).data ?? null;
    },
    async save(transactionHash, record) {
      await collection.doc(transactionHash).set(record);
    },
  };
}
