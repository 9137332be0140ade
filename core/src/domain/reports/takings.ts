import type {Book} from '../ledger/book';
import type {Day, Money} from '../records/fields';
import {PAYMENT_METHODS, type PaymentMethod} from '../records/records';
import {isWithin, type Period} from '../values/periods';

export interface Takings {
  billed: Money;
  refunded: Money;
  /** Before refunds, which have no method. */
  byMethod: Record<PaymentMethod, Money>;
}

type ByDay = Record<Day, Takings>;

/** The chart and every period share one walk over a book's records. */
const daysOfBook = new WeakMap<Book, [Day, Takings][]>();

function noTakings(): Takings {
  return {
    billed: 0,
    refunded: 0,
    byMethod: {cash: 0, card: 0, bank_transfer: 0, other: 0},
  };
}

/** Opening balances and write-offs are neither work billed nor money collected. */
function takingsByDay(book: Book): ByDay {
  const byDay: ByDay = {};
  for (const {jobs, payments} of book.ledgers.values()) {
    for (const {date, kind, amount} of jobs) {
      const takings = (byDay[date] ??= noTakings());
      if (kind === 'work') takings.billed += amount;
      else if (kind === 'refund') takings.refunded += amount;
    }
    for (const {date, kind, method, amount} of payments) {
      const takings = (byDay[date] ??= noTakings());
      if (kind === 'payment') takings.byMethod[method] += amount;
    }
  }
  return byDay;
}

export function takingsIn(book: Book, period: Period | null): Takings {
  const days = daysOfBook.get(book) ?? Object.entries(takingsByDay(book));
  daysOfBook.set(book, days);

  const total = noTakings();
  for (const [day, {billed, refunded, byMethod}] of days) {
    if (!isWithin(day, period)) continue;
    total.billed += billed;
    total.refunded += refunded;
    for (const method of PAYMENT_METHODS)
      total.byMethod[method] += byMethod[method];
  }
  return total;
}
