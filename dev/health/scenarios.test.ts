import {FakeClock} from '../../test/fakes/fakeSystem';
import {openSyncHarness} from '../../test/openSyncHarness';
import {createScenarioHealthSource} from './scenarios';

async function syncScenario(
  scenario,
  dayCount = 20,
  now = '2027-01-12T10:00+01:00',
) {
  const nowMs = Date.parse(now);
  const harness = await openSyncHarness(
    createScenarioHealthSource({scenario, nowMs, utcOffsetMin: 60, dayCount}),
    new FakeClock(nowMs, 60),
  );
  const result = await harness.runSync();
  return {...result, today: (await harness.listAllMetrics()).at(-1)};
}

test.each([
  [
    'threeNights',
    {recoveryStatus: 'learning', recoveryNightCount: 3, recovery: null},
  ],
  [
    'lowRecovery',
    {recoveryNightCount: 20, recovery: 25, trainingRecommendation: 'rest'},
  ],
  ['easyDay', {recovery: 54, trainingRecommendation: 'easy'}],
  ['newDevice', {recoveryStatus: 'learning', isSourceChanged: true}],
  ['noDataLastNight', {recoveryStatus: 'noDataLastNight'}],
  ['noHrv', {recoveryStatus: 'noHrv'}],
  ['noSleepTracker', {recoveryStatus: 'noSleepTracker'}],
])('%s scores today as %j', async (scenario, expected) => {
  expect((await syncScenario(scenario)).today).toMatchObject(expected);
});

test.each([
  '2027-01-12T10:00+01:00',
  '2027-01-16T03:00+01:00',
  '2027-06-06T23:00+01:00',
])('established is Hard at %s', async now => {
  expect((await syncScenario('established', 60, now)).today).toMatchObject({
    recovery: 78,
    trainingRecommendation: 'hard',
    prescribedWorkout: {sport: 'run'},
  });
});

test.each([
  ['accessDenied', 'denied'],
  ['storeMissing', 'missing'],
])('%s leaves the store %s and no metrics', async (scenario, storeState) => {
  expect(await syncScenario(scenario)).toMatchObject({
    storeState,
    today: undefined,
  });
});
