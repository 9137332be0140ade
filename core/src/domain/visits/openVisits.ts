import type {Day, Id, Money} from '../records/fields';
import type {ClosedVisit, Customer, Job, RegularJob} from '../records/records';
import {dayOf, timeOf, type Time} from '../values/days';
import {compareText} from '../values/order';

/** A visit that has yet to be done or skipped. */
export interface Visit {
  customerId: Id;
  /** Null for the customer's one-off visit. */
  regularJobId: Id | null;
  /** Stays the same when the visit is moved, so that all devices mean one visit by it. */
  visitNo: number;
  plannedDay: Day;
  /** The planned day, unless the visit was moved. */
  day: Day;
  time: Time | null;
  work: string;
  price: Money | null;
  note: string | null;
}

export interface VisitRecords {
  customer: Customer;
  jobs: readonly Job[];
  regularJobs: readonly RegularJob[];
  closedVisits: readonly ClosedVisit[];
}

/** An offline phone's edit can set a job back to a visit that is closed, so the closed ones have the last word. */
export function openVisitOf(
  job: RegularJob,
  closedVisits: readonly ClosedVisit[],
): Visit {
  const last = lastClosed(closedVisits, job.id);
  const isBehind = last !== undefined && last.visitNo >= job.visitNo;
  return {
    customerId: job.customerId,
    regularJobId: job.id,
    visitNo: isBehind ? last.visitNo + 1 : job.visitNo,
    plannedDay: isBehind ? last.nextDay : job.plannedDay,
    day: isBehind ? last.nextDay : (job.movedTo ?? job.plannedDay),
    time: job.time,
    work: job.description,
    price: job.price,
    note: job.note,
  };
}

export function lastClosed(
  closedVisits: readonly ClosedVisit[],
  regularJobId: Id | null,
): ClosedVisit | undefined {
  let last: ClosedVisit | undefined;
  for (const closed of closedVisits) {
    if (
      closed.regularJobId === regularJobId &&
      closed.visitNo > (last?.visitNo ?? 0)
    )
      last = closed;
  }
  return last;
}

/** One that has passed counts as made if a job has been billed since, other than for another visit. */
function oneOffVisit(
  {customer, jobs, closedVisits}: VisitRecords,
  today: Day,
): Visit[] {
  const at = customer.nextAppointmentAt;
  if (at === null) return [];
  const day = dayOf(at);
  const billsIt = ({id, kind, date}: Job): boolean =>
    kind === 'work' &&
    date >= day &&
    !closedVisits.some(({jobId}) => jobId === id);
  if (day < today && jobs.some(billsIt)) return [];
  return [
    {
      customerId: customer.id,
      regularJobId: null,
      visitNo: oneOffVisitNo(customer, closedVisits),
      plannedDay: day,
      day,
      time: timeOf(at),
      work: customer.appointmentPurpose ?? '',
      price: null,
      note: null,
    },
  ];
}

/** A visit that was booked with no number, or under one that is closed, follows the last closed one. */
function oneOffVisitNo(
  {appointmentNo}: Customer,
  closedVisits: readonly ClosedVisit[],
): number {
  const isClosed = closedVisits.some(
    ({regularJobId, visitNo}) =>
      regularJobId === null && visitNo === appointmentNo,
  );
  return appointmentNo === null || isClosed
    ? (lastClosed(closedVisits, null)?.visitNo ?? 0) + 1
    : appointmentNo;
}

/** Soonest first. A paused job has none. */
export function openVisits(records: VisitRecords, today: Day): Visit[] {
  const visits = oneOffVisit(records, today);
  for (const job of records.regularJobs) {
    if (job.status === 'active')
      visits.push(openVisitOf(job, records.closedVisits));
  }
  return visits.sort(soonestFirst);
}

export function soonestFirst(a: Visit, b: Visit): number {
  return compareText(a.day, b.day) || compareText(a.time ?? '', b.time ?? '');
}

/** Visits without a time come last. */
export function byTimeOfDay(a: Visit, b: Visit): number {
  return compareText(a.time ?? '24:00', b.time ?? '24:00');
}

/** The customer's "next appointment": their soonest visit of either kind, until its day is over. */
export function nextVisit(
  {visits}: {visits: readonly Visit[]},
  today: Day,
): Visit | null {
  return visits.find(visit => visit.day >= today) ?? null;
}
