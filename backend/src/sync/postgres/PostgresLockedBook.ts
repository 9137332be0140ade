import type {Id} from '@ustapad/core/domain/records/fields';
import {
  COLLECTIONS,
  type Change,
  type Collection,
} from '@ustapad/core/domain/records/records';
import type pg from 'pg';

import type {BookWrite, Counters, LockedBook} from '../book.repository';
import type {RecordKey} from '../recordKey';
import {FIND_RECEIPT_NOS, FIND_RECORDS} from './readStatements';
import {run, type Statement} from './statement';
import {SAVE_COUNTERS, UPSERT_RECORDS} from './writeStatements';

function byCollection<Item extends {collection: Collection}>(
  items: Item[],
): [Collection, Item[]][] {
  return COLLECTIONS.map((name): [Collection, Item[]] => [
    name,
    items.filter(item => item.collection === name),
  ]).filter(([, group]) => group.length > 0);
}

/** Statements that are started together share one round trip. */
export class PostgresLockedBook implements LockedBook {
  constructor(
    private readonly client: pg.ClientBase,
    private readonly ownerId: Id,
    readonly counters: Counters,
    readonly epoch: string,
  ) {}

  async findRecords(keys: RecordKey[]): Promise<Change[]> {
    const rows = await Promise.all(
      byCollection(keys).map(([collection, group]) =>
        this.run<{json: string}>(
          FIND_RECORDS[collection],
          group.map(key => key.id),
        ),
      ),
    );
    return rows.flat().map(row => JSON.parse(row.json) as Change);
  }

  async findTakenReceiptNos(receiptNos: number[]): Promise<number[]> {
    const rows = await this.run<{receiptNo: number}>(
      FIND_RECEIPT_NOS,
      receiptNos,
    );
    return rows.map(row => row.receiptNo);
  }

  async write({changes, counters}: BookWrite): Promise<void> {
    const upserts = byCollection(changes).map(([collection, group]) => {
      const rows = group.map(({record, cursor, sender}) => ({
        cursor,
        sender,
        ...record,
      }));
      return this.run(UPSERT_RECORDS[collection], JSON.stringify(rows));
    });
    await Promise.all([...upserts, this.saveCounters(counters)]);
  }

  private saveCounters(counters: Counters): Promise<unknown> {
    const {cursor, recordCount, recordBytes, nextReceiptNo} = counters;
    return this.run(
      SAVE_COUNTERS,
      cursor,
      recordCount,
      recordBytes,
      nextReceiptNo,
    );
  }

  /** The owner is each statement's first value. */
  private run<Row extends pg.QueryResultRow>(
    statement: Statement,
    ...values: unknown[]
  ): Promise<Row[]> {
    return run<Row>(this.client, statement, [this.ownerId, ...values]);
  }
}
