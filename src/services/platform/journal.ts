import type {KeyValueStorage} from '@ustapad/core/data/platform';
import {slicesOf} from '@ustapad/core/data/scheduling';
import {Mutex} from 'async-mutex';

import {slicesOfText} from '../slicesOfText';

const PART_COUNT_KEY = 'journal/parts';
/** Android cannot read a value over about 2 MB. */
const PART_LENGTH = 500_000;

const partKey = (index: number): string => `journal/${index}`;

/**
 * Makes a write of any size all-or-nothing on a storage that takes only
 * `maxEntries` in one transaction. A larger write is first saved whole, packed
 * into a few keys, and is unpacked before the next call, even after a restart.
 * Calls run in the order they were made.
 */
export function withJournal(
  storage: KeyValueStorage,
  maxEntries: number,
): KeyValueStorage {
  const mutex = new Mutex();
  let mayHaveJournal = true;

  function whenUnpacked<T>(call: () => Promise<T>): Promise<T> {
    return mutex.runExclusive(async () => {
      if (mayHaveJournal) await unpack(storage, maxEntries);
      mayHaveJournal = false;
      return call();
    });
  }

  return {
    keysPerCall: maxEntries,
    keys: (prefix, except) => whenUnpacked(() => storage.keys(prefix, except)),
    getMany: keys => whenUnpacked(() => storage.getMany(keys)),
    removeMany: keys => whenUnpacked(() => storage.removeMany(keys)),
    setMany: entries =>
      whenUnpacked(() => {
        if (entries.size <= maxEntries) return storage.setMany(entries);
        mayHaveJournal = true;
        return storage.setMany(pack(entries));
      }),
  };
}

function pack(entries: ReadonlyMap<string, string>): Map<string, string> {
  const parts = slicesOfText(JSON.stringify([...entries]), PART_LENGTH);
  const journal = new Map(parts.map((part, index) => [partKey(index), part]));
  return journal.set(PART_COUNT_KEY, String(parts.length));
}

async function unpack(
  storage: KeyValueStorage,
  maxEntries: number,
): Promise<void> {
  const [partCount] = await storage.getMany([PART_COUNT_KEY]);
  if (!partCount) return;

  const keys = Array.from({length: Number(partCount)}, (_, i) => partKey(i));
  const parts = await storage.getMany(keys);
  const entries = JSON.parse(parts.join('')) as [string, string][];
  for (const slice of slicesOf(entries, maxEntries)) {
    await storage.setMany(new Map(slice));
  }
  await storage.removeMany([PART_COUNT_KEY, ...keys]);
}
