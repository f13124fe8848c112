import type {
  CallableName,
  CallableRequest,
  CallableResult,
} from '../../common/callables';
import {
  verifyPurchaseRequestSchema,
  type Entitlement,
} from '../../common/schemas/purchases';
import {ApiError, type ApiErrorCode} from '../../src/api/apiError';
import type {FunctionsClient} from '../../src/api/functionsClient';
import type {Connectivity} from '../../src/services/system';
import {fakeReceiptSchema} from './fakeReceipt';

/** Answers `verifyPurchase` with what a fake receipt carries. Other callables are unavailable. */
export class FakePurchaseServer implements FunctionsClient {
  /** By purchase id: what the store has learned since it issued the receipt. */
  readonly answerOverrides = new Map<string, Entitlement>();
  errorCode: ApiErrorCode | null = null;
  requestCount = 0;

  constructor(private readonly connectivity: Connectivity) {}

  async invoke<Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
  ): Promise<CallableResult<Name>> {
    if (!(await this.connectivity.isOnline())) {
      throw new ApiError('offline', name);
    }
    if (name !== 'verifyPurchase') {
      throw new ApiError('unavailable', name);
    }
    this.requestCount++;
    const {receipt} = verifyPurchaseRequestSchema.parse(request);
    const {id, answer} = fakeReceiptSchema.parse(JSON.parse(receipt));
    if (this.errorCode || answer === 'outage') {
      throw new ApiError(this.errorCode ?? 'unavailable', name);
    }
    return (this.answerOverrides.get(id) ?? answer) as CallableResult<Name>;
  }
}
