import {slicesOf} from '@ustapad/core/data/scheduling';
import type {IDBPObjectStore} from 'idb';

import type {Batch, Schema} from './database';

const BATCH_SIZE = 2000;
/**
 * Past either limit, a folder's rows are compacted. A folder with few entries
 * reaches them on nearly every write.
 */
const MOST_VERSIONS_PER_ENTRY = 2;
const FEWEST_ENTRIES_PER_BATCH = 10;
/** Stands for the edition of an empty folder. */
const NO_ROWS = 'none';

export type Batches<
  Mode extends IDBTransactionMode = 'readonly' | 'readwrite',
> = IDBPObjectStore<Schema, ['batches'], 'batches', Mode>;
type Write = [name: string, value: string | null];

/**
 * The keys that share a path, such as one account's jobs. IndexedDB's cost is
 * mostly per row, so each write adds one row, and a name's latest row counts.
 * Rows are read from the newest back, and only as far as is needed.
 */
export class Folder {
  /** As the rows read so far have them. */
  readonly entries = new Map<string, string>();
  private readonly removed = new Set<string>();
  /** Changes when the folder is compacted, which tells other tabs to forget what they have read. */
  private edition = NO_ROWS;
  private batchCount = 0;
  /** This many of the oldest rows. */
  private unreadCount = 0;
  private versionCount = 0;

  constructor(readonly path: string) {}

  /** Brings these names up to date in `entries`, or else all of them. */
  async read(batches: Batches, names?: readonly string[]): Promise<void> {
    await this.catchUp(batches);
    while (this.unreadCount > 0 && !names?.every(name => this.knows(name)))
      await this.readOlder(batches);
  }

  async write(batches: Batches<'readwrite'>, writes: Write[]): Promise<void> {
    await this.catchUp(batches);
    writes.forEach(([name, value]) => this.set(name, value));
    if (this.batchCount === 0 || this.isWastefulWith(writes))
      await this.writeAfresh(batches);
    else await this.append(batches, writes);
  }

  /** Reads what other tabs have added since the last call. */
  private async catchUp(batches: Batches): Promise<void> {
    const last = await batches.openKeyCursor(this.allRows(), 'prev');
    const [, edition = NO_ROWS, position = -1] = last?.key ?? [];
    const count = position + 1;
    if (edition !== this.edition) {
      this.entries.clear();
      this.begin(edition, count);
    } else if (count > this.batchCount) {
      const added = await this.rows(batches, this.batchCount, count);
      for (const {names, values} of added)
        names.forEach((name, index) => this.set(name, values[index] ?? null));
      this.batchCount = count;
    }
  }

  /** Doubles the rows that have been read, so that many small ones take few requests. */
  private async readOlder(batches: Batches): Promise<void> {
    const readCount = this.batchCount - this.unreadCount;
    const from = Math.max(0, this.unreadCount - readCount - 1);
    const older = await this.rows(batches, from, this.unreadCount);
    for (const {names, values} of older.reverse()) {
      names.forEach((name, index) => {
        if (!this.knows(name)) this.set(name, values[index] ?? null);
      });
    }
    this.unreadCount = from;
  }

  /** Only a folder that has been read whole can be compacted. */
  private isWastefulWith(writes: Write[]): boolean {
    const {size} = this.entries;
    return (
      this.unreadCount === 0 &&
      (this.versionCount + writes.length > size * MOST_VERSIONS_PER_ENTRY ||
        this.batchCount + 1 > size / FEWEST_ENTRIES_PER_BATCH)
    );
  }

  private async writeAfresh(batches: Batches<'readwrite'>): Promise<void> {
    await batches.delete(this.allRows());
    this.begin(crypto.randomUUID(), 0);
    await this.append(batches, [...this.entries]);
  }

  private async append(
    batches: Batches<'readwrite'>,
    writes: Write[],
  ): Promise<void> {
    for (const slice of slicesOf(writes, BATCH_SIZE)) {
      const batch = {
        names: slice.map(([name]) => name),
        values: slice.map(([, value]) => value),
      };
      await batches.add(batch, [this.path, this.edition, this.batchCount]);
      this.batchCount += 1;
    }
    this.versionCount += writes.length;
  }

  private knows(name: string): boolean {
    return this.entries.has(name) || this.removed.has(name);
  }

  private set(name: string, value: string | null): void {
    if (value === null) {
      this.entries.delete(name);
      this.removed.add(name);
    } else this.entries.set(name, value);
  }

  private begin(edition: string, unreadCount: number): void {
    this.edition = edition;
    this.removed.clear();
    this.batchCount = unreadCount;
    this.unreadCount = unreadCount;
    this.versionCount = 0;
  }

  private async rows(
    batches: Batches,
    from: number,
    until: number,
  ): Promise<Batch[]> {
    const {path, edition} = this;
    const rows = await batches.getAll(
      IDBKeyRange.bound([path, edition, from], [path, edition, until - 1]),
    );
    for (const {names} of rows) this.versionCount += names.length;
    return rows;
  }

  private allRows(): IDBKeyRange {
    return IDBKeyRange.bound([this.path], endOf(this.path));
  }
}

export async function storedPaths(batches: Batches): Promise<string[]> {
  const paths: string[] = [];
  let cursor = await batches.openKeyCursor();
  while (cursor) {
    const [path] = cursor.key;
    paths.push(path);
    cursor = await cursor.continue(endOf(path));
  }
  return paths;
}

function endOf(path: string): Schema['batches']['key'] {
  return [path, '\uffff', 0];
}
