import {AGING_BUCKETS, agingAsOf, type AgingBucket} from '../ledger/aging';
import type {Book} from '../ledger/book';
import type {Ledger} from '../ledger/ledger';
import type {Day, Money} from '../records/fields';
import {PAYMENT_METHODS} from '../records/records';
import {addMonths} from '../values/days';
import {monthOf, type Period} from '../values/periods';
import {takingsIn, type Takings} from './takings';

export interface PeriodReport extends Takings {
  collected: Money;
  /** Collected over billed, 0.75 for 75%, and never negative. Null when nothing was billed. */
  rate: number | null;
}

export interface MonthReport extends PeriodReport {
  /** Its first day. */
  month: Day;
}

export interface AgingRow {
  bucket: AgingBucket;
  amount: Money;
  customers: number;
}

function reportOf(takings: Takings): PeriodReport {
  const {billed, refunded, byMethod} = takings;
  const received = PAYMENT_METHODS.reduce(
    (total, method) => total + byMethod[method],
    0,
  );
  const collected = received - refunded;
  return {
    ...takings,
    collected,
    rate: billed === 0 ? null : Math.max(collected, 0) / billed,
  };
}

export function periodReport(book: Book, period: Period | null): PeriodReport {
  return reportOf(takingsIn(book, period));
}

/** Twelve months, oldest first, ending with the month of `lastDay`. */
export function monthlyReports(
  book: Book,
  lastDay: Day = book.today,
): MonthReport[] {
  return Array.from({length: 12}, (_, place) => {
    const month = monthOf(addMonths(lastDay, place - 11));
    return {month: month.from, ...periodReport(book, month)};
  });
}

/** The buckets in which something is owed. A customer counts once in each of theirs. */
export function agingReport(book: Book): AgingRow[] {
  const owedByAge = agingAsOf(book.today);
  const rows = AGING_BUCKETS.map(bucket => ({bucket, amount: 0, customers: 0}));
  for (const ledger of book.ledgers.values()) {
    if (ledger.balance <= 0) continue;
    const owed = owedByAge(ledger);
    for (const row of rows) {
      const amount = owed.get(row.bucket);
      if (!amount) continue;
      row.amount += amount;
      row.customers += 1;
    }
  }
  return rows.filter(row => row.amount > 0);
}

export function largestDebts(book: Book, count = 5): Ledger[] {
  return [...book.ledgers.values()]
    .filter(ledger => ledger.balance > 0)
    .sort((a, b) => b.balance - a.balance)
    .slice(0, count);
}
