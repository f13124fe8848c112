import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {
  drawOsmData,
  setUpTemporaryDirectories,
} from '../../../test/fixtures/mapRegions';
import {buildRegion} from '../mapBuilder/buildRegion';
import {openMapStore} from './mapStore';

const createDirectory = setUpTemporaryDirectories();
const TILE_BYTES = 10_000;
const getTile = x => ({zoom: 5, x, y: 0});
const createLayer = () => ({
  name: 'test',
  load: jest.fn(stored => stored),
  memoryFactor: 1,
});

function buildStreet(outputDirectory, name, ...positions) {
  const buildTiles = ({writeTile}) =>
    [0, 1, 2].forEach(x =>
      writeTile(createLayer(), getTile(x), {bytes: new Uint8Array(TILE_BYTES)}),
    );
  buildRegion({
    name,
    outputDirectory,
    osm: drawOsmData([[{highway: 'path'}, ...positions]]),
    steps: [{name: 'test', buildTiles}],
  });
}

function openSingleRegion(cacheBytes?) {
  const directory = createDirectory();
  buildStreet(directory, 'only', {lat: 10, lon: 10}, {lat: 10.01, lon: 10.01});
  return openMapStore(directory, cacheBytes).findRegion({
    lat: 10.005,
    lon: 10.005,
  })!;
}

test('of two regions whose bounds overlap, picks the one with streets at the position', () => {
  const directory = createDirectory();
  buildStreet(directory, 'large', {lat: 9, lon: 9}, {lat: 11, lon: 11});
  buildStreet(directory, 'small', {lat: 10, lon: 10}, {lat: 10.01, lon: 10.01});
  expect(
    openMapStore(directory).findRegion({lat: 10.005, lon: 10.005})?.name,
  ).toBe('small');
});

test('finds no region within bounds but far from every street', () => {
  const directory = createDirectory();
  buildStreet(directory, 'large', {lat: 9, lon: 9}, {lat: 11, lon: 11});
  expect(openMapStore(directory).findRegion({lat: 10, lon: 10})).toBeNull();
});

test('finds no region when the directory does not exist', () => {
  expect(
    openMapStore(path.join(createDirectory(), 'absent')).findRegion({
      lat: 0,
      lon: 0,
    }),
  ).toBeNull();
});

test('loads a tile once', () => {
  const [region, layer] = [openSingleRegion(), createLayer()];
  [0, 0].forEach(x => region.readTile(layer, getTile(x)));
  expect(layer.load).toHaveBeenCalledTimes(1);
});

test('evicts the least recently used tile when the cache is full', () => {
  const [region, layer] = [openSingleRegion(2.5 * TILE_BYTES), createLayer()];
  [0, 1, 0, 2, 0, 1].forEach(x => region.readTile(layer, getTile(x)));
  expect(layer.load.mock.calls.map(call => call[1].x)).toEqual([0, 1, 2, 1]);
});

test('returns null for an absent tile', () => {
  expect(openSingleRegion().readTile(createLayer(), getTile(9))).toBeNull();
});

test('refuses a region in another format version', () => {
  const directory = createDirectory();
  buildStreet(directory, 'old', {lat: 10, lon: 10}, {lat: 10.01, lon: 10.01});
  writeFileSync(
    path.join(directory, 'old/manifest.json'),
    '{"formatVersion": 0}',
  );
  expect(() => openMapStore(directory)).toThrow(
    'rebuild the region with map:build',
  );
});
