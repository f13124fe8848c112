import {writeFileSync} from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import {encodeOsmPbf} from '../../../../test/fixtures/encodeOsmPbf';
import {setUpTemporaryDirectories} from '../../../../test/fixtures/mapRegions';
import {getNodePosition, splitAtMissingNodes} from './osmData';
import {readOsmFile} from './readOsmFile';

const filePath = path.join(setUpTemporaryDirectories()(), 'test.osm.pbf');
const createNode = id => ({type: 'node' as const, id, lat: -33.5, lon: 151.25});
const createWay = (...refs) => ({
  type: 'way' as const,
  id: 1,
  refs,
  tags: {highway: 'path'},
});
const VALID_FILE = encodeOsmPbf([
  createNode(1),
  createNode(2),
  createWay(1, 2),
]);

function readBytes(bytes) {
  writeFileSync(filePath, bytes);
  return readOsmFile(filePath);
}

test('reads positions and tags', async () => {
  const {nodes, ways} = await readBytes(VALID_FILE);
  expect([getNodePosition(nodes, 1), ways[0].tags]).toEqual([
    {lat: -33.5, lon: 151.25},
    {highway: 'path'},
  ]);
});

test('distinguishes ids that agree in their low 32 bits', async () => {
  const {ways} = await readBytes(
    encodeOsmPbf([
      createNode(5),
      createNode(2 ** 33 + 5),
      createWay(2 ** 33 + 5, 5),
    ]),
  );
  expect([...ways[0].nodeIndexes]).toEqual([1, 0]);
});

test('a way splits at nodes that the file lacks', async () => {
  const {ways} = await readBytes(
    encodeOsmPbf([
      ...[1, 2, 4, 6, 7].map(createNode),
      createWay(1, 2, 3, 4, 5, 6, 7),
    ]),
  );
  expect(splitAtMissingNodes(ways[0].nodeIndexes).map(run => [...run])).toEqual(
    [
      [0, 1],
      [3, 4],
    ],
  );
});

test.each([
  ['an empty file', '', 'the file is empty'],
  [
    'XML',
    '<?xml version="1.0"?><osm/>',
    'does not start with an OSMHeader block',
  ],
  ['a truncated file', VALID_FILE.subarray(0, -5), 'Cannot read'],
  [
    'unsorted nodes',
    encodeOsmPbf([createNode(2), createNode(1)]),
    'osmium sort',
  ],
  [
    'a latitude beyond the pole',
    encodeOsmPbf([{...createNode(1), lat: 91}]),
    'invalid coordinates',
  ],
])('rejects %s', async (_, bytes, message) => {
  await expect(readBytes(bytes)).rejects.toThrow(message);
});

test('a changed byte gives data or an error that names the file, and never a crash', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.nat(VALID_FILE.length - 1),
      fc.integer({min: 1, max: 255}),
      (index, mask) => {
        const bytes = Uint8Array.from(VALID_FILE);
        bytes[index] ^= mask;
        return readBytes(bytes).then(
          ({ways}) => ways.length === 1,
          error => error.message.includes(filePath),
        );
      },
    ),
    {seed: 1, numRuns: 200},
  );
});
