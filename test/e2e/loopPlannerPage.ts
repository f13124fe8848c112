import type {Page} from 'playwright-core';
import type {Route} from '../../src/models/route';
import {pressButton, pressTab} from './previewPage';

export async function openLoopPlanner(page: Page): Promise<void> {
  await pressTab(page, 'Map');
  await pressButton(page, 'Plan Loop');
}

/** Waits for the cards, and returns the text of each. A cold emulator can exceed the timeout, so it retries once, as a user would. */
export async function findLoopCards(page: Page): Promise<string[]> {
  const cards = page.getByTestId('loop-card');
  const timeoutNotice = page.getByText('That took too long');
  await cards.or(timeoutNotice).first().waitFor();
  if (await timeoutNotice.isVisible()) {
    await pressButton(page, 'Try again');
    await cards.first().waitFor();
  }
  return cards.allInnerTexts();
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
