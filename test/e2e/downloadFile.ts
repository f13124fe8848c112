import {readFile} from 'node:fs/promises';
import type {Page} from 'playwright-core';
import {pressButton} from './previewPage';

const EXPORT_TIMEOUT_MS = 180_000;

/** Presses a button that opens the share sheet, which the preview turns into a download. */
export async function downloadFile(
  page: Page,
  buttonName: string | RegExp,
): Promise<Buffer> {
  const [download] = await Promise.all([
    page.waitForEvent('download', {timeout: EXPORT_TIMEOUT_MS}),
    pressButton(page, buttonName),
  ]);
  return readFile(await download.path());
}
