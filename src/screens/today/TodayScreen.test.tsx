import {act, fireEvent, screen} from '@testing-library/react-native';
import {createScenarioHealthSource} from '../../../dev/health/scenarios';
import {
  createTestServices,
  TEST_NOW_MS,
} from '../../../test/createTestServices';
import {FakeHealthSource} from '../../../test/fakes/fakeHealthSource';
import {renderApp} from '../../../test/renderApp';
import {DAY_MS} from '../../lib/time/durations';
import {clockTicked, readClock} from '../../store/clock/clockSlice';
import {syncHealth} from '../../store/health/syncHealth';
import {openAppStore} from '../../store/openAppStore';
import {updateSettings} from '../../store/settings/settingsSlice';

function createServices(scenario) {
  return createTestServices({
    healthSource: createScenarioHealthSource({
      scenario,
      nowMs: TEST_NOW_MS,
      utcOffsetMin: 0,
      dayCount: 22,
    }),
  });
}

async function createSyncedServices(scenario) {
  const services = await createServices(scenario);
  await (await openAppStore(services)).dispatch(syncHealth());
  return services;
}

test.each([
  ['noDataLastNight', 'No data from last night'],
  ['noSleepTracker', 'No sleep tracker found'],
  ['noHrv', 'Your device doesn’t share HRV'],
  ['newDevice', /different device/],
])(
  '%s has its own message and no recovery number',
  async (scenario, message) => {
    await renderApp(await createSyncedServices(scenario));

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Recovery has no score')).toBeOnTheScreen();
  },
);

test('an empty store offers Settings', async () => {
  await renderApp(
    await createTestServices({healthSource: new FakeHealthSource({})}),
  );

  expect(await screen.findByText('No health data yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Settings'})).toBeOnTheScreen();
});

test('the first render shows stored scores while the health store has not answered', async () => {
  const services = await createSyncedServices('established');
  services.healthSource.getAvailability = () => new Promise(() => undefined);

  await renderApp(services);

  expect(await screen.findByText('Hard')).toBeOnTheScreen();
});

test('a failed sync keeps the scores and offers a retry', async () => {
  const services = await createSyncedServices('established');
  services.healthSource.failure = new Error('store is locked');

  await renderApp(services);

  expect(
    await screen.findByRole('button', {name: 'Try again'}),
  ).toBeOnTheScreen();
  expect(await screen.findByText('Hard')).toBeOnTheScreen();
});

test('a hidden score shows only while its ring is held', async () => {
  const store = await renderApp(await createSyncedServices('lowRecovery'));
  await act(() =>
    store.dispatch(updateSettings({areRingScoresVisible: false})),
  );
  const ring = await screen.findByLabelText('Recovery 25');
  expect(ring).not.toHaveTextContent('25');

  fireEvent(ring, 'longPress');
  expect(ring).toHaveTextContent('25');

  fireEvent(ring, 'pressOut');
  expect(ring).not.toHaveTextContent('25');
});

test('after midnight, the recommendation of the day before is gone', async () => {
  const services = await createSyncedServices('established');
  const store = await renderApp(services);
  await screen.findByText('Hard');

  services.clock.nowMs += DAY_MS;
  await act(async () => store.dispatch(clockTicked(readClock(services.clock))));

  expect(await screen.findByText('No data from last night')).toBeOnTheScreen();
  expect(screen.queryByText('Hard')).toBeNull();
});
