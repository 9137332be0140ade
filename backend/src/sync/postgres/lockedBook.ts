import type {Id} from '@ustapad/core/domain/fields';
import {COLLECTIONS, type Collection} from '@ustapad/core/domain/records';
import type pg from 'pg';

import type {
  BookWrite,
  Counters,
  LockedBook,
  RecordKey,
  Version,
} from '../book.repository';
import {FIND_TAKEN_RECEIPT_NOS, FIND_VERSIONS} from './readStatements';
import {run, type Statement} from './statement';
import {NUMBER_PAYMENT, SAVE_COUNTERS, UPSERT} from './writeStatements';

function byCollection<Item extends {collection: Collection}>(
  items: Item[],
): {collection: Collection; group: Item[]}[] {
  return COLLECTIONS.map(collection => ({
    collection,
    group: items.filter(item => item.collection === collection),
  })).filter(({group}) => group.length > 0);
}

export class PostgresLockedBook implements LockedBook {
  constructor(
    private readonly client: pg.PoolClient,
    private readonly ownerId: Id,
    readonly counters: Counters,
    readonly epoch: string,
  ) {}

  async findVersions(keys: RecordKey[]): Promise<Version[]> {
    const lookUps = byCollection(keys).map(({collection, group}) => {
      const ids = group.map(key => key.id);
      return this.run<Version>(FIND_VERSIONS[collection], ids);
    });
    return (await Promise.all(lookUps)).flat();
  }

  async findTakenReceiptNos(receiptNos: number[]): Promise<number[]> {
    const rows = await this.run<{receiptNo: number}>(
      FIND_TAKEN_RECEIPT_NOS,
      receiptNos,
    );
    return rows.map(row => row.receiptNo);
  }

  async write({changes, numberings, counters}: BookWrite): Promise<void> {
    const upserts = byCollection(changes).map(({collection, group}) => {
      const cursors = group.map(change => change.cursor);
      const records = JSON.stringify(group.map(change => change.record));
      return this.run(UPSERT[collection], cursors, records);
    });
    const updates = numberings.map(({id, receiptNo, cursor}) =>
      this.run(NUMBER_PAYMENT, id, receiptNo, cursor),
    );
    const {cursor, recordCount, nextReceiptNo} = counters;
    const saving = this.run(SAVE_COUNTERS, cursor, recordCount, nextReceiptNo);
    await Promise.all([...upserts, ...updates, saving]);
  }

  /** The owner is always the statement's first parameter. */
  private run<Row extends pg.QueryResultRow>(
    statement: Statement,
    ...parameters: unknown[]
  ): Promise<Row[]> {
    return run(this.client, statement, [this.ownerId, ...parameters]);
  }
}
