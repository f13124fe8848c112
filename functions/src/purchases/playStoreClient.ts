import {
  androidpublisher,
  auth,
  type androidpublisher_v3,
} from '@googleapis/androidpublisher';
import attempt from 'lodash/attempt';
import {z} from 'zod';
import {
  APP_ID,
  FREE_ENTITLEMENT,
  LIFETIME_ENTITLEMENT,
  PRODUCT_IDS,
  type Entitlement,
} from '../../../common/schemas/purchases';
import type {PlayStoreCredentials} from './credentials';
import {
  createInvalidReceiptError,
  createSubscriptionEntitlement,
  requirePlan,
  type StoreClient,
} from './storeClient';

type PurchasesApi = androidpublisher_v3.Resource$Purchases;

const PRODUCT_PURCHASED_STATE = 0;
const PRODUCT_UNACKNOWLEDGED_STATE = 0;
const GRACE_PERIOD_STATE = 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD';
/** A cancelled subscription runs to the end of its paid period. */
const ENTITLED_STATES: unknown[] = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_CANCELED',
  GRACE_PERIOD_STATE,
];
const UNKNOWN_TOKEN_STATUSES = [400, 404];
/** The purchase expired too long ago to be queried. */
const EXPIRED_TOKEN_STATUS = 410;

const receiptSchema = z.object({
  productId: z.string(),
  purchaseToken: z.string().min(10),
});
const httpErrorSchema = z.object({
  status: z.number(),
  config: z.object({url: z.coerce.string()}),
});

export function createPurchasesApi({
  clientEmail,
  privateKey,
}: PlayStoreCredentials): PurchasesApi {
  const client = new auth.JWT({
    email: clientEmail,
    key: privateKey,
    scopes: ['https://www.googleapis.com/auth/androidpublisher'],
  });
  return androidpublisher({version: 'v3', auth: client}).purchases;
}

function parseReceipt(receipt: string): z.infer<typeof receiptSchema> {
  const parsed = receiptSchema.safeParse(attempt(JSON.parse, receipt));
  if (!parsed.success) {
    throw createInvalidReceiptError(
      'expected JSON with productId and purchaseToken',
    );
  }
  return parsed.data;
}

/** Resolves to null for a purchase that has long expired. */
async function readPurchase<Purchase>(
  request: Promise<{data: Purchase}>,
): Promise<Purchase | null> {
  try {
    return (await request).data;
  } catch (error) {
    const httpError = httpErrorSchema.safeParse(error).data;
    // The OAuth endpoint answers a revoked key with 400 as well, which says nothing about the purchase.
    if (!httpError?.config.url.includes('/purchases/')) {
      throw error;
    }
    if (httpError.status === EXPIRED_TOKEN_STATUS) {
      return null;
    }
    throw UNKNOWN_TOKEN_STATUSES.includes(httpError.status)
      ? createInvalidReceiptError(`HTTP status ${httpError.status}`)
      : error;
  }
}

async function fetchLifetimeEntitlement(
  api: PurchasesApi,
  token: string,
): Promise<Entitlement> {
  const parameters = {
    packageName: APP_ID,
    productId: PRODUCT_IDS.lifetime,
    token,
  };
  const purchase = await readPurchase(api.products.get(parameters));
  if (purchase?.productId && purchase.productId !== PRODUCT_IDS.lifetime) {
    throw createInvalidReceiptError(
      `purchaseToken belongs to productId ${purchase.productId}`,
    );
  }
  if (purchase?.purchaseState !== PRODUCT_PURCHASED_STATE) {
    return FREE_ENTITLEMENT;
  }
  if (purchase.acknowledgementState === PRODUCT_UNACKNOWLEDGED_STATE) {
    await api.products.acknowledge(parameters);
  }
  return LIFETIME_ENTITLEMENT;
}

async function fetchSubscriptionEntitlement(
  api: PurchasesApi,
  token: string,
): Promise<Entitlement> {
  const purchase = await readPurchase(
    api.subscriptionsv2.get({packageName: APP_ID, token}),
  );
  if (!purchase || !ENTITLED_STATES.includes(purchase.subscriptionState)) {
    return FREE_ENTITLEMENT;
  }
  const {productId, expiryTime, autoRenewingPlan} =
    purchase.lineItems?.[0] ?? {};
  const plan = requirePlan(productId);
  const renewal = autoRenewingPlan?.autoRenewEnabled ? 'automatic' : 'none';
  const entitlement = createSubscriptionEntitlement(
    plan,
    expiryTime ? Date.parse(expiryTime) : undefined,
    purchase.subscriptionState === GRACE_PERIOD_STATE
      ? 'paymentFailed'
      : renewal,
  );
  if (
    entitlement.tier === 'premium' &&
    purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING'
  ) {
    await api.subscriptions.acknowledge({
      packageName: APP_ID,
      subscriptionId: PRODUCT_IDS[plan],
      token,
    });
  }
  return entitlement;
}

/**
 * Google refunds a purchase that is unacknowledged after three days, so a failed
 * acknowledgement fails the verification, which the app then retries.
 */
export function createPlayStoreClient(api: PurchasesApi): StoreClient {
  return {
    readTransactionId: async receipt => parseReceipt(receipt).purchaseToken,
    async fetchEntitlement(receipt) {
      // The receipt's productId is unsigned: it selects the endpoint, and Google's answer decides the plan.
      const {productId, purchaseToken} = parseReceipt(receipt);
      return requirePlan(productId) === 'lifetime'
        ? fetchLifetimeEntitlement(api, purchaseToken)
        : fetchSubscriptionEntitlement(api, purchaseToken);
    },
  };
}
