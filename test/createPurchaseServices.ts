import type {Services} from '../src/services/services';
import {createTestServices, TEST_NOW_MS} from './createTestServices';
import {FakeBilling} from './fakes/fakeBilling';
import {FakePurchaseServer} from './fakes/fakePurchaseServer';
import {FakeClock, FakeConnectivity} from './fakes/fakeSystem';

interface PurchaseFakes {
  billing: FakeBilling;
  clock: FakeClock;
  connectivity: FakeConnectivity;
  functionsClient: FakePurchaseServer;
}

/** Test services whose server verifies the fake store's receipts. */
export async function createPurchaseServices(
  overrides: Partial<Services> = {},
): Promise<Services & PurchaseFakes> {
  const clock = new FakeClock(TEST_NOW_MS);
  const connectivity = new FakeConnectivity();
  return {
    ...(await createTestServices({clock, ...overrides})),
    billing: new FakeBilling(clock),
    clock,
    connectivity,
    functionsClient: new FakePurchaseServer(connectivity),
  };
}
