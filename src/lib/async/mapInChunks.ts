import chunk from 'lodash/chunk';
import {yieldToEventLoop} from './yieldToEventLoop';

const CHUNK_LENGTH = 40;

/** Like `Array.prototype.map`, but yields to the event loop between chunks, so that input stays responsive. */
export async function mapInChunks<Item, Result>(
  items: readonly Item[],
  transform: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const itemChunk of chunk(items, CHUNK_LENGTH)) {
    if (results.length > 0) {
      await yieldToEventLoop();
    }
    results.push(...itemChunk.map(item => transform(item)));
  }
  return results;
}
