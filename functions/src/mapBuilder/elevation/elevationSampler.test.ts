import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {zipSync} from 'fflate';
import {setUpTemporaryDirectories} from '../../../../test/fixtures/mapRegions';
import {openElevationDirectory} from './elevationSampler';

const createDirectory = setUpTemporaryDirectories();
const SIZE = 1201;
const VOID = -32768;

function createHgt(getSample) {
  const samples = new Int16Array(SIZE ** 2).map((_, index) =>
    getSample(Math.floor(index / SIZE), index % SIZE),
  );
  return Buffer.from(samples.buffer).swap16();
}

function openFile(fileName, bytes) {
  const directory = createDirectory();
  writeFileSync(path.join(directory, fileName), bytes);
  return openElevationDirectory(directory);
}

const SLOPE = createHgt((row, column) => 2 * row + column);

test('interpolates between samples, with rows from north to south', () => {
  expect(
    openFile('N49E008.hgt', SLOPE)(50 - 10.5 / 1200, 8 + 4.25 / 1200),
  ).toBeCloseTo(25.25);
});

test('reads a zipped tile of the southern and western hemispheres', () => {
  const sampleElevation = openFile(
    'S34W071.SRTMGL3.hgt.zip',
    zipSync({'S34W071.hgt': new Uint8Array(SLOPE)}, {level: 1}),
  );
  expect(sampleElevation(-33.25, -70.5)).toBeCloseTo(1200);
});

test('fills a void from its surroundings', () => {
  const bytes = createHgt((row, column) =>
    Math.hypot(row - 600, column - 600) < 20 ? VOID : 700,
  );
  expect(openFile('N49E008.hgt', bytes)(49.5, 8.5)).toBe(700);
});

test('a tile of voids alone has no elevation', () => {
  expect(
    openFile(
      'N49E008.hgt',
      createHgt(() => VOID),
    )(49.5, 8.5),
  ).toBeNull();
});

test('a position without a tile has no elevation', () => {
  expect(openFile('N49E008.hgt', SLOPE)(48.5, 8.5)).toBeNull();
});

test.each(['N49E008.hgt', 'N49E008.hgt.zip'])(
  'names a damaged %s',
  fileName => {
    expect(() => openFile(fileName, 'not a tile')(49.5, 8.5)).toThrow(
      `${fileName} as an SRTM tile`,
    );
  },
);

test('refuses a directory without tiles', () => {
  expect(() => openFile('readme.txt', '')).toThrow('holds no SRTM file');
});
