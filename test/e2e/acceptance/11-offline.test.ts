import {findLoopCards, openLoopPlanner} from '../loopPlannerPage';
import {findText, pressTab} from '../previewPage';
import {setUpPreview} from '../setUpPreview';

const openApp = setUpPreview();

test('in airplane mode Today and Sleep render, and Plan Loop needs a connection until one returns', async () => {
  const page = await openApp({offline: true, days: 30});
  await page.getByLabel(/^Recovery \d+/).waitFor();
  await pressTab(page, 'Body');
  await page.getByRole('img', {name: /^Chart of the night/}).waitFor();

  await openLoopPlanner(page);
  await findText(page, 'Needs connection');
  expect(await page.getByTestId('loop-card').count()).toBe(0);

  await page.evaluate(() =>
    window.wakemile.services.connectivity.setOnline(true),
  );
  expect(await findLoopCards(page)).not.toHaveLength(0);
});
