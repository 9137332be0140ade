import type {Money} from '../records/fields';
import type {Customer, Job, Payment} from '../records/records';
import {newestFirst} from '../values/order';
import {isWithin, type Period} from '../values/periods';
import type {Book} from './book';
import type {Ledger} from './ledger';

export interface EntryRow<Entry> {
  record: Entry;
  customer: Customer;
}

export interface EntryList<Entry> {
  /** Newest first. */
  rows: EntryRow<Entry>[];
  /** Of every row, whatever its kind. `periodReport` has billed and collected. */
  total: Money;
}

function listEntries<Entry extends Job | Payment>(
  book: Book,
  period: Period | null,
  entriesOf: (ledger: Ledger) => readonly Entry[],
): EntryList<Entry> {
  const rows: EntryRow<Entry>[] = [];
  let total = 0;
  for (const ledger of book.ledgers.values()) {
    for (const record of entriesOf(ledger)) {
      if (!isWithin(record.date, period)) continue;
      rows.push({record, customer: ledger.customer});
      total += record.amount;
    }
  }
  return {rows: rows.sort((a, b) => newestFirst(a.record, b.record)), total};
}

export function listJobs(book: Book, period: Period | null): EntryList<Job> {
  return listEntries(book, period, ledger => ledger.jobs);
}

export function listPayments(
  book: Book,
  period: Period | null,
): EntryList<Payment> {
  return listEntries(book, period, ledger => ledger.payments);
}
