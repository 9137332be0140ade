import type {Day, Id, Money} from '../records/fields';
import type {Job, Payment} from '../records/records';
import {sumOf} from '../values/money';
import {compareText, newestFirst, oldestFirst} from '../values/order';
import {isWithin, type Period} from '../values/periods';
import type {Ledger} from './ledger';

type Entries = Pick<Ledger, 'jobs' | 'payments'>;

export type HistoryLine = (
  {type: 'job'; record: Job} | {type: 'payment'; record: Payment}
) & {
  /** After this line. */
  balance: Money;
};

/** Entries of every kind count, so that `billed - paid` is the change in balance. */
export interface EntryTotals {
  billed: Money;
  paid: Money;
}

export interface History extends EntryTotals {
  broughtForward: Money;
  /** Oldest first. */
  lines: HistoryLine[];
  closingBalance: Money;
}

/** A job saved together with its payment comes before it. */
function inLedgerOrder(a: HistoryLine, b: HistoryLine): number {
  const together =
    a.record.createdAt === b.record.createdAt &&
    a.record.date === b.record.date;
  return together && a.type !== b.type
    ? compareText(a.type, b.type)
    : oldestFirst(a.record, b.record);
}

/** An opening balance is dated the day it was typed in, but it stood before every other entry. */
function withOpeningFirst({jobs, payments}: Entries): Entries {
  const firstDay = (): Day =>
    [...jobs, ...payments].reduce((a, b) => (b.date < a.date ? b : a)).date;
  const redated = <Entry extends Job | Payment>(entry: Entry): Entry =>
    entry.kind === 'opening' ? {...entry, date: firstDay()} : entry;
  return {jobs: jobs.map(redated), payments: payments.map(redated)};
}

function unsortedLines({jobs, payments}: Entries): HistoryLine[] {
  return [
    ...jobs.map((record): HistoryLine => ({type: 'job', record, balance: 0})),
    ...payments.map((record): HistoryLine => ({
      type: 'payment',
      record,
      balance: 0,
    })),
  ];
}

function changeBy({type, record}: HistoryLine): Money {
  return type === 'job' ? record.amount : -record.amount;
}

function allLines(entries: Entries): HistoryLine[] {
  const lines = unsortedLines(entries).sort(inLedgerOrder);
  let balance = 0;
  for (const line of lines) {
    balance += changeBy(line);
    line.balance = balance;
  }
  return lines;
}

export function entryTotals(
  {jobs, payments}: Entries,
  period: Period | null = null,
): EntryTotals {
  return {
    billed: sumOf(jobs.filter(job => isWithin(job.date, period))),
    paid: sumOf(payments.filter(payment => isWithin(payment.date, period))),
  };
}

/** A statement's lines. With no period it is the whole history. */
export function historyOf(
  entries: Entries,
  period: Period | null = null,
): History {
  const dated = withOpeningFirst(entries);
  const all = allLines(dated);
  const earlier = period
    ? all.filter(line => line.record.date < period.from)
    : [];
  const broughtForward = earlier.at(-1)?.balance ?? 0;
  const {billed, paid} = entryTotals(dated, period);
  return {
    broughtForward,
    lines: all.filter(line => isWithin(line.record.date, period)),
    billed,
    paid,
    closingBalance: broughtForward + billed - paid,
  };
}

/** What the statement shows beside that payment; null if it is not listed. */
export function balanceAfter(entries: Entries, paymentId: Id): Money | null {
  const lines = unsortedLines(withOpeningFirst(entries));
  const payment = lines.find(line => line.record.id === paymentId);
  if (!payment) return null;
  return lines
    .filter(line => inLedgerOrder(line, payment) <= 0)
    .reduce((balance, line) => balance + changeBy(line), 0);
}

export function sortNewestFirst<Entry extends Job | Payment>(
  entries: readonly Entry[],
): Entry[] {
  return [...entries].sort(newestFirst);
}

/** Stands on a receipt until the server gives it a number. */
export function paymentReference({id}: Pick<Payment, 'id'>): string {
  return id.slice(-8).toUpperCase();
}
