import {getDistanceM} from '../../common/geometry/distance';
import {getTileAt} from '../../common/geometry/tiles';
import {MAX_QUERY_LENGTH, POI_TILE_ZOOM} from '../../common/schemas/pois';
import {createEmulatorClient} from '../../dev/createEmulatorClient';
import {FUNCTIONS_URL} from '../../dev/serverAddresses';
import {SYNTHETIC_REGION_CENTER} from '../../dev/syntheticRegion/center';
import {FakeConnectivity} from '../fakes/fakeSystem';
import {
  decodeTerrainElevationsM,
  listVectorProperties,
} from '../fixtures/mapRegions';

const client = createEmulatorClient(new FakeConnectivity());
const biasPosition = SYNTHETIC_REGION_CENTER;
const tile = getTileAt(SYNTHETIC_REGION_CENTER, 12);
const seaTile = getTileAt({lat: 30, lon: -40}, 12);

test('searchPois forgives accents and a typo', async () => {
  const {pois} = await client.invoke('searchPois', {
    query: 'theatre royl',
    biasPosition,
  });
  expect(pois[0]).toMatchObject({
    name: 'Théâtre Royal',
    category: 'landmark',
    locality: 'Alderwick',
    isNotable: true,
  });
});

test('searchPois lists the nearest match first', async () => {
  const {pois} = await client.invoke('searchPois', {
    query: 'terrace',
    biasPosition,
  });
  const distancesM = pois.map(poi => getDistanceM(biasPosition, poi.position));
  expect(distancesM.length).toBeGreaterThan(1);
  expect(distancesM).toEqual(
    distancesM.toSorted((first, second) => first - second),
  );
});

test('listPois returns only the requested categories', async () => {
  const {pois} = await client.invoke('listPois', {
    tile: getTileAt(biasPosition, POI_TILE_ZOOM),
    categories: ['drinkingWater', 'viewpoint'],
  });
  expect(new Set(pois.map(poi => poi.category))).toEqual(
    new Set(['drinkingWater', 'viewpoint']),
  );
});

test('getMapTile serves streets', async () => {
  const {dataBase64} = await client.invoke('getMapTile', {
    tile,
    layer: 'vector',
  });
  expect(listVectorProperties(dataBase64, 'road')).toContainEqual({
    class: 'street',
  });
});

test('getMapTile serves terrain down to the level of the river', async () => {
  const {dataBase64} = await client.invoke('getMapTile', {
    tile,
    layer: 'terrain',
  });
  expect(Math.min(...decodeTerrainElevationsM(dataBase64))).toBe(96);
});

test.each([
  ['getMapTile', {tile: seaTile, layer: 'vector'}],
  ['listPois', {tile: seaTile, categories: ['park']}],
])('%s reports a tile at sea as out of range', async (name, request) => {
  await expect(client.invoke(name, request)).rejects.toMatchObject({
    code: 'outOfRange',
  });
});

// The app's client refuses these before sending, so they are posted directly.
test.each([
  [
    'searchPois',
    'an unknown field',
    {query: 'mill', biasPosition, heartRate: 60},
  ],
  [
    'searchPois',
    'a long query',
    {query: 'a'.repeat(MAX_QUERY_LENGTH + 1), biasPosition},
  ],
  ['searchPois', 'NaN', {query: 'mill', biasPosition: {lat: NaN, lon: 0}}],
  [
    'listPois',
    'a tile of the whole world',
    {tile: {zoom: 0, x: 0, y: 0}, categories: ['park']},
  ],
  [
    'getMapTile',
    'a column beyond the map',
    {tile: {...tile, x: 2 ** 12}, layer: 'vector'},
  ],
  [
    'getMapTile',
    'terrain beyond its maximum zoom',
    {tile: getTileAt(biasPosition, 13), layer: 'terrain'},
  ],
])('%s refuses %s', async (name, _, data) => {
  const response = await fetch(`${FUNCTIONS_URL}/${name}`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({data}),
  });
  expect(await response.json()).toMatchObject({
    error: {status: 'INVALID_ARGUMENT'},
  });
});
