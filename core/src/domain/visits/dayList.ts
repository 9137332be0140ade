import type {Book} from '../ledger/book';
import type {Ledger} from '../ledger/ledger';
import type {Standing} from '../ledger/standing';
import type {Day, Money} from '../records/fields';
import type {ClosedVisit, Customer, Payment} from '../records/records';
import {deviceTotals, type DeviceTotal} from '../reports/deviceTotals';
import {sumOf} from '../values/money';
import {compareText, firstEnteredFirst} from '../values/order';
import {byTimeOfDay, type Visit} from './openVisits';

export type VisitOutcome = 'done' | 'paid' | 'skipped';

/** A visit, and the day on whose list it is being closed. */
export interface ListedVisit {
  visit: Visit;
  listedOn: Day;
}

/** One row of a day's list. */
export interface Stop {
  /** The same before and after the visit is closed. */
  key: string;
  ledger: Ledger;
  visit: Visit;
  /** It was due on an earlier day than the list's. */
  isMissed: boolean;
  closed: {
    record: ClosedVisit;
    outcome: VisitOutcome;
    billed: Money;
    collected: Money;
    payments: Payment[];
  } | null;
}

export interface DayTotals {
  visits: number;
  missed: number;
  done: number;
  billed: Money;
  collected: Money;
  byDevice: DeviceTotal[];
}

function openStop(ledger: Ledger, visit: Visit, day: Day): Stop {
  const key = `${visit.regularJobId ?? visit.customerId}/${visit.visitNo}`;
  return {key, ledger, visit, isMissed: visit.day < day, closed: null};
}

/** The outcome is read from the entries, so it cannot disagree with the balance. */
function closedStop(ledger: Ledger, record: ClosedVisit): Stop {
  const job = ledger.jobs.find(({id}) => id === record.jobId);
  const billed = job?.amount ?? 0;
  const payments = ledger.payments.filter(
    ({jobId, kind}) => jobId === record.jobId && kind === 'payment',
  );
  const collected = sumOf(payments);
  const isPaid = collected > 0 && collected >= billed;
  const visit = {
    ...record,
    work: job?.description ?? record.work,
    price: job?.amount ?? null,
    note:
      ledger.regularJobs.find(({id}) => id === record.regularJobId)?.note ??
      null,
  };
  return {
    ...openStop(ledger, visit, record.listedOn),
    closed: {
      record,
      outcome: !job ? 'skipped' : isPaid ? 'paid' : 'done',
      billed,
      collected,
      payments,
    },
  };
}

function placeOf({stopOrder}: Customer): number {
  return stopOrder ?? Number.MAX_SAFE_INTEGER;
}

function inRoundOrder(a: Stop, b: Stop): number {
  return (
    Number(b.isMissed) - Number(a.isMissed) ||
    placeOf(a.ledger.customer) - placeOf(b.ledger.customer) ||
    byTimeOfDay(a.visit, b.visit) ||
    firstEnteredFirst(a.ledger.customer, b.ledger.customer) ||
    compareText(a.key, b.key)
  );
}

/** Today's list begins with the missed visits. Closing a visit leaves its row where it was. */
export function dayList(
  {ledgers, today}: Pick<Book, 'ledgers' | 'today'>,
  day: Day,
): Stop[] {
  const stops: Stop[] = [];
  for (const ledger of ledgers.values()) {
    for (const visit of ledger.visits) {
      if (visit.day === day || (day === today && visit.day < today))
        stops.push(openStop(ledger, visit, day));
    }
    for (const record of ledger.closedVisits) {
      if (record.listedOn === day) stops.push(closedStop(ledger, record));
    }
  }
  return stops.sort(inRoundOrder);
}

/** Needs no entries. It can also be true of someone who is only on a later day's list. */
export function isOnTodaysList(
  {visits, bookings}: Standing,
  today: Day,
): boolean {
  return (
    visits.some(visit => visit.day <= today) ||
    (bookings.lastListedOn !== null && bookings.lastListedOn >= today)
  );
}

/** The order that the user sets. Being missed lifts a visit only for the day, so it does not count here. */
export function customersInOrder(stops: readonly Stop[]): Customer[] {
  return [...new Set(stops.map(({ledger}) => ledger.customer))].sort(
    (a, b) => placeOf(a) - placeOf(b),
  );
}

export function dayTotals(stops: readonly Stop[]): DayTotals {
  const closed = stops.flatMap(stop => stop.closed ?? []);
  return {
    visits: stops.length,
    missed: stops.filter(stop => stop.isMissed && !stop.closed).length,
    done: closed.filter(({outcome}) => outcome !== 'skipped').length,
    billed: closed.reduce((sum, {billed}) => sum + billed, 0),
    collected: closed.reduce((sum, {collected}) => sum + collected, 0),
    byDevice: deviceTotals(closed.flatMap(({payments}) => payments)),
  };
}
