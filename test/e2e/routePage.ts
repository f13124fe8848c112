import range from 'lodash/range';
import type {Page} from 'playwright-core';
import type {Position} from '../../common/schemas/position';
import {
  getOffsetPosition,
  WALKER_SPEED_MPS,
} from '../../dev/guidance/routeWalker';
import {SYNTHETIC_REGION_CENTER} from '../../dev/syntheticRegion/center';
import {generateGpxChunks, GPX_MIME_TYPE} from '../../src/lib/gpx/writeGpx';
import {
  createGuidancePath,
  type GuidancePath,
} from '../../src/lib/guidance/guidancePath';
import {pressButton, pressTab} from './previewPage';

type ScreenPoint = [x: number, y: number];

/** Corners of a block in the synthetic town, at the Draw screen's first camera. */
export const DRAW_TAP_POINTS: ScreenPoint[] = [
  [190, 400],
  [90, 300],
  [170, 190],
  [290, 280],
];

const MAX_WARM_UP_ATTEMPT_COUNT = 6;

/** The emulator starts a function's process at its first request, which on a busy machine outlasts the app's timeout. */
export async function warmUpSnapSegment(page: Page): Promise<void> {
  const from = SYNTHETIC_REGION_CENTER;
  const request = {
    from,
    to: {...from, lat: from.lat + 0.002},
    sport: 'run' as const,
  };
  for (let attempt = 0; attempt < MAX_WARM_UP_ATTEMPT_COUNT; attempt++) {
    const hasAnswered = await page.evaluate(
      data =>
        window.wakemile.services.functionsClient
          .invoke('snapSegment', data)
          .then(
            () => true,
            () => false,
          ),
      request,
    );
    if (hasAnswered) {
      return;
    }
  }
}

export async function openDrawScreen(page: Page): Promise<void> {
  await pressTab(page, 'Map');
  await pressButton(page, /^Draw/);
  await page.getByLabel('Drawing area').waitFor();
}

/** Taps the map, and waits until the draft has the tap and no pending segment. */
export async function tapDrawingArea(
  page: Page,
  [x, y]: ScreenPoint,
): Promise<void> {
  const previousDraft = await page.evaluateHandle(
    () => window.wakemile.store.getState().routeDraft,
  );
  await page.mouse.click(x, y);
  await page.waitForFunction(previous => {
    const draft = window.wakemile.store.getState().routeDraft;
    return (
      draft !== previous &&
      draft.segments.every(segment => segment.type !== 'pending')
    );
  }, previousDraft);
}

/** A GPX file with one track for each list of `[lonOffsetDeg, latOffsetDeg]` from the town's centre. */
export function createGpxText(
  tracks: Record<string, [number, number][]>,
): string {
  const {lat, lon} = SYNTHETIC_REGION_CENTER;
  return [
    ...generateGpxChunks(
      Object.entries(tracks).map(([name, offsets]) => ({
        name,
        points: offsets.map(([east, north]) => ({
          lat: lat + north,
          lon: lon + east,
        })),
      })),
    ),
  ].join('');
}

export const SQUARE_GPX_TEXT = createGpxText({
  'Town square': [
    [0, 0],
    [0.008, 0],
    [0.008, 0.006],
    [0, 0.006],
    [0, 0],
  ],
});

export async function chooseGpxFile(
  page: Page,
  buttonName: string,
  text: string,
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await chooser.setFiles({
    name: 'route.gpx',
    mimeType: GPX_MIME_TYPE,
    buffer: Buffer.from(text),
  });
}

export async function importGpx(page: Page, text: string): Promise<void> {
  await pressTab(page, 'Map');
  await chooseGpxFile(page, 'Import GPX', text);
}

async function getGuidancePath(page: Page): Promise<GuidancePath> {
  await page.waitForFunction(
    () => window.wakemile.services.location.watcherCount > 0,
  );
  return createGuidancePath(
    await page.evaluate(
      () => window.wakemile.store.getState().guidance.session!.route,
    ),
  );
}

function emitFixEachSecond(page: Page, positions: Position[]): Promise<void> {
  return page.evaluate(fixes => {
    const {clock, location} = window.wakemile.services;
    for (const fix of fixes) {
      clock.setNowMs(clock.getNowMs() + 1_000);
      location.emitFix(fix);
    }
  }, positions);
}

export async function walkRoute(
  page: Page,
  fromM: number,
  toM: number,
): Promise<void> {
  const path = await getGuidancePath(page);
  await emitFixEachSecond(
    page,
    range(fromM, Math.min(toM, path.lengthM), WALKER_SPEED_MPS).map(distanceM =>
      getOffsetPosition(path, distanceM, 0),
    ),
  );
}

export async function standBesideRoute(
  page: Page,
  {
    distanceAlongM,
    offsetM,
    durationS,
  }: {distanceAlongM: number; offsetM: number; durationS: number},
): Promise<void> {
  const position = getOffsetPosition(
    await getGuidancePath(page),
    distanceAlongM,
    offsetM,
  );
  await emitFixEachSecond(page, Array(durationS + 1).fill(position));
}
