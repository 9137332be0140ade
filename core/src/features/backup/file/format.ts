import type {RecordsById} from '../../../domain/ledger/book';
import type {Instant} from '../../../domain/records/fields';
import {LIMITS} from '../../../domain/records/limits';
import {
  COLLECTIONS,
  type Collection,
  type Payment,
  type RecordOf,
} from '../../../domain/records/records';

export const BACKUP_FORMAT = 'ustapad-backup';
export const SCHEMA_VERSION = 1;

export type RecordLists = {[C in Collection]: RecordOf<C>[]};

export interface Backup {
  exportedAt: Instant;
  /** Deleted ones too. */
  records: RecordLists;
}

export function listRecords(records: RecordsById): RecordLists {
  const lists = COLLECTIONS.map(collection => [
    collection,
    [...records[collection].values()],
  ]);
  return Object.fromEntries(lists) as RecordLists;
}

export function countRecords(
  lists: Record<Collection, readonly unknown[]>,
): number {
  return COLLECTIONS.reduce(
    (sum, collection) => sum + lists[collection].length,
    0,
  );
}

/** The server numbers payments without touching the counter in the settings. */
export function nextReceiptNoAfter(
  payments: Iterable<Payment>,
  counter: number,
): number {
  let next = counter;
  for (const {receiptNo} of payments)
    next = Math.max(next, (receiptNo ?? 0) + 1);
  return Math.min(next, LIMITS.receiptNo);
}
