import type {LocalDatabase, OnProgress} from '../db/LocalDatabase';
import {
  readPending,
  removePending,
  type PendingRestore,
} from './pendingRestore.repository';
import {wholeBook} from './wholeBook';

/**
 * The changes were stamped when the restore began. Applying them again skips
 * both what is already written and what has been edited since, on any device.
 */
export async function applyRestore(
  db: LocalDatabase,
  pending: PendingRestore,
  onProgress?: OnProgress,
): Promise<void> {
  const {records} = await wholeBook(db);
  await db.saveEach(
    pending.changes,
    (edit, {collection, record}) => {
      const current = records[collection].get(record.id);
      if (!current || current.updatedAt < record.updatedAt)
        edit.putStamped(collection, record);
    },
    onProgress,
  );
  await removePending(db.storage, pending);
}

/** Finishes a restore that was cut off. Needs no network. */
export async function finishRestore(db: LocalDatabase): Promise<void> {
  const pending = await readPending(db.storage);
  if (pending) await applyRestore(db, pending);
}
