import type {Book} from '../../domain/ledger/book';
import type {LocalDatabase} from '../db/LocalDatabase';

/** The book with every activity line among its records. */
export async function wholeBook(db: LocalDatabase): Promise<Book> {
  await db.whenWhole();
  const activities = await db.feed.all();
  // A download or an import may have stored more than screens show yet.
  await db.publish();
  const shown = db.state.getState();
  return {...shown, records: {...shown.records, activities}};
}
