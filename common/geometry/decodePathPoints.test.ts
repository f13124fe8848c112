import {createPositions, createTestPath} from '../../test/createTestRoute';
import {decodePathPoints} from './decodePathPoints';

const POSITIONS = createPositions([0, 0], [250, 0], [1000, 0]);

test('each point takes its elevation from the profile', () => {
  const points = decodePathPoints(
    createTestPath(POSITIONS, {elevationProfileM: [100, 200, 150]}),
  );

  expect(points.map(point => Math.round(point.elevationM))).toEqual([
    100, 150, 150,
  ]);
});

test('a path without a profile has no elevations', () => {
  expect(
    decodePathPoints(createTestPath(POSITIONS)).map(point => point.elevationM),
  ).toEqual([null, null, null]);
});
