import {mergeRecords} from '../../domain/merge/mergeRecords';
import type {Change} from '../../domain/records/records';
import {codeOf, type ErrorCode} from '../AppError';
import type {LocalDatabase, OnProgress} from '../db/LocalDatabase';
import {createYielder} from '../scheduling';
import {
  readPending,
  readPiece,
  removePending,
  type PendingRestore,
} from './pendingRestore.repository';

/** Trying again would fail the same way, so the rest of the restore is dropped. */
const LASTING_FAILURES: readonly ErrorCode[] = [
  'invalid_record',
  'record_limit',
];

/**
 * The changes were stamped when the restore began. Applying them again skips
 * both what is already written and what has been edited since, on any device.
 */
async function applyPiece(
  db: LocalDatabase,
  changes: readonly Change[],
): Promise<void> {
  const lines = await db.feed.withIds(
    changes
      .filter(({collection}) => collection === 'activities')
      .map(({record}) => record.id),
  );
  await db.storeEach(changes, (edit, {collection, record}) => {
    const current =
      collection === 'activities'
        ? lines.get(record.id)
        : edit.find(collection, record.id);
    const merged = current ? mergeRecords(collection, current, record) : record;
    if (merged !== current) edit.putStamped(collection, merged);
  });
}

/** The book redraws once, at the end. */
export async function applyRestore(
  db: LocalDatabase,
  pending: PendingRestore,
  onProgress?: OnProgress,
): Promise<void> {
  const yieldIfSlow = createYielder();
  try {
    for (const [index, key] of pending.pieceKeys.entries()) {
      await applyPiece(db, await readPiece(db.storage, pending, key));
      onProgress?.(index + 1, pending.pieceKeys.length);
      await yieldIfSlow();
    }
  } catch (error) {
    if (LASTING_FAILURES.includes(codeOf(error)))
      await removePending(db.storage, pending);
    throw error;
  } finally {
    await db.publish();
  }
  await removePending(db.storage, pending);
}

/** Finishes a restore that was cut off. Needs no network. */
export async function finishRestore(db: LocalDatabase): Promise<void> {
  const pending = await readPending(db.storage);
  if (pending) await applyRestore(db, pending);
}
