import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  createRectangle,
  createTestRoute,
  TEST_ORIGIN,
} from '../../../test/createTestRoute';
import {
  createTestServices,
  TEST_NOW_MS,
} from '../../../test/createTestServices';
import {renderApp} from '../../../test/renderApp';
import {simulateFixes} from '../../../test/simulateFixes';
import {navigationRef} from '../../navigation/navigationRef';
import {guidanceStarted} from '../../store/guidance/guidanceSlice';
import {getAppStore} from '../../store/openAppStore';

const route = createTestRoute({
  maneuvers: [
    {type: 'left', distanceFromStartM: 1500, streetName: 'Mill Lane'},
  ],
});

let services;

/** Launches the app during a session, which opens the guidance screen. */
async function launchDuringGuidance() {
  (await getAppStore(services)).dispatch(
    guidanceStarted({route, baselineSpeedMps: 3, startedAtMs: TEST_NOW_MS}),
  );
  const store = await renderApp(services);
  await screen.findByRole('button', {name: 'End'});
  return store;
}

beforeEach(async () => {
  services = await createTestServices();
  services.location.position = TEST_ORIGIN;
});

test('a passing location error leaves the next turn on screen', async () => {
  await launchDuringGuidance();
  act(() =>
    services.location.errors.emit(new Error('Geolocation failed with code 2')),
  );
  expect(screen.getByText('Turn left onto Mill Lane')).toBeOnTheScreen();
});

test('a blocked permission leads to the system settings', async () => {
  services.permissions.statuses.location = 'blocked';
  await launchDuringGuidance();
  await act(async () =>
    fireEvent.press(screen.getByRole('button', {name: 'Allow location'})),
  );
  expect(services.permissions.openSettingsCount).toBe(1);
});

test('the voice button changes the setting', async () => {
  const store = await launchDuringGuidance();
  fireEvent.press(screen.getByRole('button', {name: 'Turn voice off'}));
  expect(store.getState().settings.isVoiceGuidanceEnabled).toBe(false);
});

test('going back asks before it ends guidance', async () => {
  await launchDuringGuidance();
  act(() => navigationRef.goBack());
  expect(screen.getByText('End navigation?')).toBeOnTheScreen();
});

test('Done closes the screen after arrival', async () => {
  await launchDuringGuidance();
  act(() =>
    simulateFixes(createRectangle(1500, 1000), 10).forEach(fix =>
      services.location.emitFix(fix),
    ),
  );
  await act(async () =>
    fireEvent.press(screen.getByRole('button', {name: 'Done'})),
  );
  expect(navigationRef.getCurrentRoute().name).toBe('Today');
});
