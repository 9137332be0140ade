import type {Id} from '../../domain/records/fields';
import {AccountStorage} from '../db/AccountStorage';
import {isRecordKey} from '../db/recordKeys';
import {CACHE_PREFIX} from '../db/cacheKeys';
import type {Platform} from '../platform';
import {POSITION_KEY} from '../sync/PositionStore';
import {RECORD_QUEUE_PREFIX, type QueueEntry} from '../sync/Queue';

/**
 * Copies a book on this device into a new account, with every record queued, and
 * moves its photos, which the first sync queues. Safe to repeat until that account is opened.
 */
export async function carryBook(
  platform: Platform,
  fromId: Id,
  ownerId: Id,
): Promise<void> {
  const from = new AccountStorage(platform, fromId);
  const to = new AccountStorage(platform, ownerId);
  const queued: QueueEntry = {
    version: new Date(platform.now()).toISOString(),
    isBulk: true,
  };

  // The account may have been open here before, and its cache would leave these records out.
  await to.removeMany(await to.keys(CACHE_PREFIX));

  const keys = await from.keys('', RECORD_QUEUE_PREFIX);
  const carried = keys.filter(
    key => key !== POSITION_KEY && !key.startsWith(CACHE_PREFIX),
  );
  for (const slice of from.inCalls(carried)) {
    const entries: [string, unknown][] = [];
    await from.readEach<object>(slice, (key, value) => {
      if (isRecordKey(key))
        entries.push(
          [key, {...value, ownerId}],
          [RECORD_QUEUE_PREFIX + key, queued],
        );
      else entries.push([key, value]);
    });
    await to.setMany(
      entries.map(([key, value]) => [key, JSON.stringify(value)]),
    );
  }

  const photoFiles = platform.photoFiles(fromId);
  for (const key of await photoFiles.keys())
    await photoFiles.moveTo(key, ownerId);
}
