import {AGING_BUCKETS, agingAsOf, type AgingBucket} from './aging';
import type {Book} from './book';
import {addDays, addMonths} from './days';
import type {Day, Money} from './fields';
import type {Ledger} from './ledger';
import {isWithin, monthOf, type Period} from './periods';
import {PAYMENT_METHODS, type PaymentMethod} from './records';

interface Takings {
  billed: Money;
  refunded: Money;
  /** Before refunds, which have no method. */
  byMethod: Record<PaymentMethod, Money>;
}

export interface PeriodReport extends Takings {
  collected: Money;
  /** Collected over billed, 0.75 for 75%. Null when nothing was billed. */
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

function noTakings(): Takings {
  return {
    billed: 0,
    refunded: 0,
    byMethod: {cash: 0, card: 0, bank_transfer: 0, other: 0},
  };
}

/** Opening balances and write-offs are neither work billed nor money collected. */
function addUp(book: Book, takingsOn: (day: Day) => Takings | undefined): void {
  for (const {jobs, payments} of book.ledgers.values()) {
    for (const job of jobs) {
      const takings = takingsOn(job.date);
      if (takings && job.kind === 'work') takings.billed += job.amount;
      if (takings && job.kind === 'refund') takings.refunded += job.amount;
    }
    for (const payment of payments) {
      const takings = takingsOn(payment.date);
      if (takings && payment.kind === 'payment') {
        takings.byMethod[payment.method] += payment.amount;
      }
    }
  }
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
    rate: billed === 0 ? null : collected / billed,
  };
}

export function periodReport(book: Book, period: Period | null): PeriodReport {
  const takings = noTakings();
  addUp(book, day => (isWithin(day, period) ? takings : undefined));
  return reportOf(takings);
}

/** Twelve months, oldest first, ending with the month of `lastDay`. */
export function monthlyReports(
  book: Book,
  lastDay: Day = book.today,
): MonthReport[] {
  const byMonth = new Map<Day, Takings>();
  const byDay = new Map<Day, Takings>();
  for (let back = 11; back >= 0; back--) {
    const {from, to} = monthOf(addMonths(lastDay, -back));
    const takings = noTakings();
    byMonth.set(from, takings);
    for (let day = from; day <= to; day = addDays(day, 1)) {
      byDay.set(day, takings);
    }
  }
  addUp(book, day => byDay.get(day));
  return [...byMonth].map(([month, takings]) => ({
    month,
    ...reportOf(takings),
  }));
}

/** A customer counts once in each bucket in which they owe something. */
export function agingReport(book: Book): AgingRow[] {
  const bucketOf = agingAsOf(book.today);
  const rows = new Map(
    AGING_BUCKETS.map(bucket => [bucket, {bucket, amount: 0, customers: 0}]),
  );
  for (const {dues} of book.ledgers.values()) {
    // Dues are in date order, so those of one bucket lie together.
    let previous: AgingRow | undefined;
    for (const due of dues) {
      const row = rows.get(bucketOf(due));
      if (!row) continue;
      row.amount += due.amount;
      if (row !== previous) row.customers += 1;
      previous = row;
    }
  }
  return [...rows.values()];
}

export function largestDebts(book: Book, count = 5): Ledger[] {
  return [...book.ledgers.values()]
    .filter(ledger => ledger.balance > 0)
    .sort((a, b) => b.balance - a.balance)
    .slice(0, count);
}
