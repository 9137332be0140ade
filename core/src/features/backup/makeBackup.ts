import {AppError} from '../../data/AppError';
import type {OnProgress} from '../../data/db/LocalDatabase';
import {wholeBook} from '../../data/restore/wholeBook';
import type {OpenAccount} from '../../data/session/openAccount';
import {writeBackup, type BackupFile} from './file/writeBackup';

/** Works offline, once the first download has finished. */
export async function makeBackup(
  {db, sync}: OpenAccount,
  onProgress?: OnProgress,
): Promise<BackupFile> {
  if (sync.state.getState().lastSyncedAt === null)
    throw new AppError('book_not_ready');
  return writeBackup(await wholeBook(db), db.clock.nextStamp(), onProgress);
}
