import {listAreas} from './areas';
import {createOsmData} from './osmCollector';

const NODES = [
  [0, 0],
  [0, 9],
  [9, 9],
  [9, 0],
  [2, 2],
  [2, 4],
  [4, 4],
].map(([lat, lon], index) => ({
  type: 'node' as const,
  id: index + 1,
  lat,
  lon,
}));
const createWay = (id, refs, tags?) => ({type: 'way' as const, id, refs, tags});
const listWoods = elements => [
  ...listAreas(
    createOsmData([...NODES, ...elements]),
    tags => tags.natural === 'wood',
  ),
];

function createMultipolygon(rolesByWayId) {
  const members = Object.entries(rolesByWayId).map(([ref, role]) => ({
    type: 'way',
    ref: Number(ref),
    role,
  }));
  return {
    type: 'relation',
    id: 1,
    members,
    tags: {type: 'multipolygon', natural: 'wood'},
  };
}

test('an open way is no area', () => {
  expect(listWoods([createWay(1, [1, 2, 3, 4], {natural: 'wood'})])).toEqual(
    [],
  );
});

test('joins the parts of a ring whatever their direction', () => {
  const [{polygons}] = listWoods([
    createWay(1, [1, 2, 3]),
    createWay(2, [1, 4, 3]),
    createMultipolygon({1: 'outer', 2: 'outer'}),
  ]);
  expect(polygons.map(rings => rings.map(ring => ring.length))).toEqual([[5]]);
});

test('an inner ring becomes a hole of the ring around it', () => {
  const [{polygons}] = listWoods([
    createWay(1, [1, 2, 3, 4, 1]),
    createWay(2, [5, 6, 7, 5]),
    createMultipolygon({1: 'outer', 2: 'inner'}),
  ]);
  expect(polygons.map(rings => rings.map(ring => ring.length))).toEqual([
    [5, 4],
  ]);
});

test('closes a ring whose first node the extract lacks', () => {
  const [
    {
      polygons: [[ring]],
    },
  ] = listWoods([createWay(1, [99, 1, 2, 3, 99], {natural: 'wood'})]);
  expect(ring).toEqual([
    {lat: 0, lon: 0},
    {lat: 0, lon: 9},
    {lat: 9, lon: 9},
    {lat: 0, lon: 0},
  ]);
});
