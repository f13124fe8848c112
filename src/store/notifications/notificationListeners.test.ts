import {createTestServices} from '../../../test/createTestServices';
import {FakeHealthSource} from '../../../test/fakes/fakeHealthSource';
import {FakeClock} from '../../../test/fakes/fakeSystem';
import {createSteadyNights} from '../../../test/fixtures/steadyNights';
import {createWorkoutRecord} from '../../../test/fixtures/workoutRecords';
import {DAY_MS, HOUR_MS} from '../../lib/time/durations';
import {appActivated} from '../appLifecycle';
import {clockTicked, readClock} from '../clock/clockSlice';
import {syncHealth} from '../health/syncHealth';
import {openAppStore} from '../openAppStore';
import {updateSettings} from '../settings/settingsSlice';
import {
  updateNotifications,
  waitForNotificationUpdates,
} from './updateNotifications';

const getTimeMs = time => Date.parse(`2027-01-12T${time}Z`);
let services;
let store;

async function syncAt(timeMs, records = {}) {
  services.clock.nowMs = timeMs;
  services.healthSource.addRecords(records);
  store.dispatch(clockTicked(readClock(services.clock)));
  await store.dispatch(syncHealth());
  await store.dispatch(waitForNotificationUpdates());
}

/** Imports nights from 23:00 to 07:00 on the morning of 11 January. */
async function importNights(nightCount = 20) {
  services = await createTestServices({
    clock: new FakeClock(getTimeMs('09:00') - DAY_MS),
    healthSource: new FakeHealthSource(
      createSteadyNights(getTimeMs('07:00') - DAY_MS, nightCount),
    ),
  });
  store = await openAppStore(services);
  await syncAt(services.clock.nowMs);
}

async function setSwitch(type, isOn) {
  await store.dispatch(
    updateSettings({
      notifications: {...store.getState().settings.notifications, [type]: isOn},
    }),
  );
  await store.dispatch(waitForNotificationUpdates());
}

const createNight = wakeTime => createSteadyNights(getTimeMs(wakeTime), 1);
const createRun = (id, startMs, distanceM = 5_000) => ({
  workouts: [
    createWorkoutRecord({id, startMs, endMs: startMs + HOUR_MS / 2, distanceM}),
  ],
});
const getScheduledTimeMs = id =>
  services.notifications.scheduled.get(id)?.timeMs;
const listDisplayedTitles = () =>
  services.notifications.displayed.map(notification => notification.title);

beforeEach(() => importNights());

test('a first import notifies nothing', () => {
  expect(services.notifications).toMatchObject({
    displayed: [],
    scheduled: new Map(),
  });
});

describe('the training recommendation', () => {
  test('is not sent later on the day of the first import', async () => {
    await syncAt(services.clock.nowMs + HOUR_MS);
    expect(listDisplayedTitles()).toEqual([]);
  });

  test('is displayed when it is due', async () => {
    await syncAt(getTimeMs('08:30'), createNight('07:00'));
    expect(services.notifications.displayed).toEqual([
      {
        id: 'trainingRecommendation',
        title: 'Easy: keep it light today',
        body: 'Recovery 50 after 8\u00A0h of sleep.',
        target: {screen: 'today'},
      },
    ]);
  });

  test('waits for an hour after the last sleep', async () => {
    await syncAt(getTimeMs('07:40'), createNight('07:30'));
    expect(getScheduledTimeMs('trainingRecommendation')).toBe(
      getTimeMs('08:30'),
    );
  });

  test('waits for the usual wake time', async () => {
    await syncAt(getTimeMs('05:00'), createNight('04:00'));
    expect(getScheduledTimeMs('trainingRecommendation')).toBe(
      getTimeMs('07:00'),
    );
  });

  test('moves when the user sleeps on', async () => {
    await syncAt(getTimeMs('06:35'), createNight('06:30'));
    await syncAt(getTimeMs('07:25'), createNight('07:20'));
    expect(getScheduledTimeMs('trainingRecommendation')).toBe(
      getTimeMs('08:20'),
    );
  });

  test('is not repeated after its scheduled delivery', async () => {
    await syncAt(getTimeMs('07:10'), createNight('07:00'));
    await syncAt(getTimeMs('09:00'));
    await syncAt(getTimeMs('10:00'));
    expect(listDisplayedTitles()).toEqual([]);
  });

  test('is sent once across concurrent updates and a restart', async () => {
    services.permissions.statuses.notifications = 'denied';
    await syncAt(getTimeMs('08:30'), createNight('07:00'));
    services.permissions.statuses.notifications = 'granted';
    await Promise.all([
      store.dispatch(updateNotifications()),
      store.dispatch(updateNotifications()),
    ]);
    store = await openAppStore(services);
    await syncAt(getTimeMs('09:00'));
    expect(listDisplayedTitles()).toHaveLength(1);
  });

  test('is sent again the next day', async () => {
    await syncAt(getTimeMs('08:30'), createNight('07:00'));
    await syncAt(
      getTimeMs('08:30') + DAY_MS,
      createSteadyNights(getTimeMs('07:00') + DAY_MS, 1),
    );
    expect(listDisplayedTitles()).toHaveLength(2);
  });

  test('is not sent without a night', async () => {
    await syncAt(getTimeMs('09:00'));
    expect(listDisplayedTitles()).toEqual([]);
  });

  test('is not sent while the baseline is learning', async () => {
    await importNights(3);
    await syncAt(getTimeMs('09:00'), createNight('07:00'));
    expect(listDisplayedTitles()).toEqual([]);
  });

  test('is not sent when the night syncs in the evening', async () => {
    await syncAt(getTimeMs('19:00'), createNight('07:00'));
    expect(listDisplayedTitles()).toEqual([]);
  });

  test('is cancelled by its switch', async () => {
    await syncAt(getTimeMs('07:10'), createNight('07:00'));
    await setSwitch('trainingRecommendation', false);
    expect([...services.notifications.scheduled.keys()]).toEqual(['bedtime']);
  });
});

describe('the bedtime reminder', () => {
  test('is scheduled half an hour before bedtime', async () => {
    await syncAt(getTimeMs('12:00'), createNight('07:00'));
    expect(services.notifications.scheduled.get('bedtime')).toMatchObject({
      timeMs: getTimeMs('22:30'),
      body: expect.stringContaining('23:00'),
      target: {screen: 'sleep'},
    });
  });

  test('is skipped once its time has passed', async () => {
    await syncAt(getTimeMs('22:45'), createNight('07:00'));
    expect(services.notifications).toMatchObject({
      displayed: [],
      scheduled: new Map(),
    });
  });

  test('returns when its switch is turned on again', async () => {
    await syncAt(getTimeMs('12:00'), createNight('07:00'));
    await setSwitch('bedtime', false);
    await setSwitch('bedtime', true);
    expect(getScheduledTimeMs('bedtime')).toBe(getTimeMs('22:30'));
  });
});

describe('a workout', () => {
  const startMs = getTimeMs('17:00');
  const syncRecords = records => syncAt(getTimeMs('18:00'), records);

  test('is announced with a link to it, and the first is no personal best', async () => {
    await syncRecords(createRun('run', startMs));
    expect(services.notifications.displayed).toMatchObject([
      {title: 'Your run is in', target: {screen: 'workout', workoutId: 'run'}},
    ]);
  });

  test('that beats an earlier one is a personal best', async () => {
    await syncRecords(createRun('earlier', startMs - 5 * DAY_MS, 4_000));
    await syncRecords(createRun('run', startMs));
    expect(listDisplayedTitles()).toEqual([
      expect.stringMatching(/personal best/i),
    ]);
  });

  test('from days ago is not announced', async () => {
    await syncRecords(createRun('old', startMs - 3 * DAY_MS));
    expect(listDisplayedTitles()).toEqual([]);
  });

  test('that a second app also recorded is announced once', async () => {
    await syncRecords(createRun('run', startMs));
    await syncRecords({
      workouts: [
        {
          ...createRun('copy', startMs).workouts[0],
          source: 'com.example.phone',
          lapTimesMs: [startMs + 1],
        },
      ],
    });
    expect(listDisplayedTitles()).toHaveLength(1);
  });

  test('is not announced when its switch is off', async () => {
    await setSwitch('workout', false);
    await syncRecords(createRun('run', startMs));
    expect(listDisplayedTitles()).toEqual([]);
  });
});

describe('the push channel', () => {
  test('has each message displayed once', () => {
    store.dispatch(appActivated());
    store.dispatch(appActivated());
    services.pushChannel.messages.emit({title: 'Hello', body: 'World'});
    expect(listDisplayedTitles()).toEqual(['Hello']);
  });

  test('can fail to register without stopping local notifications', async () => {
    services.pushChannel.isRegistrationRefused = true;
    store.dispatch(appActivated());
    await syncAt(getTimeMs('08:30'), createNight('07:00'));
    expect(services.crashReporter.records).toMatchObject([
      {context: 'registerPushChannel'},
    ]);
    expect(listDisplayedTitles()).toHaveLength(1);
  });
});

describe('the diagnostics switch', () => {
  beforeEach(() =>
    store.dispatch(updateSettings({isDiagnosticsEnabled: false})),
  );

  test('reaches the crash reporter', () => {
    expect(services.crashReporter.isEnabled).toBe(false);
  });

  test('is applied again after a restart', async () => {
    services.crashReporter.isEnabled = true;
    (await openAppStore(services)).dispatch(
      clockTicked(readClock(services.clock)),
    );
    expect(services.crashReporter.isEnabled).toBe(false);
  });
});
