import type {Page} from 'playwright-core';
import type {ColorScheme} from '../../../src/themes/palette';
import {findText, pressButton} from '../../../test/e2e/previewPage';
import type {Scene} from '../scene';

const RENDER_TIMEOUT_MS = 180_000;
const TILE_SETTLE_MS = 10_000;

function openFlyover(page: Page, workoutId: string): Promise<void> {
  return page.evaluate(
    id => window.wakemile.navigation.navigate('Flyover', {workoutId: id}),
    workoutId,
  );
}

/** The map's colour scheme is fixed, because a change of scheme restarts the page. */
function createPlayerScene(mapColorScheme: ColorScheme): Scene {
  return {
    name: `flyover-${mapColorScheme}-map`,
    options: {days: 12},
    async run(page, capture) {
      page.setDefaultTimeout(RENDER_TIMEOUT_MS);
      await page.evaluate(
        payload =>
          window.wakemile.store.dispatch({
            type: 'settings/settingsChanged',
            payload,
          }),
        {mapColorScheme},
      );
      await page.addLocatorHandler(page.getByText('That took too long'), () =>
        pressButton(page, 'Try again'),
      );
      await openFlyover(page, 'workout-2');
      const slider = page.getByRole('slider');
      await slider.waitFor();
      await capture('overview');
      await slider.click();
      await page.waitForTimeout(TILE_SETTLE_MS);
      await capture('midway');
    },
  };
}

export const scenes: Scene[] = [
  createPlayerScene('light'),
  createPlayerScene('dark'),
  {
    name: 'flyover-states',
    options: {days: 12, offline: true},
    async run(page, capture) {
      const states = [
        ['offline', 'workout-2', 'Needs connection'],
        ['no-track', 'workout-6', 'No route to fly over'],
        ['locked', 'workout-9', 'Older flyovers'],
      ];
      for (const [stateName, workoutId, title] of states) {
        await openFlyover(page, workoutId);
        await findText(page, title);
        await capture(stateName);
        await pressButton(page, 'Back');
      }
    },
  },
  {
    name: 'flyover-tiles',
    options: {days: 12},
    async run(page, capture) {
      let answerRequests = (): void => undefined;
      const answerSignal = new Promise<void>(
        resolve => (answerRequests = resolve),
      );
      await page.route('**/getMapTile', async route => {
        await answerSignal;
        await route.fulfill({
          status: 400,
          headers: {'Access-Control-Allow-Origin': '*'},
          json: {error: {status: 'OUT_OF_RANGE', message: 'getMapTile failed'}},
        });
      });
      await openFlyover(page, 'workout-2');
      await capture('loading');
      answerRequests();
      // The request may have timed out during the captures.
      await pressButton(page, 'Back');
      await openFlyover(page, 'workout-2');
      await findText(page, 'No map data here');
      await capture('no-map-data');
    },
  },
];
