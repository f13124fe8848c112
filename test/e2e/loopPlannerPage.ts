import type {Locator, Page} from 'playwright-core';
import type {Route} from '../../src/models/route';
import {pressButton, pressTab} from './previewPage';

const MAX_RETRY_COUNT = 2;

export async function openLoopPlanner(page: Page): Promise<void> {
  await pressTab(page, 'Map');
  await pressButton(page, 'Plan Loop');
}

/** Waits for a callable's result. A cold emulator can exceed the client's timeout, so this retries as a user would. */
export async function waitForResult(
  page: Page,
  result: Locator,
): Promise<void> {
  const retryButton = page.getByRole('button', {name: 'Try again'});
  for (let retryCount = 0; retryCount < MAX_RETRY_COUNT; retryCount++) {
    await result.or(retryButton).first().waitFor();
    if (await result.first().isVisible()) {
      return;
    }
    await retryButton.click();
  }
  await result.first().waitFor();
}

/** Waits for the cards, and returns the text of each. */
export async function findLoopCards(page: Page): Promise<string[]> {
  await waitForResult(page, page.getByTestId('loop-card'));
  return page.getByTestId('loop-card').allInnerTexts();
}

/** Opens a card's preview, and returns the route that it shows. */
export async function previewLoop(
  page: Page,
  cardIndex: number,
): Promise<Route> {
  await page.getByTestId('loop-card').nth(cardIndex).click();
  await page.getByRole('button', {name: 'Navigate'}).waitFor();
  return page.evaluate(
    () =>
      (window.wakemile.navigation.getCurrentRoute()?.params as {route: Route})
        .route,
  );
}

/** Drags the visible sheet by its handle; a negative `offsetY` raises it. */
export async function dragSheet(page: Page, offsetY: number): Promise<void> {
  const handle = page.getByLabel('Bottom sheet handle').filter({visible: true});
  await handle.hover();
  const {x, y, width, height} = (await handle.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2 + offsetY, {steps: 10});
  await page.mouse.up();
}
