import type {PullQuery} from '@ustapad/core/contract/sync';
import type {Id} from '@ustapad/core/domain/records/fields';
import type {Change} from '@ustapad/core/domain/records/records';

import type {Caller} from '../auth/session.repository';
import type {RecordKey} from './recordKey';

export interface Counters {
  cursor: number;
  recordCount: number;
  /** Of the records as JSON. */
  recordBytes: number;
  nextReceiptNo: number;
}

/** With a `sender`, that device has this very version and need not pull it. */
export type SentChange = Change & {sender?: Id};

export type AtCursor<Item> = Item & {cursor: number};

export interface BookWrite {
  changes: AtCursor<SentChange>[];
  counters: Counters;
}

export interface LockedBook {
  counters: Counters;
  epoch: string;
  findRecords(keys: RecordKey[]): Promise<Change[]>;
  findTakenReceiptNos(receiptNos: number[]): Promise<number[]>;
  write(write: BookWrite): Promise<void>;
}

export type PageQuery = Pick<PullQuery, 'since' | 'collections' | 'sender'>;

export interface PageLimits {
  records: number;
  /** The record that reaches this size is the page's last. */
  bytes: number;
}

export interface Page {
  /** A JSON array of changes in cursor order, sent on without being parsed. */
  changesJson: string;
  /** The cursor of the last record, if a limit ended the page. */
  cutAt: number | null;
  bookCursor: number;
  epoch: string;
}

/** To save a round trip, a call by a signed-out `caller` gives undefined. */
export interface BookRepository {
  /** Reads the session, the counters and the records from one snapshot. */
  readPage(
    caller: Caller,
    query: PageQuery,
    limits: PageLimits,
  ): Promise<Page | undefined>;
  /** One transaction, during which no other writes to this book. */
  withLock<Result extends object>(
    caller: Caller,
    work: (book: LockedBook) => Promise<Result>,
  ): Promise<Result | undefined>;
}
