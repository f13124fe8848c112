import {FakeHealthSource} from '../../../test/fakes/fakeHealthSource';
import {FakeClock} from '../../../test/fakes/fakeSystem';
import {
  buildNight,
  buildNights,
  buildWorkout,
  getTimeMs,
  mergeRecords,
} from '../../../test/fixtures/healthRecordBuilders';
import {openSyncHarness} from '../../../test/openSyncHarness';
import {
  FEATURE_ACCESS_BY_TIER,
  getFirstVisibleDate,
} from '../../lib/entitlement/featureAccess';
import {ALL_DATES, createHealthHistory} from './createHealthHistory';

// Today is day 384, so day 20 is the first of the last 365.
const TODAY = '2027-01-24';
const LAST_HIDDEN_DATE = '2026-01-24';
const FIRST_VISIBLE_DATE = '2026-01-25';

function buildDay(day, distanceM) {
  const {workouts, heartRateSamples} = buildWorkout(day);
  return {
    heartRateSamples,
    workouts: [{...workouts[0], distanceM}],
    bloodPressureReadings: [
      {
        id: `cuff-${day}`,
        source: 'cuff',
        utcOffsetMin: 0,
        timeMs: getTimeMs(day, 8),
        systolic: 70,
        diastolic: 110,
      },
    ],
  };
}

let free;
let premium;

beforeAll(async () => {
  const records = mergeRecords(
    buildNights(0, 21),
    buildNight(19, {source: 'ring'}),
    buildDay(19, 9000),
    buildDay(20, 5000),
  );
  const {context, runSync} = await openSyncHarness(
    new FakeHealthSource(records),
    new FakeClock(getTimeMs(384, 12)),
  );
  await runSync();
  [free, premium] = ['free', 'premium'].map(tier =>
    createHealthHistory(
      context.database,
      getFirstVisibleDate(FEATURE_ACCESS_BY_TIER[tier], TODAY),
    ),
  );
});

describe('the 365-day limit', () => {
  test('getExtent says that history is hidden', async () => {
    expect(await free.getExtent()).toEqual({
      firstDate: FIRST_VISIBLE_DATE,
      hasHiddenHistory: true,
    });
    expect(await premium.getExtent()).toEqual({
      firstDate: '2026-01-05',
      hasHiddenHistory: false,
    });
  });

  test('listDailyMetrics returns 365 days', async () => {
    expect(await free.listDailyMetrics(ALL_DATES)).toHaveLength(365);
    expect(await premium.listDailyMetrics(ALL_DATES)).toHaveLength(385);
  });

  test('baselines still use hidden days', async () => {
    expect((await free.listDailyMetrics(ALL_DATES))[0].recoveryNightCount).toBe(
      21,
    );
  });

  test('getDayDetail hides the day before', async () => {
    expect(await free.getDayDetail(LAST_HIDDEN_DATE)).toBeNull();
    expect(await free.getDayDetail(FIRST_VISIBLE_DATE)).not.toBeNull();
    expect(await premium.getDayDetail(LAST_HIDDEN_DATE)).not.toBeNull();
  });

  test.each([
    ['listWorkoutSummaries', 'watch-workout'],
    ['listBloodPressureRecords', 'cuff'],
  ])('%s hides older rows, with or without a range', async (method, prefix) => {
    expect(await free[method]()).toMatchObject([{id: `${prefix}-20`}]);
    expect(await free[method](ALL_DATES)).toMatchObject([{id: `${prefix}-20`}]);
    expect(await premium[method]()).toMatchObject([
      {id: `${prefix}-20`},
      {id: `${prefix}-19`},
    ]);
  });

  test('getBloodPressureRange starts at the first visible reading', async () => {
    expect((await free.getBloodPressureRange()).startDate).toBe(
      FIRST_VISIBLE_DATE,
    );
    expect((await premium.getBloodPressureRange()).startDate).toBe(
      LAST_HIDDEN_DATE,
    );
  });

  test('getWorkoutDetail hides an older workout', async () => {
    expect(await free.getWorkoutDetail('watch-workout-19')).toBeNull();
    expect(
      (await premium.getWorkoutDetail('watch-workout-19')).heartRatePoints,
    ).toHaveLength(40);
  });

  test('listPersonalBests locks an older best and does not pass it on', async () => {
    expect(await free.listPersonalBests()).toEqual([
      {sport: 'run', category: 'distance', result: null},
    ]);
    expect(await premium.listPersonalBests()).toMatchObject([
      {result: {value: 9000}},
    ]);
  });

  test('getSportBaselines counts hidden workouts too', async () => {
    expect((await free.getSportBaselines(TODAY)).run.workoutCount).toBe(2);
  });

  test('listSleepSources hides a device that was used only earlier', async () => {
    expect(await free.listSleepSources()).toEqual(['watch']);
    expect(await premium.listSleepSources()).toEqual(['ring', 'watch']);
  });
});

test('a reading with systolic below diastolic is kept, for the list to flag', async () => {
  expect(await free.listBloodPressureRecords()).toMatchObject([
    {systolic: 70, diastolic: 110},
  ]);
});
