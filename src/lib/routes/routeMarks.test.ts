import {createPositions, createRectangle} from '../../../test/createTestRoute';
import {getRouteMarks} from './routeMarks';

test.each([
  [300, []],
  [5000, [1, 2, 3, 4]],
  [42_000, [5, 10, 15, 20, 25, 30, 35, 40]],
])('a %d m route is marked at %j km', (lengthM, expectedUnitCounts) => {
  const {distanceMarks} = getRouteMarks(
    createPositions([0, 0], [lengthM, 0]),
    1000,
  );

  expect(distanceMarks.map(mark => mark.unitCount)).toEqual(expectedUnitCounts);
});

test('arrows point along the route', () => {
  const {arrows} = getRouteMarks(createRectangle(1000, 1000), 1000);

  expect(arrows.map(arrow => Math.round(arrow.bearingDeg))).toEqual([
    90, 0, 270, 180,
  ]);
});

test('an empty line has no marks', () => {
  expect(getRouteMarks([], 1000)).toEqual({distanceMarks: [], arrows: []});
});
