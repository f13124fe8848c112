import {createPositions, createTestRoute} from '../../../test/createTestRoute';
import {TEST_NOW_MS} from '../../../test/createTestServices';
import {FakeWatch} from '../../../test/fakes/fakeWatch';
import {grantPremium, revokePremium} from '../../../test/grantPremium';
import {
  openCompanionStore,
  settleCompanions,
} from '../../../test/openCompanionStore';
import {simulateFixes} from '../../../test/simulateFixes';
import {DAY_MS, MINUTE_MS} from '../../lib/time/durations';
import {DEFAULT_WATCH_SETTINGS} from '../../models/watchSettings';
import {clockTicked, readClock} from '../clock/clockSlice';
import {guidanceEnded, guidanceStarted} from '../guidance/guidanceSlice';
import {openAppStore} from '../openAppStore';
import {eraseAppData} from '../settings/eraseAppData';
import {updateSettings} from '../settings/settingsSlice';

const LEFT_TURN = {
  type: 'left',
  distanceFromStartM: 1500,
  streetName: 'Mill Lane',
};

let store;
let services;
let watch;

async function open(scenario) {
  ({store, services} = await openCompanionStore(scenario));
  watch = services.watch;
}

async function dispatch(action) {
  await store.dispatch(action);
  await settleCompanions(store);
}

async function setStatus(status) {
  watch.setStatus(status);
  await settleCompanions(store);
}

async function walk(...offsets) {
  for (const {lat, lon} of simulateFixes(createPositions(...offsets))) {
    services.clock.nowMs += 1000;
    services.location.emitFix({lat, lon});
    await settleCompanions(store);
  }
}

const saveWatchSettings = changes =>
  dispatch(updateSettings({watch: {...DEFAULT_WATCH_SETTINGS, ...changes}}));
const getContext = () => watch.queuedMessage.context;
const getLastMessage = () => watch.sentMessages.at(-1);
const listAlerts = () =>
  watch.sentMessages.flatMap(message => message.alert ?? []);

describe('context', () => {
  test('carries today’s recommendation, the zones and the units', async () => {
    await open('established');
    await dispatch(updateSettings({unitSystem: 'imperial'}));

    expect(getContext()).toMatchObject({
      today: {content: {recommendation: 'hard'}},
      units: {long: {symbol: 'mi'}},
    });
    expect(getContext().zoneEdgesBpm).toHaveLength(4);
  });

  test('waits for a watch to be paired', async () => {
    await open();
    await setStatus('notPaired');
    await dispatch(updateSettings({unitSystem: 'imperial'}));
    expect(getContext().units.long.symbol).toBe('km');

    await setStatus('unreachable');
    expect(getContext().units.long.symbol).toBe('mi');
  });

  test('loses its health values when the app’s data is erased', async () => {
    await open('established');
    await dispatch(eraseAppData());

    expect(getContext()).toMatchObject({today: null, zoneEdgesBpm: null});
  });
});

describe('Premium', () => {
  const pages = [['zone'], ['lapPace', 'energy']];

  beforeEach(async () => {
    await open('established');
    grantPremium(store);
    await saveWatchSettings({pages});
  });

  test('sends the pages, with the time at which access lapses', () => {
    expect(getContext().premium).toMatchObject({
      pages,
      expiresAtMs: TEST_NOW_MS + 7 * DAY_MS,
    });
  });

  test('puts today’s session before the user’s own range', async () => {
    const {targetRanges} = DEFAULT_WATCH_SETTINGS;
    await saveWatchSettings({
      isPrescribedRangeEnabled: true,
      targetRanges: {
        ...targetRanges,
        run: {...targetRanges.run, type: 'speed'},
      },
    });

    const [, , zone4Bpm, zone5Bpm] = getContext().zoneEdgesBpm;
    expect(getContext().premium.targetRanges).toMatchObject([
      {type: 'heartRate', min: zone4Bpm, max: zone5Bpm - 1, date: '2027-01-12'},
      {sport: 'run', type: 'speed', text: '5:30–6:00\u00A0/km', date: null},
    ]);
  });

  test('is withdrawn when the purchase ends, and the pages stay saved', async () => {
    revokePremium(store);
    await settleCompanions(store);

    expect(getContext().premium).toBeNull();
    expect(store.getState().settings.watch.pages).toEqual(pages);
  });

  test('sends nothing for a tick of the clock', async () => {
    const messageCount = watch.sentMessages.length;
    services.clock.nowMs += MINUTE_MS;
    await dispatch(clockTicked(readClock(services.clock)));

    expect(watch.sentMessages).toHaveLength(messageCount);
  });
});

describe('guidance', () => {
  beforeEach(async () => {
    await open();
    await dispatch(
      guidanceStarted({
        route: createTestRoute({maneuvers: [LEFT_TURN]}),
        baselineSpeedMps: 3,
        startedAtMs: TEST_NOW_MS,
      }),
    );
  });

  test('starts by sending the route of the session', () => {
    const {context, guidance} = watch.queuedMessage;

    expect(context.route.positions).toHaveLength(5);
    expect(guidance).toMatchObject({
      sessionId: context.route.sessionId,
      symbol: 'locating',
    });
  });

  test('mirrors the next turn at the time of the last fix', async () => {
    await walk([0, 0], [900, 0]);

    expect(getLastMessage().guidance).toMatchObject({
      symbol: 'left',
      title: '600\u00A0m',
      instruction: 'Turn left onto Mill Lane',
      updatedAtMs: services.clock.nowMs,
    });
  });

  test('taps for the start, leaving the route, rejoining it and a turn', async () => {
    await walk([0, 0], [200, 0], [200, 60], [200, 0], [1500, 0]);

    expect(listAlerts().map(alert => alert.haptic)).toEqual([
      'success',
      'failure',
      'success',
      'attention',
      'left',
    ]);
  });

  test.each([
    [true, 'You’re on the route. 5.0 kilometres to go.'],
    [false, null],
  ])(
    'with isSpeechEnabled %s an alert says %s',
    async (isSpeechEnabled, speech) => {
      await saveWatchSettings({isSpeechEnabled});
      await walk([0, 0], [20, 0]);

      expect(listAlerts()).toMatchObject([{speech}]);
    },
  );

  test('a reconnect sends the current state and none of the missed alerts', async () => {
    await setStatus('unreachable');
    await walk([0, 0], [200, 0], [200, 60]);
    await setStatus('reachable');

    expect(getLastMessage()).toMatchObject({
      guidance: {symbol: 'offRoute'},
      context: {route: expect.any(Object)},
    });
    expect(listAlerts()).toEqual([]);
  });

  test('its end is queued for a watch that is out of reach', async () => {
    await setStatus('unreachable');
    await dispatch(guidanceEnded());

    expect(watch.queuedMessage).toMatchObject({
      guidance: null,
      context: {route: null},
    });
  });

  test('a stalled link holds back positions but not alerts', async () => {
    const sendMessage = jest
      .spyOn(watch, 'sendMessage')
      .mockReturnValue(new Promise(() => {}));
    await walk([0, 0], [200, 0], [200, 60]);

    expect(
      sendMessage.mock.calls.map(([message]) => message.alert?.haptic),
    ).toEqual([undefined, 'success', 'failure']);
  });

  test('a delayed context carries the guidance of the moment it is sent', async () => {
    let resolveStatus;
    jest
      .spyOn(watch, 'getStatus')
      .mockReturnValueOnce(new Promise(resolve => (resolveStatus = resolve)));
    await store.dispatch(updateSettings({unitSystem: 'imperial'}));
    services.location.emitFix(createPositions([0, 0])[0]);
    resolveStatus('reachable');
    await settleCompanions(store);

    expect(watch.queuedMessage.guidance.symbol).toBe('left');
  });

  test('sequences increase although the clock is set back', async () => {
    await walk([0, 0], [20, 0]);
    services.clock.nowMs -= MINUTE_MS;
    await dispatch(guidanceEnded());

    const sequences = watch.sentMessages.map(message => message.sequence);
    expect(sequences).toEqual([...new Set(sequences)].sort((a, b) => a - b));
  });

  test('sequences increase across a restart', async () => {
    const {sequence} = getLastMessage();
    services.clock.nowMs += MINUTE_MS;
    watch = new FakeWatch();
    store = await openAppStore({...services, watch});
    await setStatus('reachable');

    expect(getLastMessage().sequence).toBeGreaterThan(sequence);
  });
});
