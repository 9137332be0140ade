import type {Id} from '@ustapad/core/domain/records/fields';
import {
  COLLECTIONS,
  type Change,
  type Collection,
} from '@ustapad/core/domain/records/records';
import {sql, type Kysely} from 'kysely';

import type {Database} from '../../database/database';
import type {
  AtCursor,
  BookWrite,
  Counters,
  LockedBook,
} from '../book.repository';
import type {RecordKey} from '../recordKey';
import {columnsOf} from './columns';
import {changeJson} from './readStatements';

/** The columns are listed in columns.ts, where the compiler checks them. */
type RecordTables = Record<Collection, Record<string, unknown>>;

function byCollection<Item extends {collection: Collection}>(
  items: Item[],
): [Collection, Item[]][] {
  return COLLECTIONS.map((name): [Collection, Item[]] => [
    name,
    items.filter(item => item.collection === name),
  ]).filter(([, group]) => group.length > 0);
}

export class PostgresLockedBook implements LockedBook {
  private readonly records: Kysely<RecordTables>;

  constructor(
    private readonly db: Database,
    private readonly ownerId: Id,
    readonly counters: Counters,
    readonly epoch: string,
  ) {
    this.records = db as unknown as Kysely<RecordTables>;
  }

  async findRecords(keys: RecordKey[]): Promise<Change[]> {
    const found: Change[] = [];
    for (const [collection, group] of byCollection(keys)) {
      const rows = await this.records
        .selectFrom(collection)
        .select(sql.raw<string>(changeJson(collection)).as('json'))
        .where('ownerId', '=', this.ownerId)
        .where('id', '=', sql`any(${group.map(key => key.id)})`)
        .execute();
      found.push(...rows.map(row => JSON.parse(row.json) as Change));
    }
    return found;
  }

  async findTakenReceiptNos(receiptNos: number[]): Promise<number[]> {
    const rows = await this.records
      .selectFrom('payments')
      .select('receiptNo')
      .where('ownerId', '=', this.ownerId)
      .where('receiptNo', '=', sql`any(${receiptNos})`)
      .$castTo<{receiptNo: number}>()
      .execute();
    return rows.map(row => row.receiptNo);
  }

  async write({changes, counters}: BookWrite): Promise<void> {
    for (const [collection, group] of byCollection(changes))
      await this.upsert(collection, group);
    await this.db
      .updateTable('books')
      .set(counters)
      .where('ownerId', '=', this.ownerId)
      .execute();
  }

  private async upsert(
    collection: Collection,
    changes: AtCursor<Change>[],
  ): Promise<void> {
    const {ownerId} = this;
    const fields = ['cursor', ...columnsOf(collection).map(({field}) => field)];
    const newValues = Object.fromEntries(
      fields.map(field => [field, sql.ref(`excluded.${field}`)]),
    );
    await this.records
      .insertInto(collection)
      .values(
        changes.map(({record, cursor}) => ({
          ...record,
          ownerId,
          cursor,
          stamps: record.stamps ?? null,
          // pg would send a list as a PostgreSQL array, and these columns are JSON.
          ...('lines' in record && {lines: JSON.stringify(record.lines)}),
          ...('changes' in record && {changes: JSON.stringify(record.changes)}),
        })),
      )
      .onConflict(conflict =>
        conflict.columns(['ownerId', 'id']).doUpdateSet(newValues),
      )
      .execute();
  }
}
