import fc from 'fast-check';
import {
  buildNight,
  buildNights,
} from '../../../test/fixtures/healthRecordBuilders';
import {scoreLastDay} from '../../../test/scoreRecords';
import {createBaseline} from './baseline';
import {DEVIATION_FLOORS} from './constants';
import {
  explainRecommendation,
  getRecommendationInputs,
} from './explainRecommendation';
import {getRecommendation} from './recommendation';
import {getRecovery} from './recovery';

const between = (min, max) =>
  fc.integer({min: min * 10, max: max * 10}).map(value => value / 10);
const series = (min, max) =>
  fc.array(between(min, max), {minLength: 13, maxLength: 59});

const dayArbitrary = fc.record({
  earlierHrvs: series(45, 75),
  earlierRestingHeartRates: series(49, 55),
  earlierRollingEfforts: series(200, 500),
  hrv: between(20, 110),
  restingHeartRate: between(44, 66),
  rollingEffort: between(0, 900),
  asleepMin: fc.integer({min: 280, max: 560}),
  needMin: fc.integer({min: 400, max: 520}),
  previousDayStress: fc.integer({min: 30, max: 100}),
});

/** Scores the day from its raw series, so that a changed value also changes its baseline. */
function buildMetrics(day) {
  const compare = (value, earlier, floor) => ({
    value,
    baseline: createBaseline([...earlier, value], 14, floor),
  });
  const hrv = compare(day.hrv, day.earlierHrvs, DEVIATION_FLOORS.hrv);
  const restingHeartRate = compare(
    day.restingHeartRate,
    day.earlierRestingHeartRates,
    DEVIATION_FLOORS.heartRate,
  );
  return {
    hrv,
    restingHeartRate,
    recovery: day.recovery ?? getRecovery(hrv, restingHeartRate),
    rollingEffort: compare(
      day.rollingEffort,
      day.earlierRollingEfforts,
      DEVIATION_FLOORS.effort,
    ),
    previousDayStress: day.previousDayStress,
    night: {asleepMin: day.asleepMin},
    sleepNeed: {needMin: day.needMin},
  };
}

function recommendWith(day, requirements) {
  const changes = Object.fromEntries(
    requirements.map(({input, requiredValue}) => [input, requiredValue]),
  );
  return getRecommendation(
    getRecommendationInputs(buildMetrics({...day, ...changes})),
  );
}

test('meeting the requirements gives the alternative, which differs', () => {
  fc.assert(
    fc.property(dayArbitrary, day => {
      const {recommendation, alternative, requirements} = explainRecommendation(
        buildMetrics(day),
      );

      expect(recommendWith(day, requirements)).toBe(alternative);
      expect(alternative).not.toBe(recommendation);
    }),
    {seed: 1, numRuns: 500},
  );
});

test('missing the first requirement by one leaves the recommendation', () => {
  fc.assert(
    fc.property(dayArbitrary, day => {
      const {
        recommendation,
        requirements: [first, ...others],
      } = explainRecommendation(buildMetrics(day));
      const requiredValue =
        first.requiredValue + (first.bound === 'atLeast' ? -1 : 1);
      fc.pre(requiredValue !== first.actualValue);

      expect(recommendWith(day, [{...first, requiredValue}, ...others])).toBe(
        recommendation,
      );
    }),
    {seed: 2, numRuns: 500},
  );
});

test('the HRV that Hard needed gives Hard when the records are scored again', () => {
  const scoreWith = hrvMs =>
    scoreLastDay([buildNights(0, 20), buildNight(20, {hrvMs})]);
  const {rule, requirements} = explainRecommendation(scoreWith(58));

  expect([rule, requirements]).toEqual([
    'moderateRecovery',
    [{input: 'hrv', bound: 'atLeast', requiredValue: 64, actualValue: 58}],
  ]);
  expect(scoreWith(64).trainingRecommendation).toBe('hard');
});

test('short sleep without recovery has no alternative', () => {
  const day = scoreLastDay([
    buildNights(0, 20, {hrvMs: null}),
    buildNight(20, {hrvMs: null, asleepMin: 300}),
  ]);

  expect(explainRecommendation(day)).toMatchObject({
    rule: 'shortSleep',
    alternative: null,
    requirements: [{requiredValue: 336}],
  });
});

test('a day without a recommendation has no explanation', () => {
  expect(explainRecommendation(scoreLastDay([buildNights(0, 3)]))).toBeNull();
});
