import type {Id} from '@ustapad/core/domain/records/fields';
import {
  COLLECTIONS,
  type Collection,
} from '@ustapad/core/domain/records/records';
import type pg from 'pg';

import type {
  BookWrite,
  Counters,
  LockedBook,
  RecordKey,
  Version,
} from '../book.repository';
import {FIND_TAKEN_RECEIPT_NOS, findVersionsIn} from './readStatements';
import {run, type Statement} from './statement';
import {NUMBER_PAYMENT, writeTo} from './writeStatements';

function byCollection<Item extends {collection: Collection}>(
  items: Item[],
): {collections: Collection[]; groups: Item[][]} {
  const present = new Set(items.map(item => item.collection));
  const collections = COLLECTIONS.filter(name => present.has(name));
  const groups = collections.map(name =>
    items.filter(item => item.collection === name),
  );
  return {collections, groups};
}

export class PostgresLockedBook implements LockedBook {
  constructor(
    private readonly client: pg.PoolClient,
    private readonly ownerId: Id,
    readonly counters: Counters,
    readonly epoch: string,
  ) {}

  async findVersions(keys: RecordKey[]): Promise<Version[]> {
    if (keys.length === 0) return [];
    const {collections, groups} = byCollection(keys);
    const idLists = groups.map(group => group.map(key => key.id));
    return this.run<Version>(findVersionsIn(collections), ...idLists);
  }

  async findTakenReceiptNos(receiptNos: number[]): Promise<number[]> {
    const rows = await this.run<{receiptNo: number}>(
      FIND_TAKEN_RECEIPT_NOS,
      receiptNos,
    );
    return rows.map(row => row.receiptNo);
  }

  async write({changes, numberings, counters}: BookWrite): Promise<void> {
    const {cursor, recordCount, nextReceiptNo} = counters;
    const {collections, groups} = byCollection(changes);
    const batches = groups.flatMap(group => [
      group.map(change => change.cursor),
      JSON.stringify(group.map(change => change.record)),
    ]);
    await Promise.all([
      this.run(
        writeTo(collections),
        cursor,
        recordCount,
        nextReceiptNo,
        ...batches,
      ),
      ...numberings.map(item =>
        this.run(NUMBER_PAYMENT, item.id, item.receiptNo, item.cursor),
      ),
    ]);
  }

  /** The owner is always the statement's first parameter. */
  private run<Row extends pg.QueryResultRow>(
    statement: Statement,
    ...parameters: unknown[]
  ): Promise<Row[]> {
    return run(this.client, statement, [this.ownerId, ...parameters]);
  }
}
