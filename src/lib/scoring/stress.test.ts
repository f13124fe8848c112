import range from 'lodash/range';
import {
  buildHeartRates,
  buildStillDay,
  buildWorkout,
  getTimeMs,
  mergeRecords,
} from '../../../test/fixtures/healthRecordBuilders';
import {scoreLastDay, summarizeRecords} from '../../../test/scoreRecords';
import {MINUTE_MS} from '../time/durations';
import {createBaseline} from './baseline';
import {DEVIATION_FLOORS} from './constants';
import {findStressIntervals} from './stress';

const buildDays = count => range(count).map(day => buildStillDay(day));
const metadata = {id: 'extra', source: 'watch', utcOffsetMin: 0};
const tenToHalfPast = {startMs: getTimeMs(0, 10), endMs: getTimeMs(0, 10.5)};

test.each([
  ['steps', {stepSamples: [{...metadata, ...tenToHalfPast, count: 10}]}, 6],
  [
    'a record of no steps',
    {stepSamples: [{...metadata, ...tenToHalfPast, count: 0}]},
    0,
  ],
  [
    'a nap',
    {sleepSamples: [{...metadata, ...tenToHalfPast, stage: 'asleep'}]},
    6,
  ],
  [
    'a workout and the hour after it',
    buildWorkout(0, {startHour: 10, durationMin: 30, bpm: null}),
    18,
  ],
])('%s removes its buckets', (_, records, bucketCount) => {
  const [day] = summarizeRecords(mergeRecords(buildStillDay(0), records));

  expect(day.stillHeartRates[0].bpms).toHaveLength(48 - bucketCount);
});

test.each([
  [13, null],
  [14, 50],
])('after %i days stress is %s', (dayCount, stress) => {
  expect(scoreLastDay(buildDays(dayCount)).stress).toBe(stress);
});

test.each([
  [23, null],
  [24, 50],
])('a day with %i buckets has stress %s', (bucketCount, stress) => {
  expect(
    scoreLastDay([...buildDays(14), buildStillDay(14, 70, bucketCount)]).stress,
  ).toBe(stress);
});

test('a date without a night has no buckets before 06:00', () => {
  const heartRateSamples = buildHeartRates(
    getTimeMs(0, 5),
    13,
    5 * MINUTE_MS,
    50,
  );

  const [day] = summarizeRecords({...buildStillDay(0), heartRateSamples});

  expect(day.stillHeartRates[0].bucketIndexes).toEqual([72]);
});

test('a day without step data has no stress', () => {
  expect(
    scoreLastDay([...buildDays(14), {...buildStillDay(14), stepSamples: []}])
      .stress,
  ).toBeNull();
});

test('the day is scored by its mean against the days’ means', () => {
  // The mean is 70.1 and the standard deviation is at its floor of 1.
  expect(scoreLastDay([...buildDays(14), buildStillDay(14, 71.5)]).stress).toBe(
    71,
  );
});

test('the bucket baseline pools every bucket of the window', () => {
  const bpms = [...Array(30).fill(60), ...Array(50).fill(75)];
  const expected = createBaseline(bpms, 1, DEVIATION_FLOORS.heartRate);

  const {baseline} = scoreLastDay([
    buildStillDay(0, 60, 30),
    buildStillDay(1, 75, 50),
  ]).stressHeartRate;

  expect(baseline.mean).toBeCloseTo(expected.mean);
  expect(baseline.standardDeviation).toBeCloseTo(expected.standardDeviation);
});

test('an interval shows before the day has enough buckets to count', () => {
  expect(
    scoreLastDay([...buildDays(14), buildStillDay(14, 71, 4)]).stressIntervals,
  ).toEqual([
    {
      startMs: getTimeMs(14, 9),
      endMs: getTimeMs(14, 9) + 20 * MINUTE_MS,
      level: 'raised',
    },
  ]);
});

test.each([
  [[65, 65, 65, 65], ['raised']],
  [[65, 65, 65], []],
  [[64, 64, 64, 64], []],
  [[79, 79, 79, 79], ['raised']],
  [[80, 80, 80, 80], ['high']],
  [[80, 80, 80, 65], ['raised']],
  [[65, 65, 40, 40, 65], ['raised']],
  [[65, 65, 40, 40, 40, 65, 65], []],
])('buckets %j give the intervals %j', (values, levels) => {
  // Against this baseline, a bucket's stress equals its heart rate.
  const intervals = findStressIntervals(
    0,
    {bpms: values, bucketIndexes: range(values.length)},
    {mean: 50, standardDeviation: 15},
  );

  expect(intervals.map(interval => interval.level)).toEqual(levels);
});
