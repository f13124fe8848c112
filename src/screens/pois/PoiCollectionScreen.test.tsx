import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createPositions, createTestPoi} from '../../../test/createTestRoute';
import {TEST_NOW_MS} from '../../../test/createTestServices';
import {createWorkoutRecord} from '../../../test/fixtures/workoutRecords';
import {grantPremium} from '../../../test/grantPremium';
import {
  createMapServices,
  openMapTab,
  pressButton,
} from '../../../test/openMapTab';
import {simulateFixes} from '../../../test/simulateFixes';
import {ApiError} from '../../api/apiError';
import {DAY_MS} from '../../lib/time/durations';

const [BRIDGE_POSITION, CASTLE_POSITION] = createPositions(
  [300, 20],
  [0, 2000],
);
const POIS = [
  createTestPoi({id: 'n1', name: 'Old Bridge', position: BRIDGE_POSITION}),
  createTestPoi({id: 'n2', name: 'Castle', position: CASTLE_POSITION}),
];

let invoke;

beforeEach(() => {
  invoke = jest.fn(async () => ({pois: POIS, candidates: []}));
});

function createRunPastBridge(daysAgo) {
  const startMs = TEST_NOW_MS - daysAgo * DAY_MS;
  const track = simulateFixes(createPositions([0, 0], [600, 0])).map(
    ({lat, lon, timeMs}) => ({
      lat,
      lon,
      elevationM: null,
      timeMs: startMs + timeMs,
    }),
  );
  return createWorkoutRecord({id: `run-${daysAgo}`, startMs, track});
}

async function openPlaces({isPremium} = {isPremium: true}) {
  const services = await createMapServices(invoke);
  services.healthSource.addRecords({
    workouts: [createRunPastBridge(1), createRunPastBridge(5)],
  });
  const store = await openMapTab(services);
  if (isPremium) {
    act(() => grantPremium(store));
  }
  await pressButton('Places');
}

test('a free user sees the locked state, and nothing is requested', async () => {
  await openPlaces({isPremium: false});

  expect(
    await screen.findByRole('button', {name: 'See Premium'}),
  ).toBeVisible();
  expect(invoke).not.toHaveBeenCalled();
});

test('a place that two runs passed shows its first visit and count', async () => {
  await openPlaces();

  expect(
    await screen.findByRole('button', {name: /^Old Bridge/}),
  ).toHaveTextContent(/First on 7 Jan 2027.*2 times/);
});

test('"Still to see" lists only the places not yet passed', async () => {
  await openPlaces();
  await screen.findByText('2 times');
  fireEvent.press(screen.getByRole('tab', {name: 'Still to see'}));

  expect(
    await screen.findByRole('button', {name: /^Castle/}),
  ).toHaveTextContent(/2\.0\skm away/);
  expect(screen.queryByText('Old Bridge')).toBeNull();
});

test('planning from Places turns Sights on', async () => {
  await openPlaces();
  await pressButton('Plan a Sights loop');

  await waitFor(() =>
    expect(invoke).toHaveBeenCalledWith(
      'generateLoops',
      expect.objectContaining({
        options: {includeLandmarks: true, includeViewpoint: false},
      }),
    ),
  );
});

test('without a connection or a cache it needs a connection', async () => {
  invoke.mockRejectedValue(new ApiError('offline', 'listPois'));
  await openPlaces();

  expect(await screen.findByText('Needs connection')).toBeVisible();
});
