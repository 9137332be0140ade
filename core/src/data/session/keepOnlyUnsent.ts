import type {Id} from '../../domain/records/fields';
import {AccountStorage} from '../db/AccountStorage';
import type {Platform} from '../platform';
import {POSITION_KEY} from '../sync/PositionStore';
import {PHOTO_QUEUE_PREFIX, RECORD_QUEUE_PREFIX} from '../sync/Queue';
import {VERSION_KEY} from './upgradeStorage';

/** Erases an account's book, except for the queued records and photos. Safe to repeat. */
export function keepOnlyUnsent(
  platform: Platform,
  accountId: Id,
): Promise<void> {
  const storage = new AccountStorage(platform, accountId);
  const photoFiles = platform.photoFiles(accountId);
  return storage.exclusively(async () => {
    // The position goes first, so that the book is downloaded again even if this is cut off.
    await storage.removeMany([POSITION_KEY]);

    const keys = new Set(await storage.keys(''));
    const isKept = (key: string): boolean =>
      key === VERSION_KEY ||
      key.startsWith(RECORD_QUEUE_PREFIX) ||
      key.startsWith(PHOTO_QUEUE_PREFIX) ||
      keys.has(RECORD_QUEUE_PREFIX + key);
    await storage.removeMany([...keys].filter(key => !isKept(key)));

    for (const key of await photoFiles.keys())
      if (!keys.has(PHOTO_QUEUE_PREFIX + key)) await photoFiles.remove(key);
  });
}
