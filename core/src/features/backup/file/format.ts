import type {Instant} from '../../../domain/records/fields';
import {LIMITS} from '../../../domain/records/limits';
import type {
  Collection,
  Payment,
  RecordOf,
} from '../../../domain/records/records';
import type {Piece} from './pieces';

export const BACKUP_FORMAT = 'ustapad-backup';
export const SCHEMA_VERSION = 1;

/** A file up to this size is parsed whole and kept in memory, which is several times as quick. */
export const SMALL_FILE_BYTES = 10 * 1024 * 1024;

/** A file in which every record has been checked. */
export interface Backup {
  exportedAt: Instant;
  /** Deleted records too. */
  lists: {[C in Collection]: Piece<RecordOf<C>>[]};
  liveCounts: Record<Collection, number>;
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
