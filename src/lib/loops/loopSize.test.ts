import {METERS_PER_MILE} from '../format/units';
import {
  DURATION_STEPS_MIN,
  getTargetDistanceM,
  getUsualLoopSize,
  listDistanceStepsM,
  switchDimension,
} from './loopSize';

test('the steps span 1 to 100 km and 10 to 600 minutes', () => {
  const stepsM = listDistanceStepsM(1000);

  expect([
    stepsM[0],
    stepsM.at(-1),
    DURATION_STEPS_MIN[0],
    DURATION_STEPS_MIN.at(-1),
  ]).toEqual([1000, 100_000, 10, 600]);
});

test('no step in miles exceeds 100 km', () => {
  expect(listDistanceStepsM(METERS_PER_MILE).at(-1)).toBe(60 * METERS_PER_MILE);
});

test.each([
  [45, 3.123, 8400],
  [10, 1, 1000],
  [600, 8, 100_000],
  [45, null, null],
])(
  '%d minutes at %s m/s request %s m',
  (value, speedMps, expectedDistanceM) => {
    expect(getTargetDistanceM({dimension: 'duration', value}, speedMps)).toBe(
      expectedDistanceM,
    );
  },
);

test('the usual size is the step nearest the usual distance', () => {
  expect(getUsualLoopSize('run', 7340, 1000)).toEqual({
    dimension: 'distance',
    value: 7500,
  });
});

test('switching to minutes keeps the size', () => {
  expect(
    switchDimension({dimension: 'distance', value: 9000}, 10 / 3, 1000),
  ).toEqual({dimension: 'duration', value: 45});
});
