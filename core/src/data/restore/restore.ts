import type {Backup} from '../../documents/backup/format';
import type {OnProgress} from '../book/LocalBook';
import type {OpenAccount} from '../session/openAccount';
import {applyRestore, finishRestore} from './applyRestore';
import {removePending, storePending} from './pendingRestore.repository';
import {planRestore, type Tally} from './planRestore';
import type {RestoreMode} from './wantedRecords';
import {wholeBook} from './wholeBook';

// Both sync first. Otherwise a deletion still on its way here would undo the restore.

export async function previewRestore(
  {book, sync}: OpenAccount,
  backup: Backup,
): Promise<Record<RestoreMode, Tally>> {
  await sync.syncNow();
  const {records} = await wholeBook(book);
  const tallyOf = async (mode: RestoreMode): Promise<Tally> =>
    (await planRestore(backup.records, records, mode, book.clock.nextStamp()))
      .tally;
  return {merge: await tallyOf('merge'), replace: await tallyOf('replace')};
}

/** Resolves once the book on this device is restored. Sync then carries it to the others. */
export async function restoreBackup(
  {book, sync}: OpenAccount,
  backup: Backup,
  mode: RestoreMode,
  onProgress?: OnProgress,
): Promise<void> {
  await finishRestore(book);
  await sync.syncNow();
  const {records} = await wholeBook(book);
  const startedAt = book.clock.nextStamp();
  const {changes} = await planRestore(backup.records, records, mode, startedAt);

  const pending = {startedAt, changes};
  try {
    await storePending(book.storage, pending);
  } catch (error) {
    // The device may be full: give the space back.
    await removePending(book.storage, pending);
    throw error;
  }
  await applyRestore(book, pending, onProgress);
}
