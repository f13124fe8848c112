import notifee, {EventType, TriggerType} from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import {Platform} from 'react-native';
import {FakeCrashReporter} from '../../dev/fakes/fakeCrashReporter';
import {HOUR_MS} from '../lib/time/durations';
import {createNotifications} from './createNotifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const target = {screen: 'workout', workoutId: 'run-1'} as const;
const notification = {
  id: 'workout:run-1',
  title: 'Title',
  body: 'Body',
  target,
};
const listener = jest.fn();
let notifications;

const emitEvent = (subscribe, type, data) =>
  jest
    .mocked(subscribe)
    .mock.lastCall[0]({type, detail: {notification: {data}}});

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
  notifications = createNotifications(new FakeCrashReporter());
});

test('displays a notification that the library’s validator accepts', async () => {
  await notifications.display(notification);
  expect(
    validateNotification(
      jest.mocked(notifee.displayNotification).mock.lastCall[0],
    ),
  ).toMatchObject({
    id: notification.id,
    title: 'Title',
    body: 'Body',
    data: target,
  });
});

test('schedules without an exact alarm', async () => {
  const timestamp = Date.now() + HOUR_MS;
  await notifications.schedule(notification, timestamp);
  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining({id: notification.id}),
    {type: TriggerType.TIMESTAMP, timestamp},
  );
});

test('displays a notification whose time has just passed', async () => {
  await notifications.schedule(notification, Date.now() - 1);
  expect(notifee.displayNotification).toHaveBeenCalled();
});

test('cancels a scheduled notification', async () => {
  await notifications.cancel('bedtime');
  expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith('bedtime');
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'delivers a tap from %s',
  async method => {
    notifications.onPress(listener);
    await emitEvent(notifee[method], EventType.PRESS, target);
    expect(listener.mock.calls).toEqual([[target]]);
  },
);

test('replays a tap that preceded the subscription, once', async () => {
  await emitEvent(notifee.onBackgroundEvent, EventType.PRESS, target);
  notifications.onPress(listener)();
  notifications.onPress(listener);
  expect(listener.mock.calls).toEqual([[target]]);
});

test('asks for the launching tap on Android only', async () => {
  jest
    .mocked(notifee.getInitialNotification)
    .mockResolvedValue({notification: {data: target}});
  notifications.onPress(listener);
  await new Promise(setImmediate);
  expect(listener.mock.calls).toEqual(
    Platform.OS === 'android' ? [[target]] : [],
  );
});

test.each([
  ['a dismissal', EventType.DISMISSED, target],
  ['a tap without a target', EventType.PRESS, undefined],
])('ignores %s', async (_, type, data) => {
  notifications.onPress(listener);
  await emitEvent(notifee.onForegroundEvent, type, data);
  expect(listener).not.toHaveBeenCalled();
});
