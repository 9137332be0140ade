import {entryChanges} from '../../../domain/activity/fieldChanges';
import type {Change, Job, Payment} from '../../../domain/records/records';
import type {Edit} from '../../db/Edit';

/** Adds the activity line for what happened to a job or a payment. An edit also passes the entry as it was. */
export function logEntry(
  edit: Edit,
  event: 'added' | 'edited' | 'deleted' | 'restored',
  {collection, record: entry}: Change<'jobs' | 'payments'>,
  before?: Job | Payment,
): void {
  const isJob = collection === 'jobs';
  const isDeleted = event === 'deleted';
  edit.log(isJob ? `job_${event}` : `payment_${event}`, {
    customerId: entry.customerId,
    refId: entry.id,
    summary: isJob && entry.kind === 'work' ? entry.description : '',
    amountBefore: isDeleted ? entry.amount : (before?.amount ?? null),
    amountAfter: isDeleted ? null : entry.amount,
    changes: before ? entryChanges(before, entry, edit.book.records) : [],
  });
}
