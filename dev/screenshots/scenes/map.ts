import type {Page} from 'playwright-core';
import {findText, pressButton, pressTab} from '../../../test/e2e/previewPage';
import {findLoopCards, previewLoop} from '../../../test/e2e/loopPlannerPage';
import type {Scene} from '../scene';

/** Waits for the loops and for the map's tiles. */
async function waitUntilLoaded(page: Page): Promise<void> {
  await page.waitForTimeout(500);
  await page
    .locator('[aria-busy="true"]')
    .filter({visible: true})
    .first()
    .waitFor({state: 'hidden'});
}

/** A scene that starts on the Map tab and captures once everything has loaded. */
function createMapScene(
  name: string,
  options: Scene['options'],
  run: Scene['run'],
): Scene {
  return {
    name,
    options,
    async run(page, capture) {
      await pressTab(page, 'Map');
      await run(page, async stateName => {
        await waitUntilLoaded(page);
        await capture(stateName);
      });
    },
  };
}

export const scenes: Scene[] = [
  createMapScene('map-explore', {days: 45}, async (page, capture) => {
    await capture('heatmap');
    await pressButton(page, 'Map layers');
    await page.getByRole('switch', {name: 'Drinking water'}).click();
    await capture('layers');
    await pressButton(page, 'Close');
    await capture('water');
    await page.getByLabel('Search places').fill('qqqzzz');
    await findText(page, 'Nothing by that name');
    await capture('search-empty');
    await page.getByLabel('Search places').fill('be');
    await findText(page, 'Beacon');
    await capture('search');
    await pressButton(page, /Beacon/);
    await capture('place');
    await pressButton(page, 'Close');
    await pressButton(page, 'Routes');
    await capture('routes-empty');
    await pressButton(page, 'Back');
    await pressButton(page, 'Places');
    await capture('places-locked');
  }),
  createMapScene(
    'map-planner',
    {tier: 'premium', days: 45},
    async (page, capture) => {
      await pressButton(page, 'Plan Loop');
      await findLoopCards(page);
      await capture('cards');
      await pressButton(page, 'Other loops');
      await capture('other-loops');
      await page.getByRole('checkbox', {name: 'Sights'}).click();
      await page.getByRole('checkbox', {name: 'Sunset'}).click();
      await findLoopCards(page);
      await capture('sights-sunset');
      await previewLoop(page, 0);
      await capture('preview');
      await pressButton(page, /^Save$/);
      await pressButton(page, 'Rename');
      await capture('rename');
      await pressButton(page, 'Close');
      await pressButton(page, 'Delete');
      await capture('delete');
      await pressButton(page, 'Cancel');
      await pressButton(page, /^Back$/);
      await pressButton(page, 'Close planner');
      await pressButton(page, 'Routes');
      await capture('routes');
      await pressButton(page, /^Back$/);
      await pressButton(page, 'Places');
      await capture('places');
      await pressTab(page, 'Still to see');
      await capture('places-nearby');
    },
  ),
  createMapScene('map-learning', {days: 3}, async (page, capture) => {
    await pressButton(page, 'Plan Loop');
    await findLoopCards(page);
    await capture('cards');
    await pressButton(page, /Size by minutes/);
    await capture('minutes');
    await pressButton(page, /Set your pace/);
    await capture('pace');
  }),
  createMapScene(
    'map-offline',
    {offline: true, tier: 'premium', days: 7},
    async (page, capture) => {
      await pressButton(page, 'Plan Loop');
      await capture('planner');
      await pressButton(page, 'Close planner');
      await pressButton(page, 'Places');
      await capture('places');
    },
  ),
  createMapScene(
    'map-location',
    {location: 'blocked', days: 7},
    async (page, capture) => {
      await capture('blocked');
      await pressButton(page, 'Plan Loop');
      await capture('planner');
    },
  ),
];
