import {deleteDB, openDB, type DBSchema, type IDBPDatabase} from 'idb';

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

let connection: Promise<IDBPDatabase<Schema>> | undefined;

/** Connects again after a failure, or after the browser has closed the database. */
export function database(): Promise<IDBPDatabase<Schema>> {
  connection ??= openDB<Schema>(NAME, 1, {
    upgrade(created) {
      created.createObjectStore('batches');
      created.createObjectStore('photos');
    },
    // The database is being deleted, by this tab or another.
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
