import {
  getRecommendation,
  getTrainingCapacity,
  prescribeWorkout,
} from './recommendation';

const USUAL = {
  recovery: 70,
  asleepMin: 500,
  needMin: 500,
  rollingEffort: null,
  previousDayStress: null,
};
const withEffort = value => ({
  rollingEffort: {value, baseline: {mean: 400, standardDeviation: 100}},
});

test.each([
  [{recovery: 32}, 'rest'],
  [{recovery: 33}, 'easy'],
  [{recovery: 66}, 'easy'],
  [{recovery: 67}, 'hard'],
  [{asleepMin: 349}, 'rest'],
  [{asleepMin: 350}, 'hard'],
  [withEffort(500), 'hard'],
  [withEffort(501), 'easy'],
  [{previousDayStress: 79}, 'hard'],
  [{previousDayStress: 80}, 'easy'],
  [{recovery: null}, null],
  [{recovery: null, asleepMin: 349}, 'rest'],
  [{asleepMin: 200, needMin: null}, 'hard'],
])('%j gives the recommendation %s', (changes, recommendation) => {
  expect(getRecommendation({...USUAL, ...changes})).toBe(recommendation);
});

test.each([
  [{}, 0, 70],
  [{}, 40, 50],
  [withEffort(500), 0, 55],
  [withEffort(100), 0, 70],
  [{asleepMin: 400}, 0, 60],
  [{asleepMin: 600}, 0, 70],
  [{recovery: 90, previousDayStress: 80}, 0, 66],
  [{recovery: 90, asleepMin: 300}, 0, 32],
  [{recovery: 10}, 90, 0],
  [{recovery: null}, 0, null],
])('%j with strain %i gives the capacity %s', (changes, strain, capacity) => {
  expect(getTrainingCapacity({...USUAL, ...changes}, strain)).toBe(capacity);
});

test.each([
  [40, {sport: 'run', durationMin: 55, zone: 2}],
  [100, {sport: 'run', durationMin: 75, zone: 4}],
  [20, null],
])('recovery %i prescribes %j', (recovery, workout) => {
  expect(
    prescribeWorkout(
      {...USUAL, recovery},
      {sport: 'run', medianDurationMin: 60},
    ),
  ).toEqual(workout);
});
