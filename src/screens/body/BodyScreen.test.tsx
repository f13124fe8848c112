import {act, fireEvent, screen} from '@testing-library/react-native';
import {createScenarioHealthSource} from '../../../dev/health/scenarios';
import {
  createTestServices,
  TEST_NOW_MS,
} from '../../../test/createTestServices';
import {FakeHealthSource} from '../../../test/fakes/fakeHealthSource';
import {createSteadyNights} from '../../../test/fixtures/steadyNights';
import {renderApp} from '../../../test/renderApp';
import {DAY_MS, HOUR_MS} from '../../lib/time/durations';
import {syncHealth} from '../../store/health/syncHealth';
import {openAppStore} from '../../store/openAppStore';

const LAST_WAKE_MS = TEST_NOW_MS - 3 * HOUR_MS;

function createScenarioSource(scenario) {
  return createScenarioHealthSource({
    scenario,
    nowMs: TEST_NOW_MS,
    utcOffsetMin: 0,
    dayCount: 18,
  });
}

async function openSection(name, healthSource) {
  const services = await createTestServices({healthSource});
  await (await openAppStore(services)).dispatch(syncHealth());
  await renderApp(services);
  fireEvent.press(await screen.findByRole('tab', {name: 'Body'}));
  fireEvent.press(await screen.findByRole('tab', {name}));
}

test('a retry after a storage error enables the earlier days again', async () => {
  const services = await createTestServices({
    healthSource: new FakeHealthSource(createSteadyNights(LAST_WAKE_MS, 3)),
  });
  const store = await renderApp(services);
  await act(() => store.dispatch(syncHealth()));
  const prepare = jest
    .spyOn(services.sqlDriver.databases.health, 'prepare')
    .mockImplementation(() => {
      throw new Error('SQLITE_IOERR');
    });
  fireEvent.press(await screen.findByRole('tab', {name: 'Body'}));
  const retryButton = await screen.findByRole('button', {name: 'Try again'});
  prepare.mockRestore();

  fireEvent.press(retryButton);

  expect(
    await screen.findByRole('radio', {
      name: 'Monday 11 January',
      disabled: false,
    }),
  ).toBeOnTheScreen();
});

describe('sleep', () => {
  test('three nights show the learning count and no score', async () => {
    await openSection(
      'Sleep',
      new FakeHealthSource(createSteadyNights(LAST_WAKE_MS, 3)),
    );

    expect(await screen.findByText('Score —')).toBeOnTheScreen();
    expect(
      screen.getByText('Learning your normal (3/14 nights)'),
    ).toBeOnTheScreen();
  });

  test('a night without stages says so and lists none', async () => {
    await openSection(
      'Sleep',
      new FakeHealthSource(createSteadyNights(LAST_WAKE_MS, 1)),
    );

    expect(await screen.findByText(/without sleep stages/)).toBeOnTheScreen();
    expect(screen.queryByText('Deep')).toBeNull();
  });

  test('the median is labelled as usual while the need is learning', async () => {
    await openSection(
      'Sleep',
      new FakeHealthSource(createSteadyNights(LAST_WAKE_MS, 14)),
    );

    expect(
      await screen.findByText(/Right on your usual 8\sh/),
    ).toBeOnTheScreen();
  });

  test('a date without a night offers the latest earlier night', async () => {
    await openSection(
      'Sleep',
      new FakeHealthSource(createSteadyNights(LAST_WAKE_MS - 2 * DAY_MS, 2)),
    );

    fireEvent.press(await screen.findByText('Show an earlier night'));

    expect(
      await screen.findByRole('radio', {name: 'Sunday 10 January'}),
    ).toBeChecked();
  });

  test('the reserve is locked on the free tier', async () => {
    await openSection(
      'Sleep',
      new FakeHealthSource(createSteadyNights(LAST_WAKE_MS, 1)),
    );

    expect(
      await screen.findByRole('button', {name: 'Sleep reserve'}),
    ).toHaveTextContent(/Premium/);
  });

  test('a nap is listed on its date', async () => {
    await openSection('Sleep', createScenarioSource('established'));

    fireEvent.press(
      await screen.findByRole('radio', {name: 'Friday 8 January'}),
    );

    expect(await screen.findByText('Nap')).toBeOnTheScreen();
  });

  test('the calendar selects a date outside the strip', async () => {
    await openSection(
      'Sleep',
      new FakeHealthSource(createSteadyNights(LAST_WAKE_MS, 12)),
    );
    await screen.findByText(/Recorded by/);

    fireEvent.press(screen.getByRole('button', {name: 'Choose a day'}));
    fireEvent.press(
      await screen.findByRole('radio', {name: 'Saturday 2 January'}),
    );

    expect(await screen.findByText('Sat 2 Jan')).toBeOnTheScreen();
  });

  test('denied access offers Settings', async () => {
    await openSection('Sleep', createScenarioSource('accessDenied'));

    expect(
      await screen.findByText('No access to your health data'),
    ).toBeOnTheScreen();
  });
});

describe('stress', () => {
  test('a scored day lists its intervals with their level', async () => {
    await openSection('Stress', createScenarioSource('established'));

    fireEvent.press(
      await screen.findByRole('radio', {name: 'Monday 11 January'}),
    );

    expect(
      await screen.findByRole('button', {name: 'Mid-morning'}),
    ).toHaveTextContent(/\d\d:\d\d–\d\d:\d\d.*(Raised|High)/);
  });

  test('a short history shows the learning count', async () => {
    await openSection('Stress', createScenarioSource('threeNights'));

    expect(
      await screen.findByText(/Learning your normal \(\d\/14 days\)/),
    ).toBeOnTheScreen();
  });

  test('a store without daytime heart rate says so', async () => {
    await openSection(
      'Stress',
      new FakeHealthSource(createSteadyNights(LAST_WAKE_MS, 3)),
    );

    expect(
      await screen.findByText('No daytime heart rate found'),
    ).toBeOnTheScreen();
  });
});
