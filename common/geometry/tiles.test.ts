import fc from 'fast-check';
import {containsPosition, padBounds} from './boundsOperations';
import {getAncestorTile, getTileAt, getTileBounds, listTiles} from './tiles';

const positionArbitrary = fc.record({
  lat: fc.double({min: -85, max: 85, noNaN: true}),
  lon: fc.double({min: -180, max: 180, noNaN: true}),
});

test('finds the tile of a known position', () => {
  expect(getTileAt({lat: 52.5163, lon: 13.3777}, 10)).toEqual({
    zoom: 10,
    x: 550,
    y: 335,
  });
});

test('a position lies within the bounds of its tile', () => {
  fc.assert(
    fc.property(
      positionArbitrary,
      fc.integer({min: 0, max: 16}),
      (position, zoom) =>
        containsPosition(
          padBounds(getTileBounds(getTileAt(position, zoom)), 0.001),
          position,
        ),
    ),
    {seed: 1},
  );
});

test('the poles and the antimeridian fall in edge tiles', () => {
  expect(getTileAt({lat: -90, lon: 180}, 3)).toEqual({zoom: 3, x: 7, y: 7});
});

test('lists tiles in row order', () => {
  const tiles = listTiles({west: -1, south: -1, east: 1, north: 1}, 1);
  expect(tiles.map(({x, y}) => [x, y])).toEqual([
    [0, 0],
    [1, 0],
    [0, 1],
    [1, 1],
  ]);
});

test('an ancestor covers the same position', () => {
  const position = {lat: 49.4, lon: 8.7};
  expect(getAncestorTile(getTileAt(position, 14), 9)).toEqual(
    getTileAt(position, 9),
  );
});
