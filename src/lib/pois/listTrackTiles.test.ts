import {getBounds} from '../../../common/geometry/bounds';
import {listTrackTiles} from './listTrackTiles';

const countTiles = (...positions) =>
  listTrackTiles({positions, bounds: getBounds(positions)}).length;

test('a diagonal track gives every tile of its bounds', () => {
  expect(countTiles({lat: 49.3, lon: 8.4}, {lat: 49.5, lon: 8.5})).toBe(4);
});

test('a track that jumps between continents gives only the tiles at its positions', () => {
  expect(countTiles({lat: 49.4, lon: 8.7}, {lat: 40.7, lon: -74})).toBe(2);
});
