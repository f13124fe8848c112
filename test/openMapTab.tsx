import {fireEvent, screen} from '@testing-library/react-native';
import {createScenarioHealthSource} from '../dev/health/scenarios';
import type {FunctionsClient} from '../src/api/functionsClient';
import type {Services} from '../src/services/services';
import type {AppStore} from '../src/store/storeTypes';
import {TEST_ORIGIN} from './createTestRoute';
import {createTestServices, TEST_NOW_MS} from './createTestServices';
import {FakeLocation} from './fakes/fakeLocation';
import {FakeClock} from './fakes/fakeSystem';
import {renderApp} from './renderApp';

// The sheet needs native layout and scroll handles; the browser tests use the real one.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

/** Services for a user at `TEST_ORIGIN`, with `dayCount` days of synthetic history. */
export function createMapServices(
  invoke: FunctionsClient['invoke'],
  dayCount: number = 0,
): Promise<Services> {
  const clock = new FakeClock(TEST_NOW_MS);
  const history = dayCount > 0 && {
    healthSource: createScenarioHealthSource({
      scenario: 'established',
      nowMs: TEST_NOW_MS,
      utcOffsetMin: 0,
      dayCount,
    }),
  };
  return createTestServices({
    clock,
    functionsClient: {invoke},
    location: new FakeLocation(clock, TEST_ORIGIN),
    ...history,
  });
}

export async function openMapTab(services: Services): Promise<AppStore> {
  const store = await renderApp(services);
  fireEvent.press(await screen.findByRole('tab', {name: 'Map'}));
  return store;
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', {name}));
}
