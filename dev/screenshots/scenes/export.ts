import {pressButton, pressTab} from '../../../test/e2e/previewPage';
import type {Scene} from '../scene';

export const scenes: Scene[] = [
  {
    name: 'export',
    options: {days: 30},
    async run(page, capture) {
      await pressButton(page, 'App settings');
      await pressButton(page, 'Export and restore');
      await capture('free');
    },
  },
  {
    name: 'export-report',
    options: {tier: 'premium', days: 30},
    async run(page, capture) {
      await pressTab(page, 'Body');
      await pressTab(page, 'Blood pressure');
      await pressButton(page, /report/i);
      await capture('ready');
      await page.getByLabel('To', {exact: true}).fill('2025-01-01');
      await capture('empty');
    },
  },
];
