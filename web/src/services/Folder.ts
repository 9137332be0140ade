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

export type Batches<
  Mode extends IDBTransactionMode = 'readonly' | 'readwrite',
> = IDBPObjectStore<Schema, ['batches'], 'batches', Mode>;
export type Write = [name: string, value: string | null];

/**
 * The keys that share a path, such as one account's jobs. IndexedDB's cost is
 * mostly per row, so each write adds one row, and reading replays them in order.
 */
export class Folder {
  readonly entries = new Map<string, string>();
  /** Changes when the folder is compacted, which tells other tabs to read it from the start. */
  private edition = '';
  private batchCount = 0;
  private versionCount = 0;

  constructor(readonly path: string) {}

  /** Reads what has been written since the last call, by any tab. */
  async catchUp(batches: Batches): Promise<void> {
    const [, edition = ''] = (await batches.getKey(this.rowsFrom([]))) ?? [];
    if (edition !== this.edition) this.begin(edition);
    const unread = await batches.getAll(
      this.rowsFrom([edition, this.batchCount]),
    );
    unread.forEach(batch => this.replay(batch));
  }

  async write(batches: Batches<'readwrite'>, writes: Write[]): Promise<void> {
    await this.catchUp(batches);
    await this.append(batches, writes);
    if (this.isWasteful()) await this.writeAfresh(batches);
  }

  private isWasteful(): boolean {
    const {size} = this.entries;
    return (
      this.versionCount > size * MOST_VERSIONS_PER_ENTRY ||
      this.batchCount > size / FEWEST_ENTRIES_PER_BATCH
    );
  }

  private async writeAfresh(batches: Batches<'readwrite'>): Promise<void> {
    const entries = [...this.entries];
    await batches.delete(this.rowsFrom([]));
    this.begin(crypto.randomUUID());
    await this.append(batches, entries);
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
      this.replay(batch);
    }
  }

  private replay({names, values}: Batch): void {
    names.forEach((name, index) => {
      const value = values[index] ?? null;
      if (value === null) this.entries.delete(name);
      else this.entries.set(name, value);
    });
    this.batchCount += 1;
    this.versionCount += names.length;
  }

  private begin(edition: string): void {
    this.edition = edition;
    this.entries.clear();
    this.batchCount = 0;
    this.versionCount = 0;
  }

  private rowsFrom(start: IDBValidKey[]): IDBKeyRange {
    return IDBKeyRange.bound([this.path, ...start], endOf(this.path));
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
