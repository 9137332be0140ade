import type {Book} from '../../domain/ledger/book';
import type {LocalDatabase} from '../db/LocalDatabase';

/** The book with every activity line among its records. */
export async function wholeBook(db: LocalDatabase): Promise<Book> {
  const activities = await db.feed.all();
  const shown = db.state.getState();
  return {...shown, records: {...shown.records, activities}};
}
