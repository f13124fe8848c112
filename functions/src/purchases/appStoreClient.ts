import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import {
  APP_ID,
  FREE_ENTITLEMENT,
  LIFETIME_ENTITLEMENT,
  type Entitlement,
} from '../../../common/schemas/purchases';
import type {AppStoreCredentials} from './credentials';
import {
  createInvalidReceiptError,
  createSubscriptionEntitlement,
  requirePlan,
  type StoreClient,
} from './storeClient';

const UNKNOWN_TRANSACTION_ERRORS: unknown[] = [
  APIError.TRANSACTION_ID_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
];

export interface AppStoreEnvironment {
  verifier: SignedDataVerifier;
  api: Pick<
    AppStoreServerAPIClient,
    'getAllSubscriptionStatuses' | 'getTransactionInfo'
  >;
}

interface VerifiedReceipt {
  environment: AppStoreEnvironment;
  transaction: JWSTransactionDecodedPayload;
}

/** App Review and TestFlight buy in the sandbox. The library's other environments skip signature checks. */
export function createAppStoreEnvironments({
  rootCertificates,
  appAppleId,
  privateKey,
  keyId,
  issuerId,
}: AppStoreCredentials): AppStoreEnvironment[] {
  const enableOnlineChecks = true;
  return [Environment.PRODUCTION, Environment.SANDBOX].map(name => ({
    verifier: new SignedDataVerifier(
      rootCertificates,
      enableOnlineChecks,
      name,
      APP_ID,
      appAppleId,
    ),
    api: new AppStoreServerAPIClient(privateKey, keyId, issuerId, APP_ID, name),
  }));
}

async function verifyReceipt(
  environments: AppStoreEnvironment[],
  receipt: string,
): Promise<VerifiedReceipt> {
  for (const environment of environments) {
    try {
      return {
        environment,
        transaction:
          await environment.verifier.verifyAndDecodeTransaction(receipt),
      };
    } catch (error) {
      if (
        !(error instanceof VerificationException) ||
        error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
      ) {
        throw error;
      }
      if (error.status !== VerificationStatus.INVALID_ENVIRONMENT) {
        throw createInvalidReceiptError(VerificationStatus[error.status]);
      }
    }
  }
  throw createInvalidReceiptError('unsupported environment');
}

async function fetchLifetimeEntitlement({
  environment: {api, verifier},
  transaction,
}: VerifiedReceipt): Promise<Entitlement> {
  const {signedTransactionInfo} = await api.getTransactionInfo(
    transaction.transactionId!,
  );
  const {revocationDate} = await verifier.verifyAndDecodeTransaction(
    signedTransactionInfo!,
  );
  return revocationDate === undefined ? LIFETIME_ENTITLEMENT : FREE_ENTITLEMENT;
}

async function fetchSubscriptionEntitlement({
  environment: {api, verifier},
  transaction,
}: VerifiedReceipt): Promise<Entitlement> {
  const {data: groups = []} = await api.getAllSubscriptionStatuses(
    transaction.originalTransactionId!,
  );
  const subscription = groups
    .flatMap(group => group.lastTransactions ?? [])
    .find(
      ({originalTransactionId}) =>
        originalTransactionId === transaction.originalTransactionId,
    );
  if (!subscription) {
    throw createInvalidReceiptError(
      'no subscription has its originalTransactionId',
    );
  }
  const [latest, renewalInfo] = await Promise.all([
    verifier.verifyAndDecodeTransaction(subscription.signedTransactionInfo!),
    verifier.verifyAndDecodeRenewalInfo(subscription.signedRenewalInfo!),
  ]);
  // The user may have changed plan since the receipt was signed.
  const plan = requirePlan(latest.productId);
  switch (subscription.status) {
    case Status.ACTIVE:
      return createSubscriptionEntitlement(
        plan,
        latest.expiresDate,
        renewalInfo.autoRenewStatus === AutoRenewStatus.ON
          ? 'automatic'
          : 'none',
      );
    case Status.BILLING_GRACE_PERIOD:
      return createSubscriptionEntitlement(
        plan,
        renewalInfo.gracePeriodExpiresDate,
        'paymentFailed',
      );
    default:
      return FREE_ENTITLEMENT;
  }
}

/** A receipt still verifies after a refund, so it only identifies the purchase; the API supplies its state. */
export function createAppStoreClient(
  environments: AppStoreEnvironment[],
): StoreClient {
  return {
    async readTransactionId(receipt) {
      const {transaction} = await verifyReceipt(environments, receipt);
      return transaction.originalTransactionId!;
    },
    async fetchEntitlement(receipt) {
      const verifiedReceipt = await verifyReceipt(environments, receipt);
      try {
        return requirePlan(verifiedReceipt.transaction.productId) === 'lifetime'
          ? await fetchLifetimeEntitlement(verifiedReceipt)
          : await fetchSubscriptionEntitlement(verifiedReceipt);
      } catch (error) {
        if (
          error instanceof APIException &&
          UNKNOWN_TRANSACTION_ERRORS.includes(error.apiError)
        ) {
          throw createInvalidReceiptError(`apiError ${error.apiError}`);
        }
        throw error;
      }
    },
  };
}
