import {BookStore} from '@ustapad/core/data/db/BookStore';
import {RecordIndex} from '@ustapad/core/data/db/RecordIndex';
import type {Book} from '@ustapad/core/domain/ledger/book';
import type {Day} from '@ustapad/core/domain/records/fields';
import {
  type Change,
  type Collection,
  COLLECTIONS,
  type RecordOf,
} from '@ustapad/core/domain/records/records';

import {someSettings, TODAY} from './records';

export type RecordLists = {[C in Collection]?: readonly RecordOf<C>[]};

export function changesOf(records: RecordLists): Change[] {
  return COLLECTIONS.flatMap(collection =>
    (records[collection] ?? []).map(record => ({collection, record}) as Change),
  );
}

/** The book that a device holding these changes shows. */
export async function bookFrom(
  changes: readonly Change[],
  today: Day = TODAY,
): Promise<Book> {
  const index = new RecordIndex();
  for (const change of changes) index.put(change);
  const store = new BookStore(index, () => today, someSettings());
  store.markWhole();
  await store.publish();
  return store.state.getState();
}

export function aBook(
  records: RecordLists = {},
  today: Day = TODAY,
): Promise<Book> {
  return bookFrom(changesOf(records), today);
}
