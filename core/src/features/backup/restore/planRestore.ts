import {AppError} from '../../../data/AppError';
import type {RecordsById} from '../../../domain/ledger/book';
import {stampEdit} from '../../../domain/merge/stampEdit';
import {changedFields} from '../../../domain/merge/stamps';
import type {Instant} from '../../../domain/records/fields';
import {LIMITS} from '../../../domain/records/limits';
import {
  COLLECTIONS,
  isLive,
  type Change,
  type Collection,
  type RecordOf,
} from '../../../domain/records/records';
import {listRecords, type Backup} from '../file/format';
import {walkRecords} from '../file/walkRecords';
import {mergedInto, replacing, withoutFutureStamps} from './restoredVersions';
import {wantedRecords, type RestoreMode} from './wantedRecords';

type AnyRecord = RecordOf<Collection>;

/** As the user sees it: a record that is brought back is `added`. `kept` is newer in the book. */
export const OUTCOMES = ['added', 'changed', 'deleted', 'kept'] as const;
export type Outcome = (typeof OUTCOMES)[number];
export type Tally = Record<Collection, Record<Outcome, number>>;

export interface RestorePlan {
  /** Each is stamped to win over the version in the book. */
  changes: Change[];
  tally: Tally;
  /** Names each record in the book that is written over, and its version. */
  overwritten: Set<string>;
}

function emptyPlan(): RestorePlan {
  const counts = COLLECTIONS.map(collection => [
    collection,
    {added: 0, changed: 0, deleted: 0, kept: 0},
  ]);
  const tally = Object.fromEntries(counts) as Tally;
  return {changes: [], tally, overwritten: new Set()};
}

function outcomeOf(
  wanted: AnyRecord,
  current: AnyRecord | undefined,
): Outcome | null {
  if (current && isLive(current)) return isLive(wanted) ? 'changed' : 'deleted';
  return isLive(wanted) ? 'added' : null;
}

function checkRoomFor(changes: readonly Change[], book: RecordsById): void {
  const held = COLLECTIONS.reduce(
    (sum, collection) => sum + book[collection].size,
    0,
  );
  const added = changes.filter(
    ({collection, record}) => !book[collection].has(record.id),
  ).length;
  if (added > 0 && held + added > LIMITS.accountRecords)
    throw new AppError('record_limit');
}

/** Works out what a restore would write, and changes nothing. */
export async function planRestore(
  {records: file, exportedAt}: Backup,
  book: RecordsById,
  mode: RestoreMode,
  now: Instant,
): Promise<RestorePlan> {
  const plan = emptyPlan();
  // Listed now, so that what another device adds meanwhile is not deleted.
  const before = listRecords(book);
  const inFile = new Set<string>();

  function write(
    collection: Collection,
    wanted: AnyRecord,
    current?: AnyRecord,
  ): void {
    const outcome = outcomeOf(wanted, current);
    if (outcome) plan.tally[collection][outcome] += 1;
    if (current)
      plan.overwritten.add(`${collection}/${current.id}/${current.updatedAt}`);
    plan.changes.push({collection, record: wanted} as Change);
  }

  function take(collection: Collection, record: AnyRecord): void {
    inFile.add(collection + record.id);
    const wanted = withoutFutureStamps(record, exportedAt, now);
    const current = book[collection].get(wanted.id);
    // It keeps its stamps, so that a later merge can still tell which is newer.
    if (!current) return write(collection, wanted);
    if (changedFields(current, wanted).length === 0) return;

    const restored =
      mode === 'replace'
        ? replacing(current, wanted, now)
        : mergedInto(collection, current, wanted, now);
    if (restored === current) plan.tally[collection].kept += 1;
    else write(collection, restored, current);
  }

  function deleteIfLeftOver(collection: Collection, current: AnyRecord): void {
    if (isLive(current) && !inFile.has(collection + current.id))
      write(
        collection,
        stampEdit(collection, current, {...current, deletedAt: now}, now),
        current,
      );
  }

  await walkRecords(wantedRecords(file, book, mode), take);
  if (mode === 'replace') await walkRecords(before, deleteIfLeftOver);
  checkRoomFor(plan.changes, book);
  return plan;
}
