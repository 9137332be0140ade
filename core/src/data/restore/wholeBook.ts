import type {Book} from '../../domain/book';
import type {LocalBook} from '../book/LocalBook';

/** The book with every activity line among its records. */
export async function wholeBook(book: LocalBook): Promise<Book> {
  const activities = await book.feed.all();
  const shown = book.state.getState();
  return {...shown, records: {...shown.records, activities}};
}
