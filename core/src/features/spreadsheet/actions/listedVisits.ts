import {regularJobId} from '../../../data/actions/customers/importedIds';
import {newRegularJob} from '../../../data/actions/visits/regularJobs';
import type {Edit} from '../../../data/db/Edit';
import type {Id, Instant} from '../../../domain/records/fields';
import {instantAt} from '../../../domain/values/days';
import {DEFAULT_APPOINTMENT_TIME} from '../../../forms/calendar/useAppointmentForm';
import {translatorFor} from '../../../i18n/i18n';
import type {Schedule} from '../rows/outcome';
import {repeatOf} from '../rows/readSchedule';

/** A next visit that does not repeat is the customer's appointment. */
export function oneOffVisitAt({
  frequency,
  nextVisit,
}: Schedule): Instant | null {
  return nextVisit && !repeatOf(frequency)
    ? instantAt(nextVisit, DEFAULT_APPOINTMENT_TIME)
    : null;
}

/** Another phone may have imported this job too, and its changes stay. */
export function addRegularJob(
  edit: Edit,
  customerId: Id,
  {price, frequency, nextVisit}: Schedule,
): void {
  const repeat = repeatOf(frequency);
  if (!repeat) return;
  const {today, settings} = edit.book;
  const job = newRegularJob({
    ...repeat,
    customerId,
    description: translatorFor(settings.language)('spreadsheet.schedule.work'),
    price: price ?? 0,
    nextDay: nextVisit ?? today,
    status: 'active',
    time: null,
    note: null,
  });
  edit.createDefault('regularJobs', job, regularJobId(customerId));
}
