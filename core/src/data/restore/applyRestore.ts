import {mergeRecords} from '../../domain/merge/mergeRecords';
import {codeOf, type ErrorCode} from '../AppError';
import type {LocalDatabase, OnProgress} from '../db/LocalDatabase';
import {
  readPending,
  removePending,
  type PendingRestore,
} from './pendingRestore.repository';
import {wholeBook} from './wholeBook';

/** Trying again would fail the same way, so the rest of the restore is dropped. */
const LASTING_FAILURES: readonly ErrorCode[] = [
  'invalid_record',
  'record_limit',
];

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
  try {
    await db.saveEach(
      pending.changes,
      (edit, {collection, record}) => {
        const current =
          edit.find(collection, record.id) ??
          records[collection].get(record.id);
        const merged = current
          ? mergeRecords(collection, current, record)
          : record;
        if (merged !== current) edit.putStamped(collection, merged);
      },
      onProgress,
    );
  } catch (error) {
    if (LASTING_FAILURES.includes(codeOf(error)))
      await removePending(db.storage, pending);
    throw error;
  }
  await removePending(db.storage, pending);
}

/** Finishes a restore that was cut off. Needs no network. */
export async function finishRestore(db: LocalDatabase): Promise<void> {
  const pending = await readPending(db.storage);
  if (pending) await applyRestore(db, pending);
}
