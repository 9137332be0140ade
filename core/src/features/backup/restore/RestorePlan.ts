import {AppError} from '../../../data/AppError';
import {stampEdit} from '../../../domain/merge/stampEdit';
import {changedFields} from '../../../domain/merge/stamps';
import {perCollection} from '../../../domain/records/collections';
import type {Id, Instant} from '../../../domain/records/fields';
import {LIMITS} from '../../../domain/records/limits';
import {
  isLive,
  type Change,
  type Collection,
  type RecordOf,
} from '../../../domain/records/records';
import type {Pair} from './pairRecords';
import {mergedInto, replacing, withoutFutureStamps} from './restoredVersions';
import type {RestoreMode} from './wantedRecords';

type AnyRecord = RecordOf<Collection>;

/** As the user sees it: a record that is brought back is `added`. `kept` is newer in the book. */
export const OUTCOMES = ['added', 'changed', 'deleted', 'kept'] as const;
export type Outcome = (typeof OUTCOMES)[number];
export type Tally = Record<Collection, Record<Outcome, number>>;

/** Each record's `updatedAt`. */
export type Versions = Record<Collection, Map<Id, Instant>>;

interface Circumstances {
  exportedAt: Instant;
  now: Instant;
  /** How many records the book holds. */
  bookSize: number;
}

function outcomeOf(wanted: AnyRecord, inBook?: AnyRecord): Outcome | null {
  if (inBook && isLive(inBook)) return isLive(wanted) ? 'changed' : 'deleted';
  return isLive(wanted) ? 'added' : null;
}

/** Works out, piece by piece, what a restore would write. It changes nothing. */
export class RestorePlan {
  readonly tally: Tally = perCollection(() => ({
    added: 0,
    changed: 0,
    deleted: 0,
    kept: 0,
  }));
  /** The records in the book that are written over. */
  readonly overwritten: Versions = perCollection(() => new Map());
  private newRecords = 0;

  constructor(
    private readonly mode: RestoreMode,
    private readonly circumstances: Circumstances,
  ) {}

  /** Counts these records in, and returns their changes, each stamped to win over the version in the book. */
  take(collection: Collection, pairs: readonly Pair[]): Change[] {
    return pairs.flatMap(pair => {
      const record = this.versionToWrite(collection, pair);
      if (!record) return [];
      this.count(collection, record, pair.inBook);
      return {collection, record} as Change;
    });
  }

  private versionToWrite(collection: Collection, pair: Pair): AnyRecord | null {
    if (pair.inFile) return this.restored(collection, pair.inFile, pair.inBook);
    if (this.mode === 'merge') return null;

    const {inBook, unedited} = pair;
    // A ready-made template that the file lacks had not been edited when the backup was made.
    if (unedited) return this.restored(collection, unedited, inBook);
    if (!isLive(inBook)) return null;
    const {now} = this.circumstances;
    return stampEdit(collection, inBook, {...inBook, deletedAt: now}, now);
  }

  private restored(
    collection: Collection,
    record: AnyRecord,
    inBook?: AnyRecord,
  ): AnyRecord | null {
    const {exportedAt, now} = this.circumstances;
    const wanted = withoutFutureStamps(record, exportedAt, now);
    // It keeps its stamps, so that a later merge can still tell which is newer.
    if (!inBook) return wanted;
    if (changedFields(inBook, wanted).length === 0) return null;
    if (this.mode === 'replace') return replacing(inBook, wanted, now);

    const merged = mergedInto(collection, inBook, wanted, now);
    if (merged !== inBook) return merged;
    this.tally[collection].kept += 1;
    return null;
  }

  private count(
    collection: Collection,
    written: AnyRecord,
    inBook?: AnyRecord,
  ): void {
    const outcome = outcomeOf(written, inBook);
    if (outcome) this.tally[collection][outcome] += 1;
    if (inBook) {
      this.overwritten[collection].set(inBook.id, inBook.updatedAt);
      return;
    }
    this.newRecords += 1;
    if (this.circumstances.bookSize + this.newRecords > LIMITS.accountRecords)
      throw new AppError('record_limit');
  }
}
