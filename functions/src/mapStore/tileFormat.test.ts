import {gunzipSync, gzipSync} from 'node:zlib';
import fc from 'fast-check';
import {decodeTile, encodeTile, MapDataError} from './tileFormat';

const DATA = {
  flags: Uint8Array.of(1, 2, 3),
  weights: Float64Array.of(0.5, 2 ** 40),
  empty: new Int32Array(),
  names: ['Straße', ''],
};

test('decodes what it encoded', () => {
  expect(decodeTile(encodeTile(DATA)).data).toEqual(DATA);
});

test('encodes only the viewed part of a shared buffer', () => {
  const view = Int16Array.of(1, 2, 3, 4).subarray(1, 3);
  expect(decodeTile(encodeTile({view})).data).toEqual({
    view: Int16Array.of(2, 3),
  });
});

test('a changed byte never yields different data', () => {
  const file = encodeTile(DATA);
  fc.assert(
    fc.property(
      fc.nat(file.length - 1),
      fc.integer({min: 1, max: 255}),
      (index, mask) => {
        const damagedFile = Uint8Array.from(file);
        damagedFile[index] ^= mask;
        try {
          return (
            JSON.stringify(decodeTile(damagedFile).data) ===
            JSON.stringify(decodeTile(file).data)
          );
        } catch (error) {
          return error instanceof MapDataError;
        }
      },
    ),
    {seed: 1, numRuns: 1000},
  );
});

test('rejects a file truncated at any length', () => {
  const file = encodeTile(DATA);
  for (let length = 0; length < file.length; length++) {
    expect(() => decodeTile(file.subarray(0, length))).toThrow(MapDataError);
  }
});

test('rejects arbitrary content with a valid checksum', () => {
  fc.assert(
    fc.property(fc.uint8Array(), bytes => {
      expect(() => decodeTile(gzipSync(bytes))).toThrow(MapDataError);
    }),
    {seed: 1},
  );
});

test('names the version of a tile in another format', () => {
  const bytes = gunzipSync(encodeTile(DATA));
  bytes.writeUInt32LE(99);
  expect(() => decodeTile(gzipSync(bytes))).toThrow('format version is 99');
});
