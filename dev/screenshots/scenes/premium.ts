import type {Page} from 'playwright-core';
import type {PremiumFeature} from '../../../src/lib/entitlement/featureAccess';
import type {FakeBilling} from '../../../test/fakes/fakeBilling';
import {createFakePurchase} from '../../../test/fakes/fakeReceipt';
import {findText, pressButton} from '../../../test/e2e/previewPage';
import type {Scene} from '../scene';

function openUpgrade(page: Page, feature?: PremiumFeature): Promise<void> {
  return page.evaluate(
    params => window.wakemile.navigation.navigate('Upgrade', params),
    {feature},
  );
}

async function configureBilling(
  page: Page,
  values: Partial<FakeBilling>,
): Promise<void> {
  await page.evaluate(fields => {
    Object.assign(window.wakemile.services.billing, fields);
  }, values);
}

function setOnline(page: Page, isOnline: boolean): Promise<void> {
  return page.evaluate(
    value => window.wakemile.services.connectivity.setOnline(value),
    isOnline,
  );
}

export const scenes: Scene[] = [
  {
    name: 'premium',
    async run(page, capture) {
      await pressButton(page, 'App settings');
      await capture('settings-free');
      await pressButton(page, 'See Premium');
      await findText(page, 'Subscribe for');
      await capture('general');
      await pressButton(page, 'Close');

      await openUpgrade(page, 'prescribedWorkout');
      await findText(page, 'Subscribe for');
      await capture('feature');
      for (const [purchaseStatus, text] of [
        ['cancelled', 'Cancelled'],
        ['refused', 'declined'],
        ['pending', 'Waiting for approval'],
      ] as const) {
        await configureBilling(page, {purchaseStatus});
        await pressButton(page, 'Subscribe for');
        await findText(page, text);
        await capture(purchaseStatus);
      }
      await page.evaluate(() =>
        window.wakemile.services.billing.approvePendingPurchase(),
      );
      await findText(page, 'renews on');
      await capture('settings-subscribed');
    },
  },
  {
    name: 'premium-problem',
    options: {days: 5, offline: true},
    async run(page, capture) {
      await openUpgrade(page, 'unlimitedDrawnRoutes');
      await findText(page, 'Needs connection');
      await capture('offline');

      await configureBilling(page, {isAvailable: false});
      await setOnline(page, true);
      await findText(page, 'Couldn’t load the prices');
      await capture('store-failed');

      await configureBilling(page, {isAvailable: true, products: []});
      await pressButton(page, 'Try again');
      await findText(page, 'isn’t on sale');
      await capture('no-products');

      await page.evaluate(
        'window.wakemile.services.billing.listProducts = () => new Promise(() => {}); null',
      );
      await pressButton(page, 'Try again');
      await capture('loading');

      await configureBilling(page, {
        purchases: [createFakePurchase('unconfirmed', 'outage')],
      });
      await pressButton(page, 'Restore');
      await findText(page, 'needs confirming');
      await capture('unconfirmed');
      await pressButton(page, 'Close');
      await pressButton(page, 'App settings');
      await capture('settings-unconfirmed');
    },
  },
];
