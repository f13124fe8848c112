import {createReadStream} from 'node:fs';
import {stat} from 'node:fs/promises';
import {pipeline} from 'node:stream/promises';
import {OSMTransform} from 'osm-pbf-parser-node';
import {OsmCollector} from './osmCollector';
import type {OsmData, OsmElement} from './osmData';

const PBF_SIGNATURE = 'OSMHeader';
/** The signature follows a 4-byte length, a field tag and a string length. */
const PBF_SIGNATURE_OFFSET = 6;

async function* readChunks(
  filePath: string,
  onProgress?: (ratio: number) => void,
): AsyncGenerator<Buffer> {
  const {size} = await stat(filePath);
  if (size === 0) {
    throw new Error('the file is empty');
  }
  let byteCount = 0;
  for await (const chunk of createReadStream(filePath)) {
    if (
      byteCount === 0 &&
      chunk.indexOf(PBF_SIGNATURE) !== PBF_SIGNATURE_OFFSET
    ) {
      throw new Error(`the file does not start with an ${PBF_SIGNATURE} block`);
    }
    yield chunk;
    byteCount += chunk.length;
    onProgress?.(byteCount / size);
  }
}

export async function readOsmFile(
  filePath: string,
  onProgress?: (ratio: number) => void,
): Promise<OsmData> {
  const collector = new OsmCollector();
  try {
    // The parser throws synchronously from write(). A generator source turns that into a rejection; a piped stream would crash the process.
    await pipeline(
      readChunks(filePath, onProgress),
      new OSMTransform(),
      async (batches: AsyncIterable<OsmElement[]>) => {
        for await (const batch of batches) {
          batch.forEach(element => collector.addElement(element));
        }
      },
    );
  } catch (error) {
    throw new Error(
      `Cannot read ${filePath} as an .osm.pbf file: ${(error as Error).message}`,
      {cause: error},
    );
  }
  return collector.getData();
}
