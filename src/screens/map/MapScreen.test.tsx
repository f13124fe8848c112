import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform} from 'react-native';
import {
  createPositions,
  createRectangle,
  createTestPath,
  createTestPoi,
  TEST_ORIGIN,
} from '../../../test/createTestRoute';
import {grantPremium} from '../../../test/grantPremium';
import {
  createMapServices,
  openMapTab,
  pressButton,
} from '../../../test/openMapTab';
import {renderApp} from '../../../test/renderApp';
import {ApiError} from '../../api/apiError';

const CASTLE = createTestPoi({position: createPositions([900, 0])[0]});
const FLAT_LOOP = createTestPath(createRectangle(1500, 1000), {
  elevationGainM: 10,
});
const MOUNTAIN_LOOP = createTestPath(createRectangle(-1500, -1000), {
  elevationGainM: 3000,
  offRoadRatio: 0.8,
});

let invoke;

beforeEach(() => {
  const candidates = [FLAT_LOOP, MOUNTAIN_LOOP, FLAT_LOOP, FLAT_LOOP];
  invoke = jest.fn(async () => ({
    candidates,
    pois: [{...CASTLE, locality: 'Heidelberg'}],
  }));
});

function getLastRequest() {
  return invoke.mock.lastCall?.[1];
}

async function openPlanner(services) {
  await openMapTab(services ?? (await createMapServices(invoke)));
  await pressButton('Plan Loop');
}

test('a new user gets cards without a time or an effort, and the missing card is explained', async () => {
  await openPlanner();
  const [newCard] = await screen.findAllByTestId('loop-card');

  expect(newCard).toHaveTextContent(/^New5\.0\skm100% new to you↑\s10\sm$/);
  expect(screen.getByText(/^No Familiar loop/)).toBeVisible();
});

test('minutes wait for a pace, and are then sent as a distance', async () => {
  await openPlanner();
  await pressButton(/Size by minutes/);
  await screen.findByText(/^Minutes need a pace/);
  await pressButton('Longer');
  await pressButton(/Set your pace/);
  await pressButton('Use this pace');

  // 35 minutes at the suggested 6:00 a kilometre.
  await waitFor(() =>
    expect(getLastRequest()).toMatchObject({
      start: TEST_ORIGIN,
      targetDistanceM: 5800,
    }),
  );
});

test('"Other loops" shows the remaining candidates without a request', async () => {
  await openPlanner();
  await pressButton('Other loops');

  expect(screen.getAllByText(/^Loop \d$/)).toHaveLength(2);
  expect(invoke).toHaveBeenCalledTimes(1);
});

test('Sunset says so when no loop passes a viewpoint', async () => {
  await openPlanner();
  fireEvent.press(await screen.findByRole('checkbox', {name: 'Sunset'}));

  expect(await screen.findByText(/^No viewpoint within reach/)).toBeVisible();
});

test('a timeout offers a retry', async () => {
  invoke.mockRejectedValueOnce(new ApiError('timeout', 'generateLoops'));
  await openPlanner();
  await pressButton('Try again');

  expect(await screen.findAllByTestId('loop-card')).toHaveLength(2);
});

test('a start outside the map data says so', async () => {
  invoke.mockRejectedValue(new ApiError('outOfRange', 'generateLoops'));
  await openPlanner();

  expect(await screen.findByText('No map data here')).toBeVisible();
});

test('a permission that the prompt leaves blocked leads to the system settings', async () => {
  const services = await createMapServices(invoke);
  // As on Android, where only the request reveals that the permission is blocked.
  services.permissions.getStatus = async () => 'denied';
  services.permissions.request = async () => 'blocked';
  await openPlanner(services);
  await pressButton('Settings');

  expect(services.permissions.openSettingsCount).toBe(1);
  expect(invoke).not.toHaveBeenCalled();
});

test('a loop can start from a searched place', async () => {
  await openMapTab(await createMapServices(invoke));
  fireEvent.changeText(await screen.findByLabelText('Search places'), 'cas');
  await pressButton(/^Castle/);
  await pressButton('Plan a loop from here');

  await waitFor(() =>
    expect(getLastRequest()).toMatchObject({
      start: CASTLE.position,
      options: {includeLandmarks: true},
    }),
  );
});

test('a slow search does not show the results of the previous query', async () => {
  await openMapTab(await createMapServices(invoke));
  const searchField = await screen.findByLabelText('Search places');
  fireEvent.changeText(searchField, 'cas');
  await screen.findByText('Castle');
  invoke.mockReturnValue(new Promise(() => {}));
  fireEvent.changeText(searchField, 'bridge');
  await waitFor(() => expect(getLastRequest().query).toBe('bridge'));

  expect(screen.queryByText('Castle')).toBeNull();
});

if (Platform.OS === 'android') {
  describe('the back button', () => {
    const pressBackButton = () =>
      act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    test('closes the planner', async () => {
      await openPlanner();
      await screen.findAllByTestId('loop-card');
      pressBackButton();

      expect(screen.getByRole('button', {name: 'Plan Loop'})).toBeVisible();
    });

    test('closes the search results', async () => {
      await openMapTab(await createMapServices(invoke));
      fireEvent.changeText(
        await screen.findByLabelText('Search places'),
        'cas',
      );
      await screen.findByText('Castle');
      pressBackButton();

      expect(screen.getByRole('button', {name: 'Plan Loop'})).toBeVisible();
    });
  });
}

test('"Find a loop" sizes the loops to today’s session and says which of them fit', async () => {
  const store = await renderApp(await createMapServices(invoke, 45));
  await waitFor(() =>
    expect(store.getState().healthSync.status).toBe('succeeded'),
  );
  act(() => grantPremium(store));
  await screen.findByText(/Zone \d/);
  await pressButton('Find a loop');
  await screen.findByText(/^Today’s session, about/);

  expect(await screen.findByRole('button', {name: /^New/})).toHaveTextContent(
    /Fits today/,
  );
  expect(screen.getByRole('button', {name: /^Off-road/})).toHaveTextContent(
    /A lot for today/,
  );
});
