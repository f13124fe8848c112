import {
  APIError,
  APIException,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import {
  APP_ID,
  FREE_ENTITLEMENT,
  LIFETIME_ENTITLEMENT,
  PRODUCT_IDS,
} from '../../../common/schemas/purchases';
import {DAY_MS} from '../../../src/lib/time/durations';
import {createAppStoreSigner} from '../../../test/fixtures/createAppStoreSigner';
import {createAppStoreClient} from './appStoreClient';

const FUTURE_MS = Date.now() + 10 * DAY_MS;
const PAST_MS = Date.now() - DAY_MS;
const INVALID_RECEIPT = {code: 'invalid-argument'};
const LIFETIME_FIELDS = {
  productId: PRODUCT_IDS.lifetime,
  expiresDate: undefined,
};

const signer = createAppStoreSigner();
let production;
let sandbox;
let client;

function createEnvironment(name) {
  const enableOnlineChecks = false;
  return {
    verifier: new SignedDataVerifier(
      [signer.rootCertificate],
      enableOnlineChecks,
      name,
      APP_ID,
      1,
    ),
    api: {getAllSubscriptionStatuses: jest.fn(), getTransactionInfo: jest.fn()},
  };
}

function signTransaction(fields = {}, {signPayload} = signer) {
  return signPayload({
    bundleId: APP_ID,
    environment: Environment.PRODUCTION,
    productId: PRODUCT_IDS.monthly,
    transactionId: '2002',
    originalTransactionId: '2001',
    expiresDate: FUTURE_MS,
    signedDate: Date.now(),
    ...fields,
  });
}

function createStatusResponse(
  status,
  transactionFields = {},
  renewalFields = {},
) {
  const {environment = Environment.PRODUCTION} = transactionFields;
  const subscription = {
    originalTransactionId: '2001',
    status,
    signedTransactionInfo: signTransaction(transactionFields),
    signedRenewalInfo: signer.signPayload({
      environment,
      autoRenewStatus: AutoRenewStatus.ON,
      ...renewalFields,
    }),
  };
  return {data: [{lastTransactions: [subscription]}]};
}

function setSubscription(...args) {
  production.api.getAllSubscriptionStatuses.mockResolvedValue(
    createStatusResponse(...args),
  );
}

beforeEach(() => {
  production = createEnvironment(Environment.PRODUCTION);
  sandbox = createEnvironment(Environment.SANDBOX);
  client = createAppStoreClient([production, sandbox]);
  setSubscription(Status.ACTIVE);
});

test('identifies a purchase by its original transaction', async () => {
  expect(await client.readTransactionId(signTransaction())).toBe('2001');
});

describe('subscriptions', () => {
  test('an active one is granted until its expiry', async () => {
    expect(await client.fetchEntitlement(signTransaction())).toEqual({
      tier: 'premium',
      plan: 'monthly',
      expiresAtMs: FUTURE_MS,
      renewal: 'automatic',
    });
  });

  test('an old receipt yields the latest renewal and plan', async () => {
    setSubscription(Status.ACTIVE, {productId: PRODUCT_IDS.yearly});

    expect(
      await client.fetchEntitlement(signTransaction({expiresDate: PAST_MS})),
    ).toMatchObject({plan: 'yearly', expiresAtMs: FUTURE_MS});
  });

  test('a cancelled one runs to the end of its period', async () => {
    setSubscription(Status.ACTIVE, {}, {autoRenewStatus: AutoRenewStatus.OFF});

    expect(await client.fetchEntitlement(signTransaction())).toMatchObject({
      tier: 'premium',
      renewal: 'none',
    });
  });

  test('the grace period keeps access until it ends', async () => {
    setSubscription(
      Status.BILLING_GRACE_PERIOD,
      {expiresDate: PAST_MS},
      {gracePeriodExpiresDate: FUTURE_MS},
    );

    expect(await client.fetchEntitlement(signTransaction())).toMatchObject({
      expiresAtMs: FUTURE_MS,
      renewal: 'paymentFailed',
    });
  });

  test.each(['EXPIRED', 'BILLING_RETRY', 'REVOKED'])(
    'status %s grants nothing, whatever the receipt says',
    async statusName => {
      setSubscription(Status[statusName]);

      expect(await client.fetchEntitlement(signTransaction())).toEqual(
        FREE_ENTITLEMENT,
      );
    },
  );

  test('an expiry date in the past grants nothing', async () => {
    setSubscription(Status.ACTIVE, {expiresDate: PAST_MS});

    expect(await client.fetchEntitlement(signTransaction())).toEqual(
      FREE_ENTITLEMENT,
    );
  });

  test('a sandbox receipt is looked up in the sandbox', async () => {
    const fields = {environment: Environment.SANDBOX};
    sandbox.api.getAllSubscriptionStatuses.mockResolvedValue(
      createStatusResponse(Status.ACTIVE, fields),
    );

    expect(
      await client.fetchEntitlement(signTransaction(fields)),
    ).toMatchObject({tier: 'premium'});
    expect(production.api.getAllSubscriptionStatuses).not.toHaveBeenCalled();
  });
});

test.each([
  ['is granted', {}, LIFETIME_ENTITLEMENT],
  [
    'that was refunded grants nothing',
    {revocationDate: PAST_MS},
    FREE_ENTITLEMENT,
  ],
])('a lifetime purchase %s', async (_, currentFields, expectedEntitlement) => {
  production.api.getTransactionInfo.mockResolvedValue({
    signedTransactionInfo: signTransaction({
      ...LIFETIME_FIELDS,
      ...currentFields,
    }),
  });

  expect(
    await client.fetchEntitlement(signTransaction(LIFETIME_FIELDS)),
  ).toEqual(expectedEntitlement);
});

function replacePayload(receipt, otherReceipt) {
  const [header, , signature] = receipt.split('.');
  return [header, otherReceipt.split('.')[1], signature].join('.');
}

test.each([
  [
    'signed under another root',
    () => signTransaction({}, createAppStoreSigner()),
  ],
  [
    'altered after signing',
    () => replacePayload(signTransaction(), signTransaction(LIFETIME_FIELDS)),
  ],
  [
    'from the Xcode environment',
    () => signTransaction({environment: Environment.XCODE}),
  ],
  ['of another app', () => signTransaction({bundleId: 'app.other'})],
  [
    'of another product',
    () => signTransaction({productId: 'app.wakemile.tip'}),
  ],
  ['that is no JWS', () => 'receipt'],
])('rejects a receipt %s', async (_, createReceipt) => {
  await expect(client.fetchEntitlement(createReceipt())).rejects.toMatchObject(
    INVALID_RECEIPT,
  );
});

test('rejects a transaction that the store does not know', async () => {
  production.api.getAllSubscriptionStatuses.mockRejectedValue(
    new APIException(404, APIError.TRANSACTION_ID_NOT_FOUND),
  );

  await expect(
    client.fetchEntitlement(signTransaction()),
  ).rejects.toMatchObject(INVALID_RECEIPT);
});

test('a failure of the API is not an invalid receipt', async () => {
  const error = new APIException(500);
  production.api.getAllSubscriptionStatuses.mockRejectedValue(error);

  await expect(client.fetchEntitlement(signTransaction())).rejects.toBe(error);
});

test('a failure of the revocation check is not an invalid receipt', async () => {
  const error = new VerificationException(
    VerificationStatus.RETRYABLE_VERIFICATION_FAILURE,
  );
  jest
    .spyOn(production.verifier, 'verifyAndDecodeTransaction')
    .mockRejectedValue(error);

  await expect(client.fetchEntitlement(signTransaction())).rejects.toBe(error);
});
