import type {Book} from '../../domain/ledger/book';
import {perCollection} from '../../domain/records/collections';
import type {Id} from '../../domain/records/fields';
import type {Collection, RecordOf} from '../../domain/records/records';
import type {LocalDatabase} from '../db/LocalDatabase';

/** The book at one moment, and all its activity lines, which stay in storage until `find` reads some. */
export interface WholeBook extends Book {
  /** Of every record, deleted ones too. */
  ids: Record<Collection, Id[]>;
  size: number;
  /** The result holds at least those of `ids` that exist. */
  find(
    collection: Collection,
    ids: readonly Id[],
  ): Promise<ReadonlyMap<Id, RecordOf<Collection>>>;
}

export async function wholeBook(db: LocalDatabase): Promise<WholeBook> {
  await db.whenWhole();
  const lineIds = await db.feed.ids();
  // A download or an import may have stored more than screens show yet.
  await db.publish();
  const book = db.state.getState();
  const ids = perCollection(collection =>
    collection === 'activities'
      ? lineIds
      : [...book.records[collection].keys()],
  );
  return {
    ...book,
    ids,
    size: Object.values(ids).reduce((sum, {length}) => sum + length, 0),
    find: async (collection, wanted) =>
      collection === 'activities'
        ? db.feed.withIds(wanted)
        : book.records[collection],
  };
}
