import {findText, pressButton, restartApp} from '../previewPage';
import {
  importGpx,
  SQUARE_GPX_TEXT,
  standBesideRoute,
  walkRoute,
} from '../routePage';
import {setUpPreview} from '../setUpPreview';

const openApp = setUpPreview();

const getLastUtterance = page =>
  page.evaluate(() => window.wakemile.services.speech.utterances.at(-1));

async function startNavigating() {
  const page = await openApp({days: 3, offline: true});
  await importGpx(page, SQUARE_GPX_TEXT);
  await pressButton(page, 'Navigate');
  await walkRoute(page, 0, 200);
  return page;
}

test('40 m off the line for 6 s speaks an off-route alert, and the return a back-on alert', async () => {
  const page = await startNavigating();
  await standBesideRoute(page, {
    distanceAlongM: 200,
    offsetM: 40,
    durationS: 6,
  });
  expect(await getLastUtterance(page)).toMatch(
    /^You’re off route\. The route is 40 metres/,
  );
  await findText(page, 'Off route');

  await walkRoute(page, 200, 210);
  expect(await getLastUtterance(page)).toBe('You’re back on route.');
  await findText(page, 'Back on route');
});

test('Navigate reopens after a restart, and ends only after confirmation', async () => {
  const page = await startNavigating();
  await restartApp(page);
  await walkRoute(page, 200, 301);
  expect(await findText(page, /^\d+\sm$/)).toMatch(/^300/);

  await pressButton(page, /^End$/);
  await pressButton(page, 'End navigation');
  await page.getByRole('tab', {name: 'Today'}).waitFor();
  expect(
    await page.evaluate(() => window.wakemile.services.location.watcherCount),
  ).toBe(0);
});
