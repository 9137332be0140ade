import type {Book} from '../ledger/book';
import type {Day, Money} from '../records/fields';
import {addDays, addMonths, daysBetween, monthsBetween} from '../values/days';
import {monthOf, type Period} from '../values/periods';
import {periodReport} from './reports';

export interface FigureChange {
  amount: Money;
  /** 0.25 for a quarter more. Null when there was nothing before. */
  ratio: number | null;
}

export interface PeriodChange {
  before: Period;
  billed: FigureChange;
  collected: FigureChange;
}

/** Null unless it runs from a month's first day to a month's last. */
function wholeMonthsIn({from, to}: Period): number | null {
  if (from !== monthOf(from).from || to !== monthOf(to).to) return null;
  return monthsBetween(from, to) + 1;
}

/** A period that is still running is set against the same part of the one before. */
export function periodBefore(period: Period, today: Day): Period {
  const {from, to} = period;
  const months = wholeMonthsIn(period);
  const stepBack = (day: Day): Day =>
    months ? addMonths(day, -months) : addDays(day, -daysBetween(from, to) - 1);
  const isRunning = from <= today && today < to;
  return {
    from: stepBack(from),
    to: isRunning ? stepBack(today) : addDays(from, -1),
  };
}

function changeOf(before: Money, now: Money): FigureChange {
  const amount = now - before;
  return {amount, ratio: before > 0 ? amount / before : null};
}

/** Null when neither period has anything in it. */
export function periodChange(book: Book, period: Period): PeriodChange | null {
  const before = periodBefore(period, book.today);
  const then = periodReport(book, before);
  const now = periodReport(book, period);
  if (
    [then, now].every(({billed, collected}) => billed === 0 && collected === 0)
  )
    return null;
  return {
    before,
    billed: changeOf(then.billed, now.billed),
    collected: changeOf(then.collected, now.collected),
  };
}
