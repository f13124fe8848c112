import {pressButton} from '../previewPage';
import {setUpPreview} from '../setUpPreview';
import {openWorkout, WORKOUT_DATES} from '../workoutPages';

/** Chromium renders WebGL in software when it is headless, which can take seconds for a frame. */
const RENDER_TIMEOUT_MS = 180_000;

const openApp = setUpPreview();

test('a free user’s run from 9 days ago opens the upgrade sheet', async () => {
  const page = await openApp({tier: 'free', days: 12});
  await openWorkout(page, WORKOUT_DATES.nineDayOldRun);
  await pressButton(page, 'Flyover');
  expect(
    await page.evaluate(() => window.wakemile.navigation.getCurrentRoute()),
  ).toMatchObject({name: 'Upgrade', params: {feature: 'olderFlyovers'}});
});

test(
  'a free user’s run from 2 days ago plays',
  async () => {
    const page = await openApp({tier: 'free', days: 12});
    page.setDefaultTimeout(RENDER_TIMEOUT_MS);
    await page.setViewportSize({width: 320, height: 568});
    await openWorkout(page, WORKOUT_DATES.run);
    await pressButton(page, 'Flyover');
    // The preview asks for reduced motion, so the flyover waits for Play.
    await pressButton(page, 'Playback speed, 1×');
    await pressButton(page, 'Playback speed, 2×');
    await pressButton(page, /^Play$/);
    const distanceText = await page
      .getByTestId('flyover-distance')
      .filter({hasNotText: '0.00'})
      .innerText();
    expect(Number.parseFloat(distanceText)).toBeGreaterThan(0);
  },
  2 * RENDER_TIMEOUT_MS,
);
