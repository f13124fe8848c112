import {
  createPositions,
  createTestPoi,
  createTestTrack,
  TEST_ORIGIN,
} from '../../../test/createTestRoute';
import {orderSearchResults} from './orderSearchResults';
import {findNearbyPois, findPoiVisits} from './poiVisits';

const OUT_AND_BACK = createPositions([0, 0], [2000, 0], [0, 0]);

function createPoiAt(id, eastM, northM, name = id) {
  return createTestPoi({
    id,
    name,
    position: createPositions([eastM, northM])[0],
  });
}

test('a place between two track points is visited from 55 m and not from 70 m', async () => {
  const visits = await findPoiVisits(
    [createTestTrack(OUT_AND_BACK)],
    [createPoiAt('near', 1000, 55), createPoiAt('far', 1000, 70)],
  );

  expect(visits.map(({poi}) => poi.id)).toEqual(['near']);
});

test('each workout counts once, and the earliest is the first visit', async () => {
  const tracks = ['2027-01-05', '2026-03-01', '2026-08-01'].map(date =>
    createTestTrack(OUT_AND_BACK, {date}),
  );

  expect(
    await findPoiVisits(tracks, [createPoiAt('a', 1000, 0)]),
  ).toMatchObject([{visitCount: 3, firstVisitDate: '2026-03-01'}]);
});

test('a region without places has no visits', async () => {
  expect(await findPoiVisits([createTestTrack(OUT_AND_BACK)], [])).toEqual([]);
});

test('nearby places are within 10 km, nearest first', () => {
  const pois = [
    createPoiAt('9 km', 9000, 0),
    createPoiAt('11 km', 0, 11_000),
    createPoiAt('1 km', -1000, 0),
  ];

  expect(findNearbyPois(pois, TEST_ORIGIN).map(({poi}) => poi.id)).toEqual([
    '1 km',
    '9 km',
  ]);
});

test('search results keep the order of their names, with namesakes nearest first', () => {
  const pois = [
    createPoiAt('far mill', 3000, 0, 'Mill'),
    createPoiAt('lane', 10, 0, 'Mill Lane'),
    createPoiAt('near mill', 500, 0, 'Mill'),
  ];

  expect(orderSearchResults(pois, TEST_ORIGIN).map(({id}) => id)).toEqual([
    'near mill',
    'far mill',
    'lane',
  ]);
});
