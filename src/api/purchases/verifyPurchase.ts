import type {CallableRequest} from '../../../common/callables';
import type {Entitlement} from '../../../common/schemas/purchases';
import {ApiError} from '../apiError';
import type {FunctionsClient} from '../functionsClient';

/** `invalid`: the receipt is not a purchase of this app. `unreachable`: no answer; retry later. */
export type Verification = Entitlement | 'invalid' | 'unreachable';

export async function verifyPurchase(
  client: FunctionsClient,
  {store, receipt}: CallableRequest<'verifyPurchase'>,
): Promise<Verification> {
  try {
    return await client.invoke('verifyPurchase', {store, receipt});
  } catch (error) {
    return error instanceof ApiError && error.code === 'invalidArgument'
      ? 'invalid'
      : 'unreachable';
  }
}
