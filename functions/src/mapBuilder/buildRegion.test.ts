import {mkdirSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {
  drawOsmData,
  setUpTemporaryDirectories,
} from '../../../test/fixtures/mapRegions';
import {buildRegion} from './buildRegion';

const createDirectory = setUpTemporaryDirectories();
const osm = drawOsmData([
  [
    {highway: 'residential', name: 'Mill Lane'},
    {lat: 50, lon: 8},
    {lat: 50.01, lon: 8.01},
  ],
]);

function readFiles(directory) {
  return readdirSync(directory, {recursive: true, withFileTypes: true}).map(
    entry => [
      entry.name,
      entry.isFile() &&
        readFileSync(path.join(entry.parentPath, entry.name), 'hex'),
    ],
  );
}

test('a failed build leaves the previous output whole', () => {
  const outputDirectory = createDirectory();
  buildRegion({name: 'town', outputDirectory, osm});
  const previousFiles = readFiles(outputDirectory);
  const sampleElevation = jest
    .fn()
    .mockReturnValueOnce(100)
    .mockImplementation(() => {
      throw new Error('damaged tile');
    });
  expect(() =>
    buildRegion({name: 'town', outputDirectory, osm, sampleElevation}),
  ).toThrow('damaged tile');
  expect(readFiles(outputDirectory)).toEqual(previousFiles);
});

test('a rebuild removes the tiles of the previous build', () => {
  const outputDirectory = createDirectory();
  buildRegion({name: 'town', outputDirectory, osm});
  buildRegion({name: 'town', outputDirectory, osm, steps: []});
  expect(readdirSync(path.join(outputDirectory, 'town'))).toEqual([
    'manifest.json',
  ]);
});

test('the same input gives the same bytes', () => {
  const directories = [createDirectory(), createDirectory()];
  directories.forEach(outputDirectory =>
    buildRegion({name: 'town', outputDirectory, osm}),
  );
  expect(readFiles(directories[0])).toEqual(readFiles(directories[1]));
});

test('never replaces a directory that is not a region', () => {
  const outputDirectory = createDirectory();
  mkdirSync(path.join(outputDirectory, 'photos'));
  expect(() => buildRegion({name: 'photos', outputDirectory, osm})).toThrow(
    'is not a region',
  );
});

test('refuses a name that leaves the output directory', () => {
  expect(() =>
    buildRegion({name: '../town', outputDirectory: createDirectory(), osm}),
  ).toThrow('Region name "../town"');
});

test('refuses data without streets', () => {
  expect(() =>
    buildRegion({
      name: 'sea',
      outputDirectory: createDirectory(),
      osm: drawOsmData([]),
    }),
  ).toThrow('no way with a highway tag');
});
