import type {Page} from 'playwright-core';
import {findText, pressButton} from '../../../test/e2e/previewPage';
import {
  chooseGpxFile,
  createGpxText,
  DRAW_TAP_POINTS,
  importGpx,
  openDrawScreen,
  SQUARE_GPX_TEXT,
  standBesideRoute,
  tapDrawingArea,
  walkRoute,
} from '../../../test/e2e/routePage';
import type {Scene} from '../scene';

const MULTI_PART_GPX_TEXT = createGpxText({
  'Day 1: over the ridge to the lake': [
    [0, 0],
    [0.02, 0.004],
    [0.03, 0.02],
    [0.05, 0.018],
    [0.06, 0.04],
  ],
  'Day 2: around the lake': [
    [0.1, 0],
    [0.11, 0.002],
    [0.115, 0.01],
    [0.098, 0.012],
    [0.1, 0],
  ],
  'Walk to the station': [
    [0.2, 0],
    [0.203, 0.001],
    [0.204, -0.003],
  ],
});

async function dragStroke(page: Page): Promise<void> {
  await page.mouse.move(295, 290);
  await page.mouse.down();
  for (let step = 1; step <= 16; step++) {
    await page.mouse.move(295 + 25 * Math.sin(step / 3), 290 + 8 * step);
  }
  await page.mouse.up();
}

/** Starts guidance on a generated loop, which has street names. */
async function navigateLoop(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const {services, navigation} = window.wakemile;
    const {candidates} = await services.functionsClient.invoke(
      'generateLoops',
      {
        start: services.location.position!,
        sport: 'run',
        targetDistanceM: 4_000,
      },
    );
    navigation.navigate('RoutePreview', {
      route: {
        ...candidates[0],
        id: 'loop',
        name: 'Riverside loop',
        routeType: 'loop',
        sport: 'run',
        createdAtMs: 0,
      },
    });
  });
  await pressButton(page, 'Navigate');
}

export const scenes: Scene[] = [
  {
    name: 'draw',
    options: {days: 30},
    async run(page, capture) {
      await openDrawScreen(page);
      for (const point of DRAW_TAP_POINTS) {
        await tapDrawingArea(page, point);
      }
      await dragStroke(page);
      await capture('line');
      await page.evaluate(() =>
        window.wakemile.services.connectivity.setOnline(false),
      );
      await pressButton(page, 'Close loop');
      await findText(page, 'Needs connection');
      await capture('offline');
      await pressButton(page, 'Straight line');
      await pressButton(page, 'Back');
      await capture('waiting');
      await page.evaluate(() =>
        window.wakemile.services.connectivity.setOnline(true),
      );
      await pressButton(page, /Unfinished route/);
      await pressButton(page, /^Save$/);
      await capture('name');
      await page
        .getByRole('dialog')
        .getByRole('button', {name: 'Save'})
        .click();
      await findText(page, 'Navigate');
      await page.evaluate(() => window.wakemile.navigation.goBack());
      await openDrawScreen(page);
      await capture('empty');
      await tapDrawingArea(page, DRAW_TAP_POINTS[0]);
      await tapDrawingArea(page, DRAW_TAP_POINTS[1]);
      await capture('locked');
    },
  },
  {
    name: 'gpx',
    options: {days: 3},
    async run(page, capture) {
      await importGpx(page, 'not a GPX file');
      await findText(page, 'no track');
      await capture('unreadable');
      await chooseGpxFile(page, 'Choose another file', MULTI_PART_GPX_TEXT);
      await findText(page, 'Choose a part');
      await capture('parts');
    },
  },
  {
    name: 'navigate',
    options: {days: 45},
    async run(page, capture) {
      await navigateLoop(page);
      await walkRoute(page, 0, 1_400);
      await capture('turn');
      await standBesideRoute(page, {
        distanceAlongM: 1_400,
        offsetM: 70,
        durationS: 6,
      });
      await capture('off-route');
      await walkRoute(page, 1_400, 1_460);
      await page.evaluate(() => {
        const {location} = window.wakemile.services;
        location.emitFix({...location.position!, accuracyM: 60});
      });
      await pressButton(page, 'Show the whole route');
      await capture('overview');
      await walkRoute(page, 1_460, Infinity);
      await capture('arrived');
    },
  },
  {
    name: 'navigate-start',
    options: {days: 3, location: 'blocked', locale: 'en-US'},
    async run(page, capture) {
      await importGpx(page, SQUARE_GPX_TEXT);
      await pressButton(page, 'Navigate');
      await capture('denied');
      await page.evaluate(() => {
        window.wakemile.services.permissions.statuses.location = 'granted';
        window.wakemile.services.location.position = null;
      });
      await pressButton(page, 'Allow location');
      await capture('locating');
      await standBesideRoute(page, {
        distanceAlongM: 0,
        offsetM: 120,
        durationS: 0,
      });
      await capture('approaching');
    },
  },
];
