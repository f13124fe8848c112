import {createWorkoutSummary} from '../../../test/fixtures/workoutRecords';
import {addDays} from '../time/localDate';
import {getEffortBudget, predictRoute} from './routePrediction';
import {applyManualSpeed, getSportBaseline} from './sportBaseline';

const TODAY = '2027-01-12';
const FLAT_5_KM = {distanceM: 5000, elevationGainM: 0};

/** Newest first; each is a flat 5 km run of 30 minutes and an effort of 60. */
function createWorkouts(workoutCount, overrides = {}, firstDaysAgo = 1) {
  return Array.from({length: workoutCount}, (_, index) =>
    createWorkoutSummary({
      date: addDays(TODAY, -firstDaysAgo - index),
      effort: 60,
      ...overrides,
    }),
  );
}

function predictRun(workouts, extent, effortBudget = null) {
  return predictRoute(
    'run',
    extent,
    getSportBaseline(workouts, 'run', TODAY),
    effortBudget,
  );
}

function getBudget(workouts, trainingRecommendation, trainingCapacity) {
  return getEffortBudget(workouts, {
    date: TODAY,
    trainingRecommendation,
    trainingCapacity,
  });
}

test('nine runs give no prediction', () => {
  expect(predictRun(createWorkouts(9), FLAT_5_KM, 100)).toEqual({
    durationS: null,
    effort: null,
    isWithinCapacity: null,
  });
});

test('the usual route takes the usual time and effort', () => {
  expect(predictRun(createWorkouts(10), FLAT_5_KM)).toMatchObject({
    durationS: 1800,
    effort: 60,
  });
});

test('100 m of gain costs as much as 600 m of flat running', () => {
  expect(
    predictRun(createWorkouts(10), {distanceM: 4400, elevationGainM: 100}),
  ).toMatchObject({durationS: 1800, effort: 60});
});

test('a history of hilly runs is not charged for its hills twice', () => {
  const hillyExtent = {distanceM: 5000, elevationGainM: 200};

  expect(
    predictRun(createWorkouts(10, hillyExtent), hillyExtent).durationS,
  ).toBeCloseTo(1800);
});

test('runs without heart rate give a time and no effort', () => {
  expect(
    predictRun(createWorkouts(10, {effort: null}), FLAT_5_KM),
  ).toMatchObject({durationS: 1800, effort: null});
});

test('runs older than the window are ignored once it holds ten', () => {
  const workouts = [
    ...createWorkouts(10),
    ...createWorkouts(30, {movingDurationS: 3000}, 70),
  ];

  expect(predictRun(workouts, FLAT_5_KM).durationS).toBe(1800);
});

test.each([
  [9, 2],
  [10, 5000 / 1800],
])(
  'with %d runs and a manual speed of 2 m/s the speed is %d',
  (workoutCount, expectedSpeedMps) => {
    expect(
      applyManualSpeed(
        getSportBaseline(createWorkouts(workoutCount), 'run', TODAY),
        2,
      ).flatSpeedMps,
    ).toBe(expectedSpeedMps);
  },
);

test.each([
  ['hard', 90, 75],
  ['easy', 40, 54],
  ['rest', 25, 15],
])(
  'a %s day with a capacity of %d allows an effort of %d',
  (recommendation, capacity, expectedBudget) => {
    expect(getBudget(createWorkouts(10), recommendation, capacity)).toBeCloseTo(
      expectedBudget,
    );
  },
);

test('frequent light walks do not lower the budget', () => {
  const workouts = [
    ...createWorkouts(25, {sport: 'walk', effort: 10}),
    ...createWorkouts(10, {}, 30),
  ];

  expect(getBudget(workouts, 'easy', 50)).toBe(60);
});

test('a day without a capacity has no budget', () => {
  expect(getBudget(createWorkouts(10), null, null)).toBeNull();
});

test.each([
  [0, true],
  [150, false],
])(
  'with %d m of gain, the usual distance within the usual budget is %s',
  (elevationGainM, isExpectedToFit) => {
    expect(
      predictRun(createWorkouts(10), {distanceM: 5000, elevationGainM}, 60)
        .isWithinCapacity,
    ).toBe(isExpectedToFit);
  },
);
