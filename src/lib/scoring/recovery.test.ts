import range from 'lodash/range';
import {
  buildHeartRates,
  buildNight,
  buildNights,
  buildWorkout,
  getTimeMs,
} from '../../../test/fixtures/healthRecordBuilders';
import {scoreLastDay} from '../../../test/scoreRecords';
import {MINUTE_MS} from '../time/durations';

function buildNightHeartRates(day, sampleCount) {
  return {
    heartRateSamples: buildHeartRates(
      getTimeMs(day, 1),
      sampleCount,
      MINUTE_MS,
      45,
    ),
  };
}

describe('score', () => {
  test('is 50 + 15 × (z of HRV − z of resting heart rate)', () => {
    // One outlier among 16 samples has z = 15 / √16, whatever its size.
    const day = scoreLastDay([
      buildNights(0, 15),
      buildNight(15, {hrvMs: 100, restingBpm: 50.8}),
    ]);

    expect(day.recovery).toBe(Math.round(50 + 15 * (3.75 - 0.75)));
  });

  test.each([
    [{hrvMs: 200, restingBpm: 35}, 100],
    [{hrvMs: 10, restingBpm: 90}, 0],
  ])('for %o is limited to %i', (night, recovery) => {
    expect(
      scoreLastDay([buildNights(0, 20), buildNight(20, night)]).recovery,
    ).toBe(recovery);
  });

  test('needs both inputs', () => {
    expect(
      scoreLastDay([buildNights(0, 20), buildNight(20, {restingBpm: null})])
        .recovery,
    ).toBeNull();
  });

  test.each([
    [-1.01, 60],
    [-1, 70],
    [8, 70],
    [8.01, 60],
  ])('a sample at hour %d gives a night HRV of %i', (hour, value) => {
    const sample = {
      id: 'extra',
      source: 'watch',
      utcOffsetMin: 0,
      method: 'sdnn',
      timeMs: getTimeMs(0, hour),
      valueMs: 80,
    };

    expect(
      scoreLastDay([buildNight(0), {hrvSamples: [sample]}]).hrv.value,
    ).toBe(value);
  });
});

describe('baseline', () => {
  test.each([
    [13, null],
    [14, 50],
  ])('after %i nights recovery is %s', (nightCount, recovery) => {
    expect(scoreLastDay([buildNights(0, nightCount)])).toMatchObject({
      recovery,
      recoveryNightCount: nightCount,
    });
  });

  test.each([
    [59, 2],
    [60, 1],
  ])('with a night %i days earlier holds %i samples', (day, sampleCount) => {
    expect(
      scoreLastDay([buildNight(0), buildNight(day)]).hrv.baseline.sampleCount,
    ).toBe(sampleCount);
  });

  test('uses the sample standard deviation and skips missing days', () => {
    const day = scoreLastDay([
      buildNight(0, {hrvMs: 50}),
      buildNight(5, {hrvMs: 60}),
      buildNight(9, {hrvMs: 70}),
    ]);

    expect(day.hrv.baseline).toMatchObject({
      mean: 60,
      standardDeviation: 10,
      sampleCount: 3,
    });
  });

  test('of constant values has the floor as its standard deviation', () => {
    expect(scoreLastDay([buildNights(0, 14)])).toMatchObject({
      hrv: {baseline: {standardDeviation: 3}},
      restingHeartRate: {baseline: {standardDeviation: 1}},
    });
  });

  test('counts the smaller of the two inputs', () => {
    expect(
      scoreLastDay([buildNights(0, 5, {restingBpm: null}), buildNights(5, 3)])
        .recoveryNightCount,
    ).toBe(3);
  });

  test.each([{source: 'ring'}, {method: 'rmssd'}])(
    'learns again after a change to %o',
    change => {
      expect(
        scoreLastDay([buildNights(0, 30), buildNights(30, 2, change)]),
      ).toMatchObject({
        recoveryStatus: 'learning',
        recoveryNightCount: 2,
        isSourceChanged: true,
      });
    },
  );

  test('of the series with most samples is used when two have a value', () => {
    const day = scoreLastDay([
      buildNights(0, 20),
      buildNights(15, 5, {source: 'ring', hrvMs: 30}),
    ]);

    expect(day.hrv).toMatchObject({source: 'watch', value: 60});
  });
});

describe('resting heart rate', () => {
  test.each([
    [14, 10, 'nightMean'],
    [13, 10, 'store'],
    [14, 9, 'store'],
  ])(
    'with %i nights of %i samples comes from %s',
    (nightCount, sampleCount, method) => {
      const heartRates = range(20 - nightCount, 20).map(day =>
        buildNightHeartRates(day, sampleCount),
      );

      expect(
        scoreLastDay([buildNights(0, 20), ...heartRates]).restingHeartRate
          .method,
      ).toBe(method);
    },
  );

  test('that the store has not written yet is missing, not learning', () => {
    const day = scoreLastDay([
      buildNights(0, 20),
      buildNight(20, {restingBpm: null}),
      buildNightHeartRates(20, 10),
    ]);

    expect(day).toMatchObject({
      recoveryStatus: 'noDataLastNight',
      isSourceChanged: false,
    });
  });

  test('from the night counts towards learning when the store has none', () => {
    const day = scoreLastDay([
      buildNights(0, 3, {restingBpm: null}),
      ...range(3).map(index => buildNightHeartRates(index, 10)),
    ]);

    expect(day.recoveryNightCount).toBe(3);
  });
});

test.each([
  ['learning', [buildNights(0, 3)]],
  ['learning', [buildNights(0, 3), buildWorkout(3)]],
  ['noDataLastNight', [buildNights(0, 20), buildWorkout(20)]],
  ['noDataLastNight', [buildNights(0, 20), buildNights(20, 6, {hrvMs: null})]],
  ['noHrv', [buildNights(0, 20), buildNights(20, 7, {hrvMs: null})]],
  ['noHrv', [buildNights(0, 3, {hrvMs: null})]],
  ['noSleepTracker', [buildWorkout(0)]],
])('status %s shows no recovery (case %#)', (recoveryStatus, records) => {
  expect(scoreLastDay(records)).toMatchObject({
    recoveryStatus,
    recovery: null,
    trainingRecommendation: null,
  });
});
