import {Platform} from 'react-native';
import {PRODUCT_IDS} from '../../../common/schemas/purchases';
import {readProjectFile} from '../../../test/native/projectFiles';
import {createBilling} from './createBilling';

const mockModule = {
  listProducts: jest.fn(),
  purchase: jest.fn(),
  listPurchases: jest.fn(),
  restore: jest.fn(),
  finishPurchase: jest.fn(),
  openSubscriptionSettings: jest.fn(),
  addListener: jest.fn(),
};
jest.mock('../../../modules/store-billing', () => ({
  getStoreBillingModule: () => mockModule,
}));

const NATIVE_PURCHASE = {id: '2001', receipt: 'receipt'};
const expectedPurchase = {
  ...NATIVE_PURCHASE,
  store: Platform.select({ios: 'appStore', android: 'playStore'}),
};
const billing = createBilling();

test("lists the products on sale in plan order, at the store's prices", async () => {
  mockModule.listProducts.mockResolvedValue([
    {productId: PRODUCT_IDS.lifetime, displayPrice: '¥12,000', price: 12_000},
    {productId: PRODUCT_IDS.monthly, displayPrice: '¥600', price: 600},
  ]);

  expect(await billing.listProducts()).toEqual([
    {plan: 'monthly', displayPrice: '¥600', price: 600},
    {plan: 'lifetime', displayPrice: '¥12,000', price: 12_000},
  ]);
});

test("buys the plan's product and names the store of its receipt", async () => {
  mockModule.purchase.mockResolvedValue({
    status: 'purchased',
    purchase: NATIVE_PURCHASE,
  });

  expect(await billing.purchase('yearly')).toEqual({
    status: 'purchased',
    purchase: expectedPurchase,
  });
  expect(mockModule.purchase).toHaveBeenCalledWith(PRODUCT_IDS.yearly);
});

test.each(['cancelled', 'refused', 'pending'])(
  'reports a %s purchase',
  async status => {
    mockModule.purchase.mockResolvedValue({status});

    expect(await billing.purchase('yearly')).toEqual({status});
  },
);

test('reports a cancelled sign-in', async () => {
  mockModule.restore.mockResolvedValue(false);

  expect(await billing.restore()).toBe('cancelled');
});

test('passes on updates that arrive later', () => {
  const listener = jest.fn();
  mockModule.addListener.mockImplementation((_, emitUpdate) =>
    emitUpdate(NATIVE_PURCHASE),
  );

  billing.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expectedPurchase);
});

test('the native module declares every function that the adapter calls', () => {
  const source = readProjectFile(
    `modules/store-billing/${Platform.select({ios: 'ios/StoreBillingModule.swift', android: 'android/src/main/java/app/wakemile/billing/StoreBillingModule.kt'})}`,
  );
  const declaredNames = [
    ...source.matchAll(/AsyncFunction(?:<\w+>)?\("(\w+)"\)/g),
  ].map(([, name]) => name);

  expect([...declaredNames, 'addListener']).toEqual(Object.keys(mockModule));
});
