import {isFlyoverFree} from './flyoverAccess';

it.each([
  ['2026-05-10', true],
  ['2026-05-03', true],
  ['2026-05-02', false],
])('isFlyoverFree(%s) on 2026-05-10 is %s', (workoutDate, expected) => {
  expect(isFlyoverFree(workoutDate, '2026-05-10')).toBe(expected);
});
