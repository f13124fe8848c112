import {getTileKey} from '../../../common/geometry/tiles';
import {createRectangle} from '../../../test/createTestRoute';
import {ApiError} from '../../api/apiError';
import {getFlyoverCoverage} from '../../lib/flyover/getFlyoverCoverage';
import {loadFlyoverTiles} from './loadFlyoverTiles';

const coverage = getFlyoverCoverage(createRectangle(3000, 2000))!;

function createClient(getErrorCode: (request) => any = () => null) {
  return {
    invoke: jest.fn(async (name, request): Promise<any> =>
      getErrorCode(request)
        ? Promise.reject(new ApiError(getErrorCode(request), name))
        : {dataBase64: 'AA=='},
    ),
  };
}

test('requests tiles in row order', async () => {
  const client = createClient();
  await loadFlyoverTiles(client, coverage);
  const vectorRequests = client.invoke.mock.calls
    .map(call => call[1])
    .filter(({layer}) => layer === 'vector');
  expect(vectorRequests.map(({tile}) => getTileKey(tile))).toEqual(
    [...coverage.detail, ...coverage.horizon].map(getTileKey),
  );
});

test('does without terrain where a region has none', async () => {
  const tiles = await loadFlyoverTiles(
    createClient(({layer}) => layer === 'terrain' && 'notFound'),
    coverage,
  );
  expect(new Set(tiles.map(({layer}) => layer))).toEqual(new Set(['vector']));
});

test('is out of range when no street lies around the track', async () => {
  await expect(
    loadFlyoverTiles(
      createClient(({tile}) => tile.zoom === 12 && 'outOfRange'),
      coverage,
    ),
  ).rejects.toMatchObject({code: 'outOfRange'});
});

test('stops requesting after a failure', async () => {
  const client = createClient(() => 'timeout');
  await expect(loadFlyoverTiles(client, coverage)).rejects.toMatchObject({
    code: 'timeout',
  });
  expect(client.invoke).toHaveBeenCalledTimes(2);
});
