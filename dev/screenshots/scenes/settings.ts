import kebabCase from 'lodash/kebabCase';
import {pressButton} from '../../../test/e2e/previewPage';
import type {Scene} from '../scene';

const ROW_TITLES = [
  'Appearance',
  'Units',
  'Notifications',
  'Sleep source',
  'Maximum heart rate',
  'Permissions',
];

export const scenes: Scene[] = [
  {
    name: 'settings',
    async run(page, capture) {
      await pressButton(page, 'App settings');
      await capture('list');
      for (const title of ROW_TITLES) {
        await pressButton(page, title);
        await capture(kebabCase(title));
        await pressButton(page, /^Back$/);
      }
      await pressButton(page, /^About$/);
      await capture('about');
      await pressButton(page, 'Open-source licences');
      await capture('licenses');
      await pressButton(page, /^Back$/);
      await pressButton(page, /^Back$/);
      await pressButton(page, 'Privacy');
      await capture('privacy');
      await pressButton(page, 'Erase');
      await capture('erase');
    },
  },
  {
    name: 'onboarding',
    options: {onboarding: true, days: 20},
    async run(page, capture) {
      await capture('welcome');
      await pressButton(page, 'Get started');
      for (const stepName of ['health', 'location', 'notifications']) {
        await capture(stepName);
        await pressButton(page, 'Not now');
      }
      await capture('skipped');
    },
  },
];
