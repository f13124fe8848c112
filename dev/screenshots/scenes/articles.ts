import {findText, pressButton, pressTab} from '../../../test/e2e/previewPage';
import type {Scene} from '../scene';

export const scenes: Scene[] = [
  {
    name: 'articles',
    options: {days: 1},
    async run(page, capture) {
      await pressTab(page, 'Guide');
      await capture('list');
      await page.getByLabel('Search the guide').fill('xylophone');
      await findText(page, 'No article matches');
      await capture('no-results');
      await page.getByLabel('Search the guide').fill('recvoery');
      await findText(page, /\d+ articles/);
      await capture('results');
      await pressButton(page, /^Recovery/);
      await capture('article');
    },
  },
];
