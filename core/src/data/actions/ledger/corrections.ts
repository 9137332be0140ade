import {changedFields} from '../../../domain/merge/stamps';
import {
  isLive,
  type Change,
  type Job,
  type Payment,
} from '../../../domain/records/records';
import type {Edit} from '../../db/Edit';
import type {LocalDatabase} from '../../db/LocalDatabase';
import {logEntry} from './logEntry';

type EntryChange = Change<'jobs' | 'payments'>;

/** A job or a payment as a save left it. One that the save added has no `before`. */
export type Correction = EntryChange & {before: Job | Payment | undefined};

/** The entries that an edit has written, such as a job and the write-off that followed it. */
export function correctionsIn(edit: Edit): Correction[] {
  return edit.changes.flatMap(change =>
    change.collection === 'jobs' || change.collection === 'payments'
      ? {...change, before: edit.find(change.collection, change.record.id)}
      : [],
  );
}

/** Puts back only the fields that were corrected, so another device's edit to the rest stays. */
export function undoCorrections(
  db: LocalDatabase,
  corrections: readonly Correction[],
): Promise<void> {
  return db.save(edit => corrections.forEach(each => undo(edit, each)));
}

function undo(edit: Edit, {collection, record, before}: Correction): void {
  const current = edit.get(collection, record.id);
  const fields = before
    ? replacedFields(before, record)
    : {deletedAt: edit.now};
  const undone = edit.put(collection, {...current, ...fields});
  if (undone === current) return;

  const entry = {collection, record: undone} as EntryChange;
  if (isLive(current) && isLive(undone))
    logEntry(edit, 'edited', entry, current);
  else if (isLive(current)) logEntry(edit, 'deleted', entry);
  else if (isLive(undone)) logEntry(edit, 'restored', entry);
}

function replacedFields(before: Job | Payment, after: Job | Payment): object {
  const changed = changedFields(before, after);
  return Object.fromEntries(
    Object.entries(before).filter(([name]) => changed.includes(name)),
  );
}
