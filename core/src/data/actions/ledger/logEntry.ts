import type {Money} from '../../../domain/records/fields';
import type {Change} from '../../../domain/records/records';
import type {Edit} from '../../db/Edit';

/** Adds the activity line for what happened to a job or a payment. */
export function logEntry(
  edit: Edit,
  event: 'added' | 'edited' | 'deleted' | 'restored',
  {collection, record: entry}: Change<'jobs' | 'payments'>,
  amountBefore: Money | null = null,
): void {
  const isJob = collection === 'jobs';
  edit.log(isJob ? `job_${event}` : `payment_${event}`, {
    customerId: entry.customerId,
    refId: entry.id,
    summary: isJob && entry.kind === 'work' ? entry.description : '',
    amountBefore,
    amountAfter: event === 'deleted' ? null : entry.amount,
  });
}
