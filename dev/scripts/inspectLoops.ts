import {createInterface} from 'node:readline';
import {parseArgs} from 'node:util';
import {
  generateLoopsRequestSchema,
  type GenerateLoopsRequest,
} from '../../common/schemas/routing';
import {
  listRegionNames,
  openMapStore,
  type MapStore,
} from '../../functions/src/mapStore/mapStore';
import {generateLoops} from '../../functions/src/routing/generateLoops';
import {ServiceError} from '../../functions/src/serviceError';

const USAGE = 'Usage: npm run inspect:loops -- --map DIR < requests.jsonl';

function parseRequest(line: string): GenerateLoopsRequest {
  try {
    return generateLoopsRequestSchema.parse(JSON.parse(line));
  } catch (error) {
    throw new ServiceError('invalid-argument', (error as Error).message);
  }
}

function answerLine(store: MapStore, line: string): object {
  try {
    return {result: generateLoops(store, parseRequest(line))};
  } catch (error) {
    if (error instanceof ServiceError) {
      return {error: error.code};
    }
    throw error;
  }
}

async function runCommand(): Promise<void> {
  const {values} = parseArgs({options: {map: {type: 'string'}}});
  if (!values.map || listRegionNames(values.map).length === 0) {
    throw new Error(
      `--map must name a directory that map:build wrote\n${USAGE}`,
    );
  }
  const store = openMapStore(values.map);
  for await (const line of createInterface({input: process.stdin})) {
    if (line.trim() !== '') {
      const startMs = performance.now();
      const answer = answerLine(store, line);
      console.log(
        JSON.stringify({...answer, elapsedMs: performance.now() - startMs}),
      );
    }
  }
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
