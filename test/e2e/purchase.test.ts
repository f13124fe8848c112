import {findText, pressButton, restartApp} from './previewPage';
import {setUpPreview} from './setUpPreview';
import {openWorkout, WORKOUT_DATES} from './workoutPages';

const openApp = setUpPreview();

test('a purchase closes the upgrade sheet and continues the action', async () => {
  const page = await openApp({days: 12});
  await openWorkout(page, WORKOUT_DATES.nineDayOldRun);
  await pressButton(page, 'Flyover');

  await pressButton(page, 'Subscribe for €34.99 a year');

  await page.waitForFunction(
    () => window.wakemile.navigation.getCurrentRoute().name === 'Flyover',
  );
  const routeNames = await page.evaluate(() =>
    window.wakemile.navigation.getRootState().routes.map(({name}) => name),
  );
  expect(routeNames).toEqual(['Tabs', 'WorkoutDetail', 'Flyover']);
});

test('a purchase is still in force after a restart', async () => {
  const page = await openApp({days: 3});
  await pressButton(page, 'App settings');
  await pressButton(page, 'See Premium');
  await page.getByRole('radio', {name: 'Monthly'}).click();
  await pressButton(page, 'Subscribe for');
  await findText(page, 'renews on');

  await restartApp(page);

  await pressButton(page, 'App settings');
  expect(await findText(page, 'renews on')).toBe(
    'Monthly, renews on 12 Feb 2027',
  );
});
