// @react-native-async-storage/async-storage, with older Android's limits.
import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import {isStorableText} from '@ustapad/core/domain/records/fields';

const MAX_VARIABLES = 999;
const MAX_VALUE_LENGTH = 2_000_000;

export const database = {
  rows: new Map<string, string>(),
  writesUntilFull: Infinity,
};

function bind(keys: string[]): string[] {
  if (keys.length > MAX_VARIABLES) throw new Error('too many SQL variables');
  return keys;
}

export function createAsyncStorage(): Partial<AsyncStorage> {
  const {rows} = database;
  return {
    getAllKeys: async () => [...rows.keys()],
    getMany: async keys =>
      Object.fromEntries(bind(keys).map(key => [key, rows.get(key) ?? null])),
    async setMany(entries) {
      // The library reads the keys back inside the same transaction.
      bind(Object.keys(entries));
      for (const value of Object.values(entries)) {
        if (value.length > MAX_VALUE_LENGTH) throw new Error('Row too big');
        if (!isStorableText(value)) throw new Error('Not UTF-8');
      }
      if (database.writesUntilFull === 0) throw new Error('disk is full');
      database.writesUntilFull -= 1;
      Object.entries(entries).forEach(([key, value]) => rows.set(key, value));
    },
    removeMany: async keys => bind(keys).forEach(key => rows.delete(key)),
  };
}
