import {createPositions} from '../../../test/createTestRoute';
import {addGpsError, simulateFixes} from '../../../test/simulateFixes';
import {detectManeuvers} from './detectManeuvers';

const getTypes = positions =>
  detectManeuvers(positions).map(maneuver => maneuver.type);

test.each([
  ['left', [200, 200]],
  ['right', [200, -200]],
  ['slightLeft', [400, 200]],
  ['sharpRight', [0, -150]],
  ['uTurn', [0, 0]],
])('detects %s', (expectedType, end) => {
  expect(getTypes(createPositions([0, 0], [200, 0], end))).toEqual([
    expectedType,
  ]);
});

test('a densely sampled corner is one turn, at the corner', () => {
  const positions = simulateFixes(
    createPositions([0, 0], [200, 0], [200, 200]),
    1,
  );
  expect(detectManeuvers(positions)).toEqual([
    {
      type: 'left',
      distanceFromStartM: expect.closeTo(200, -1),
      streetName: null,
    },
  ]);
});

test('a wide bend has no turn', () => {
  const offsets = Array.from({length: 100}, (_, index) => [
    200 * Math.cos(index / 30),
    200 * Math.sin(index / 30),
  ]);
  expect(getTypes(createPositions(...offsets))).toEqual([]);
});

test('GPS jitter on a straight line has no turn', () => {
  expect(
    getTypes(
      addGpsError(simulateFixes(createPositions([0, 0], [2000, 0])), {
        biasM: 0,
        noiseM: 1.5,
        seed: 1,
      }),
    ),
  ).toEqual([]);
});
