import {
  APP_ID,
  FREE_ENTITLEMENT,
  LIFETIME_ENTITLEMENT,
  PRODUCT_IDS,
} from '../../../common/schemas/purchases';
import {DAY_MS} from '../../../src/lib/time/durations';
import {createPlayStoreClient} from './playStoreClient';

const TOKEN = 'purchase-token.1';
const FUTURE_MS = Date.now() + 10 * DAY_MS;
const INVALID_RECEIPT = {code: 'invalid-argument'};

const createReceipt = productId =>
  JSON.stringify({productId, purchaseToken: TOKEN});
const MONTHLY_RECEIPT = createReceipt(PRODUCT_IDS.monthly);
const LIFETIME_RECEIPT = createReceipt(PRODUCT_IDS.lifetime);

let api;
let client;

function setSubscription(
  state,
  lineItemFields = {},
  acknowledgementState = 'ACKNOWLEDGEMENT_STATE_PENDING',
) {
  const lineItem = {
    productId: PRODUCT_IDS.monthly,
    expiryTime: new Date(FUTURE_MS).toISOString(),
    autoRenewingPlan: {autoRenewEnabled: state !== 'CANCELED'},
    ...lineItemFields,
  };
  api.subscriptionsv2.get.mockResolvedValue({
    data: {
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      acknowledgementState,
      lineItems: [lineItem],
    },
  });
}

function setProduct(fields) {
  api.products.get.mockResolvedValue({
    data: {purchaseState: 0, acknowledgementState: 0, ...fields},
  });
}

function setHttpError(
  status,
  url = `/androidpublisher/v3/applications/${APP_ID}/purchases/subscriptionsv2/tokens/${TOKEN}`,
) {
  const error = Object.assign(new Error(`HTTP status ${status}`), {
    status,
    config: {url},
  });
  api.subscriptionsv2.get.mockRejectedValue(error);
  return error;
}

beforeEach(() => {
  api = {
    subscriptionsv2: {get: jest.fn()},
    subscriptions: {acknowledge: jest.fn()},
    products: {get: jest.fn(), acknowledge: jest.fn()},
  };
  client = createPlayStoreClient(api);
});

describe('subscriptions', () => {
  test.each([
    ['ACTIVE', 'automatic'],
    ['CANCELED', 'none'],
    ['IN_GRACE_PERIOD', 'paymentFailed'],
  ])('state %s is granted until its expiry', async (state, renewal) => {
    setSubscription(state);

    expect(await client.fetchEntitlement(MONTHLY_RECEIPT)).toEqual({
      tier: 'premium',
      plan: 'monthly',
      expiresAtMs: FUTURE_MS,
      renewal,
    });
  });

  test.each([
    'PENDING',
    'ON_HOLD',
    'PAUSED',
    'EXPIRED',
    'PENDING_PURCHASE_CANCELED',
  ])('state %s is neither granted nor acknowledged', async state => {
    setSubscription(state);

    expect(await client.fetchEntitlement(MONTHLY_RECEIPT)).toEqual(
      FREE_ENTITLEMENT,
    );
    expect(api.subscriptions.acknowledge).not.toHaveBeenCalled();
  });

  test('a cancelled one grants nothing after its expiry', async () => {
    setSubscription('CANCELED', {expiryTime: '2020-01-01T00:00:00Z'});

    expect(await client.fetchEntitlement(MONTHLY_RECEIPT)).toEqual(
      FREE_ENTITLEMENT,
    );
  });

  test("the plan comes from the store's answer, not from the receipt", async () => {
    setSubscription('ACTIVE');

    expect(
      await client.fetchEntitlement(createReceipt(PRODUCT_IDS.yearly)),
    ).toMatchObject({plan: 'monthly'});
  });

  test("the token is looked up under this app's package only", async () => {
    setSubscription('ACTIVE');

    await client.fetchEntitlement(
      JSON.stringify({
        productId: PRODUCT_IDS.monthly,
        purchaseToken: TOKEN,
        packageName: 'app.other',
      }),
    );

    expect(api.subscriptionsv2.get).toHaveBeenCalledWith({
      packageName: APP_ID,
      token: TOKEN,
    });
  });

  test('is acknowledged once', async () => {
    setSubscription('ACTIVE');
    await client.fetchEntitlement(MONTHLY_RECEIPT);
    setSubscription('ACTIVE', {}, 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
    await client.fetchEntitlement(MONTHLY_RECEIPT);

    expect(api.subscriptions.acknowledge.mock.calls).toEqual([
      [
        {
          packageName: APP_ID,
          subscriptionId: PRODUCT_IDS.monthly,
          token: TOKEN,
        },
      ],
    ]);
  });

  test('a failed acknowledgement fails the verification', async () => {
    setSubscription('ACTIVE');
    const error = new Error('HTTP status 503');
    api.subscriptions.acknowledge.mockRejectedValue(error);

    await expect(client.fetchEntitlement(MONTHLY_RECEIPT)).rejects.toBe(error);
  });

  test('rejects a token of another product', async () => {
    setSubscription('ACTIVE', {productId: 'app.wakemile.tip'});

    await expect(
      client.fetchEntitlement(MONTHLY_RECEIPT),
    ).rejects.toMatchObject(INVALID_RECEIPT);
  });
});

describe('lifetime purchases', () => {
  test('a paid one is granted and acknowledged', async () => {
    setProduct({});

    expect(await client.fetchEntitlement(LIFETIME_RECEIPT)).toEqual(
      LIFETIME_ENTITLEMENT,
    );
    expect(api.products.acknowledge).toHaveBeenCalledWith({
      packageName: APP_ID,
      productId: PRODUCT_IDS.lifetime,
      token: TOKEN,
    });
  });

  test.each([
    ['refunded', 1],
    ['pending', 2],
  ])(
    'a %s one is neither granted nor acknowledged',
    async (_, purchaseState) => {
      setProduct({purchaseState});

      expect(await client.fetchEntitlement(LIFETIME_RECEIPT)).toEqual(
        FREE_ENTITLEMENT,
      );
      expect(api.products.acknowledge).not.toHaveBeenCalled();
    },
  );

  test('rejects a token of another product', async () => {
    setProduct({productId: 'app.wakemile.tip'});

    await expect(
      client.fetchEntitlement(LIFETIME_RECEIPT),
    ).rejects.toMatchObject(INVALID_RECEIPT);
  });
});

describe('errors', () => {
  test.each(['receipt', '{}', createReceipt('app.wakemile.tip')])(
    'rejects the receipt %s',
    async receipt => {
      await expect(client.fetchEntitlement(receipt)).rejects.toMatchObject(
        INVALID_RECEIPT,
      );
    },
  );

  test.each([400, 404])(
    'HTTP status %i marks a forged token or one of another app',
    async status => {
      setHttpError(status);

      await expect(
        client.fetchEntitlement(MONTHLY_RECEIPT),
      ).rejects.toMatchObject(INVALID_RECEIPT);
    },
  );

  test('HTTP status 410 is a purchase that has long expired', async () => {
    setHttpError(410);

    expect(await client.fetchEntitlement(MONTHLY_RECEIPT)).toEqual(
      FREE_ENTITLEMENT,
    );
  });

  test.each([401, 403, 429, 503])(
    'HTTP status %i is not an invalid receipt',
    async status => {
      const error = setHttpError(status);

      await expect(client.fetchEntitlement(MONTHLY_RECEIPT)).rejects.toBe(
        error,
      );
    },
  );

  test('a refusal by the OAuth endpoint is not an invalid receipt', async () => {
    const error = setHttpError(400, '/token');

    await expect(client.fetchEntitlement(MONTHLY_RECEIPT)).rejects.toBe(error);
  });
});
