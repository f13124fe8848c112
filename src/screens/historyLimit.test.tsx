import {act, fireEvent, screen} from '@testing-library/react-native';
import {createTestServices, TEST_NOW_MS} from '../../test/createTestServices';
import {FakeHealthSource} from '../../test/fakes/fakeHealthSource';
import {createSteadyNights} from '../../test/fixtures/steadyNights';
import {createWorkoutRecord} from '../../test/fixtures/workoutRecords';
import {grantPremium} from '../../test/grantPremium';
import {renderApp} from '../../test/renderApp';
import {DAY_MS, HOUR_MS} from '../lib/time/durations';
import {navigationRef} from '../navigation/navigationRef';
import {syncHealth} from '../store/health/syncHealth';
import {getAppStore} from '../store/openAppStore';

/** 13 January 2026, the first of the last 365 days, and the day before it. */
const FIRST_VISIBLE_MS = TEST_NOW_MS - HOUR_MS - 364 * DAY_MS;
const LAST_HIDDEN_MS = FIRST_VISIBLE_MS - DAY_MS;

/** A night, a run and a cuff reading on each of the two days. */
function createRecords() {
  const timesMs = [FIRST_VISIBLE_MS, LAST_HIDDEN_MS];
  return {
    ...createSteadyNights(FIRST_VISIBLE_MS, 2),
    workouts: timesMs.map((startMs, index) =>
      createWorkoutRecord({
        id: `run-${index}`,
        startMs,
        endMs: startMs + HOUR_MS,
        utcOffsetMin: 0,
        track: undefined,
        distanceM: 5_000 + 4_000 * index,
      }),
    ),
    bloodPressureReadings: timesMs.map((timeMs, index) => ({
      id: `reading-${index}`,
      source: 'cuff',
      utcOffsetMin: 0,
      timeMs,
      systolic: 120 + 20 * index,
      diastolic: 80,
    })),
  };
}

async function openApp() {
  const services = await createTestServices({
    healthSource: new FakeHealthSource(createRecords()),
  });
  await (await getAppStore(services)).dispatch(syncHealth());
  const store = await renderApp(services);
  await screen.findByRole('tab', {name: 'Body'});
  return store;
}

function navigate(name, params) {
  act(() => navigationRef.navigate(name, params));
}

function openBodyScreen(name, params) {
  navigate('Tabs', {screen: 'BodyTab', params: {screen: name, params}});
}

test.each([
  {
    screenName: 'the night list',
    openScreen: () => openBodyScreen('NightList'),
    revealEarlier: async () =>
      fireEvent.press(await screen.findByText('Show an earlier year')),
    freeText: 'Tue 13 Jan',
    premiumText: 'Mon 12 Jan',
  },
  {
    screenName: 'the sleep chart',
    openScreen: () =>
      openBodyScreen('Body', {section: 'sleep', date: '2026-01-12'}),
    freeText: 'No sleep found',
    premiumText: /^Recorded by/,
  },
  {
    screenName: 'a trend of all dates',
    openScreen: async () => {
      navigate('Trend', {metricKey: 'hrv'});
      fireEvent.press(await screen.findByRole('tab', {name: 'All'}));
    },
    freeText: 'Highest',
    premiumText: '12 Jan 2026',
  },
  {
    screenName: 'the blood-pressure average',
    openScreen: () => openBodyScreen('Body', {section: 'bloodPressure'}),
    freeText: '1 in these 30 days',
    premiumText: '130/80',
  },
  {
    screenName: 'the reading list',
    openScreen: () => openBodyScreen('BloodPressureReadings', {tag: null}),
    freeText: '120/80',
    premiumText: '140/80',
  },
  {
    screenName: 'the workout list',
    openScreen: () => navigate('Tabs', {screen: 'WorkoutsTab'}),
    freeText: 'Tue 13 Jan',
    premiumText: 'Mon 12 Jan',
  },
  {
    screenName: 'a workout',
    openScreen: () => navigate('WorkoutDetail', {workoutId: 'run-1'}),
    freeText: 'This workout isn’t here',
    premiumText: 'Recap film',
  },
  {
    screenName: 'the personal bests',
    openScreen: () =>
      navigate('Tabs', {
        screen: 'WorkoutsTab',
        params: {screen: 'PersonalBests'},
      }),
    freeText: 'Over a year ago',
    premiumText: /^9\.00/,
  },
])(
  '$screenName shows day 366 only with Premium',
  async ({openScreen, revealEarlier, freeText, premiumText}) => {
    const store = await openApp();
    await openScreen();
    await screen.findAllByText(freeText);
    expect(screen.queryAllByText(premiumText)).toHaveLength(0);

    act(() => grantPremium(store));
    await revealEarlier?.();

    expect(await screen.findAllByText(premiumText)).not.toHaveLength(0);
  },
);
