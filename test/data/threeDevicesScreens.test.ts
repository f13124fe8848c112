import type {Page} from 'playwright-core';
import {PREVIEW_ORIGIN, PREVIEW_URL} from '../../dev/serverAddresses';
import {findText, pressButton, pressTab, waitForApp} from '../e2e/previewPage';
import {setUpPreview} from '../e2e/setUpPreview';
import {getDataPath} from './dataDirectory';

const openApp = setUpPreview();

async function openRecordsFile(fileName: string): Promise<Page> {
  const page = await openApp({scenario: 'threeNights'});
  await page.setViewportSize({width: 900, height: 1400});
  await page.goto(`${PREVIEW_URL}?scenario=threeNights`);
  await page
    .getByLabel('records file')
    .setInputFiles(getDataPath('health', fileName));
  await page.waitForURL(/scenario=file/);
  await page.goto(`${PREVIEW_ORIGIN}/app.html?scenario=file&tier=premium`);
  await waitForApp(page);
  return page;
}

/** Waits for `text`, then checks that no value on the screen is malformed. */
async function expectScreen(page: Page, text: string | RegExp) {
  await findText(page, text);
  const root = page.locator('#root');
  expect(await root.innerText()).not.toMatch(
    /NaN|Infinity|undefined|Invalid Date/,
  );
  expect(
    await root.locator('path[d*="NaN"], [x="NaN"], [y="NaN"]').count(),
  ).toBe(0);
}

test('three_devices.json renders on every health screen', async () => {
  const page = await openRecordsFile('three_devices.json');
  await expectScreen(page, 'Recovery');

  await pressTab(page, 'Body');
  await pressButton(page, 'All nights');
  await expectScreen(page, /^Average \d/);
  await pressButton(page, /\d\d:\d\d–\d\d:\d\d/);
  await expectScreen(page, /^Recorded by (Withings|Oura|WHOOP)/);

  await pressButton(page, 'Trends');
  await pressTab(page, 'All');
  for (const metricName of [
    'Recovery',
    'Sleep score',
    'Night HRV',
    'Resting heart rate',
    'Time asleep',
  ]) {
    await page.getByRole('checkbox', {name: metricName, exact: true}).click();
    await expectScreen(page, 'Highest');
  }
  await pressButton(page, 'Back');

  await pressTab(page, 'Stress');
  await expectScreen(page, 'No daytime heart rate found');
  await pressTab(page, 'Blood pressure');
  await expectScreen(page, 'No cuff readings yet');

  await pressTab(page, 'Workouts');
  await expectScreen(page, /\d+ workouts?/);
  await page
    .getByTestId(/^workout-\d/)
    .first()
    .click();
  await page.getByRole('button', {name: 'Back'}).waitFor();
  await expectScreen(page, 'Time');
  await pressButton(page, 'Recap film');
  await page.getByRole('button', {name: 'Play again'}).waitFor();
  await expectScreen(page, 'Share film');
  await pressButton(page, /^Back$/);
  await pressButton(page, /^Back$/);
  await pressButton(page, 'Personal bests');
  await expectScreen(page, /^(Longest|No bests yet)$/);
  await pressButton(page, /^Back$/);

  await pressTab(page, 'Today');
  await pressButton(page, 'App settings');
  await pressButton(page, 'Sleep source');
  await expectScreen(page, 'Withings');
  await pressButton(page, /^Back$/);
  await pressButton(page, 'Maximum heart rate');
  await expectScreen(page, 'Your maximum, in bpm');
});
