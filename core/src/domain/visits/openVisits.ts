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

/** A customer's visits, whatever today's date. */
export interface Bookings {
  /** Soonest first. A paused job has none. */
  visits: readonly Visit[];
  /** Whether a job has been billed since the one-off visit's day, other than for another visit. */
  isOneOffBilled: boolean;
  /** The latest day on whose list a visit was closed. */
  lastListedOn: Day | null;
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

function oneOffVisit({customer, closedVisits}: VisitRecords): Visit[] {
  const at = customer.nextAppointmentAt;
  if (at === null) return [];
  const day = dayOf(at);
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

function isBilledSince(day: Day, {jobs, closedVisits}: VisitRecords): boolean {
  return jobs.some(
    ({id, kind, date}) =>
      kind === 'work' &&
      date >= day &&
      !closedVisits.some(({jobId}) => jobId === id),
  );
}

export function bookingsOf(records: VisitRecords): Bookings {
  const {regularJobs, closedVisits} = records;
  const oneOff = oneOffVisit(records);
  const regular = regularJobs
    .filter(job => job.status === 'active')
    .map(job => openVisitOf(job, closedVisits));
  const listDays = closedVisits.map(closed => closed.listedOn);
  return {
    visits: oneOff.concat(regular).sort(soonestFirst),
    isOneOffBilled: oneOff.some(({day}) => isBilledSince(day, records)),
    lastListedOn: listDays.sort().at(-1) ?? null,
  };
}

/** A one-off visit that has passed counts as made once it has been billed. */
export function openVisits(
  {visits, isOneOffBilled}: Bookings,
  today: Day,
): readonly Visit[] {
  return isOneOffBilled
    ? visits.filter(visit => visit.regularJobId !== null || visit.day >= today)
    : visits;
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
