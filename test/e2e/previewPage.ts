import {execFileSync} from 'node:child_process';
import {chromium, type Browser, type Page} from 'playwright-core';
import type {} from '../../dev/preview/previewHandle';
import {
  toSearchString,
  type PreviewOptions,
} from '../../dev/preview/previewOptions';
import {PREVIEW_BUNDLE_URL, PREVIEW_ORIGIN} from '../../dev/serverAddresses';

const ACTION_TIMEOUT_MS = 60_000;
const LOAD_TIMEOUT_MS = 180_000;

/** A Tuesday morning, with enough history for every baseline. */
export const DEFAULT_PREVIEW_OPTIONS: Partial<PreviewOptions> = {
  now: '2027-01-12T10:00:00+01:00',
  days: 75,
};

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath:
      process.env.CHROMIUM_PATH ??
      execFileSync('which', ['chromium'], {encoding: 'utf8'}).trim(),
    args: ['--disable-quic', '--enable-unsafe-swiftshader'],
  });
}

/** Resolves when the app shows onboarding, or has finished its first sync. */
export async function waitForApp(page: Page): Promise<void> {
  await page.waitForFunction(
    () => {
      const state =
        window.wakemile?.navigation.isReady() &&
        window.wakemile.store.getState();
      return (
        state &&
        (!state.settings.isOnboardingComplete ||
          ['succeeded', 'failed'].includes(state.healthSync.status))
      );
    },
    undefined,
    {polling: 200, timeout: LOAD_TIMEOUT_MS},
  );
}

/** Opens the app at phone size, with empty storage. Close it with `page.context().close()`. */
export async function openPreview(
  browser: Browser,
  options: Partial<PreviewOptions> = {},
  deviceScaleFactor: number = 1,
): Promise<Page> {
  const context = await browser.newContext({
    viewport: {width: 390, height: 844},
    deviceScaleFactor,
    timezoneId: 'Europe/Berlin',
    reducedMotion: 'reduce',
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // Detaches Fast Refresh, so that saving a file does not reload a page under test.
  await context.routeWebSocket(/./, () => undefined);
  const page = await context.newPage();
  page.on('pageerror', error => console.error(error));
  await page.goto(
    `${PREVIEW_ORIGIN}/app.html${toSearchString({...DEFAULT_PREVIEW_OPTIONS, ...options})}`,
    {timeout: LOAD_TIMEOUT_MS},
  );
  if (!(await page.evaluate(() => '__r' in window))) {
    throw new Error(
      `The preview bundle did not build: ${(await (await fetch(PREVIEW_BUNDLE_URL)).text()).slice(0, 600)}`,
    );
  }
  await waitForApp(page);
  return page;
}

/** Reloads the page: memory is lost, and settings, drafts, routes and tags remain. */
export async function restartApp(page: Page): Promise<void> {
  await page.reload({timeout: LOAD_TIMEOUT_MS});
  await waitForApp(page);
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', {name}).first().click();
}

export function pressTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', {name, exact: true}).first().click();
}

/** Waits until `text` is visible, and returns the whole text of the element that holds it. */
export function findText(page: Page, text: string | RegExp): Promise<string> {
  return page.getByText(text).filter({visible: true}).first().innerText();
}
