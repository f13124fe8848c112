import {
  createPositions,
  createRectangle,
  createTestPath,
  createTestTrack,
} from '../../../test/createTestRoute';
import {measureCandidates} from './measureCandidates';

function measureOverlap(positions, trackLines) {
  const tracks = trackLines.map(line => createTestTrack(line));
  return measureCandidates(
    [{id: 'a', path: createTestPath(positions)}],
    tracks,
  )[0].overlapRatio;
}

test('a loop overlaps its own track entirely, in either direction', () => {
  const loop = createRectangle(1500, 1000);

  expect(measureOverlap(loop, [[...loop].reverse()])).toBe(1);
});

test('overlap is a share of length, not of points', () => {
  const track = createPositions([0, 0], [1500, 0]);

  expect(measureOverlap(createRectangle(1500, 1000), [track])).toBeCloseTo(
    0.3,
    1,
  );
});

test.each([0, 15, 30, 45, 60, 90])(
  'a track 10 m to the side of a line at %d° matches it',
  angleDeg => {
    const [east, north] = [
      Math.cos((angleDeg * Math.PI) / 180),
      Math.sin((angleDeg * Math.PI) / 180),
    ];
    const createLine = offsetM =>
      createPositions(
        [-north * offsetM, east * offsetM],
        [2000 * east - north * offsetM, 2000 * north + east * offsetM],
      );

    expect(measureOverlap(createLine(0), [createLine(10)])).toBeGreaterThan(
      0.9,
    );
  },
);

test('a parallel street 45 m away does not match', () => {
  expect(
    measureOverlap(createPositions([0, 0], [2000, 0]), [
      createPositions([0, 45], [2000, 45]),
    ]),
  ).toBe(0);
});

test('a track that crosses the whole area without a point inside it counts', () => {
  expect(
    measureOverlap(createPositions([0, 0], [1000, 0]), [
      createPositions([-5000, 0], [5000, 0]),
    ]),
  ).toBe(1);
});

test('without a history nothing overlaps', () => {
  expect(measureOverlap(createRectangle(1500, 1000), [])).toBe(0);
});

test('a 100 km loop is measured on coarser cells', () => {
  const loop = createRectangle(49_000, 49_000);

  expect(measureOverlap(loop, [loop.slice(0, 3)])).toBeCloseTo(0.5, 2);
});
