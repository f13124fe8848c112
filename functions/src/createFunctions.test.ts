import {mkdirSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {setUpTemporaryDirectories} from '../../test/fixtures/mapRegions';
import {createFunctions} from './createFunctions';
import {MANIFEST_FILE_NAME} from './mapStore/manifest';

const logError = jest
  .spyOn(require('firebase-functions/logger'), 'error')
  .mockImplementation();

const createDirectory = setUpTemporaryDirectories();
const request = {
  data: {start: {lat: 49.4, lon: 8.7}, sport: 'run', targetDistanceM: 5000},
};

let regionDirectory;
let generateLoops;

beforeEach(() => {
  jest.clearAllMocks();
  const mapDataDirectory = createDirectory();
  regionDirectory = path.join(mapDataDirectory, 'region');
  mkdirSync(regionDirectory);
  writeFileSync(path.join(regionDirectory, MANIFEST_FILE_NAME), '{');
  ({generateLoops} = createFunctions({
    mapDataDirectory,
    purchaseSecretNames: [],
  }));
});

test('an invalid manifest is logged by its error class alone', async () => {
  await expect(generateLoops.run(request)).rejects.toMatchObject({
    code: 'unavailable',
  });

  expect(logError.mock.calls).toEqual([
    ['generateLoops failed', {errorClass: 'MapDataError'}],
  ]);
});

test('a map store that failed to open is opened again by the next request', async () => {
  await expect(generateLoops.run(request)).rejects.toThrow();
  rmSync(regionDirectory, {recursive: true});

  await expect(generateLoops.run(request)).rejects.toMatchObject({
    code: 'out-of-range',
  });
});
