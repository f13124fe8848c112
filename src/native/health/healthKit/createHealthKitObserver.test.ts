import {
  configureBackgroundTypes,
  requestAuthorization,
  subscribeToChanges,
  UpdateFrequency,
} from '@kingstinct/react-native-healthkit';
import {healthKitStore} from '../../../../test/native/fakeHealthKit';
import {READ_TYPES} from './authorization';
import {createHealthKitObserver} from './createHealthKitObserver';

jest.mock('@kingstinct/react-native-healthkit', () =>
  require('../../../../test/native/fakeHealthKit').createHealthKitModule(),
);

const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';

beforeEach(async () => {
  jest.clearAllMocks();
  await requestAuthorization({toRead: Object.values(READ_TYPES).flat()});
});

test('observes sleep and workouts, once', async () => {
  const onChange = jest.fn();
  const observe = createHealthKitObserver(onChange);
  await observe();
  await observe();
  expect(jest.mocked(configureBackgroundTypes).mock.calls).toEqual([
    [[SLEEP, 'HKWorkoutTypeIdentifier'], UpdateFrequency.immediate],
  ]);
  expect(jest.mocked(subscribeToChanges).mock.calls).toEqual([
    [SLEEP, onChange],
    ['HKWorkoutTypeIdentifier', onChange],
  ]);
});

test('observes nothing before access is requested', async () => {
  healthKitStore.reset();
  await createHealthKitObserver(jest.fn())();
  expect(configureBackgroundTypes).not.toHaveBeenCalled();
});
