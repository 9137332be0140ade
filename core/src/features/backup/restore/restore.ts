import type {LocalDatabase, OnProgress} from '../../../data/db/LocalDatabase';
import {applyRestore, finishRestore} from '../../../data/restore/applyRestore';
import {
  storePending,
  type PendingRestore,
} from '../../../data/restore/pendingRestore.repository';
import {wholeBook} from '../../../data/restore/wholeBook';
import type {OpenAccount} from '../../../data/session/openAccount';
import {COLLECTIONS} from '../../../domain/records/records';
import type {Backup} from '../file/format';
import {halvesOf} from '../halvesOf';
import {pairRecords} from './pairRecords';
import {RestorePlan, type Tally, type Versions} from './RestorePlan';
import type {RestoreMode} from './wantedRecords';

export interface Comparison {
  tallies: Record<RestoreMode, Tally>;
  overwrittenByReplace: Versions;
}

/** A replace would no longer do what its preview showed, so nothing was written. */
export class PreviewOutdated extends Error {}

function areSame(a: Versions, b: Versions): boolean {
  return COLLECTIONS.every(
    name =>
      a[name].size === b[name].size &&
      [...a[name].keys()].every(id => a[name].get(id) === b[name].get(id)),
  );
}

// Both sync first. Otherwise a deletion still on its way here would undo the restore.

export async function previewRestore(
  {db, sync}: OpenAccount,
  backup: Backup,
  onProgress?: OnProgress,
): Promise<Comparison> {
  await sync.syncNow();
  const book = await wholeBook(db);
  const circumstances = {
    exportedAt: backup.exportedAt,
    now: db.clock.nextStamp(),
    bookSize: book.size,
  };
  const merge = new RestorePlan('merge', circumstances);
  const replace = new RestorePlan('replace', circumstances);
  await pairRecords(
    backup,
    book,
    (collection, pairs) => {
      merge.take(collection, pairs);
      replace.take(collection, pairs);
    },
    onProgress,
  );
  return {
    tallies: {merge: merge.tally, replace: replace.tally},
    overwrittenByReplace: replace.overwritten,
  };
}

/** Stores every change that the restore will make, and leaves the book as it is. */
async function storePlan(
  db: LocalDatabase,
  backup: Backup,
  mode: RestoreMode,
  onProgress: OnProgress,
  previewed?: Comparison,
): Promise<PendingRestore> {
  const book = await wholeBook(db);
  const now = db.clock.nextStamp();
  const {exportedAt} = backup;
  const plan = new RestorePlan(mode, {exportedAt, now, bookSize: book.size});
  return storePending(db.storage, now, async add => {
    await pairRecords(
      backup,
      book,
      (collection, pairs) => add(plan.take(collection, pairs)),
      onProgress,
    );
    // A merge needs no such check, since it keeps whatever is newer.
    if (
      mode === 'replace' &&
      previewed &&
      !areSame(plan.overwritten, previewed.overwrittenByReplace)
    )
      throw new PreviewOutdated();
  });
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
  const [onPlanned, onApplied] = halvesOf(onProgress);
  const pending = await storePlan(db, backup, mode, onPlanned, previewed);
  await applyRestore(db, pending, onApplied);
}
