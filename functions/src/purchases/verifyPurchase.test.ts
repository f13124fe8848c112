import {
  FREE_ENTITLEMENT,
  LIFETIME_ENTITLEMENT,
} from '../../../common/schemas/purchases';
import {
  createFakePurchaseDependencies,
  FakePurchaseRepository,
  FakeStoreClient,
} from '../../../dev/functions/fakePurchaseDependencies';
import {createFakePurchase} from '../../../test/fakes/fakeReceipt';
import {createPurchaseDependencies} from './createPurchaseDependencies';
import {createInvalidReceiptError} from './storeClient';
import {
  MAX_RECORD_AGE_MS,
  STORE_TIMEOUT_MS,
  verifyPurchase,
} from './verifyPurchase';

jest.spyOn(require('firebase-functions/logger'), 'warn').mockImplementation();

const TRANSACTION_ID = 'transaction-1';
let repository;
let storeClient;

function verifyAnswer(answer) {
  return verifyPurchase(
    createFakePurchaseDependencies(repository, storeClient),
    createFakePurchase(TRANSACTION_ID, answer),
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  repository = new FakePurchaseRepository();
  storeClient = new FakeStoreClient();
});

afterEach(() => jest.useRealTimers());

test('records the answer under a hash, without the transaction id or the receipt', async () => {
  await verifyAnswer(LIFETIME_ENTITLEMENT);

  expect([...repository.records]).toEqual([
    [
      expect.stringMatching(/^[0-9a-f]{64}$/),
      {
        store: 'appStore',
        entitlement: LIFETIME_ENTITLEMENT,
        verifiedAtMs: Date.now(),
      },
    ],
  ]);
});

test('a repeated request gives the same answer and keeps one record', async () => {
  const answers = await Promise.all([
    verifyAnswer(LIFETIME_ENTITLEMENT),
    verifyAnswer(LIFETIME_ENTITLEMENT),
  ]);

  expect(answers).toEqual([LIFETIME_ENTITLEMENT, LIFETIME_ENTITLEMENT]);
  expect(repository.records.size).toBe(1);
});

test('a Firestore fault does not withhold a purchase that the store confirmed', async () => {
  jest.spyOn(repository, 'save').mockRejectedValue(new Error('unavailable'));

  expect(await verifyAnswer(LIFETIME_ENTITLEMENT)).toEqual(
    LIFETIME_ENTITLEMENT,
  );
});

test('a record does not answer for a receipt that the store rejects', async () => {
  await verifyAnswer(LIFETIME_ENTITLEMENT);
  jest
    .spyOn(storeClient, 'fetchEntitlement')
    .mockRejectedValue(createInvalidReceiptError('unknown token'));

  await expect(verifyAnswer(LIFETIME_ENTITLEMENT)).rejects.toMatchObject({
    code: 'invalid-argument',
  });
});

describe('during a store outage', () => {
  test('a recent record answers', async () => {
    await verifyAnswer(LIFETIME_ENTITLEMENT);

    expect(await verifyAnswer('outage')).toEqual(LIFETIME_ENTITLEMENT);
  });

  test('a recent record answers when the store does not respond', async () => {
    await verifyAnswer(LIFETIME_ENTITLEMENT);
    jest
      .spyOn(storeClient, 'fetchEntitlement')
      .mockReturnValue(new Promise(() => {}));

    const answer = verifyAnswer(LIFETIME_ENTITLEMENT);
    await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);

    expect(await answer).toEqual(LIFETIME_ENTITLEMENT);
  });

  test('a purchase without a record is not granted', async () => {
    await expect(verifyAnswer('outage')).rejects.toThrow('outage');
  });

  test('answers from a record do not renew it', async () => {
    await verifyAnswer(LIFETIME_ENTITLEMENT);
    jest.advanceTimersByTime(MAX_RECORD_AGE_MS);
    await verifyAnswer('outage');
    jest.advanceTimersByTime(1);

    await expect(verifyAnswer('outage')).rejects.toThrow('outage');
  });

  test('a refunded purchase is not granted', async () => {
    await verifyAnswer(LIFETIME_ENTITLEMENT);
    await verifyAnswer(FREE_ENTITLEMENT);

    await expect(verifyAnswer('outage')).rejects.toThrow('outage');
  });

  test('a subscription past its recorded expiry is not granted', async () => {
    await verifyAnswer({
      tier: 'premium',
      plan: 'monthly',
      expiresAtMs: Date.now() + 1,
      renewal: 'automatic',
    });
    jest.advanceTimersByTime(1);

    await expect(verifyAnswer('outage')).rejects.toThrow('outage');
  });
});

test.each(['appStore', 'playStore'])(
  'refuses a receipt of %s without credentials',
  async store => {
    await expect(
      verifyPurchase(createPurchaseDependencies({}), {
        store,
        receipt: 'receipt',
      }),
    ).rejects.toMatchObject({name: 'MissingCredentialsError'});
  },
);
