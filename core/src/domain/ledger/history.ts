import type {Day, Money} from '../records/fields';
import type {Job, Payment} from '../records/records';
import {addDays} from '../values/days';
import {compareText, newestFirst, oldestFirst} from '../values/order';
import {isWithin, type Period} from '../values/periods';
import {
  entryTotals,
  sumOfJobs,
  sumOfPayments,
  type EntryTotals,
} from './entryTotals';
import type {Ledger} from './ledger';

type Entries = Pick<Ledger, 'jobs' | 'payments'>;

export type HistoryLine = (
  {type: 'job'; record: Job} | {type: 'payment'; record: Payment}
) & {
  /** After this line. */
  balance: Money;
};

export interface History {
  broughtForward: Money;
  /** Oldest first. */
  lines: HistoryLine[];
  /** Of those lines. */
  totals: EntryTotals;
  closingBalance: Money;
}

/** An opening balance comes first, and a job before the payment that was saved with it. */
function inLedgerOrder(a: HistoryLine, b: HistoryLine): number {
  const isOpening = a.record.kind === 'opening';
  if (isOpening !== (b.record.kind === 'opening')) return isOpening ? -1 : 1;
  const together =
    a.record.createdAt === b.record.createdAt &&
    a.record.date === b.record.date;
  return together && a.type !== b.type
    ? compareText(a.type, b.type)
    : oldestFirst(a.record, b.record);
}

/** The day of the earliest entry. A period that ends before that has it brought forward. */
function openingDay({jobs, payments}: Entries, period: Period | null): Day {
  const {date} = [...jobs, ...payments].reduce((a, b) =>
    b.date < a.date ? b : a,
  );
  return period && period.to < date ? addDays(period.from, -1) : date;
}

/** An opening balance is dated the day it was typed in, but it stood before every other entry. */
function withOpeningFirst(entries: Entries, period: Period | null): Entries {
  const {jobs, payments} = entries;
  const redated = <Entry extends Job | Payment>(entry: Entry): Entry =>
    entry.kind === 'opening'
      ? {...entry, date: openingDay(entries, period)}
      : entry;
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

/** A statement's lines. With no period it is the whole history. */
export function historyOf(
  entries: Entries,
  period: Period | null = null,
): History {
  const dated = withOpeningFirst(entries, period);
  const all = allLines(dated);
  const earlier = period
    ? all.filter(line => line.record.date < period.from)
    : [];
  const broughtForward = earlier.at(-1)?.balance ?? 0;
  const totals = entryTotals({
    jobs: dated.jobs.filter(job => isWithin(job.date, period)),
    payments: dated.payments.filter(payment => isWithin(payment.date, period)),
  });
  return {
    broughtForward,
    lines: all.filter(line => isWithin(line.record.date, period)),
    totals,
    closingBalance: broughtForward + sumOfJobs(totals) - sumOfPayments(totals),
  };
}

export function sortNewestFirst<Entry extends Job | Payment>(
  entries: readonly Entry[],
): Entry[] {
  return [...entries].sort(newestFirst);
}
