import range from 'lodash/range';
import {
  buildNight,
  buildNights,
  getTimeMs,
} from '../../../test/fixtures/healthRecordBuilders';
import {scoreLastDay} from '../../../test/scoreRecords';

const usualNights = buildNights(0, 20);
const HIGH_RECOVERY = {hrvMs: 80, asleepMin: 500};

test.each([
  [13, null],
  [14, 100],
])('after %i nights the score is %s', (nightCount, sleepScore) => {
  expect(scoreLastDay([buildNights(0, nightCount)]).sleepScore).toBe(
    sleepScore,
  );
});

test.each([
  ['three quarters of the need', {asleepMin: 360, wakeHour: 6}, 75],
  ['more than the need', {asleepMin: 540, wakeHour: 7.5}, 100],
  ['efficiency 4 points down', {awakeMin: 20}, 94],
  ['efficiency 20 points down', {awakeMin: 120}, 85],
  ['a midpoint 30 minutes late', {wakeHour: 7.5}, 100],
  ['a midpoint 78 minutes early', {wakeHour: 5.7}, 94],
  ['a midpoint 150 minutes late', {wakeHour: 9.5}, 85],
])('%s, %o, scores %i', (_, night, sleepScore) => {
  expect(scoreLastDay([usualNights, buildNight(20, night)]).sleepScore).toBe(
    sleepScore,
  );
});

test('a night is scored without HRV', () => {
  expect(scoreLastDay([buildNights(0, 14, {hrvMs: null})]).sleepScore).toBe(
    100,
  );
});

test('a new device learns its own sleep baseline', () => {
  expect(
    scoreLastDay([usualNights, buildNight(20, {source: 'ring'})]),
  ).toMatchObject({sleepScore: null, sleepNightCount: 1});
});

test('with two qualifying nights the need is the median of all, and there is no balance', () => {
  expect(
    scoreLastDay([usualNights, buildNights(20, 2, HIGH_RECOVERY)]),
  ).toMatchObject({
    sleepNeed: {needMin: 480, isLearned: false},
    sleepBalanceMin: null,
  });
});

test('with three qualifying nights the need is their median, and the balance sums 14 days', () => {
  expect(
    scoreLastDay([usualNights, buildNights(20, 3, HIGH_RECOVERY)]),
  ).toMatchObject({
    sleepNeed: {needMin: 500, isLearned: true},
    sleepBalanceMin: 11 * -20,
  });
});

describe('bedtime', () => {
  const buildWeeks = dayCount =>
    range(dayCount).map(day =>
      buildNight(day, {wakeHour: day % 7 >= 5 ? 9 : 7, awakeMin: 30}),
    );

  test.each([
    ['Thursday', 17, 22.5],
    ['Friday', 18, 24.5],
    ['Sunday', 20, 22.5],
  ])('on %s follows the next morning’s kind of day', (_, day, hour) => {
    expect(scoreLastDay(buildWeeks(day + 1)).bedtimeMs).toBe(
      getTimeMs(day, hour),
    );
  });

  test('is an hour earlier when the clock goes forward in the night', () => {
    const getUtcOffsetMin = timeMs => (timeMs >= getTimeMs(18, 1) ? 60 : 0);

    expect(scoreLastDay(buildWeeks(18), {getUtcOffsetMin}).bedtimeMs).toBe(
      getTimeMs(17, 21.5),
    );
  });
});
