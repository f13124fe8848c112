import {setImmediate} from 'node:timers/promises';
import {
  FREE_ENTITLEMENT,
  LIFETIME_ENTITLEMENT,
} from '../../../common/schemas/purchases';
import {createFakePurchase} from '../../../test/fakes/fakeReceipt';
import {openPurchaseHarness} from '../../../test/openPurchaseHarness';
import {RETRY_INTERVAL_MS} from './entitlementListeners';
import {
  selectHasRenewingSubscription,
  selectPurchaseStatus,
} from './entitlementSelectors';
import {
  processPurchase,
  purchasePlan,
  restorePurchases,
} from './purchaseThunks';

let app;
let billing;
let server;

beforeEach(async () => {
  app = await openPurchaseHarness();
  ({billing, functionsClient: server} = app.services);
});

describe('purchasePlan', () => {
  test.each(['monthly', 'yearly', 'lifetime'])(
    'grants the %s plan',
    async plan => {
      expect(await app.store.dispatch(purchasePlan(plan))).toBe('granted');
      expect(app.getEntitlement()).toMatchObject({tier: 'premium', plan});
    },
  );

  test.each(['cancelled', 'refused', 'pending'])(
    'a %s purchase grants nothing',
    async status => {
      billing.purchaseStatus = status;

      expect(await app.store.dispatch(purchasePlan('yearly'))).toBe(status);
      expect(app.getTier()).toBe('free');
    },
  );

  test('a pending purchase is granted when its approval arrives', async () => {
    billing.purchaseStatus = 'pending';
    await app.store.dispatch(purchasePlan('yearly'));

    billing.approvePendingPurchase();
    await setImmediate();

    expect(app.getTier()).toBe('premium');
  });

  test('a receipt that the server rejects grants nothing', async () => {
    server.errorCode = 'invalidArgument';

    expect(await app.store.dispatch(purchasePlan('yearly'))).toBe('notActive');
    expect(selectPurchaseStatus(app.store.getState())).toBe('none');
  });

  test('does not start a payment offline', async () => {
    await app.setOnline(false);

    expect(await app.store.dispatch(purchasePlan('yearly'))).toBe('offline');
    expect(billing.purchases).toEqual([]);
  });

  test('reports a store that fails', async () => {
    billing.isAvailable = false;

    expect(await app.store.dispatch(purchasePlan('yearly'))).toBe(
      'storeUnavailable',
    );
  });
});

describe('an interrupted verification', () => {
  beforeEach(async () => {
    server.errorCode = 'timeout';
    await app.store.dispatch(purchasePlan('yearly'));
    server.errorCode = null;
  });

  test('grants nothing yet', () => {
    expect(selectPurchaseStatus(app.store.getState())).toBe(
      'awaitingVerification',
    );
  });

  test('finishes the transaction only after a retry succeeds', async () => {
    expect(billing.finishedPurchaseIds.size).toBe(0);

    await app.activate();

    expect([...billing.finishedPurchaseIds]).toEqual(['yearly']);
  });

  test('is retried while the app stays open', async () => {
    await app.advanceClock(RETRY_INTERVAL_MS);

    expect(app.getTier()).toBe('premium');
  });

  test('is retried when the connection returns', async () => {
    await app.setOnline(false);
    await app.setOnline(true);

    expect(app.getTier()).toBe('premium');
  });
});

test('a receipt survives a process that ends during its verification', async () => {
  jest.spyOn(server, 'invoke').mockReturnValueOnce(new Promise(() => {}));
  void app.store.dispatch(purchasePlan('yearly'));
  await setImmediate();
  billing.purchases = [];

  await app.restart();
  await app.activate();

  expect(app.getTier()).toBe('premium');
});

test('a late answer about an expired receipt does not end its resubscription', async () => {
  let resolveExpiredAnswer;
  jest
    .spyOn(server, 'invoke')
    .mockReturnValueOnce(
      new Promise(resolve => (resolveExpiredAnswer = resolve)),
    );
  const expiredVerification = app.store.dispatch(
    processPurchase(createFakePurchase('yearly', FREE_ENTITLEMENT)),
  );
  await app.store.dispatch(purchasePlan('yearly'));

  resolveExpiredAnswer(FREE_ENTITLEMENT);
  await expiredVerification;

  expect(app.getTier()).toBe('premium');
});

describe('restorePurchases', () => {
  test('grants a purchase made on another phone', async () => {
    billing.remotePurchases = [
      createFakePurchase('other', LIFETIME_ENTITLEMENT),
    ];

    expect(await app.store.dispatch(restorePurchases())).toBe('granted');
  });

  test('reports an account without purchases', async () => {
    expect(await app.store.dispatch(restorePurchases())).toBe(
      'nothingToRestore',
    );
  });

  test('does not mistake a failed query for an account without purchases', async () => {
    jest
      .spyOn(billing, 'listPurchases')
      .mockRejectedValue(new Error('disconnected'));

    expect(await app.store.dispatch(restorePurchases())).toBe(
      'storeUnavailable',
    );
  });

  test('stops when the sign-in is cancelled', async () => {
    jest.spyOn(billing, 'restore').mockResolvedValue('cancelled');

    expect(await app.store.dispatch(restorePurchases())).toBe('cancelled');
  });
});

describe('several receipts', () => {
  test('the valid one wins over an expired one and an unanswered one', async () => {
    billing.purchases = [
      createFakePurchase('expired', FREE_ENTITLEMENT),
      createFakePurchase('valid', LIFETIME_ENTITLEMENT),
      createFakePurchase('unanswered', 'outage'),
    ];

    await app.activate();

    expect(app.getEntitlement()).toEqual(LIFETIME_ENTITLEMENT);
  });

  describe('a subscription beside a lifetime purchase', () => {
    beforeEach(async () => {
      await app.store.dispatch(purchasePlan('lifetime'));
      await app.store.dispatch(purchasePlan('monthly'));
    });

    test('is outranked, and still reported as renewing', () => {
      expect(app.getEntitlement().plan).toBe('lifetime');
      expect(selectHasRenewingSubscription(app.store.getState())).toBe(true);
    });

    test('takes over when the lifetime purchase is refunded', async () => {
      billing.refundPurchase('lifetime');
      await setImmediate();

      expect(app.getEntitlement().plan).toBe('monthly');
    });
  });
});
