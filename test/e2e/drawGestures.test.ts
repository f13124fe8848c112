import {pressButton} from './previewPage';
import {openDrawScreen} from './routePage';
import {setUpPreview} from './setUpPreview';

const openApp = setUpPreview();

const getDraft = page =>
  page.evaluate(() => window.wakemile.store.getState().routeDraft);

/** Moves one finger from each of `startPoints` by `[deltaX, deltaY]`. */
async function swipe(page, startPoints, [deltaX, deltaY]) {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = ratio =>
    startPoints.map(([x, y], id) => ({
      id,
      x: x + deltaX * ratio,
      y: y + deltaY * ratio,
    }));
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  for (let step = 1; step <= 10; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(step / 10),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test('one finger draws freehand, and undo removes the stroke', async () => {
  const page = await openApp({days: 3});
  await openDrawScreen(page);
  await swipe(page, [[100, 250]], [100, 150]);
  await page.getByTestId('draft-distance').waitFor();
  expect((await getDraft(page)).segments).toMatchObject([{type: 'freehand'}]);

  await pressButton(page, 'Undo');
  expect((await getDraft(page)).segments).toEqual([]);
});

test('two fingers move the map and draw nothing', async () => {
  const page = await openApp({days: 3});
  await openDrawScreen(page);
  const userMarker = page
    .getByTestId('marker-user-position')
    .filter({visible: true});
  const before = await userMarker.boundingBox();
  await swipe(
    page,
    [
      [100, 250],
      [200, 250],
    ],
    [0, 150],
  );
  await page.waitForTimeout(500);
  expect((await userMarker.boundingBox()).y - before.y).toBeGreaterThan(100);
  expect((await getDraft(page)).start).toBeNull();
});
