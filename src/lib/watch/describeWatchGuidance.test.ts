import range from 'lodash/range';
import {createPositions} from '../../../test/createTestRoute';
import {simplifyWatchRoute} from './describeWatchGuidance';

test('a winding 100 km route leaves room in a 64 KB message', () => {
  const positions = createPositions(
    ...range(20_000).map(index => [
      index * 5,
      60 * Math.sin(index / 20) + 400 * Math.sin(index / 170),
    ]),
  );
  const simplified = simplifyWatchRoute(positions);

  expect(JSON.stringify(simplified).length).toBeLessThan(48_000);
  expect(simplified.at(-1).lon).toBeCloseTo(positions.at(-1).lon, 4);
});
