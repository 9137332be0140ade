import type {OnProgress} from '../../../data/db/LocalDatabase';
import {applyRestore, finishRestore} from '../../../data/restore/applyRestore';
import {
  removePending,
  storePending,
} from '../../../data/restore/pendingRestore.repository';
import {wholeBook} from '../../../data/restore/wholeBook';
import type {OpenAccount} from '../../../data/session/openAccount';
import type {Backup} from '../file/format';
import {planRestore, type Tally} from './planRestore';
import type {RestoreMode} from './wantedRecords';

// Both sync first. Otherwise a deletion still on its way here would undo the restore.

export async function previewRestore(
  {db, sync}: OpenAccount,
  backup: Backup,
): Promise<Record<RestoreMode, Tally>> {
  await sync.syncNow();
  const {records} = await wholeBook(db);
  const tallyOf = async (mode: RestoreMode): Promise<Tally> =>
    (await planRestore(backup, records, mode, db.clock.nextStamp())).tally;
  return {merge: await tallyOf('merge'), replace: await tallyOf('replace')};
}

/** Resolves once the book on this device is restored. Sync then carries it to the others. */
export async function restoreBackup(
  {db, sync}: OpenAccount,
  backup: Backup,
  mode: RestoreMode,
  onProgress?: OnProgress,
): Promise<void> {
  // If an earlier restore cannot finish, this one takes its place.
  await finishRestore(db).catch(() => undefined);
  await sync.syncNow();
  const {records} = await wholeBook(db);
  const startedAt = db.clock.nextStamp();
  const {changes} = await planRestore(backup, records, mode, startedAt);

  const pending = {startedAt, changes};
  try {
    await storePending(db.storage, pending);
  } catch (error) {
    // The device may be full: give the space back.
    await removePending(db.storage, pending);
    throw error;
  }
  await applyRestore(db, pending, onProgress);
}
