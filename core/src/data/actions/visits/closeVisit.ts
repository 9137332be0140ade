import type {Day, Id, Money} from '../../../domain/records/fields';
import {
  isLive,
  type ClosedVisit,
  type PaymentMethod,
} from '../../../domain/records/records';
import {dueDateByTerm} from '../../../domain/settings/paymentTerm';
import {addDays, instantAt} from '../../../domain/values/days';
import type {Visit} from '../../../domain/visits/openVisits';
import {plannedDayAfter} from '../../../domain/visits/plannedDayAfter';
import type {Edit} from '../../db/Edit';
import type {LocalDatabase} from '../../db/LocalDatabase';
import {removeOne} from '../deletion/deletion';
import {logEntry} from '../ledger/logEntry';
import {scheduleVisit} from './arrangeVisits';
import {idForVisit, jobIdForVisit} from './visitIds';

export interface Billing {
  /** For this once, in place of the regular job's. */
  price?: Money;
  /** Given when the customer pays on the spot. */
  method?: PaymentMethod;
}

/** Bills a regular job's visit and books the next. `listedOn` is the day whose list it was ticked on. */
export function finishVisit(
  db: LocalDatabase,
  visit: Visit,
  listedOn: Day,
  billing: Billing = {},
): Promise<void> {
  return db.save(edit => {
    if (isClosed(edit, visit)) return;
    const {today} = edit.book;
    const jobId = bill(
      edit,
      visit,
      listedOn < today ? listedOn : today,
      billing,
    );
    close(edit, visit, listedOn, jobId);
  });
}

/** Closes a visit and bills nothing: it is skipped, unless the job form has saved the job `jobId`. */
export function closeVisit(
  db: LocalDatabase,
  visit: Visit,
  listedOn: Day,
  jobId?: Id,
): Promise<void> {
  return db.save(edit => {
    if (isClosed(edit, visit)) return;
    close(edit, visit, listedOn, jobId ?? jobIdForVisit(visit, edit.book));
  });
}

/** Undoes either of those. A job that was typed into the job form stays. */
export function reopenVisit(db: LocalDatabase, visit: Visit): Promise<void> {
  return db.save(edit => {
    if (!isClosed(edit, visit)) return;
    const closed = edit.get('closedVisits', idForVisit(visit, 'closedVisits'));
    edit.remove('closedVisits', closed);
    const isLatest = !isClosed(edit, {...visit, visitNo: visit.visitNo + 1});
    if (isLatest) bookAgain(edit, closed);
    if (visit.regularJobId === null) return;
    for (const collection of ['jobs', 'payments'] as const) {
      const id = idForVisit(visit, collection);
      if (edit.find(collection, id)) removeOne(edit, collection, id);
    }
  });
}

function isClosed(edit: Edit, visit: Visit): boolean {
  const closed = edit.find('closedVisits', idForVisit(visit, 'closedVisits'));
  return closed !== undefined && isLive(closed);
}

function bill(
  edit: Edit,
  visit: Visit,
  date: Day,
  {price, method}: Billing,
): Id {
  const entry = {
    customerId: visit.customerId,
    date,
    amount: price ?? visit.price ?? 0,
  };
  const typed = price === undefined ? [] : (['amount'] as const);
  const job = edit.createDerived(
    'jobs',
    {
      ...entry,
      kind: 'work',
      description: visit.work,
      notes: null,
      dueDate: dueDateByTerm(date, edit.book.settings.paymentTermDays),
      photoKeys: [],
      lines: [],
    },
    idForVisit(visit, 'jobs'),
    typed,
  );
  logEntry(edit, 'added', {collection: 'jobs', record: job});

  if (method && entry.amount > 0) {
    const payment = edit.createDerived(
      'payments',
      {
        ...entry,
        kind: 'payment',
        method,
        jobId: job.id,
        installmentId: null,
        note: null,
        receiptNo: null,
        correctedAt: null,
        deviceName: edit.deviceName,
      },
      idForVisit(visit, 'payments'),
      typed,
    );
    logEntry(edit, 'added', {collection: 'payments', record: payment});
  }
  return job.id;
}

function close(edit: Edit, visit: Visit, listedOn: Day, jobId: Id): void {
  const nextDay = bookNext(edit, visit, listedOn);
  edit.createDerived(
    'closedVisits',
    {...visit, listedOn, jobId, nextDay},
    idForVisit(visit, 'closedVisits'),
  );
}

/** Returns the next visit's day. A one-off visit has none, and gives its own. */
function bookNext(
  edit: Edit,
  {customerId, regularJobId, visitNo, plannedDay, day}: Visit,
  listedOn: Day,
): Day {
  if (regularJobId === null) {
    edit.put('customers', {
      ...edit.get('customers', customerId),
      nextAppointmentAt: null,
      appointmentPurpose: null,
      appointmentNo: null,
    });
    return day;
  }
  const {today} = edit.book;
  // Work that is ticked off on a past day's list leaves today's visit still to do.
  const notBy = listedOn < today ? addDays(today, -1) : listedOn;
  const job = edit.get('regularJobs', regularJobId);
  const nextDay = plannedDayAfter(job, plannedDay, notBy);
  scheduleVisit(edit, regularJobId, {
    visitNo: visitNo + 1,
    plannedDay: nextDay,
    day: nextDay,
  });
  return nextDay;
}

function bookAgain(
  edit: Edit,
  {customerId, regularJobId, visitNo, plannedDay, day, time, work}: ClosedVisit,
): void {
  if (regularJobId !== null) {
    scheduleVisit(edit, regularJobId, {visitNo, plannedDay, day});
    return;
  }
  const customer = edit.get('customers', customerId);
  // A visit that was booked since then stays.
  if (customer.nextAppointmentAt !== null || time === null) return;
  edit.put('customers', {
    ...customer,
    nextAppointmentAt: instantAt(day, time),
    appointmentPurpose: work || null,
    appointmentNo: visitNo,
  });
}
