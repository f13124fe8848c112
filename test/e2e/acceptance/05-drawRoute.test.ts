import {pressButton, restartApp, pressTab} from '../previewPage';
import {
  DRAW_TAP_POINTS,
  openDrawScreen,
  tapDrawingArea,
  warmUpSnapSegment,
} from '../routePage';
import {setUpPreview} from '../setUpPreview';

const openApp = setUpPreview();

const getDistanceKm = async page =>
  parseFloat(await page.getByTestId('draft-distance').innerText());

test('the distance grows with each of four taps, and the draft is restored after leaving and after a restart', async () => {
  const page = await openApp({days: 3});
  await warmUpSnapSegment(page);
  await openDrawScreen(page);
  const [start, ...waypoints] = DRAW_TAP_POINTS;
  await tapDrawingArea(page, start);
  let distanceKm = await getDistanceKm(page);
  expect(distanceKm).toBe(0);
  for (const waypoint of waypoints) {
    await tapDrawingArea(page, waypoint);
    const previousDistanceKm = distanceKm;
    distanceKm = await getDistanceKm(page);
    expect(distanceKm).toBeGreaterThan(previousDistanceKm);
  }
  expect(
    await page.evaluate(() =>
      window.wakemile.store
        .getState()
        .routeDraft.segments.map(segment => segment.type),
    ),
  ).toEqual(['snapped', 'snapped', 'snapped']);

  await pressButton(page, 'Back');
  await pressButton(page, /Unfinished route/);
  expect(await getDistanceKm(page)).toBe(distanceKm);

  await restartApp(page);
  await pressTab(page, 'Map');
  await pressButton(page, /Unfinished route/);
  expect(await getDistanceKm(page)).toBe(distanceKm);
});
