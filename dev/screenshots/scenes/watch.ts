import type {Page} from 'playwright-core';
import {pressButton, pressTab} from '../../../test/e2e/previewPage';
import type {Scene} from '../scene';

const WATCH_STATUSES = ['notPaired', 'notInstalled', 'unreachable'];

async function openWatchSettings(page: Page): Promise<void> {
  await pressButton(page, 'App settings');
  await pressButton(page, 'Apple Watch');
}

export const scenes: Scene[] = [
  {
    name: 'watch-free',
    options: {tier: 'free', days: 20},
    async run(page, capture) {
      await openWatchSettings(page);
      for (const status of WATCH_STATUSES) {
        await page.evaluate(`wakemile.services.watch.setStatus('${status}')`);
        await capture(status);
      }
    },
  },
  {
    name: 'watch-premium',
    options: {tier: 'premium'},
    async run(page, capture) {
      await openWatchSettings(page);
      await pressButton(page, 'Page 1');
      await capture('full-page');
      await pressButton(page, /^Back$/);
      await pressButton(page, 'Add a page');
      await capture('page');
      await pressButton(page, /^Back$/);
      await pressButton(page, /^Ride/);
      await capture('range-off');
      await pressTab(page, 'Heart rate');
      await capture('heart-rate-range');
      await pressButton(page, /^Back$/);
      await page.getByLabel('Follow today’s session').click();
      await pressButton(page, /^Run/);
      await pressTab(page, 'Pace');
      await capture('pace-range');
      await pressButton(page, /^Back$/);
      await capture('settings');
    },
  },
];
