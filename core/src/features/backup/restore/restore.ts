import type {OnProgress} from '../../../data/db/LocalDatabase';
import {applyRestore, finishRestore} from '../../../data/restore/applyRestore';
import {
  removePending,
  storePending,
} from '../../../data/restore/pendingRestore.repository';
import {wholeBook} from '../../../data/restore/wholeBook';
import type {OpenAccount} from '../../../data/session/openAccount';
import type {Backup} from '../file/format';
import {planRestore, type RestorePlan, type Tally} from './planRestore';
import type {RestoreMode} from './wantedRecords';

export interface Comparison {
  tallies: Record<RestoreMode, Tally>;
  overwrittenByReplace: RestorePlan['overwritten'];
}

/** A replace would no longer do what its preview showed, so nothing was written. */
export class PreviewOutdated extends Error {}

function isSameSet(a: Set<string>, b: Set<string>): boolean {
  return a.size === b.size && [...a].every(item => b.has(item));
}

// Both sync first. Otherwise a deletion still on its way here would undo the restore.

export async function previewRestore(
  {db, sync}: OpenAccount,
  backup: Backup,
): Promise<Comparison> {
  await sync.syncNow();
  const {records} = await wholeBook(db);
  const planFor = (mode: RestoreMode): Promise<RestorePlan> =>
    planRestore(backup, records, mode, db.clock.nextStamp());
  const {tally: merge} = await planFor('merge');
  const {tally: replace, overwritten} = await planFor('replace');
  return {tallies: {merge, replace}, overwrittenByReplace: overwritten};
}

/** Resolves once the book on this device is restored. Sync then carries it to the others. */
export async function restoreBackup(
  {db, sync}: OpenAccount,
  backup: Backup,
  mode: RestoreMode,
  onProgress?: OnProgress,
  previewed?: Comparison,
): Promise<void> {
  // If an earlier restore cannot finish, this one takes its place.
  await finishRestore(db).catch(() => undefined);
  await sync.syncNow();
  const {records} = await wholeBook(db);
  const startedAt = db.clock.nextStamp();
  const {changes, overwritten} = await planRestore(
    backup,
    records,
    mode,
    startedAt,
  );
  // A merge needs no such check, since it keeps whatever is newer.
  if (
    mode === 'replace' &&
    previewed &&
    !isSameSet(overwritten, previewed.overwrittenByReplace)
  )
    throw new PreviewOutdated();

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
