import {keysUnder} from '@ustapad/core/data/keysUnder';
import type {KeyValueStorage} from '@ustapad/core/data/platform';
import {Mutex} from 'async-mutex';

import {database, deleteDatabase} from './database';
import {Folder, storedPaths, type Batches} from './Folder';
import {tellOtherTabs} from './otherTabs';

const folders = new Map<string, Folder>();
const mutex = new Mutex();

/** IndexedDB, with a copy in memory of the rows that have been read. */
export const storage: KeyValueStorage = {
  keys: (prefix, except) =>
    transact('readonly', async batches => {
      const paths = new Set([
        pathOf(prefix),
        ...keysUnder(await storedPaths(batches), prefix, except),
      ]);
      const found = [...paths].map(folderAt);
      await Promise.all(found.map(folder => folder.read(batches)));
      const keys = found.flatMap(({path, entries}) =>
        Array.from(entries.keys(), name => path + name),
      );
      return keysUnder(keys, prefix, except);
    }),

  getMany: keys =>
    transact('readonly', async batches => {
      const places = keys.map(placeOf);
      await inEachFolder(places, (folder, wanted) =>
        folder.read(
          batches,
          wanted.map(({name}) => name),
        ),
      );
      return places.map(({folder, name}) => folder.entries.get(name) ?? null);
    }),

  setMany: entries => write([...entries]),
  removeMany: keys => write(keys.map(key => [key, null])),
  purge,
};

/** Does nothing while any account has keys here. Those of no account, such as the language, are kept. */
async function purge(): Promise<void> {
  const keys = await storage.keys('');
  if (keys.some(key => pathOf(key) !== '')) return;
  const kept = [...folderAt('').entries];
  await mutex.runExclusive(async () => {
    await deleteDatabase();
    folders.clear();
  });
  await write(kept);
}

async function write(
  entries: [key: string, value: string | null][],
): Promise<void> {
  await transact('readwrite', batches =>
    inEachFolder(
      entries.map(([key, value]) => ({...placeOf(key), value})),
      (folder, writes) =>
        folder.write(
          batches,
          writes.map(({name, value}) => [name, value]),
        ),
    ),
  );
  tellOtherTabs(entries.map(([key]) => key));
}

async function inEachFolder<Item extends {folder: Folder}>(
  items: Item[],
  work: (folder: Folder, itsItems: Item[]) => Promise<void>,
): Promise<void> {
  const byFolder = new Map<Folder, Item[]>();
  for (const item of items) {
    if (!byFolder.has(item.folder)) byFolder.set(item.folder, []);
    byFolder.get(item.folder)?.push(item);
  }
  await Promise.all([...byFolder].map(([folder, its]) => work(folder, its)));
}

/** Resolves once the work is on disk. */
function transact<Mode extends 'readonly' | 'readwrite', Result>(
  mode: Mode,
  work: (batches: Batches<Mode>) => Promise<Result>,
): Promise<Result> {
  return mutex.runExclusive(async () => {
    const transaction = (await database()).transaction('batches', mode, {
      durability: 'strict',
    });
    try {
      const [result] = await Promise.all([
        work(transaction.store),
        transaction.done,
      ]);
      return result;
    } catch (error) {
      rollBack(transaction);
      throw error;
    }
  });
}

function rollBack(transaction: Pick<IDBTransaction, 'abort'>): void {
  folders.clear();
  try {
    transaction.abort();
  } catch {
    // `abort` throws if a failed request has already aborted the transaction.
  }
}

function pathOf(key: string): string {
  return key.slice(0, key.lastIndexOf('/') + 1);
}

function placeOf(key: string): {folder: Folder; name: string} {
  const path = pathOf(key);
  return {folder: folderAt(path), name: key.slice(path.length)};
}

function folderAt(path: string): Folder {
  const known = folders.get(path);
  if (known) return known;
  const folder = new Folder(path);
  folders.set(path, folder);
  return folder;
}
