import {BackgroundTaskResult, registerTaskAsync} from 'expo-background-task';
import {defineTask} from 'expo-task-manager';
import {createTestServices} from '../../test/createTestServices';
import {FakeClock} from '../../test/fakes/fakeSystem';
import {createSteadyNights} from '../../test/fixtures/steadyNights';
import {DAY_MS, HOUR_MS} from '../lib/time/durations';
import {createDefaultSettings} from '../models/settings';
import {storedSettings} from '../store/settings/settingsSlice';
import {createHealthObserver} from './health/healthStore';
import {
  BACKGROUND_SYNC_TASK,
  registerBackgroundSync,
} from './registerBackgroundSync';

jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(async () => {}),
  BackgroundTaskResult: {Success: 1, Failed: 2},
}));
jest.mock('expo-task-manager', () => ({defineTask: jest.fn()}));
jest.mock('./files', () => ({removeExpiredTemporaryFiles: jest.fn()}));
jest.mock('./health/healthStore', () => ({
  createHealthObserver: jest.fn(() => async () => {}),
}));

const WAKE_MS = Date.parse('2027-01-12T07:00Z');
let services;

const runTask = () => jest.mocked(defineTask).mock.lastCall[1]();
const reportStoreChange = () =>
  jest.mocked(createHealthObserver).mock.lastCall[0]();
const completeOnboarding = () =>
  storedSettings.write(services.keyValueStorage, {
    ...createDefaultSettings('metric'),
    isOnboardingComplete: true,
  });

beforeEach(async () => {
  services = await createTestServices({
    clock: new FakeClock(WAKE_MS + 2 * HOUR_MS),
  });
  services.healthSource.addRecords(createSteadyNights(WAKE_MS, 20));
  registerBackgroundSync(services);
});

test('registers the task that it defines', () => {
  expect(defineTask).toHaveBeenCalledWith(
    BACKGROUND_SYNC_TASK,
    expect.any(Function),
  );
  expect(registerTaskAsync).toHaveBeenCalledWith(
    BACKGROUND_SYNC_TASK,
    expect.anything(),
  );
});

test.each([
  ['the task', runTask],
  ['a change in the store', reportStoreChange],
])(
  '%s has sent the next morning’s recommendation by the time it ends',
  async (_, runSync) => {
    await completeOnboarding();
    await runSync();
    services.clock.nowMs += DAY_MS;
    services.healthSource.addRecords(createSteadyNights(WAKE_MS + DAY_MS, 1));
    expect(await runSync()).toBe(BackgroundTaskResult.Success);
    expect(services.notifications.displayed).toMatchObject([
      {id: 'trainingRecommendation'},
    ]);
  },
);

test('reads nothing before onboarding is complete', async () => {
  const readRecords = jest.spyOn(services.healthSource, 'readRecords');
  await runTask();
  expect(readRecords).not.toHaveBeenCalled();
});

test('reports a failure when the store cannot be read', async () => {
  await completeOnboarding();
  services.healthSource.failure = new Error('locked');
  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
});

test('the task ends only after a slow write of the widgets’ snapshot', async () => {
  await completeOnboarding();
  let storedDate;
  services.widgets.setSnapshot = async snapshot => {
    await new Promise(resolve => setTimeout(resolve, 200));
    storedDate = snapshot.date;
  };
  await runTask();

  expect(storedDate).toBe('2027-01-12');
});
