import {writeBackup, type BackupFile} from '../../documents/backup/writeBackup';
import {AppError} from '../AppError';
import type {OnProgress} from '../book/LocalBook';
import type {OpenAccount} from '../session/openAccount';
import {wholeBook} from './wholeBook';

/** Works offline, once the first download has finished. */
export async function makeBackup(
  {book, sync}: OpenAccount,
  onProgress?: OnProgress,
): Promise<BackupFile> {
  if (sync.state.getState().lastSyncedAt === null)
    throw new AppError('book_not_ready');
  return writeBackup(await wholeBook(book), book.clock.nextStamp(), onProgress);
}
