import {AppError} from '../../../data/AppError';
import {stampAfter} from '../../../data/db/Clock';
import type {RecordsById} from '../../../domain/ledger/book';
import type {Instant} from '../../../domain/records/fields';
import {LIMITS} from '../../../domain/records/limits';
import {
  COLLECTIONS,
  isLive,
  type Change,
  type Collection,
  type RecordOf,
} from '../../../domain/records/records';
import {listRecords, type RecordLists} from '../file/format';
import {walkRecords} from '../file/walkRecords';
import {wantedRecords, type RestoreMode} from './wantedRecords';

type AnyRecord = RecordOf<Collection>;

/** As the user sees it: a record that is brought back is `added`. `kept` is newer in the book. */
export const OUTCOMES = ['added', 'changed', 'deleted', 'kept'] as const;
export type Outcome = (typeof OUTCOMES)[number];
export type Tally = Record<Collection, Record<Outcome, number>>;

export interface RestorePlan {
  /** Each is stamped later than the version in the book. */
  changes: Change[];
  tally: Tally;
}

const NOT_CONTENT = ['ownerId', 'updatedAt'];

function isSameContent(
  wanted: Record<string, unknown>,
  current: Record<string, unknown>,
): boolean {
  return Object.keys(wanted).every(
    field =>
      wanted[field] === current[field] ||
      NOT_CONTENT.includes(field) ||
      JSON.stringify(wanted[field]) === JSON.stringify(current[field]),
  );
}

function emptyPlan(): RestorePlan {
  const counts = COLLECTIONS.map(collection => [
    collection,
    {added: 0, changed: 0, deleted: 0, kept: 0},
  ]);
  return {changes: [], tally: Object.fromEntries(counts) as Tally};
}

function outcomeOf(
  wanted: AnyRecord,
  current: AnyRecord | undefined,
): Outcome | null {
  if (current && isLive(current)) return isLive(wanted) ? 'changed' : 'deleted';
  return isLive(wanted) ? 'added' : null;
}

/** A record that wins anyway keeps its stamp, so that a later merge can still tell which is newer. */
function stampedToWin(
  wanted: AnyRecord,
  current: AnyRecord | undefined,
  now: Instant,
): AnyRecord {
  if (!current || wanted.updatedAt > current.updatedAt) return wanted;
  return {...wanted, updatedAt: stampAfter(current.updatedAt, now)};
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
  file: RecordLists,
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
    plan.changes.push({
      collection,
      record: stampedToWin(wanted, current, now),
    } as Change);
  }

  function take(collection: Collection, wanted: AnyRecord): void {
    inFile.add(collection + wanted.id);
    const current = book[collection].get(wanted.id);
    if (current && isSameContent(wanted, current)) return;
    const isOutdated = current && current.updatedAt > wanted.updatedAt;
    if (mode === 'merge' && isOutdated) plan.tally[collection].kept += 1;
    else write(collection, wanted, current);
  }

  function deleteIfLeftOver(collection: Collection, current: AnyRecord): void {
    if (isLive(current) && !inFile.has(collection + current.id))
      write(collection, {...current, deletedAt: now}, current);
  }

  await walkRecords(wantedRecords(file, book, mode), take);
  if (mode === 'replace') await walkRecords(before, deleteIfLeftOver);
  checkRoomFor(plan.changes, book);
  return plan;
}
