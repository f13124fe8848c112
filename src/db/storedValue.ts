import attempt from 'lodash/attempt';
import {z} from 'zod';
import type {KeyValueStorage} from '../services/storage';
import {NewerStorageVersionError} from './migrate';

const envelopeSchema = z.object({version: z.int(), value: z.unknown()});

/** A versioned JSON value in key-value storage. */
export interface StoredValue<Value> {
  /** Resolves to null when the value is absent or corrupt. */
  read(storage: KeyValueStorage): Promise<Value | null>;
  write(storage: KeyValueStorage, value: Value): Promise<void>;
  remove(storage: KeyValueStorage): Promise<void>;
}

export function defineStoredValue<Value>(
  key: string,
  version: number,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  return {
    async read(storage) {
      const text = await storage.getItem(key);
      if (text === null) {
        return null;
      }
      const envelope = envelopeSchema.safeParse(attempt(JSON.parse, text)).data;
      if (envelope && envelope.version > version) {
        throw new NewerStorageVersionError(envelope.version, version);
      }
      const parsed = schema.safeParse(envelope?.value);
      if (!parsed.success) {
        // The next write replaces `key`, so the unreadable text is kept beside it.
        await storage.setItem(`${key}.corrupt`, text);
        return null;
      }
      return parsed.data;
    },
    write: (storage, value) =>
      storage.setItem(key, JSON.stringify({version, value})),
    remove: storage => storage.removeItem(key),
  };
}
