import {createTestPoi} from '../../../test/createTestRoute';
import {createTestServices} from '../../../test/createTestServices';
import {ApiError} from '../../api/apiError';
import {openDatabases} from '../../db/openDatabases';
import {loadPois, POI_TILE_MAX_AGE_MS} from './loadPois';

const TILE = {zoom: 9, x: 268, y: 174};
const CASTLE = createTestPoi();

let invoke;
let dependencies;

beforeEach(async () => {
  invoke = jest.fn(async () => ({
    pois: [CASTLE, createTestPoi({id: 'n2', isNotable: false})],
  }));
  const services = await createTestServices({functionsClient: {invoke}});
  dependencies = {services, databases: await openDatabases(services.sqlDriver)};
});

test('the notable layer omits other places', async () => {
  expect(await loadPois(dependencies, 'notable', [TILE])).toEqual([CASTLE]);
});

test('tiles are requested once each, in row order', async () => {
  const southTile = {...TILE, y: 175};
  await loadPois(dependencies, 'notable', [southTile, TILE, southTile]);
  await loadPois(dependencies, 'notable', [TILE]);

  expect(invoke.mock.calls.map(([, request]) => request.tile)).toEqual([
    TILE,
    southTile,
  ]);
});

test('an expired tile is requested again', async () => {
  await loadPois(dependencies, 'notable', [TILE]);
  dependencies.services.clock.nowMs += POI_TILE_MAX_AGE_MS;
  invoke.mockResolvedValue({pois: []});

  expect(await loadPois(dependencies, 'notable', [TILE])).toEqual([]);
});

test('an expired tile still serves offline', async () => {
  await loadPois(dependencies, 'notable', [TILE]);
  dependencies.services.clock.nowMs += POI_TILE_MAX_AGE_MS;
  invoke.mockRejectedValue(new ApiError('offline', 'listPois'));

  expect(await loadPois(dependencies, 'notable', [TILE])).toEqual([CASTLE]);
});

test('an uncached tile fails offline', async () => {
  invoke.mockRejectedValue(new ApiError('offline', 'listPois'));

  await expect(loadPois(dependencies, 'notable', [TILE])).rejects.toMatchObject(
    {code: 'offline'},
  );
});

test('a tile outside the map data is empty', async () => {
  invoke.mockRejectedValue(new ApiError('outOfRange', 'listPois'));

  expect(await loadPois(dependencies, 'drinkingWater', [TILE])).toEqual([]);
});
