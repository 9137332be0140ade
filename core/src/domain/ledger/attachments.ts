import {foldText} from '../customers/search';
import type {Id} from '../records/fields';
import type {Job} from '../records/records';
import {addDays, dayOf} from '../values/days';
import {compareText} from '../values/order';
import type {Book} from './book';
import type {Ledger} from './ledger';

/** Payments and plans that are to name a new job. */
export interface Attachment {
  paymentIds: Id[];
  planIds: Id[];
  /** The job that they name now. Null for a payment that names none. */
  deletedJob: Job | null;
}

type TypedJob = Pick<Job, 'date' | 'amount' | 'description'>;

/** What still names a job deleted today or yesterday. The last one deleted comes first. */
export function leftByDeletedJobs(
  {payments, plans}: Ledger,
  {records, today}: Book,
): Attachment[] {
  const yesterday = addDays(today, -1);
  const namedIds = new Set([
    ...payments.flatMap(payment => payment.jobId ?? []),
    ...plans.flatMap(plan => plan.jobIds),
  ]);
  return [...namedIds]
    .flatMap(id => records.jobs.get(id) ?? [])
    .filter(
      ({deletedAt}) => deletedAt !== null && dayOf(deletedAt) >= yesterday,
    )
    .sort((a, b) => compareText(b.updatedAt, a.updatedAt))
    .map(job => ({
      deletedJob: job,
      paymentIds: payments
        .filter(({jobId}) => jobId === job.id)
        .map(({id}) => id),
      planIds: plans
        .filter(({jobIds}) => jobIds.includes(job.id))
        .map(({id}) => id),
    }));
}

/** False when it comes from a deleted job that is nothing like the new one. */
export function isLikelyFor({deletedJob}: Attachment, job: TypedJob): boolean {
  return (
    deletedJob === null ||
    deletedJob.amount === job.amount ||
    foldText(deletedJob.description) === foldText(job.description.trim())
  );
}

/** What belongs to a job that is typed again after a deletion, or after its own payment. */
export function attachmentFor(
  job: TypedJob,
  {payments}: Ledger,
  leftOver: readonly Attachment[],
): Attachment | undefined {
  const retyped = leftOver.find(attachment => isLikelyFor(attachment, job));
  if (retyped) return retyped;
  const payment = payments.find(
    ({kind, date, amount, jobId, installmentId}) =>
      kind === 'payment' &&
      date === job.date &&
      amount === job.amount &&
      jobId === null &&
      installmentId === null,
  );
  return payment
    ? {paymentIds: [payment.id], planIds: [], deletedJob: null}
    : leftOver[0];
}
