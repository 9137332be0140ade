import {foldText} from '../customers/search';
import type {Id, Money} from '../records/fields';
import type {Job, Payment} from '../records/records';
import {addDays, dayOf} from '../values/days';
import {sumOf} from '../values/money';
import {compareText} from '../values/order';
import type {Book} from './book';
import type {Ledger} from './ledger';

/** Payments and plans that are to name a new job. */
export interface Attachment {
  paymentIds: Id[];
  planIds: Id[];
  /** Those that went with the deleted job, and come back with the new one. */
  writeOffs: Payment[];
  /** The job that they name now. Null for a payment that names none. */
  deletedJob: Job | null;
}

type TypedJob = Pick<Job, 'date' | 'amount' | 'description'>;

/** What still names a job deleted today or yesterday. The last one deleted comes first. */
export function leftByDeletedJobs(
  {customer, payments, plans}: Ledger,
  {records, today}: Book,
): Attachment[] {
  const yesterday = addDays(today, -1);
  const writeOffs = [...records.payments.values()].filter(
    payment =>
      payment.kind === 'write_off' &&
      payment.customerId === customer.id &&
      payment.deletedAt !== null,
  );
  const namedIds = new Set([
    ...[...payments, ...writeOffs].flatMap(payment => payment.jobId ?? []),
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
      writeOffs: writeOffs.filter(
        ({jobId, deletedAt}) => jobId === job.id && deletedAt === job.deletedAt,
      ),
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

/** What a new job has been paid before it is entered: a credit, or the payments that move to it. */
export function paidAhead(
  {payments, balance}: Ledger,
  attachment?: Attachment,
): Money {
  const attached = payments.filter(({id}) =>
    attachment?.paymentIds.includes(id),
  );
  return Math.max(sumOf(attached), -balance);
}

/** What belongs to a job that is typed again after a deletion, or after its own payment. */
export function attachmentFor(
  job: TypedJob,
  ledger: Ledger,
  leftOver: readonly Attachment[],
): Attachment | undefined {
  const found = findAttachment(job, ledger, leftOver);
  if (!found) return undefined;
  // No more is written off than the new job leaves unpaid.
  let unpaid = job.amount - paidAhead(ledger, found);
  const writeOffs = found.writeOffs.flatMap(writeOff => {
    const amount = Math.min(writeOff.amount, unpaid);
    unpaid -= amount;
    return amount > 0 ? {...writeOff, amount} : [];
  });
  return {...found, writeOffs};
}

function findAttachment(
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
    ? {paymentIds: [payment.id], planIds: [], writeOffs: [], deletedJob: null}
    : leftOver[0];
}
