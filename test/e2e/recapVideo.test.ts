import {readFile} from 'node:fs/promises';
import {BufferSource, Input, MP4} from 'mediabunny';
import type {Page} from 'playwright-core';
import {findText, pressButton} from './previewPage';
import {setUpPreview} from './setUpPreview';
import {openWorkout, WORKOUT_DATES} from './workoutPages';

const EXPORT_TIMEOUT_MS = 240_000;
const openApp = setUpPreview();

/** With three nights of history, the run holds personal bests, and its zones are still learning. */
async function openRecap(date: string): Promise<Page> {
  const page = await openApp({scenario: 'threeNights', offline: true});
  await openWorkout(page, date);
  await pressButton(page, 'Recap film');
  await page.getByRole('button', {name: 'Play again'}).waitFor();
  return page;
}

function getCanvas(page: Page) {
  return page.locator('iframe').contentFrame().locator('canvas');
}

async function shareFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download', {timeout: EXPORT_TIMEOUT_MS}),
    pressButton(page, buttonName),
  ]);
  return {
    fileName: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
}

/** Sends `commands` to the page and returns the last frame that it draws, as a data URL. */
function drawAfter(page: Page, commands: object[]): Promise<string> {
  return getCanvas(page).evaluate(
    (canvas: HTMLCanvasElement, messages) => {
      messages.forEach(data =>
        window.dispatchEvent(new MessageEvent('message', {data})),
      );
      return canvas.toDataURL();
    },
    commands.map(command => JSON.stringify(command)),
  );
}

test(
  'shares a portrait H.264 MP4 with every frame, offline, after a cancelled export',
  async () => {
    const page = await openRecap(WORKOUT_DATES.run);
    await pressButton(page, 'Share film');
    await pressButton(page, 'Cancel');

    const {fileName, bytes} = await shareFile(page, 'Share film');

    const input = new Input({formats: [MP4], source: new BufferSource(bytes)});
    const track = await input.getPrimaryVideoTrack();
    expect(fileName).toBe('Wakemile Evening run 2027-01-10.mp4');
    expect([track.codec, track.displayWidth, track.displayHeight]).toEqual([
      'avc',
      1080,
      1920,
    ]);
    // The opening, splits, climb, personal bests and the closing card.
    expect(await input.computeDuration()).toBeCloseTo(12.8, 2);
    expect((await track.computePacketStats()).packetCount).toBe(384);
    expect(bytes.length).toBeLessThan(16_000_000);
  },
  2 * EXPORT_TIMEOUT_MS,
);

test('offers the closing card as a picture where there is no video encoder', async () => {
  const page = await openRecap(WORKOUT_DATES.run);
  await getCanvas(page).evaluate(() =>
    Reflect.deleteProperty(window, 'VideoEncoder'),
  );
  await pressButton(page, 'Share film');
  await findText(page, 'This phone can’t make the film');

  const {bytes} = await shareFile(page, 'Share picture');

  expect([
    bytes.toString('latin1', 1, 4),
    bytes.readUInt32BE(16),
    bytes.readUInt32BE(20),
  ]).toEqual(['PNG', 1080, 1920]);
});

test('a frame depends on its time alone', async () => {
  const page = await openRecap(WORKOUT_DATES.run);
  const seek = (...timesS: number[]) =>
    drawAfter(
      page,
      timesS.map(timeS => ({type: 'seek', timeS})),
    );

  const frame = await seek(5);

  expect(await seek(9)).not.toBe(frame);
  expect(await seek(12, 1, 5)).toBe(frame);
});

test('a title that holds markup is drawn as text', async () => {
  const page = await openRecap(WORKOUT_DATES.run);
  const title = '</script><img src=x onerror="document.title=1">';
  const statistic = {label: title, quantity: [{value: title}]};
  const script = {
    title,
    subtitle: title,
    appName: title,
    badge: title,
    figure: {type: 'dial', spokes: [], label: title},
    counterSteps: [[statistic]],
    panels: [],
    statistics: [statistic],
  };
  const drawnTexts = await getCanvas(page).evaluateHandle(
    (canvas: HTMLCanvasElement) => {
      const texts: string[] = [];
      canvas.getContext('2d').fillText = text => texts.push(text);
      return texts;
    },
  );

  await drawAfter(page, [{type: 'load', script, shouldPlay: false}]);

  expect(await drawnTexts.jsonValue()).toContain(title);
  expect(
    await page.locator('iframe').contentFrame().locator('img').count(),
  ).toBe(0);
});
