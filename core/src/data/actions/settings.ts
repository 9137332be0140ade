import {SETTINGS_ID, type Settings} from '../../domain/records';
import {AppError} from '../AppError';
import type {LocalBook} from '../book/LocalBook';

export function updateSettings(
  book: LocalBook,
  change: Partial<Settings>,
): Promise<void> {
  return book.save(edit => {
    const settings = edit.find('settings', SETTINGS_ID);
    // They have not arrived yet, and this phone's defaults would replace them.
    if (!settings) throw new AppError('book_not_ready');
    edit.save('settings', SETTINGS_ID, {...settings, ...change});
  });
}

/** Once the server is known to have none, so that every device shows the same currency. */
export function saveFirstSettings(book: LocalBook): Promise<void> {
  return book.save(edit => {
    if (!edit.find('settings', SETTINGS_ID))
      edit.createDefault('settings', edit.book.settings, SETTINGS_ID);
  });
}
