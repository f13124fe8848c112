import {FREE_ENTITLEMENT} from '../../../common/schemas/purchases';
import {openPurchaseHarness} from '../../../test/openPurchaseHarness';
import {DAY_MS, MINUTE_MS} from '../../lib/time/durations';
import {eraseAppData} from '../settings/eraseAppData';
import {REFRESH_INTERVAL_MS} from './entitlementListeners';
import {selectPurchaseStatus} from './entitlementSelectors';
import {
  LIST_PURCHASES_TIMEOUT_MS,
  purchasePlan,
  refreshEntitlement,
} from './purchaseThunks';

let app;
let billing;
let server;

beforeEach(async () => {
  app = await openPurchaseHarness();
  ({billing, functionsClient: server} = app.services);
});

test('a user without purchases sends no request', async () => {
  await app.advanceClock(DAY_MS);
  await app.activate();

  expect(server.requestCount).toBe(0);
});

describe('with a subscription', () => {
  beforeEach(() => app.store.dispatch(purchasePlan('monthly')));

  test('a refund ends it on the next return to the foreground', async () => {
    billing.purchases = [];
    server.answerOverrides.set('monthly', FREE_ENTITLEMENT);

    await app.activate();

    expect(selectPurchaseStatus(app.store.getState())).toBe('none');
  });

  test('an expiry ends it while the app stays open', async () => {
    server.answerOverrides.set('monthly', FREE_ENTITLEMENT);

    await app.advanceClock(REFRESH_INTERVAL_MS);

    expect(app.getTier()).toBe('free');
  });

  test('clock ticks within the refresh interval send no request', async () => {
    await app.advanceClock(REFRESH_INTERVAL_MS - MINUTE_MS);

    expect(server.requestCount).toBe(1);
  });

  test.each(['timeout', 'unavailable', 'invalidArgument'])(
    'the server error %s does not end it',
    async errorCode => {
      server.errorCode = errorCode;

      await app.activate();

      expect(app.getTier()).toBe('premium');
    },
  );

  test.each([
    ['lists no purchases', {purchases: []}],
    ['is unavailable', {isAvailable: false}],
  ])(
    'the cached receipt renews it when the store %s',
    async (_, billingState) => {
      Object.assign(billing, billingState);

      await app.restart(10 * DAY_MS);
      await app.activate();

      expect(app.getTier()).toBe('premium');
    },
  );

  test('it holds offline past its renewal date', async () => {
    await app.advanceClock(30 * DAY_MS);
    await app.setOnline(false);

    await app.advanceClock(3 * DAY_MS);

    expect(app.getEntitlement().expiresAtMs).toBeLessThan(
      app.services.clock.nowMs,
    );
    expect(app.getTier()).toBe('premium');
  });

  describe('online after 8 days without a verification', () => {
    const withholdReply = () =>
      jest.spyOn(server, 'invoke').mockReturnValue(new Promise(() => {}));
    afterEach(() => jest.useRealTimers());

    test('a launch keeps it until the server answers', async () => {
      withholdReply();

      await app.restart(8 * DAY_MS);
      await app.activate();

      expect(app.getTier()).toBe('premium');
    });

    test('a return to the foreground keeps it until the server answers', async () => {
      withholdReply();

      await app.advanceClock(8 * DAY_MS);

      expect(app.getTier()).toBe('premium');
    });

    test.each(['timeout', 'unavailable', 'invalidArgument'])(
      'the server error %s ends it',
      async errorCode => {
        server.errorCode = errorCode;

        await app.restart(8 * DAY_MS);
        await app.activate();

        expect(app.getTier()).toBe('free');
      },
    );

    test('a restart does not revive it after a failed verification', async () => {
      server.errorCode = 'timeout';
      await app.advanceClock(8 * DAY_MS);

      await app.restart();

      expect(app.getTier()).toBe('free');
    });

    test('a background launch verifies it', async () => {
      server.answerOverrides.set('monthly', FREE_ENTITLEMENT);
      await app.restart(8 * DAY_MS);

      await app.advanceClock(0);

      expect(app.getTier()).toBe('free');
    });

    test('a store that never answers does not prevent its verification', async () => {
      server.answerOverrides.set('monthly', FREE_ENTITLEMENT);
      jest
        .spyOn(billing, 'listPurchases')
        .mockReturnValue(new Promise(() => {}));
      await app.restart(8 * DAY_MS);
      jest.useFakeTimers();

      app.store.dispatch(refreshEntitlement());
      await jest.advanceTimersByTimeAsync(LIST_PURCHASES_TIMEOUT_MS);

      expect(app.getTier()).toBe('free');
    });
  });

  describe('offline', () => {
    beforeEach(() => app.setOnline(false));

    test('it lapses after exactly 7 days while the app stays open', async () => {
      await app.advanceClock(7 * DAY_MS - 1);
      expect(app.getTier()).toBe('premium');

      await app.advanceClock(1);
      expect(app.getTier()).toBe('free');
    });

    test.each([
      [6, 'premium'],
      [8, 'free'],
    ])(
      'a launch after %i days has the %s tier',
      async (dayCount, expectedTier) => {
        await app.restart(dayCount * DAY_MS);

        expect(app.getTier()).toBe(expectedTier);
      },
    );

    test('a lapsed entitlement returns with the connection', async () => {
      await app.advanceClock(8 * DAY_MS);

      await app.setOnline(true);

      expect(app.getTier()).toBe('premium');
    });

    test('turning the clock back does not extend it', async () => {
      await app.advanceClock(5 * DAY_MS);
      await app.advanceClock(-DAY_MS);
      await app.advanceClock(2 * DAY_MS);

      expect(app.getTier()).toBe('free');
    });

    test('turning the clock back between launches does not revive it', async () => {
      await app.advanceClock(8 * DAY_MS);

      await app.restart(-7 * DAY_MS);

      expect(app.getTier()).toBe('free');
    });

    test('a small correction of the clock does not end it', async () => {
      await app.advanceClock(-10 * MINUTE_MS);

      expect(app.getTier()).toBe('premium');
    });

    test("it survives erasing the app's data", async () => {
      expect(await app.store.dispatch(eraseAppData())).toBe(true);

      await app.restart();

      expect(app.getTier()).toBe('premium');
    });
  });
});
