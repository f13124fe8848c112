import fc from 'fast-check';
import type {DailyMetrics} from '../../models/dailyMetrics';
import {addDays, getTrailingRange} from '../time/localDate';
import {buildTrend, MAX_BUCKET_COUNT} from './buildTrend';
import {TREND_METRICS} from './trendMetrics';
import {appendTrendSamples} from './trendSamples';

const END_DATE = '2027-01-12';
const WEEK = getTrailingRange(END_DATE, 7);

/** The last of `fields` is dated `END_DATE`. */
function createDays(fields: object[]) {
  return fields.map(
    (field, index) =>
      ({
        date: addDays(END_DATE, index + 1 - fields.length),
        ...field,
      }) as DailyMetrics,
  );
}

function buildDayTrend(days, metricKey, range) {
  const samples = [];
  appendTrendSamples(samples, days, TREND_METRICS[metricKey]);
  return buildTrend(samples, metricKey, range);
}

function createScoreDays(values: (number | null)[]) {
  return createDays(values.map(sleepScore => ({sleepScore})));
}

test('a day without a value is a gap, not a zero', () => {
  const trend = buildDayTrend(
    createScoreDays([40, null, 60]),
    'sleepScore',
    WEEK,
  );
  expect(trend?.buckets.map(bucket => bucket.value)).toEqual([
    null,
    null,
    null,
    null,
    40,
    null,
    60,
  ]);
});

test('the mean and extremes use only days of the range', () => {
  const trend = buildDayTrend(
    createScoreDays([99, 10, 20, 30, 40, 50, 60, 70]),
    'sleepScore',
    WEEK,
  );
  expect([trend?.mean, trend?.lowest.value, trend?.highest.value]).toEqual([
    40, 10, 70,
  ]);
});

test('a range without values has no trend', () => {
  expect(buildDayTrend(createScoreDays([null]), 'sleepScore', WEEK)).toBeNull();
});

test('the baseline range first appears on the 14th value', () => {
  const trend = buildDayTrend(
    createScoreDays(Array(14).fill(50)),
    'sleepScore',
    WEEK,
  );
  expect(trend?.buckets.slice(-2).map(bucket => bucket.baselineRange)).toEqual([
    null,
    {min: 49, max: 51},
  ]);
});

test('a value 60 days back is outside the baseline window', () => {
  const trend = buildDayTrend(
    createScoreDays([0, ...Array(60).fill(50)]),
    'sleepScore',
    WEEK,
  );
  expect(trend?.latest.baselineRange).toEqual({min: 49, max: 51});
});

test('HRV uses the baseline that scoring stored', () => {
  const baseline = {
    mean: 60,
    standardDeviation: 5,
    sampleCount: 20,
    status: 'ready',
  };
  const trend = buildDayTrend(
    createDays([54, 60, 66, 67].map(value => ({hrv: {value, baseline}}))),
    'hrv',
    WEEK,
  );
  expect(trend?.positionCounts).toEqual({below: 1, within: 1, above: 2});
});

test('recovery is above its baseline range from the score that allows Hard', () => {
  const trend = buildDayTrend(
    createDays([32, 33, 66, 67].map(recovery => ({recovery}))),
    'recovery',
    WEEK,
  );
  expect(trend?.positionCounts).toEqual({below: 1, within: 2, above: 1});
});

test('rest days do not lower the mean strain', () => {
  expect(
    buildDayTrend(createDays([{strain: 50}, {strain: 0}]), 'strain', WEEK)
      ?.mean,
  ).toBe(50);
});

test('a year is averaged by week', () => {
  const trend = buildDayTrend(
    createScoreDays([90, 10, 20, 30, 40, 50, 60, 70]),
    'sleepScore',
    getTrailingRange(END_DATE, 365),
  );
  expect(trend?.buckets.slice(-2).map(bucket => bucket.value)).toEqual([
    90, 40,
  ]);
});

test('a bounded number of buckets covers any range without overlap', () => {
  fc.assert(
    fc.property(fc.integer({min: 1, max: 8_000}), dayCount => {
      const range = getTrailingRange(END_DATE, dayCount);
      const {buckets} = buildDayTrend(
        createScoreDays([50]),
        'sleepScore',
        range,
      )!;
      expect(buckets.length).toBeLessThanOrEqual(MAX_BUCKET_COUNT);
      expect([
        ...buckets.map(bucket => bucket.startDate),
        addDays(END_DATE, 1),
      ]).toEqual([
        range.startDate,
        ...buckets.map(bucket => addDays(bucket.endDate, 1)),
      ]);
    }),
    {seed: 1},
  );
});
