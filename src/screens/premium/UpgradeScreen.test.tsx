import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {LIFETIME_ENTITLEMENT} from '../../../common/schemas/purchases';
import {createPurchaseServices} from '../../../test/createPurchaseServices';
import {TEST_NOW_MS} from '../../../test/createTestServices';
import {createFakePurchase} from '../../../test/fakes/fakeReceipt';
import {grantPremium} from '../../../test/grantPremium';
import {renderApp} from '../../../test/renderApp';
import {DAY_MS} from '../../lib/time/durations';
import {navigationRef} from '../../navigation/navigationRef';

let services;

async function navigateTo(...route) {
  const store = await renderApp(services);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  act(() => navigationRef.navigate(...route));
  return store;
}

const openUpgrade = feature => navigateTo('Upgrade', {feature});
const pressButton = async name =>
  fireEvent.press(await screen.findByRole('button', {name}));
const waitForClose = () =>
  waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Today'));

beforeEach(async () => {
  services = await createPurchaseServices();
});

describe('the upgrade sheet', () => {
  test('names the feature that the user reached for', async () => {
    await openUpgrade('reports');

    expect(await screen.findByText('Bring your doctor a report')).toBeVisible();
  });

  test('states the price and renewal terms of the selected plan', async () => {
    await openUpgrade();

    fireEvent.press(await screen.findByRole('radio', {name: /Monthly/}));

    expect(
      screen.getByText(/^Renews at €4.99 a month until you cancel/),
    ).toBeVisible();
  });

  test('selects another plan when the yearly one is not on sale', async () => {
    services.billing.products = services.billing.products.filter(
      ({plan}) => plan === 'lifetime',
    );
    await openUpgrade();

    expect(
      await screen.findByRole('button', {name: 'Buy for €89.99'}),
    ).toBeEnabled();
  });

  test("warns when today's session cannot work with the user's data", async () => {
    await openUpgrade('prescribedWorkout');

    expect(
      await screen.findByText('Today’s session won’t work with your data'),
    ).toBeVisible();
  });

  test('closes after a purchase', async () => {
    await openUpgrade();

    await pressButton(/^Subscribe/);

    await waitForClose();
  });

  test('closes after a restore', async () => {
    services.billing.remotePurchases = [
      createFakePurchase('other', LIFETIME_ENTITLEMENT),
    ];
    await openUpgrade();

    await pressButton('Restore purchases');

    await waitForClose();
  });

  test.each([
    ['cancelled', /You weren’t charged/],
    ['refused', /The purchase was declined/],
  ])(
    'explains a %s purchase and allows another attempt',
    async (status, expectedText) => {
      services.billing.purchaseStatus = status;
      await openUpgrade();

      await pressButton(/^Subscribe/);

      expect(await screen.findByText(expectedText)).toBeVisible();
      expect(screen.getByRole('button', {name: /^Subscribe/})).toBeEnabled();
    },
  );

  test('allows no second purchase while one is pending', async () => {
    services.billing.purchaseStatus = 'pending';
    await openUpgrade();

    await pressButton(/^Subscribe/);

    await screen.findByText(/Waiting for approval/);
    expect(screen.getByRole('button', {name: /^Subscribe/})).toBeDisabled();
  });

  test('replaces the plans with a retry while a payment is unverified', async () => {
    services.functionsClient.errorCode = 'timeout';
    await openUpgrade();
    await pressButton(/^Subscribe/);
    await screen.findByText('Your purchase needs confirming');
    expect(screen.queryByRole('radio')).toBeNull();

    services.functionsClient.errorCode = null;
    await pressButton('Confirm now');

    await waitForClose();
  });

  test('loads the prices when the connection returns', async () => {
    services.connectivity.setOnline(false);
    await openUpgrade();
    await screen.findByText('Needs connection');

    act(() => services.connectivity.setOnline(true));

    expect(await screen.findByText('€34.99')).toBeVisible();
  });

  test.each([
    [{products: []}, 'Premium isn’t on sale here'],
    [{isAvailable: false}, 'Couldn’t load the prices'],
  ])('explains a store with %j', async (billingState, expectedText) => {
    Object.assign(services.billing, billingState);
    await openUpgrade();

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test('opens the configured terms', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openUpgrade();

    fireEvent.press(await screen.findByRole('link', {name: 'Terms of use'}));

    expect(openUrl).toHaveBeenCalledWith(services.legalUrls.terms);
  });
});

describe('the Settings card', () => {
  const openSettings = () =>
    navigateTo('Tabs', {screen: 'TodayTab', params: {screen: 'Settings'}});

  async function openWithSubscription(renewal, remainingDayCount = 10) {
    const store = await openSettings();
    act(() =>
      grantPremium(store, {
        tier: 'premium',
        plan: 'monthly',
        expiresAtMs: TEST_NOW_MS + remainingDayCount * DAY_MS,
        renewal,
      }),
    );
  }

  test.each([
    ['automatic', 10, 'Monthly, renews on 22 Jan 2027'],
    ['none', 10, 'Monthly, ends on 22 Jan 2027'],
    ['paymentFailed', 10, 'Monthly, payment needed by 22 Jan 2027'],
    ['automatic', -1, 'Monthly, updates when you’re online'],
  ])(
    'describes renewal %s with %i days left',
    async (renewal, remainingDayCount, expectedText) => {
      await openWithSubscription(renewal, remainingDayCount);

      expect(await screen.findByText(expectedText)).toBeVisible();
    },
  );

  test("opens the store's subscription settings", async () => {
    await openWithSubscription('automatic');

    await pressButton('Manage subscription');

    expect(services.billing.openSettingsCount).toBe(1);
  });

  test('says when there is nothing to restore', async () => {
    await openSettings();

    await pressButton('Restore');

    expect(
      await screen.findByText(/No active purchase was found/),
    ).toBeVisible();
  });
});
