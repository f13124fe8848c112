import {setImmediate as flushPromises} from 'node:timers/promises';
import {
  createScenarioHealthSource,
  type HealthScenario,
} from '../dev/health/scenarios';
import type {Services} from '../src/services/services';
import {syncHealth} from '../src/store/health/syncHealth';
import {openAppStore} from '../src/store/openAppStore';
import {updateSettings} from '../src/store/settings/settingsSlice';
import type {AppStore} from '../src/store/storeTypes';
import {waitForCompanionUpdates} from '../src/store/widgets/companionQueue';
import {createTestServices, TEST_NOW_MS} from './createTestServices';
import {FakeWatch} from './fakes/fakeWatch';

const DAY_COUNT = 45;

export async function settleCompanions(store: AppStore): Promise<void> {
  await flushPromises();
  await store.dispatch(waitForCompanionUpdates());
}

/** A synced store with a reachable watch. Without `scenario` the health store is empty. */
export async function openCompanionStore(
  scenario?: HealthScenario,
): Promise<{store: AppStore; services: Services}> {
  const services = await createTestServices({
    watch: new FakeWatch('reachable'),
  });
  if (scenario) {
    services.healthSource = createScenarioHealthSource({
      scenario,
      nowMs: TEST_NOW_MS,
      utcOffsetMin: 0,
      dayCount: DAY_COUNT,
    });
  }
  const store = await openAppStore(services);
  await store.dispatch(updateSettings({isOnboardingComplete: true}));
  await store.dispatch(syncHealth());
  await settleCompanions(store);
  return {store, services};
}
