import type {Page} from 'playwright-core';
import {pressButton, pressTab, restartApp} from '../previewPage';
import {setUpPreview} from '../setUpPreview';

const openApp = setUpPreview();

async function openLatestReading(page: Page) {
  await pressTab(page, 'Body');
  await pressTab(page, 'Blood pressure');
  return page.getByTestId('blood-pressure-reading').first();
}

test('a tag added to a reading appears in the list and persists after a restart', async () => {
  const page = await openApp({days: 20});
  const reading = await openLatestReading(page);
  expect(await reading.innerText()).not.toContain('coffee');

  await reading.click();
  await page.getByLabel('New tag').fill('coffee');
  await pressButton(page, 'Add tag');
  await pressButton(page, 'Done');
  await reading.getByText('coffee').waitFor();
  const taggedRowText = await reading.innerText();

  await restartApp(page);
  expect(await (await openLatestReading(page)).innerText()).toBe(taggedRowText);
});
