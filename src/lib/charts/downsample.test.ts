import {downsamplePoints, findNearestPoint} from './downsample';

function createPoints(count, getY) {
  return Array.from({length: count}, (_, x) => ({x, y: getY(x)}));
}

test('at most two points remain for each column', () => {
  expect(
    downsamplePoints(createPoints(20_000, Math.sin), 300).length,
  ).toBeLessThanOrEqual(600);
});

test('a one-sample peak survives', () => {
  const points = createPoints(20_000, x => (x === 12_345 ? 190 : 120));

  expect(downsamplePoints(points, 300)).toContainEqual({x: 12_345, y: 190});
});

test('a gap wider than a column stays a gap', () => {
  const points = createPoints(1_000, x => (x >= 400 && x < 600 ? null : 1));

  expect(downsamplePoints(points, 20).some(point => point.y === null)).toBe(
    true,
  );
});

test.each([
  [-5, 0],
  [1.4, 1],
  [1.6, 2],
  [9, 2],
])('the point nearest to %d is at %d', (x, expectedX) => {
  expect(
    findNearestPoint(
      createPoints(3, () => 0),
      x,
    ).x,
  ).toBe(expectedX);
});
