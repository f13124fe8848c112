import {
  createPositions,
  createTestPath,
  createTestPoi,
} from '../../../test/createTestRoute';
import {reversePath} from './reversePath';

const UPHILL_PATH = createTestPath(
  createPositions([0, 0], [1000, 0], [1000, 500]),
  {
    distanceM: 1500,
    elevationGainM: 120,
    elevationProfileM: [100, 220, 200],
    maneuvers: [
      {type: 'left', distanceFromStartM: 1000, streetName: 'Hill Road'},
    ],
    pois: [
      {...createTestPoi({id: 'first'}), distanceFromStartM: 100},
      {...createTestPoi({id: 'second'}), distanceFromStartM: 1200},
    ],
  },
);

test('the gain of a reversed path is the loss of the original', () => {
  expect(reversePath(UPHILL_PATH)).toMatchObject({
    elevationGainM: 20,
    elevationProfileM: [200, 220, 100],
  });
});

test('a left turn becomes a right turn without the old street name', () => {
  expect(reversePath(UPHILL_PATH).maneuvers).toEqual([
    {
      type: 'right',
      distanceFromStartM: expect.closeTo(500, -1),
      streetName: null,
    },
  ]);
});

test('places come in the new order, at their new distances', () => {
  expect(reversePath(UPHILL_PATH).pois).toMatchObject([
    {id: 'second', distanceFromStartM: 300},
    {id: 'first', distanceFromStartM: 1400},
  ]);
});
