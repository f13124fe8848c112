import {findText, pressButton} from '../previewPage';
import {
  DRAW_TAP_POINTS,
  openDrawScreen,
  tapDrawingArea,
  warmUpSnapSegment,
} from '../routePage';
import {setUpPreview} from '../setUpPreview';

const openApp = setUpPreview();

async function drawAndPressSave(page) {
  await openDrawScreen(page);
  await tapDrawingArea(page, DRAW_TAP_POINTS[0]);
  await tapDrawingArea(page, DRAW_TAP_POINTS[1]);
  await pressButton(page, /^Save$/);
}

const waitForRoute = (page, name) =>
  page.waitForFunction(
    routeName =>
      window.wakemile.navigation.getCurrentRoute()?.name === routeName,
    name,
  );

test('a free user saves one drawn route, and the second opens the upgrade sheet', async () => {
  const page = await openApp({days: 3, tier: 'free'});
  await warmUpSnapSegment(page);
  await drawAndPressSave(page);
  await page.getByRole('dialog').getByRole('textbox').fill('Morning block');
  await page.getByRole('dialog').getByRole('button', {name: 'Save'}).click();
  await waitForRoute(page, 'RoutePreview');
  expect(await findText(page, 'Morning block')).toBe('Morning block');

  await pressButton(page, 'Back');
  await drawAndPressSave(page);
  await waitForRoute(page, 'Upgrade');
  expect(
    await page.evaluate(
      () => window.wakemile.navigation.getCurrentRoute().params,
    ),
  ).toEqual({feature: 'unlimitedDrawnRoutes'});
});
