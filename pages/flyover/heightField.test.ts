import {createHeightField} from './heightField';

const createTile = (zoom, x, y, getElevationM) => ({
  tile: {zoom, x, y},
  elevationsM: new Float32Array(256 * 256).map((_, index) =>
    getElevationM(index % 256),
  ),
});
const HORIZON = [createTile(0, 0, 0, () => 100)];
const DETAIL = [createTile(2, 1, 1, () => 300), createTile(2, 2, 2, () => 500)];

test('interpolates across the border of two tiles', () => {
  const heightField = createHeightField(
    [
      createTile(1, 0, 0, column => column),
      createTile(1, 1, 0, column => 256 + column),
    ],
    [],
  );
  expect(heightField(0.5, 0.25)).toBeCloseTo(255.5);
});

test('prefers detailed terrain', () => {
  expect(createHeightField(DETAIL, HORIZON)(0.375, 0.375)).toBe(300);
});

test('takes a missing detail tile from the horizon', () => {
  expect(createHeightField(DETAIL, HORIZON)(0.625, 0.375)).toBe(100);
});

test('has no step at the edge of the detailed terrain', () => {
  const heightField = createHeightField(DETAIL, HORIZON);
  expect(heightField(0.25001, 0.375)).toBeCloseTo(heightField(0.24999, 0.375));
});

test('is flat without tiles', () => {
  expect(createHeightField([], [])(0.3, 0.7)).toBe(0);
});
