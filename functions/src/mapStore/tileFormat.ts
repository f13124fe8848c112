import {gunzipSync, gzipSync} from 'node:zlib';

/** Increment when the container or the fields of any layer change. */
export const MAP_FORMAT_VERSION = 1;

const ARRAY_TYPES = {
  Int8Array,
  Uint8Array,
  Int16Array,
  Uint16Array,
  Int32Array,
  Uint32Array,
  Float32Array,
  Float64Array,
};
const ALIGNMENT_BYTES = 8;
/** The format version and the header's length, each a little-endian uint32. */
const PREFIX_BYTES = 8;
const MAX_TILE_BYTES = 128 * 2 ** 20;

type ArrayType = keyof typeof ARRAY_TYPES;

interface TileHeader {
  fields: Record<string, unknown>;
  arrays: {name: string; type: ArrayType; length: number}[];
}

export class MapDataError extends Error {
  override name = 'MapDataError';
}

function alignOffset(offset: number): number {
  return Math.ceil(offset / ALIGNMENT_BYTES) * ALIGNMENT_BYTES;
}

function padBytes(bytes: Uint8Array): Buffer {
  return Buffer.concat([bytes], alignOffset(bytes.length));
}

/** Stores the top-level typed arrays of `data` as raw bytes, and its other fields as JSON. */
export function encodeTile(data: object): Buffer {
  const header: TileHeader = {fields: {}, arrays: []};
  const sections: Buffer[] = [];
  for (const [name, value] of Object.entries(data)) {
    if (ArrayBuffer.isView(value)) {
      const array = value as Uint8Array;
      header.arrays.push({
        name,
        type: array[Symbol.toStringTag],
        length: array.length,
      });
      sections.push(
        padBytes(
          new Uint8Array(array.buffer, array.byteOffset, array.byteLength),
        ),
      );
    } else {
      header.fields[name] = value;
    }
  }
  const headerBytes = Buffer.from(JSON.stringify(header));
  const prefix = Buffer.alloc(PREFIX_BYTES);
  prefix.writeUInt32LE(MAP_FORMAT_VERSION, 0);
  prefix.writeUInt32LE(headerBytes.length, 4);
  return gzipSync(Buffer.concat([prefix, padBytes(headerBytes), ...sections]));
}

function parseTile(bytes: Uint8Array<ArrayBuffer>): object {
  const prefix = new DataView(bytes.buffer);
  const version = prefix.getUint32(0, true);
  if (version !== MAP_FORMAT_VERSION) {
    throw new Error(
      `format version is ${version}, expected ${MAP_FORMAT_VERSION}`,
    );
  }
  const headerEnd = PREFIX_BYTES + prefix.getUint32(4, true);
  const {fields, arrays}: TileHeader = JSON.parse(
    Buffer.from(bytes.buffer).toString('utf8', PREFIX_BYTES, headerEnd),
  );
  let offset = alignOffset(headerEnd);
  for (const {name, type, length} of arrays) {
    const array = new ARRAY_TYPES[type](bytes.buffer, offset, length);
    fields[name] = array;
    offset = alignOffset(offset + array.byteLength);
  }
  return fields;
}

/** Inverse of `encodeTile`. The gzip checksum detects damage, which throws a `MapDataError`. */
export function decodeTile(file: Uint8Array): {
  data: object;
  byteLength: number;
} {
  try {
    // The copy owns its buffer from offset 0, so the typed arrays over it are aligned.
    const bytes = new Uint8Array(
      gunzipSync(file, {maxOutputLength: MAX_TILE_BYTES}),
    );
    return {data: parseTile(bytes), byteLength: bytes.length};
  } catch (error) {
    throw new MapDataError(`Cannot decode tile: ${(error as Error).message}`, {
      cause: error,
    });
  }
}
