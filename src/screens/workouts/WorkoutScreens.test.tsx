import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  createTestServices,
  TEST_NOW_MS,
} from '../../../test/createTestServices';
import {FakeHealthSource} from '../../../test/fakes/fakeHealthSource';
import {
  createStraightTrack,
  createWorkoutRecord,
  WORKOUT_START_MS,
} from '../../../test/fixtures/workoutRecords';
import {renderApp} from '../../../test/renderApp';
import {DAY_MS, HOUR_MS} from '../../lib/time/durations';
import {navigationRef} from '../../navigation/navigationRef';
import {syncHealth} from '../../store/health/syncHealth';
import {getAppStore} from '../../store/openAppStore';
import {updateSettings} from '../../store/settings/settingsSlice';

// Jest has no layout, so FlashList would fit every row on screen. Its own jestSetup mocks the same
// module, but also replaces FlashList with an export that this version lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual(
    '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
  ),
  measureParentSize: () => ({x: 0, y: 0, width: 390, height: 700}),
  measureFirstChildLayout: () => ({x: 0, y: 0, width: 390, height: 700}),
  measureItemLayout: () => ({x: 0, y: 0, width: 390, height: 64}),
}));

/** A 3 km run at 08:00, with the id `run-<daysAgo>`. */
function createRun(daysAgo, overrides = {}, speedMps = 3) {
  const startMs = TEST_NOW_MS - 2 * HOUR_MS - daysAgo * DAY_MS;
  const track = createStraightTrack([
    {durationS: 3000 / speedMps, speedMps},
  ]).map(point => ({
    ...point,
    timeMs: point.timeMs - WORKOUT_START_MS + startMs,
  }));
  return createWorkoutRecord({
    id: `run-${daysAgo}`,
    startMs,
    endMs: track.at(-1).timeMs,
    track,
    ...overrides,
  });
}

async function openWorkoutsTab(healthSource) {
  const services = await createTestServices({healthSource});
  await (await getAppStore(services)).dispatch(syncHealth());
  const store = await renderApp(services);
  fireEvent.press(await screen.findByRole('tab', {name: 'Workouts'}));
  return store;
}

function openList(workouts) {
  return openWorkoutsTab(new FakeHealthSource({workouts}));
}

async function openDetail(
  workout,
  healthSource = new FakeHealthSource({workouts: [workout]}),
) {
  const store = await openWorkoutsTab(healthSource);
  fireEvent.press(await screen.findByTestId(/^workout-/));
  await screen.findByText('Recap film');
  return store;
}

describe('list', () => {
  test('an empty history says how to add a workout', async () => {
    await openList([]);

    expect(await screen.findByText('No workouts yet')).toBeOnTheScreen();
  });

  test('the info button leads to the article of a number in the rows', async () => {
    await openList([createRun(1)]);
    fireEvent.press(
      await screen.findByRole('button', {name: 'About Workouts'}),
    );
    fireEvent.press(screen.getByText('Moving time and pace'));
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Article',
      params: {articleId: 'pace'},
    });
  });

  test('the filter keeps one sport', async () => {
    await openList([createRun(1), createRun(2, {sport: 'ride'})]);

    fireEvent.press(await screen.findByRole('checkbox', {name: 'Ride'}));

    await waitFor(() => expect(screen.queryByText('Morning run')).toBeNull());
    expect(await screen.findByText('Morning ride')).toBeOnTheScreen();
  });

  test('a list of 2,000 workouts renders few rows and loads no track', async () => {
    const track = createRun(0).track.filter((_, index) => index % 100 === 0);
    const workouts = Array.from({length: 2_000}, (_, index) => {
      const points = track.map(point => ({
        ...point,
        timeMs: point.timeMs - index * 2 * HOUR_MS,
      }));
      return createWorkoutRecord({
        id: `run-${index}`,
        startMs: points[0].timeMs,
        endMs: points.at(-1).timeMs,
        track: points,
      });
    });
    const store = await openList(workouts);
    await screen.findByText('2000 workouts');
    expect((await screen.findAllByTestId(/^workout-/)).length).toBeLessThan(50);
    expect(JSON.stringify(store.getState().api.queries)).not.toContain(
      '"track"',
    );
  });
});

describe('detail', () => {
  test.each([
    [2, 'Flyover'],
    [9, 'Upgrade'],
  ])(
    'Flyover on a run from %d days ago opens %s for a free user',
    async (daysAgo, routeName) => {
      await openDetail(createRun(daysAgo));

      fireEvent.press(screen.getByRole('button', {name: 'Flyover'}));

      await waitFor(() =>
        expect(navigationRef.getCurrentRoute().name).toBe(routeName),
      );
    },
  );

  test('touching a split highlights it on the chart', async () => {
    await openDetail(createRun(1));
    fireEvent(screen.getByLabelText(/^Elevation chart/), 'layout', {
      nativeEvent: {layout: {width: 334}},
    });

    fireEvent.press(screen.getByLabelText(/^Split 2/));

    const {x, width} = (await screen.findByTestId('segment-highlight')).props;
    // The plot starts 34 points from the left and gives each kilometre 100.
    expect([Math.round(x), Math.round(width)]).toEqual([134, 100]);
  });

  test('with a maximum but no resting heart rate, effort names the missing input', async () => {
    const run = createRun(1);
    const heartRateSamples = [run.startMs, run.endMs].map(timeMs => ({
      id: `sample-${timeMs}`,
      source: run.source,
      utcOffsetMin: run.utcOffsetMin,
      timeMs,
      bpm: 150,
    }));
    const store = await openDetail(
      run,
      new FakeHealthSource({workouts: [run], heartRateSamples}),
    );
    await act(() => store.dispatch(updateSettings({maximumHeartRateBpm: 190})));
    expect(
      await screen.findByText('Zones need a resting heart rate'),
    ).toBeOnTheScreen();
  });

  test('a workout without GPS has no flyover', async () => {
    await openDetail(createRun(1, {track: undefined, distanceM: 3000}));

    expect(screen.queryByRole('button', {name: 'Flyover'})).toBeNull();
  });

  test('a route that needs consent appears after the user allows it', async () => {
    const run = createRun(1, {distanceM: 3000});
    const withoutTrack = {
      ...run,
      track: undefined,
      isTrackConsentRequired: true,
    };
    const healthSource = new FakeHealthSource({workouts: [withoutTrack]});
    healthSource.consentedWorkouts.set(run.id, run);
    await openDetail(withoutTrack, healthSource);

    fireEvent.press(screen.getByRole('button', {name: 'Show route'}));

    expect(await screen.findByLabelText(/^Split 3/)).toBeOnTheScreen();
  });
});

describe('personal bests', () => {
  test('a best older than the free history is locked, and its time is not shown', async () => {
    await openList([createRun(1), createRun(400, {}, 4)]);

    fireEvent.press(
      await screen.findByRole('button', {name: 'Personal bests'}),
    );

    expect(await screen.findByTestId('best-run-1km')).toHaveTextContent(
      /^1 kmPremiumOver a year ago$/,
    );
  });
});
