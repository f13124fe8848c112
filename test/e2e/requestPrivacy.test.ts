import {FUNCTIONS_URL, PREVIEW_ORIGIN} from '../../dev/serverAddresses';
import {findLoopCards, previewLoop, waitForResult} from './loopPlannerPage';
import {findText, pressButton, pressTab, restartApp} from './previewPage';
import {
  DRAW_TAP_POINTS,
  openDrawScreen,
  tapDrawingArea,
  walkRoute,
} from './routePage';
import {setUpPreview} from './setUpPreview';

const openApp = setUpPreview();
/** The walk loads the app twice and opens five maps. */
const WALK_TIMEOUT_MS = 480_000;
const USER_POSITION = {lat: 47.2512, lon: 3.7523};

/** Uses every screen that joins tracks and scores with the map, with a restart and its sync in between. */
async function useEveryMapFeature(page) {
  await pressButton(page, 'Find a loop');
  expect((await findLoopCards(page)).join()).toMatch(
    /your ground[^]*Effort \d+/,
  );
  await previewLoop(page, 0);
  await pressButton(page, /^Save$/);
  await findText(page, 'Saved to your routes');
  await pressButton(page, 'Navigate');
  await walkRoute(page, 0, 100);
  await pressButton(page, /^End$/);
  await pressButton(page, 'End navigation');
  await restartApp(page);

  await openDrawScreen(page);
  await tapDrawingArea(page, DRAW_TAP_POINTS[0]);
  await tapDrawingArea(page, DRAW_TAP_POINTS[1]);
  await pressButton(page, /^Back$/);

  await pressButton(page, 'Map layers');
  await page.getByRole('switch', {name: 'Drinking water'}).click();
  await pressButton(page, 'Close');
  await waitForResult(page, page.locator('[data-testid^="marker-poi-"]'));
  await page.getByLabel('Search places').fill('Beacon');
  await waitForResult(page, page.getByText('Beacon Hill'));
  await pressButton(page, /Beacon Hill/);
  await pressButton(page, 'Close');
  await pressButton(page, 'Places');
  await waitForResult(page, page.getByText(/^First on/));
  await pressButton(page, /^Back$/);

  for (const tabName of ['Body', 'Workouts', 'Today']) {
    await pressTab(page, tabName);
  }
}

test(
  'no request holds a track, the heatmap or a health value',
  async () => {
    const page = await openApp({tier: 'premium', days: 35, ...USER_POSITION});
    const requests = [];
    page.context().on('request', request => requests.push(request));
    await useEveryMapFeature(page);

    const isPreviewAsset = request =>
      request.method() === 'GET' &&
      request.url().startsWith(`${PREVIEW_ORIGIN}/`);
    const callableRequests = requests
      .filter(request => !isPreviewAsset(request))
      .map(request => ({
        name: request.url().replace(`${FUNCTIONS_URL}/`, ''),
        ...request.postDataJSON(),
      }));
    const tile = {
      zoom: expect.any(Number),
      x: expect.any(Number),
      y: expect.any(Number),
    };
    const position = {lat: expect.any(Number), lon: expect.any(Number)};
    // Each form is complete, so any further field, point or address fails the comparison.
    const expectedForms = [
      {
        name: 'generateLoops',
        data: {
          start: USER_POSITION,
          sport: 'run',
          targetDistanceM: expect.any(Number),
          options: {includeLandmarks: false, includeViewpoint: false},
        },
      },
      {
        name: 'searchPois',
        data: {
          query: 'Beacon',
          biasPosition: {lat: 47.25, lon: expect.closeTo(3.75, 5)},
        },
      },
      {
        name: 'listPois',
        data: {tile: {...tile, zoom: 9}, categories: ['drinkingWater']},
      },
      {
        name: 'listPois',
        data: {
          tile: {...tile, zoom: 9},
          categories: ['landmark', 'viewpoint', 'park'],
        },
      },
      {name: 'snapSegment', data: {from: position, to: position, sport: 'run'}},
      {
        name: 'verifyPurchase',
        data: {
          store: 'appStore',
          receipt: expect.stringMatching(/^\{"id":"granted"/),
        },
      },
      // The preview asks for these before the app starts, to lay its synthetic tracks on streets.
      {
        name: 'generateLoops',
        data: {
          start: USER_POSITION,
          sport: expect.any(String),
          targetDistanceM: expect.any(Number),
        },
      },
      // The preview's map stands in for Google's.
      {name: 'getMapTile', data: {tile, layer: 'vector'}},
    ];

    for (const callableRequest of callableRequests) {
      expect(expectedForms).toContainEqual(callableRequest);
    }
    expect(callableRequests).toEqual(expect.arrayContaining(expectedForms));
    expect(
      callableRequests.filter(({name}) => name === 'snapSegment'),
    ).toHaveLength(1);
  },
  WALK_TIMEOUT_MS,
);
