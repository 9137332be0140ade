import type {Customer, Job, Payment} from '../records/records';
import {newestFirst} from '../values/order';
import {isWithin, type Period} from '../values/periods';
import type {Book} from './book';
import {entryTotals, type EntryTotals} from './entryTotals';
import type {Ledger} from './ledger';

export interface EntryRow<Entry> {
  record: Entry;
  customer: Customer;
}

export interface EntryList<Entry> {
  /** Newest first. */
  rows: EntryRow<Entry>[];
  totals: EntryTotals;
}

function rowsIn<Entry extends Job | Payment>(
  book: Book,
  period: Period | null,
  entriesOf: (ledger: Ledger) => readonly Entry[],
): EntryRow<Entry>[] {
  const rows: EntryRow<Entry>[] = [];
  for (const ledger of book.ledgers.values()) {
    for (const record of entriesOf(ledger)) {
      if (!isWithin(record.date, period)) continue;
      rows.push({record, customer: ledger.customer});
    }
  }
  return rows.sort((a, b) => newestFirst(a.record, b.record));
}

export function listJobs(book: Book, period: Period | null): EntryList<Job> {
  const rows = rowsIn(book, period, ledger => ledger.jobs);
  return {rows, totals: entryTotals({jobs: rows.map(row => row.record)})};
}

export function listPayments(
  book: Book,
  period: Period | null,
): EntryList<Payment> {
  const rows = rowsIn(book, period, ledger => ledger.payments);
  return {rows, totals: entryTotals({payments: rows.map(row => row.record)})};
}
