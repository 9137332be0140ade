import {fieldChange} from '../../../domain/activity/fieldChanges';
import type {Id, Instant} from '../../../domain/records/fields';
import {instantAt} from '../../../domain/values/days';
import type {Visit} from '../../../domain/visits/openVisits';
import type {Edit} from '../../db/Edit';
import type {LocalDatabase} from '../../db/LocalDatabase';
import {logCustomer} from '../customers/customers';

/** Makes this the regular job's coming visit. */
export function scheduleVisit(
  edit: Edit,
  regularJobId: Id,
  {visitNo, plannedDay, day}: Pick<Visit, 'visitNo' | 'plannedDay' | 'day'>,
): void {
  edit.put('regularJobs', {
    ...edit.get('regularJobs', regularJobId),
    visitNo,
    plannedDay,
    movedTo: day === plannedDay ? null : day,
  });
}

/** Puts each visit on its `day`. Later visits keep their rhythm. Passing the visits as they were undoes it. */
export function moveVisits(
  db: LocalDatabase,
  visits: readonly Visit[],
): Promise<void> {
  return db.save(edit => {
    for (const visit of visits) {
      const {customerId, regularJobId, day, time} = visit;
      if (regularJobId !== null) moveRegularVisit(edit, regularJobId, visit);
      else if (time !== null)
        moveAppointment(edit, customerId, instantAt(day, time));
    }
  });
}

function moveRegularVisit(edit: Edit, regularJobId: Id, visit: Visit): void {
  const before = edit.book.ledgers
    .get(visit.customerId)
    ?.visits.find(open => open.regularJobId === regularJobId);
  scheduleVisit(edit, regularJobId, visit);
  if (before && before.day !== visit.day)
    logCustomer(edit, 'edited', edit.get('customers', visit.customerId), [
      fieldChange('visit', before.day, visit.day),
    ]);
}

function moveAppointment(edit: Edit, customerId: Id, to: Instant): void {
  const before = edit.get('customers', customerId);
  if (before.nextAppointmentAt === to) return;
  edit.put('customers', {...before, nextAppointmentAt: to});
  logCustomer(edit, 'edited', before, [
    fieldChange('appointment', before.nextAppointmentAt, to),
  ]);
}

/** The customers trade the places that they hold, so the order of other days' rounds stays. */
export function orderStops(
  db: LocalDatabase,
  customerIds: readonly Id[],
): Promise<void> {
  return db.save(edit => {
    const customers = [...new Set(customerIds)].map(id =>
      edit.get('customers', id),
    );
    let last = edit.book.customers.reduce(
      (highest, {stopOrder}) => Math.max(highest, stopOrder ?? 0),
      0,
    );
    const places = [
      ...new Set(customers.flatMap(({stopOrder}) => stopOrder ?? [])),
    ].sort((a, b) => a - b);
    customers.forEach((customer, index) =>
      edit.put('customers', {...customer, stopOrder: places[index] ?? ++last}),
    );
  });
}
