import type {Book} from '../ledger/book';
import type {Day, Money} from '../records/fields';
import {
  PAYMENT_METHODS,
  type Payment,
  type PaymentMethod,
} from '../records/records';
import {isWithin, type Period} from '../values/periods';

export interface Takings {
  billed: Money;
  refunded: Money;
  /** Before refunds, which have no method. */
  byMethod: Record<PaymentMethod, Money>;
}

type DayTakings = Takings & {received: Payment[]};
type ByDay = Record<Day, DayTakings>;

/** The chart and every period share one walk over a book's records. */
const daysOfBook = new WeakMap<Book, [Day, DayTakings][]>();

function noTakings(): Takings {
  return {
    billed: 0,
    refunded: 0,
    byMethod: {cash: 0, card: 0, bank_transfer: 0, other: 0},
  };
}

function emptyDay(): DayTakings {
  return {...noTakings(), received: []};
}

/** Opening balances and write-offs are neither work billed nor money collected. */
function takingsByDay(book: Book): ByDay {
  const byDay: ByDay = {};
  for (const {jobs, payments} of book.ledgers.values()) {
    for (const {date, kind, amount} of jobs) {
      const takings = (byDay[date] ??= emptyDay());
      if (kind === 'work') takings.billed += amount;
      else if (kind === 'refund') takings.refunded += amount;
    }
    for (const payment of payments) {
      if (payment.kind !== 'payment') continue;
      const takings = (byDay[payment.date] ??= emptyDay());
      takings.byMethod[payment.method] += payment.amount;
      takings.received.push(payment);
    }
  }
  return byDay;
}

function daysOf(book: Book): [Day, DayTakings][] {
  const days = daysOfBook.get(book) ?? Object.entries(takingsByDay(book));
  daysOfBook.set(book, days);
  return days;
}

export function paymentsReceivedOn(book: Book, day: Day): Payment[] {
  return daysOf(book).find(([date]) => date === day)?.[1].received ?? [];
}

export function takingsIn(book: Book, period: Period | null): Takings {
  const total = noTakings();
  for (const [day, {billed, refunded, byMethod}] of daysOf(book)) {
    if (!isWithin(day, period)) continue;
    total.billed += billed;
    total.refunded += refunded;
    for (const method of PAYMENT_METHODS)
      total.byMethod[method] += byMethod[method];
  }
  return total;
}
