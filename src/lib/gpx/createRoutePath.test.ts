import {createPositions} from '../../../test/createTestRoute';
import {createRoutePath} from './createRoutePath';

const createPoints = elevationsM =>
  createPositions([0, 0], [10, 0], [99, 0]).map((position, index) => ({
    ...position,
    elevationM: elevationsM[index],
  }));

test('the profile has equal spacing and bridges a missing elevation', () => {
  expect(
    createRoutePath(createPoints([100, null, 140])).elevationProfileM,
  ).toEqual([100, 110, 120, 130, 140]);
});

test('climb and profile are unknown without elevations', () => {
  expect(createRoutePath(createPoints([null, null, null]))).toMatchObject({
    elevationGainM: null,
    elevationProfileM: null,
  });
});
