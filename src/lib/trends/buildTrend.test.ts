import fc from 'fast-check';
import type {DailyMetrics} from '../../models/dailyMetrics';
import {addDays, getTrailingRange} from '../time/localDate';
import {buildTrend, MAX_BUCKET_COUNT} from './buildTrend';
import {getStageBaseline} from './stageBaselines';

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

function createScoreDays(values: (number | null)[]) {
  return createDays(values.map(sleepScore => ({sleepScore})));
}

test('a day without a value is a gap, not a zero', () => {
  const trend = buildTrend(createScoreDays([40, null, 60]), 'sleepScore', WEEK);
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
  const trend = buildTrend(
    createScoreDays([99, 10, 20, 30, 40, 50, 60, 70]),
    'sleepScore',
    WEEK,
  );
  expect([trend?.mean, trend?.lowest.value, trend?.highest.value]).toEqual([
    40, 10, 70,
  ]);
});

test('a range without values has no trend', () => {
  expect(buildTrend(createScoreDays([null]), 'sleepScore', WEEK)).toBeNull();
});

test('the baseline range first appears on the 14th value', () => {
  const trend = buildTrend(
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
  const trend = buildTrend(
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
  const trend = buildTrend(
    createDays([54, 60, 66, 67].map(value => ({hrv: {value, baseline}}))),
    'hrv',
    WEEK,
  );
  expect(trend?.positionCounts).toEqual({below: 1, within: 1, above: 2});
});

test('recovery is above its baseline range from the score that allows Hard', () => {
  const trend = buildTrend(
    createDays([32, 33, 66, 67].map(recovery => ({recovery}))),
    'recovery',
    WEEK,
  );
  expect(trend?.positionCounts).toEqual({below: 1, within: 2, above: 1});
});

test('rest days do not lower the mean strain', () => {
  expect(
    buildTrend(createDays([{strain: 50}, {strain: 0}]), 'strain', WEEK)?.mean,
  ).toBe(50);
});

test('a year is averaged by week', () => {
  const trend = buildTrend(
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
      const {buckets} = buildTrend(createScoreDays([50]), 'sleepScore', range)!;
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

test('a stage baseline uses earlier staged nights of the same source only', () => {
  const days = createDays([
    {night: {source: 'ring', stageTotalsMin: {deep: 10}}},
    {night: {source: 'watch', stageTotalsMin: null}},
    {night: {source: 'watch', stageTotalsMin: {deep: 60}}},
    {night: {source: 'watch', stageTotalsMin: {deep: 80}}},
    {night: {source: 'watch', stageTotalsMin: {deep: 200}}},
  ]);
  expect(getStageBaseline(days, days[3], 'deep')).toMatchObject({
    mean: 70,
    sampleCount: 2,
    status: 'learning',
  });
});
