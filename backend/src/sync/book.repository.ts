import type {Id} from '@ustapad/core/domain/records/fields';
import type {Change} from '@ustapad/core/domain/records/records';

import type {Caller} from '../auth/session.repository';
import type {RecordKey} from './recordKey';

export interface Counters {
  cursor: number;
  recordCount: number;
  nextReceiptNo: number;
}

export type AtCursor<Item> = Item & {cursor: number};

export interface BookWrite {
  changes: AtCursor<Change>[];
  counters: Counters;
}

export interface LockedBook {
  counters: Counters;
  epoch: string;
  findRecords(keys: RecordKey[]): Promise<Change[]>;
  findTakenReceiptNos(receiptNos: number[]): Promise<number[]>;
  write(write: BookWrite): Promise<void>;
}

export interface PageLimits {
  records: number;
  /** The record that reaches this size is the page's last. */
  bytes: number;
}

export interface Page {
  /** A JSON array of changes in cursor order, sent on without being parsed. */
  changesJson: string;
  recordCount: number;
  /** Null when the page is empty. */
  lastCursor: number | null;
  bookCursor: number;
  epoch: string;
}

/** To save a round trip, a call by a signed-out `caller` gives undefined. */
export interface BookRepository {
  /** Reads the session, the counters and the records from one snapshot. */
  readPage(
    caller: Caller,
    since: number,
    limits: PageLimits,
  ): Promise<Page | undefined>;
  /** The cursor of the record that comes so many `places` after `since`. */
  findCursor(
    ownerId: Id,
    since: number,
    places: number,
  ): Promise<number | undefined>;
  /** One transaction, during which no other writes to this book. */
  withLock<Result extends object>(
    caller: Caller,
    work: (book: LockedBook) => Promise<Result>,
  ): Promise<Result | undefined>;
}
