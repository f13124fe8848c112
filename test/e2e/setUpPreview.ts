import type {Browser, Page} from 'playwright-core';
import type {PreviewOptions} from '../../dev/preview/previewOptions';
import {launchBrowser, openPreview} from './previewPage';

/** Call at the top of a test file. Returns the function that opens the app; its pages close after each test. */
export function setUpPreview(): (
  options?: Partial<PreviewOptions>,
) => Promise<Page> {
  let browser: Browser;
  beforeAll(async () => {
    browser = await launchBrowser();
  });
  afterEach(() =>
    Promise.all(browser.contexts().map(context => context.close())),
  );
  afterAll(() => browser.close());
  return options => openPreview(browser, options);
}
