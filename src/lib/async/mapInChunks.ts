import {yieldToEventLoop} from './yieldToEventLoop';

/** Less than one frame. */
const CHUNK_DURATION_MS = 12;

/** Like `Array.prototype.map`, but yields to the event loop between chunks, so that input stays responsive. */
export async function mapInChunks<Item, Result>(
  items: readonly Item[],
  transform: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let chunkStartMs = Date.now();
  for (const item of items) {
    if (Date.now() - chunkStartMs >= CHUNK_DURATION_MS) {
      await yieldToEventLoop();
      chunkStartMs = Date.now();
    }
    results.push(transform(item));
  }
  return results;
}
