import {keysUnder} from '@ustapad/core/data/keysUnder';
import type {KeyValueStorage} from '@ustapad/core/data/platform';

/** Android cannot read a larger value back. */
const MAX_VALUE_LENGTH = 2_000_000;

export interface MemoryStorage extends KeyValueStorage {
  entries: Map<string, string>;
  /** While true, every write fails, as on a full phone. */
  isFull: boolean;
}

export function createMemoryStorage(
  entries = new Map<string, string>(),
): MemoryStorage {
  const storage: MemoryStorage = {
    entries,
    isFull: false,
    keysPerCall: 900,
    keys: async (prefix, except) =>
      keysUnder([...entries.keys()], prefix, except),
    getMany: async keys => keys.map(key => entries.get(key) ?? null),
    async setMany(written) {
      if (storage.isFull) throw new Error('The disk is full');
      for (const value of written.values()) {
        if (value.length > MAX_VALUE_LENGTH)
          throw new Error('The value is too large');
      }
      written.forEach((value, key) => entries.set(key, value));
    },
    removeMany: async keys => keys.forEach(key => entries.delete(key)),
  };
  return storage;
}
