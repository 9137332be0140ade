import {AppError} from '../../data/AppError';
import {LocalDatabase, type OnProgress} from '../../data/db/LocalDatabase';
import type {Platform} from '../../data/platform';
import {wholeBook} from '../../data/restore/wholeBook';
import type {OpenAccount} from '../../data/session/openAccount';
import type {LongTextFile} from '../../documents/files';
import type {Id} from '../../domain/records/fields';
import {defaultSettings} from '../../domain/settings/settings';
import {backupFileOf} from './file/backupFileOf';

/** Works offline, once the first download has finished. */
export async function makeBackup(
  {db, sync}: OpenAccount,
  onProgress?: OnProgress,
): Promise<LongTextFile> {
  if (sync.state.getState().lastSyncedAt === null)
    throw new AppError('book_not_ready');
  return backupFileOf(await wholeBook(db), db.clock.nextStamp(), onProgress);
}

/** For the book that a refused session left on this device. */
export async function makeWaitingBackup(
  platform: Platform,
  accountId: Id,
  onProgress?: OnProgress,
): Promise<LongTextFile> {
  const db = new LocalDatabase(
    platform,
    accountId,
    defaultSettings(platform.locale),
  );
  await db.open();
  return backupFileOf(await wholeBook(db), db.clock.nextStamp(), onProgress);
}
