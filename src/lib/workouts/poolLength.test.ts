import {formatPoolLength} from './poolLength';

test.each([
  [25, '25', 'm'],
  [22.86, '25', 'yd'],
  [33.33, '33.3', 'm'],
])('a pool of %d m is shown as %s %s', (poolLengthM, value, unit) => {
  expect(formatPoolLength(poolLengthM)).toEqual([{value, unit}]);
});
