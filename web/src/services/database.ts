import {deleteDB, openDB, type DBSchema, type IDBPDatabase} from 'idb';
import {create} from 'zustand';

/** Entries written together. A null value removes its name. */
export interface Batch {
  names: string[];
  values: (string | null)[];
}

export interface Schema extends DBSchema {
  batches: {
    key: [folder: string, edition: string, position: number];
    value: Batch;
  };
  photos: {key: string; value: Blob};
}

const NAME = 'ustapad';
/** Raising it shuts out earlier releases' tabs, which would not keep the book's summaries and indexes. */
const VERSION = 2;

/** True while a tab of an earlier release keeps the database from opening. */
export const useIsBlocked = create(() => false);

let connection: Promise<IDBPDatabase<Schema>> | undefined;

/** Connects again after a failure, or after the browser has closed the database. */
export function database(): Promise<IDBPDatabase<Schema>> {
  connection ??= openDB<Schema>(NAME, VERSION, {
    blocked: () => useIsBlocked.setState(true),
    upgrade(created, oldVersion) {
      useIsBlocked.setState(false);
      if (oldVersion > 0) return;
      created.createObjectStore('batches');
      created.createObjectStore('photos');
    },
    // The database is being deleted or upgraded, by this tab or another.
    blocking(_version, _wantedVersion, event) {
      (event.target as IDBDatabase).close();
      connection = undefined;
    },
    terminated: () => (connection = undefined),
  }).catch((error: unknown) => {
    connection = undefined;
    throw error;
  });
  return connection;
}

export function deleteDatabase(): Promise<void> {
  return deleteDB(NAME);
}
