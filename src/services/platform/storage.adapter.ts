import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {keysUnder} from '@ustapad/core/data/keysUnder';
import type {KeyValueStorage} from '@ustapad/core/data/platform';
import {slicesOf} from '@ustapad/core/data/scheduling';

import {withJournal} from './journal';

/** Older Android binds at most 999 keys in a read, a removal or a write. */
const KEYS_PER_CALL = 900;

export function createStorage(): KeyValueStorage {
  const database = createAsyncStorage('ustapad');

  const storage: KeyValueStorage = {
    async keys(prefix, except) {
      return keysUnder(await database.getAllKeys(), prefix, except);
    },

    async getMany(keys) {
      const values: (string | null)[] = [];
      for (const slice of slicesOf(keys, KEYS_PER_CALL)) {
        const found = await database.getMany(slice);
        for (const key of slice) values.push(found[key] ?? null);
      }
      return values;
    },

    setMany: entries => database.setMany(Object.fromEntries(entries)),

    async removeMany(keys) {
      for (const slice of slicesOf(keys, KEYS_PER_CALL)) {
        await database.removeMany(slice);
      }
    },
  };

  return withJournal(storage, KEYS_PER_CALL);
}
