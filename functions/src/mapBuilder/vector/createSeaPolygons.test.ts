import {drawOsmData} from '../../../../test/fixtures/mapRegions';
import {isInsideRing} from '../osm/areas';
import {createSeaPolygons} from './createSeaPolygons';

const createCoastline = (...coordinates) => [
  {natural: 'coastline'},
  ...coordinates.map(([lat, lon]) => ({lat, lon})),
];

function isSea(coastlines, [lat, lon]) {
  const polygons = createSeaPolygons(drawOsmData(coastlines), {
    west: 0,
    south: 0,
    east: 10,
    north: 10,
  });
  return (
    polygons.flat().filter(ring => isInsideRing({lat, lon}, ring)).length %
      2 ===
    1
  );
}

test('the sea lies to the right of a coastline that stops short of the bounds', () => {
  const coastlines = [
    createCoastline([5, 4], [5, 9]),
    createCoastline([5, 1], [5, 4]),
  ];
  expect(
    [
      [2, 5],
      [8, 5],
    ].map(point => isSea(coastlines, point)),
  ).toEqual([true, false]);
});

test('a strait lies between two coastlines', () => {
  const coastlines = [
    createCoastline([6, 0], [6, 10]),
    createCoastline([4, 10], [4, 0]),
  ];
  expect(
    [
      [2, 5],
      [5, 5],
      [8, 5],
    ].map(point => isSea(coastlines, point)),
  ).toEqual([false, true, false]);
});

test('the sea surrounds an island', () => {
  const coastlines = [createCoastline([4, 4], [4, 6], [6, 6], [6, 4], [4, 4])];
  expect(
    [
      [5, 5],
      [1, 1],
    ].map(point => isSea(coastlines, point)),
  ).toEqual([false, true]);
});

test('an inland region has no sea', () => {
  expect(isSea([], [5, 5])).toBe(false);
});
