import {getTileAt} from '../../../common/geometry/tiles';
import {createPositions, createRectangle} from '../../../test/createTestRoute';
import {getFlyoverCoverage, MAX_DETAIL_TILE_COUNT} from './getFlyoverCoverage';

test('different tracks with one bounding box need the same tiles', () => {
  expect(getFlyoverCoverage(createPositions([0, 0], [9000, 7000]))).toEqual(
    getFlyoverCoverage(createRectangle(9000, 7000)),
  );
});

test('a 10 km run has the highest zoom', () => {
  expect(
    getFlyoverCoverage(createPositions([0, 0], [7070, 7070]))?.detail[0].zoom,
  ).toBe(12);
});

test.each([100, 5000, 40_000, 200_000])(
  'covers a track %d m across with a limited number of tiles',
  sizeM => {
    const positions = createRectangle(sizeM, sizeM);
    const {detail} = getFlyoverCoverage(positions)!;
    expect(detail.length).toBeLessThanOrEqual(MAX_DETAIL_TILE_COUNT);
    expect(detail).toEqual(
      expect.arrayContaining(
        positions.map(position => getTileAt(position, detail[0].zoom)),
      ),
    );
  },
);

test('has no coverage for a track across a continent', () => {
  expect(
    getFlyoverCoverage(createPositions([0, 0], [2_000_000, 1_000_000])),
  ).toBeNull();
});
